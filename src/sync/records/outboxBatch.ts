import { and, getTableColumns, gt, isNull, lte, sql } from 'drizzle-orm';
import { pick } from 'es-toolkit';
import { LIMITS } from '../../../protocol/limits';
import { changeSchema, type Change } from '../../../protocol/sync/messages';
import type { Db } from '../../db/database';
import { encodeObject } from '../../db/jsonSql';
import { definePreparedQuery } from '../../db/preparedQuery';
import { outbox } from '../../db/schema/localTables';

/** Consecutive pending changes of the outbox that fit in one push. */
export interface Batch {
  changes: Change[];
  /** The outbox key of each change. */
  sequences: number[];
  /** No pending change followed when the batch was read. */
  isLast: boolean;
}

/** A UTF-16 code unit takes at most three bytes of UTF-8, so a batch stays within the body limit. */
const MAX_BATCH_LENGTH = LIMITS.jsonBodyBytes / 4;

// One text column per change, because each value that leaves SQLite costs a conversion.
const CHANGE_JSON = encodeObject(pick(getTableColumns(outbox), changeSchema.keyof().options));

const getChangesQuery = definePreparedQuery((db) =>
  db
    .select({ sequence: outbox.sequence, json: CHANGE_JSON })
    .from(outbox)
    .where(and(isNull(outbox.refusal), gt(outbox.sequence, sql.placeholder('afterSequence'))))
    .orderBy(outbox.sequence)
    .limit(sql.placeholder('maxChangeCount')),
);

const getSequencesQuery = definePreparedQuery((db) =>
  db
    .select({ sequences: sql<string | null>`group_concat(${outbox.sequence})` })
    .from(outbox)
    .where(and(isNull(outbox.refusal), lte(outbox.sequence, sql.placeholder('lastSequence')))),
);

/** Reads the oldest pending changes, or those that follow `previousBatch`. */
export async function readBatch(db: Db, maxChangeCount: number, previousBatch?: Batch): Promise<Batch> {
  const afterSequence = previousBatch?.sequences.at(-1) ?? 0;
  const rows = await getChangesQuery(db).all({ afterSequence, maxChangeCount });
  const batch: Batch = { changes: [], sequences: [], isLast: rows.length < maxChangeCount };
  let batchLength = 0;
  for (const { sequence, json } of rows) {
    if (batchLength > MAX_BATCH_LENGTH) return { ...batch, isLast: false };
    batch.changes.push(JSON.parse(json) as Change);
    batch.sequences.push(sequence);
    batchLength += json.length;
  }
  return batch;
}

/** False if a retry, a discard or a deferred rescue has changed the outbox up to the end of `batch`. */
export async function isOldestBatch(db: Db, { sequences }: Batch): Promise<boolean> {
  const row = await getSequencesQuery(db).get({ lastSequence: sequences.at(-1) ?? 0 });
  return row?.sequences === sequences.join();
}
