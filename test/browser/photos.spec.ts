import type { Page } from '@playwright/test';
import { readFile } from 'node:fs/promises';
import path from 'node:path';
import sharp from 'sharp';
import { listMediaFiles } from '../support/serverState';
import type { TestServer } from '../support/testServer';
import {
  addEntry,
  fillEntry,
  getNoteInput,
  getStepRow,
  openNewTask,
  openStep,
  reopenTask,
  saveEntry,
} from './support/entryPages';
import { expect, test } from './support/fixtures';
import { createPhoto } from './support/photos';
import { getButton, getHeading } from './support/projectPages';

/** The width of each photo identifies it. */
function createSmallPhotos(...widths: number[]) {
  return Promise.all(widths.map((width) => createPhoto({ width, height: 240 })));
}

/** Returns the stored file behind the first photo of Entry detail. */
async function readStoredPhoto(page: Page) {
  const image = getButton(page, 'View photo 1 full screen').locator('img');
  const bytes = await image.evaluate(async ({ src }: HTMLImageElement) => {
    const response = await fetch(src);
    return new Uint8Array(await response.arrayBuffer());
  });
  return Buffer.from(bytes);
}

async function readUploadedPhotos(server: TestServer, userId: string) {
  const files = (await listMediaFiles(server)).filter((file) => file.includes(userId));
  return Promise.all(files.map((file) => readFile(path.join(server.mediaDirectory, file))));
}

function readThumbnailWidths(page: Page) {
  const images = getStepRow(page, 1).locator('img');
  return images.evaluateAll((elements: HTMLImageElement[]) => elements.map((image) => image.naturalWidth));
}

test.beforeEach(({ device, account }) => openNewTask(device, account));

test('acceptance 8: offline photos', async ({ page, device, site, account }) => {
  await device.goOffline();
  await addEntry(device, { photos: [await createPhoto({ hue: 20 }), await createPhoto({ hue: 200 })] });
  await expect(getStepRow(page, 1)).toContainText('2 pending uploads');
  await openStep(page, 1);
  await expect(page.getByRole('radio', { name: /: Waiting to upload$/ })).toHaveCount(2);

  await device.goOnline();

  await expect(page.getByRole('radio', { name: /: Uploaded$/ })).toHaveCount(2);
  expect(await readUploadedPhotos(site.server, account.user.id)).toHaveLength(2);
});

test('a step with one photo takes three taps', async ({ page, device }) => {
  await getButton(page, 'Add entry').click();
  await device.pickPhotos(getButton(page, 'Camera'), [await createPhoto()]);
  await getButton(page, 'Save').click();

  await expect(getStepRow(page, 1)).toContainText('1 uploaded');
});

test('a 4032 × 3024 photo with EXIF orientation 6 is stored upright at 1536 × 2048', async ({
  page,
  device,
}) => {
  await addEntry(device, { photos: [await createPhoto({ orientation: 6 })] });
  await openStep(page, 1);

  const image = sharp(await readStoredPhoto(page));
  const { width, height, orientation } = await image.metadata();
  expect({ width, height, orientation }).toEqual({ width: 1536, height: 2048, orientation: undefined });
  const [red, green] = await image.extract({ left: 1500, top: 30, width: 1, height: 1 }).raw().toBuffer();
  expect(red! - green!, 'the red corner is at the top right').toBeGreaterThan(200);
});

test('a geotagged 800 × 600 photo keeps its size and loses its location', async ({
  page,
  device,
  site,
  account,
}) => {
  const original = await createPhoto({ width: 800, height: 600, hasLocation: true });
  expect((await sharp(original).metadata()).exif).toBeDefined();
  await addEntry(device, { photos: [original] });
  await expect(getStepRow(page, 1)).toContainText('1 uploaded');
  await openStep(page, 1);

  const storedPhoto = await readStoredPhoto(page);
  const { width, height, exif, xmp } = await sharp(storedPhoto).metadata();
  expect({ width, height, exif, xmp }).toEqual({ width: 800, height: 600, exif: undefined, xmp: undefined });
  expect(await readUploadedPhotos(site.server, account.user.id)).toEqual([storedPhoto]);
});

