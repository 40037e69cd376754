import { STOCK_IDS } from '../../src/services/labels/labelStock';
import { createLabelJob, createTestPageJob } from '../../src/services/labels/printJobs';
import { createPageSetup, createSampleLabel, createSampleLabels } from '../support/sampleLabels';
import { expect, test } from './support/fixtures';
import {
  decodeQrCodes,
  findInkBounds,
  PRINTER_DOTS_PER_MM,
  printPages,
  readPrintedCode,
  type PrintedPage,
} from './support/labelImages';

const TOLERANCE_MM = 0.2;
/** Chromium rounds a page's size to about a point. */
const PAGE_TOLERANCE_MM = 0.4;
const A4 = [210, 297];
const LETTER = [215.9, 279.4];

// Stock, size, page, printable label, columns and rows, left and top, pitch. Lengths are in millimetres.
const GEOMETRIES = [
  ['roll', 'small', [50, 25], [50, 25], [1, 1], [0, 0], [0, 0]],
  ['roll', 'large', [100, 50], [100, 50], [1, 1], [0, 0], [0, 0]],
  ['brother62x29', 'small', [62, 29], [58.9, 22.9], [1, 1], [1.55, 3.05], [0, 0]],
  ['brother90x29', 'small', [90, 29], [83.9, 25.9], [1, 1], [3.05, 1.55], [0, 0]],
  ['dymo57x32', 'small', [57, 32], [57, 32], [1, 1], [0, 0], [0, 0]],
  ['plainA4', 'small', A4, [50, 25], [4, 11], [5, 11], [50, 25]],
  ['plainA4', 'large', A4, [100, 50], [2, 5], [5, 23.5], [100, 50]],
  ['plainLetter', 'small', LETTER, [50, 25], [4, 10], [7.95, 14.7], [50, 25]],
  ['plainLetter', 'large', LETTER, [100, 50], [2, 5], [7.95, 14.7], [100, 50]],
  ['averyL7160', 'small', A4, [63.5, 38.1], [3, 7], [7.2, 15.15], [66.04, 38.1]],
  ['averyL7163', 'small', A4, [99.06, 38.1], [2, 7], [4.67, 15.15], [101.6, 38.1]],
  ['averyL7651', 'small', A4, [38.1, 21.17], [5, 13], [4.67, 10.9], [40.64, 21.17]],
  ['avery5160', 'small', LETTER, [66.68, 25.4], [3, 10], [4.76, 12.7], [69.85, 25.4]],
  ['avery5163', 'small', LETTER, [101.6, 50.8], [2, 5], [3.96, 12.7], [106.36, 50.8]],
] as const;

/** The code is centred in the square at the label's left end, so it locates the label. */
async function expectLabelAt(page: PrintedPage, payload: string, x: number, y: number, labelHeight: number) {
  const code = await readPrintedCode(page, { x, y, size: labelHeight });
  expect(code.payloads).toEqual([payload]);
  expect(Math.abs(code.centerX - labelHeight / 2 - x)).toBeLessThan(TOLERANCE_MM);
  expect(Math.abs(code.centerY - labelHeight / 2 - y)).toBeLessThan(TOLERANCE_MM);
  expect(Math.abs(code.size - (labelHeight * 33) / 41)).toBeLessThan(TOLERANCE_MM);
}

function expectPageSize(page: PrintedPage, [width, height]: readonly number[]) {
  expect(Math.abs(page.width - width)).toBeLessThan(PAGE_TOLERANCE_MM);
  expect(Math.abs(page.height - height)).toBeLessThan(PAGE_TOLERANCE_MM);
}

test('every stock has a geometry to be checked against', () => {
  expect(new Set(GEOMETRIES.map(([stockId]) => stockId))).toEqual(new Set(STOCK_IDS));
});

