import { and, eq, gt, sql } from 'drizzle-orm';
import { identity, minBy } from 'es-toolkit';
import { isInList } from '../../db/bulkSql';
import type { Transaction } from '../../db/database';
import { findRows } from '../../db/readRecords';
import { syncQueue } from '../../db/schema/localTables';
import { attachments } from '../../db/schema/syncedTables';
import { updateRecord } from '../../db/writeRecords';
import { hasErrorCode } from '../../services/api/errors';
import { enqueueUploads } from '../../services/photos/enqueuePhotos';
import { getPhotoPath } from '../../services/photos/photoFiles';
import { hasPendingChanges } from '../records/localState';
import type { SyncContext } from '../syncContext';
import { getRemainingDelayMs, recordFailure, setUploadState, type QueueItem } from './queueItems';

async function completeUpload(tx: Transaction, item: QueueItem, remotePath: string): Promise<void> {
  const [attachment] = await findRows(tx.db, 'attachments', [item.attachmentId]);
  if (!attachment) return;
  // Every upload, even a repeated one, makes a change. A restore that loses the file thus loses a commit too.
  await updateRecord(tx, 'attachments', { ...attachment, remotePath: null }, { remotePath });
  await tx.db
    .update(attachments)
    .set({ uploadState: 'uploaded', needsVerification: true })
    .where(eq(attachments.id, attachment.id));
  await tx.db.delete(syncQueue).where(eq(syncQueue.id, item.id));
}

async function uploadPhoto({ account, storage, authorize }: SyncContext, item: QueueItem): Promise<void> {
  const { database, userId } = account;
  const { attachmentId } = item;
  const [attachment] = await database.read((db) => findRows(db, 'attachments', [attachmentId]));
  // An undoable deletion hides the row. The item stays for the case that it is undone.
  if (!attachment) return;

  await database.write((tx) => setUploadState(tx, [attachmentId], 'uploading'), 'sync');
  const path = getPhotoPath(userId, attachmentId, 'full');
  const { remotePath } = await authorize((accessToken) =>
    storage.uploadAttachment(accessToken, { attachmentId, entryId: attachment.entryId }, path),
  );
  await database.write((tx) => completeUpload(tx, item, remotePath), 'sync');
}

async function deleteRemotePhoto(
  { account, storage, authorize }: SyncContext,
  item: QueueItem,
): Promise<void> {
  try {
    await authorize((accessToken) => storage.deleteAttachment(accessToken, item.attachmentId));
  } catch (error) {
    if (!hasErrorCode(error, 'not_found')) throw error;
  }
  await account.database.write((tx) => tx.db.delete(syncQueue).where(eq(syncQueue.id, item.id)), 'sync');
}

async function processItem(context: SyncContext, item: QueueItem): Promise<void> {
  const { database } = context.account;
  try {
    await (item.op === 'upload' ? uploadPhoto(context, item) : deleteRemotePhoto(context, item));
  } catch (error) {
    const isSignedOut = hasErrorCode(error, 'unauthorized') || hasErrorCode(error, 'account_deleted');
    if (!isSignedOut && (await context.network.isOnline())) {
      return database.write((tx) => recordFailure(tx, item, error), 'sync');
    }
    await database.write((tx) => setUploadState(tx, [item.attachmentId], 'pending'), 'sync');
    throw error;
  }
}

/**
 * Tries each due item once, oldest first, and returns the delay until the next retry, or `null` for none.
 * It rejects without counting an attempt when the session has ended or the network has gone.
 */
export async function processPhotoQueue(context: SyncContext): Promise<number | null> {
  const { database, clock } = context.account;
  const isActive = eq(syncQueue.hasFailed, false);
  // Read one at a time, because an upload takes long enough for later items to be replaced.
  const readNextItem = (afterId: number) =>
    database.read((db) =>
      db
        .select()
        .from(syncQueue)
        .where(and(isActive, gt(syncQueue.id, afterId)))
        .orderBy(syncQueue.id)
        .limit(1)
        .get(),
    );

  for (let item = await readNextItem(0); item; item = await readNextItem(item.id)) {
    if (!(await context.network.isOnline())) return null;
    if (getRemainingDelayMs(item, clock.now()) === 0) await processItem(context, item);
  }

  const waitingItems = await database.read((db) => db.select().from(syncQueue).where(isActive));
  const delays = waitingItems.map((item) => getRemainingDelayMs(item, clock.now()));
  return minBy(delays, identity) ?? null;
}

/** Uploads again the photos that the server lost in a restore. Call it after a completed record sync. */
export async function verifyUploads({ account, storage, authorize }: SyncContext): Promise<void> {
  const { database } = account;
  const unverified = await database.read(async (db) => {
    const rows = await db
      .select({ id: attachments.id })
      .from(attachments)
      .where(sql`${attachments.needsVerification}`);
    return rows.length > 0 && (await hasPendingChanges(db)) ? [] : rows;
  });
  if (unverified.length === 0) return;

  const ids = unverified.map((attachment) => attachment.id);
  const missingIds = await authorize((accessToken) => storage.findMissingAttachments(accessToken, ids));
  await database.write(async (tx) => {
    await tx.db.update(attachments).set({ needsVerification: false }).where(isInList(attachments.id, ids));
    const missingPhotos = await findRows(tx.db, 'attachments', missingIds);
    await enqueueUploads(
      tx,
      missingPhotos.map((photo) => photo.id),
    );
  }, 'sync');
}
