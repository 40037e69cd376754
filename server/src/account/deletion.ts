import { eq } from 'drizzle-orm';
import { resetCodes, users } from '../auth/schema';
import type { ServerContext } from '../context';
import { runInTransaction } from '../db/connection';
import { ApiError } from '../http/ApiError';
import { clearRateLimits } from '../rateLimits/rateLimiter';
import { deleteSyncRecords } from '../sync/recordStore';
import { pendingAccountDeletions } from './schema';

/** The account's other rows cascade. If the removal of its files is interrupted, the sweep completes it. */
export async function deleteAccount(context: ServerContext, userId: string): Promise<void> {
  await runInTransaction(context.db, async (tx) => {
    // Locks rows in the same order as `resetPassword`, to avoid a deadlock.
    await tx.delete(resetCodes).where(eq(resetCodes.userId, userId));
    const [user] = await tx.delete(users).where(eq(users.id, userId)).returning({ email: users.email });
    if (!user) throw new ApiError('account_deleted');
    await deleteSyncRecords(tx, userId);
    await clearRateLimits(tx, user.email);
    await tx.insert(pendingAccountDeletions).values({ userId });
  });
  await removeAccountFiles(context, userId);
}

export async function removeAccountFiles({ db, mediaStore }: ServerContext, userId: string): Promise<void> {
  await mediaStore.removeDirectory(userId);
  await db.delete(pendingAccountDeletions).where(eq(pendingAccountDeletions.userId, userId));
}
