import fc from 'fast-check';
import { sumBy } from 'es-toolkit';
import { setProjectArchived } from '../../src/services/projects/projects';
import { startTimer } from '../../src/services/time/timer';
import { addManualSession } from '../../src/services/time/timeSessions';
import { splitAtMidnight, sumDurations } from '../../src/services/timeOverview/daySegments';
import { getPeriod, listDays, PERIOD_UNITS } from '../../src/services/timeOverview/periods';
import { getTimeOverview } from '../../src/services/timeOverview/timeOverview';
import { createTimesheet } from '../../src/services/timeOverview/timesheet';
import { addCalendarDays, getCalendarDay } from '../../src/utils/calendarDay';
import { addProject, addTask } from '../support/sampleRecords';
import { DAY_MS, HOUR_MS, MINUTE_MS, openTestAccount } from '../support/testAccount';

const PROPERTY_OPTIONS = { seed: 1, numRuns: 300 };
// Santiago, Havana and Nuuk change their clocks at midnight, and Lord Howe by half an hour.
const timeZones = fc.constantFrom(
  'Europe/Berlin',
  'America/Los_Angeles',
  'America/Santiago',
  'America/Havana',
  'America/Nuuk',
  'Australia/Lord_Howe',
  'Asia/Kathmandu',
  'Pacific/Auckland',
);
const instants = fc.integer({ min: Date.parse('2024-01-01'), max: Date.parse('2028-01-01') });
const ranges = fc
  .tuple(instants, fc.integer({ min: 0, max: 120 * DAY_MS }))
  .map(([startedAt, durationMs]) => ({ startedAt, endedAt: startedAt + durationMs }));

const parseRange = (start, end) => ({ startedAt: Date.parse(start), endedAt: Date.parse(end) });

describe('splitting at midnight', () => {
  function assertForAllRanges(checkSegments) {
    const property = fc.property(timeZones, ranges, (timeZone, range) => {
      setTimeZone(timeZone);
      checkSegments(splitAtMidnight(range), range);
    });
    fc.assert(property, PROPERTY_OPTIONS);
  }

  test('preserves the total in every time zone', () => {
    assertForAllRanges((segments, range) =>
      expect(sumDurations(segments)).toBe(range.endedAt - range.startedAt),
    );
  });

  test('keeps each segment within its local day', () => {
    assertForAllRanges((segments) => {
      const boundingDays = segments.map(({ startedAt, endedAt }) =>
        [startedAt, endedAt - 1].map(getCalendarDay),
      );
      expect(boundingDays).toEqual(segments.map(({ day }) => [day, day]));
    });
  });

  test.each([
    ['Europe/Berlin', '2026-03-29', 23],
    ['Europe/Berlin', '2026-10-25', 25],
    ['America/Santiago', '2026-09-06', 23],
    ['America/Havana', '2026-11-01', 25],
    ['Australia/Lord_Howe', '2026-10-04', 23.5],
  ])('in %s, gives %s %d hours', (timeZone, day, hours) => {
    setTimeZone(timeZone);
    const range = parseRange(`${addCalendarDays(day, -1)}T22:00`, `${addCalendarDays(day, 1)}T03:00`);
    expect(splitAtMidnight(range).map((segment) => sumDurations([segment]) / HOUR_MS)).toEqual([2, hours, 3]);
  });

  test('gives no segment when the clock was set back during the session', () => {
    expect(splitAtMidnight(parseRange('2026-06-10T10:00', '2026-06-10T09:00'))).toEqual([]);
  });
});

