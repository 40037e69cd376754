import { sql } from 'drizzle-orm';
import { formatCursor, type Cursor } from '../../../protocol/sync/cursor';
import type { Database } from '../db/connection';
import { defineStatement } from '../db/statement';
import { ApiError } from '../http/ApiError';
import { IS_CURSOR_IN_HISTORY, type AccountCursor } from './history';
import { syncHeads, syncRecords } from './schema';

const FIRST_PAGE_RECORD_COUNT = 1000;
const MAX_PAGE_RECORD_COUNT = 12_000;
const PAGE_BYTES_PER_RECORD = 400;

interface PageLimits {
  recordCount: number;
  byteCount: number;
}

/** Small pages show data sooner. But each page rewrites most of a device's indexes, so pages grow with them. */
function getPageLimits({ position }: Cursor): PageLimits {
  const recordCount = Math.min(FIRST_PAGE_RECORD_COUNT + Math.floor(position / 2), MAX_PAGE_RECORD_COUNT);
  return { recordCount, byteCount: recordCount * PAGE_BYTES_PER_RECORD };
}

/** One row per table in the page. An empty page gives one row without `items`. */
type PageRow = {
  isInHistory: boolean;
  headVersion: string | null;
  headToken: string | null;
  /** `null` for the tombstones. */
  table: string | null;
  /** Comma-separated JSON objects. */
  items: string | null;
  lastVersion: string | null;
};

/**
 * One statement, so that the head and the page come from one snapshot. The subquery hides the limit from the
 * planner, which otherwise sorts the whole account for each page whenever it underestimates the account.
 */
const selectPage = defineStatement<AccountCursor & PageLimits, PageRow>(sql`
  with candidates as (
    select version, json, case when not is_deleted then table_name end as "table",
      sum(octet_length(json)) over (order by version rows unbounded preceding) - octet_length(json)
        as preceding_bytes
    from ${syncRecords}
    where user_id = ${sql.placeholder('userId')} and version > ${sql.placeholder('position')}
    order by version limit (select ${sql.placeholder('recordCount')}::integer)
  ), page as (
    select "table", string_agg(json, ',') as items, max(version) as "lastVersion"
    from candidates where preceding_bytes < ${sql.placeholder('byteCount')} group by "table"
  )
  select history."isInHistory", head.version as "headVersion", head.token as "headToken", page.*
  from (select ${IS_CURSOR_IN_HISTORY} as "isInHistory") history
  left join ${syncHeads} head on head.user_id = ${sql.placeholder('userId')}
  left join page on true`);

/** Returns the JSON text of a `PullResponse`. */
export async function pullChanges(db: Database, userId: string, cursor: Cursor): Promise<string> {
  const rows = await selectPage(db, { userId, ...cursor, ...getPageLimits(cursor) });
  const [firstRow] = rows;
  if (!firstRow?.isInHistory) throw new ApiError('history_changed');

  const position = Math.max(cursor.position, ...rows.map((row) => Number(row.lastVersion)));
  const commitVersion = Number(firstRow.headVersion);
  const nextCursor = formatCursor({ position, commitVersion, commitToken: firstRow.headToken ?? '' });
  const records = rows.filter((row) => row.table).map((row) => `"${row.table}":[${row.items}]`);
  const tombstones = rows.find((row) => !row.table)?.items ?? '';
  const hasMore = position < commitVersion;
  return `{"records":{${records.join()}},"tombstones":[${tombstones}],"cursor":"${nextCursor}","hasMore":${hasMore}}`;
}
