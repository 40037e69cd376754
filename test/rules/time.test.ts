import { formatDuration } from '../../src/i18n/formatDuration';
import { findTaskDetail } from '../../src/services/tasks/tasks';
import { getRunningTimer, isLongSession, startTimer, stopTimer } from '../../src/services/time/timer';
import {
  addManualSession,
  correctTimeSession,
  deleteTimeSession,
} from '../../src/services/time/timeSessions';
import { getTotalDurationMs } from '../../src/services/time/totalTime';
import { addTask, editTask, readRow } from '../support/sampleRecords';
import { HOUR_MS, openTestAccount, reopenTestAccount, type TestAccount } from '../support/testAccount';

declare function setTimeZone(timeZone: string): void;

let account: TestAccount, taskId: string;

beforeEach(async () => {
  account = await openTestAccount();
  taskId = await addTask(account);
});
afterEach(() => account.dispose());

async function readTotal() {
  return formatDuration(getTotalDurationMs(await findTaskDetail(account, taskId), account.clock.now()));
}

function addLocalSession(start: string, end: string) {
  return addManualSession(account, taskId, { startedAt: Date.parse(start), endedAt: Date.parse(end) });
}

describe('the timer', () => {
  test('keeps counting while the app is closed', async () => {
    await startTimer(account, taskId);
    account.clock.advance(2 * HOUR_MS);
    account = await reopenTestAccount(account);
    expect((await getRunningTimer(account))?.task.id).toBe(taskId);
    expect(await readTotal()).toBe('2:00');
  });

  test('stops when another task starts one', async () => {
    await startTimer(account, taskId);
    account.clock.advance(HOUR_MS);
    await startTimer(account, await addTask(account));
    account.clock.advance(HOUR_MS);
    expect(await readTotal()).toBe('1:00');
  });

  test.each([
    ['todo', 'in_progress'],
    ['blocked', 'blocked'],
  ])('takes a task from %s to %s', async (status, expectedStatus) => {
    await editTask(account, taskId, { status });
    await startTimer(account, taskId);
    expect((await readRow(account, 'tasks', taskId)).status).toBe(expectedStatus);
  });

  test('logs no negative time when the clock is set back', async () => {
    await startTimer(account, taskId);
    account.clock.advance(-HOUR_MS);
    await stopTimer(account);
    expect(await readTotal()).toBe('0:00');
  });

  test.each([
    [12 * HOUR_MS, false],
    [12 * HOUR_MS + 1, true],
  ])('after %i ms counts as long: %s', async (durationMs, expected) => {
    await startTimer(account, taskId);
    account.clock.advance(durationMs);
    expect(isLongSession(await stopTimer(account), account.clock.now())).toBe(expected);
  });
});

describe('manual time', () => {
  test('counts one hour from 01:30 to 03:30 on the day that Berlin skips an hour', async () => {
    setTimeZone('Europe/Berlin');
    await addLocalSession('2026-03-29T01:30', '2026-03-29T03:30');
    expect(await readTotal()).toBe('1:00');
  });

  test('spans midnight', async () => {
    await addLocalSession('2026-06-01T23:30', '2026-06-02T01:15');
    expect(await readTotal()).toBe('1:45');
  });

  test('adds up past 24 hours', async () => {
    await addLocalSession('2026-06-01T00:00', '2026-06-01T15:00');
    await addLocalSession('2026-06-02T00:00', '2026-06-02T15:00');
    expect(await readTotal()).toBe('30:00');
  });

  test.each([
    ['2026-06-01T10:00', '2026-06-01T10:00', 'endNotAfterStart'],
    ['2026-06-01T00:00', '2026-06-02T06:00', 'tooLong'],
    ['2026-06-15T11:00', '2026-06-15T12:01', 'inFuture'],
  ])('from %s to %s is refused as %s', async (start, end, errorKey) => {
    await expect(addLocalSession(start, end)).rejects.toThrow(errorKey);
    expect(await readTotal()).toBe('0:00');
  });

  test('can be corrected', async () => {
    const session = await readRow(
      account,
      'timeSessions',
      await addLocalSession('2026-06-01T10:00', '2026-06-01T15:00'),
    );
    await correctTimeSession(account, session, { ...session, endedAt: session.startedAt + HOUR_MS });
    expect(await readTotal()).toBe('1:00');
  });

  test('can be deleted', async () => {
    await deleteTimeSession(account, await addLocalSession('2026-06-01T10:00', '2026-06-01T15:00'));
    expect(await readTotal()).toBe('0:00');
  });
});
