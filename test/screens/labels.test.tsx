import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { range } from 'es-toolkit';
import { PixelRatio, StyleSheet } from 'react-native';
import { captureRef } from 'react-native-view-shot';
import { setEntriesPrinted } from '../../src/services/labels/entryLabels';
import { DEFAULT_PRINT_SETTINGS, savePrintSettings } from '../../src/services/labels/printSettings';
import { openScreen, renderApp } from '../support/renderApp';
import { addEntry, addProject, addTask, readRows } from '../support/sampleRecords';

jest.mock('react-native-view-shot', () => ({
  captureRef: jest.fn(async () => '/tmp/capture.png'),
  releaseCapture: jest.fn(),
}));

const PART_USED_SHEET = {
  stockId: 'averyL7160',
  stateByStock: { averyL7160: { firstSlotIndex: 19, offset: { x: 0, y: 0 } } },
};

/** A project with two tasks. The first has `entryCount` entries, of which the first is printed. */
async function renderProject({ settings = {}, entryCount = 4 } = {}) {
  const app = await renderApp({
    async seed(account) {
      const projectId = await addProject(account);
      const taskId = await addTask(account, { projectId });
      const entryIds = [];
      for (const index of range(entryCount))
        entryIds.push(await addEntry(account, taskId, { note: `Bag ${index + 1}` }));
      await addEntry(account, await addTask(account, { projectId, title: 'Drain' }));
      await setEntriesPrinted(account, [entryIds[0]], true);
      return { projectId, taskId, entryIds };
    },
  });
  await savePrintSettings(app.services.preferences, { ...DEFAULT_PRINT_SETTINGS, ...settings });
  return { ...app, ...app.seeded, printHtml: jest.mocked(app.services.printer.printHtml) };
}

async function openLabel(settings = {}) {
  const app = await renderProject({ settings });
  await openScreen('Label', { entryId: app.entryIds[1] });
  return app;
}

async function openBatch(options = {}) {
  const app = await renderProject(options);
  await openScreen('Label', { entryIds: app.entryIds });
  return app;
}

const pressControl = async (name: string | RegExp, role = 'button') =>
  fireEvent.press(await screen.findByRole(role, { name }));

async function listPrintedNotes(account) {
  const rows = await readRows(account, 'entries');
  return rows
    .filter((entry) => entry.printedAt !== null)
    .map((entry) => entry.note)
    .sort();
}

describe('one label', () => {
  test('prints once, at 50 × 25 mm, even after a double tap', async () => {
    const { printHtml } = await openLabel();
    const printButton = await screen.findByRole('button', { name: 'Print' });
    fireEvent.press(printButton);
    fireEvent.press(printButton);
    await screen.findByText('Label sent for printing.');
    expect(printHtml.mock.calls).toMatchObject([[{ pageWidthMm: 50, pageHeightMm: 25 }]]);
  });

  test('has at most 20 copies', async () => {
    await openLabel({ copyCount: 20 });
    expect(await screen.findByRole('button', { name: 'Increase Copies' })).toBeDisabled();
  });

  test('remembers the size and the copy count after a restart', async () => {
    const { restartApp, entryIds } = await openLabel();
    await pressControl('Large · 50 mm', 'radio');
    await pressControl('Increase Copies');
    await restartApp();
    await openScreen('Label', { entryId: entryIds[0] });
    expect(await screen.findByText('100 × 50 mm')).toBeVisible();
    expect(screen.getByText('2 labels on 2 pages')).toBeVisible();
  });

  test('is captured from a view of 1200 × 600 pixels', async () => {
    const { services } = await openLabel();
    let capturedStyle;
    jest.mocked(captureRef).mockImplementationOnce(async (ref) => {
      capturedStyle = StyleSheet.flatten(ref.current.props.style);
      return '/tmp/capture.png';
    });
    await pressControl('Share image');
    await waitFor(() => expect(services.sharer.shareFile).toHaveBeenCalled());
    expect([capturedStyle.width, capturedStyle.height].map(PixelRatio.getPixelSizeForLayoutSize)).toEqual([
      1200, 600,
    ]);
  });

  test('is offered for sharing when printing fails', async () => {
    const { printHtml, services } = await openLabel();
    printHtml.mockRejectedValue(new Error('No print service'));
    await pressControl('Print');
    await pressControl('Share the image instead');
    await waitFor(() =>
      expect(services.sharer.shareFile).toHaveBeenCalledWith(
        expect.objectContaining({ mimeType: 'image/png' }),
      ),
    );
  });
});

