import { createManualClock, openTestAccount } from '../../support/testAccount';
import type { TestAccount } from '../../support/testServer';
import { createSyncContext, syncDevices, type TestDevice } from '../../sync/syncFixture';
import type { TestSite } from './testSite';

/** Runs `callback` on another device of the account, and syncs that device before and after it. */
export async function runOnOtherDevice<Result>(
  { site, account }: { site: TestSite; account: TestAccount },
  callback: (device: TestDevice) => Promise<Result>,
): Promise<Result> {
  const localAccount = await openTestAccount(account.user, createManualClock(new Date().toISOString()));
  const syncContext = createSyncContext(localAccount, site.server.url, account.accessToken);
  const device = { ...localAccount, syncContext };
  try {
    await syncDevices(device);
    const result = await callback(device);
    await syncDevices(device);
    return result;
  } finally {
    await device.dispose();
  }
}
