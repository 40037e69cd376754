import { addDays } from 'date-fns/addDays';
import { parseISO } from 'date-fns/parseISO';
import { startOfDay } from 'date-fns/startOfDay';
import { sumBy } from 'es-toolkit';
import { getCalendarDay, type CalendarDay } from '../../utils/calendarDay';
import type { TimeRange } from '../time/timeSessions';

/** The part of a time range that falls on one local day. */
export interface DaySegment extends TimeRange {
  day: CalendarDay;
}

/** A day is not always 24 hours long, and does not always start at 00:00. */
function getNextDayStart(instant: Date | number): number {
  return startOfDay(addDays(startOfDay(instant), 1)).getTime();
}

/** Returns the first instant of the next day. */
export function getDayEnd(day: CalendarDay): number {
  return getNextDayStart(parseISO(day));
}

/** Splits in the device's time zone. A range that does not end after its start has no segments. */
export function splitAtMidnight(range: TimeRange): DaySegment[] {
  const segments: DaySegment[] = [];
  let { startedAt } = range;
  while (startedAt < range.endedAt) {
    const day = getCalendarDay(startedAt);
    const endedAt = Math.min(getNextDayStart(startedAt), range.endedAt);
    segments.push({ day, startedAt, endedAt });
    startedAt = endedAt;
  }
  return segments;
}

export function sumDurations(ranges: TimeRange[]): number {
  return sumBy(ranges, (range) => range.endedAt - range.startedAt);
}
