import { isInList, upsertRows } from '../../db/bulkSql';
import type { Transaction } from '../../db/database';
import { syncQueue } from '../../db/schema/localTables';
import { attachments } from '../../db/schema/syncedTables';
import { deletePhotoFiles } from './photoFiles';

async function replaceQueueItems(tx: Transaction, op: 'upload' | 'delete', attachmentIds: string[]) {
  await tx.db.delete(syncQueue).where(isInList(syncQueue.attachmentId, attachmentIds));
  const items = attachmentIds.map((attachmentId) => ({ op, attachmentId }));
  await upsertRows(tx.db, syncQueue, items);
}

export async function enqueueUploads(tx: Transaction, attachmentIds: string[]): Promise<void> {
  if (attachmentIds.length === 0) return;
  await replaceQueueItems(tx, 'upload', attachmentIds);
  await tx.db
    .update(attachments)
    .set({ uploadState: 'pending', needsVerification: false })
    .where(isInList(attachments.id, attachmentIds));
}

/** Deletes the files of removed attachments: locally after the commit, remotely through the queue. */
export async function discardPhotos(tx: Transaction, attachmentIds: string[]): Promise<void> {
  if (attachmentIds.length === 0) return;
  await replaceQueueItems(tx, 'delete', attachmentIds);
  tx.runAfterCommit(() => deletePhotoFiles(tx, attachmentIds));
}
