import type { Page } from '@playwright/test';
import { getTextField, openSettings } from './support/accountPages';
import { expect, test } from './support/fixtures';
import { getButton, getHeading } from './support/projectPages';

async function leaveAndReturn(page: Page): Promise<void> {
  for (const visibilityState of ['hidden', 'visible']) {
    await page.evaluate((value) => {
      Object.defineProperty(document, 'visibilityState', { value, configurable: true });
      document.dispatchEvent(new Event('visibilitychange'));
    }, visibilityState);
  }
}

test('the lock keeps typed text, and both privacy switches survive a restart', async ({
  page,
  device,
  account,
}) => {
  const lockSwitch = page.getByRole('switch', { name: 'App lock' });
  const crashReportSwitch = page.getByRole('switch', { name: 'Send crash reports' });
  const textField = getTextField(page, 'Type DELETE to confirm');

  async function lockAndUnlock(triggerLock: () => Promise<unknown>) {
    await device.setSwitch('authentication', 'rejected');
    await triggerLock();
    await expect(getHeading(page, 'Benchtag is locked')).toBeVisible();
    await expect(page.getByRole('button')).toHaveCount(1);
    await device.setSwitch('authentication', 'authenticated');
    await getButton(page, 'Unlock').click();
  }

  await device.openSignedIn(account);
  await openSettings(page);
  await lockSwitch.click();
  await crashReportSwitch.click();

  await lockAndUnlock(() => page.reload());
  await openSettings(page);
  await expect(lockSwitch).toBeChecked();
  await expect(crashReportSwitch).not.toBeChecked();

  await getButton(page, 'Delete account').click();
  await textField.fill('DEL');
  await lockAndUnlock(() => leaveAndReturn(page));
  await expect(textField).toHaveValue('DEL');
});
