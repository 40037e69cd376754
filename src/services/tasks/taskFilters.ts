import { isEqual, sortBy } from 'es-toolkit';
import type { TaskPriority, TaskStatus } from '../../../protocol/records/tables';
import type { Tag, Task } from '../../db/rows';
import type { DueWindow } from './dueDates';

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

export function sortInManualOrder(tasks: Task[]): Task[] {
  // The id breaks ties between tasks that got one sort index on different devices.
  return sortBy(tasks, ['sortIndex', 'id']);
}
