import { sortBy } from 'es-toolkit';
import type { Entry } from '../../db/rows';

export type LoggingFields = Pick<Entry, 'id' | 'taskId' | 'stepNumber' | 'stepSuffix' | 'createdAt'>;

/**
 * Returns the entries in step order, each with the time at which it was logged. A wrong clock can date a
 * step before its predecessor, so `loggedAt` is never before that of a lower number in the same task.
 */
export function addLoggingTimes<Row extends LoggingFields>(rows: Row[]): { row: Row; loggedAt: number }[] {
  const lastTimeByTask = new Map<string, number>();
  return sortBy(rows, ['stepNumber', 'stepSuffix', 'id']).map((row) => {
    const loggedAt = Math.max(row.createdAt, (lastTimeByTask.get(row.taskId) ?? -1) + 1);
    // Step 4b was numbered by a device that had not seen step 4, so it can be later than step 5.
    if (row.stepSuffix === 0) lastTimeByTask.set(row.taskId, loggedAt);
    return { row, loggedAt };
  });
}

/** Oldest first. */
export function sortInLoggingOrder<Row extends LoggingFields>(rows: Row[]): Row[] {
  return sortBy(addLoggingTimes(rows), ['loggedAt']).map(({ row }) => row);
}
