import { addDays } from 'date-fns/addDays';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';

/** `YYYY-MM-DD`. It has no time zone and sorts as text. */
export type CalendarDay = string;

/** Returns the day of `instant` in the device's time zone. */
export function getCalendarDay(instant: Date | number): CalendarDay {
  return lightFormat(instant, 'yyyy-MM-dd');
}

export function addCalendarDays(day: CalendarDay, dayCount: number): CalendarDay {
  return getCalendarDay(addDays(parseISO(day), dayCount));
}
