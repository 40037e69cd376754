import type { Task } from '../../db/rows';
import { addCalendarDays, type CalendarDay } from '../../utils/calendarDay';
import type { MeterStatus } from '../meters/latestReading';

export const DUE_WINDOWS = ['overdue', 'today', 'week', 'none'] as const;

export type DueWindow = (typeof DUE_WINDOWS)[number];

export type DueTask = Pick<Task, 'dueDate' | 'status'> & Partial<MeterStatus>;

/** An open task is due when the meter shows its `dueMeter`, and overdue beyond it. */
export function getMeterState({
  status,
  dueMeter = null,
  meterReading = null,
}: Omit<DueTask, 'dueDate'>): 'notDue' | 'due' | 'overdue' {
  if (status === 'done' || dueMeter === null || meterReading === null || meterReading < dueMeter) {
    return 'notDue';
  }
  return meterReading === dueMeter ? 'due' : 'overdue';
}

export function isOverdue(task: DueTask, today: CalendarDay): boolean {
  const isPastDueDate = task.dueDate !== null && task.dueDate < today && task.status !== 'done';
  return isPastDueDate || getMeterState(task) === 'overdue';
}

/** A task counts by its date or its meter, whichever comes first. */
export function createDueWindowFilter(window: DueWindow, today: CalendarDay): (task: DueTask) => boolean {
  function isDueBy(task: DueTask, lastDay: CalendarDay): boolean {
    if (isOverdue(task, today)) return false;
    const { dueDate } = task;
    return (dueDate !== null && dueDate >= today && dueDate <= lastDay) || getMeterState(task) === 'due';
  }

  switch (window) {
    case 'overdue':
      return (task) => isOverdue(task, today);
    case 'today':
      return (task) => isDueBy(task, today);
    case 'week': {
      const lastDay = addCalendarDays(today, 7);
      return (task) => isDueBy(task, lastDay);
    }
    case 'none':
      return (task) => task.dueDate === null && getMeterState(task) === 'notDue';
  }
}

/** Sorts a task that the meter has reached before every due date, and a missing due date after. */
export function getDueSortKey(task: DueTask): string {
  return getMeterState(task) === 'notDue' ? (task.dueDate ?? '9999-99-99') : '';
}