describe('several labels', () => {
  test('a print marks the entries and advances the start slot', async () => {
    const { account } = await openBatch({ settings: PART_USED_SHEET });
    await pressControl('Print');
    await screen.findByText('4 labels sent for printing.');
    expect(await screen.findByText('Slot 3 of 21')).toBeVisible();
    expect(await listPrintedNotes(account)).toEqual(['Bag 1', 'Bag 2', 'Bag 3', 'Bag 4']);
  });

  test('Undo restores the start slot, and keeps the mark of an earlier print', async () => {
    const { account } = await openBatch({ settings: PART_USED_SHEET });
    await pressControl('Print');
    await screen.findByText('Slot 3 of 21');
    await pressControl('Nothing came out? Undo');
    expect(await screen.findByText('Slot 20 of 21')).toBeVisible();
    expect(await listPrintedNotes(account)).toEqual(['Bag 1']);
  });

  test.each([
    ['Yes', '4 labels sent for printing.', ['Bag 1', 'Bag 2', 'Bag 3', 'Bag 4']],
    ['No', '4 labels on 2 pages', ['Bag 1']],
  ])('the answer %s settles a print whose outcome is unknown', async (answer, status, expectedNotes) => {
    const { account, printHtml } = await openBatch({ settings: PART_USED_SHEET });
    printHtml.mockResolvedValue('unknown');
    fireEvent.press(await screen.findByRole('button', { name: 'Print' }));
    await pressControl(answer);
    await screen.findByText(status);
    expect(await listPrintedNotes(account)).toEqual(expectedNotes);
  });

  test('several sheets come with a reminder to print single-sided', async () => {
    await openBatch({ settings: PART_USED_SHEET });
    expect(await screen.findByText(/Switch off double-sided printing/)).toBeVisible();
  });

  test('a cancelled print changes nothing and is not a failure', async () => {
    const { account, printHtml } = await openBatch({ settings: PART_USED_SHEET });
    printHtml.mockResolvedValue('cancelled');
    await pressControl('Print');
    await waitFor(() => expect(printHtml).toHaveBeenCalled());
    await screen.findByText('4 labels on 2 pages');
    expect(screen.queryByText('Share the image instead')).toBeNull();
    expect(screen.getByText('Slot 20 of 21')).toBeVisible();
    expect(await listPrintedNotes(account)).toEqual(['Bag 1']);
  });

  test('the copy count remembered for single labels does not apply', async () => {
    await openBatch({ settings: { copyCount: 20 } });
    expect(await screen.findByText('4 labels on 4 pages')).toBeVisible();
  });

  test('more than 1,000 are refused by name', async () => {
    await openBatch({ entryCount: 143 });
    const increaseButton = await screen.findByRole('button', { name: 'Increase Copies of each' });
    range(6).forEach(() => fireEvent.press(increaseButton));
    expect(screen.getByText(/1,001 labels, and one print holds at most 1,000/)).toBeVisible();
    expect(screen.getByRole('button', { name: 'Print' })).toBeDisabled();
  });
});

describe('the selection', () => {
  test("starts with the project's labels that are not printed yet", async () => {
    const { projectId } = await renderProject();
    await openScreen('LabelSelection', { projectId });
    expect(await screen.findByText('4 selected')).toBeVisible();
    expect(screen.getByRole('checkbox', { name: /Bag 1/ })).not.toBeChecked();
  });

  test('prints the chosen steps of a task in step order', async () => {
    const { taskId, printHtml } = await renderProject();
    await openScreen('LabelSelection', { taskId });
    await pressControl(/Bag 3/, 'checkbox');
    await pressControl(/Bag 1/, 'checkbox');
    await pressControl('Continue');
    await pressControl('Print');
    await screen.findByText('3 labels sent for printing.');
    expect(printHtml.mock.lastCall[0].html.match(/Bag \d/g)).toEqual(['Bag 1', 'Bag 2', 'Bag 4']);
  });

  test("a task's heading selects its steps", async () => {
    const { projectId } = await renderProject();
    await openScreen('LabelSelection', { projectId });
    await pressControl('All steps of Remove impeller', 'checkbox');
    expect(screen.getByText('5 selected')).toBeVisible();
  });

  test('cannot continue when empty', async () => {
    const { projectId } = await renderProject();
    await openScreen('LabelSelection', { projectId });
    await pressControl('None', 'radio');
    expect(screen.getByRole('button', { name: 'Continue' })).toBeDisabled();
  });
});
