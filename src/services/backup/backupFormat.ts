import { z } from 'zod';
import { LIMITS } from '../../../protocol/limits';
import { timestampSchema } from '../../../protocol/records/fields';
import { getRecordSchema, TABLE_NAMES } from '../../../protocol/records/metadata';
import type { TableName } from '../../../protocol/records/tables';
import { recordIdSchema, type Stamps } from '../../../protocol/sync/messages';

// docs/backup-format.md describes this format.

export const FORMAT_NAME = 'benchtag-backup';
/** A new table or field needs no new version. */
export const FORMAT_VERSION = 1;
export const MANIFEST_PATH = 'benchtag.json';

export const MAX_JSON_FILE_BYTES = 16 * 1024 * 1024;
/** The records of a backup are held in memory together, unlike its photos. */
export const MAX_RECORD_MEGABYTES = 256;
export const MAX_RECORD_BYTES = MAX_RECORD_MEGABYTES * 1024 * 1024;

/** Parents first. A rescue is a notice about one account's sync history, and holds no work. */
export const BACKUP_TABLES: TableName[] = TABLE_NAMES.filter((table) => table !== 'rescues');

export const manifestSchema = z.object({
  format: z.literal(FORMAT_NAME),
  version: z.int().min(1),
  createdAt: timestampSchema,
  /** `null` for a whole account. */
  projectName: getRecordSchema('projects').shape.name.nullable(),
  recordFileCounts: z.record(z.string(), z.int().min(0)),
  missingPhotoIds: z.array(recordIdSchema),
});

export type Manifest = z.infer<typeof manifestSchema>;

export interface BackupRecord {
  table: TableName;
  id: string;
  fields: Record<string, unknown>;
  stamps: Stamps;
}

export function getRecordFilePath(table: TableName, fileNumber: number): string {
  return `records/${table}-${fileNumber}.json`;
}

export function getPhotoFilePath(attachmentId: string): string {
  return `photos/${attachmentId}.jpg`;
}

/** The server's conditions for an upload. */
export function isValidPhoto(bytes: Uint8Array): boolean {
  const hasJpegSignature = bytes[0] === 0xff && bytes[1] === 0xd8 && bytes[2] === 0xff;
  return hasJpegSignature && bytes.length <= LIMITS.photoBytes;
}
