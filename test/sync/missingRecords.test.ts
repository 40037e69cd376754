import { projects } from '../../src/db/schema/syncedTables';
import { insertRecords } from '../../src/db/writeRecords';
import { recordBagScan } from '../../src/services/reassembly/bagScans';
import { listRefusedChanges } from '../../src/sync/issues/refusedChanges';
import { pushBatch } from '../../src/sync/records/push';
import { enqueueFullResend } from '../../src/sync/records/resend';
import { addEntry, addTask, editEntry, editTask, readRows } from '../support/sampleRecords';
import { deletePermanently, setUpSyncFixture, syncDevices, type TestDevice } from './syncFixture';

const fixture = setUpSyncFixture();
let phone: TestDevice, tablet: TestDevice, taskId: string;

describe('a changed priority of a task that a restored server lacks', () => {
  beforeEach(async () => {
    [phone, tablet] = await Promise.all([fixture.addDevice(), fixture.addDevice()]);
    taskId = await addTask(phone);
    await syncDevices(phone, tablet);
    await fixture.server.database.query('truncate sync_heads, sync_commits, sync_records, applied_changes');
    await editTask(phone, taskId, { priority: 'high' });
  });

  test('reaches the other devices', async () => {
    await syncDevices(phone, tablet);

    expect(await readRows(tablet, 'tasks')).toMatchObject([{ priority: 'high' }]);
  });

  test('does not undo a deletion that arrives during the resend', async () => {
    await phone.database.write(enqueueFullResend);
    await pushBatch(phone.syncContext);
    await deletePermanently(tablet, 'tasks', taskId);

    await syncDevices(tablet, phone);

    expect(await readRows(phone, 'tasks')).toEqual([]);
  });
});

test('a queued deletion stands although a restore brought back a step that was deleted earlier', async () => {
  [phone, tablet] = await Promise.all([fixture.addDevice(), fixture.addDevice()]);
  taskId = await addTask(phone);
  const entryId = await addEntry(phone, taskId);
  await syncDevices(phone, tablet);
  await deletePermanently(phone, 'entries', entryId);
  await syncDevices(phone);
  await fixture.server.database.query('truncate sync_heads, sync_commits, sync_records, applied_changes');
  await deletePermanently(phone, 'tasks', taskId);

  await syncDevices(tablet, phone);

  expect(await readRows(phone, 'tasks')).toEqual([]);
});

describe('a task that was pulled without its project before the server was restored', () => {
  beforeEach(async () => {
    [phone, tablet] = await Promise.all([fixture.addDevice(), fixture.addDevice()]);
    taskId = await addTask(phone);
    await syncDevices(phone, tablet);
    await tablet.database.write((tx) => tx.db.delete(projects));
    await fixture.server.database.query('truncate sync_heads, sync_commits, sync_records, applied_changes');
    await syncDevices(tablet);
  });

  test('is kept as a refused change', async () => {
    expect(await listRefusedChanges(tablet)).toMatchObject([{ refusal: { code: 'parent_missing' } }]);
  });

  test('syncs again once another device has sent both', async () => {
    await editTask(phone, taskId, { priority: 'high' });

    await syncDevices(phone, tablet);

    expect(await readRows(tablet, 'tasks')).toMatchObject([{ priority: 'high' }]);
  });
});

test('an arrow on a photo that a restored server lacks does not undo a deletion during the resend', async () => {
  [phone, tablet] = await Promise.all([fixture.addDevice(), fixture.addDevice()]);
  const entryId = await addEntry(phone, await addTask(phone), { photoCount: 1 });
  await syncDevices(phone, tablet);
  await fixture.server.database.query('truncate sync_heads, sync_commits, sync_records, applied_changes');
  const [photo] = await readRows(phone, 'attachments');
  const arrow = { id: 'arrow', attachmentId: photo.id, tail: { x: 0, y: 0 }, head: { x: 1, y: 1 } };
  await phone.database.write((tx) => insertRecords(tx, 'arrows', [arrow]));
  await phone.database.write(enqueueFullResend);
  await pushBatch(phone.syncContext);
  await deletePermanently(tablet, 'entries', entryId);

  await syncDevices(tablet, phone);

  expect(await readRows(phone, 'entries')).toEqual([]);
});

test('a scan that the server dropped under a deleted step is sent again once the step is rescued', async () => {
  [phone, tablet] = await Promise.all([fixture.addDevice(), fixture.addDevice()]);
  const deletingDevice = await fixture.addDevice();
  const entryId = await addEntry(phone, await addTask(phone));
  await syncDevices(phone, tablet, deletingDevice);
  await deletePermanently(deletingDevice, 'entries', entryId);
  await syncDevices(deletingDevice);
  await recordBagScan(phone, { id: entryId, entryId });
  await pushBatch(phone.syncContext);
  await editEntry(tablet, entryId, { note: 'Seal is torn' });

  await syncDevices(tablet, phone, tablet);

  expect(await readRows(tablet, 'bagScans')).toMatchObject([{ entryId }]);
});

test('the tag links of a refused step are refused with it instead of being sent without end', async () => {
  phone = await fixture.addDevice();
  await addEntry(phone, await addTask(phone), { tagNames: ['screws', 'cable'] });
  await syncDevices(phone);
  await phone.database.write((tx) => tx.db.delete(projects));
  await fixture.server.database.query('truncate sync_heads, sync_commits, sync_records, applied_changes');
  await phone.database.write(enqueueFullResend);

  const context = { ...phone.syncContext, changesPerPush: 1 };
  for (let pushCount = 0; pushCount < 100; pushCount += 1) await pushBatch(context);

  expect(await pushBatch(context)).toBeNull();
});
