import { act, screen } from '@testing-library/react-native';
import { attachments, projects } from '../../../src/db/schema/syncedTables';
import { syncQueue } from '../../../src/db/schema/localTables';
import { insertRecords } from '../../../src/db/writeRecords';
import { getPhotoDirectory } from '../../../src/services/photos/photoFiles';
import { openScreen } from '../../support/renderApp';
import { addEntry, readRow } from '../../support/sampleRecords';
import { createImageFile, findButton, pressButton, renderTask, saveAndClose, typeText } from './entryFixture';

function findHeading(name: string) {
  return screen.findByRole('heading', { name });
}

test('a timeline of 1,000 steps mounts only its first rows', async () => {
  await renderTask(async (account, taskId) => {
    const entry = await readRow(account, 'entries', await addEntry(account, taskId));
    const copies = Array.from({ length: 999 }, (_, index) => ({
      ...entry,
      id: account.random.createUuid(),
      stepNumber: index + 2,
    }));
    await account.database.write((tx) => insertRecords(tx, 'entries', copies));
  });
  expect((await screen.findAllByLabelText(/^Step \d+,/)).length).toBeLessThan(30);
});

test('Next and Previous move between steps', async () => {
  await renderTask(async (account, taskId) => {
    for (const note of ['Cover', 'Seal']) await addEntry(account, taskId, { note });
  });
  await pressButton(/^Step 1,/);
  await pressButton('Next step');
  await findHeading('Step 2');
  expect(await findButton('Next step')).toBeDisabled();
  await pressButton('Previous step');
  expect(await findHeading('Step 1')).toBeOnTheScreen();
});

test('an edited step shows its new note and when it was edited', async () => {
  await renderTask(addEntry);
  await pressButton(/^Step 1,/);
  await screen.findByText(/^Created /);
  expect(screen.queryByText(/^Edited /)).not.toBeOnTheScreen();
  await pressButton('Edit');
  await typeText('Note', 'Cover and gasket off');
  await saveAndClose();
  expect(await screen.findByText('Cover and gasket off')).toBeOnTheScreen();
  expect(screen.getByText(/^Edited /)).toBeOnTheScreen();
});

test('a step opened without its parents leads up through its task and project', async () => {
  const { seeded: entryId, restartApp } = await renderTask(addEntry);
  await restartApp();
  await openScreen('EntryDetail', { entryId });
  await pressButton('Open task Remove impeller');
  for (const title of ['Remove impeller', 'Coolant pump']) {
    await findHeading(title);
    await pressButton('Back');
  }
  expect(await findHeading('Projects')).toBeOnTheScreen();
});

test('a photo opens full screen', async () => {
  await renderTask((account, taskId) => addEntry(account, taskId, { photoCount: 2 }));
  await pressButton(/^Step 1,/);
  await pressButton('View photo 1 full screen');
  expect(await findHeading('Photo 1 of 2')).toBeOnTheScreen();
});

test('a failed upload can be retried from its step', async () => {
  const { backend, directory, photoPicker } = await renderTask();
  backend.faults.setFault('forbidden');
  photoPicker.pickPhotos.mockResolvedValue({ status: 'picked', uris: [await createImageFile(directory)] });
  await pressButton('Add entry');
  await pressButton('Camera');
  await saveAndClose();
  await pressButton(/^Step 1, .*1 upload failed/);

  backend.faults.setFault('none');
  await pressButton('Retry upload');
  expect(await screen.findByText('1 uploaded')).toBeOnTheScreen();
});

test('a photo that another device has not uploaded says so', async () => {
  await renderTask(async (account, taskId) => {
    await addEntry(account, taskId, { photoCount: 1 });
    await account.database.write(async ({ db }) => {
      await db.update(attachments).set({ localUri: null, uploadState: 'uploaded' });
      await db.delete(syncQueue);
    });
  });
  await pressButton(/^Step 1, .*1 on another device/);
  expect(await screen.findByText(/has not uploaded it yet/)).toBeOnTheScreen();
});

test("an archived project's photo says that it is missing offline, and arrives once online", async () => {
  const app = await renderTask((account, taskId) => addEntry(account, taskId, { photoCount: 1 }));
  const { account, backend } = app;
  await findButton(/1 uploaded/);
  await act(async () => backend.faults.setFault('offline'));
  await account.database.write(({ db }) => db.update(projects).set({ archived: true }));
  await account.files.deleteDirectory(getPhotoDirectory(account.userId));
  await app.restartApp();

  await openScreen('EntryDetail', { entryId: app.seeded });
  expect(await screen.findByText(/downloads when you are back online/)).toBeOnTheScreen();
  await act(async () => backend.faults.setFault('none'));
  expect(await screen.findByTestId('photo-full')).toBeOnTheScreen();
});
