import { parseISO } from 'date-fns/parseISO';
import { sumBy } from 'es-toolkit';
import { addCalendarDays, getCalendarDay, type CalendarDay } from '../../utils/calendarDay';
import type { TimeRange } from '../time/timeSessions';

/** The part of a time range that falls on one local day. */
export interface DaySegment extends TimeRange {
  day: CalendarDay;
}

/** Returns the first instant of the next day, which is not always 24 hours after this day's. */
export function getDayEnd(day: CalendarDay): number {
  return parseISO(addCalendarDays(day, 1)).getTime();
}

/** Splits in the device's time zone. A range that does not end after its start has no segments. */
export function splitAtMidnight(range: TimeRange): DaySegment[] {
  const segments: DaySegment[] = [];
  let { startedAt } = range;
  while (startedAt < range.endedAt) {
    const day = getCalendarDay(startedAt);
    const endedAt = Math.min(getDayEnd(day), range.endedAt);
    segments.push({ day, startedAt, endedAt });
    startedAt = endedAt;
  }
  return segments;
}

export function sumDurations(ranges: TimeRange[]): number {
  return sumBy(ranges, (range) => range.endedAt - range.startedAt);
}
