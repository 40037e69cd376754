import { isNotNull } from 'drizzle-orm';
import { bigint, boolean, index, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import type { TableName } from '../../../protocol/records/tables';
import { users } from '../auth/schema';

function createUserIdColumn() {
  return uuid()
    .notNull()
    .references(() => users.id, { onDelete: 'cascade' });
}

/** An account's newest commit. A push locks this row, so versions become visible in order. */
export const syncHeads = pgTable('sync_heads', {
  userId: createUserIdColumn().primaryKey(),
  version: bigint({ mode: 'number' }).notNull().default(0),
  token: text().notNull().default(''),
});

/** Every commit's random token. A cursor naming an unknown one predates a restore from backup. */
export const syncCommits = pgTable(
  'sync_commits',
  {
    userId: createUserIdColumn(),
    version: bigint({ mode: 'number' }).notNull(),
    token: text().notNull(),
  },
  (table) => [primaryKey({ columns: [table.userId, table.version] })],
);

// The next two tables have no foreign key: PostgreSQL checks one row by row, which slows a large push.
// `deleteSyncRecords` removes their rows with the account.

/** The records of every synced table, so that a new table or field needs no server migration. */
export const syncRecords = pgTable(
  'sync_records',
  {
    userId: uuid().notNull(),
    id: text().notNull(),
    tableName: text().$type<TableName>().notNull(),
    version: bigint({ mode: 'number' }).notNull(),
    isDeleted: boolean().notNull(),
    firstParentId: text(),
    secondParentId: text(),
    /** The JSON of a `PulledRecord` or `Tombstone`. It is text, so a pull concatenates it without parsing. */
    json: text().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.userId, table.id] }),
    index().on(table.userId, table.version),
    index().on(table.userId, table.firstParentId).where(isNotNull(table.firstParentId)),
    index().on(table.userId, table.secondParentId).where(isNotNull(table.secondParentId)),
  ],
);

export const appliedChanges = pgTable(
  'applied_changes',
  { userId: uuid().notNull(), changeId: uuid().notNull() },
  (table) => [primaryKey({ columns: [table.userId, table.changeId] })],
);
