import { chunk, difference } from 'es-toolkit';
import { upsertRows } from '../../db/bulkSql';
import type { Transaction } from '../../db/database';
import { findRows } from '../../db/readRecords';
import { attachments } from '../../db/schema/syncedTables';
import type { AccountContext } from '../accountContext';
import {
  createThumbnail,
  deletePhotoFiles,
  getPhotoDirectory,
  getPhotoFileName,
  getPhotoPath,
} from '../photos/photoFiles';
import { reportProgress, type JobOptions } from './jobProgress';
import type { Backup } from './openBackup';

/** Thumbnails are made off the JavaScript thread. Each decoded photo holds up to 17 MB meanwhile. */
const PARALLEL_PHOTO_COUNT = 4;

/** Copies a backup's photos to the device. If the app is killed, the next launch deletes the unused files. */
export function createPhotoExtractor(account: AccountContext, backup: Backup) {
  const { database, files, userId, recentPhotoIds } = account;
  const extractedIds: string[] = [];

  async function extractPhoto(photoId: string): Promise<void> {
    const bytes = await backup.readPhoto(photoId);
    extractedIds.push(photoId);
    await files.writeBytes(getPhotoPath(userId, photoId, 'full'), bytes);
    // One photo that was already undecodable when it was backed up must not block all the rest.
    await createThumbnail(account, photoId).catch(() =>
      files.writeBytes(getPhotoPath(userId, photoId, 'thumbnail'), bytes),
    );
  }

  return {
    async extractAbsentPhotos(options: JobOptions = {}): Promise<void> {
      backup.photoIds.forEach((photoId) => recentPhotoIds.add(photoId));
      const fileNames = new Set(await files.listFileNames(getPhotoDirectory(userId)));
      const absentIds = backup.photoIds.filter(
        (id) =>
          !fileNames.has(getPhotoFileName(id, 'full')) || !fileNames.has(getPhotoFileName(id, 'thumbnail')),
      );
      const batches = chunk(absentIds, PARALLEL_PHOTO_COUNT);
      for (const [index, batch] of batches.entries()) {
        await reportProgress(options, index / batches.length);
        const extractions = batch.map(extractPhoto);
        // After a failure, no extraction may still write a file while `deleteUnusedPhotos` runs.
        await Promise.allSettled(extractions);
        await Promise.all(extractions);
      }
    },

    deleteUnusedPhotos(): Promise<void> {
      return database.read(async (db) => {
        // A download may have stored the same photo meanwhile.
        const rows = await findRows(db, 'attachments', extractedIds);
        const usedIds = rows.filter((row) => row.localUri !== null).map((row) => row.id);
        await deletePhotoFiles(account, difference(extractedIds, usedIds));
      });
    },
  };
}

/** Points the attachments at their files, and has the next sync upload any that the server lacks. */
export async function linkPhotoFiles(tx: Transaction, photoIds: string[]): Promise<void> {
  const rows = (await findRows(tx.db, 'attachments', photoIds)).map((row) => ({
    ...row,
    localUri: getPhotoPath(tx.userId, row.id, 'full'),
    needsVerification: row.uploadState === 'uploaded',
  }));
  await upsertRows(tx.db, attachments, rows, ['localUri', 'needsVerification']);
}
