import { isNotNull } from 'drizzle-orm';
import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import type { TableName } from '../../../protocol/records/tables';
import type { Change, Stamps } from '../../../protocol/sync/messages';
import type { EntryDraft } from '../../types/drafts';
import type { RowsByTable } from '../rows';
import { createRevisionColumns } from './syncedColumns';

/** One row: the account that owns this database, with its sync position. */
export const users = sqliteTable('users', {
  id: text().primaryKey(),
  email: text().notNull(),
  createdAt: integer().notNull(),
  syncCursor: text(),
  /** The tables and fields that the app knew when it pulled. A change starts the pull over. */
  syncedFields: text(),
  lastSyncedAt: integer(),
});

/** Record changes that the server has not applied yet. */
export const outbox = sqliteTable(
  'outbox',
  {
    sequence: integer().primaryKey({ autoIncrement: true }),
    id: text().notNull(),
    operation: text().$type<Change['operation']>().notNull(),
    table: text().$type<TableName>().notNull(),
    recordId: text().notNull(),
    generation: integer().notNull(),
    fields: text({ mode: 'json' }).$type<Change['fields']>().notNull(),
    stamps: text({ mode: 'json' }).$type<Stamps>().notNull(),
    createdAt: integer().notNull(),
    refusal: text({ mode: 'json' }).$type<{ code: string; message: string; isRecordStored?: boolean }>(),
    /** A rescue that was queued in response to the server's state, unlike one from a backup file. */
    isDerived: integer({ mode: 'boolean' }).notNull().default(false),
  },
  (table) => [index('refusedChanges').on(table.recordId).where(isNotNull(table.refusal))],
);

/** Kept so that deletions can be sent again to a server that was restored from a backup. */
export const tombstones = sqliteTable('tombstones', {
  ...createRevisionColumns(),
  table: text().$type<TableName>().notNull(),
});

/** Records deleted elsewhere whose rows stay here, because a form, a draft or a refused change needs them. */
export const retainedRecords = sqliteTable('retainedRecords', {
  id: text()
    .primaryKey()
    .references(() => tombstones.id, { onDelete: 'cascade' }),
});

/** At most one row: the deletion that can still be undone. */
export const pendingDeletions = sqliteTable('pendingDeletions', {
  recordId: text().primaryKey(),
  table: text().$type<'projects' | 'tasks' | 'entries'>().notNull(),
  deletedAt: integer().notNull(),
  rows: text({ mode: 'json' }).$type<RowsByTable>().notNull(),
});

/** Photo files to upload to or delete from the server. */
export const syncQueue = sqliteTable('syncQueue', {
  id: integer().primaryKey({ autoIncrement: true }),
  op: text({ enum: ['upload', 'delete'] }).notNull(),
  attachmentId: text().notNull().unique(),
  attempts: integer().notNull().default(0),
  lastError: text(),
  lastAttemptAt: integer(),
  hasFailed: integer({ mode: 'boolean' }).notNull().default(false),
});

export const entryDrafts = sqliteTable('entryDrafts', {
  /** The id of the edited entry, or of the task for a new entry. */
  ownerId: text().primaryKey(),
  draft: text({ mode: 'json' }).$type<EntryDraft>().notNull(),
  updatedAt: integer().notNull(),
});
