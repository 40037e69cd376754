import { screen, userEvent, waitFor } from '@testing-library/react-native';
import { getPhotoDirectory } from '../../src/services/photos/photoFiles';
import { backUpAccount, restoreAccount } from '../support/backups';
import { createPickedFile } from '../support/nodeTransferFiles';
import { openScreen, renderApp } from '../support/renderApp';
import { addEntry, addTask } from '../support/sampleRecords';
import { openTestAccount } from '../support/testAccount';

let backupFile;
beforeAll(async () => {
  const author = await openTestAccount();
  await addEntry(author, await addTask(author), { photoCount: 1 });
  backupFile = await backUpAccount(author);
  await author.dispose();
});

async function pressButton(name) {
  await userEvent.press(await screen.findByRole('button', { name }));
}

async function previewRestoredBackup() {
  const { services } = await renderApp({ seed: (account) => restoreAccount(account, backupFile) });
  const file = { ...createPickedFile('bench.zip', backupFile.bytes), close: jest.fn(async () => {}) };
  services.filePicker.pickFile.mockResolvedValue(file);
  await openScreen('Restore');
  await pressButton('Choose file');
  return file;
}

test('a backup from Settings names the step of a missing photo', async () => {
  await renderApp({
    async seed(account) {
      await restoreAccount(account, backupFile);
      await account.files.deleteDirectory(getPhotoDirectory(account.userId));
    },
  });
  await openScreen('Settings');

  await pressButton(/^Back up everything/);

  expect(await screen.findByText('Coolant pump › Remove impeller › Step 1')).toBeOnTheScreen();
});

test('a backup that would change nothing offers no Restore button', async () => {
  await previewRestoredBackup();
  expect(await screen.findByText('Everything in this backup is already here.')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Restore' })).toBeNull();
});

test('leaving the screen closes the picked file', async () => {
  const file = await previewRestoredBackup();
  await pressButton('Done');
  await waitFor(() => expect(file.close).toHaveBeenCalledTimes(1));
});
