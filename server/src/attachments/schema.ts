import { bigint, integer, pgTable, primaryKey, timestamp, uuid } from 'drizzle-orm/pg-core';
import { users } from '../auth/schema';

export const photos = pgTable(
  'photos',
  {
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    attachmentId: uuid().notNull(),
    byteCount: integer().notNull(),
    uploadedAt: timestamp({ withTimezone: true }).notNull(),
  },
  (table) => [primaryKey({ columns: [table.userId, table.attachmentId] })],
);

/** The sum of each account's `photos.byteCount`. Its row lock serializes changes to the account's files. */
export const photoUsage = pgTable('photo_usage', {
  userId: uuid()
    .primaryKey()
    .references(() => users.id, { onDelete: 'cascade' }),
  byteCount: bigint({ mode: 'number' }).notNull().default(0),
  /** When the sweep last compared the account's files with `photos`. */
  listedAt: timestamp({ withTimezone: true }),
});
