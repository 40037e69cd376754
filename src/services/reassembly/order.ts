import { sortBy } from 'es-toolkit';
import type { Entry } from '../../db/rows';
import { addLoggingTimes, type LoggingFields } from '../entries/loggingOrder';

export type OrderedFields = LoggingFields & Pick<Entry, 'reassemblyRank'>;

/** An entry with a higher `rank` is refitted earlier. */
export type Ranked<Row> = Row & { rank: number };

/**
 * Sorts entries in reverse order of logging, apart from those that the user moved. A rank depends only on
 * the entry's own task, so a task has the same order alone as within its project.
 */
export function sortForReassembly<Row extends OrderedFields>(rows: Row[]): Ranked<Row>[] {
  const rankedRows = addLoggingTimes(rows).map(({ row, loggedAt }) => ({
    ...row,
    rank: row.reassemblyRank ?? loggedAt,
  }));
  return sortBy(rankedRows, ['rank', 'stepNumber', 'stepSuffix', 'id']).reverse();
}

/**
 * Returns the rows that need a new rank for `movedId` to take the index of `targetId`, with that rank.
 * That is usually the moved row alone, so moves made on different devices combine.
 */
export function planMove<Row extends Ranked<{ id: string }>>(
  sortedRows: Row[],
  movedId: string,
  targetId: string,
): Row[] {
  const movedRow = sortedRows.find((row) => row.id === movedId);
  const targetIndex = sortedRows.findIndex((row) => row.id === targetId);
  const targetRow = sortedRows[targetIndex];
  if (!movedRow || !targetRow || movedRow === targetRow) return [];

  const otherRows = sortedRows.filter((row) => row !== movedRow);
  const upperRank = otherRows[targetIndex - 1]?.rank ?? targetRow.rank + 2;
  const lowerRank = otherRows[targetIndex]?.rank ?? targetRow.rank - 2;
  let rank = Math.min(Math.floor((upperRank + lowerRank) / 2), upperRank - 1);
  const changedRows = [{ ...movedRow, rank }];

  // Without a free integer between the neighbours, the following rows shift down.
  for (const row of otherRows.slice(targetIndex)) {
    if (row.rank < rank) break;
    rank -= 1;
    changedRows.push({ ...row, rank });
  }
  return changedRows;
}
