import { sql } from 'drizzle-orm';
import { getFields, TABLE_NAMES } from '../../protocol/records/metadata';
import type { FieldValues, TableName } from '../../protocol/records/tables';
import type { PulledRecord, Tombstone } from '../../protocol/sync/messages';
import { getCharacterMask } from '../utils/characterMask';
import { foldCase, foldSearchText } from '../utils/foldText';
import { isInList, upsertRows } from './bulkSql';
import type { Transaction } from './database';
import { definePreparedQuery } from './preparedQuery';
import { SYNCED_TABLES, type Row, type RowsByTable } from './rows';
import { tombstones } from './schema/localTables';

// These functions add nothing to the outbox. Edits go through writeRecords.ts.

type DeriveColumns<Table extends TableName> = (
  record: FieldValues<Table>,
  userId: string,
) => Partial<Row<Table>>;

const DERIVED_COLUMNS: { [Table in TableName]?: DeriveColumns<Table> } = {
  projects: ({ name, description }, userId) => ({
    userId,
    searchText: foldSearchText(`${name}\n${description}`),
  }),
  tasks: ({ title, notes }) => ({ searchText: foldSearchText(`${title}\n${notes}`) }),
  entries: ({ note }) => {
    const searchText = foldSearchText(note);
    return { searchText, searchMask: getCharacterMask(searchText) };
  },
  parts: ({ name }) => ({ searchText: foldSearchText(name) }),
  tags: ({ name }, userId) => ({ userId, foldedName: foldCase(name) }),
};

/** Inserts or replaces whole records. An existing row keeps its local, non-derived columns. */
export async function storeRows<Table extends TableName>(
  tx: Transaction,
  table: Table,
  records: PulledRecord[],
): Promise<void> {
  if (records.length === 0) return;
  const derived = records.map((record) => DERIVED_COLUMNS[table]?.(record as FieldValues<Table>, tx.userId));
  const rows = records.map((record, index) => (derived[index] ? { ...record, ...derived[index] } : record));
  const overwrittenColumns = ['generation', 'stamps', ...Object.keys({ ...getFields(table), ...derived[0] })];
  await upsertRows(tx.db, SYNCED_TABLES[table], rows, overwrittenColumns);
}

export async function removeRows(tx: Transaction, rowsByTable: RowsByTable): Promise<void> {
  for (const table of TABLE_NAMES) {
    const ids = rowsByTable[table]?.map((row) => row.id) ?? [];
    if (ids.length > 0)
      await tx.db.delete(SYNCED_TABLES[table]).where(isInList(SYNCED_TABLES[table].id, ids));
  }
}

export function storeTombstones(tx: Transaction, rows: Tombstone[]): Promise<void> {
  return upsertRows(tx.db, tombstones, rows, ['generation', 'stamps']);
}

const getTombstoneDeletion = definePreparedQuery((db) =>
  db
    .delete(tombstones)
    .where(isInList(tombstones.id, sql.placeholder('ids')))
    .returning(),
);

/** Returns the removed tombstones. */
export function removeTombstones(tx: Transaction, ids: string[]): Promise<Tombstone[]> {
  return getTombstoneDeletion(tx.db).all({ ids: JSON.stringify(ids) });
}
