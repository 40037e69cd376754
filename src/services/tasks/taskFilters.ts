import { isEqual, orderBy } from 'es-toolkit';
import { TASK_PRIORITIES, type TaskPriority, type TaskStatus } from '../../../protocol/records/tables';
import type { Tag, Task } from '../../db/rows';
import type { CalendarDay } from '../../utils/calendarDay';
import { createDueWindowFilter, getDueSortKey, type DueTask, type DueWindow } from './dueDates';

export const TASK_SORTS = ['due', 'priority', 'manual'] as const;

export type TaskSort = (typeof TASK_SORTS)[number];

/** Filters combine with AND, and the values of one filter with OR. An empty filter matches all. */
export interface TaskFilters {
  statuses: TaskStatus[];
  priorities: TaskPriority[];
  dueWindow: DueWindow | null;
  tagIds: string[];
}

export const EMPTY_TASK_FILTERS: TaskFilters = { statuses: [], priorities: [], dueWindow: null, tagIds: [] };

export function hasTaskFilters(filters: TaskFilters): boolean {
  return !isEqual(filters, EMPTY_TASK_FILTERS);
}

/** A tag that was deleted, merged or unlinked has no checkbox left to clear it. */
export function omitUnavailableTags(filters: TaskFilters, tags: Tag[]): TaskFilters {
  return { ...filters, tagIds: filters.tagIds.filter((id) => tags.some((tag) => tag.id === id)) };
}

type ListedTask = DueTask & Pick<Task, 'id' | 'priority' | 'sortIndex'>;

/** Applies every filter but `tagIds`, which needs the database. */
export function filterTasks<Item extends ListedTask>(
  tasks: Item[],
  { statuses, priorities, dueWindow }: TaskFilters,
  today: CalendarDay,
): Item[] {
  const tasksInWindow = dueWindow ? tasks.filter(createDueWindowFilter(dueWindow, today)) : tasks;
  return tasksInWindow
    .filter((task) => statuses.length === 0 || statuses.includes(task.status))
    .filter((task) => priorities.length === 0 || priorities.includes(task.priority));
}

const getDoneRank = (task: ListedTask) => Number(task.status === 'done');
const getPriorityRank = (task: ListedTask) => -TASK_PRIORITIES.indexOf(task.priority);

const SORT_CRITERIA = {
  due: [getDoneRank, getDueSortKey, getPriorityRank],
  priority: [getDoneRank, getPriorityRank, getDueSortKey],
  manual: [],
};

export function sortTasks<Item extends ListedTask>(tasks: Item[], sort: TaskSort): Item[] {
  // The id breaks ties between tasks that got one sort index on different devices.
  return orderBy(tasks, [...SORT_CRITERIA[sort], 'sortIndex', 'id'], ['asc']);
}
