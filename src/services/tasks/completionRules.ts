import { sql } from 'drizzle-orm';
import type { Transaction } from '../../db/database';
import { selectRows } from '../../db/readRecords';
import type { Task } from '../../db/rows';
import { tasks } from '../../db/schema/syncedTables';
import { updateRecords } from '../../db/writeRecords';

type Completion = Pick<Task, 'progress' | 'completedAt'>;

/** A done task has progress 100 and a completion time. Any other task has no completion time. */
export function getCompletionValues(task: Completion & Pick<Task, 'status'>, now: number): Completion {
  return task.status === 'done'
    ? { progress: 100, completedAt: task.completedAt ?? now }
    : { progress: task.progress, completedAt: null };
}

export const HAS_INCONSISTENT_COMPLETION = sql`CASE ${tasks.status}
  WHEN 'done' THEN ${tasks.progress} != 100 OR ${tasks.completedAt} IS NULL
  ELSE ${tasks.completedAt} IS NOT NULL END`;

/** Corrects tasks whose status and progress were merged from different devices. */
export async function enforceCompletionRules(tx: Transaction): Promise<void> {
  const edits = (await selectRows(tx.db, 'tasks', HAS_INCONSISTENT_COMPLETION)).map((task) => ({
    baseline: task,
    values: getCompletionValues(task, task.updatedAt),
    isAutomatic: true,
  }));
  await updateRecords(tx, 'tasks', edits);
}
