import { attempt, difference } from 'es-toolkit';
import { LIMITS } from '../../../protocol/limits';
import { i18n } from '../../i18n';
import type { PickedFile } from '../../types/files';
import { RefusedFileError } from '../RefusedFileError';
import {
  BACKUP_TABLES,
  FORMAT_VERSION,
  getPhotoFilePath,
  getRecordFilePath,
  isValidPhoto,
  MANIFEST_PATH,
  manifestSchema,
  MAX_JSON_FILE_BYTES,
  MAX_RECORD_BYTES,
  type BackupRecord,
  type Manifest,
} from './backupFormat';
import { reportProgress, type JobOptions } from './jobProgress';
import { assertReferencesIntact, parseRecordFile, UnsupportedFileError } from './parseRecords';
import { assertIntact, DamagedFileError, hasZipSignature, readZipDirectory } from './zipDirectory';
import { readZipEntry } from './zipEntries';

/** Android's file providers give a zip file any of these. */
export const ZIP_MIME_TYPES = ['application/zip', 'application/x-zip-compressed', 'application/octet-stream'];

/** A backup whose records and photos have all been checked. */
export interface Backup {
  fileName: string;
  manifest: Manifest;
  /** Parents before children. */
  records: BackupRecord[];
  /** The attachments whose file is in the backup. */
  photoIds: string[];
  readPhoto(photoId: string): Promise<Uint8Array>;
}

type ReadFile = (path: string, maxByteCount: number) => Promise<Uint8Array>;

async function openArchive(file: PickedFile): Promise<ReadFile> {
  if (!(await hasZipSignature(file))) throw new UnsupportedFileError('foreign');
  const entryByPath = await readZipDirectory(file);
  // Unpacking a backup and zipping it again puts its files in a directory.
  const manifestPath = [...entryByPath.keys()].find((path) => `/${path}`.endsWith(`/${MANIFEST_PATH}`));
  if (!manifestPath) throw new UnsupportedFileError('foreign');
  const rootDirectory = manifestPath.slice(0, -MANIFEST_PATH.length);

  return async (path, maxByteCount) => {
    const entry = entryByPath.get(rootDirectory + path);
    assertIntact(entry, `The archive has no entry ${path}`);
    return readZipEntry(file, entry, maxByteCount);
  };
}

function parseJson(bytes: Uint8Array): unknown {
  const [error, json] = attempt<unknown, Error>(() =>
    JSON.parse(new TextDecoder('utf-8', { fatal: true }).decode(bytes)),
  );
  assertIntact(!error, 'An entry is not valid JSON');
  return json;
}

async function readManifest(readFile: ReadFile): Promise<Manifest> {
  const json = parseJson(await readFile(MANIFEST_PATH, MAX_JSON_FILE_BYTES));
  const { data: identity } = manifestSchema.pick({ format: true, version: true }).safeParse(json);
  if (!identity) throw new UnsupportedFileError('foreign');
  if (identity.version > FORMAT_VERSION) throw new UnsupportedFileError('newer');

  const { data: manifest } = manifestSchema.safeParse(json);
  assertIntact(manifest, 'The manifest is not valid');
  const unknownTables = difference(Object.keys(manifest.recordFileCounts), BACKUP_TABLES);
  if (unknownTables.length > 0) throw new UnsupportedFileError('newer');
  return manifest;
}

async function readRecords(readFile: ReadFile, manifest: Manifest, options: JobOptions) {
  const recordFiles: BackupRecord[][] = [];
  let remainingByteCount = MAX_RECORD_BYTES;
  for (const table of BACKUP_TABLES) {
    for (let fileNumber = 1; fileNumber <= (manifest.recordFileCounts[table] ?? 0); fileNumber += 1) {
      await reportProgress(options, 0);
      const maxByteCount = Math.min(MAX_JSON_FILE_BYTES, remainingByteCount);
      const bytes = await readFile(getRecordFilePath(table, fileNumber), maxByteCount);
      remainingByteCount -= bytes.length;
      recordFiles.push(parseRecordFile(table, parseJson(bytes)));
    }
  }
  return recordFiles.flat();
}

async function readPhotoFile(readFile: ReadFile, photoId: string): Promise<Uint8Array> {
  const bytes = await readFile(getPhotoFilePath(photoId), LIMITS.photoBytes);
  assertIntact(isValidPhoto(bytes), `Photo ${photoId} is not a JPEG`);
  return bytes;
}

/** Rejects with a `RefusedFileError` if the file is damaged, foreign or newer. The caller closes `file`. */
export async function openBackup(file: PickedFile, options: JobOptions = {}): Promise<Backup> {
  const fileName = file.name;

  function throwRefusal(error: unknown): never {
    if (!(error instanceof DamagedFileError || error instanceof UnsupportedFileError)) throw error;
    const reason = error instanceof UnsupportedFileError ? error.reason : 'damaged';
    throw new RefusedFileError(i18n.t(`backup.refused.${reason}`, { fileName }), { cause: error });
  }

  try {
    const readFile = await openArchive(file);
    const manifest = await readManifest(readFile);
    const records = await readRecords(readFile, manifest, options);
    assertReferencesIntact(records);

    const attachmentIds = records.filter(({ table }) => table === 'attachments').map(({ id }) => id);
    const photoIds = difference(attachmentIds, manifest.missingPhotoIds);
    for (const [index, photoId] of photoIds.entries()) {
      await reportProgress(options, index / photoIds.length);
      await readPhotoFile(readFile, photoId);
    }
    const readPhoto = (photoId: string) => readPhotoFile(readFile, photoId).catch(throwRefusal);
    return { fileName, manifest, records, photoIds, readPhoto };
  } catch (error) {
    throwRefusal(error);
  }
}
