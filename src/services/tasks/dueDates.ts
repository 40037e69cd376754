import type { Task } from '../../db/rows';
import { addCalendarDays, type CalendarDay } from '../../utils/calendarDay';

export const DUE_WINDOWS = ['overdue', 'today', 'week', 'none'] as const;

export type DueWindow = (typeof DUE_WINDOWS)[number];

type DueTask = Pick<Task, 'dueDate' | 'status'>;

export function isOverdue({ dueDate, status }: DueTask, today: CalendarDay): boolean {
  return dueDate !== null && dueDate < today && status !== 'done';
}

export function createDueWindowFilter(window: DueWindow, today: CalendarDay): (task: DueTask) => boolean {
  switch (window) {
    case 'overdue':
      return (task) => isOverdue(task, today);
    case 'today':
      return ({ dueDate }) => dueDate === today;
    case 'week': {
      const lastDay = addCalendarDays(today, 7);
      return ({ dueDate }) => dueDate !== null && dueDate >= today && dueDate <= lastDay;
    }
    case 'none':
      return ({ dueDate }) => dueDate === null;
  }
}

/** Sorts a missing due date after every real one. */
export function getDueSortKey(dueDate: CalendarDay | null): string {
  return dueDate ?? '9999-99-99';
}
