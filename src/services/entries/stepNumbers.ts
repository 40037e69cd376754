import { and, count, eq, gt, max, sql } from 'drizzle-orm';
import { isInList } from '../../db/bulkSql';
import type { Transaction } from '../../db/database';
import { definePreparedQuery } from '../../db/preparedQuery';
import { getRow } from '../../db/readRecords';
import type { Entry } from '../../db/rows';
import { entries } from '../../db/schema/syncedTables';
import { updateRecord, updateRecords, type RecordEdit } from '../../db/writeRecords';

const SUFFIX_LETTERS = 'abcdefghijklmnopqrstuvwxyz';

/** Returns "4", or "4b" for the second entry that got the number 4. */
export function formatStepNumber({
  stepNumber,
  stepSuffix,
}: Pick<Entry, 'stepNumber' | 'stepSuffix'>): string {
  if (stepSuffix === 0) return String(stepNumber);
  return `${stepNumber}${SUFFIX_LETTERS[stepSuffix] ?? `-${stepSuffix + 1}`}`;
}

export async function allocateStepNumber(tx: Transaction, taskId: string): Promise<number> {
  const task = await getRow(tx.db, 'tasks', taskId);
  // During a pull, an entry can arrive before its task's `lastStepNumber`.
  const [highest] = await tx.db
    .select({ stepNumber: max(entries.stepNumber) })
    .from(entries)
    .where(eq(entries.taskId, taskId));
  const stepNumber = Math.max(task.lastStepNumber, highest?.stepNumber ?? 0) + 1;
  await updateRecord(tx, 'tasks', task, { lastStepNumber: stepNumber, updatedAt: tx.now });
  return stepNumber;
}

function assignSuffixes(entriesOldestFirst: Entry[]): RecordEdit<'entries'>[] {
  let highestSuffix = Math.max(...entriesOldestFirst.map((entry) => entry.stepSuffix));
  const usedSuffixes = new Set<number>();
  const edits: RecordEdit<'entries'>[] = [];
  for (const entry of entriesOldestFirst) {
    if (usedSuffixes.has(entry.stepSuffix)) {
      highestSuffix += 1;
      edits.push({ baseline: entry, values: { stepSuffix: highestSuffix }, isAutomatic: true });
    }
    usedSuffixes.add(entry.stepSuffix);
  }
  return edits;
}

const getCollisionsQuery = definePreparedQuery((db) =>
  db
    .select({ taskId: entries.taskId, stepNumber: entries.stepNumber })
    .from(entries)
    .where(isInList(entries.taskId, sql.placeholder('taskIds')))
    .groupBy(entries.taskId, entries.stepNumber, entries.stepSuffix)
    .having(gt(count(), 1)),
);

/** Gives a suffix to the later of two entries that got one step number on different devices. */
export async function enforceUniqueStepNumbers(tx: Transaction, taskIds: string[]): Promise<void> {
  if (taskIds.length === 0) return;
  const collisions = await getCollisionsQuery(tx.db).all({ taskIds: JSON.stringify(taskIds) });

  for (const { taskId, stepNumber } of collisions) {
    const collidingEntries = await tx.db
      .select()
      .from(entries)
      .where(and(eq(entries.taskId, taskId), eq(entries.stepNumber, stepNumber)))
      .orderBy(entries.createdAt, entries.id);
    await updateRecords(tx, 'entries', assignSuffixes(collidingEntries));
  }
}
