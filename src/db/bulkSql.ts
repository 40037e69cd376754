import { getTableColumns, sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import type { SQLiteColumn, SQLiteTable } from 'drizzle-orm/sqlite-core';
import type { Db } from './database';

// Lists are bound as one JSON parameter: one native call, and no limit on the number of values.

/** Bounds the memory that one statement of a large write takes. */
export const ROWS_PER_STATEMENT = 2000;

export function isInList(column: SQLWrapper, values: readonly (string | number)[]): SQL {
  return sql`${column} IN (SELECT value FROM json_each(${JSON.stringify(values)}))`;
}

function encodeValue(column: SQLiteColumn, value: unknown): unknown {
  const valueOrDefault = value ?? column.default ?? null;
  return valueOrDefault === null ? null : column.mapToDriverValue(valueOrDefault);
}

/** Inserts `rows` in one statement. Of an existing row, only `overwrittenColumns` are updated. */
export async function upsertRows(
  db: Db,
  table: SQLiteTable,
  rows: Record<string, unknown>[],
  overwrittenColumns: string[] = [],
): Promise<void> {
  if (rows.length === 0) return;
  const columns = Object.entries(getTableColumns(table));
  const values = rows.map((row) => columns.map(([name, column]) => encodeValue(column, row[name])));
  const columnList = columns.map(([name]) => `"${name}"`).join();
  const selectList = columns.map((_, index) => `value ->> ${index}`).join();
  const assignments = overwrittenColumns.map((name) => `"${name}" = excluded."${name}"`).join();
  const conflictAction = assignments ? `UPDATE SET ${assignments}` : 'NOTHING';

  // Without a WHERE clause, SQLite parses ON CONFLICT as a join constraint.
  await db.run(sql`
    INSERT INTO ${table} (${sql.raw(columnList)})
    SELECT ${sql.raw(selectList)} FROM json_each(${JSON.stringify(values)}) WHERE true
    ON CONFLICT DO ${sql.raw(conflictAction)}`);
}
