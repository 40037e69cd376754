import type { Page } from '@playwright/test';
import type { Credentials } from '../../../protocol/auth';
import type { Device } from './device';
import { addEntry, openStep } from './entryPages';
import { createProject, createTask, getButton } from './projectPages';

/** Signs in, creates a project, a task and step 1, and ends on Entry detail. */
export async function createFirstStep(
  device: Device,
  account: Credentials,
  { projectName = 'Coolant pump', note = 'Cover off', photos = [] as Buffer[] } = {},
): Promise<void> {
  await device.openSignedIn(account);
  await createProject(device.page, projectName);
  await createTask(device.page, 'Remove impeller');
  await addEntry(device, { note, photos });
  await openStep(device.page, 1);
}

/** Starts and ends on Entry detail. Returns the PNG that Share image exports. */
export async function exportLabel(device: Device): Promise<Buffer> {
  await getButton(device.page, 'QR label').click();
  const { bytes } = await device.receiveSharedFile(getButton(device.page, 'Share image'));
  await getButton(device.page, 'Back').click();
  return bytes;
}

/** Goes back `backCount` screens to Projects, and opens the scanner from there. */
export async function openScanner(page: Page, backCount = 0): Promise<void> {
  for (let index = 0; index < backCount; index++) await getButton(page, 'Back').click();
  await getButton(page, 'Scan').click();
}
