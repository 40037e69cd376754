import { pgTable, uuid } from 'drizzle-orm/pg-core';

/** Deleted accounts whose files have not all been removed yet. */
export const pendingAccountDeletions = pgTable('pending_account_deletions', {
  userId: uuid().primaryKey(),
});
