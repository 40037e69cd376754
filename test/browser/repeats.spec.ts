import type { Page } from '@playwright/test';
import { addEntry, getStepRow } from './support/entryPages';
import { expect, test } from './support/fixtures';
import { createProject, createTask, getButton, getCard, getHeading } from './support/projectPages';

test.beforeEach(async ({ page, device, account }) => {
  await device.openSignedIn(account);
  await device.goOffline();
  await createProject(page, 'Generator');
  await createTask(page, 'Oil change');
  await addEntry(device, { note: 'Drain plug is 17 mm' });
});

async function submitReading(page: Page, value: string) {
  await getButton(page, /^Meter /).click();
  await page.getByRole('textbox', { name: 'New reading' }).fill(value);
  await getButton(page, 'Save').click();
}

async function completeOpenTask(page: Page) {
  await getButton(page, /^Status: /).click();
  await page.getByRole('radio', { name: 'Done' }).click();
}

test('a task repeats by date and meter, and links to its last steps', async ({ page }) => {
  await getButton(page, 'Edit').click();
  await page.getByRole('switch', { name: 'Repeat' }).click();
  await page.getByRole('radio', { name: 'Both' }).click();
  await page.getByRole('textbox', { name: 'Interval', exact: true }).fill('6');
  await page.getByRole('textbox', { name: 'Meter interval' }).fill('250');
  await getButton(page, 'Save').click();
  await expect(page.getByText('Add a meter reading first')).toBeVisible();
  await submitReading(page, '1,000');
  await expect(getButton(page, /^Meter 1,000/)).toBeVisible();
  await expect(page.getByText('Add a meter reading first')).toBeHidden();
  await getButton(page, 'Save').click();
  await getButton(page, 'Back').click();

  await submitReading(page, '12600');
  await submitReading(page, '1260,5');
  await getButton(page, 'Save anyway').click();
  await expect(getCard(page, 'Oil change')).toContainText('Overdue · 1,250 h');
  await expect(getCard(page, 'Oil change')).toContainText('Every 6 months or 250 h');

  await getCard(page, 'Oil change').click();
  await completeOpenTask(page);
  await getButton(page, /^Next time/).click();
  await expect(page.getByText('Due at 1,500 h').filter({ visible: true })).toBeVisible();
  await getButton(page, /^Last time 1 step/).click();
  await expect(getStepRow(page, 1)).toContainText('Drain plug is 17 mm');
});

test('a job done again has fresh tasks that link to the earlier steps', async ({ page }) => {
  await completeOpenTask(page);
  await getButton(page, 'Back').click();
  await getButton(page, 'More actions').click();
  await getButton(page, 'Do this job again').click();
  await page.getByRole('textbox', { name: 'Name' }).fill('Second generator');
  await getButton(page, 'Save').click();

  await expect(getHeading(page, 'Second generator')).toBeVisible();
  await expect(page.getByText('1 task · 0 steps')).toBeVisible();
  await expect(getCard(page, 'Oil change')).toContainText('To do');
  await getCard(page, 'Oil change').click();
  await getButton(page, /^Last time 1 step/).click();
  await expect(getStepRow(page, 1)).toContainText('Drain plug is 17 mm');
});
