import type { Locator, Page } from '@playwright/test';
import type { Device } from './support/device';
import { addEntry } from './support/entryPages';
import { expect, test } from './support/fixtures';
import {
  addTaskToList,
  createProject,
  createTask,
  getButton,
  getCard,
  getUtcDay,
} from './support/projectPages';

const DARK_THEME_RED = 'rgb(255, 114, 120)';

test.beforeEach(async ({ page, device, account }) => {
  await device.openSignedIn(account);
  await createProject(page, 'Coolant pump');
});

async function addTaskWithTaggedEntry(device: Device, title: string, tagName: string) {
  await createTask(device.page, title);
  await addEntry(device, { tags: [tagName] });
  await getButton(device.page, 'Back').click();
}

async function getCenter(locator: Locator) {
  const { x, y, width, height } = (await locator.boundingBox())!;
  return { x: x + width / 2, y: y + height / 2 };
}

async function dragByTouch(page: Page, source: Locator, target: Locator) {
  const start = await getCenter(source);
  const end = await getCenter(target);
  const client = await page.context().newCDPSession(page);
  const stepCount = 20;
  await client.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: [start] });
  // The list disables its cells once a row is lifted.
  await expect(target).toHaveCSS('pointer-events', 'none');
  for (let step = 1; step <= stepCount; step++) {
    const point = { x: start.x, y: start.y + ((end.y - start.y) * step) / stepCount };
    await client.send('Input.dispatchTouchEvent', { type: 'touchMove', touchPoints: [point] });
  }
  await client.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}

test('acceptance 5: done', async ({ page }) => {
  const progressBar = page.getByRole('progressbar', { name: 'Progress' });
  await createTask(page, 'Remove impeller');
  await getButton(page, 'Edit').click();
  for (let count = 0; count < 4; count++) await getButton(page, 'Increase Progress').click();
  await getButton(page, 'Save').click();
  await getButton(page, 'Start timer').click();
  await expect(progressBar).toHaveAttribute('aria-valuenow', '40');

  await getButton(page, 'Status: In progress').click();
  await page.getByRole('radio', { name: 'Done' }).click();

  await expect(progressBar).toHaveAttribute('aria-valuenow', '100');
  await expect(page.getByText(/^Completed \d/)).toBeVisible();
  await getButton(page, '1 session').click();
  await expect(getButton(page, / – .* Timer /)).toBeVisible();
});

test('acceptance 6: overdue', async ({ page }) => {
  await addTaskToList(page, 'Order shaft seal', { dueDate: getUtcDay(-1) });
  await addTaskToList(page, 'Inspect bearings', { dueDate: getUtcDay(1) });

  await getButton(page, 'Due').click();
  await page.getByRole('radio', { name: 'Overdue' }).click();

  await expect(getCard(page, 'Order shaft seal').getByText(/^Overdue · \d/)).toHaveCSS(
    'color',
    DARK_THEME_RED,
  );
  await expect(getCard(page, 'Inspect bearings')).toBeHidden();
});

test('acceptance 12: tag filter', async ({ page, device }) => {
  await addTaskWithTaggedEntry(device, 'Remove cover', 'screws');
  await addTaskWithTaggedEntry(device, 'Unplug sensor', 'cable');

  await getButton(page, 'Tag').click();
  await page.getByRole('checkbox', { name: 'screws' }).click();
  await getButton(page, 'Done').click();

  await expect(getCard(page, 'Remove cover')).toBeVisible();
  await expect(getCard(page, 'Unplug sensor')).toBeHidden();
});

test('the second tap of a double tap on Add task misses Save in the form', async ({ page }) => {
  const addButton = getButton(page, 'Add task');

  // One script, so that the hit test runs in the form's first frame.
  const hitButtonText = await addButton.evaluate(
    async (button: HTMLElement, { x, y }) => {
      button.click();
      while (button.checkVisibility()) await new Promise(requestAnimationFrame);
      return document.elementFromPoint(x, y)!.closest('button')?.textContent;
    },
    await getCenter(addButton),
  );

  expect(hitButtonText).toBeUndefined();
  await getButton(page, 'Save').click();
  await expect(page.getByRole('alert')).toContainText('Title is required');
});

test('a dragged task keeps its new position after a restart', async ({ page }) => {
  const rows = getButton(page, / Medium To do$/);
  for (const title of ['Drain', 'Open', 'Clean']) await addTaskToList(page, title);
  await page.getByRole('radio', { name: 'Manual' }).click();

  await dragByTouch(page, getButton(page, 'Reorder Drain'), getButton(page, 'Reorder Clean'));
  await expect(rows).toHaveText([/^Open/, /^Clean/, /^Drain/]);
  // Writes are serial, so the order is stored once a later task is.
  await createTask(page, 'Refill');

  await page.reload();
  await getCard(page, 'Coolant pump').click();
  await page.getByRole('radio', { name: 'Manual' }).click();
  await expect(rows).toHaveText([/^Open/, /^Clean/, /^Drain/, /^Refill/]);
});
