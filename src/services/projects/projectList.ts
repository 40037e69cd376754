import { and, eq, sql, type SQL } from 'drizzle-orm';
import { orderBy } from 'es-toolkit';
import type { TaskStatus } from '../../../protocol/records/tables';
import type { Db } from '../../db/database';
import { definePreparedQuery } from '../../db/preparedQuery';
import { projects, tasks } from '../../db/schema/syncedTables';
import type { CalendarDay } from '../../utils/calendarDay';
import type { AccountContext } from '../accountContext';
import { PROJECT_METER_READING, type MeterStatus } from '../meters/latestReading';
import { containsWords, parseSearchWords } from '../search/searchWords';
import { getDueSortKey, type DueTask } from '../tasks/dueDates';
import { findRunningTimer } from '../time/timerRules';
import { TASK_CLOSED_MS, type TotalTime } from '../time/totalTime';

export const PROJECT_SORTS = ['updated', 'name', 'due'] as const;

type ProjectSort = (typeof PROJECT_SORTS)[number];

export interface ProjectListOptions {
  archived: boolean;
  search: string;
  sort: ProjectSort;
}

/** `dueMeter` is the lowest among the tasks that are not done. */
export interface ProjectSummary extends TotalTime, MeterStatus {
  id: string;
  name: string;
  /** Loaded only for a search, and otherwise empty. */
  description: string;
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

/** Describes the project as one open task that is due when its first task is. */
export function getNearestDue(summary: ProjectSummary): DueTask & MeterStatus {
  const { nearestDueDate, dueMeter, meterReading, meterUnit } = summary;
  return { status: 'todo', dueDate: nearestDueDate, dueMeter, meterReading, meterUnit };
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
        [(summary) => getDueSortKey(getNearestDue(summary)), 'updatedAt'],
        ['asc', 'desc'],
      );
  }
}

function selectSummaries(db: Db, archived: boolean, searchCondition?: SQL) {
  return db
    .select({
      id: projects.id,
      name: projects.name,
      description: searchCondition ? projects.description : sql<string>`''`,
      archived: projects.archived,
      taskCounts: {
        todo: countTasks('todo'),
        in_progress: countTasks('in_progress'),
        blocked: countTasks('blocked'),
        done: countTasks('done'),
      },
      nearestDueDate: sql<CalendarDay | null>`min(${tasks.dueDate}) FILTER (WHERE ${tasks.status} != 'done')`,
      meterUnit: projects.meterUnit,
      dueMeter: sql<number | null>`min(${tasks.dueMeter}) FILTER (WHERE ${tasks.status} != 'done')`,
      meterReading: PROJECT_METER_READING,
      updatedAt: sql<number>`max(${projects.updatedAt}, coalesce(max(${tasks.updatedAt}), 0))`,
      closedMs: sql<number>`total(${TASK_CLOSED_MS})`,
    })
    .from(projects)
    .leftJoin(tasks, eq(tasks.projectId, projects.id))
    .where(and(eq(projects.archived, archived), searchCondition))
    .groupBy(projects.id);
}

const getSummariesQuery = definePreparedQuery(selectSummaries);

export function listProjects(
  { database }: AccountContext,
  { archived, search, sort }: ProjectListOptions,
): Promise<ProjectSummary[]> {
  const searchCondition = containsWords(projects.searchText, parseSearchWords(search));

  return database.read(async (db) => {
    const timer = await findRunningTimer(db);
    const query = searchCondition
      ? selectSummaries(db, archived, searchCondition)
      : getSummariesQuery(db, archived);
    const rows = await query.all();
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
