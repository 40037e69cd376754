import { Semaphore } from 'async-mutex';
import { eq } from 'drizzle-orm';
import { findRows, getRow, RecordNotFoundError } from '../../db/readRecords';
import { attachments } from '../../db/schema/syncedTables';
import { hasErrorCode } from '../../services/api/errors';
import { createThumbnail, deletePhotoFiles, getPhotoPath } from '../../services/photos/photoFiles';
import type { SyncContext } from '../syncContext';
import { listMissingActivePhotos } from './missingPhotos';

const MAX_PARALLEL_DOWNLOADS = 3;

async function downloadIfMissing({ account, storage, authorize }: SyncContext, id: string): Promise<void> {
  const [attachment] = await account.database.read((db) => findRows(db, 'attachments', [id]));
  if (attachment?.localUri !== null) return;

  const localUri = getPhotoPath(account.userId, id, 'full');
  account.recentPhotoIds.add(id);
  await authorize((accessToken) => storage.downloadAttachment(accessToken, id, localUri));
  try {
    await createThumbnail(account, id);
    await account.database.write(async (tx) => {
      // Throws if the attachment was deleted during the download.
      await getRow(tx.db, 'attachments', id);
      await tx.db
        .update(attachments)
        .set({ localUri, needsVerification: true })
        .where(eq(attachments.id, id));
    }, 'sync');
  } catch (error) {
    await deletePhotoFiles(account, [id]);
    if (!(error instanceof RecordNotFoundError)) throw error;
  }
}

export function createPhotoDownloader(context: SyncContext) {
  const downloadById = new Map<string, Promise<void>>();
  const semaphore = new Semaphore(MAX_PARALLEL_DOWNLOADS);
  let requestCount = 0;

  /** Downloads the photo unless it is on this device. Concurrent calls share one download. */
  function downloadPhoto(attachmentId: string): Promise<void> {
    // The latest request has priority, since it is for what is on screen now.
    requestCount += 1;
    const download =
      downloadById.get(attachmentId) ??
      semaphore
        .runExclusive(() => downloadIfMissing(context, attachmentId), 1, requestCount)
        .finally(() => downloadById.delete(attachmentId));
    downloadById.set(attachmentId, download);
    return download;
  }

  /** Downloads the photos of active projects, one at a time, so that they are available offline. */
  async function prefetchPhotos(): Promise<void> {
    for (const id of await listMissingActivePhotos(context.account)) {
      try {
        await downloadPhoto(id);
      } catch (error) {
        if (!hasErrorCode(error, 'not_found')) throw error;
      }
    }
  }

  return { downloadPhoto, prefetchPhotos };
}
