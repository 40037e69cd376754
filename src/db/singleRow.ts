import { sql, type SQL } from 'drizzle-orm';
import type { SQLiteTable } from 'drizzle-orm/sqlite-core';
import { invariant } from 'es-toolkit';
import type { Db } from './database';

type RowOf<Fields extends Record<string, SQL>> = { [Name in keyof Fields]: Fields[Name]['_']['type'] };

export function hasRows(table: SQLiteTable, condition: SQL = sql`true`): SQL<boolean> {
  return sql`EXISTS (SELECT 1 FROM ${table} WHERE ${condition})`.mapWith(Boolean);
}

/** Builds a query of subqueries alone, which always has one row. `definePreparedQuery` accepts it. */
export function selectSingleRow<Fields extends Record<string, SQL>>(db: Db, fields: Fields) {
  const query = db
    .select<Record<string, SQL>>(fields)
    .from(sql`(SELECT 1)`)
    .prepare();

  async function get(placeholderValues?: Record<string, unknown>): Promise<RowOf<Fields>> {
    const row = await query.get(placeholderValues);
    invariant(row, 'The query returned no row');
    return row as RowOf<Fields>;
  }

  return { get, prepare: () => ({ get }) };
}
