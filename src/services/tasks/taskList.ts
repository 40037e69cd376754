import { eq, getTableColumns, sql } from 'drizzle-orm';
import { pick } from 'es-toolkit';
import type { Db } from '../../db/database';
import { encodeReal, selectJsonList } from '../../db/jsonSql';
import { definePreparedQuery } from '../../db/preparedQuery';
import { selectRows } from '../../db/readRecords';
import type { Project, Task } from '../../db/rows';
import { projects, tasks } from '../../db/schema/syncedTables';
import { selectSingleRow } from '../../db/singleRow';
import { updateRecords } from '../../db/writeRecords';
import type { CalendarDay } from '../../utils/calendarDay';
import type { AccountContext } from '../accountContext';
import { METER_STATUS_COLUMNS, type MeterStatus } from '../meters/latestReading';
import { PROJECT_TIME_COLUMNS, TASK_TIME_COLUMNS, type TotalTime } from '../time/totalTime';
import { sortInManualOrder, type TaskFilters, type TaskSort } from './taskFilters';
import { getFilterParameters, MATCHES_FILTERS, ORDER_BY_SORT } from './taskListSql';

export type TaskSummary = TotalTime &
  MeterStatus &
  Pick<Task, 'id' | 'title' | 'status' | 'priority' | 'dueDate' | 'sortIndex' | 'repeat'> & {
    projectName: string;
  };

export interface TaskListOptions {
  filters: TaskFilters;
  sort: TaskSort;
  today: CalendarDay;
}

export interface ProjectDetail extends TotalTime {
  project: Project;
  taskCount: number;
  entryCount: number;
}

/** Selects a `TaskSummary` from a join of `tasks` and `projects`. */
export const TASK_SUMMARY_COLUMNS = {
  ...pick(getTableColumns(tasks), ['id', 'title', 'status', 'priority', 'dueDate', 'sortIndex', 'repeat']),
  ...METER_STATUS_COLUMNS,
  ...TASK_TIME_COLUMNS,
  projectName: projects.name,
};

const getSummaryQuery = definePreparedQuery((db) =>
  db
    .select(TASK_SUMMARY_COLUMNS)
    .from(tasks)
    .innerJoin(projects, eq(projects.id, tasks.projectId))
    .where(eq(tasks.id, sql.placeholder('taskId'))),
);

export async function findTaskSummary(db: Db, taskId: string): Promise<TaskSummary | null> {
  return (await getSummaryQuery(db).get({ taskId })) ?? null;
}

const getProjectTasksQuery = definePreparedQuery((db, sort: TaskSort) => {
  const fields = { ...TASK_SUMMARY_COLUMNS, meterReading: encodeReal(TASK_SUMMARY_COLUMNS.meterReading) };
  const source = sql`projects CROSS JOIN tasks ON tasks.projectId = projects.id
    WHERE projects.id = ${sql.placeholder('projectId')} AND ${MATCHES_FILTERS}`;
  return selectSingleRow(db, { summaries: selectJsonList(fields, source, ORDER_BY_SORT[sort]) });
});

export async function listTasks(
  { database }: AccountContext,
  projectId: string,
  { filters, sort, today }: TaskListOptions,
): Promise<TaskSummary[]> {
  const parameters = { ...getFilterParameters(filters, today), projectId };
  const { summaries } = await database.read((db) => getProjectTasksQuery(db, sort).get(parameters));
  return summaries;
}

const getProjectDetailQuery = definePreparedQuery((db) =>
  db
    .select({
      project: projects,
      taskCount: sql<number>`(SELECT count(*) FROM tasks WHERE projectId = projects.id)`,
      entryCount: sql<number>`(
        SELECT count(*) FROM tasks CROSS JOIN entries ON taskId = tasks.id WHERE projectId = projects.id)`,
      ...PROJECT_TIME_COLUMNS,
    })
    .from(projects)
    .where(eq(projects.id, sql.placeholder('projectId'))),
);

export async function findProjectDetail(
  { database }: AccountContext,
  projectId: string,
): Promise<ProjectDetail | null> {
  return (await database.read((db) => getProjectDetailQuery(db).get({ projectId }))) ?? null;
}

/** Rearranges the listed tasks among their own positions, so tasks hidden by a filter do not move. */
export function reorderTasks(
  { database }: AccountContext,
  projectId: string,
  orderedTaskIds: string[],
): Promise<void> {
  return database.write(async (tx) => {
    const allTasks = sortInManualOrder(await selectRows(tx.db, 'tasks', eq(tasks.projectId, projectId)));
    const taskById = new Map(allTasks.map((task) => [task.id, task]));
    const listedIds = new Set(orderedTaskIds);
    const listedTasks = [...listedIds].flatMap((id) => taskById.get(id) ?? []);
    const reordered = allTasks.map((task) => (listedIds.has(task.id) ? (listedTasks.shift() ?? task) : task));
    const edits = reordered.map((task, sortIndex) => ({ baseline: task, values: { sortIndex } }));
    await updateRecords(tx, 'tasks', edits);
  });
}