describe('periods', () => {
  test.each([
    ['week', 1, '2026-12-28', '2027-01-03'],
    ['week', 0, '2027-01-03', '2027-01-09'],
    ['week', 6, '2027-01-02', '2027-01-08'],
    ['month', 1, '2027-01-01', '2027-01-31'],
  ])('the %s of 2027-01-03 with first weekday %i is %s to %s', (unit, firstWeekday, firstDay, lastDay) => {
    expect(getPeriod(unit, '2027-01-03', firstWeekday)).toEqual({ unit, firstDay, lastDay });
  });

  test('list each of their days once in every time zone', () => {
    const units = fc.constantFrom(...PERIOD_UNITS);
    const property = fc.property(
      timeZones,
      instants,
      units,
      fc.nat(6),
      (timeZone, instant, unit, weekday) => {
        setTimeZone(timeZone);
        const period = getPeriod(unit, getCalendarDay(instant), weekday);
        const dayCount = (Date.parse(period.lastDay) - Date.parse(period.firstDay)) / DAY_MS + 1;
        const expectedDays = Array.from({ length: dayCount }, (_, index) =>
          new Date(Date.parse(period.firstDay) + index * DAY_MS).toISOString().slice(0, 10),
        );
        expect(listDays(period)).toEqual(expectedDays);
      },
    );
    fc.assert(property, PROPERTY_OPTIONS);
  });
});

describe('overview', () => {
  // The account's clock starts on Monday 2026-06-15 at 12:00.
  const LAST_WEEK = { unit: 'week', firstDay: '2026-06-08', lastDay: '2026-06-14' };
  const THIS_WEEK = { unit: 'week', firstDay: '2026-06-15', lastDay: '2026-06-21' };
  let account;
  let taskId;

  beforeEach(async () => {
    account = await openTestAccount();
    taskId = await addTask(account);
  });
  afterEach(() => account.dispose());

  async function getMinutesByDay(period) {
    const { days } = await getTimeOverview(account, period);
    return days.map((day) => day.durationMs / MINUTE_MS);
  }

  test('divides a session between two weeks', async () => {
    await addManualSession(account, taskId, parseRange('2026-06-14T23:30', '2026-06-15T01:15'));
    expect(await getMinutesByDay(LAST_WEEK)).toEqual([0, 0, 0, 0, 0, 0, 30]);
    expect(await getMinutesByDay(THIS_WEEK)).toEqual([75, 0, 0, 0, 0, 0, 0]);
  });

  test('counts a running session up to now', async () => {
    await startTimer(account, taskId);
    account.clock.advance(14 * HOUR_MS);
    expect(await getMinutesByDay(THIS_WEEK)).toEqual([720, 120, 0, 0, 0, 0, 0]);
  });

  test('ranks projects by their time, archived ones included', async () => {
    const projectId = await addProject(account, { name: 'Lathe' });
    const latheTaskId = await addTask(account, { projectId });
    await addManualSession(account, taskId, parseRange('2026-06-08T08:00', '2026-06-08T09:00'));
    await addManualSession(account, latheTaskId, parseRange('2026-06-08T09:00', '2026-06-08T11:00'));
    await setProjectArchived(account, projectId, true);

    const { projects, durationMs } = await getTimeOverview(account, LAST_WEEK);
    expect(projects).toMatchObject([
      { name: 'Lathe', durationMs: 2 * HOUR_MS, rank: 0 },
      { name: 'Coolant pump', durationMs: HOUR_MS, rank: 1 },
    ]);
    expect(durationMs).toBe(sumBy(projects, (project) => project.durationMs));
  });

  test('the timesheet has a row in local time for each day of a session', async () => {
    setTimeZone('Pacific/Auckland');
    await addManualSession(account, taskId, parseRange('2026-06-09T23:30', '2026-06-10T01:15'));
    expect(await createTimesheet(account, LAST_WEEK)).toEqual({
      fileName: 'Timesheet 2026-06-08 to 2026-06-14.csv',
      rows: [
        ['Date', 'Project', 'Task', 'Start', 'End', 'Duration', 'Hours', 'Source'],
        [
          '2026-06-09',
          'Coolant pump',
          'Remove impeller',
          '23:30:00',
          '24:00:00',
          '0:30:00',
          0.5,
          'Added manually',
        ],
        [
          '2026-06-10',
          'Coolant pump',
          'Remove impeller',
          '00:00:00',
          '01:15:00',
          '1:15:00',
          1.25,
          'Added manually',
        ],
      ],
    });
  });

  test('the timesheet marks only the last row of a running session', async () => {
    await startTimer(account, taskId);
    account.clock.advance(14 * HOUR_MS);
    const { rows } = await createTimesheet(account, THIS_WEEK);
    expect(rows.map((row) => row.at(-1))).toEqual(['Source', 'Timer', 'Timer still running']);
  });
});
