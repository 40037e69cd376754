import { fireEventAsync, screen, waitFor } from '@testing-library/react-native';
import { deleteRecords } from '../../../src/services/deletion/deleteRecords';
import { deleteTag, listTags } from '../../../src/services/tags/tags';
import { openScreen } from '../../support/renderApp';
import { addEntry, addProject, addTask } from '../../support/sampleRecords';
import { getTexts, pressButton, pressControl, renderSeededApp } from './support';

async function openProject() {
  const app = await renderSeededApp(async (account) => {
    const projectId = await addProject(account);
    const taskId = await addTask(account, { projectId, title: 'Task A', priority: 'low' });
    await addEntry(account, taskId, { tagNames: ['screws'] });
    await addTask(account, { projectId, title: 'Task B', status: 'blocked', priority: 'high' });
    await addTask(account, { projectId, title: 'Task C', status: 'in_progress', dueDate: '2026-06-20' });
    return projectId;
  });
  await openScreen('ProjectDetail', { projectId: app.seeded });
  await expectTitles(['Task C', 'Task B', 'Task A']);
  return app;
}

function expectTitles(expectedTitles: string[]) {
  return waitFor(() => expect(getTexts(/^Task \w$/)).toEqual(expectedTitles));
}

async function applyFilter(name: string, values: string[]) {
  await pressButton(name);
  for (const value of values) await pressControl('checkbox', value);
  await pressButton('Done');
}

test('sorts by priority', async () => {
  await openProject();

  await pressControl('radio', 'Priority');

  await expectTitles(['Task B', 'Task C', 'Task A']);
});

test('combines the status and priority filters', async () => {
  await openProject();

  await applyFilter('Status', ['To do', 'Blocked']);
  await applyFilter('Priority', ['Medium', 'High']);

  await expectTitles(['Task B']);
});

test('a deleted tag leaves no filter behind', async () => {
  const { editOnOtherDevice } = await openProject();
  await applyFilter('Tag', ['screws']);
  await expectTitles(['Task A']);

  await editOnOtherDevice(async (other) => deleteTag(other, (await listTags(other))[0]!.id));

  await expectTitles(['Task C', 'Task B', 'Task A']);
});

test('changes a status from the row', async () => {
  await openProject();

  await pressButton('Change status of Task C');
  await pressControl('radio', 'Done');

  await expectTitles(['Task B', 'Task A', 'Task C']);
});

test('a screen reader can move a task down', async () => {
  await openProject();
  await pressControl('radio', 'Manual');
  await expectTitles(['Task A', 'Task B', 'Task C']);

  const handle = screen.getByRole('button', { name: 'Reorder Task A' });
  await fireEventAsync(handle, 'accessibilityAction', { nativeEvent: { actionName: 'moveDown' } });

  await expectTitles(['Task B', 'Task A', 'Task C']);
});

test('mounts only the first rows of 1,000 tasks', async () => {
  const { seeded: projectId } = await renderSeededApp(async (account) => {
    const projectId = await addProject(account);
    for (let index = 0; index < 1000; index++) await addTask(account, { projectId });
    return projectId;
  });

  await openScreen('ProjectDetail', { projectId });

  expect((await screen.findAllByText('Remove impeller')).length).toBeLessThan(50);
});

test('a project deleted on another device says so and leads back', async () => {
  const { seeded: projectId, editOnOtherDevice } = await openProject();

  await editOnOtherDevice((other) =>
    other.database.write((tx) => deleteRecords(tx, 'projects', [projectId])),
  );
  await screen.findByText('This project was deleted');
  await pressButton('Close');

  expect(await screen.findByText('No projects yet')).toBeOnTheScreen();
});
