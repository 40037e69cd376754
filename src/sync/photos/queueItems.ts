import { millisecondsInMinute } from 'date-fns/constants';
import { and, eq, inArray } from 'drizzle-orm';
import { isInList } from '../../db/bulkSql';
import type { Transaction } from '../../db/database';
import type { Attachment } from '../../db/rows';
import { syncQueue } from '../../db/schema/localTables';
import { attachments } from '../../db/schema/syncedTables';
import type { AccountContext } from '../../services/accountContext';
import { ApiError, NetworkError } from '../../services/api/errors';

export type QueueItem = typeof syncQueue.$inferSelect;

/** The delay after failures 1 to 4. The fifth marks the item failed. */
const RETRY_DELAY_MINUTES = [1, 5, 30, 60];
const PERMANENT_FAILURE_STATUSES = [403, 413];
const NETWORK_ERROR_CODE = 'network_error';

export function getRemainingDelayMs({ attempts, lastAttemptAt }: QueueItem, now: number): number {
  // An attempt in the future means that the clock was set back, which must not stall the queue.
  if (lastAttemptAt === null || lastAttemptAt > now) return 0;
  const delayMs = (RETRY_DELAY_MINUTES[attempts - 1] ?? 0) * millisecondsInMinute;
  return Math.max(lastAttemptAt + delayMs - now, 0);
}

export async function setUploadState(tx: Transaction, ids: string[], uploadState: Attachment['uploadState']) {
  await tx.db.update(attachments).set({ uploadState }).where(isInList(attachments.id, ids));
}

function getErrorCode(error: unknown): string {
  if (error instanceof ApiError) return error.code;
  return error instanceof NetworkError ? NETWORK_ERROR_CODE : 'device_error';
}

export async function recordFailure(tx: Transaction, item: QueueItem, error: unknown): Promise<void> {
  const attempts = item.attempts + 1;
  const isPermanent = error instanceof ApiError && PERMANENT_FAILURE_STATUSES.includes(error.status);
  const hasFailed = isPermanent || attempts > RETRY_DELAY_MINUTES.length;
  await tx.db
    .update(syncQueue)
    .set({ attempts, hasFailed, lastAttemptAt: tx.now, lastError: getErrorCode(error) })
    .where(eq(syncQueue.id, item.id));
  await setUploadState(tx, [item.attachmentId], hasFailed ? 'failed' : 'pending');
}

/** Ends the backoff of items that failed for lack of a connection. */
export async function resetNetworkBackoff(tx: Transaction): Promise<void> {
  await tx.db
    .update(syncQueue)
    .set({ lastAttemptAt: null })
    .where(eq(syncQueue.lastError, NETWORK_ERROR_CODE));
}

export async function resetInterruptedUploads(tx: Transaction): Promise<void> {
  const queuedIds = tx.db.select({ id: syncQueue.attachmentId }).from(syncQueue);
  await tx.db
    .update(attachments)
    .set({ uploadState: 'pending' })
    .where(and(inArray(attachments.id, queuedIds), eq(attachments.uploadState, 'uploading')));
}

/** Gives every failed item a fresh set of attempts. A running sync engine picks them up. */
export function retryFailedPhotos({ database }: AccountContext): Promise<void> {
  return database.write(async (tx) => {
    const items = await tx.db
      .update(syncQueue)
      .set({ attempts: 0, hasFailed: false, lastAttemptAt: null, lastError: null })
      .where(eq(syncQueue.hasFailed, true))
      .returning();
    const attachmentIds = items.map((item) => item.attachmentId);
    await setUploadState(tx, attachmentIds, 'pending');
  });
}
