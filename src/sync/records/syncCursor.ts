import { sql } from 'drizzle-orm';
import { getFields, TABLE_NAMES } from '../../../protocol/records/metadata';
import { formatCursor, parseCursor } from '../../../protocol/sync/cursor';
import type { Db, LocalDatabase, Transaction } from '../../db/database';
import { definePreparedQuery } from '../../db/preparedQuery';
import { users } from '../../db/schema/localTables';

const SYNCED_FIELDS = TABLE_NAMES.map((table) => `${table}:${Object.keys(getFields(table)).join()}`).join(
  ' ',
);

const getUserQuery = definePreparedQuery((db) => db.select().from(users));
const getCursorUpdate = definePreparedQuery((db) =>
  db.update(users).set({ syncCursor: sql`${sql.placeholder('syncCursor')}` }),
);
const getSyncTimeUpdate = definePreparedQuery((db) =>
  db.update(users).set({ lastSyncedAt: sql`${sql.placeholder('now')}` }),
);

export async function readCursor(db: Db): Promise<string | null> {
  return (await getUserQuery(db).get())?.syncCursor ?? null;
}

export async function writeCursor(tx: Transaction, syncCursor: string | null): Promise<void> {
  await getCursorUpdate(tx.db).run({ syncCursor });
}

export async function writeSyncTime({ db, now }: Transaction): Promise<void> {
  await getSyncTimeUpdate(db).run({ now });
}

/** Makes the next sync pull every record again. A sync in progress cannot overwrite this request. */
export async function requestFullPull(tx: Transaction): Promise<void> {
  await tx.db.update(users).set({ syncedFields: null });
}

/** Rewinds the cursor on request, and after an app update that knows fields which earlier pulls ignored. */
export async function rewindCursorIfNeeded(database: LocalDatabase): Promise<void> {
  const user = await database.read((db) => getUserQuery(db).get());
  if (user?.syncedFields === SYNCED_FIELDS) return;
  const syncCursor = user?.syncCursor ? formatCursor({ ...parseCursor(user.syncCursor), position: 0 }) : null;
  await database.write((tx) => tx.db.update(users).set({ syncCursor, syncedFields: SYNCED_FIELDS }), 'sync');
}
