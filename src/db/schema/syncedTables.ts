import { isNotNull, sql } from 'drizzle-orm';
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
    // The due list and the task chooser filter and sort on this index alone.
    index('tasksByProject').on(
      table.projectId,
      table.status,
      table.dueDate,
      table.dueMeter,
      table.priority,
      table.sortIndex,
      table.updatedAt,
      table.id,
    ),
    index('tasksByUpdateTime').on(table.projectId, table.updatedAt),
    index('tasksByCreationTime').on(table.createdAt),
    index('openTasksByDueDate')
      .on(table.projectId, table.dueDate)
      .where(sql`${table.dueDate} IS NOT NULL AND ${table.status} != 'done'`),
    index('tasksByDueMeter')
      .on(table.projectId, table.dueMeter, table.status)
      .where(isNotNull(table.dueMeter)),
    // These are nearly always empty. They spare the rules a scan of all tasks after each pull.
    // Each condition must equal its rule's, which the query plan tests check.
    index('tasksWithInconsistentCompletion')
      .on(table.status)
      .where(
        sql`CASE ${table.status} WHEN 'done' THEN ${table.progress} != 100 OR ${table.completedAt} IS NULL ELSE ${table.completedAt} IS NOT NULL END`,
      ),
    index('tasksWithMeterMismatch')
      .on(table.status)
      .where(sql`(${table.dueMeter} IS NULL) != (${table.repeat} ->> 'meterInterval' IS NULL)`),
    index('unrepeatedTasks')
      .on(table.status)
      .where(sql`${table.repeat} IS NOT NULL AND NOT ${table.hasRepeated}`),
  ],
);

export const timeSessions = sqliteTable('timeSessions', createSyncedColumns('timeSessions'), (table) => [
  index('timeSessionsByTask').on(table.taskId, table.startedAt, table.endedAt),
  index('timeSessionsByEnd').on(table.endedAt, table.startedAt),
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
    index('entriesByStorageLocation')
      .on(table.storageLocation, table.updatedAt)
      .where(sql`${table.storageLocation} != ''`),
    // Search scans this index newest first, and reads only the rows whose mask matches.
    index('entriesForSearch').on(table.createdAt, table.searchMask),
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
    /** The photo's project, if prefetching found it archived. The photo is skipped until it is active again. */
    archivedProjectId: text(),
  },
  (table) => [
    index('attachmentsByEntry').on(table.entryId),
    // A pulled row has a NULL key, so it is appended to this index.
    index('missingAttachments')
      .on(table.archivedProjectId)
      .where(sql`${table.localUri} IS NULL AND ${table.remotePath} IS NOT NULL`),
    index('storedAttachments').on(table.id).where(isNotNull(table.localUri)),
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
  // The task filter looks up many entries under one tag, which keeps it within few pages of this index.
  index('entryTagsByTag').on(table.tagId, table.entryId),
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
