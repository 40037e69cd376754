import { eq, max, sql } from 'drizzle-orm';
import { chunk, invariant } from 'es-toolkit';
import type { z } from 'zod';
import { getRecordSchema } from '../../../protocol/records/metadata';
import { isInList, ROWS_PER_STATEMENT } from '../../db/bulkSql';
import type { Transaction } from '../../db/database';
import { definePreparedQuery } from '../../db/preparedQuery';
import { getRow } from '../../db/readRecords';
import type { Project, Task, TimeSession } from '../../db/rows';
import { projects, tasks } from '../../db/schema/syncedTables';
import { insertRecords, updateRecord } from '../../db/writeRecords';
import type { AccountContext } from '../accountContext';
import { PROJECT_METER_READING } from '../meters/latestReading';
import { enforceRepeatRules } from '../repeats/repeatRules';
import { closeSession } from '../time/timer';
import { findRunningTimer } from '../time/timerRules';
import { TASK_TIME_COLUMNS, type TotalTime } from '../time/totalTime';
import { getCompletionValues } from './completionRules';

export const taskFormSchema = getRecordSchema('tasks').pick({
  title: true,
  notes: true,
  status: true,
  priority: true,
  dueDate: true,
  progress: true,
});

export type TaskFormValues = z.infer<typeof taskFormSchema>;

export type TaskValues = TaskFormValues & Partial<Pick<Task, 'repeat' | 'dueMeter'>>;

export const DEFAULT_TASK_VALUES: TaskFormValues = {
  title: '',
  notes: '',
  status: 'todo',
  priority: 'medium',
  dueDate: null,
  progress: 0,
};

/** The fields of a new task that has no steps, does not repeat and follows no other. */
const INITIAL_TASK_FIELDS = {
  lastStepNumber: 0,
  dueMeter: null,
  repeat: null,
  anchorDay: null,
  hasRepeated: false,
  earlierTaskId: null,
};

export interface TaskDetail extends TotalTime {
  task: Task;
  project: Project;
  meterReading: number | null;
}

const getTaskDetailQuery = definePreparedQuery((db) =>
  db
    .select({ task: tasks, project: projects, meterReading: PROJECT_METER_READING, ...TASK_TIME_COLUMNS })
    .from(tasks)
    .innerJoin(projects, eq(projects.id, tasks.projectId))
    .where(eq(tasks.id, sql.placeholder('taskId'))),
);

export async function findTaskDetail(
  { database }: AccountContext,
  taskId: string,
): Promise<TaskDetail | null> {
  return (await database.read((db) => getTaskDetailQuery(db).get({ taskId }))) ?? null;
}

/** Appends the tasks to the project in one transaction, and returns their ids. */
export function createTasks(
  { database }: AccountContext,
  projectId: string,
  taskValues: TaskValues[],
): Promise<string[]> {
  return database.write(async (tx) => {
    const project = await getRow(tx.db, 'projects', projectId);
    const [last] = await tx.db
      .select({ sortIndex: max(tasks.sortIndex) })
      .from(tasks)
      .where(eq(tasks.projectId, project.id));
    const records = taskValues.map((values, index) => ({
      ...INITIAL_TASK_FIELDS,
      ...values,
      ...getCompletionValues({ ...values, completedAt: null }, tx.now),
      id: tx.random.createUuid(),
      projectId,
      sortIndex: (last?.sortIndex ?? -1) + 1 + index,
      createdAt: tx.now,
      updatedAt: tx.now,
    }));
    for (const batch of chunk(records, ROWS_PER_STATEMENT)) await insertRecords(tx, 'tasks', batch);
    const ids = records.map((record) => record.id);
    await enforceRepeatRules(tx, isInList(tasks.id, ids));
    return ids;
  });
}

export async function createTask(
  account: AccountContext,
  projectId: string,
  values: TaskValues,
): Promise<string> {
  const [id] = await createTasks(account, projectId, [values]);
  invariant(id, 'createTasks returned no id');
  return id;
}

async function applyTaskEdit(
  tx: Transaction,
  baseline: Task,
  values: Partial<TaskValues>,
): Promise<TimeSession | null> {
  await updateRecord(tx, 'tasks', baseline, { ...values, updatedAt: tx.now });

  // The rules apply to the stored task, which sync may have changed since `baseline`.
  const task = await getRow(tx.db, 'tasks', baseline.id);
  await updateRecord(tx, 'tasks', task, getCompletionValues(task, tx.now));
  await enforceRepeatRules(tx, eq(tasks.id, task.id));
  const timer = await findRunningTimer(tx.db);
  return task.status === 'done' && timer?.task.id === task.id ? closeSession(tx, timer.session) : null;
}

/**
 * `baseline` is the task when the form was opened. Only fields that differ from it are written.
 * Returns the session that completing the task closed, if any.
 */
export function updateTask(
  { database }: AccountContext,
  baseline: Task,
  values: Partial<TaskValues>,
): Promise<TimeSession | null> {
  return database.write((tx) => applyTaskEdit(tx, baseline, values));
}

/** Returns the session that completing the task closed, if any. */
export function setTaskStatus(
  { database }: AccountContext,
  taskId: string,
  status: Task['status'],
): Promise<TimeSession | null> {
  return database.write(async (tx) => applyTaskEdit(tx, await getRow(tx.db, 'tasks', taskId), { status }));
}

export async function markTaskUpdated(tx: Transaction, taskId: string): Promise<void> {
  await updateRecord(tx, 'tasks', await getRow(tx.db, 'tasks', taskId), { updatedAt: tx.now });
}
