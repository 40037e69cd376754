import { retry } from 'es-toolkit';
import { NetworkError } from '../../src/services/api/errors';
import { createSyncEngine, type SyncEngine } from '../../src/sync/createSyncEngine';
import { getSyncSummary } from '../../src/sync/syncSummary';
import { addEntry, addProject, addTask, listPhotoFileNames, readRows } from '../support/sampleRecords';
import { setUpSyncFixture, syncDevices, type TestDevice } from './syncFixture';

let phone: TestDevice, tablet: TestDevice, engine: SyncEngine;

afterEach(() => engine.stop());
const fixture = setUpSyncFixture();

beforeEach(async () => {
  phone = await fixture.addDevice();
  tablet = await fixture.addDevice();
  engine = createSyncEngine(phone.syncContext);
});

function waitUntil(assertion: () => Promise<void>) {
  return retry(assertion, { retries: 400, delay: 50 });
}

function waitUntilSent() {
  const expectedSummary = { pendingChangeCount: 0, pendingUploadCount: 0 };
  return waitUntil(async () => expect(await getSyncSummary(phone)).toMatchObject(expectedSummary));
}

async function startAndSettle() {
  engine.start();
  await waitUntil(async () => expect((await getSyncSummary(phone)).lastSyncedAt).not.toBeNull());
}

test('downloads records and photos at launch', async () => {
  await addEntry(tablet, await addTask(tablet), { photoCount: 1 });
  await syncDevices(tablet);
  engine.start();
  await waitUntil(async () => expect(await listPhotoFileNames(phone)).toHaveLength(2));
});

test('sends records and photos after a write', async () => {
  await startAndSettle();
  await addEntry(phone, await addTask(phone), { photoCount: 1 });
  await waitUntilSent();
  await syncDevices(tablet);
  expect(await readRows(tablet, 'attachments')).toMatchObject([{ remotePath: expect.any(String) }]);
});

test('pulls on returning to the foreground', async () => {
  await startAndSettle();
  await addProject(tablet);
  await syncDevices(tablet);
  engine.setForeground(true);
  await waitUntil(async () => expect(await readRows(phone, 'projects')).toHaveLength(1));
});

test('sends offline work when the network returns', async () => {
  phone.syncContext.network.setOnline(false);
  await addEntry(phone, await addTask(phone), { photoCount: 1 });
  engine.start();
  await engine.syncNow();
  expect(engine.getStatus().phase).toBe('offline');
  phone.syncContext.network.setOnline(true);
  await waitUntilSent();
});

test('reports a failed sync and retries it', async () => {
  await addProject(phone);
  jest.spyOn(phone.syncContext.storage, 'pushChanges').mockRejectedValueOnce(new NetworkError('timeout'));
  await engine.syncNow();
  expect(engine.getStatus()).toMatchObject({ phase: 'error', error: { reason: 'timeout' } });
  await waitUntilSent();
});
