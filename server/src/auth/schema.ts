import { index, pgTable, text, timestamp, uuid } from 'drizzle-orm/pg-core';

export const users = pgTable('users', {
  id: uuid().primaryKey().defaultRandom(),
  email: text().notNull().unique(),
  passwordHash: text().notNull(),
  createdAt: timestamp({ withTimezone: true }).notNull(),
});

export const signIns = pgTable(
  'sign_ins',
  {
    id: uuid().primaryKey().defaultRandom(),
    /** Null once the account is deleted. The row then identifies nobody, and its tokens get a 410. */
    userId: uuid().references(() => users.id, { onDelete: 'set null' }),
    accessTokenHash: text().notNull().unique('sign_ins_access_token_unique'),
    accessExpiresAt: timestamp({ withTimezone: true }).notNull(),
    refreshTokenHash: text().notNull().unique('sign_ins_refresh_token_unique'),
    previousRefreshTokenHash: text().unique('sign_ins_previous_refresh_token_unique'),
    refreshExpiresAt: timestamp({ withTimezone: true }).notNull(),
  },
  (table) => [index().on(table.userId), index().on(table.refreshExpiresAt)],
);

export const resetCodes = pgTable('reset_codes', {
  userId: uuid()
    .primaryKey()
    .references(() => users.id, { onDelete: 'cascade' }),
  codeHash: text().notNull().unique('reset_codes_code_unique'),
  expiresAt: timestamp({ withTimezone: true }).notNull(),
});
