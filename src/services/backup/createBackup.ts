import { isNull } from 'drizzle-orm';
import type { User } from '../../../protocol/auth';
import { getRow } from '../../db/readRecords';
import type { Attachment, RowsByTable } from '../../db/rows';
import { users } from '../../db/schema/localTables';
import { i18n } from '../../i18n';
import type { TemporaryFileStore } from '../../types/files';
import type { AppServices } from '../../types/services';
import { getCalendarDay } from '../../utils/calendarDay';
import { sanitizeFileName } from '../../utils/sanitizeFileName';
import { openAccount } from '../account';
import type { AccountContext } from '../accountContext';
import { hasErrorCode } from '../api/errors';
import { isStorageFullError } from '../errorMessages';
import { getPhotoPath } from '../photos/photoFiles';
import { RefusedFileError } from '../RefusedFileError';
import { getAccountLock } from '../session/accountLock';
import {
  BACKUP_TABLES,
  FORMAT_NAME,
  FORMAT_VERSION,
  getPhotoFilePath,
  getRecordFilePath,
  isValidPhoto,
  MANIFEST_PATH,
  MAX_RECORD_BYTES,
  MAX_RECORD_MEGABYTES,
  type Manifest,
} from './backupFormat';
import { locatePhotos, readBackupRows, serializeRecordFiles, type PhotoLocation } from './backupRecords';
import { reportProgress, type JobOptions } from './jobProgress';
import { createZipWriter, type ZipWriter } from './zipWriter';

interface BackupOptions extends JobOptions {
  temporaryFiles: TemporaryFileStore;
  /** Omit it for the whole account. */
  projectId?: string;
  /** Omit it if there is no server to ask. */
  downloadPhoto?: (attachmentId: string) => Promise<void>;
}

export interface BackupFile {
  uri: string;
  fileName: string;
  byteCount: number;
  counts: Record<'projects' | 'tasks' | 'entries' | 'attachments', number>;
  missingPhotos: PhotoLocation[];
  /** The device has not finished its first pull. */
  isPartial: boolean;
}

async function writeRecords(zip: ZipWriter, rows: RowsByTable, options: JobOptions) {
  const fileCounts: Manifest['recordFileCounts'] = {};
  let byteCount = 0;
  for (const table of BACKUP_TABLES) {
    for (const text of serializeRecordFiles(table, rows[table] ?? [])) {
      await reportProgress(options, 0);
      const bytes = new TextEncoder().encode(text);
      byteCount += bytes.length;
      if (byteCount > MAX_RECORD_BYTES) {
        throw new RefusedFileError(i18n.t('backup.tooLarge', { limit: MAX_RECORD_MEGABYTES }));
      }
      fileCounts[table] = (fileCounts[table] ?? 0) + 1;
      await zip.addCompressed(getRecordFilePath(table, fileCounts[table]), bytes);
    }
  }
  return fileCounts;
}

async function readPhoto({ files, userId }: AccountContext, photoId: string): Promise<Uint8Array | null> {
  const blob = await files.openBlob(getPhotoPath(userId, photoId, 'full')).catch(() => null);
  return blob && new Uint8Array(await blob.arrayBuffer());
}

/** Returns the photos that are neither on the device nor available from the server. */
async function writePhotos(
  zip: ZipWriter,
  account: AccountContext,
  photos: Attachment[],
  options: BackupOptions,
): Promise<Attachment[]> {
  const missingPhotos: Attachment[] = [];
  let isServerAvailable = true;

  for (const [index, photo] of photos.entries()) {
    await reportProgress(options, index / photos.length);
    try {
      if (photo.localUri === null && isServerAvailable) await options.downloadPhoto?.(photo.id);
    } catch (error) {
      if (isStorageFullError(error)) throw error;
      // Waiting for a timeout on each remaining photo could take hours.
      isServerAvailable = hasErrorCode(error, 'not_found');
    }
    const bytes = await readPhoto(account, photo.id);
    if (bytes && isValidPhoto(bytes)) await zip.addUncompressed(getPhotoFilePath(photo.id), bytes);
    else missingPhotos.push(photo);
  }
  return missingPhotos;
}

/** Writes a backup to a temporary file. No file is left if it fails or is cancelled. */
export async function createBackup(account: AccountContext, options: BackupOptions): Promise<BackupFile> {
  const { projectId, temporaryFiles } = options;
  const createdAt = account.clock.now();
  const { projectName, rows, isPartial } = await account.database.read(async (db) => ({
    projectName: projectId === undefined ? null : (await getRow(db, 'projects', projectId)).name,
    rows: await readBackupRows(db, projectId),
    isPartial: (await db.$count(users, isNull(users.lastSyncedAt))) > 0,
  }));
  const { projects = [], tasks = [], entries = [], attachments = [] } = rows;
  const stem = `Benchtag ${getCalendarDay(createdAt)} ${projectName ?? ''}`.trim();
  const fileName = sanitizeFileName(`${stem}.zip`);

  let missingPhotos: Attachment[] = [];
  let byteCount = 0;
  const uri = await temporaryFiles.writeFile(fileName, async (writeChunk) => {
    const zip = createZipWriter(writeChunk);
    const recordFileCounts = await writeRecords(zip, rows, options);
    missingPhotos = await writePhotos(zip, account, attachments, options);
    const manifest: Manifest = {
      format: FORMAT_NAME,
      version: FORMAT_VERSION,
      createdAt,
      projectName,
      recordFileCounts,
      missingPhotoIds: missingPhotos.map((photo) => photo.id),
    };
    await zip.addCompressed(MANIFEST_PATH, new TextEncoder().encode(JSON.stringify(manifest, null, 2)));
    byteCount = await zip.finish();
  });

  const counts = {
    projects: projects.length,
    tasks: tasks.length,
    entries: entries.length,
    attachments: attachments.length - missingPhotos.length,
  };
  return { uri, fileName, byteCount, counts, isPartial, missingPhotos: locatePhotos(rows, missingPhotos) };
}

/** Backs up this device's copy of an account that is not signed in. */
export function createSignedOutBackup(
  services: AppServices,
  user: User,
  options: JobOptions,
): Promise<BackupFile> {
  return getAccountLock(services.sqlite, user.id).runExclusive(async () => {
    const account = await openAccount(services, user);
    try {
      return await createBackup(account, { ...options, temporaryFiles: services.temporaryFiles });
    } finally {
      await account.database.close();
    }
  });
}
