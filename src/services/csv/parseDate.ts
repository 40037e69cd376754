import { isExists } from 'date-fns/isExists';
import { maxBy, memoize, range, uniq } from 'es-toolkit';
import { i18n } from '../../i18n';
import { addCalendarDays, type CalendarDay } from '../../utils/calendarDay';
import { foldSearchText } from '../../utils/foldText';

export const DATE_ORDERS = ['dmy', 'mdy', 'ymd'] as const;

export type DateOrder = (typeof DATE_ORDERS)[number];

/** The day that a text means in each order, or `null` where it means none. */
export type DateReadings = Record<DateOrder, CalendarDay | null>;

const TIME_SUFFIX = /[t\s]\d{1,2}:\d{2}.*$/;
const COMPACT_DATE = /^(\d{4})(\d{2})(\d{2})$/;
/** A date cell that a spreadsheet saved without its format: days since the epoch, for 1982 to 2091. */
const SERIAL_DATE = /^[3-6]\d{4}([.,]\d+)?$/;
const SERIAL_DATE_EPOCH = '1899-12-30';
const MAX_DATE_LENGTH = 80;

const listMonthNames = memoize((language: string) => {
  // With a day, the month takes the grammatical case that it has in a date.
  const formatter = new Intl.DateTimeFormat(language, { day: 'numeric', month: 'long' });
  return range(12).map((monthIndex) => {
    const words = splitWords(foldSearchText(formatter.format(new Date(2000, monthIndex, 15))));
    return maxBy(words, (word) => word.length) ?? '';
  });
});

function splitWords(text: string): string[] {
  return text.match(/[^\d\s.,/-]{3,}/g) ?? [];
}

/** Returns 1 to 12 if `text` has the name or abbreviation of exactly one month. */
function findNamedMonth(text: string): number | undefined {
  const months = splitWords(text).flatMap((word) =>
    i18n.languages.flatMap((language) =>
      listMonthNames(language).flatMap((name, index) => (name.startsWith(word) ? [index + 1] : [])),
    ),
  );
  return uniq(months).length === 1 ? months[0] : undefined;
}

function createDay(year = '', month = '', day = ''): CalendarDay | null {
  const fullYear = year.length === 2 ? `20${year}` : year;
  const calendarDay = `${fullYear}-${month.padStart(2, '0')}-${day.padStart(2, '0')}`;
  const isValid =
    /^\d{4}-\d\d-\d\d$/.test(calendarDay) && isExists(Number(fullYear), Number(month) - 1, Number(day));
  return isValid ? calendarDay : null;
}

function createSingleReading(day: CalendarDay | null): DateReadings {
  return { dmy: day, mdy: day, ymd: day };
}

/** A time and time zone are ignored: the day is taken as it is written. */
export function parseDate(cell: string): DateReadings {
  if (cell.length > MAX_DATE_LENGTH) return createSingleReading(null);
  if (SERIAL_DATE.test(cell)) {
    return createSingleReading(addCalendarDays(SERIAL_DATE_EPOCH, Number.parseInt(cell, 10)));
  }

  const text = foldSearchText(cell).replace(TIME_SUFFIX, '').replace(COMPACT_DATE, '$1-$2-$3');
  const numbers = text.match(/\d+/g) ?? [];
  const [first = '', second = '', third = ''] = numbers;
  const month = findNamedMonth(text)?.toString();

  if (numbers.length !== (month ? 2 : 3)) return createSingleReading(null);
  if (month) {
    const [year, day] = first.length === 4 ? [first, second] : [second, first];
    return createSingleReading(createDay(year, month, day));
  }
  if (first.length === 4) return createSingleReading(createDay(first, second, third));
  return {
    dmy: createDay(third, second, first),
    mdy: createDay(third, first, second),
    ymd: createDay(first, second, third),
  };
}
