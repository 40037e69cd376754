import { pick } from 'es-toolkit';
import { getFields } from '../../protocol/records/metadata';
import type { TableName } from '../../protocol/records/tables';
import type { Change, PulledRecord, Tombstone } from '../../protocol/sync/messages';
import { isImpliedField } from '../../protocol/sync/stamps';
import { upsertRows } from './bulkSql';
import type { Transaction } from './database';
import { outbox } from './schema/localTables';

export type NewChange = Omit<Change, 'id' | 'createdAt'> & { isDerived?: boolean };

export function createWholeChange(
  operation: 'put' | 'rescue',
  table: TableName,
  record: Required<PulledRecord>,
): NewChange {
  const fieldNames = Object.keys(getFields(table)).filter(
    (name) => !isImpliedField(table, name, record[name], record.stamps),
  );
  return {
    operation,
    table,
    recordId: record.id,
    generation: record.generation,
    stamps: record.stamps,
    fields: pick(record, fieldNames),
  };
}

export function createDeletionChange(
  operation: 'delete' | 'tombstone',
  { id, table, generation, stamps }: Tombstone,
): NewChange {
  return { operation, table, recordId: id, generation, stamps, fields: {} };
}

export function enqueueChanges(tx: Transaction, changes: NewChange[]): Promise<void> {
  const rows = changes.map((change) => ({ ...change, id: tx.random.createUuid(), createdAt: tx.now }));
  return upsertRows(tx.db, outbox, rows);
}
