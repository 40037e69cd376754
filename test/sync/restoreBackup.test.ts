import { outbox, syncQueue } from '../../src/db/schema/localTables';
import { createPhotoDownloader } from '../../src/sync/photos/downloads';
import { syncRecords } from '../../src/sync/records/syncRecords';
import { backUpAccount, dumpAccount, restoreAccount } from '../support/backups';
import { addEntry, addProject, addTask, editEntry, readRow } from '../support/sampleRecords';
import { MINUTE_MS } from '../support/testAccount';
import { deletePermanently, setUpSyncFixture, syncDevices } from './syncFixture';

const OFFLINE = { trySync: async () => false };

const fixture = setUpSyncFixture();
let first, second, projectId, entryId, file, expectedData;

async function syncAndDump(device) {
  await syncDevices(device);
  await createPhotoDownloader(device.syncContext).prefetchPhotos();
  return dumpAccount(device);
}

async function expectRestoredEverywhere() {
  for (const device of [first, second, await fixture.addDevice()]) {
    expect(await syncAndDump(device)).toEqual(expectedData);
  }
}

beforeEach(async () => {
  [first, second] = [await fixture.addDevice(), await fixture.addDevice()];
  projectId = await addProject(first);
  entryId = await addEntry(first, await addTask(first, { projectId }), { tagNames: ['Seal'], photoCount: 1 });
  await editEntry(first, entryId, { note: 'Backed up' });
  await syncDevices(first, second);
  file = await backUpAccount(first);
  expectedData = await dumpAccount(first);
  fixture.clock.advance(MINUTE_MS);
});

test('a deleted project that is restored reaches the other devices with its photo', async () => {
  await deletePermanently(first, 'projects', projectId);
  await syncDevices(first, second);
  await restoreAccount(first, file);
  await expectRestoredEverywhere();
});

test('a restore outlasts a deletion that its device has not pushed', async () => {
  await deletePermanently(first, 'projects', projectId);
  await restoreAccount(first, file, OFFLINE);
  await expectRestoredEverywhere();
});

test.each([
  ['a device that has not pulled the deletion', () => second],
  ['a device that has never synced', () => fixture.addDevice()],
])('a restore on %s brings the project back', async (_, getDevice) => {
  await deletePermanently(first, 'projects', projectId);
  await syncDevices(first);
  const device = await getDevice();

  await restoreAccount(device, file, OFFLINE);
  await syncDevices(device);

  await expectRestoredEverywhere();
});

test('a restore that pulls the deletion first keeps the photo', async () => {
  await deletePermanently(first, 'projects', projectId);
  await syncDevices(first);

  await restoreAccount(second, file, { trySync: () => syncDevices(second).then(() => true) });
  await syncDevices(second);

  await expectRestoredEverywhere();
});

test("another device's queued photo deletion does not remove the restored photo", async () => {
  await deletePermanently(first, 'projects', projectId);
  await syncRecords(first.syncContext);
  await syncDevices(second);

  await restoreAccount(second, file);
  await syncDevices(second, second, first);

  expect(await first.database.read((db) => db.select().from(syncQueue))).toEqual([]);
  await expectRestoredEverywhere();
});

test('a photo that was deleted elsewhere and is missing from the backup stays deleted', async () => {
  const fileWithoutPhoto = await backUpAccount(second);
  await deletePermanently(first, 'projects', projectId);
  await syncDevices(first);

  await restoreAccount(second, fileWithoutPhoto, OFFLINE);

  expect(await syncAndDump(second)).toEqual({ ...expectedData, attachments: [], photos: [] });
});

test('a synced device sends only what it restores, and the parents of that', async () => {
  await addTask(first);
  const fullFile = await backUpAccount(first);
  await editEntry(first, entryId, { photos: [] });
  await syncDevices(first);

  await restoreAccount(first, fullFile);

  const changes = await first.database.read((db) => db.select().from(outbox));
  expect(changes.map(({ table }) => table)).toEqual(['projects', 'tasks', 'entries', 'attachments']);
});

test('a newer edit that the restoring device has not pulled stays', async () => {
  await editEntry(first, entryId, { note: 'Edited later' });
  expectedData = await syncAndDump(first);

  await restoreAccount(second, file, OFFLINE);
  await syncDevices(second);

  await expectRestoredEverywhere();
});

test('a newer edit that another device has not pushed stays', async () => {
  await editEntry(second, entryId, { note: 'Edited later' });
  fixture.clock.advance(MINUTE_MS);

  await restoreAccount(first, file, OFFLINE);
  await syncDevices(first, second, first);

  expect((await readRow(first, 'entries', entryId)).note).toBe('Edited later');
});

test('a backup restored into another account of the same server reaches its other devices', async () => {
  fixture.session = await fixture.server.registerAccount();
  [first, second] = [await fixture.addDevice(), await fixture.addDevice()];
  await restoreAccount(first, file);
  await expectRestoredEverywhere();
});

test('a backup fetches a photo that is not on the device', async () => {
  const { downloadPhoto } = createPhotoDownloader(second.syncContext);
  expect(await backUpAccount(second, { downloadPhoto })).toMatchObject({
    counts: { attachments: 1 },
    missingPhotos: [],
  });
});

test('a backup is marked as partial until its device has pulled the account', async () => {
  const earlyFile = await backUpAccount(await fixture.addDevice());
  expect([earlyFile.isPartial, file.isPartial]).toEqual([true, false]);
});
