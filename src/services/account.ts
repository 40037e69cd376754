import type { User } from '../../protocol/auth';
import { openLocalDatabase } from '../db/database';
import { users } from '../db/schema/localTables';
import type { AppServices } from '../types/services';
import type { AccountContext } from './accountContext';
import { getPhotoDirectory } from './photos/photoFiles';

type AccountServices = Pick<AppServices, 'sqlite' | 'clock' | 'files' | 'images' | 'random'>;

function getDatabaseFileName(userId: string): string {
  return `${userId}.db`;
}

/** Opens the account's database, creating and migrating it if needed. Close it with `database.close()`. */
export async function openAccount(services: AccountServices, user: User): Promise<AccountContext> {
  const { sqlite, clock, files, images, random } = services;
  const connection = await sqlite.openDatabase(getDatabaseFileName(user.id));
  try {
    const database = await openLocalDatabase(connection, { userId: user.id, clock, files, random });
    const userRow = { ...user, createdAt: Date.parse(user.createdAt) };
    await database.write((tx) => tx.db.insert(users).values(userRow).onConflictDoNothing());
    return {
      userId: user.id,
      database,
      clock,
      files,
      images,
      random,
      recentPhotoIds: new Set(),
      openForms: new Set(),
    };
  } catch (error) {
    await connection.close();
    throw error;
  }
}

/** Deletes the account's photos and its database, which must be closed. Safe to repeat. */
export async function eraseAccountData(
  { sqlite, files }: Pick<AppServices, 'sqlite' | 'files'>,
  userId: string,
): Promise<void> {
  await files.deleteDirectory(getPhotoDirectory(userId));
  await sqlite.deleteDatabase(getDatabaseFileName(userId));
}
