import { and, isNotNull, sql } from 'drizzle-orm';
import { isInList } from '../../db/bulkSql';
import { selectJsonList } from '../../db/jsonSql';
import { definePreparedQuery } from '../../db/preparedQuery';
import { entryDrafts, syncQueue } from '../../db/schema/localTables';
import { attachments } from '../../db/schema/syncedTables';
import { selectSingleRow } from '../../db/singleRow';
import type { AccountContext } from '../../services/accountContext';
import { findPendingDeletion } from '../../services/deletion/undoableDeletion';
import { getAddedPhotos, getPhotoId } from '../../services/entries/draftRows';
import { getPhotoDirectory, getPhotoFileName } from '../../services/photos/photoFiles';

const ROWS_PER_READ = 1000;

const getStoredPhotosQuery = definePreparedQuery((db) => {
  const source = sql`(
    SELECT id FROM attachments WHERE localUri IS NOT NULL AND id > ${sql.placeholder('afterId')}
    ORDER BY id LIMIT ${ROWS_PER_READ})`;
  return selectSingleRow(db, { photos: selectJsonList({ id: sql<string>`id` }, source, [sql`id`]) });
});

/** Finds rows without a file, and files without a row. Screens can use the database between its reads. */
async function findMismatches({ database }: AccountContext, fileNames: Set<string>) {
  const unmatchedIds: string[] = [];
  const unmatchedFileNames = new Set(fileNames);
  let lastId: string | undefined = '';
  while (lastId !== undefined) {
    const afterId: string = lastId;
    const { photos } = await database.read((db) => getStoredPhotosQuery(db).get({ afterId }));
    for (const { id } of photos) {
      if (!unmatchedFileNames.delete(getPhotoFileName(id, 'full'))) unmatchedIds.push(id);
      unmatchedFileNames.delete(getPhotoFileName(id, 'thumbnail'));
    }
    lastId = photos.at(-1)?.id;
  }
  return { unmatchedIds, unmatchedFileNames: [...unmatchedFileNames] };
}

function getFilePhotoId(fileName: string): string {
  return fileName.split('.')[0] ?? '';
}

/**
 * Repairs what a kill or a restored phone backup leaves behind. It deletes files that no row or draft
 * refers to, and marks uploaded photos whose file is gone for download.
 */
export async function reconcilePhotoFiles(account: AccountContext): Promise<void> {
  const { database, files, userId, recentPhotoIds } = account;
  const directory = getPhotoDirectory(userId);
  const fileNames = new Set(await files.listFileNames(directory));
  const { unmatchedIds, unmatchedFileNames } = await findMismatches(account, fileNames);
  const suspectIds = [...unmatchedIds, ...unmatchedFileNames.map(getFilePhotoId)];
  if (suspectIds.length === 0) return;

  await database.write(async (tx) => {
    // An undoable deletion hides rows whose files are still needed.
    if (await findPendingDeletion(tx.db)) return;
    // The rows may have changed since `findMismatches` read them.
    const storedPhotos = await tx.db
      .select({ id: attachments.id, isUploaded: isNotNull(attachments.remotePath) })
      .from(attachments)
      .where(and(isInList(attachments.id, suspectIds), isNotNull(attachments.localUri)));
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
      for (const fileName of unmatchedFileNames) {
        const photoId = getFilePhotoId(fileName);
        if (!usedIds.has(photoId) && !recentPhotoIds.has(photoId))
          await files.deleteFile(`${directory}/${fileName}`);
      }
    });
  }, 'sync');
}
