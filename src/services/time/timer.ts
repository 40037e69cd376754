import { millisecondsInHour } from 'date-fns/constants';
import type { Transaction } from '../../db/database';
import { getRow } from '../../db/readRecords';
import type { TimeSession } from '../../db/rows';
import { insertRecords, updateRecord } from '../../db/writeRecords';
import type { AccountContext } from '../accountContext';
import { findRunningTimer, type RunningTimer } from './timerRules';
import { getSessionDurationMs } from './totalTime';

const LONG_SESSION_MS = 12 * millisecondsInHour;

export function getRunningTimer({ database }: AccountContext): Promise<RunningTimer | null> {
  return database.read(findRunningTimer);
}

export async function closeSession(tx: Transaction, session: TimeSession): Promise<TimeSession> {
  await updateRecord(tx, 'timeSessions', session, { endedAt: Math.max(tx.now, session.startedAt) });
  return getRow(tx.db, 'timeSessions', session.id);
}

async function closeTimer(tx: Transaction, timer: RunningTimer | null): Promise<TimeSession | null> {
  if (!timer) return null;
  await updateRecord(tx, 'tasks', timer.task, { updatedAt: tx.now });
  return closeSession(tx, timer.session);
}

/** Returns the session of another task that this closed, if any. A done task has no timer. */
export function startTimer({ database }: AccountContext, taskId: string): Promise<TimeSession | null> {
  return database.write(async (tx) => {
    const task = await getRow(tx.db, 'tasks', taskId);
    const runningTimer = await findRunningTimer(tx.db);
    if (task.status === 'done' || runningTimer?.task.id === taskId) return null;

    const closedSession = await closeTimer(tx, runningTimer);
    await insertRecords(tx, 'timeSessions', [
      { id: tx.random.createUuid(), taskId, startedAt: tx.now, endedAt: null, manual: false },
    ]);
    const status = task.status === 'todo' ? 'in_progress' : task.status;
    await updateRecord(tx, 'tasks', task, { status, updatedAt: tx.now });
    return closedSession;
  });
}

/** Returns the closed session, or `null` if no timer was running. */
export function stopTimer({ database }: AccountContext): Promise<TimeSession | null> {
  return database.write(async (tx) => closeTimer(tx, await findRunningTimer(tx.db)));
}

/** Whether the timer was probably left running by mistake, so that its end should be corrected. */
export function isLongSession(session: TimeSession, now: number): boolean {
  return getSessionDurationMs(session, now) > LONG_SESSION_MS;
}
