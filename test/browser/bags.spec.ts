import sharp from 'sharp';
import { addBaggedStep, printBlankLabels } from './support/bagPages';
import { expect, test } from './support/fixtures';
import { openScanner } from './support/labelPages';
import { createProject, createTask, getButton, getHeading } from './support/projectPages';

let labels: Buffer[];

test.beforeEach(async ({ page, device, account }) => {
  await device.openSignedIn(account);
  await expect(getHeading(page, 'Projects')).toBeVisible();
  await device.goOffline();
  labels = await printBlankLabels(device);
  await createProject(page, 'Coolant pump');
  await createTask(page, 'Remove impeller');
});

test('a blank label asks for its task, and a second bag joins the step', async ({ page, camera }) => {
  await getButton(page, /^Start/).click();
  await getButton(page, 'Back').click();
  await createTask(page, 'Inspect bearings');
  await openScanner(page, 2);
  await camera.showImage(labels[0]);
  const firstChoice = getButton(page, /Coolant pump$/).first();
  await expect(firstChoice).toContainText('Remove impeller');
  await firstChoice.click();

  await camera.showImage(labels[1]);
  await expect(getHeading(page, 'New step')).toBeVisible();
  await getButton(page, 'Scan a label').click();
  await expect(getButton(page, /^Remove bag/)).toHaveCount(2);
  await getButton(page, 'Save').click();
  await expect(getHeading(page, 'Remove impeller')).toBeVisible();

  await openScanner(page, 1);
  await expect(getHeading(page, 'Step 1')).toBeVisible();
  await expect(getButton(page, /^Remove bag/)).toHaveCount(2);
});

test('a batch shows which bag is missing, and moves to a place', async ({ page, camera }) => {
  for (const [index, note] of ['Cover bolts', 'Impeller nut', 'Wear ring'].entries()) {
    await addBaggedStep(page, camera, labels[index], note);
  }
  await openScanner(page, 2);
  await page.getByRole('switch', { name: 'Batch' }).click();
  await camera.showImage(labels[0]);
  await expect(page.getByText('1 bag', { exact: true })).toBeVisible();
  await camera.showImage(labels[2]);
  await expect(page.getByText('2 bags', { exact: true })).toBeVisible();
  await camera.removeImage();

  await getButton(page, 'Continue').click();
  await getButton(page, /^Check for missing bags/).click();
  await expect(page.getByText('2 of 3 found')).toBeVisible();
  await expect(getButton(page, /Remove impeller/).first()).toContainText('Impeller nut');
  await getButton(page, 'Scan bags').click();
  await camera.showImage(labels[1]);
  await expect(page.getByText('3 of 3 found')).toBeVisible();
  await camera.removeImage();
  await getButton(page, 'Done').click();
  await getButton(page, 'Back').click();

  await getButton(page, 'Continue').click();
  await getButton(page, 'Move to a place').click();
  await page.getByRole('textbox').fill('Tray B');
  await getButton(page, 'Move 2 bags').click();
  await expect(page.getByText('2 bags moved to Tray B')).toBeVisible();
  await page.getByRole('switch', { name: 'Batch' }).click();
  await camera.showImage(labels[0]);
  await expect(getHeading(page, 'Step 1')).toBeVisible();
  await expect(page.getByText('Tray B', { exact: true })).toBeVisible();
});

test('of three labels in view, the one in the frame opens', async ({ page, camera }) => {
  await addBaggedStep(page, camera, labels[1], 'Cover bolts');
  const { height } = await sharp(labels[0]).metadata();
  const codes = await Promise.all(
    labels
      .slice(0, 3)
      .map((label) => sharp(label).extract({ left: 0, top: 0, width: height, height }).toBuffer()),
  );
  await camera.showImage(
    await sharp(codes, { join: { across: 1 } })
      .png()
      .toBuffer(),
  );
  await openScanner(page, 2);
  await expect(getHeading(page, 'Step 1')).toBeVisible();
});

test('a photo of a label opens its step without the camera', async ({ page, device, camera }) => {
  await addBaggedStep(page, camera, labels[0], 'Cover bolts');
  await device.denyCamera();
  await openScanner(page, 2);
  await expect(getHeading(page, 'Camera access is off')).toBeVisible();
  await device.pickPhotos(getButton(page, 'Read from a photo'), [await sharp(labels[0]).jpeg().toBuffer()]);
  await expect(getHeading(page, 'Step 1')).toBeVisible();
});
