import { addDays } from 'date-fns/addDays';
import { addMonths } from 'date-fns/addMonths';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { differenceInCalendarMonths } from 'date-fns/differenceInCalendarMonths';
import { getDaysInMonth } from 'date-fns/getDaysInMonth';
import { min } from 'date-fns/min';
import { parseISO } from 'date-fns/parseISO';
import { setDate } from 'date-fns/setDate';
import { round } from 'es-toolkit';
import { LIMITS } from '../../../protocol/limits';
import type { CalendarInterval, RepeatRule } from '../../../protocol/records/repeatRule';
import type { Task } from '../../db/rows';
import { getCalendarDay, type CalendarDay } from '../../utils/calendarDay';

const MAX_DUE_DATE = '9999-12-31';

export interface ScheduledDay {
  dueDate: CalendarDay;
  anchorDay: number | null;
}

type DueFields = Pick<Task, 'dueDate' | 'anchorDay' | 'dueMeter'>;

interface Completion {
  day: CalendarDay;
  /** `null` if the project has no reading. */
  meterReading: number | null;
}

function toDueDate(date: Date): CalendarDay {
  return getCalendarDay(min([date, parseISO(MAX_DUE_DATE)]));
}

function setClampedDay(date: Date, dayOfMonth: number): Date {
  return setDate(date, Math.min(dayOfMonth, getDaysInMonth(date)));
}

/** Returns the least positive multiple of `step` that is greater than `distance`. */
function getMultipleAbove(distance: number, step: number): number {
  // Rounding removes the binary error of decimal operands, as in 3.3 / 1.1.
  return (Math.floor(round(Math.max(distance, 0) / step, 6)) + 1) * step;
}

/** Returns the first day of the schedule that is later than both `start` and `afterDay`. */
export function getNextScheduledDay(
  start: ScheduledDay,
  { count, unit }: CalendarInterval,
  afterDay: CalendarDay = start.dueDate,
): ScheduledDay {
  const startDate = parseISO(start.dueDate);
  const afterDate = parseISO(afterDay);
  if (unit === 'day' || unit === 'week') {
    const elapsedDays = differenceInCalendarDays(afterDate, startDate);
    const dayCount = getMultipleAbove(elapsedDays, unit === 'week' ? 7 * count : count);
    return { dueDate: toDueDate(addDays(startDate, dayCount)), anchorDay: null };
  }

  // A due date that the user moved to another day of the month replaces the anchor.
  const storedAnchorDay = start.anchorDay ?? startDate.getDate();
  const isOnAnchor = setClampedDay(startDate, storedAnchorDay).getDate() === startDate.getDate();
  const anchorDay = isOnAnchor ? storedAnchorDay : startDate.getDate();

  const isMonthIncomplete = afterDate.getDate() < setClampedDay(afterDate, anchorDay).getDate();
  const elapsedMonths = differenceInCalendarMonths(afterDate, startDate) - Number(isMonthIncomplete);
  const monthCount = getMultipleAbove(elapsedMonths, unit === 'year' ? 12 * count : count);
  return { dueDate: toDueDate(setClampedDay(addMonths(startDate, monthCount), anchorDay)), anchorDay };
}

export function addMeterValues(first: number, second: number): number {
  return Math.min(round(first + second, 2), LIMITS.meterValue);
}

function getNextDueDate({ origin, calendarInterval }: RepeatRule, due: DueFields, { day }: Completion) {
  if (!calendarInterval) return { dueDate: null, anchorDay: null };
  const { dueDate, anchorDay } = due;
  const start = origin === 'due' && dueDate ? { dueDate, anchorDay } : { dueDate: day, anchorDay: null };
  return getNextScheduledDay(start, calendarInterval, day);
}

function getNextDueMeter({ origin, meterInterval }: RepeatRule, due: DueFields, completion: Completion) {
  const { meterReading } = completion;
  const start = origin === 'due' ? (due.dueMeter ?? meterReading) : (meterReading ?? due.dueMeter);
  if (meterInterval === null || start === null) return null;
  return addMeterValues(start, getMultipleAbove((meterReading ?? start) - start, meterInterval));
}

/** A schedule that counts from the due date skips the occurrences that a late completion has passed. */
export function getNextDueFields(rule: RepeatRule, due: DueFields, completion: Completion): DueFields {
  return { ...getNextDueDate(rule, due, completion), dueMeter: getNextDueMeter(rule, due, completion) };
}
