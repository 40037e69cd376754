import { screen, waitFor } from '@testing-library/react-native';
import { deleteRecords } from '../../../src/services/deletion/deleteRecords';
import { deleteTag } from '../../../src/services/tags/tags';
import { openScreen } from '../../support/renderApp';
import { addEntry, addProject, addTask, readRows } from '../../support/sampleRecords';
import { expectText, setFault } from '../account/accountScreens';
import { enterText, findInput, pressButton, pullToRefresh, renderSeededApp } from './support';

test('a refused refresh opens Sign-in only after the edited form is saved', async () => {
  const { account, backend, seeded: projectId } = await renderSeededApp(addProject);
  await openScreen('ProjectForm', { projectId });
  await enterText('Description', 'Gearbox whines in third');
  await setFault(backend, 'unauthorized');
  await pullToRefresh();

  await pressButton('Save');

  await expectText('Forgot your password?');
  expect(await readRows(account, 'projects')).toMatchObject([{ description: 'Gearbox whines in third' }]);
});

test('time can be added to a task that was deleted elsewhere while the form was open', async () => {
  const { account, editOnOtherDevice, seeded: taskId } = await renderSeededApp(addTask);
  await openScreen('TimeSessionForm', { taskId });
  await editOnOtherDevice(({ database }) => database.write((tx) => deleteRecords(tx, 'tasks', [taskId])));

  await pressButton('Save');

  await waitFor(async () => expect(await readRows(account, 'timeSessions')).toMatchObject([{ taskId }]));
});

test('a tag that was deleted elsewhere while its sheet was open can be renamed', async () => {
  const { account, editOnOtherDevice } = await renderSeededApp(async (account) =>
    addEntry(account, await addTask(account), { tagNames: ['Screws'] }),
  );
  const [tag] = await readRows(account, 'tags');
  await openScreen('TagManager');
  await pressButton(/^Screws/);
  await findInput('Name');
  await editOnOtherDevice((otherAccount) => deleteTag(otherAccount, tag.id));

  await enterText('Name', 'Bolts');
  await pressButton('Save');

  expect(await screen.findByRole('button', { name: /^Bolts/ })).toBeOnTheScreen();
});
