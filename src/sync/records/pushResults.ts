import { and, eq, max, sql } from 'drizzle-orm';
import { omit, zip } from 'es-toolkit';
import type { Change, ChangeResult } from '../../../protocol/sync/messages';
import { isInList } from '../../db/bulkSql';
import type { Db, Transaction } from '../../db/database';
import { definePreparedQuery } from '../../db/preparedQuery';
import { outbox } from '../../db/schema/localTables';
import { findPendingDeletion } from '../../services/deletion/undoableDeletion';
import type { Batch } from './outboxBatch';
import { enqueueRescue } from './resend';

type QueuedChange = Change & { sequence: number };

const getDequeueQuery = definePreparedQuery((db) =>
  db.delete(outbox).where(isInList(outbox.sequence, sql.placeholder('sequences'))),
);

/**
 * Omits each `put` that a later `put` of its record follows, as in a resend. Only the later result counts:
 * by then the server has the parents that it merely lacked, and a rescue would override their deletion.
 */
async function omitRepeatedPuts(db: Db, changes: QueuedChange[]): Promise<QueuedChange[]> {
  const recordIds = changes.filter(({ operation }) => operation === 'put').map(({ recordId }) => recordId);
  if (recordIds.length === 0) return changes;
  const lastPuts = await db
    .select({ sequence: max(outbox.sequence) })
    .from(outbox)
    .where(and(eq(outbox.operation, 'put'), isInList(outbox.recordId, recordIds)))
    .groupBy(outbox.recordId);
  const lastSequences = new Set(lastPuts.map(({ sequence }) => sequence));
  return changes.filter(({ operation, sequence }) => operation !== 'put' || lastSequences.has(sequence));
}

/** Removes the applied changes from the outbox, marks the refused ones, and queues the rescues. */
export async function storeResults(tx: Transaction, batch: Batch, results: ChangeResult[]): Promise<void> {
  const { changes, sequences } = batch;
  if (results.length !== changes.length)
    throw new Error(`The push returned ${results.length} results for ${changes.length} changes`);

  // A rescue reads local rows, so it waits while an undoable deletion hides some of them.
  const canRescue = !(await findPendingDeletion(tx.db));
  const settledSequences: number[] = [];
  const unappliedChanges: QueuedChange[] = [];

  for (const [change, sequence, result] of zip(changes, sequences, results)) {
    if (result.status === 'refused') {
      const refusal = omit(result, ['status']);
      await tx.db.update(outbox).set({ refusal }).where(eq(outbox.sequence, sequence));
    } else if (result.status === 'applied') {
      settledSequences.push(sequence);
    } else if (canRescue) {
      settledSequences.push(sequence);
      unappliedChanges.push({ ...change, sequence });
    }
  }
  const rescueIds = (await omitRepeatedPuts(tx.db, unappliedChanges)).map((change) => change.recordId);
  await getDequeueQuery(tx.db).run({ sequences: JSON.stringify(settledSequences) });
  if (rescueIds.length > 0) await enqueueRescue(tx, rescueIds);
}
