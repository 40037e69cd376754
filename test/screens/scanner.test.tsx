import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { notificationAsync } from 'expo-haptics';
import { randomUUID } from 'node:crypto';
import { AccessibilityInfo, AppState } from 'react-native';
import { entries } from '../../src/db/schema/syncedTables';
import { createLabelPayload } from '../../src/services/labels/labelCodes';
import { cameraPermission, queryCamera, scanText } from '../support/cameraMock';
import { renderApp } from '../support/renderApp';
import { addEntry, addTask, readRow } from '../support/sampleRecords';
import { createManualClock, MINUTE_MS } from '../support/testAccount';

jest.mock('expo-camera', () => jest.requireActual('../support/cameraMock'));
jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  notificationAsync: jest.fn(async () => {}),
}));

async function openScanner() {
  const clock = createManualClock();
  const app = await renderApp({
    services: { clock },
    async seed(account) {
      const taskId = await addTask(account);
      return [await addEntry(account, taskId), await addEntry(account, taskId, { note: 'Sensor lead' })];
    },
  });
  await pressButton('Scan');
  return { ...app, clock, payloads: app.seeded.map(createLabelPayload) };
}

const findStepHeading = (stepNumber: number) => screen.findByRole('heading', { name: `Step ${stepNumber}` });
const pressButton = async (name: string | RegExp) =>
  fireEvent.press(await screen.findByRole('button', { name }));

async function submitCode(text: string) {
  fireEvent.changeText(await screen.findByLabelText('Short code'), text);
  await pressButton('Open step');
}

async function scanFirstStepAndGoBack() {
  const app = await openScanner();
  await scanText(app.payloads[0]);
  await findStepHeading(1);
  app.clock.advance(MINUTE_MS);
  await pressButton('Back');
  return app;
}

beforeEach(() => {
  jest.clearAllMocks();
  cameraPermission.granted = true;
});

test('a code seen in 5 frames opens its entry once, with one haptic', async () => {
  const { payloads } = await openScanner();
  await scanText(payloads[0], 5);
  await findStepHeading(1);
  await pressButton('Back');
  expect(await screen.findByRole('switch', { name: 'Torch' })).toBeVisible();
  expect(notificationAsync).toHaveBeenCalledTimes(1);
});

test('a foreign code seen in 5 frames gives one hint', async () => {
  await openScanner();
  await scanText('https://example.com', 5);
  await screen.findByText('Not a label from this app');
  expect(jest.mocked(AccessibilityInfo.announceForAccessibility).mock.calls).toEqual([
    ['Not a label from this app'],
  ]);
});

test('an unknown label is not recognised', async () => {
  await openScanner();
  await scanText(createLabelPayload(randomUUID()));
  expect(await screen.findByText('Label not recognised or entry deleted')).toBeVisible();
});

test('the camera is unmounted while an entry is open', async () => {
  const { payloads } = await openScanner();
  await scanText(payloads[0]);
  await findStepHeading(1);
  expect(queryCamera()).toBeNull();
});

test('after scanning A and going back, scanning B opens B', async () => {
  const { payloads } = await scanFirstStepAndGoBack();
  await scanText(payloads[1]);
  expect(await findStepHeading(2)).toBeVisible();
});

test('a label that is still in view after going back does not open again', async () => {
  const { payloads } = await scanFirstStepAndGoBack();
  await scanText(payloads[0]);
  expect(screen.getByText('You just scanned this label')).toBeVisible();
  expect(notificationAsync).toHaveBeenCalledTimes(1);
});

test('a label that is still in view opens again on request', async () => {
  const { payloads } = await scanFirstStepAndGoBack();
  await scanText(payloads[0]);
  await pressButton('Open it again');
  expect(await findStepHeading(1)).toBeVisible();
});

test('the torch switch turns the torch on', async () => {
  await openScanner();
  fireEvent.press(await screen.findByRole('switch', { name: 'Torch' }));
  expect(queryCamera()).toHaveProp('enableTorch', true);
});

test('a camera that fails to start can be started again', async () => {
  await openScanner();
  fireEvent(await screen.findByTestId('camera'), 'mountError', { message: 'Camera in use' });
  expect(screen.getByText('The camera did not start')).toBeVisible();
  await pressButton('Try again');
  expect(queryCamera()).not.toBeNull();
});

describe('without camera permission', () => {
  beforeEach(() => {
    cameraPermission.granted = false;
  });

  test('a button opens the system settings', async () => {
    const { services } = await openScanner();
    await pressButton('Open settings');
    expect(services.openSystemSettings).toHaveBeenCalled();
  });

  test('the camera starts when the user returns having allowed it', async () => {
    await openScanner();
    await screen.findByText('Camera access is off');
    cameraPermission.granted = true;
    const [, onAppStateChange] = jest.mocked(AppState.addEventListener).mock.lastCall;
    await act(async () => onAppStateChange('active'));
    await waitFor(() => expect(queryCamera()).not.toBeNull());
  });

  test.each([
    ['7K3M', 'A short code has 8 letters or digits, and never a U.'],
    ['7K3M 9QXD', 'Label not recognised or entry deleted'],
  ])('typing %s shows "%s" and keeps the text', async (text, message) => {
    await openScanner();
    await submitCode(text);
    expect(await screen.findByText(message)).toBeVisible();
    expect(screen.getByLabelText('Short code')).toHaveDisplayValue(text);
  });

  test('a typed code opens its entry', async () => {
    const { account, seeded } = await openScanner();
    await submitCode((await readRow(account, 'entries', seeded[1])).shortCode.toLowerCase());
    expect(await findStepHeading(2)).toBeVisible();
  });

  test('a code that two entries share offers both', async () => {
    const { account } = await openScanner();
    await account.database.write((tx) => tx.db.update(entries).set({ shortCode: 'B2WN40TE' }));
    await submitCode('b2wn 4ote');
    expect(await screen.findByRole('button', { name: /Cover off/ })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: /Sensor lead/ })).toBeOnTheScreen();
  });
});
