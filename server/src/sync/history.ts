import { sql } from 'drizzle-orm';
import type { Cursor } from '../../../protocol/sync/cursor';
import { syncCommits } from './schema';

export type AccountCursor = Cursor & { userId: string };

/**
 * False if the cursor's commit is unknown, which means that the database was restored from a backup.
 * Its placeholders are the properties of `AccountCursor`.
 */
export const IS_CURSOR_IN_HISTORY = sql`(${sql.placeholder('commitVersion')}::bigint = 0 or exists (
  select from ${syncCommits}
  where user_id = ${sql.placeholder('userId')}
    and version = ${sql.placeholder('commitVersion')} and token = ${sql.placeholder('commitToken')}))`;
