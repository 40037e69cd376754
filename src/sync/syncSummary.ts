import { and, eq, isNull } from 'drizzle-orm';
import { outbox, syncQueue, users } from '../db/schema/localTables';
import type { AccountContext } from '../services/accountContext';
import { listRescues } from './issues/rescues';
import { listTextConflicts } from './issues/textConflicts';
import { findRefusedRecordIds } from './records/remoteDeletions';

export type SyncSummary = Awaited<ReturnType<typeof getSyncSummary>>;

/** What is waiting to be sent, and what needs the user. */
export async function getSyncSummary(account: AccountContext) {
  const textConflictCount = (await listTextConflicts(account)).length;
  const rescueCount = (await listRescues(account)).length;

  return account.database.read(async (db) => {
    const [user] = await db.select({ lastSyncedAt: users.lastSyncedAt }).from(users);
    const failedItems = await db
      .select({ error: syncQueue.lastError })
      .from(syncQueue)
      .where(eq(syncQueue.hasFailed, true));
    const isPendingUpload = and(eq(syncQueue.op, 'upload'), eq(syncQueue.hasFailed, false));
    return {
      lastSyncedAt: user?.lastSyncedAt ?? null,
      pendingChangeCount: await db.$count(outbox, isNull(outbox.refusal)),
      pendingUploadCount: await db.$count(syncQueue, isPendingUpload),
      failedPhotoCount: failedItems.length,
      /** A server error code, `network_error` or `device_error`. */
      lastPhotoErrorCode: failedItems.at(-1)?.error ?? null,
      refusedRecordCount: (await findRefusedRecordIds(db)).length,
      textConflictCount,
      rescueCount,
    };
  });
}
