import { and, eq, sql } from 'drizzle-orm';
import { orderBy } from 'es-toolkit';
import type { TaskStatus } from '../../../protocol/records/tables';
import { projects, tasks } from '../../db/schema/syncedTables';
import type { CalendarDay } from '../../utils/calendarDay';
import { foldSearchText } from '../../utils/foldText';
import type { AccountContext } from '../accountContext';
import { getDueSortKey } from '../tasks/dueDates';
import { findRunningTimer } from '../time/timerRules';
import { TASK_CLOSED_MS, type TotalTime } from '../time/totalTime';

export const PROJECT_SORTS = ['updated', 'name', 'due'] as const;

export type ProjectSort = (typeof PROJECT_SORTS)[number];

export interface ProjectListOptions {
  archived: boolean;
  search: string;
  sort: ProjectSort;
}

export interface ProjectSummary extends TotalTime {
  id: string;
  name: string;
  archived: boolean;
  taskCounts: Record<TaskStatus, number>;
  /** Among the tasks that are not done. */
  nearestDueDate: CalendarDay | null;
  /** The latest work anywhere in the project. */
  updatedAt: number;
}

const nameCollator = new Intl.Collator(undefined, { numeric: true });

function countTasks(status: TaskStatus) {
  return sql<number>`count(*) FILTER (WHERE ${tasks.status} = ${status})`;
}

function sortProjects(summaries: ProjectSummary[], sort: ProjectSort): ProjectSummary[] {
  switch (sort) {
    case 'updated':
      return orderBy(summaries, ['updatedAt'], ['desc']);
    case 'name':
      return summaries.sort((first, second) => nameCollator.compare(first.name, second.name));
    case 'due':
      return orderBy(
        summaries,
        [(summary) => getDueSortKey(summary.nearestDueDate), 'updatedAt'],
        ['asc', 'desc'],
      );
  }
}

export function listProjects(
  { database }: AccountContext,
  { archived, search, sort }: ProjectListOptions,
): Promise<ProjectSummary[]> {
  const searchWords = foldSearchText(search).split(/\s+/).filter(Boolean);
  const searchConditions = searchWords.map((word) => sql`instr(${projects.searchText}, ${word})`);

  return database.read(async (db) => {
    const timer = await findRunningTimer(db);
    const rows = await db
      .select({
        id: projects.id,
        name: projects.name,
        archived: projects.archived,
        taskCounts: {
          todo: countTasks('todo'),
          in_progress: countTasks('in_progress'),
          blocked: countTasks('blocked'),
          done: countTasks('done'),
        },
        nearestDueDate: sql<CalendarDay | null>`min(${tasks.dueDate}) FILTER (WHERE ${tasks.status} != 'done')`,
        updatedAt: sql<number>`max(${projects.updatedAt}, coalesce(max(${tasks.updatedAt}), 0))`,
        closedMs: sql<number>`total(${TASK_CLOSED_MS})`,
      })
      .from(projects)
      .leftJoin(tasks, eq(tasks.projectId, projects.id))
      .where(and(eq(projects.archived, archived), ...searchConditions))
      .groupBy(projects.id);

    const summaries = rows.map((row) => ({
      ...row,
      runningSince: timer?.task.projectId === row.id ? timer.session.startedAt : null,
    }));
    return sortProjects(summaries, sort);
  });
}

/** Counts archived projects too. */
export function countProjects({ database }: AccountContext): Promise<number> {
  return database.read((db) => db.$count(projects));
}
