import { eq, isNull } from 'drizzle-orm';
import type { Db, Transaction } from '../../db/database';
import { definePreparedQuery } from '../../db/preparedQuery';
import type { Task, TimeSession } from '../../db/rows';
import { tasks, timeSessions } from '../../db/schema/syncedTables';
import { updateRecords } from '../../db/writeRecords';

export interface RunningTimer {
  session: TimeSession;
  task: Task;
}

const getRunningTimersQuery = definePreparedQuery((db) =>
  db
    .select({ session: timeSessions, task: tasks })
    .from(timeSessions)
    .innerJoin(tasks, eq(tasks.id, timeSessions.taskId))
    .where(isNull(timeSessions.endedAt))
    .orderBy(timeSessions.startedAt, timeSessions.id),
);

/** Oldest first. There is more than one only until `enforceTimerRules` has run. */
function listRunningTimers(db: Db): Promise<RunningTimer[]> {
  return getRunningTimersQuery(db).all();
}

export async function findRunningTimer(db: Db): Promise<RunningTimer | null> {
  return (await listRunningTimers(db)).at(-1) ?? null;
}

function getRequiredEnd({ session, task }: RunningTimer, nextTimer: RunningTimer | undefined, now: number) {
  const ends = nextTimer ? [nextTimer.session.startedAt] : [];
  if (task.status === 'done') {
    // A timer started after the task was completed elsewhere keeps the time that it has run.
    const completedAt = task.completedAt ?? 0;
    ends.push(completedAt > session.startedAt ? completedAt : Math.max(now, session.startedAt));
  }
  return ends.length > 0 ? Math.min(...ends) : null;
}

/** Leaves at most one open session, and none on a done task. */
export async function enforceTimerRules(tx: Transaction): Promise<void> {
  const timers = await listRunningTimers(tx.db);
  const edits = timers.map((timer, index) => ({
    baseline: timer.session,
    values: { endedAt: getRequiredEnd(timer, timers[index + 1], tx.now) },
    isAutomatic: true,
  }));
  await updateRecords(tx, 'timeSessions', edits);
}
