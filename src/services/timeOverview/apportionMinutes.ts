import { millisecondsInMinute } from 'date-fns/constants';
import { sortBy, sum } from 'es-toolkit';

/**
 * Rounds each duration to whole minutes, so that the results add up to the total rounded down. The
 * durations with the largest remainders are rounded up.
 */
export function apportionMinutes(durationsMs: number[]): number[] {
  const rows = durationsMs.map((durationMs) => ({
    durationMs,
    remainderMs: durationMs % millisecondsInMinute,
  }));
  const roundUpCount = Math.floor(sum(rows.map((row) => row.remainderMs)) / millisecondsInMinute);
  const roundedUpRows = new Set(sortBy(rows, [(row) => -row.remainderMs]).slice(0, roundUpCount));
  return rows.map(
    (row) => row.durationMs - row.remainderMs + (roundedUpRows.has(row) ? millisecondsInMinute : 0),
  );
}
