import { strFromU8, unzipSync } from 'fflate';
import { createHttpAuthApi } from '../../src/services/api/httpAuthApi';
import { DAY_MS } from '../support/testAccount';
import { openSettings, signOut, submitCredentials } from './support/accountPages';
import type { Device } from './support/device';
import { addEntry, openNewTask, openStep, readShortCode, reopenTask } from './support/entryPages';
import { expect, test } from './support/fixtures';
import { createPhoto } from './support/photos';
import { createProject, getButton } from './support/projectPages';

const DEVICE_BACKUP_LABEL = 'Back up this device’s work';

async function readBackedUpProjects(device: Device) {
  await getButton(device.page, DEVICE_BACKUP_LABEL).click();
  const { bytes } = await device.receiveSharedFile(getButton(device.page, 'Save or share'));
  return JSON.parse(strFromU8(unzipSync(bytes)['records/projects-1.json']));
}

test('a project backed up offline is restored into another account', async ({
  page,
  device,
  site,
  account,
  addDevice,
}) => {
  await openNewTask(device, account);
  await device.goOffline();
  await addEntry(device, { note: 'Cover off', photos: [await createPhoto()] });
  await openStep(page, 1);
  const shortCode = await readShortCode(page);
  await page.reload();
  await getButton(page, 'More actions for Coolant pump').click();
  await getButton(page, 'Import, export and backup').click();
  await getButton(page, 'Back up project').click();
  const file = await device.receiveSharedFile(getButton(page, 'Save or share'));

  const other = await addDevice();
  await other.openSignedIn(await site.server.registerAccount());
  await openSettings(other.page);
  await getButton(other.page, /^Restore a backup/).click();
  await other.pickFile(getButton(other.page, 'Choose file'), {
    fileName: 'cut.zip',
    bytes: file.bytes.subarray(0, 500),
  });
  await expect(other.page.getByText('“cut.zip” is damaged or incomplete')).toBeVisible();
  await other.pickFile(getButton(other.page, 'Choose another file'), file);
  await expect(other.page.getByText('Add 1')).toHaveCount(4);
  await Promise.all([other.page.waitForResponse('**/attachments'), getButton(other.page, 'Restore').click()]);

  await reopenTask(other.page);
  await openStep(other.page, 1);
  expect(await readShortCode(other.page)).toBe(shortCode);
});

test.describe('without access to the account', () => {
  test.beforeEach(async ({ page, device, account }) => {
    await device.openSignedIn(account);
    await createProject(page, 'Lathe');
  });

  test('the work of an account that was deleted elsewhere can be backed up', async ({
    page,
    device,
    site,
    account,
  }) => {
    await createHttpAuthApi(site.server.url).deleteAccount(account.accessToken);
    await page.reload();

    expect(await readBackedUpProjects(device)).toMatchObject([{ name: 'Lathe' }]);
  });

  test('Sign-in offers a backup after an expired session, but not after signing out', async ({
    page,
    device,
    site,
    account,
  }) => {
    site.server.clock.advance(181 * DAY_MS);
    await page.reload();
    expect(await readBackedUpProjects(device)).toMatchObject([{ name: 'Lathe' }]);

    await page.getByRole('dialog').getByRole('button', { name: 'Close' }).click();
    await submitCredentials(page, account);
    await signOut(page);
    await expect(getButton(page, DEVICE_BACKUP_LABEL)).toBeHidden();
  });
});
