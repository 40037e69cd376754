import { fireEventAsync, screen, waitFor } from '@testing-library/react-native';
import { randomUUID } from 'node:crypto';
import path from 'node:path';
import sharp from 'sharp';
import { openScreen, renderApp } from '../../support/renderApp';
import { addTask } from '../../support/sampleRecords';
import type { TestAccount } from '../../support/testAccount';

/** Opens the detail of a new task, after `seed` has filled it. */
export async function renderTask<Result>(seed?: (account: TestAccount, taskId: string) => Promise<Result>) {
  const app = await renderApp({
    async seed(context) {
      const account = {
        ...context,
        directory: path.dirname(await context.files.resolveUri('')),
      } as TestAccount;
      const taskId = await addTask(account);
      return { account, taskId, result: (await seed?.(account, taskId)) as Result };
    },
  });
  const { account, taskId, result } = app.seeded;
  await openScreen('TaskDetail', { taskId });
  return { ...app, account, taskId, seeded: result, photoPicker: jest.mocked(app.services.photoPicker) };
}

export function findButton(name: string | RegExp) {
  return screen.findByRole('button', { name });
}

/** Awaits the handler. Use `fireEvent.press` if the handler waits for a later step of the test. */
export async function pressButton(name: string | RegExp) {
  await fireEventAsync.press(await findButton(name));
}

export async function typeText(label: string, text: string) {
  await fireEventAsync.changeText(await screen.findByLabelText(label), text);
}

export function waitForEditorToClose() {
  return waitFor(() => expect(screen.queryByLabelText('Note') === null).toBe(true));
}

export async function saveAndClose() {
  await pressButton('Save');
  await waitForEditorToClose();
}

/** Returns the URI of a new JPEG, which its `width` identifies. */
export async function createImageFile(directory: string, width = 64) {
  const uri = path.join(directory, `${randomUUID()}.jpg`);
  await sharp({ create: { width, height: 48, channels: 3, background: 'teal' } }).toFile(uri);
  return uri;
}
