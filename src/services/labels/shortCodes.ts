import { eq } from 'drizzle-orm';
import { createBase32Code, createBase32Pattern, normalizeBase32Code } from '../../../protocol/base32';
import { SHORT_CODE_LENGTH } from '../../../protocol/records/tables';
import type { Transaction } from '../../db/database';
import { entries } from '../../db/schema/syncedTables';

const SHORT_CODE_PATTERN = createBase32Pattern(SHORT_CODE_LENGTH);

/** Returns a random code that no entry of the account has. */
export async function createShortCode(tx: Transaction): Promise<string> {
  const shortCode = createBase32Code(tx.random.createBytes(SHORT_CODE_LENGTH));
  const useCount = await tx.db.$count(entries, eq(entries.shortCode, shortCode));
  return useCount === 0 ? shortCode : createShortCode(tx);
}

export function parseShortCode(input: string): string | null {
  const shortCode = normalizeBase32Code(input);
  return SHORT_CODE_PATTERN.test(shortCode) ? shortCode : null;
}

/** Splits the code into two groups of four. */
export function formatShortCode(shortCode: string): string {
  return `${shortCode.slice(0, 4)} ${shortCode.slice(4)}`;
}
