import { randomUUID } from 'node:crypto';
import { submitCredentials } from './support/accountPages';
import { addEntry, openStep, readShortCode } from './support/entryPages';
import { expect, test } from './support/fixtures';
import { exportLabel, openScanner } from './support/labelPages';
import { createPhoto } from './support/photos';
import { createProject, createTask, getButton, getCard, getHeading } from './support/projectPages';

const NOTE = 'Cover off. The two long bolts sit at 12 and 6 o’clock.';

test.use({ isFirstLaunch: true });

test('main job', async ({ page, device, camera }) => {
  const getVisibleText = (text: string) => page.getByText(text, { exact: true }).filter({ visible: true });

  await test.step('create an account', async () => {
    await page.goto('/');
    await getButton(page, 'Get started').click();
    await submitCredentials(
      page,
      { email: `${randomUUID()}@example.com`, password: 'torque wrench 42' },
      'Create account',
    );
    await expect(getHeading(page, 'No projects yet')).toBeVisible();
  });

  await test.step('create a project and a task, and start the timer', async () => {
    await createProject(page, 'Coolant pump overhaul');
    await createTask(page, 'Remove impeller');
    await getButton(page, 'Start timer').click();
    await expect(getButton(page, 'Stop timer')).toBeVisible();
  });

  await test.step('add a step with two camera-sized photos and a tag', async () => {
    const photos = await Promise.all([20, 200].map((hue) => createPhoto({ hue })));
    await addEntry(device, { note: NOTE, photos, tags: ['screws'] });
  });

  await test.step('reload and find it all', async () => {
    await page.reload();
    await getCard(page, 'Coolant pump overhaul').click();
    await getCard(page, 'Remove impeller').click();
    await expect(getButton(page, 'Stop timer')).toBeVisible();
    await openStep(page, 1);
    await expect(getVisibleText(NOTE)).toBeVisible();
    await expect(getVisibleText('screws')).toBeVisible();
    for (const photoNumber of [1, 2]) {
      const image = getButton(page, `View photo ${photoNumber} full screen`).locator('img').last();
      await expect(image).toHaveJSProperty('naturalWidth', 2048);
    }
  });

  await test.step('export the label, scan that image and land on the step', async () => {
    const shortCode = await readShortCode(page);
    const label = await exportLabel(device);
    await openScanner(page, 3);
    await expect(getVisibleText('Point at a label')).toBeVisible();
    await camera.showImage(label);
    await expect(getVisibleText(NOTE)).toBeVisible();
    expect(await readShortCode(page)).toBe(shortCode);
  });
});
