import { and, count, eq, inArray, sql } from 'drizzle-orm';
import { TASK_STATUSES } from '../../../protocol/records/tables';
import { definePreparedQuery } from '../../db/preparedQuery';
import { projects, tasks } from '../../db/schema/syncedTables';
import type { CalendarDay } from '../../utils/calendarDay';
import type { AccountContext } from '../accountContext';
import type { TaskFilters } from './taskFilters';
import { TASK_SUMMARY_COLUMNS, type TaskSummary } from './taskList';
import {
  DUE_GROUP_INDEX,
  DUE_GROUPS,
  getFilterParameters,
  IS_OVERDUE,
  MATCHES_FILTERS,
  ORDER_BY_SORT,
  type DueGroup,
} from './taskListSql';

export const OPEN_STATUSES = TASK_STATUSES.filter((status) => status !== 'done');

export interface DueSection {
  key: DueGroup;
  data: TaskSummary[];
  /** Includes the tasks that the limit left out of `data`. */
  taskCount: number;
}

const IS_OPEN_AND_ACTIVE = sql`
  NOT ${projects.archived} AND ${tasks.projectId} = ${projects.id} AND ${tasks.status} != 'done'`;

const IS_LISTED = and(
  IS_OPEN_AND_ACTIVE,
  sql`(${tasks.dueDate} IS NOT NULL OR ${tasks.dueMeter} IS NOT NULL OR ${sql.placeholder('dueWindow')} = 'none')`,
  MATCHES_FILTERS,
);

const getDueTasksQuery = definePreparedQuery((db) => {
  const order = [DUE_GROUP_INDEX, ...ORDER_BY_SORT.due];
  // The page is chosen from the index, so that only its own tasks are read and their time summed.
  const pageIds = db
    .select({ id: tasks.id })
    .from(projects)
    .crossJoin(tasks)
    .where(IS_LISTED)
    .orderBy(...order)
    .limit(sql.placeholder('limit'));
  return db
    .select({ task: TASK_SUMMARY_COLUMNS, groupIndex: DUE_GROUP_INDEX })
    .from(tasks)
    .innerJoin(projects, eq(projects.id, tasks.projectId))
    .where(inArray(tasks.id, pageIds))
    .orderBy(...order);
});

const getGroupCountsQuery = definePreparedQuery((db) =>
  db
    .select({ groupIndex: DUE_GROUP_INDEX.as('groupIndex'), taskCount: count() })
    .from(projects)
    .crossJoin(tasks)
    .where(IS_LISTED)
    .groupBy(({ groupIndex }) => groupIndex),
);

/**
 * Lists the first `limit` open tasks of active projects. Unscheduled ones appear only under the `none` due
 * window.
 */
export function listDueSections(
  { database }: AccountContext,
  filters: TaskFilters,
  today: CalendarDay,
  limit = Number.MAX_SAFE_INTEGER,
): Promise<DueSection[]> {
  const parameters = { ...getFilterParameters(filters, today), limit };
  return database.read(async (db) => {
    const rows = await getDueTasksQuery(db).all(parameters);
    const groups = rows.length < limit ? [] : await getGroupCountsQuery(db).all(parameters);
    const sections = DUE_GROUPS.map((key, index) => {
      const data = rows.filter((row) => row.groupIndex === index).map((row) => row.task);
      const group = groups.find(({ groupIndex }) => groupIndex === index);
      return { key, data, taskCount: group?.taskCount ?? data.length };
    });
    return sections.filter((section) => section.data.length > 0);
  });
}

const getOverdueCountQuery = definePreparedQuery((db) =>
  db
    .select({ taskCount: count() })
    .from(projects)
    .crossJoin(tasks)
    .where(and(IS_OPEN_AND_ACTIVE, IS_OVERDUE)),
);

/** Counts the `overdue` section of `listDueSections` from indexes, without loading its tasks. */
export async function countOverdueTasks({ database }: AccountContext, today: CalendarDay): Promise<number> {
  const row = await database.read((db) => getOverdueCountQuery(db).get({ today }));
  return row?.taskCount ?? 0;
}
