import { getTableColumns, getTableName, sql, type Placeholder, type SQL, type SQLWrapper } from 'drizzle-orm';
import type { SQLiteColumn, SQLiteTable } from 'drizzle-orm/sqlite-core';
import type { Db } from './database';

// Lists are bound as one JSON parameter: one native call, and no limit on the number of values.

/** Bounds the memory that one statement of a large write takes. */
export const ROWS_PER_STATEMENT = 2000;

/** A placeholder stands for the JSON text of the list. */
export function isInList(column: SQLWrapper, values: readonly (string | number)[] | Placeholder): SQL {
  const json = Array.isArray(values) ? JSON.stringify(values) : values;
  return sql`${column} IN (SELECT value FROM json_each(${json}))`;
}

type RowValues = Record<string, unknown>;

/** Returns the function that gives a row's value for `column`. SQLite itself reads a JSON boolean as 0 or 1. */
function createValueReader({ name, dataType, default: defaultValue = null }: SQLiteColumn) {
  const isJson = dataType === 'json';
  return (row: RowValues) => {
    const value = row[name] ?? defaultValue;
    return isJson && value !== null ? JSON.stringify(value) : value;
  };
}

/** Inserts `rows` in one statement. Of an existing row, only `overwrittenColumns` are updated. */
export async function upsertRows(
  db: Db,
  table: SQLiteTable,
  rows: RowValues[],
  overwrittenColumns: string[] = [],
): Promise<void> {
  if (rows.length === 0) return;
  const columns = Object.values(getTableColumns(table)).filter(({ name }) =>
    rows.some((row) => row[name] !== undefined),
  );
  const readers = columns.map(createValueReader);
  const values = rows.map((row) => readers.map((readValue) => readValue(row)));
  const columnList = columns.map(({ name }) => `"${name}"`).join();
  const selectList = columns.map((_, index) => `item ->> '$[${index}]'`).join();
  const assignments = overwrittenColumns.map((name) => `"${name}" = excluded."${name}"`).join();
  const conflictAction = assignments ? `UPDATE SET ${assignments}` : 'NOTHING';

  // Materializing parses each row once, not once per column. WHERE keeps ON CONFLICT from parsing as a join.
  const insertion = `INSERT INTO "${getTableName(table)}" (${columnList})
    SELECT ${selectList} FROM items WHERE true ON CONFLICT DO ${conflictAction}`;
  await db.run(sql`
    WITH items AS MATERIALIZED (SELECT jsonb(value) AS item FROM json_each(${JSON.stringify(values)}))
    ${sql.raw(insertion)}`);
}
