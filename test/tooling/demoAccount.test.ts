import { uniq } from 'es-toolkit';
import { DEMO_LOGIN } from '../../dev/demo/demoLogin';
import { seedDemoAccount } from '../../dev/demo/seedDemoAccount';
import { TASK_STATUSES } from '../../protocol/records/tables';
import { NetworkError } from '../../src/services/api/errors';
import { createHttpAuthApi } from '../../src/services/api/httpAuthApi';
import { findReassembly } from '../../src/services/reassembly/reassemblyQueries';
import { syncRecords } from '../../src/sync/records/syncRecords';
import { readRows } from '../support/sampleRecords';
import { openTestAccount } from '../support/testAccount';
import { startTestServer } from '../support/testServer';
import { createSyncContext } from '../sync/syncFixture';

const SEEDING_TIMEOUT_MS = 120_000;

let server, session, account, syncContext;

/** Seeds with a connection that fails at the first push, before or after the server has received it. */
async function seedUntilPush({ isDelivered }) {
  const realFetch = fetch;
  const fetchSpy = jest.spyOn(globalThis, 'fetch').mockImplementation(async (url, options) => {
    const isPush = String(url).endsWith('/sync/changes') && options?.method === 'POST';
    if (!isPush) return realFetch(url, options);
    if (isDelivered) await realFetch(url, options);
    throw new Error('Connection lost');
  });
  await expect(seedDemoAccount(server.url)).rejects.toThrow(NetworkError);
  fetchSpy.mockRestore();
}

describe('after two interrupted starts and a complete one', () => {
  beforeAll(async () => {
    server = await startTestServer();
    await seedUntilPush({ isDelivered: false });
    await seedUntilPush({ isDelivered: true });
    await seedDemoAccount(server.url);

    session = await createHttpAuthApi(server.url).login(DEMO_LOGIN);
    account = await openTestAccount(session.user);
    syncContext = createSyncContext(account, server.url, session.accessToken);
    await syncRecords(syncContext);
  }, SEEDING_TIMEOUT_MS);

  afterAll(async () => {
    await account?.dispose();
    await server.stop();
  });

  test('each job exists once', async () => {
    const names = (await readRows(account, 'projects')).map((project) => project.name);
    expect(names.sort()).toEqual(['Coolant pump overhaul', 'Laptop hinge repair', 'Lathe gearbox']);
  });

  test('the server has a photo for every step', async () => {
    const photoIds = (await readRows(account, 'attachments')).map((photo) => photo.id);
    expect(photoIds).toHaveLength((await readRows(account, 'entries')).length);
    expect(await syncContext.storage.findMissingAttachments(session.accessToken, photoIds)).toEqual([]);
  });

  test('there are tasks in every status', async () => {
    const statuses = (await readRows(account, 'tasks')).map((task) => task.status);
    expect(uniq(statuses).sort()).toEqual([...TASK_STATUSES].sort());
  });

  test('the pump is half reassembled', async () => {
    const pump = (await readRows(account, 'projects')).find(({ name }) => name === 'Coolant pump overhaul');
    const { steps } = (await findReassembly(account, { projectId: pump!.id }))!;
    expect(steps.filter((step) => step.status === 'refitted')).toHaveLength(4);
    expect(steps).toHaveLength(8);
  });

  test('some labels are still blank', async () => {
    const labels = await readRows(account, 'preprintedLabels');
    expect(labels.length).toBeGreaterThan((await readRows(account, 'labelClaims')).length);
  });
});
