import { and, eq, isNotNull } from 'drizzle-orm';
import { groupBy, maxBy } from 'es-toolkit';
import { isInList } from '../../db/bulkSql';
import { findSubtrees, flattenRows } from '../../db/readRecords';
import { outbox } from '../../db/schema/localTables';
import type { AccountContext } from '../../services/accountContext';
import { commitPendingDeletion } from '../../services/deletion/deleteRecords';
import { findRefusedRecordIds, removeLocalCopies } from '../records/remoteDeletions';
import { enqueueRescue } from '../records/resend';
import { requestFullPull } from '../records/syncCursor';
import { addLocations, type RecordLocation } from './recordLocation';

const MAX_LISTED_CHANGES = 100;

/** All refused changes of one record, with their fields combined. */
export type RefusedChange = typeof outbox.$inferSelect & { location: RecordLocation };

function isRefusedChangeOf(recordId: string) {
  return and(isNotNull(outbox.refusal), eq(outbox.recordId, recordId));
}

/** Lists the oldest refused changes. Later ones appear as these are resolved. */
export function listRefusedChanges({ database }: AccountContext): Promise<RefusedChange[]> {
  return database.read(async (db) => {
    const rows = await db
      .select()
      .from(outbox)
      .where(isNotNull(outbox.refusal))
      .orderBy(outbox.sequence)
      .limit(MAX_LISTED_CHANGES);
    const combinedRows = Object.values(groupBy(rows, (row) => row.recordId)).map((recordRows) =>
      recordRows.reduce((earlier, later) => ({ ...earlier, fields: { ...earlier.fields, ...later.fields } })),
    );
    return addLocations(db, combinedRows);
  });
}

/** Sends every record with a refused change again, as it is now. */
export function retryRefusedChanges({ database }: AccountContext): Promise<void> {
  return database.write(async (tx) => {
    await commitPendingDeletion(tx);
    await enqueueRescue(tx, await findRefusedRecordIds(tx.db));
    // What remains concerns deleted records.
    await tx.db.update(outbox).set({ refusal: null }).where(isNotNull(outbox.refusal));
  });
}

/** Returns to the server's version. A record that the server lacks is removed with its descendants. */
export function discardRefusedChange({ database }: AccountContext, recordId: string): Promise<void> {
  return database.write(async (tx) => {
    await commitPendingDeletion(tx);
    const changes = await tx.db.delete(outbox).where(isRefusedChangeOf(recordId)).returning();
    const wholeChange = changes.find(({ operation }) => operation === 'put' || operation === 'rescue');
    // A retry, a rescue and a resend also send a record whole that the server already has.
    const isRecordStored = maxBy(changes, (change) => change.sequence)?.refusal?.isRecordStored;
    if (wholeChange && !isRecordStored) {
      const rows = await findSubtrees(tx.db, wholeChange.table, [recordId]);
      const ids = flattenRows(rows).map(({ row }) => row.id);
      await tx.db.delete(outbox).where(isInList(outbox.recordId, ids));
      await removeLocalCopies(tx, rows);
    }
    await requestFullPull(tx);
  });
}
