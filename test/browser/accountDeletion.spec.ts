import type { Page } from '@playwright/test';
import { createHttpAuthApi } from '../../src/services/api/httpAuthApi';
import { addEntry, addTask } from '../support/sampleRecords';
import { dumpRows, listMediaFiles } from '../support/serverState';
import { openTestAccount } from '../support/testAccount';
import { createSyncContext, syncDevices } from '../sync/syncFixture';
import { getTextField, openSettings } from './support/accountPages';
import { expect, test } from './support/fixtures';
import { getButton, getCard } from './support/projectPages';

const ERASED_MESSAGE = 'Your account and its data have been deleted.';

/** Returns the paths in the browser's file store. */
function listLocalFiles(page: Page): Promise<string[]> {
  return page.evaluate(
    () =>
      new Promise((resolve) => {
        const opening = indexedDB.open('benchtag-files');
        opening.onsuccess = () => {
          const request = opening.result.transaction('files').objectStore('files').getAllKeys();
          request.onsuccess = () => resolve(request.result as string[]);
        };
      }),
  );
}

/** Returns the contents of localStorage and of every file in which the browser's SQLite keeps its databases. */
function dumpLocalData(page: Page): Promise<string> {
  return page.evaluate(async () => {
    const contents = [JSON.stringify(localStorage)];
    const handles: any[] = [await navigator.storage.getDirectory()];
    for (const handle of handles) {
      if (handle.kind === 'file') contents.push(await (await handle.getFile()).text());
      else for await (const child of handle.values()) handles.push(child);
    }
    return contents.join('\n');
  });
}

async function expectDeviceErased(page: Page, email: string): Promise<void> {
  await expect(page.getByText(ERASED_MESSAGE)).toBeVisible();
  const localData = await dumpLocalData(page);
  expect([email, 'Coolant pump'].filter((text) => localData.includes(text))).toEqual([]);
  expect(await listLocalFiles(page)).toEqual([]);
}

test.beforeEach(async ({ page, device, site, account }) => {
  const author = await openTestAccount(account.user);
  await addEntry(author, await addTask(author), { photoCount: 1 });
  await syncDevices({
    ...author,
    syncContext: createSyncContext(author, site.server.url, account.accessToken),
  });
  await author.dispose();

  await Promise.all([page.waitForResponse('**/attachments/*'), device.openSignedIn(account)]);
  await expect(getCard(page, 'Coolant pump')).toBeVisible();
  await expect.poll(() => listLocalFiles(page)).not.toEqual([]);
  expect((await dumpLocalData(page)).includes('Coolant pump')).toBe(true);
});

test('deleting the account leaves nothing on the device or the server', async ({ page, site, account }) => {
  await openSettings(page);
  await getButton(page, 'Delete account').click();
  await getTextField(page, 'Type DELETE to confirm').fill('DELETE');
  await getButton(page, 'Delete my account').click();

  await expectDeviceErased(page, account.email);
  const serverData = [...(await dumpRows(site.server)), ...(await listMediaFiles(site.server))];
  expect(serverData.filter((item) => item.includes(account.user.id) || item.includes(account.email))).toEqual(
    [],
  );
});

test.describe('after another device has deleted the account', () => {
  test.beforeEach(async ({ page, site, account }) => {
    await createHttpAuthApi(site.server.url).deleteAccount(account.accessToken);
    await page.reload();
  });

  test('the work can be kept on this device', async ({ page }) => {
    await getButton(page, 'Keep on this device').click();

    await expect(getCard(page, 'Coolant pump')).toBeVisible();
    await openSettings(page);
    await expect(page.getByText('Sync is off')).toBeVisible();
  });

  test('the work can be erased from this device', async ({ page, account }) => {
    await getButton(page, 'Erase from this device').click();
    await getButton(page, 'Erase').click();

    await expectDeviceErased(page, account.email);
  });
});
