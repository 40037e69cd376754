import fc from 'fast-check';
import { range } from 'es-toolkit';
import { CALENDAR_UNITS } from '../../protocol/records/repeatRule';
import { getNextDueFields, getNextScheduledDay } from '../../src/services/repeats/nextDue';
import { parseQuantity } from '../../src/utils/parseQuantity';

declare function setTimeZone(timeZone: string): void;

const days = fc
  .tuple(
    fc.integer({ min: 2020, max: 2030 }),
    fc.nat(11),
    fc.oneof(fc.nat(31), fc.integer({ min: -3, max: 0 })),
  )
  .map(([year, month, day]) => toDay(Date.UTC(year, month, day)));
const intervals = fc.record({
  count: fc.integer({ min: 1, max: 30 }),
  unit: fc.constantFrom(...CALENDAR_UNITS),
});

function toDay(time: number) {
  return new Date(time).toISOString().slice(0, 10);
}

/** Computes an occurrence directly from the series' first day, in UTC. */
function getExpectedDay(firstDay: string, { count, unit }, index: number) {
  const [year, month, day] = firstDay.split('-').map(Number);
  const offset = index * count * { day: 1, week: 7, month: 1, year: 12 }[unit];
  if (unit === 'day' || unit === 'week') return toDay(Date.UTC(year, month - 1, day + offset));
  return toDay(Math.min(Date.UTC(year, month - 1 + offset, day), Date.UTC(year, month + offset, 0)));
}

function listNextDays(dueDate: string, interval, dayCount: number) {
  let day = { dueDate, anchorDay: null };
  return range(dayCount).map(() => {
    day = getNextScheduledDay(day, interval);
    return day.dueDate;
  });
}

afterEach(() => setTimeZone('UTC'));

test('monthly from 31 January returns to the end of each month', () => {
  expect(listNextDays('2027-01-31', { count: 1, unit: 'month' }, 3)).toEqual([
    '2027-02-28',
    '2027-03-31',
    '2027-04-30',
  ]);
});

test('yearly from 29 February returns to it in the next leap year', () => {
  expect(listNextDays('2028-02-29', { count: 1, unit: 'year' }, 4).slice(2)).toEqual([
    '2031-02-28',
    '2032-02-29',
  ]);
});

test('a due date moved to another day of the month moves the series', () => {
  const next = getNextScheduledDay({ dueDate: '2027-02-15', anchorDay: 31 }, { count: 1, unit: 'month' });
  expect(next.dueDate).toBe('2027-03-15');
});

test('a series stays within the dates that can be stored', () => {
  expect(listNextDays('9990-01-01', { count: 999, unit: 'year' }, 1)).toEqual(['9999-12-31']);
});

test.each(['UTC', 'America/Santiago', 'Pacific/Auckland'])('a series never drifts in %s', (timeZone) => {
  setTimeZone(timeZone);
  fc.assert(
    fc.property(days, intervals, (firstDay, interval) => {
      const expectedDays = range(1, 15).map((index) => getExpectedDay(firstDay, interval, index));
      expect(listNextDays(firstDay, interval, 14)).toEqual(expectedDays);
    }),
    { seed: 1 },
  );
});

test('the next day is the first of the series after both the due date and the completion', () => {
  fc.assert(
    fc.property(days, intervals, days, (dueDate, interval, completionDay) => {
      let index = 1;
      while (getExpectedDay(dueDate, interval, index) <= completionDay) index += 1;
      const next = getNextScheduledDay({ dueDate, anchorDay: null }, interval, completionDay);
      expect(next.dueDate).toBe(getExpectedDay(dueDate, interval, index));
    }),
    { seed: 1, numRuns: 1000 },
  );
});

test('the next due reading is the first of the series above both the due and the current one', () => {
  const hundredths = fc.nat(1_000_000);
  fc.assert(
    fc.property(
      hundredths,
      fc.integer({ min: 100, max: 50_000 }),
      fc.nat(5),
      fc.integer({ min: -1, max: 1 }),
      (due, interval, missedCount, offset) => {
        const reading = due + missedCount * interval + offset;
        let expected = due + interval;
        while (expected <= reading) expected += interval;
        const next = getNextDueFields(
          { origin: 'due', calendarInterval: null, meterInterval: interval / 100 },
          { dueDate: null, anchorDay: null, dueMeter: due / 100 },
          { day: '2027-01-01', meterReading: reading / 100 },
        );
        expect(next.dueMeter).toBe(expected / 100);
      },
    ),
    { seed: 1, numRuns: 1000 },
  );
});

test.each(['en-US', 'de-DE', 'fr-FR', 'de-CH'])('a reading written as in %s is read back', (locale) => {
  fc.assert(
    fc.property(fc.nat(), fc.boolean(), (hundredths, useGrouping) => {
      expect(parseQuantity((hundredths / 100).toLocaleString(locale, { useGrouping }))).toBe(
        hundredths / 100,
      );
    }),
    { seed: 1 },
  );
});

test.each(['', 'abc', '12 h', '1e3', '-5', '1,2,3'])('"%s" is not a quantity', (text) => {
  expect(parseQuantity(text)).toBeNaN();
});