for (const [
  stockId,
  sizeName,
  pageSize,
  labelSize,
  [columnCount, rowCount],
  [left, top],
  pitch,
] of GEOMETRIES) {
  test(`${stockId}, ${labelSize.join(' × ')} mm: every label is in position and decodes at 203 dpi`, async ({
    context,
  }) => {
    const slotCount = columnCount * rowCount;
    const labels = createSampleLabels(slotCount + 1);
    const job = await createLabelJob(labels, createPageSetup(stockId, sizeName), { copyCount: 1 });

    const pages = await printPages(context, job.html);

    expect(pages).toHaveLength(2);
    expectPageSize(pages[0], pageSize);
    for (const [index, { payload }] of labels.entries()) {
      const x = left + (index % columnCount) * pitch[0];
      const y = top + (Math.floor(index / columnCount) % rowCount) * pitch[1];
      await expectLabelAt(pages[Math.floor(index / slotCount)], payload, x, y, labelSize[1]);
    }
  });
}

test('30 labels on Avery 5160 fill exactly one Letter page', async ({ context }) => {
  const labels = createSampleLabels(30);
  const job = await createLabelJob(labels, createPageSetup('avery5160'), { copyCount: 1 });

  const pages = await printPages(context, job.html);

  expect(pages).toHaveLength(1);
  expectPageSize(pages[0], LETTER);
  await expectLabelAt(pages[0], labels[29].payload, 144.46, 241.3, 25.4);
});

test('4 labels from slot 20 of Avery L7160 take slots 20 and 21, then 1 and 2', async ({ context }) => {
  const labels = createSampleLabels(4);
  const job = await createLabelJob(
    labels,
    { ...createPageSetup('averyL7160'), firstSlotIndex: 19 },
    { copyCount: 1 },
  );

  const pages = await printPages(context, job.html);

  const codesByPage = await Promise.all(pages.map((page) => decodeQrCodes(page.image)));
  expect(codesByPage.map((codes) => codes.length)).toEqual([2, 2]);
  await expectLabelAt(pages[0], labels[0].payload, 73.24, 243.75, 38.1);
  await expectLabelAt(pages[0], labels[1].payload, 139.28, 243.75, 38.1);
  await expectLabelAt(pages[1], labels[2].payload, 7.2, 15.15, 38.1);
  await expectLabelAt(pages[1], labels[3].payload, 73.24, 15.15, 38.1);
});

test('the alignment offset moves the labels without adding a page', async ({ context }) => {
  const labels = createSampleLabels(30);
  const job = await createLabelJob(
    labels,
    { ...createPageSetup('avery5160'), offset: { x: -1.25, y: 5 } },
    { copyCount: 1 },
  );

  const pages = await printPages(context, job.html);

  expect(pages).toHaveLength(1);
  await expectLabelAt(pages[0], labels[29].payload, 143.21, 246.3, 25.4);
});

test('the frames of the test page lie 2 mm inside the labels, moved by the offset', async ({ context }) => {
  const job = createTestPageJob({ ...createPageSetup('averyL7160'), offset: { x: 1, y: -0.5 } });

  const pages = await printPages(context, job.html);

  expect(pages).toHaveLength(1);
  const ink = await findInkBounds(pages[0].image, { left: 0, top: 0, width: 1670, height: 2370 });
  const expectedBounds = { left: 10.2, top: 16.65, width: 191.58, height: 262.7 };
  for (const edge of ['left', 'top', 'width', 'height'] as const) {
    // The tolerance includes the width of the stroke.
    expect(Math.abs(ink[edge] / PRINTER_DOTS_PER_MM - expectedBounds[edge])).toBeLessThan(0.35);
  }
});

for (const character of ['W', 'm', 'Щ', '泵', '0']) {
  test(`the longest text of "${character}" stays inside the smallest label`, async ({ context }) => {
    const text = character.repeat(80);
    const label = {
      ...createSampleLabel(),
      title: 'Step 1000b',
      projectName: text,
      taskTitle: text,
      note: text,
    };
    const job = await createLabelJob([label], createPageSetup('averyL7651'), { copyCount: 1 });

    const [page] = await printPages(context, job.html);

    const ink = await findInkBounds(page.image, { left: 0, top: 0, width: 800, height: 800 });
    expect((ink.left + ink.width) / PRINTER_DOTS_PER_MM).toBeLessThan(4.67 + 38.1);
    expect((ink.top + ink.height) / PRINTER_DOTS_PER_MM).toBeLessThan(10.9 + 21.17);
  });
}
