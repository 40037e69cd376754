import { sql, type SQL } from 'drizzle-orm';
import type { Cursor } from '../../../protocol/sync/cursor';
import { syncCommits } from './schema';

/** False if the cursor's commit is unknown, which means that the database was restored from a backup. */
export function isCursorInHistory(userId: string, { commitVersion, commitToken }: Cursor): SQL<boolean> {
  if (commitVersion === 0) return sql`true`;
  return sql`exists (
    select from ${syncCommits}
    where user_id = ${userId} and version = ${commitVersion} and token = ${commitToken})`;
}
