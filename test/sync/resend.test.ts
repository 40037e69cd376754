import { rm } from 'node:fs/promises';
import path from 'node:path';
import { eq } from 'drizzle-orm';
import { outbox } from '../../src/db/schema/localTables';
import { insertRecords } from '../../src/db/writeRecords';
import { NetworkError } from '../../src/services/api/errors';
import { createPhotoDownloader } from '../../src/sync/photos/downloads';
import { pushBatch } from '../../src/sync/records/push';
import { enqueueFullResend } from '../../src/sync/records/resend';
import { readCursor } from '../../src/sync/records/syncCursor';
import { addEntry, addProject, addTask, listPhotoFileNames, readRows } from '../support/sampleRecords';
import { deletePermanently, setUpSyncFixture, syncDevices } from './syncFixture';

const SYNC_TABLES = ['sync_heads', 'sync_commits', 'sync_records', 'applied_changes'];

const fixture = setUpSyncFixture();

/** Returns a function that restores the server's sync tables. */
async function backUpServer() {
  const runForEachTable = (createStatement) =>
    fixture.server.database.query(SYNC_TABLES.map(createStatement).join(';'));
  await runForEachTable((table) => `create table ${table}_backup as table ${table}`);
  return () =>
    runForEachTable(
      (table) => `truncate ${table}; insert into ${table} table ${table}_backup; drop table ${table}_backup`,
    );
}

test('a resend that interrupts another still deletes children before their parents', async () => {
  const phone = await fixture.addDevice();
  const projectId = await addProject(phone);
  await addTask(phone, { projectId });
  await deletePermanently(phone, 'projects', projectId);
  await syncDevices(phone);
  await phone.database.write(enqueueFullResend);
  await pushBatch({ ...phone.syncContext, changesPerPush: 1 });

  await phone.database.write(enqueueFullResend);

  const changes = await phone.database.read((db) =>
    db.select().from(outbox).where(eq(outbox.operation, 'tombstone')).orderBy(outbox.sequence),
  );
  expect(changes.map((change) => change.table)).toEqual(['tasks', 'projects']);
});

test('a restore between the batches of a deletion does not rescue the parent', async () => {
  const phone = await fixture.addDevice();
  const projectId = await addProject(phone);
  await addTask(phone, { projectId });
  await syncDevices(phone);
  const restoreServer = await backUpServer();
  await deletePermanently(phone, 'projects', projectId);
  await pushBatch({ ...phone.syncContext, changesPerPush: 1 });

  await restoreServer();
  await syncDevices(phone);

  expect(await readRows(phone, 'projects')).toEqual([]);
});

describe.each([0, 1])('a rescue in generation %i whose reply was lost before a restore', (generation) => {
  let phone, tablet, taskId, restoreServer;

  beforeEach(async () => {
    phone = await fixture.addDevice();
    tablet = await fixture.addDevice();
    taskId = await addTask(phone);
    if (generation === 1) {
      const [task] = await readRows(phone, 'tasks');
      await deletePermanently(phone, 'tasks', taskId);
      await phone.database.write((tx) => insertRecords(tx, 'tasks', [task]));
    }
    await syncDevices(phone, tablet);
    restoreServer = await backUpServer();
    await deletePermanently(tablet, 'tasks', taskId);
    await syncDevices(tablet);
    await addEntry(phone, taskId);
    await pushBatch(phone.syncContext);

    const { storage } = phone.syncContext;
    const { pushChanges } = storage;
    jest.spyOn(storage, 'pushChanges').mockImplementationOnce(async (...args) => {
      await pushChanges(...args);
      throw new NetworkError('timeout');
    });
    await expect(pushBatch(phone.syncContext)).rejects.toThrow(NetworkError);
  });

  test('still saves work that the deletion had not seen', async () => {
    await restoreServer();
    await syncDevices(tablet, phone, tablet);

    expect(await readRows(tablet, 'entries')).toHaveLength(1);
  });

  test('does not override a later deletion that had seen the work', async () => {
    await syncDevices(tablet);
    await restoreServer();
    await deletePermanently(tablet, 'tasks', taskId);
    await syncDevices(tablet, phone);

    expect(await readRows(phone, 'tasks')).toEqual([]);
  });
});

test('a resend rewrites no record that the server has', async () => {
  const phone = await fixture.addDevice();
  await addTask(phone);
  await syncDevices(phone);
  const previousCursor = await phone.database.read(readCursor);

  await phone.database.write(enqueueFullResend);
  await syncDevices(phone);

  expect(await phone.database.read(readCursor)).toBe(previousCursor);
});

describe('a restored server whose counter has caught up', () => {
  let newPhone, deletedProjectId;

  beforeEach(async () => {
    const phone = await fixture.addDevice();
    deletedProjectId = await addProject(phone);
    await syncDevices(phone);
    const restoreServer = await backUpServer();
    await deletePermanently(phone, 'projects', deletedProjectId);
    await addEntry(phone, await addTask(phone), { note: 'After the backup', photoCount: 1 });
    await syncDevices(phone, phone);

    await restoreServer();
    await rm(path.join(fixture.server.mediaDirectory, phone.userId), { recursive: true });
    newPhone = await fixture.addDevice();
    for (let projectCount = 0; projectCount < 20; projectCount += 1) await addProject(newPhone);
    await syncDevices(newPhone, phone, newPhone);
  });

  test('is sent the records that it lacks', async () => {
    expect(await readRows(newPhone, 'entries')).toMatchObject([{ note: 'After the backup' }]);
  });

  test('is sent the deletions that it lacks', async () => {
    expect(await readRows(newPhone, 'projects')).not.toContainEqual(
      expect.objectContaining({ id: deletedProjectId }),
    );
  });

  test('is sent the photos that it lacks', async () => {
    await createPhotoDownloader(newPhone.syncContext).prefetchPhotos();
    expect(await listPhotoFileNames(newPhone)).toHaveLength(2);
  });
});
