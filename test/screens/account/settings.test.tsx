import { screen } from '@testing-library/react-native';
import { openScreen, renderApp } from '../../support/renderApp';
import { addEntry, addProject, addTask, readRows } from '../../support/sampleRecords';
import { expectText, fillField, pressButton, setFault } from './accountScreens';

async function renderSettings(options = {}) {
  const app = await renderApp(options);
  await openScreen('Settings');
  await expectText('Up to date');
  return app;
}

async function renderOfflineWithTwoPhotos() {
  const app = await renderSettings();
  const account = { ...app.account, directory: app.directory };
  await setFault(app.backend, 'offline');
  await addEntry(account, await addTask(account), { photoCount: 2 });
  await app.restartApp();
  await openScreen('Settings');
  return app;
}

test('photos added offline are pending until the network returns', async () => {
  const { backend } = await renderOfflineWithTwoPhotos();
  await expectText('Offline');
  await expectText('2 pending uploads');
  await setFault(backend, 'none');
  await expectText('No pending uploads');
  await expectText('Up to date');
});

test('refused photos show the reason and are uploaded after Retry', async () => {
  const { backend } = await renderOfflineWithTwoPhotos();
  await setFault(backend, 'forbidden');
  await expectText('2 photos failed');
  await expectText(/no room for more photos/);
  await setFault(backend, 'none');
  await pressButton(/Retry/);
  await expectText('Up to date');
});

test('a server that does not answer is not shown as being offline', async () => {
  const { backend } = await renderSettings();
  await setFault(backend, 'timeout');
  await pressButton('Sync now');
  await expectText('Cannot sync');
  await expectText('The server could not be reached.');
});

test('signing out offline lists the unsent photos and keeps them', async () => {
  const { account } = await renderOfflineWithTwoPhotos();
  await pressButton('Sign out');
  await expectText(/2 photos not uploaded/);
  await pressButton('Sign out anyway');
  await expectText('Forgot your password?');
  expect(await readRows(account, 'attachments')).toHaveLength(2);
});

test.each(['', 'delete', 'DELET'])('the account cannot be deleted by typing "%s"', async (text) => {
  await renderApp();
  await openScreen('DeleteAccount');
  await fillField('Type DELETE to confirm', text);
  expect(screen.getByRole('button', { name: 'Delete my account' })).toBeDisabled();
});

test('deleting the account offline erases nothing', async () => {
  const { account, backend } = await renderSettings({ seed: addProject });
  await setFault(backend, 'offline');
  await pressButton('Delete account');
  await fillField('Type DELETE to confirm', 'DELETE');
  await pressButton('Delete my account');
  await expectText('You are offline');
  expect(await readRows(account, 'projects')).toHaveLength(1);
});
