import { screen, waitFor } from '@testing-library/react-native';
import { addManualSession } from '../../../src/services/time/timeSessions';
import { renderApp } from '../../support/renderApp';
import { addProject, addTask, readRows } from '../../support/sampleRecords';
import { HOUR_MS } from '../../support/testAccount';
import { enterText, getTexts, pressButton, pressControl, renderSeededApp } from './support';

test('a card shows counts by status, the nearest open due date and the total time', async () => {
  await renderSeededApp(async (account) => {
    const projectId = await addProject(account);
    await addTask(account, { projectId, status: 'done', dueDate: '2026-06-01' });
    const taskId = await addTask(account, { projectId, dueDate: '2026-06-20' });
    await addManualSession(account, taskId, { startedAt: 0, endedAt: 1.5 * HOUR_MS });
  });

  expect(await screen.findByText('1 to do · 1 done')).toBeOnTheScreen();
  expect(screen.getByText('Due 20 Jun')).toBeOnTheScreen();
  expect(screen.getByText('1:30')).toBeOnTheScreen();
});

test('sorts by name', async () => {
  await renderSeededApp(async (account) => {
    await addProject(account, { name: 'Pump 9' });
    account.clock.advance(HOUR_MS);
    await addProject(account, { name: 'Pump 10' });
  });

  await pressButton('Sort: updated');
  await pressControl('radio', 'Name');

  await waitFor(() => expect(getTexts(/^Pump/)).toEqual(['Pump 9', 'Pump 10']));
});

test('a search without results offers to show all projects', async () => {
  await renderSeededApp(addProject);

  await enterText('Search projects', 'lathe');
  await pressButton('Show all');

  expect(await screen.findByText('Coolant pump')).toBeOnTheScreen();
});

test('an empty archive has its own message', async () => {
  await renderSeededApp(addProject);

  await pressControl('radio', 'Archived');

  expect(await screen.findByText('No archived projects')).toBeOnTheScreen();
});

test('does not call the account empty before its first download', async () => {
  const network = { isOnline: async () => false, subscribe: () => () => {} };
  await renderApp({ services: { network } });

  expect(await screen.findByText('Getting your projects')).toBeOnTheScreen();
  expect(screen.queryByText('No projects yet')).toBeNull();
});

test('cancelling the confirmation deletes nothing', async () => {
  const { account } = await renderSeededApp(addProject);

  await pressButton('More actions for Coolant pump');
  await pressButton('Delete project');
  await pressButton('Cancel');

  expect(await readRows(account, 'projects')).toHaveLength(1);
});
