import { expect, type Locator, type Page } from '@playwright/test';
import type { Credentials } from '../../../protocol/auth';
import type { Device } from './device';
import { createProject, createTask, getButton, getCard, getHeading } from './projectPages';

const PROJECT_NAME = 'Coolant pump';
const TASK_TITLE = 'Remove impeller';

interface EntryOptions {
  note?: string;
  /** Picked from the library. */
  photos?: Buffer[];
  tags?: string[];
}

export function getNoteInput(page: Page): Locator {
  return page.getByRole('textbox', { name: 'Note', exact: true });
}

export function getTagInput(page: Page): Locator {
  return page.getByRole('textbox', { name: 'Tags', exact: true });
}

/** The step's row in the timeline of Task detail. */
export function getStepRow(page: Page, stepNumber: number | string): Locator {
  return getButton(page, new RegExp(`^Step ${stepNumber},`));
}

/** Fills in the open editor without saving. */
export async function fillEntry(
  device: Device,
  { note, photos = [], tags = [] }: EntryOptions,
): Promise<void> {
  const { page } = device;
  if (photos.length > 0) await device.pickPhotos(getButton(page, 'Library'), photos);
  if (note !== undefined) await getNoteInput(page).fill(note);
  for (const tag of tags) {
    await getTagInput(page).fill(tag);
    await getTagInput(page).press('Enter');
  }
}

/** Saves the open editor and waits for it to close. */
export async function saveEntry(page: Page): Promise<void> {
  await getButton(page, 'Save').click();
  // Saving waits for camera-sized photos to be resized, which is slow on a busy machine.
  await expect(getNoteInput(page)).toBeHidden({ timeout: 60_000 });
}

/** Starts and ends on Task detail. */
export async function addEntry(device: Device, options: EntryOptions): Promise<void> {
  await getButton(device.page, 'Add entry').click();
  await fillEntry(device, options);
  await saveEntry(device.page);
}

/** Starts on Task detail and ends on Entry detail. */
export async function openStep(page: Page, stepNumber: number | string): Promise<void> {
  await getStepRow(page, stepNumber).click();
  await expect(getHeading(page, `Step ${stepNumber}`)).toBeVisible();
}

/** Returns the code that Entry detail shows, such as "7K3M 9QXD". */
export async function readShortCode(page: Page): Promise<string> {
  return getButton(page, /^Copy code /)
    .getByText(/^\w{4} \w{4}$/)
    .innerText();
}

/** Starts on Entry detail and ends on the screen under it. */
export async function deleteOpenStep(page: Page): Promise<void> {
  await getButton(page, 'Delete').click();
  await page.getByRole('dialog').getByRole('button', { name: 'Delete', exact: true }).click();
  await expect(getButton(page, 'Undo')).toBeVisible();
}

/** Signs in, creates "Coolant pump" with the task "Remove impeller", and ends on Task detail. */
export async function openNewTask(device: Device, account: Credentials): Promise<void> {
  await device.openSignedIn(account);
  await createProject(device.page, PROJECT_NAME);
  await createTask(device.page, TASK_TITLE);
}

/** Starts on Projects and ends on the task that `openNewTask` created. */
export async function reopenTask(page: Page): Promise<void> {
  await getCard(page, PROJECT_NAME).click();
  await getCard(page, TASK_TITLE).click();
}
