import { sql, type SQL } from 'drizzle-orm';
import type { TimeSession } from '../../db/rows';

/** Logged time in a form that stays valid while a timer runs. */
export interface TotalTime {
  closedMs: number;
  /** The start of the open session, if there is one. */
  runningSince: number | null;
}

function selectRunningTimer(column: SQL): SQL {
  return sql`(
    SELECT ${column} FROM timeSessions AS session CROSS JOIN tasks AS task ON task.id = session.taskId
    WHERE endedAt IS NULL ORDER BY startedAt DESC, session.id DESC LIMIT 1)`;
}

/** The subqueries are uncorrelated, so SQLite runs them once for all rows. */
function selectRunningSince(ownerId: SQL, timerOwnerId: SQL) {
  return sql<number | null>`
    CASE ${ownerId} WHEN ${selectRunningTimer(timerOwnerId)} THEN ${selectRunningTimer(sql`startedAt`)} END`;
}

function selectClosedMs(source: SQL, condition: SQL) {
  return sql<number>`(
    SELECT CAST(total(endedAt - startedAt) AS INTEGER) FROM ${source} WHERE ${condition} AND endedAt > startedAt)`;
}

/** Selects the `TotalTime` of the `tasks` row in the enclosing query. */
export const TASK_TIME_COLUMNS = {
  closedMs: selectClosedMs(sql`timeSessions`, sql`taskId = tasks.id`),
  runningSince: selectRunningSince(sql`tasks.id`, sql`task.id`),
};

/** Selects the `TotalTime` of the `projects` row in the enclosing query. */
export const PROJECT_TIME_COLUMNS = {
  closedMs: selectClosedMs(
    sql`tasks AS task CROSS JOIN timeSessions ON taskId = task.id`,
    sql`task.projectId = projects.id`,
  ),
  runningSince: selectRunningSince(sql`projects.id`, sql`task.projectId`),
};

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
