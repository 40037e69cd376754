import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { scanFromURLAsync } from 'expo-camera';
import { notificationAsync } from 'expo-haptics';
import { createLabelPayload } from '../../src/services/labels/labelCodes';
import { formatShortCode } from '../../src/services/labels/shortCodes';
import { queryCamera, scanText } from '../support/cameraMock';
import { openScreen, renderApp } from '../support/renderApp';
import { addBaggedEntry, addBlankLabels, readLabelState } from '../support/sampleBags';
import { addTask, readRows } from '../support/sampleRecords';

jest.mock('expo-camera', () => ({
  ...jest.requireActual('../support/cameraMock'),
  scanFromURLAsync: jest.fn(),
}));
jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  notificationAsync: jest.fn(async () => {}),
}));

let app, taskId, entryId, usedLabel, blankLabel;

beforeEach(async () => {
  jest.clearAllMocks();
  app = await renderApp({
    async seed(account) {
      taskId = await addTask(account);
      [usedLabel, blankLabel] = await addBlankLabels(account, 2);
      entryId = await addBaggedEntry(account, taskId, [usedLabel]);
    },
  });
});

const pressButton = async (name) => fireEvent.press(await screen.findByRole('button', { name }));
const pressSwitch = async (name) => fireEvent.press(await screen.findByRole('switch', { name }));
const scanLabel = ({ id }) => scanText(createLabelPayload(id));
const getRemoveName = ({ shortCode }) => `Remove bag ${formatShortCode(shortCode)}`;

async function startStepByScanning() {
  await openScreen('Scanner', { taskId });
  await scanLabel(blankLabel);
  await screen.findByText('Draft saved');
}

async function readPhoto(texts) {
  app.services.photoPicker.pickPhotos.mockResolvedValue({ status: 'picked', uris: ['file:///photo.jpg'] });
  jest.mocked(scanFromURLAsync).mockResolvedValue(texts.map((data) => ({ data })));
  await pressButton('Read from a photo');
}

test('blank labels are stored before the print dialog opens', async () => {
  let storedCount = 0;
  app.services.printer.printHtml.mockImplementation(async () => {
    storedCount = (await readRows(app.account, 'preprintedLabels')).length;
    return 'submitted';
  });
  await openScreen('BlankLabels');
  await pressButton('Print');
  await screen.findByText('10 labels sent for printing.');
  expect(storedCount).toBe(2 + 10);
});

test('the label that started a step survives a restart', async () => {
  await startStepByScanning();
  await app.restartApp();
  await openScreen('EntryEditor', { taskId });
  expect(await screen.findByRole('button', { name: getRemoveName(blankLabel) })).toBeVisible();
});

test('"Save and next" does not attach the label to the next step', async () => {
  await startStepByScanning();
  await pressButton('Save and next');
  await screen.findByText('Step 2 saved');
  expect(screen.queryByRole('button', { name: getRemoveName(blankLabel) })).toBeNull();
});

test("the editor refuses another step's label and names that step", async () => {
  await openScreen('EntryEditor', { taskId });
  await pressButton('Scan a label');
  await scanLabel(usedLabel);
  expect(await screen.findByText('This label is already on step 1 of “Remove impeller”')).toBeVisible();
});

test('removing a bag on Entry detail can be undone', async () => {
  await openScreen('EntryDetail', { entryId });
  await pressButton(getRemoveName(usedLabel));
  await screen.findByText(/removed$/);
  expect(await readLabelState(app.account, usedLabel)).toBe('blank');
  await pressButton('Undo');
  await waitFor(async () => expect(await readLabelState(app.account, usedLabel)).toEqual([entryId]));
});

test('a step with a bag does not count as not printed yet', async () => {
  await openScreen('LabelSelection', { taskId });
  expect(await screen.findByRole('radio', { name: 'Not printed yet · 0' })).toBeVisible();
});

test("searching for a blank label's code offers to start a step", async () => {
  fireEvent.changeText(await screen.findByRole('searchbox'), blankLabel.shortCode.toLowerCase());
  await pressButton('New step');
  expect(await screen.findByRole('heading', { name: 'Which task is it for?' })).toBeOnTheScreen();
});

test.each([
  ['Beep on a scan', { beepCount: 0, hapticCount: 1 }],
  ['Vibrate on a scan', { beepCount: 1, hapticCount: 0 }],
])('"%s" stays off after a restart', async (name, { beepCount, hapticCount }) => {
  await openScreen('Settings');
  await pressSwitch(name);
  await app.restartApp();
  await openScreen('Scanner');
  await scanLabel(usedLabel);
  await screen.findByRole('heading', { name: 'Step 1' });
  expect(app.services.beeper.playBeep).toHaveBeenCalledTimes(beepCount);
  expect(notificationAsync).toHaveBeenCalledTimes(hapticCount);
});

describe('in the scanner', () => {
  beforeEach(() => openScreen('Scanner'));

  test('the zoom switch zooms the camera', async () => {
    await pressSwitch('Zoom');
    expect(queryCamera().props.zoom).toBeGreaterThan(0);
  });

  test('a photo without a code gets a message', async () => {
    await readPhoto([]);
    expect(await screen.findByText('No QR code found in this photo')).toBeVisible();
  });

  test('a photo of two labels opens neither', async () => {
    await readPhoto([usedLabel.id, entryId].map(createLabelPayload));
    expect(await screen.findByText(/shows several labels/)).toBeVisible();
  });

  test('a batch asks which step is meant by a label that two steps claim', async () => {
    await act(() => addBaggedEntry(app.account, taskId, [usedLabel]));
    await pressSwitch('Batch');
    await scanLabel(usedLabel);
    const [firstStep] = await screen.findAllByRole('button', { name: /Remove impeller/ });
    fireEvent.press(firstStep);
    expect(await screen.findByText('1 bag')).toBeOnTheScreen();
  });

  test('a batch takes every bag in a photo, but no blank label', async () => {
    await pressSwitch('Batch');
    await readPhoto([usedLabel.id, entryId, blankLabel.id].map(createLabelPayload));
    await screen.findByText('This label is still blank');
    expect(screen.getByText('2 bags')).toBeVisible();
  });
});
