import { and, count, eq, sql, type Placeholder, type SQL } from 'drizzle-orm';
import { isInList } from '../../db/bulkSql';
import type { Db } from '../../db/database';
import { definePreparedQuery } from '../../db/preparedQuery';
import { selectRows } from '../../db/readRecords';
import type { Project, Task } from '../../db/rows';
import { entryTags, projects, tasks } from '../../db/schema/syncedTables';
import { updateRecords } from '../../db/writeRecords';
import type { CalendarDay } from '../../utils/calendarDay';
import type { AccountContext } from '../accountContext';
import { METER_STATUS_COLUMNS, type MeterStatus } from '../meters/latestReading';
import { findRunningTimer } from '../time/timerRules';
import { TASK_CLOSED_MS, type TotalTime } from '../time/totalTime';
import { filterTasks, sortTasks, type TaskFilters, type TaskSort } from './taskFilters';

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

export function createTagCondition(tagIds: string[] | Placeholder): SQL | undefined {
  if (Array.isArray(tagIds) && tagIds.length === 0) return undefined;
  // CROSS JOIN and the unary plus keep SQLite from reading every link of the tag for each task.
  return sql`EXISTS (
    SELECT 1 FROM entries CROSS JOIN entryTags ON entryTags.entryId = entries.id
    WHERE entries.taskId = tasks.id AND +${isInList(entryTags.tagId, tagIds)})`;
}

function buildSummaryQuery(db: Db, condition: SQL | undefined) {
  const { id, title, status, priority, dueDate, sortIndex, repeat } = tasks;
  const taskColumns = { id, title, status, priority, dueDate, sortIndex, repeat };
  return db
    .select({ ...taskColumns, ...METER_STATUS_COLUMNS, projectName: projects.name, closedMs: TASK_CLOSED_MS })
    .from(tasks)
    .innerJoin(projects, eq(projects.id, tasks.projectId))
    .where(condition);
}

const getProjectTasksQuery = definePreparedQuery((db, hasTagFilter: boolean) => {
  const tagCondition = hasTagFilter ? createTagCondition(sql.placeholder('tagIds')) : undefined;
  return buildSummaryQuery(db, and(eq(tasks.projectId, sql.placeholder('projectId')), tagCondition));
});

async function addRunningTimer(db: Db, rows: Omit<TaskSummary, 'runningSince'>[]): Promise<TaskSummary[]> {
  const timer = await findRunningTimer(db);
  return rows.map((row) => ({
    ...row,
    runningSince: timer?.task.id === row.id ? timer.session.startedAt : null,
  }));
}

/** `condition` may refer to `tasks` and `projects`. */
export async function selectTaskSummaries(db: Db, condition: SQL | undefined): Promise<TaskSummary[]> {
  return addRunningTimer(db, await buildSummaryQuery(db, condition));
}

export async function listTasks(
  { database }: AccountContext,
  projectId: string,
  { filters, sort, today }: TaskListOptions,
): Promise<TaskSummary[]> {
  const parameters = { projectId, tagIds: JSON.stringify(filters.tagIds) };
  const summaries = await database.read(async (db) =>
    addRunningTimer(db, await getProjectTasksQuery(db, filters.tagIds.length > 0).all(parameters)),
  );
  return sortTasks(filterTasks(summaries, filters, today), sort);
}

export function findProjectDetail(
  { database }: AccountContext,
  projectId: string,
): Promise<ProjectDetail | null> {
  return database.read(async (db) => {
    const [row] = await db
      .select({
        project: projects,
        taskCount: count(tasks.id),
        entryCount: sql<number>`total((SELECT count(*) FROM entries WHERE taskId = tasks.id))`,
        closedMs: sql<number>`total(${TASK_CLOSED_MS})`,
      })
      .from(projects)
      .leftJoin(tasks, eq(tasks.projectId, projects.id))
      .where(eq(projects.id, projectId))
      .groupBy(projects.id);
    if (!row) return null;
    const timer = await findRunningTimer(db);
    return { ...row, runningSince: timer?.task.projectId === projectId ? timer.session.startedAt : null };
  });
}

/** Rearranges the listed tasks among their own positions, so tasks hidden by a filter do not move. */
export function reorderTasks(
  { database }: AccountContext,
  projectId: string,
  orderedTaskIds: string[],
): Promise<void> {
  return database.write(async (tx) => {
    const allTasks = sortTasks(await selectRows(tx.db, 'tasks', eq(tasks.projectId, projectId)), 'manual');
    const taskById = new Map(allTasks.map((task) => [task.id, task]));
    const listedIds = new Set(orderedTaskIds);
    const listedTasks = [...listedIds].flatMap((id) => taskById.get(id) ?? []);
    const reordered = allTasks.map((task) => (listedIds.has(task.id) ? (listedTasks.shift() ?? task) : task));
    const edits = reordered.map((task, sortIndex) => ({ baseline: task, values: { sortIndex } }));
    await updateRecords(tx, 'tasks', edits);
  });
}
