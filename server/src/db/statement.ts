import { fillPlaceholders, type SQL } from 'drizzle-orm';
import { PgDialect } from 'drizzle-orm/pg-core';
import type { QueryResultRow } from 'pg';
import { COLUMN_CASING, type Database, type Transaction } from './connection';

const dialect = new PgDialect({ casing: COLUMN_CASING });

/**
 * Renders a frequent statement once. `Values` has a property for each placeholder.
 *
 * @param name Lets PostgreSQL cache the plan. Omit it if a plan made for a small table would harm a large one.
 */
export function defineStatement<Values extends object, Row extends QueryResultRow = never>(
  statement: SQL,
  name?: string,
) {
  const { sql: text, params } = dialect.sqlToQuery(statement);
  return async ({ $client }: Database | Transaction, values: Values): Promise<Row[]> => {
    const result = await $client.query<Row>({
      name,
      text,
      values: fillPlaceholders(params, values as Record<string, unknown>),
    });
    return result.rows;
  };
}
