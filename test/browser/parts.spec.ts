import type { Page } from '@playwright/test';
import {
  addEntry,
  fillEntry,
  getStepRow,
  openNewTask,
  openStep,
  reopenTask,
  saveEntry,
} from './support/entryPages';
import { expect, test } from './support/fixtures';
import {
  dragOnCanvas,
  getCanvasPoint,
  getCenter,
  getMarks,
  submitNewPart,
  tapCanvas,
} from './support/partPages';
import { createPhoto } from './support/photos';
import { getButton, getHeading } from './support/projectPages';

/** The photo is square, so a rotation does not change its scale. */
const PHOTO_SIZE = { width: 800, height: 800 };

/** Returns the pin's distance from the centre of the canvas, to the nearest 5 points. */
async function readPinOffset(page: Page) {
  const center = await getCanvasPoint(page, [0, 0]);
  const { x, y } = await getCenter(getMarks(page, 'pin'));
  return [x - center.x, y - center.y].map((offset) => Math.round(offset / 5) * 5);
}

test('parts, a place and marks survive a reload as a draft and show on the saved step', async ({
  page,
  device,
  account,
}) => {
  await openNewTask(device, account);
  await device.goOffline();
  await getButton(page, 'Add entry').click();
  await fillEntry(device, { note: 'Cover off', photos: [await createPhoto(PHOTO_SIZE)] });
  await getButton(page, 'Parts and place').click();
  await expect(getButton(page, 'Add part')).toBeInViewport({ ratio: 1 });
  await page.getByRole('textbox', { name: 'Place' }).fill('Tray B');

  await getButton(page, 'Photo 1 of 1').click();
  await getButton(page, 'Pins and arrows').click();
  await tapCanvas(page, [0, -110]);
  await submitNewPart(page, { name: 'M8×40 bolt', count: '2', torque: '24,5' });
  await tapCanvas(page, [0, 110]);
  await page.getByRole('radio', { name: 'Arrow' }).click();
  await dragOnCanvas(page, [
    [-150, 0],
    [-20, 20],
  ]);
  await getButton(page, 'Done').click();
  await getButton(page, 'Close').click();
  await getButton(page, /^Keep/).click();
  await expect(getButton(page, 'Add entry')).toBeVisible();

  await page.reload();
  await reopenTask(page);
  await getButton(page, 'Add entry').click();
  await saveEntry(page);
  await expect(getStepRow(page, 1)).toContainText('Tray B');
  await expect(getMarks(page, 'pin')).toHaveCount(2);

  await getButton(page, 'Back').click();
  await getButton(page, 'More actions').click();
  await page.getByText('Parts list').click();
  await expect(getHeading(page, 'Tray B')).toBeVisible();
  await getButton(page, /^2 × M8×40 bolt 24\.5 N·m/).click();
  await expect(getHeading(page, 'Step 1')).toBeVisible();
  await expect(getMarks(page, 'pin')).toHaveCount(2);
  await expect(getMarks(page, 'arrow')).toHaveCount(1);
});

test('a pin on a saved photo follows dragging, rotation and zoom', async ({ page, device, account }) => {
  await openNewTask(device, account);
  await addEntry(device, { note: 'Cover off', photos: [await createPhoto(PHOTO_SIZE)] });
  await openStep(page, 1);
  await getButton(page, 'Pins and arrows').click();
  await tapCanvas(page, [-60, -60]);
  await submitNewPart(page, { name: 'Dowel' });

  await dragOnCanvas(page, [
    [-60, -60],
    [40, -20],
  ]);
  await expect.poll(() => readPinOffset(page)).toEqual([40, -20]);
  await getButton(page, 'Rotate photo').click();
  await expect.poll(() => readPinOffset(page)).toEqual([20, 40]);
  await getButton(page, 'Zoom in').click();
  await expect.poll(() => readPinOffset(page)).toEqual([40, 80]);

  await tapCanvas(page, [40, 80]);
  await getButton(page, 'Remove mark').click();
  await expect(getMarks(page, 'pin')).toHaveCount(0);
  await getButton(page, 'Undo').click();

  await dragOnCanvas(
    page,
    [
      [-170, 0],
      [-20, 0],
    ],
    [
      [170, 0],
      [20, 0],
    ],
  );
  await expect.poll(() => readPinOffset(page)).toEqual([20, 40]);

  await getButton(page, 'Done').click();
  await expect(page.getByText('1 × Dowel')).toBeVisible();
  await expect(getMarks(page, 'pin')).toHaveCount(1);
});
