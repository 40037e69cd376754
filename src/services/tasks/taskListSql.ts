import { and, sql, type Placeholder, type SQL, type SQLWrapper } from 'drizzle-orm';
import { TASK_PRIORITIES } from '../../../protocol/records/tables';
import { isInList } from '../../db/bulkSql';
import { entryTags, tasks } from '../../db/schema/syncedTables';
import type { CalendarDay } from '../../utils/calendarDay';
import { PROJECT_METER_READING } from '../meters/latestReading';
import { LATEST_DUE_KEY, type DueWindow } from './dueDates';
import type { TaskFilters, TaskSort } from './taskFilters';

// These expressions apply to a join of `tasks` and `projects`. `getFilterParameters` fills their placeholders.

export const DUE_GROUPS = ['overdue', 'today', 'week', 'later', 'none'] as const;

export type DueGroup = (typeof DUE_GROUPS)[number];

const TODAY = sql.placeholder('today');

/** How far the meter is past an open task's `dueMeter`. NULL unless both values exist. */
const METER_OVERRUN = sql`CASE WHEN ${tasks.dueMeter} IS NOT NULL AND ${tasks.status} != 'done'
  THEN ${PROJECT_METER_READING} - ${tasks.dueMeter} END`;

export const IS_OVERDUE = sql`(${tasks.dueDate} < ${TODAY} AND ${tasks.status} != 'done' OR ${METER_OVERRUN} > 0)`;

function getGroupIndex(group: DueGroup): SQL {
  return sql`${DUE_GROUPS.indexOf(group)}`.inlineParams();
}

/** The task's index in `DUE_GROUPS`, by its date or its meter, whichever comes first. */
export const DUE_GROUP_INDEX = sql<number>`CASE
  WHEN ${IS_OVERDUE} THEN ${getGroupIndex('overdue')}
  WHEN ${tasks.dueDate} = ${TODAY} OR ${METER_OVERRUN} = 0 THEN ${getGroupIndex('today')}
  WHEN ${tasks.dueDate} BETWEEN ${TODAY} AND date(${TODAY}, '+7 days') THEN ${getGroupIndex('week')}
  WHEN ${tasks.dueDate} IS NULL AND ${tasks.dueMeter} IS NULL THEN ${getGroupIndex('none')}
  ELSE ${getGroupIndex('later')} END`;

const CONDITION_BY_DUE_WINDOW: Record<DueWindow, SQL> = {
  overdue: IS_OVERDUE,
  today: sql`${DUE_GROUP_INDEX} = ${getGroupIndex('today')}`,
  week: sql`${DUE_GROUP_INDEX} BETWEEN ${getGroupIndex('today')} AND ${getGroupIndex('week')}`,
  none: sql`${tasks.dueDate} IS NULL AND ${DUE_GROUP_INDEX} > ${getGroupIndex('week')}`,
};

function createLookup(key: SQLWrapper, valueByKey: [string, SQL | number][]): SQL {
  const branches = valueByKey.map(([name, value]) => sql`WHEN ${sql`${name}`.inlineParams()} THEN ${value}`);
  return sql`CASE ${key} ${sql.join(branches, sql` `)} END`;
}

/** A filter whose parameter is NULL matches every task. */
function createFilter(name: keyof TaskFilters, createCondition: (value: Placeholder) => SQL): SQL {
  const value = sql.placeholder(name);
  return sql`(${value} IS NULL OR ${createCondition(value)})`;
}

function hasAnyTag(tagIds: Placeholder): SQL {
  // CROSS JOIN keeps SQLite from reading every link of the tag for each task.
  return sql`EXISTS (
    SELECT 1 FROM entries CROSS JOIN entryTags ON entryTags.entryId = entries.id
    WHERE entries.taskId = tasks.id AND ${isInList(entryTags.tagId, tagIds)})`;
}

export const MATCHES_FILTERS = and(
  createFilter('statuses', (statuses) => isInList(tasks.status, statuses)),
  createFilter('priorities', (priorities) => isInList(tasks.priority, priorities)),
  createFilter('dueWindow', (dueWindow) => createLookup(dueWindow, Object.entries(CONDITION_BY_DUE_WINDOW))),
  createFilter('tagIds', hasAnyTag),
);

export function getFilterParameters(
  { statuses, priorities, dueWindow, tagIds }: TaskFilters,
  today: CalendarDay,
) {
  const encodeList = (values: string[]) => (values.length > 0 ? JSON.stringify(values) : null);
  return {
    statuses: encodeList(statuses),
    priorities: encodeList(priorities),
    tagIds: encodeList(tagIds),
    dueWindow,
    today,
  };
}

const IS_DONE = sql`${tasks.status} = 'done'`;
/** A task that the meter has reached sorts before every due date. */
const DUE_SORT_KEY = sql`iif(${METER_OVERRUN} >= 0, '', coalesce(${tasks.dueDate}, ${LATEST_DUE_KEY}))`;
const PRIORITY_RANK = createLookup(
  tasks.priority,
  TASK_PRIORITIES.map((priority, index) => [priority, -index]),
);

export const ORDER_BY_SORT = {
  due: [IS_DONE, DUE_SORT_KEY, PRIORITY_RANK, tasks.sortIndex, tasks.id],
  priority: [IS_DONE, PRIORITY_RANK, DUE_SORT_KEY, tasks.sortIndex, tasks.id],
  manual: [tasks.sortIndex, tasks.id],
} satisfies Record<TaskSort, unknown>;
