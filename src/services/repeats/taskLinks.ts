import { eq, sql, type SQL } from 'drizzle-orm';
import type { Db } from '../../db/database';
import type { Task } from '../../db/rows';
import { projects, tasks } from '../../db/schema/syncedTables';
import type { AccountContext } from '../accountContext';
import { findTaskSummary, type TaskSummary } from '../tasks/taskList';
import { getNextOccurrenceId } from './occurrenceIds';

export interface EarlierTask extends Pick<Task, 'id' | 'projectId' | 'completedAt'> {
  projectName: string;
  entryCount: number;
}

/** A link is `null` if the task has none, or if its target was deleted. */
export interface TaskLinks {
  earlierTask: EarlierTask | null;
  nextTask: TaskSummary | null;
}

/** Matches `taskId` and the tasks before it, up to the first one that has entries. */
function isInChainUntilEntries(taskId: string): SQL {
  return sql`${tasks.id} IN (
    WITH RECURSIVE chain(id) AS (
      SELECT ${taskId}
      UNION
      SELECT link.earlierTaskId FROM chain JOIN tasks AS link ON link.id = chain.id
      WHERE NOT EXISTS (SELECT 1 FROM entries WHERE taskId = link.id))
    SELECT id FROM chain)`;
}

/** Routine work is often documented once, so occurrences without entries are skipped if one has some. */
async function findEarlierTask(db: Db, earlierTaskId: string): Promise<EarlierTask | null> {
  const chain = await db
    .select({
      id: tasks.id,
      projectId: tasks.projectId,
      completedAt: tasks.completedAt,
      projectName: projects.name,
      entryCount: sql<number>`(SELECT count(*) FROM entries WHERE taskId = tasks.id)`,
    })
    .from(tasks)
    .innerJoin(projects, eq(projects.id, tasks.projectId))
    .where(isInChainUntilEntries(earlierTaskId));
  return chain.find((task) => task.entryCount > 0) ?? chain.find((task) => task.id === earlierTaskId) ?? null;
}

export function findTaskLinks(
  { database }: AccountContext,
  { id, earlierTaskId }: Pick<Task, 'id' | 'earlierTaskId'>,
): Promise<TaskLinks> {
  return database.read(async (db) => {
    const nextTask = await findTaskSummary(db, getNextOccurrenceId(id));
    return { nextTask, earlierTask: earlierTaskId ? await findEarlierTask(db, earlierTaskId) : null };
  });
}
