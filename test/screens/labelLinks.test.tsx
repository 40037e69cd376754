import { act, fireEvent, screen } from '@testing-library/react-native';
import { randomUUID } from 'node:crypto';
import { Linking } from 'react-native';
import { linkSource } from '../../src/services/device/linkSource';
import { createLabelPayload } from '../../src/services/labels/labelCodes';
import { openScreen, renderApp, TEST_CREDENTIALS } from '../support/renderApp';
import { addBlankLabels } from '../support/sampleBags';
import { addEntry, addTask } from '../support/sampleRecords';

const urlListeners = new Set();

jest.mocked(Linking.addEventListener).mockImplementation((_type, listener) => {
  urlListeners.add(listener);
  return { remove: () => urlListeners.delete(listener) };
});

function launchApp({ isLaunchedByLink = false, isSignedIn = true } = {}) {
  return renderApp({
    isSignedIn,
    services: { links: linkSource },
    async seed(account) {
      const taskId = await addTask(account);
      const entryUrl = createLabelPayload(await addEntry(account, taskId));
      const [blankLabel] = await addBlankLabels(account);
      jest.mocked(Linking.getInitialURL).mockResolvedValue(isLaunchedByLink ? entryUrl : null);
      return { taskId, entryUrl, blankUrl: createLabelPayload(blankLabel.id) };
    },
  });
}

async function openUrl(url) {
  await act(async () => urlListeners.forEach((listener) => listener({ url })));
}

const findHeading = (name) => screen.findByRole('heading', { name });
const pressButton = async (name) => fireEvent.press(await screen.findByRole('button', { name }));

test('a link that launches the app opens its step, above Projects', async () => {
  await launchApp({ isLaunchedByLink: true });
  await findHeading('Step 1');
  await pressButton('Back');
  expect(await findHeading('Projects')).toBeVisible();
});

test('a link waits for sign-in', async () => {
  await launchApp({ isLaunchedByLink: true, isSignedIn: false });
  fireEvent.changeText(await screen.findByLabelText('E-mail'), TEST_CREDENTIALS.email);
  fireEvent.changeText(screen.getByLabelText('Password'), TEST_CREDENTIALS.password);
  await pressButton('Sign in');
  expect(await findHeading('Step 1')).toBeVisible();
});

test('the same link opens its step each time while the app runs', async () => {
  const { seeded } = await launchApp();
  await openUrl(seeded.entryUrl);
  await findHeading('Step 1');
  await pressButton('Back');
  await openUrl(seeded.entryUrl);
  expect(await findHeading('Step 1')).toBeVisible();
});

test.each([
  ['an unknown', randomUUID()],
  ['a damaged', '6f1d2c1e'],
])('a link with %s id is not recognised', async (_, id) => {
  await launchApp();
  await openUrl(createLabelPayload(id));
  expect(await findHeading('Label not recognised or entry deleted')).toBeVisible();
});

test("a blank label's link joins the new step that is being written", async () => {
  const { seeded } = await launchApp();
  await openScreen('EntryEditor', { taskId: seeded.taskId });
  fireEvent.changeText(await screen.findByLabelText('Note'), 'Two long bolts');
  await openUrl(seeded.blankUrl);
  await pressButton(/Remove impeller/);
  await screen.findByRole('button', { name: /^Remove bag/ });
  expect(screen.getByLabelText('Note', { includeHiddenElements: true })).toHaveDisplayValue('Two long bolts');
});
