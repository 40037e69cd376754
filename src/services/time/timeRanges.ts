import { millisecondsInHour, millisecondsInMinute } from 'date-fns/constants';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';
import { getCalendarDay, type CalendarDay } from '../../utils/calendarDay';
import type { TimeRange } from './timeSessions';

export interface LocalDateTime {
  day: CalendarDay;
  /** `HH:mm`. */
  time: string;
}

export function getLocalDateTime(instant: number): LocalDateTime {
  return { day: getCalendarDay(instant), time: lightFormat(instant, 'HH:mm') };
}

/** If `changes` alters nothing, `instant` keeps its seconds and its offset in a repeated hour. */
export function changeLocalDateTime(instant: number, changes: Partial<LocalDateTime>): number {
  const current = getLocalDateTime(instant);
  const { day, time } = { ...current, ...changes };
  return day === current.day && time === current.time ? instant : parseISO(`${day}T${time}`).getTime();
}

/** The hour up to the current minute. */
export function getDefaultTimeRange(now: number): TimeRange {
  const endedAt = now - (now % millisecondsInMinute);
  return { startedAt: endedAt - millisecondsInHour, endedAt };
}
