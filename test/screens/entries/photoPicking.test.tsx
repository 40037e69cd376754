import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Mutex } from 'async-mutex';
import { openScreen } from '../../support/renderApp';
import { listPhotoFileNames, readRows } from '../../support/sampleRecords';
import {
  createImageFile,
  findButton,
  pressButton,
  renderTask,
  saveAndClose,
  typeText,
  waitForEditorToClose,
} from './entryFixture';

async function renderEditor() {
  const app = await renderTask();
  await pressButton('Add entry');
  return {
    ...app,
    imageUri: await createImageFile(app.directory),
    async pickPhotos(uris: string[]) {
      app.photoPicker.pickPhotos.mockResolvedValueOnce({ status: 'picked', uris });
      await pressButton('Library');
    },
    /** Resolves to the function that lets resizing continue. */
    pauseResizing() {
      const mutex = new Mutex();
      const { resizeToJpeg } = app.services.images;
      app.services.images.resizeToJpeg = (...parameters) =>
        mutex.runExclusive(() => resizeToJpeg(...parameters));
      return mutex.acquire();
    },
  };
}

test.each([
  ['Camera', /no access to the camera/],
  ['Library', /no access to your photos/],
])('a denied %s shows a prompt that opens the system settings', async (name, message) => {
  const { photoPicker, services } = await renderEditor();
  photoPicker.pickPhotos.mockResolvedValue({ status: 'denied' });
  await pressButton(name);
  expect(await screen.findByText(message)).toBeOnTheScreen();
  await pressButton('Open settings');
  expect(services.openSystemSettings).toHaveBeenCalledTimes(1);
});

test('an unreadable photo loses none of the others', async () => {
  const { account, imageUri, pickPhotos } = await renderEditor();
  await pickPhotos([imageUri, `${imageUri}.missing`, imageUri]);
  expect(await screen.findByText(/^1 photo could not be added/)).toBeOnTheScreen();
  await saveAndClose();
  expect(await readRows(account, 'attachments')).toHaveLength(2);
});

test('photos past the tenth are left out with a message', async () => {
  const { imageUri, pickPhotos } = await renderEditor();
  await pickPhotos(Array(12).fill(imageUri));
  expect(await screen.findByText('A step holds up to 10 photos, so 2 were left out.')).toBeOnTheScreen();
  expect(await findButton('Photo 10 of 10')).toBeOnTheScreen();
});

test('Save waits for a photo that is being processed', async () => {
  const { account, imageUri, pickPhotos, pauseResizing } = await renderEditor();
  const resumeResizing = await pauseResizing();
  await pickPhotos([imageUri]);
  await screen.findByText('Preparing 1 photo…');
  fireEvent.press(await findButton('Save'));
  resumeResizing();
  await waitForEditorToClose();
  expect(await readRows(account, 'attachments')).toHaveLength(1);
});

test('Save stops if a photo that it waited for fails', async () => {
  const { account, imageUri, pickPhotos, pauseResizing } = await renderEditor();
  const resumeResizing = await pauseResizing();
  await pickPhotos([imageUri, `${imageUri}.missing`]);
  fireEvent.press(await findButton('Save'));
  resumeResizing();
  await screen.findByRole('button', { name: 'Save', busy: false });
  expect(screen.getByText(/^1 photo could not be added/)).toBeOnTheScreen();
  expect(await readRows(account, 'entries')).toEqual([]);
});

test('discarding a draft deletes the files of its photos', async () => {
  const { account, imageUri, pickPhotos } = await renderEditor();
  await pickPhotos([imageUri]);
  await findButton('Photo 1 of 1');
  await pressButton('Close');
  await pressButton('Discard');
  await screen.findByText('No steps yet');
  expect(await listPhotoFileNames(account)).toEqual([]);
});

test('a photo taken while the app was destroyed joins the draft that opened the camera', async () => {
  const { imageUri, photoPicker, restartApp } = await renderEditor();
  photoPicker.pickPhotos.mockReturnValueOnce(new Promise(() => {}));
  await typeText('Note', 'Cover off');
  await screen.findByText('Draft saved');
  fireEvent.press(await findButton('Camera'));
  await waitFor(() => expect(photoPicker.pickPhotos).toHaveBeenCalled());

  photoPicker.takePendingPhotoUris.mockResolvedValueOnce([imageUri]);
  await restartApp();
  await findButton('Photo 1 of 1');
  await saveAndClose();

  expect(await findButton(/^Step 1, Cover off, .*1 photo/)).toBeOnTheScreen();
});

test('photos that were still being resized when the app was killed join the draft', async () => {
  const { directory, imageUri, services, taskId, pickPhotos, restartApp } = await renderEditor();
  const resizeToJpeg = jest.spyOn(services.images, 'resizeToJpeg').mockReturnValueOnce(new Promise(() => {}));
  await pickPhotos([imageUri, await createImageFile(directory)]);
  await waitFor(() => expect(resizeToJpeg).toHaveBeenCalled());

  await restartApp();
  await openScreen('TaskDetail', { taskId });
  await pressButton(/Continue your draft/);
  await findButton('Photo 2 of 2');
  await saveAndClose();

  expect(await findButton(/^Step 1, .*, 2 photos/)).toBeOnTheScreen();
});
