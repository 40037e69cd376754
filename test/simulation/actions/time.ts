import { millisecondsInHour, millisecondsInMinute } from 'date-fns/constants';
import { pick } from 'es-toolkit';
import { startTimer, stopTimer } from '../../../src/services/time/timer';
import {
  addManualSession,
  correctTimeSession,
  deleteTimeSession,
} from '../../../src/services/time/timeSessions';
import { readRows } from '../device/readCopy';
import type { Action, ActionContext } from './actionContext';

/** Runs `operation`, and records the sessions that it started or stopped. */
export async function recordTimerChanges(context: ActionContext, operation: () => Promise<unknown>) {
  const previousSessions = readRows(context.device, ['timeSessions']);
  await operation();
  for (const session of readRows(context.device, ['timeSessions'])) {
    const previous = previousSessions.find(({ id }) => id === session.id);
    if (!previous) context.recordCreation(session);
    else if (previous.endedAt !== session.endedAt) context.recordEdit(previous, pick(session, ['endedAt']));
  }
}

function createPastRange({ account, random }: ActionContext) {
  const endedAt = account.clock.now() - random.drawInteger(1, millisecondsInHour);
  return { startedAt: endedAt - random.drawInteger(millisecondsInMinute, millisecondsInHour), endedAt };
}

async function startTaskTimer(context: ActionContext) {
  const task = await context.pickRow('tasks');
  await recordTimerChanges(context, () => startTimer(context.account, task.id));
}

async function stopRunningTimer(context: ActionContext) {
  await recordTimerChanges(context, () => stopTimer(context.account));
}

async function addTime(context: ActionContext) {
  const task = await context.pickRow('tasks');
  const range = createPastRange(context);
  const id = await context.runForm(task.id, () => addManualSession(context.account, task.id, range));
  context.recordCreation({ table: 'timeSessions', id, taskId: task.id, ...range });
}

async function correctTime(context: ActionContext) {
  const session = await context.pickRow('timeSessions');
  const range = createPastRange(context);
  await context.runForm(session.id, () => correctTimeSession(context.account, session, range));
  context.recordEdit(session, range);
}

async function deleteTime({ account, pickRow, recordDeletion }: ActionContext) {
  const session = await pickRow('timeSessions');
  await recordDeletion(session, () => deleteTimeSession(account, session.id));
}

export const TIME_ACTIONS: Action[] = [
  { weight: 4, requires: 'tasks', run: startTaskTimer },
  { weight: 2, requires: 'timeSessions', run: stopRunningTimer },
  { weight: 2, requires: 'tasks', run: addTime },
  { weight: 2, requires: 'timeSessions', run: correctTime },
  { weight: 1, requires: 'timeSessions', run: deleteTime },
];
