import {
  addEntry,
  deleteOpenStep,
  fillEntry,
  getNoteInput,
  getStepRow,
  getTagInput,
  openNewTask,
  openStep,
  readShortCode,
  reopenTask,
  saveEntry,
} from './support/entryPages';
import { expect, test } from './support/fixtures';
import { getButton, getHeading } from './support/projectPages';

test.beforeEach(({ device, account }) => openNewTask(device, account));

test('acceptance 7: step numbers', async ({ page, device }) => {
  for (const note of ['Cover', 'Seal', 'Nut']) await addEntry(device, { note });
  await openStep(page, 3);
  await deleteOpenStep(page);

  await addEntry(device, { note: 'Impeller' });

  await expect(getStepRow(page, 4)).toContainText('Impeller');
  await expect(getStepRow(page, 3)).toBeHidden();
});

test('Undo brings a deleted step back with its code', async ({ page, device }) => {
  await addEntry(device, { note: 'Cover', tags: ['screws'] });
  await openStep(page, 1);
  const code = await readShortCode(page);
  await deleteOpenStep(page);
  await expect(getHeading(page, 'No steps yet')).toBeVisible();

  await getButton(page, 'Undo').click();

  await expect(getStepRow(page, 1)).toContainText(code);
});

test('the timeline scrolls to the last of several steps logged with "Save and next"', async ({
  page,
  device,
}) => {
  await getButton(page, 'Add entry').click();
  for (let number = 1; number < 14; number += 1) {
    await fillEntry(device, { note: `Bolt ${number}` });
    await getButton(page, 'Save and next').click();
    await expect(getNoteInput(page)).toBeEmpty();
  }
  await fillEntry(device, { note: 'Last bolt' });
  await saveEntry(page);

  await expect(getStepRow(page, 14)).toBeInViewport({ ratio: 0.9 });
});

test('the short code is copied to the clipboard', async ({ page, device }) => {
  await addEntry(device, { note: 'Cover' });
  await openStep(page, 1);

  await getButton(page, /^Copy code /).click();

  await expect(page.getByText('Code copied')).toBeVisible();
  expect(await page.evaluate(() => navigator.clipboard.readText())).toBe(await readShortCode(page));
});

test('the breadcrumb returns to the open task without adding to the stack', async ({ page, device }) => {
  await addEntry(device, { note: 'Cover' });
  await openStep(page, 1);

  await getButton(page, 'Open task Remove impeller').click();

  await expect(getHeading(page, 'Remove impeller')).toBeVisible();
  await getButton(page, 'Back').click();
  await expect(getHeading(page, 'Coolant pump')).toBeVisible();
});

test('renaming a tag onto another merges the two on every step', async ({ page, device }) => {
  await addEntry(device, { note: 'Cover', tags: ['screws'] });
  await getButton(page, 'Add entry').click();
  await getTagInput(page).fill('scerws');
  await saveEntry(page);
  await page.reload();
  await getButton(page, /^Settings/).click();
  await getButton(page, /^Tags/).click();

  await getButton(page, 'scerws 1 step').click();
  await page.getByRole('textbox', { name: 'Name' }).fill('Screws');
  await getButton(page, 'Save').click();
  await getButton(page, 'Merge').click();

  await expect(getButton(page, 'screws 2 steps')).toBeVisible();
  await page.reload();
  await reopenTask(page);
  await expect(getStepRow(page, 2)).toContainText('screws');
});
