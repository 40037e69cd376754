import { addMonths } from 'date-fns/addMonths';
import { addWeeks } from 'date-fns/addWeeks';
import { eachDayOfInterval } from 'date-fns/eachDayOfInterval';
import { parseISO } from 'date-fns/parseISO';
import { startOfMonth } from 'date-fns/startOfMonth';
import { startOfWeek } from 'date-fns/startOfWeek';
import type { Day } from 'date-fns';
import { addCalendarDays, getCalendarDay, type CalendarDay } from '../../utils/calendarDay';

export const PERIOD_UNITS = ['week', 'month'] as const;
export type PeriodUnit = (typeof PERIOD_UNITS)[number];

export interface Period {
  unit: PeriodUnit;
  firstDay: CalendarDay;
  lastDay: CalendarDay;
}

/** Returns the week or month that contains `day`. */
export function getPeriod(unit: PeriodUnit, day: CalendarDay, firstWeekday: Day): Period {
  const date = parseISO(day);
  const start = unit === 'week' ? startOfWeek(date, { weekStartsOn: firstWeekday }) : startOfMonth(date);
  const nextStart = unit === 'week' ? addWeeks(start, 1) : addMonths(start, 1);
  return { unit, firstDay: getCalendarDay(start), lastDay: addCalendarDays(getCalendarDay(nextStart), -1) };
}

export function listDays({ firstDay, lastDay }: Period): CalendarDay[] {
  return eachDayOfInterval({ start: parseISO(firstDay), end: parseISO(lastDay) }).map(getCalendarDay);
}
