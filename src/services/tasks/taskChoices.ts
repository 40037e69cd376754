import { desc, eq, sql } from 'drizzle-orm';
import { projects, tasks } from '../../db/schema/syncedTables';
import type { AccountContext } from '../accountContext';
import { containsWords, parseSearchWords } from '../search/searchWords';
import { findRunningTimer } from '../time/timerRules';

export const TASK_CHOICE_LIMIT = 8;

/** Lists the tasks that a new entry most likely belongs to: the running timer's, then the latest open ones. */
export function listTaskChoices({ database }: AccountContext, search: string) {
  return database.read(async (db) => {
    const runningTimer = await findRunningTimer(db);
    const isRunning = eq(tasks.id, runningTimer?.task.id ?? '').mapWith(Boolean);
    return db
      .select({
        id: tasks.id,
        title: tasks.title,
        status: tasks.status,
        projectName: projects.name,
        isRunning,
      })
      .from(tasks)
      .innerJoin(projects, eq(projects.id, tasks.projectId))
      .where(
        containsWords(sql`${tasks.searchText} || ' ' || ${projects.searchText}`, parseSearchWords(search)),
      )
      .orderBy(desc(isRunning), projects.archived, eq(tasks.status, 'done'), desc(tasks.updatedAt))
      .limit(TASK_CHOICE_LIMIT);
  });
}