test('a draft is back with its photo after a kill while the camera is open', async ({ page, device }) => {
  await getButton(page, 'Add entry').click();
  await fillEntry(device, { photos: await createSmallPhotos(300) });
  await expect(getButton(page, 'Photo 1 of 1')).toBeVisible();
  await getNoteInput(page).fill('Left-hand thread');
  await Promise.all([page.waitForEvent('filechooser'), getButton(page, 'Camera').click()]);

  await page.reload();
  await reopenTask(page);
  await getButton(page, /^Continue your draft/).click();

  await expect(getNoteInput(page)).toHaveValue('Left-hand thread');
  await expect(getButton(page, 'Photo 1 of 1').locator('img')).toHaveJSProperty('naturalWidth', 300);
});

test('editing a step reorders and removes its photos', async ({ page, device }) => {
  await addEntry(device, { photos: await createSmallPhotos(301, 302, 303) });
  await openStep(page, 1);
  await getButton(page, 'Edit').click();

  await getButton(page, 'Photo 3 of 3').click();
  await getButton(page, 'Move earlier').click();
  await page.getByRole('dialog').getByRole('button', { name: 'Close' }).click();
  await getButton(page, 'Photo 1 of 3').click();
  await getButton(page, 'Remove photo').click();
  await saveEntry(page);
  await getButton(page, 'Back').click();

  await expect.poll(() => readThumbnailWidths(page)).toEqual([303, 302]);
});

test('another device shows the photos of a step', async ({ page, device, account, addDevice }) => {
  await addEntry(device, { photos: await createSmallPhotos(301, 302) });
  await expect(getStepRow(page, 1)).toContainText('2 uploaded');

  const tablet = await addDevice();
  await tablet.openSignedIn(account);
  await reopenTask(tablet.page);

  await expect.poll(() => readThumbnailWidths(tablet.page)).toEqual([301, 302]);
});

test('a thumbnail selects the photo that the gallery shows', async ({ page, device }) => {
  await addEntry(device, { photos: await createSmallPhotos(301, 302, 303, 304) });
  await openStep(page, 1);

  await page.getByRole('radio', { name: /^Photo 4 of 4/ }).click();

  await expect(getButton(page, 'View photo 4 full screen')).toBeInViewport({ ratio: 0.9 });
  await expect(page.getByRole('radio', { name: /^Photo 4 of 4/ })).toBeChecked();
});

test.describe('the full-screen viewer', () => {
  test.beforeEach(async ({ page, device }) => {
    await addEntry(device, { photos: await createSmallPhotos(301, 302) });
    await openStep(page, 1);
    await getButton(page, 'View photo 1 full screen').click();
    await expect(getHeading(page, 'Photo 1 of 2')).toBeVisible();
    await expect(page.locator('img:visible').first()).toBeInViewport();
  });

  test('zooms on a double tap', async ({ page }) => {
    await page.mouse.dblclick(195, 420, { delay: 50 });
    const image = page.locator('img:visible').first();
    await expect.poll(async () => (await image.boundingBox())?.width).toBeGreaterThan(780);
  });

  test('moves to the next photo with its button', async ({ page }) => {
    await getButton(page, 'Next photo').click();
    await expect(getHeading(page, 'Photo 2 of 2')).toBeVisible();
  });

  test('moves to the next photo on a swipe', async ({ page }) => {
    await page.mouse.move(370, 420);
    await page.mouse.down();
    await page.mouse.move(20, 420, { steps: 100 });
    await page.mouse.up();
    await expect(getHeading(page, 'Photo 2 of 2')).toBeVisible();
  });
});
