import { difference, invariant, range } from 'es-toolkit';
import { createBase32Code, createBase32Pattern, normalizeBase32Code } from '../../../protocol/base32';
import { SHORT_CODE_LENGTH } from '../../../protocol/records/tables';
import { isInList } from '../../db/bulkSql';
import type { Db, Transaction } from '../../db/database';
import { entries, preprintedLabels } from '../../db/schema/syncedTables';

const SHORT_CODE_PATTERN = createBase32Pattern(SHORT_CODE_LENGTH);

async function findUsedShortCodes(db: Db, shortCodes: string[]): Promise<string[]> {
  const selectUsed = (table: typeof entries | typeof preprintedLabels) =>
    db.select({ shortCode: table.shortCode }).from(table).where(isInList(table.shortCode, shortCodes));
  const rows = await selectUsed(entries).union(selectUsed(preprintedLabels));
  return rows.map((row) => row.shortCode);
}

/** Returns `count` distinct random codes that no entry or preprinted label of the account has. */
export async function createShortCodes(tx: Transaction, count: number): Promise<string[]> {
  const shortCodes = new Set<string>();
  while (shortCodes.size < count) {
    const candidates = range(count - shortCodes.size).map(() =>
      createBase32Code(tx.random.createBytes(SHORT_CODE_LENGTH)),
    );
    const usedCodes = await findUsedShortCodes(tx.db, candidates);
    for (const shortCode of difference(candidates, usedCodes)) shortCodes.add(shortCode);
  }
  return [...shortCodes];
}

export async function createShortCode(tx: Transaction): Promise<string> {
  const [shortCode] = await createShortCodes(tx, 1);
  invariant(shortCode, 'createShortCodes returned no code');
  return shortCode;
}

export function parseShortCode(input: string): string | null {
  const shortCode = normalizeBase32Code(input);
  return SHORT_CODE_PATTERN.test(shortCode) ? shortCode : null;
}

/** Splits the code into two groups of four. */
export function formatShortCode(shortCode: string): string {
  return `${shortCode.slice(0, 4)} ${shortCode.slice(4)}`;
}
