import { milliseconds } from 'date-fns';
import { i18n } from '../../src/i18n';
import { createDateFormatters } from '../../src/i18n/dateFormatters';
import { formatDuration, formatDurationWithSeconds } from '../../src/i18n/formatDuration';

declare function setTimeZone(timeZone: string): void;

function createFormatters(uses24HourClock = true) {
  const clock = { now: () => Date.parse('2027-06-01T12:00:00Z') };
  return createDateFormatters({ t: i18n.t, clock, uses24HourClock });
}

test.each([
  [{ seconds: 59 }, '0:00'],
  [{ minutes: 90 }, '1:30'],
  [{ hours: 30 }, '30:00'],
  [{ minutes: -5 }, '0:00'],
])('formats %j as %s', (duration, expected) => {
  expect(formatDuration(milliseconds(duration))).toBe(expected);
});

test.each([
  [{ minutes: 42, seconds: 7.9 }, '0:42:07'],
  [{ hours: 100 }, '100:00:00'],
  [{ seconds: -5 }, '0:00:00'],
])('formats %j with seconds as %s', (duration, expected) => {
  expect(formatDurationWithSeconds(milliseconds(duration))).toBe(expected);
});

test.each(['Pacific/Pago_Pago', 'UTC', 'Pacific/Kiritimati'])(
  'a calendar day does not shift in %s',
  (timeZone) => {
    setTimeZone(timeZone);
    expect(createFormatters().formatDay('2027-01-14')).toBe('14 Jan');
  },
);

test('a day in another year includes the year', () => {
  expect(createFormatters().formatDay('2026-12-31')).toBe('31 Dec 2026');
});

test('a timestamp is formatted in the local time zone', () => {
  setTimeZone('America/New_York');
  expect(createFormatters().formatDateTime(Date.parse('2027-01-08T02:14:00Z'))).toBe('7 Jan, 21:14');
});

test('a time follows a 12-hour clock setting', () => {
  expect(createFormatters(false).formatTime('2027-01-08T21:14:00Z')).toBe('9:14 PM');
});
