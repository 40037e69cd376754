import { isNull, sql } from 'drizzle-orm';
import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { createSyncedColumns } from './syncedColumns';

// These tables have no foreign keys, because a paged pull can deliver a child before its parent.
// Columns listed here are local to the device.

export const projects = sqliteTable('projects', {
  ...createSyncedColumns('projects'),
  userId: text().notNull(),
  searchText: text().notNull(),
});

export const tasks = sqliteTable(
  'tasks',
  { ...createSyncedColumns('tasks'), searchText: text().notNull().default('') },
  (table) => [
    index('tasksByProject').on(
      table.projectId,
      table.status,
      table.dueDate,
      table.dueMeter,
      table.updatedAt,
      table.id,
    ),
    index('unrepeatedTasks')
      .on(table.status)
      .where(sql`${table.repeat} IS NOT NULL AND NOT ${table.hasRepeated}`),
  ],
);

export const timeSessions = sqliteTable('timeSessions', createSyncedColumns('timeSessions'), (table) => [
  index('timeSessionsByTask').on(table.taskId, table.startedAt, table.endedAt),
  index('openTimeSessions').on(table.startedAt).where(isNull(table.endedAt)),
]);

export const entries = sqliteTable(
  'entries',
  {
    ...createSyncedColumns('entries'),
    searchText: text().notNull().default(''),
    /** The character mask of `searchText`. */
    searchMask: integer().notNull().default(-1),
  },
  (table) => [
    index('entriesByTask').on(table.taskId, table.stepNumber, table.stepSuffix),
    index('entriesByShortCode').on(table.shortCode),
    index('entriesByStorageLocation').on(table.storageLocation, table.updatedAt),
    // Search scans this index alone, newest first, and stops at its limit.
    index('entriesForSearch').on(table.createdAt, table.searchMask, table.searchText),
  ],
);

export const attachments = sqliteTable(
  'attachments',
  {
    ...createSyncedColumns('attachments'),
    /** Relative to the documents directory. `null` while the file is not on this device. */
    localUri: text(),
    uploadState: text({ enum: ['pending', 'uploading', 'uploaded', 'failed'] })
      .notNull()
      .default('uploaded'),
    /** The server must be asked whether it still has the file. */
    needsVerification: integer({ mode: 'boolean' }).notNull().default(false),
  },
  (table) => [
    index('attachmentsByEntry').on(table.entryId),
    index('missingAttachments')
      .on(table.entryId)
      .where(sql`${table.localUri} IS NULL AND ${table.remotePath} IS NOT NULL`),
    index('unverifiedAttachments')
      .on(table.id)
      .where(sql`${table.needsVerification}`),
  ],
);

export const parts = sqliteTable(
  'parts',
  { ...createSyncedColumns('parts'), searchText: text().notNull().default('') },
  (table) => [index('partsByEntry').on(table.entryId)],
);

export const pins = sqliteTable('pins', createSyncedColumns('pins'), (table) => [
  index('pinsByAttachment').on(table.attachmentId),
  index('pinsByPart').on(table.partId),
]);

export const arrows = sqliteTable('arrows', createSyncedColumns('arrows'), (table) => [
  index('arrowsByAttachment').on(table.attachmentId),
]);

export const tags = sqliteTable('tags', {
  ...createSyncedColumns('tags'),
  userId: text().notNull(),
  foldedName: text().notNull(),
});

export const entryTags = sqliteTable('entryTags', createSyncedColumns('entryTags'), (table) => [
  index('entryTagsByEntry').on(table.entryId),
  index('entryTagsByTag').on(table.tagId),
]);

export const meterReadings = sqliteTable('meterReadings', createSyncedColumns('meterReadings'), (table) => [
  index('meterReadingsByProject').on(table.projectId, table.createdAt, table.value),
]);

export const preprintedLabels = sqliteTable(
  'preprintedLabels',
  createSyncedColumns('preprintedLabels'),
  (table) => [index('preprintedLabelsByShortCode').on(table.shortCode)],
);

export const labelClaims = sqliteTable('labelClaims', createSyncedColumns('labelClaims'), (table) => [
  index('labelClaimsByLabel').on(table.labelId),
  index('labelClaimsByEntry').on(table.entryId),
]);

export const bagScans = sqliteTable('bagScans', createSyncedColumns('bagScans'), (table) => [
  index('bagScansByEntry').on(table.entryId),
]);

export const textConflicts = sqliteTable('textConflicts', createSyncedColumns('textConflicts'));

export const rescues = sqliteTable('rescues', createSyncedColumns('rescues'));
