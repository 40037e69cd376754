import { or, type SQL, sql } from 'drizzle-orm';
import { getParentFields, getParents, TABLE_NAMES } from '../../protocol/records/metadata';
import type { TableName } from '../../protocol/records/tables';
import { isInList } from './bulkSql';
import type { Db } from './database';
import { definePreparedQuery } from './preparedQuery';
import { SYNCED_TABLES, type Row, type RowsByTable } from './rows';

/** The record was deleted, here or on another device. */
export class RecordNotFoundError extends Error {
  override name = 'RecordNotFoundError';

  constructor(table: TableName, id: string) {
    super(`No row in ${table} has id ${id}`);
  }
}

export async function selectRows<Table extends TableName>(db: Db, table: Table, condition?: SQL) {
  const sqliteTable = SYNCED_TABLES[table as TableName];
  return (await db.select().from(sqliteTable).where(condition)) as Row<Table>[];
}

const getRowsByIdQuery = definePreparedQuery((db, table: TableName) =>
  db
    .select()
    .from(SYNCED_TABLES[table])
    .where(isInList(SYNCED_TABLES[table].id, sql.placeholder('ids'))),
);

export async function findRows<Table extends TableName>(db: Db, table: Table, ids: string[]) {
  return (await getRowsByIdQuery(db, table).all({ ids: JSON.stringify(ids) })) as Row<Table>[];
}

export async function getRow<Table extends TableName>(db: Db, table: Table, id: string) {
  const [row] = await findRows(db, table, [id]);
  if (!row) throw new RecordNotFoundError(table, id);
  return row;
}

/** Lists rows with their table, parents before children. */
export function flattenRows(rowsByTable: RowsByTable): { table: TableName; row: Row }[] {
  return TABLE_NAMES.flatMap((table) => (rowsByTable[table] ?? []).map((row) => ({ table, row })));
}

/** Returns the rows of `rootTable` with `rootIds`, and all their descendants. */
export async function findSubtrees(db: Db, rootTable: TableName, rootIds: string[]): Promise<RowsByTable> {
  const rowsByTable = new Map<string, Row[]>([[rootTable, await findRows(db, rootTable, rootIds)]]);

  for (const table of TABLE_NAMES.slice(TABLE_NAMES.indexOf(rootTable) + 1)) {
    const conditions = getParentFields(table).flatMap((field) => {
      const parents = field.table ? (rowsByTable.get(field.table) ?? []) : [...rowsByTable.values()].flat();
      const parentIds = parents.map((parent) => parent.id);
      return parentIds.length > 0 ? [isInList(sql.identifier(field.name), parentIds)] : [];
    });
    if (conditions.length > 0) rowsByTable.set(table, await selectRows(db, table, or(...conditions)));
  }
  return Object.fromEntries(rowsByTable);
}

/** Returns the rows with `recordIds`, in whichever table, and all their ancestors. */
export async function findWithAncestors(db: Db, recordIds: string[]): Promise<RowsByTable> {
  if (recordIds.length === 0) return {};
  const ids = new Set(recordIds);
  const rowsByTable = new Map<string, Row[]>();

  for (const table of [...TABLE_NAMES].reverse()) {
    const rows = await findRows(db, table, [...ids]);
    rowsByTable.set(table, rows);
    for (const parent of rows.flatMap((row) => getParents(table, row))) ids.add(parent.id);
  }
  return Object.fromEntries(rowsByTable);
}
