import { and, eq, sql, type SQL } from 'drizzle-orm';
import { orderBy, sortBy } from 'es-toolkit';
import type { TaskStatus } from '../../../protocol/records/tables';
import type { Db } from '../../db/database';
import { encodeReal, selectJsonList } from '../../db/jsonSql';
import { definePreparedQuery } from '../../db/preparedQuery';
import { projects } from '../../db/schema/syncedTables';
import { selectSingleRow } from '../../db/singleRow';
import type { CalendarDay } from '../../utils/calendarDay';
import type { AccountContext } from '../accountContext';
import { PROJECT_METER_READING, type MeterStatus } from '../meters/latestReading';
import { containsWords, parseSearchWords } from '../search/searchWords';
import { getMeterState, LATEST_DUE_KEY, type DueTask } from '../tasks/dueDates';
import { PROJECT_TIME_COLUMNS, type TotalTime } from '../time/totalTime';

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

/** Describes the project as one open task that is due when its first task is. */
export function getNearestDue(summary: ProjectSummary): DueTask & MeterStatus {
  const { nearestDueDate, dueMeter, meterReading, meterUnit } = summary;
  return { status: 'todo', dueDate: nearestDueDate, dueMeter, meterReading, meterUnit };
}

function getDueSortKey(summary: ProjectSummary): string {
  return getMeterState(getNearestDue(summary)) === 'notDue' ? (summary.nearestDueDate ?? LATEST_DUE_KEY) : '';
}

function sortProjects(summaries: ProjectSummary[], sort: ProjectSort): ProjectSummary[] {
  switch (sort) {
    case 'updated':
      return orderBy(summaries, ['updatedAt'], ['desc']);
    case 'name':
      return summaries.sort((first, second) => nameCollator.compare(first.name, second.name));
    case 'due':
      return orderBy(summaries, [getDueSortKey, 'updatedAt'], ['asc', 'desc']);
  }
}

/** With a subquery of its own, each aggregate reads only its range of an index. */
function aggregateTasks<Value>(aggregate: SQL, condition: SQL = sql`true`) {
  return sql<Value>`(SELECT ${aggregate} FROM tasks WHERE projectId = projects.id AND ${condition})`;
}

function countTasks(status: TaskStatus) {
  return aggregateTasks<number>(sql`count(*)`, sql`status = ${status}`);
}

function selectSummaries(db: Db, archived: boolean, searchCondition?: SQL) {
  const lastTaskUpdate = aggregateTasks(sql`max(tasks.updatedAt)`);
  const fields = {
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
    nearestDueDate: aggregateTasks<CalendarDay | null>(
      sql`min(dueDate)`,
      sql`dueDate IS NOT NULL AND status != 'done'`,
    ),
    meterUnit: projects.meterUnit,
    dueMeter: encodeReal(aggregateTasks(sql`min(dueMeter)`, sql`dueMeter IS NOT NULL AND status != 'done'`)),
    meterReading: encodeReal(PROJECT_METER_READING),
    updatedAt: sql<number>`max(projects.updatedAt, coalesce(${lastTaskUpdate}, 0))`,
    ...PROJECT_TIME_COLUMNS,
  };
  const source = sql`projects WHERE ${and(eq(projects.archived, archived), searchCondition)}`;
  return selectSingleRow(db, { summaries: selectJsonList(fields, source) });
}

const getSummariesQuery = definePreparedQuery(selectSummaries);

export async function listProjects(
  { database }: AccountContext,
  { archived, search, sort }: ProjectListOptions,
): Promise<ProjectSummary[]> {
  const searchCondition = containsWords(projects.searchText, parseSearchWords(search));
  const { summaries } = await database.read((db) =>
    searchCondition
      ? selectSummaries(db, archived, searchCondition).get()
      : getSummariesQuery(db, archived).get(),
  );
  // Ties keep the order of their ids, which is the same on every device.
  return sortProjects(sortBy(summaries, ['id']), sort);
}

/** Counts archived projects too. */
export function countProjects({ database }: AccountContext): Promise<number> {
  return database.read((db) => db.$count(projects));
}
