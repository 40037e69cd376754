import { isNotNull, isNull, sql } from 'drizzle-orm';
import type { Db } from '../../db/database';
import { definePreparedQuery } from '../../db/preparedQuery';
import { outbox, pendingDeletions, retainedRecords, tombstones, users } from '../../db/schema/localTables';
import { hasRows, selectSingleRow } from '../../db/singleRow';

const getLocalStateQuery = definePreparedQuery((db) =>
  selectSingleRow(db, {
    cursor: sql<string | null>`(SELECT syncCursor FROM ${users})`,
    hasPendingChanges: hasRows(outbox, isNull(outbox.refusal)),
    hasRefusedChanges: hasRows(outbox, isNotNull(outbox.refusal)),
    hasPendingDeletion: hasRows(pendingDeletions),
    hasTombstones: hasRows(tombstones),
    hasRetainedRecords: hasRows(retainedRecords),
  }),
);

/** Reads in one statement what decides the steps of a sync. Most syncs need few of them. */
export function readLocalState(db: Db) {
  return getLocalStateQuery(db).get();
}

export async function hasPendingChanges(db: Db): Promise<boolean> {
  return (await readLocalState(db)).hasPendingChanges;
}
