import { and, eq, isNotNull, sql } from 'drizzle-orm';
import { definePreparedQuery } from '../db/preparedQuery';
import { outbox, syncQueue } from '../db/schema/localTables';
import { rescues, textConflicts } from '../db/schema/syncedTables';
import { selectSingleRow } from '../db/singleRow';
import type { AccountContext } from '../services/accountContext';
import { listRescues } from './issues/rescues';
import { listTextConflicts } from './issues/textConflicts';

export type SyncSummary = Awaited<ReturnType<typeof getSyncSummary>>;

const getSummaryQuery = definePreparedQuery((db) =>
  selectSingleRow(db, {
    lastSyncedAt: sql<number | null>`(SELECT lastSyncedAt FROM users)`,
    // SQLite counts a whole table without decoding its rows.
    pendingChangeCount: sql<number>`${db.$count(outbox)} - ${db.$count(outbox, isNotNull(outbox.refusal))}`,
    pendingUploadCount: db.$count(syncQueue, and(eq(syncQueue.op, 'upload'), eq(syncQueue.hasFailed, false))),
    failedPhotoCount: db.$count(syncQueue, eq(syncQueue.hasFailed, true)),
    /** A server error code, `network_error` or `device_error`. */
    lastPhotoErrorCode: sql<
      string | null
    >`(SELECT lastError FROM syncQueue WHERE hasFailed ORDER BY id DESC LIMIT 1)`,
    refusedRecordCount: sql<number>`(SELECT count(DISTINCT recordId) FROM outbox WHERE refusal IS NOT NULL)`,
    conflictRowCount: db.$count(textConflicts),
    rescueRowCount: db.$count(rescues),
  }),
);

/** What is waiting to be sent, and what needs the user. */
export async function getSyncSummary(account: AccountContext) {
  const { conflictRowCount, rescueRowCount, ...summary } = await account.database.read((db) =>
    getSummaryQuery(db).get(),
  );
  return {
    ...summary,
    // Not every row is shown to the user.
    textConflictCount: conflictRowCount > 0 ? (await listTextConflicts(account)).length : 0,
    rescueCount: rescueRowCount > 0 ? (await listRescues(account)).length : 0,
  };
}
