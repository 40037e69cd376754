import { expect, type Locator, type Page } from '@playwright/test';
import { millisecondsInDay } from 'date-fns/constants';
import { escapeRegExp } from 'es-toolkit';

interface TaskOptions {
  status?: 'To do' | 'In progress' | 'Blocked' | 'Done';
  priority?: 'Low' | 'Medium' | 'High' | 'Critical';
  /** `YYYY-MM-DD`. */
  dueDate?: string;
}

/** A string matches the whole accessible name. Screens under the top one are hidden, so they never match. */
export function getButton(page: Page, name: string | RegExp): Locator {
  return page.getByRole('button', { name, exact: true });
}

export function getHeading(page: Page, name: string): Locator {
  return page.getByRole('heading', { name, exact: true });
}

/** The card of a project or task, which opens its detail. */
export function getCard(page: Page, title: string): Locator {
  return page.getByRole('button', { name: new RegExp(`^${escapeRegExp(title)} `) });
}

/** Opens the date or time field `label`, enters `YYYY-MM-DD` or `HH:mm`, and closes it. */
export async function pickValue(page: Page, label: string, value: string): Promise<void> {
  const field = getButton(page, new RegExp(`^${label}: `));
  await field.click();
  await page.getByLabel(label, { exact: true }).fill(value);
  await field.click();
}

/** Starts on Projects and ends on the new project's detail. */
export async function createProject(page: Page, name: string): Promise<void> {
  await getButton(page, 'Add project').click();
  await page.getByRole('textbox', { name: 'Name' }).fill(name);
  await getButton(page, 'Save').click();
  await expect(getHeading(page, name)).toBeVisible();
}

/** Starts on Project detail and ends on the new task's detail. */
export async function createTask(page: Page, title: string, options: TaskOptions = {}): Promise<void> {
  await getButton(page, 'Add task').click();
  await page.getByRole('textbox', { name: 'Title' }).fill(title);
  if (options.status) await page.getByRole('radio', { name: options.status }).click();
  if (options.priority) await page.getByRole('radio', { name: options.priority }).click();
  if (options.dueDate) await pickValue(page, 'Due date', options.dueDate);
  await getButton(page, 'Save').click();
  await expect(getHeading(page, title)).toBeVisible();
}

/** Starts and ends on Project detail. */
export async function addTaskToList(page: Page, title: string, options?: TaskOptions): Promise<void> {
  await createTask(page, title, options);
  await getButton(page, 'Back').click();
}

/** Starts on Task detail. `start` and `end` are `YYYY-MM-DD HH:mm`. */
export async function submitManualTime(page: Page, start: string, end: string): Promise<void> {
  await getButton(page, 'Add manual time').click();
  await pickValue(page, 'Start date', start.slice(0, 10));
  await pickValue(page, 'Start time', start.slice(11));
  await pickValue(page, 'End date', end.slice(0, 10));
  await pickValue(page, 'End time', end.slice(11));
  await getButton(page, 'Save').click();
}

/** The browser's default time zone in these tests is UTC. */
export function getUtcDay(dayOffset: number): string {
  return new Date(Date.now() + dayOffset * millisecondsInDay).toISOString().slice(0, 10);
}
