import { addEntry, openNewTask } from './support/entryPages';
import { expect, test } from './support/fixtures';
import { decodeQrCodes, readPdfPages } from './support/labelImages';
import { createPhoto } from './support/photos';
import { getButton } from './support/projectPages';

const NOTE = '<b>A & B</b> Болт Ölpumpe';

function countJpegs(pdf: Buffer): number {
  return pdf.toString('latin1').split('/DCTDecode').length - 1;
}

test.beforeEach(async ({ device, account }) => {
  await openNewTask(device, account);
  await device.goOffline();
  const photos = await Promise.all([20, 200].map((hue) => createPhoto({ width: 800, height: 600, hue })));
  await addEntry(device, { note: NOTE, photos });
});

test('shares a project’s report offline, with its photos and a code that scans', async ({ page, device }) => {
  await getButton(page, 'Back').click();
  await getButton(page, 'More actions').click();
  await getButton(page, 'Job report').click();

  const { fileName, bytes } = await device.receiveSharedFile(getButton(page, 'Create PDF'));

  const pages = await readPdfPages(bytes);
  expect(fileName).toMatch(/^Job report \d{4}-\d\d-\d\d Coolant pump\.pdf$/);
  expect(pages[0].width).toBeCloseTo(215.9, 0);
  expect(pages.at(-1).text).toContain(NOTE);
  expect(countJpegs(bytes)).toBe(2);
  expect(await decodeQrCodes(pages.at(-1).image)).toEqual([expect.stringMatching(/^fixlog:entry\//)]);
});

test('shares a task’s report with the chosen paper and sections', async ({ page, device }) => {
  await getButton(page, 'More actions').click();
  await getButton(page, 'Job report').click();
  await page.getByRole('switch', { name: 'Photos' }).click();
  await page.getByRole('radio', { name: 'A4' }).click();

  const { bytes } = await device.receiveSharedFile(getButton(page, 'Create PDF'));

  const [firstPage] = await readPdfPages(bytes);
  expect(firstPage.width).toBeCloseTo(210, 0);
  expect(firstPage.text).toContain('Remove impeller');
  expect(countJpegs(bytes)).toBe(0);
});
