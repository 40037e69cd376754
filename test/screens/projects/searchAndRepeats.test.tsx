import { screen } from '@testing-library/react-native';
import { deleteWithUndo } from '../../../src/services/deletion/undoableDeletion';
import { getNextOccurrenceId } from '../../../src/services/repeats/occurrenceIds';
import { openScreen } from '../../support/renderApp';
import { addEntry, addProject, addTask, readRows } from '../../support/sampleRecords';
import { addReading, MONTHLY } from '../../support/sampleRepeats';
import { enterText, pressButton, renderSeededApp } from './support';

test('one of several result groups expands on request', async () => {
  await renderSeededApp(async (account) => {
    const taskId = await addTask(account);
    for (const letter of 'ABCD') await addEntry(account, taskId, { note: `Pump bolt ${letter}` });
  });

  await enterText('Search projects', 'pump');
  expect(await screen.findAllByText(/^Pump bolt/)).toHaveLength(3);
  await pressButton('Show more: Steps');

  expect(screen.getAllByText(/^Pump bolt/)).toHaveLength(4);
});

test('a search leads to a matching archived project', async () => {
  await renderSeededApp((account) => addProject(account, { archived: true }));

  await enterText('Search projects', 'pump');
  await pressButton(/1 project/);

  expect(await screen.findByText('Coolant pump')).toBeOnTheScreen();
});

test('cancelling a lower reading saves nothing', async () => {
  const { account, seeded: projectId } = await renderSeededApp(async (account) => {
    const id = await addProject(account);
    await addReading(account, id, 1000);
    return id;
  });
  await openScreen('Meter', { projectId });

  await enterText('New reading', '900');
  await pressButton('Save');
  await pressButton('Cancel');

  expect(await readRows(account, 'meterReadings')).toMatchObject([{ value: 1000 }]);
});

test('a task says that its earlier task was deleted', async () => {
  const { seeded: taskId } = await renderSeededApp(async (account) => {
    const earlierId = await addTask(account, { status: 'done', repeat: MONTHLY });
    await deleteWithUndo(account, 'tasks', earlierId);
    return getNextOccurrenceId(earlierId);
  });

  await openScreen('TaskDetail', { taskId });

  expect(await screen.findByText('The earlier task was deleted')).toBeOnTheScreen();
});
