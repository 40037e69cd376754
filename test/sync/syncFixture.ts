import { createHttpStorageApi } from '../../src/services/api/httpStorageApi';
import { commitPendingDeletion } from '../../src/services/deletion/deleteRecords';
import { deleteWithUndo } from '../../src/services/deletion/undoableDeletion';
import { processPhotoQueue, verifyUploads } from '../../src/sync/photos/photoQueue';
import { syncRecords } from '../../src/sync/records/syncRecords';
import { createManualClock, openTestAccount, type TestAccount } from '../support/testAccount';
import { startTestServer, type TestServer } from '../support/testServer';

export type TestDevice = TestAccount & { syncContext: ReturnType<typeof createSyncContext> };

export function createSyncContext(account: TestAccount, serverUrl: string, accessToken: string) {
  const listeners = new Set<(isOnline: boolean) => void>();
  let isOnline = true;
  return {
    account,
    storage: createHttpStorageApi(serverUrl, account.files),
    authorize: <Result>(request: (token: string) => Promise<Result>) => request(accessToken),
    network: {
      isOnline: async () => isOnline,
      subscribe(listener: (isOnline: boolean) => void) {
        listeners.add(listener);
        return () => listeners.delete(listener);
      },
      setOnline(value: boolean) {
        isOnline = value;
        listeners.forEach((listener) => listener(value));
      },
    },
  };
}

/** Registers Jest hooks that give each test a new account on the real server. All clocks follow `clock`. */
export function setUpSyncFixture() {
  const clock = createManualClock();
  const devices: TestDevice[] = [];
  const fixture = {
    clock,
    server: undefined as unknown as TestServer,
    session: undefined as unknown as Awaited<ReturnType<TestServer['registerAccount']>>,
    async addDevice({ clockOffsetMs = 0 } = {}): Promise<TestDevice> {
      const deviceClock = {
        now: () => clock.now() + clockOffsetMs,
        advance(durationMs: number) {
          clockOffsetMs += durationMs;
        },
      };
      const account = await openTestAccount(fixture.session.user, deviceClock);
      const syncContext = createSyncContext(account, fixture.server.url, fixture.session.accessToken);
      devices.push({ ...account, syncContext });
      return { ...account, syncContext };
    },
  };

  beforeAll(async () => {
    fixture.server = await startTestServer({ clock });
  });
  beforeEach(async () => {
    fixture.session = await fixture.server.registerAccount();
  });
  afterEach(() => Promise.all(devices.splice(0).map((device) => device.dispose())));
  afterAll(() => fixture.server.stop());
  return fixture;
}

/** Syncs the records and uploads of each device, in the given order. */
export async function syncDevices(...devices: TestDevice[]) {
  for (const { syncContext } of devices) {
    await syncRecords(syncContext);
    await verifyUploads(syncContext);
    await processPhotoQueue(syncContext);
    await syncRecords(syncContext);
  }
}

export async function deletePermanently(
  device: TestDevice,
  table: 'projects' | 'tasks' | 'entries',
  id: string,
) {
  await deleteWithUndo(device, table, id);
  await device.database.write(commitPendingDeletion);
}
