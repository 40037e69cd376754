import { sql, type SQL } from 'drizzle-orm';

// An array is bound as one string, which needs no escaping. No id or JSON text contains a line break.

/** `undefined` becomes NULL. */
export function encodeTextArray(values: (string | undefined)[]): string {
  return values.join('\n');
}

export function decodeTextArray(placeholderName: string): SQL {
  return sql`string_to_array(${sql.placeholder(placeholderName)}, chr(10), '')`;
}
