import { createLabelJob } from '../../src/services/labels/printJobs';
import {
  DEFAULT_PRINT_SETTINGS,
  getNextSlotIndex,
  getPageSetup,
  loadPrintSettings,
  mergeStockState,
} from '../../src/services/labels/printSettings';
import { createMemoryKeyValueStore } from '../support/memoryKeyValueStore';
import { createPageSetup, createSampleLabel, createSampleLabels } from '../support/sampleLabels';

const ROLL = createPageSetup('roll');

test('copies of a label are adjacent', async () => {
  const { html } = await createLabelJob(createSampleLabels(2), ROLL, { copyCount: 2 });
  expect(html.match(/Step \d/g)).toEqual(['Step 1', 'Step 1', 'Step 2', 'Step 2']);
});

test('markup in a name is escaped', async () => {
  const { html } = await createLabelJob([{ ...createSampleLabel(), projectName: '<b>A & B</b>' }], ROLL, {
    copyCount: 1,
  });
  expect(html).toContain('>&lt;b&gt;A &amp; B&lt;/b&gt;</text>');
});

test.each([
  ['plainA4', true],
  ['averyL7160', false],
] as const)('cut marks on %s: %s', async (stockId, hasCutMarks) => {
  const { html } = await createLabelJob([createSampleLabel()], createPageSetup(stockId), { copyCount: 1 });
  expect(html.includes('class="hairline"')).toBe(hasCutMarks);
});

test('1,000 labels are accepted', async () => {
  const { html } = await createLabelJob(createSampleLabels(50), ROLL, { copyCount: 20 });
  expect(html.match(/<section>/g)).toHaveLength(1000);
});

test('1,001 labels are refused, counting copies', async () => {
  await expect(createLabelJob(createSampleLabels(143), ROLL, { copyCount: 7 })).rejects.toThrow(
    'at most 1000 labels, got 1001',
  );
});

test('a large job reports progress and lets timers run', async () => {
  const events: unknown[] = [];
  setTimeout(() => events.push('timer'));
  await createLabelJob(createSampleLabels(60), ROLL, {
    copyCount: 1,
    onProgress: (count) => events.push(count),
  });
  expect(events).toEqual([25, 'timer', 50, 60]);
});

test.each([
  ['averyL7160', 20, 4, 3],
  ['avery5160', 1, 30, 1],
  ['plainA4', 1, 4, 1],
] as const)(
  'on %s from slot %d, the print after %d labels starts at slot %d',
  (stockId, slot, labelCount, nextSlot) => {
    expect(getNextSlotIndex({ ...createPageSetup(stockId), firstSlotIndex: slot - 1 }, labelCount)).toBe(
      nextSlot - 1,
    );
  },
);

test('the offset and the start slot of one stock do not apply to another', () => {
  const settings = mergeStockState(DEFAULT_PRINT_SETTINGS, 'avery5160', {
    firstSlotIndex: 7,
    offset: { x: 1, y: 2 },
  });
  expect(getPageSetup({ ...settings, stockId: 'avery5163' })).toEqual(createPageSetup('avery5163'));
});

test.each([null, '{', '{"stockId":"unknown"}'])(
  'the stored settings %j load as the defaults',
  async (json) => {
    const preferences = { ...createMemoryKeyValueStore(), getItem: async () => json };
    expect(await loadPrintSettings(preferences)).toEqual(DEFAULT_PRINT_SETTINGS);
  },
);
