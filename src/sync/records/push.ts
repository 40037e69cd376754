import { and, eq, isNull, max, sql } from 'drizzle-orm';
import { omit } from 'es-toolkit';
import { LIMITS } from '../../../protocol/limits';
import type { ChangeResult } from '../../../protocol/sync/messages';
import { isInList } from '../../db/bulkSql';
import type { Db, Transaction } from '../../db/database';
import { definePreparedQuery } from '../../db/preparedQuery';
import { outbox } from '../../db/schema/localTables';
import { findPendingDeletion } from '../../services/deletion/undoableDeletion';
import type { SyncContext } from '../syncContext';
import { enqueueRescue } from './resend';
import { readCursor, writeCursor } from './syncCursor';

type OutboxRow = typeof outbox.$inferSelect;

/** A UTF-16 code unit takes at most three bytes of UTF-8, so a batch stays within the body limit. */
const MAX_BATCH_LENGTH = LIMITS.jsonBodyBytes / 4;

const getPendingChangesQuery = definePreparedQuery((db) =>
  db
    .select()
    .from(outbox)
    .where(isNull(outbox.refusal))
    .orderBy(outbox.sequence)
    .limit(sql.placeholder('limit')),
);

async function readBatch(db: Db, maxChangeCount: number = LIMITS.changesPerPush): Promise<OutboxRow[]> {
  const rows = await getPendingChangesQuery(db).all({ limit: maxChangeCount });
  const batch: OutboxRow[] = [];
  let batchLength = 0;
  for (const row of rows) {
    if (batchLength > MAX_BATCH_LENGTH) break;
    batch.push(row);
    batchLength += JSON.stringify(row).length;
  }
  return batch;
}

/**
 * Omits each `put` that a later `put` of its record follows, as in a resend. Only the later result counts:
 * by then the server has the parents that it merely lacked, and a rescue would override their deletion.
 */
async function omitRepeatedPuts(db: Db, changes: OutboxRow[]): Promise<OutboxRow[]> {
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

async function storeResults(tx: Transaction, batch: OutboxRow[], results: ChangeResult[]): Promise<void> {
  // A rescue reads local rows, so it waits while an undoable deletion hides some of them.
  const canRescue = !(await findPendingDeletion(tx.db));
  const settledSequences: number[] = [];
  const unappliedChanges: OutboxRow[] = [];

  for (const [index, change] of batch.entries()) {
    const { sequence } = change;
    const result = results[index];
    if (!result) throw new Error(`The push returned ${results.length} results for ${batch.length} changes`);
    if (result.status === 'refused') {
      const refusal = omit(result, ['status']);
      await tx.db.update(outbox).set({ refusal }).where(eq(outbox.sequence, sequence));
    } else if (result.status === 'applied') {
      settledSequences.push(sequence);
    } else if (canRescue) {
      settledSequences.push(sequence);
      unappliedChanges.push(change);
    }
  }
  const rescueIds = (await omitRepeatedPuts(tx.db, unappliedChanges)).map((change) => change.recordId);
  await tx.db.delete(outbox).where(isInList(outbox.sequence, settledSequences));
  if (rescueIds.length > 0) await enqueueRescue(tx, rescueIds);
}

/** Sends the oldest changes of the outbox. Returns false if there were none. */
export async function pushBatch({
  account,
  storage,
  authorize,
  changesPerPush,
}: SyncContext): Promise<boolean> {
  const { database, clock } = account;
  const batch = await database.read((db) => readBatch(db, changesPerPush));
  if (batch.length === 0) return false;

  const cursor = await database.read(readCursor);
  const changes = batch.map((row) => omit(row, ['sequence', 'refusal']));
  const response = await authorize((accessToken) =>
    storage.pushChanges(accessToken, { cursor, sentAt: clock.now(), changes }),
  );
  await database.write(async (tx) => {
    await storeResults(tx, batch, response.results);
    await writeCursor(tx, response.cursor);
  }, 'sync');
  return true;
}
