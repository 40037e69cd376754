import { eq, sql } from 'drizzle-orm';
import { users } from '../auth/schema';
import type { Transaction } from '../db/connection';
import { ApiError } from '../http/ApiError';
import { photoUsage } from './schema';

/**
 * Until `tx` ends, blocks the account's deletion and other changes to its photos, in every process.
 * Returns the number of bytes in use.
 */
export async function lockPhotoUsage(tx: Transaction, userId: string): Promise<number> {
  const [user] = await tx.select({ id: users.id }).from(users).where(eq(users.id, userId)).for('key share');
  if (!user) throw new ApiError('account_deleted');
  const [usage] = await tx
    .insert(photoUsage)
    .values({ userId })
    .onConflictDoUpdate({ target: photoUsage.userId, set: { byteCount: sql`${photoUsage.byteCount}` } })
    .returning();
  return usage?.byteCount ?? 0;
}

export async function setPhotoUsage(tx: Transaction, userId: string, byteCount: number): Promise<void> {
  await tx.update(photoUsage).set({ byteCount }).where(eq(photoUsage.userId, userId));
}
