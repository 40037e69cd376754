import { isNotNull } from 'drizzle-orm';
import { isInList } from '../../db/bulkSql';
import { entryDrafts, syncQueue } from '../../db/schema/localTables';
import { attachments } from '../../db/schema/syncedTables';
import type { AccountContext } from '../../services/accountContext';
import { findPendingDeletion } from '../../services/deletion/undoableDeletion';
import { getAddedPhotos, getPhotoId } from '../../services/entries/draftRows';
import { getPhotoDirectory, getPhotoFileName } from '../../services/photos/photoFiles';

/**
 * Repairs what a kill or a restored phone backup leaves behind. It deletes files that no row or draft
 * refers to, and marks uploaded photos whose file is gone for download.
 */
export async function reconcilePhotoFiles(account: AccountContext): Promise<void> {
  const { database, files, userId, recentPhotoIds } = account;
  const directory = getPhotoDirectory(userId);
  const fileNames = new Set(await files.listFileNames(directory));

  await database.write(async (tx) => {
    // An undoable deletion hides rows whose files are still needed.
    if (await findPendingDeletion(tx.db)) return;
    const storedPhotos = await tx.db
      .select({ id: attachments.id, isUploaded: isNotNull(attachments.remotePath) })
      .from(attachments)
      .where(isNotNull(attachments.localUri));
    const drafts = await tx.db.select().from(entryDrafts);

    const lostIds = storedPhotos
      .filter(({ id, isUploaded }) => isUploaded && !fileNames.has(getPhotoFileName(id, 'full')))
      .map(({ id }) => id)
      .filter((id) => !recentPhotoIds.has(id));
    await tx.db
      .update(attachments)
      .set({ localUri: null, uploadState: 'uploaded', needsVerification: false })
      .where(isInList(attachments.id, lostIds));
    await tx.db.delete(syncQueue).where(isInList(syncQueue.attachmentId, lostIds));

    const usedIds = new Set([
      ...storedPhotos.map(({ id }) => id),
      ...drafts.flatMap(({ draft }) => getAddedPhotos(draft)).map(getPhotoId),
    ]);
    tx.runAfterCommit(async () => {
      for (const fileName of fileNames) {
        const [photoId = ''] = fileName.split('.');
        if (!usedIds.has(photoId) && !recentPhotoIds.has(photoId))
          await files.deleteFile(`${directory}/${fileName}`);
      }
    });
  }, 'sync');
}
