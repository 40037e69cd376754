import { screen, waitFor } from '@testing-library/react-native';
import { startTimer } from '../../../src/services/time/timer';
import { openScreen } from '../../support/renderApp';
import { addTask, readRows } from '../../support/sampleRecords';
import { HOUR_MS } from '../../support/testAccount';
import { pickValue, pressButton, pressControl, renderSeededApp } from './support';

function expectTotal(expectedText: string) {
  return waitFor(() => expect(screen.getByRole('timer')).toHaveTextContent(expectedText));
}

async function openTask(values = {}) {
  const app = await renderSeededApp((account) => addTask(account, values));
  await openScreen('TaskDetail', { taskId: app.seeded });
  return app;
}

/** The timer starts at 12:00:42. */
function renderRunningTimer(elapsedMs: number) {
  return renderSeededApp(async (account) => {
    const taskId = await addTask(account);
    const otherTaskId = await addTask(account, { title: 'Inspect bearings' });
    account.clock.advance(42_000);
    await startTimer(account, taskId);
    account.clock.advance(elapsedMs);
    return { taskId, otherTaskId };
  });
}

describe('timer', () => {
  test('the bar follows the clock', async () => {
    const { clock } = await renderRunningTimer(2 * HOUR_MS);
    await screen.findByText('2:00:00');

    clock.advance(61_000);

    expect(await screen.findByText('2:01:01')).toBeOnTheScreen();
  });

  test('the bar opens its task', async () => {
    await renderRunningTimer(2 * HOUR_MS);

    await pressButton('Timer running on Remove impeller');

    await expectTotal('2:00');
  });

  test('a done task offers no Start', async () => {
    await openTask({ status: 'done' });

    await expectTotal('0:00');
    expect(screen.queryByRole('button', { name: 'Start timer' })).toBeNull();
  });
});

describe('a timer that ran over 12 hours', () => {
  test('can be corrected on Stop, keeping the seconds of its start', async () => {
    const { account } = await renderRunningTimer(30 * HOUR_MS);

    await pressButton('Stop timer');
    await pressButton('Correct end');
    await pickValue('End date', '2026-06-15T00:00');
    await pickValue('End time', '2026-06-15T14:00');
    await pressButton('Save');

    await screen.findByText('1:59');
    expect(await readRows(account, 'timeSessions')).toMatchObject([
      { startedAt: Date.parse('2026-06-15T12:00:42'), endedAt: Date.parse('2026-06-15T14:00') },
    ]);
  });

  test('offers a correction when another timer displaces it', async () => {
    const { seeded } = await renderRunningTimer(13 * HOUR_MS);
    await openScreen('TaskDetail', { taskId: seeded.otherTaskId });

    await pressButton('Start timer');

    expect(await screen.findByText('The timer ran for 13:00')).toBeOnTheScreen();
  });

  test('offers a correction when its task is saved as done', async () => {
    const { seeded } = await renderRunningTimer(13 * HOUR_MS);
    await openScreen('TaskDetail', { taskId: seeded.taskId });

    await pressButton('Edit');
    await pressControl('radio', 'Done');
    await pressButton('Save');
    await pressButton('Correct end');

    expect(await screen.findByText('Correct time')).toBeOnTheScreen();
  });
});

describe('manual time', () => {
  beforeEach(async () => {
    await openTask();
    await pressButton('Add manual time');
  });

  test('a duration preset counts back from now', async () => {
    await pressButton('Set duration to 2:00');
    await pressButton('Save');

    await expectTotal('2:00');
  });

  test('the end date follows the start date', async () => {
    await pickValue('Start date', '2026-06-10T00:00');

    expect(screen.getByRole('button', { name: 'End date: 10 Jun' })).toBeOnTheScreen();
  });

  test.each([
    ['2026-06-12', /^The end must be after the start/],
    ['2026-06-14', /^The end can be at most 24 hours/],
    ['2026-06-16', /^The end cannot be in the future/],
  ])('from 2026-06-13 to %s is refused', async (endDay, expectedError) => {
    await pickValue('Start date', '2026-06-13T00:00');
    await pickValue('End date', `${endDay}T00:00`);
    await pressButton('Save');

    expect(await screen.findByText(expectedError)).toBeOnTheScreen();
  });

  test('correcting the start clears the error on the end', async () => {
    await pickValue('Start time', '2026-06-15T13:00');
    await pressButton('Save');
    await screen.findByText(/^The end must be after/);

    await pickValue('Start time', '2026-06-15T10:00');

    await waitFor(() => expect(screen.queryByText(/^The end must be after/)).not.toBeOnTheScreen());
  });

  test('deleting a session removes its time', async () => {
    await pressButton('Save');
    await pressButton('1 session');
    await pressButton(/Added manually/);

    await pressButton('Delete session');
    await pressButton('Delete');

    await expectTotal('0:00');
  });
});
