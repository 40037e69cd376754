import { sql } from 'drizzle-orm';
import type { TimeSession } from '../../db/rows';

/** Logged time in a form that stays valid while a timer runs. */
export interface TotalTime {
  closedMs: number;
  /** The start of the open session, if there is one. */
  runningSince: number | null;
}

/** The duration of the closed sessions of the `tasks` row in the enclosing query. */
export const TASK_CLOSED_MS = sql<number>`(
  SELECT total(max(endedAt - startedAt, 0)) FROM timeSessions WHERE taskId = tasks.id)`;

/** Never negative, although the clock may have been set back during the session. */
export function getSessionDurationMs(
  { startedAt, endedAt }: Pick<TimeSession, 'startedAt' | 'endedAt'>,
  now: number,
): number {
  return Math.max((endedAt ?? now) - startedAt, 0);
}

export function getTotalDurationMs({ closedMs, runningSince }: TotalTime, now: number): number {
  if (runningSince === null) return closedMs;
  return closedMs + getSessionDurationMs({ startedAt: runningSince, endedAt: null }, now);
}
