import type { Task } from '../../db/rows';
import type { CalendarDay } from '../../utils/calendarDay';
import type { MeterStatus } from '../meters/latestReading';

export const DUE_WINDOWS = ['overdue', 'today', 'week', 'none'] as const;

export type DueWindow = (typeof DUE_WINDOWS)[number];

/** Sorts a missing due date after every other. */
export const LATEST_DUE_KEY = '9999-99-99';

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
