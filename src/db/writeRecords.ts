import { differenceBy, isEqual, keyBy } from 'es-toolkit';
import { createBase32Code } from '../../protocol/base32';
import { getFields, getRecordSchema } from '../../protocol/records/metadata';
import type { FieldValues, TableName } from '../../protocol/records/tables';
import type { Change, PulledRecord, Stamps } from '../../protocol/sync/messages';
import { AUTOMATIC_EDIT_TIME, createStamp, EDIT_ID_LENGTH } from '../../protocol/sync/stamps';
import type { Transaction } from './database';
import { createWholeChange, enqueueChanges, type NewChange } from './outbox';
import { listOverwrittenTexts } from './overwrittenTexts';
import { findRows, RecordNotFoundError } from './readRecords';
import type { Row } from './rows';
import { removeTombstones, storeRows } from './storeRows';

// Every insert and edit of a synced record passes through here, so its outbox row commits with it.

export type NewRecord<Table extends TableName> = { id: string } & FieldValues<Table> & Partial<Row<Table>>;

export interface RecordEdit<Table extends TableName> {
  /** The record as the user saw it. Fields of `values` that equal it are not written. */
  baseline: { id: string; stamps: Stamps } & Partial<FieldValues<Table>>;
  values: Partial<FieldValues<Table>>;
  /** Made by a rule, so it yields to any concurrent edit by a user. */
  isAutomatic?: boolean;
}

/** Validates and inserts records. An id that was deleted earlier comes back in a new generation. */
export async function insertRecords<Table extends TableName>(
  tx: Transaction,
  table: Table,
  records: NewRecord<Table>[],
): Promise<void> {
  if (records.length === 0) return;
  const ids = records.map((record) => record.id);
  const tombstoneById = keyBy(await removeTombstones(tx, ids), (tombstone) => tombstone.id);

  const rows = records.map((record: { id: string }) => {
    const tombstone = tombstoneById[record.id];
    const generation = tombstone ? tombstone.generation + 1 : 0;
    const fields: Change['fields'] = getRecordSchema(table).parse(record);
    return { ...record, ...fields, generation, stamps: {} };
  });
  await storeRows(tx, table, rows);
  await enqueueChanges(
    tx,
    rows.map((row) => createWholeChange('put', table, row)),
  );
}

/**
 * Stores whole, validated records with the stamps of their edits. Each starts a new generation and is sent as
 * a rescue, so the server keeps it even over a deletion that this device has not pulled.
 */
export async function restoreRecords(
  tx: Transaction,
  table: TableName,
  records: { id: string; fields: Change['fields']; stamps: Stamps }[],
): Promise<void> {
  const ids = records.map((record) => record.id);
  const revisions = [...(await findRows(tx.db, table, ids)), ...(await removeTombstones(tx, ids))];
  const generationById = new Map(revisions.map(({ id, generation }) => [id, generation]));
  const rows = records.map(({ id, fields, stamps }) => ({
    ...fields,
    id,
    stamps,
    generation: (generationById.get(id) ?? 0) + 1,
  }));
  await storeRows(tx, table, rows);
  await enqueueChanges(
    tx,
    rows.map((row) => createWholeChange('rescue', table, row)),
  );
}

function createPatch<Table extends TableName>(tx: Transaction, table: Table, edit: RecordEdit<Table>) {
  const baselineValues: Change['fields'] = edit.baseline;
  const editedValues: Change['fields'] = edit.values;
  const editId = createBase32Code(tx.random.createBytes(EDIT_ID_LENGTH));
  const timing = edit.isAutomatic ? { time: AUTOMATIC_EDIT_TIME } : { time: null, deviceTime: tx.now };
  const fields: Change['fields'] = {};
  const stamps: Stamps = {};

  for (const [name, field] of Object.entries(getFields(table))) {
    if (editedValues[name] === undefined) continue;
    const value = field.schema.parse(editedValues[name]);
    if (isEqual(value, baselineValues[name])) continue;
    if (field.merge === 'fixed') throw new Error(`${table}.${name} cannot be edited`);
    fields[name] = value;
    if (field.merge !== 'max') stamps[name] = createStamp(field, editId, timing, edit.baseline.stamps[name]);
  }
  return { fields, stamps };
}

async function insertTextConflicts(tx: Transaction, conflicts: NewRecord<'textConflicts'>[]): Promise<void> {
  if (conflicts.length === 0) return;
  const getId = (conflict: { id: string }) => conflict.id;
  const storedConflicts = await findRows(tx.db, 'textConflicts', conflicts.map(getId));
  await insertRecords(tx, 'textConflicts', differenceBy(conflicts, storedConflicts, getId));
}

/** Validates and writes the changed fields. `edits` holds each record at most once. */
export async function updateRecords<Table extends TableName>(
  tx: Transaction,
  table: Table,
  edits: RecordEdit<Table>[],
): Promise<void> {
  if (edits.length === 0) return;
  const ids = edits.map((edit) => edit.baseline.id);
  const rowById = keyBy<Row, string>(await findRows(tx.db, table, ids), (row) => row.id);
  const rows: PulledRecord[] = [];
  const changes: NewChange[] = [];
  const conflicts: NewRecord<'textConflicts'>[] = [];

  for (const edit of edits) {
    const row = rowById[edit.baseline.id];
    if (!row) throw new RecordNotFoundError(table, edit.baseline.id);
    const { fields, stamps } = createPatch(tx, table, edit);
    if (Object.keys(fields).length === 0) continue;
    rows.push({ ...row, ...fields, stamps: { ...row.stamps, ...stamps } });
    changes.push({ operation: 'patch', table, recordId: row.id, generation: row.generation, fields, stamps });
    for (const text of listOverwrittenTexts(table, row, { fields, stamps }))
      conflicts.push({ ...text, createdAt: tx.now });
  }
  await storeRows(tx, table, rows);
  await enqueueChanges(tx, changes);
  await insertTextConflicts(tx, conflicts);
}

export function updateRecord<Table extends TableName>(
  tx: Transaction,
  table: Table,
  baseline: RecordEdit<Table>['baseline'],
  values: RecordEdit<Table>['values'],
): Promise<void> {
  return updateRecords(tx, table, [{ baseline, values }]);
}
