import sharp from 'sharp';
import { addEntry } from './support/entryPages';
import { expect, test } from './support/fixtures';
import { decodeQrCodes, findInkBounds, printPages } from './support/labelImages';
import { createFirstStep, exportLabel } from './support/labelPages';
import { getButton, getCard } from './support/projectPages';

const FINDER_MODULE_COUNT = 7;

test('every character reaches the preview, the PNG and the print as text', async ({
  page,
  context,
  device,
  account,
}) => {
  const texts = { projectName: '<b>A & B</b>', note: '泵盖 Болт Ölpumpe' };
  await createFirstStep(device, account, texts);
  await getButton(page, 'QR label').click();
  // In a browser the PNG is drawn on a canvas, so its text can be recorded.
  const drawnTexts = await page.evaluateHandle(() => {
    const recordedTexts: string[] = [];
    const { fillText } = CanvasRenderingContext2D.prototype;
    CanvasRenderingContext2D.prototype.fillText = function (text, x, y) {
      recordedTexts.push(text);
      fillText.call(this, text, x, y);
    };
    return recordedTexts;
  });

  await device.receiveSharedFile(getButton(page, 'Share image'));
  const [printedPage] = await printPages(context, await device.receivePrintedHtml(getButton(page, 'Print')));

  for (const text of Object.values(texts)) {
    await expect(page.getByRole('img', { name: 'Label preview' })).toContainText(text);
    expect((await drawnTexts.jsonValue()).join('').replaceAll(' ', '')).toContain(text.replaceAll(' ', ''));
    expect(printedPage.text).toContain(text);
  }
});

test('3 copies on a roll are 3 pages of 50 × 25 mm that decode at 203 dpi', async ({
  page,
  context,
  device,
  account,
}) => {
  await createFirstStep(device, account);
  await getButton(page, 'QR label').click();
  await getButton(page, 'Increase Copies').click();
  await getButton(page, 'Increase Copies').click();

  const pages = await printPages(context, await device.receivePrintedHtml(getButton(page, 'Print')));

  expect(pages).toHaveLength(3);
  for (const { width, height, image } of pages) {
    expect([width, height].map(Math.round)).toEqual([50, 25]);
    expect(await decodeQrCodes(image)).toEqual([expect.stringMatching(/^fixlog:entry\//)]);
  }
});

test.describe('in the dark theme on a high-density screen', () => {
  test.use({ colorScheme: 'dark', deviceScaleFactor: 3 });

  test('Share image exports a sharp code on opaque white with a 4-module quiet zone', async ({
    device,
    account,
  }) => {
    await createFirstStep(device, account);

    const image = await exportLabel(device);

    expect(await sharp(image).metadata()).toMatchObject({ format: 'png', width: 1200, height: 600 });
    expect(await sharp(image).stats()).toMatchObject({ isOpaque: true });
    expect(await decodeQrCodes(image)).toEqual([expect.stringMatching(/^fixlog:entry\//)]);
    const { left, top, width, height } = await findInkBounds(image, {
      left: 0,
      top: 0,
      width: 600,
      height: 600,
    });
    const pixels = await sharp(image).extract({ left, top, width, height }).greyscale().raw().toBuffer();
    const moduleSize = pixels.indexOf(255) / FINDER_MODULE_COUNT;
    expect(Math.min(left, top, 600 - left - width, 600 - top - height) / moduleSize).toBeGreaterThanOrEqual(
      4,
    );
    expect(pixels.filter((value) => value > 64 && value < 192).length / pixels.length).toBeLessThan(0.06);
  });
});

test("a task's labels print on a part-used sheet, whose next free slot survives a restart", async ({
  page,
  context,
  device,
  account,
}) => {
  await createFirstStep(device, account);
  await getButton(page, 'Back').click();
  await addEntry(device, { note: 'Sensor lead' });
  await getButton(page, 'More actions').click();
  await page.getByRole('dialog').getByText('Print labels').click();
  await getButton(page, 'Continue').click();
  await getButton(page, 'Increase Copies of each').click();
  await getButton(page, /^Paper/).click();
  await page.getByRole('radio', { name: 'Avery L7160' }).click();
  await getButton(page, /^Start at/).click();
  await page.getByRole('radio', { name: 'Slot 20' }).click();

  const pages = await printPages(context, await device.receivePrintedHtml(getButton(page, 'Print')));

  expect(pages.map(({ text }) => text.match(/Step \d/g))).toEqual([
    ['Step 1', 'Step 1'],
    ['Step 2', 'Step 2'],
  ]);
  await expect(page.getByText('4 labels sent for printing.')).toBeVisible();
  await page.reload();
  await getCard(page, 'Coolant pump').click();
  await getButton(page, 'Print labels').click();
  await expect(page.getByRole('radio', { name: 'Not printed yet · 0' })).toBeVisible();
  await page.getByRole('radio', { name: 'All · 2' }).click();
  await getButton(page, 'Continue').click();
  await expect(getButton(page, /^Start at/)).toContainText('Slot 3 of 21');
});
