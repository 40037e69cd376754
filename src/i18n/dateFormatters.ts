import { format } from 'date-fns/format';
import { isSameYear } from 'date-fns/isSameYear';
import { parseISO } from 'date-fns/parseISO';
import type { TFunction } from 'i18next';
import type { Clock } from '../types/device';

/** A `Date`, epoch milliseconds, an ISO timestamp, or a calendar day as 'YYYY-MM-DD'. */
type DateValue = Date | number | string;

type DateFormatName = 'day' | 'dayWithYear' | 'dayWithWeekday' | 'dayOfMonth' | 'shortWeekday' | 'month';

export interface DateFormatters {
  /** Applies the pattern of that name in `common.formats`. */
  formatDate: (value: DateValue, formatName: DateFormatName) => string;
  /** "14 Jan", with the year if it is not the current one. */
  formatDay: (value: DateValue) => string;
  /** "09:14" or "9:14 AM". */
  formatTime: (value: DateValue) => string;
  /** "14 Jan, 09:14". */
  formatDateTime: (value: DateValue) => string;
}

interface DateFormatOptions {
  t: TFunction;
  clock: Clock;
  uses24HourClock: boolean;
}

export function createDateFormatters({ t, clock, uses24HourClock }: DateFormatOptions): DateFormatters {
  function formatDate(value: DateValue, formatName: DateFormatName): string {
    return format(parseDateValue(value), t(`common.formats.${formatName}`));
  }

  function formatDay(value: DateValue): string {
    return formatDate(value, isSameYear(parseDateValue(value), clock.now()) ? 'day' : 'dayWithYear');
  }

  function formatTime(value: DateValue): string {
    return format(parseDateValue(value), uses24HourClock ? 'HH:mm' : 'h:mm a');
  }

  function formatDateTime(value: DateValue): string {
    return t('common.formats.dateTime', { day: formatDay(value), time: formatTime(value) });
  }

  return { formatDate, formatDay, formatTime, formatDateTime };
}

function parseDateValue(value: DateValue): Date {
  // The Date constructor reads 'YYYY-MM-DD' as UTC, which is the previous day at negative offsets.
  return typeof value === 'string' ? parseISO(value) : new Date(value);
}
