import { and, eq, sql, type SQL } from 'drizzle-orm';
import type { Db, Transaction } from '../../db/database';
import { selectRows } from '../../db/readRecords';
import type { Task } from '../../db/rows';
import { pendingDeletions, tombstones } from '../../db/schema/localTables';
import { tasks } from '../../db/schema/syncedTables';
import { insertRecords, updateRecord, updateRecords } from '../../db/writeRecords';
import { getCalendarDay } from '../../utils/calendarDay';
import { findLatestReading } from '../meters/latestReading';
import { addMeterValues, getNextDueFields } from './nextDue';
import { getNextOccurrenceId } from './occurrenceIds';
import { createTaskCopy } from './taskCopies';

export const HAS_METER_MISMATCH = sql`(${tasks.dueMeter} IS NULL) != (${tasks.repeat} ->> 'meterInterval' IS NULL)`;
export const NEEDS_NEXT_OCCURRENCE = sql`${tasks.status} = 'done' AND ${tasks.repeat} IS NOT NULL AND NOT ${tasks.hasRepeated}`;

/** A task has `dueMeter` exactly when it repeats by meter, from the project's first reading on. */
async function alignDueMeter(tx: Transaction, task: Task): Promise<void> {
  const interval = task.repeat?.meterInterval;
  const reading = await findLatestReading(tx.db, task.projectId);
  const dueMeter = interval && reading ? addMeterValues(reading.value, interval) : null;
  await updateRecords(tx, 'tasks', [{ baseline: task, values: { dueMeter }, isAutomatic: true }]);
}

/** Whether the task exists or was deleted. A pull can deliver it before its predecessor's `hasRepeated`. */
async function wasCreated(db: Db, taskId: string): Promise<boolean> {
  return (
    (await db.$count(tasks, eq(tasks.id, taskId))) > 0 ||
    (await db.$count(tombstones, eq(tombstones.id, taskId))) > 0 ||
    (await db.$count(pendingDeletions, eq(pendingDeletions.recordId, taskId))) > 0
  );
}

async function createNextOccurrence(tx: Transaction, task: Task): Promise<void> {
  const id = getNextOccurrenceId(task.id);
  if (task.repeat && !(await wasCreated(tx.db, id))) {
    const reading = await findLatestReading(tx.db, task.projectId);
    const dueFields = getNextDueFields(task.repeat, task, {
      day: getCalendarDay(task.completedAt ?? tx.now),
      meterReading: reading?.value ?? null,
    });
    await insertRecords(tx, 'tasks', [{ ...createTaskCopy(task, tx.now), ...dueFields, id }]);
  }
  await updateRecord(tx, 'tasks', task, { hasRepeated: true });
}

/** Applies the repeat rules to the tasks that match `scope`, or to all. Idempotent. */
export async function enforceRepeatRules(tx: Transaction, scope?: SQL): Promise<void> {
  for (const task of await selectRows(tx.db, 'tasks', and(scope, HAS_METER_MISMATCH))) {
    await alignDueMeter(tx, task);
  }
  for (const task of await selectRows(tx.db, 'tasks', and(scope, NEEDS_NEXT_OCCURRENCE))) {
    await createNextOccurrence(tx, task);
  }
}
