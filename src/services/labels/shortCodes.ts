import { createBase32Code, createBase32Pattern, normalizeBase32Code } from '../../../protocol/base32';
import { SHORT_CODE_LENGTH } from '../../../protocol/records/tables';
import { isInList } from '../../db/bulkSql';
import type { Db, Transaction } from '../../db/database';
import { entries, preprintedLabels } from '../../db/schema/syncedTables';
import type { RandomSource } from '../../types/device';

const SHORT_CODE_PATTERN = createBase32Pattern(SHORT_CODE_LENGTH);

export async function findUsedShortCodes(db: Db, shortCodes: string[]): Promise<string[]> {
  const selectUsed = (table: typeof entries | typeof preprintedLabels) =>
    db.select({ shortCode: table.shortCode }).from(table).where(isInList(table.shortCode, shortCodes));
  const rows = await selectUsed(entries).union(selectUsed(preprintedLabels));
  return rows.map((row) => row.shortCode);
}

export function createRandomShortCode(random: RandomSource): string {
  return createBase32Code(random.createBytes(SHORT_CODE_LENGTH));
}

/** Returns a random code that no entry or preprinted label of the account has. */
export async function createShortCode(tx: Transaction): Promise<string> {
  const shortCode = createRandomShortCode(tx.random);
  const usedCodes = await findUsedShortCodes(tx.db, [shortCode]);
  return usedCodes.length === 0 ? shortCode : createShortCode(tx);
}

export function parseShortCode(input: string): string | null {
  const shortCode = normalizeBase32Code(input);
  return SHORT_CODE_PATTERN.test(shortCode) ? shortCode : null;
}

/** Splits the code into two groups of four. */
export function formatShortCode(shortCode: string): string {
  return `${shortCode.slice(0, 4)} ${shortCode.slice(4)}`;
}
