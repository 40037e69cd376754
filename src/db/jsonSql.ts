import { Column, is, SQL, sql, type SQLWrapper } from 'drizzle-orm';
import type { SelectResultFields } from 'drizzle-orm/query-builders/select.types';
import type { SQLiteColumn } from 'drizzle-orm/sqlite-core';

// Each statement is a round trip to native code, and each value is converted there and again by Drizzle.
// As JSON, several lists fit in one statement, and each is decoded by one call of JSON.parse.

/** An expression must yield text, an integer or JSON, and its `mapWith` is not applied. Pass a REAL through `encodeReal`. */
interface JsonFields {
  [name: string]: SQLiteColumn | SQL | JsonFields;
}

/** SQLite's JSON functions round a REAL to 15 digits. `quote` keeps all of them. */
export function encodeReal(value: SQLWrapper) {
  return sql<number | null>`json(nullif(quote(${value}), 'NULL'))`;
}

function encodeColumn(column: SQLiteColumn): SQLWrapper {
  if (column.dataType === 'json') return sql`json(${column})`;
  if (column.dataType === 'boolean')
    return sql`json(CASE ${column} WHEN 1 THEN 'true' WHEN 0 THEN 'false' END)`;
  return column.getSQLType() === 'real' ? encodeReal(column) : column;
}

/** Returns an expression whose value is the JSON text of `fields`. */
export function encodeObject(fields: JsonFields): SQL<string> {
  const properties = Object.entries(fields).map(([name, field]) => {
    const key = sql`${name}`.inlineParams();
    if (is(field, SQL)) return sql`${key}, ${field}`;
    return sql`${key}, ${is(field, Column) ? encodeColumn(field) : encodeObject(field)}`;
  });
  return sql`json_object(${sql.join(properties, sql`, `)})`;
}

/** Returns a subquery whose value is the array of its rows. `source` is the text after FROM. */
export function selectJsonList<Fields extends JsonFields>(
  fields: Fields,
  source: SQL,
  orderBy: SQLWrapper[] = [],
) {
  const order = orderBy.length > 0 ? sql`ORDER BY ${sql.join(orderBy, sql`, `)}` : undefined;
  const subquery = sql`SELECT json_group_array(${encodeObject(fields)} ${order}) FROM ${source}`;
  return sql`(${subquery})`.mapWith((json: string) => JSON.parse(json) as SelectResultFields<Fields>[]);
}
