import { saveEntry } from '../../src/services/entries/saveEntry';
import { retainRecord } from '../../src/services/openForms';
import { addEntry, addTask, editEntry, openEntryDraft, readRows } from '../support/sampleRecords';
import { deletePermanently, setUpSyncFixture, syncDevices, type TestDevice } from './syncFixture';

const fixture = setUpSyncFixture();
let phone: TestDevice, tablet: TestDevice, taskId: string;

beforeEach(async () => {
  phone = await fixture.addDevice();
  tablet = await fixture.addDevice();
  taskId = await addTask(phone);
  await syncDevices(phone, tablet);
});

test('an editor that was still empty when its task was deleted elsewhere can be saved', async () => {
  retainRecord(phone, taskId);
  await deletePermanently(tablet, 'tasks', taskId);
  await syncDevices(tablet, phone);

  await addEntry(phone, taskId, { note: 'Seal is torn' });
  await syncDevices(phone, tablet);

  expect(await readRows(tablet, 'entries')).toMatchObject([{ taskId, note: 'Seal is torn' }]);
});

test('a task that was deleted elsewhere goes once its form is closed unsaved', async () => {
  const releaseRecord = retainRecord(phone, taskId);
  await deletePermanently(tablet, 'tasks', taskId);
  await syncDevices(tablet, phone);

  releaseRecord();
  await syncDevices(phone);

  expect(await readRows(phone, 'tasks')).toEqual([]);
});

test('saving over a note that arrived meanwhile keeps it, although a restored server lacks it', async () => {
  const entryId = await addEntry(phone, taskId);
  await syncDevices(phone, tablet);
  const draft = await openEntryDraft(phone, entryId);
  await editEntry(tablet, entryId, { note: 'Shim is 0.2 mm' });
  await syncDevices(tablet, phone);
  await fixture.server.database.query('truncate sync_heads, sync_commits, sync_records, applied_changes');

  await saveEntry(phone, { ...draft, note: 'Seal is torn' });
  await syncDevices(phone);

  expect(await readRows(phone, 'textConflicts')).toMatchObject([{ text: 'Shim is 0.2 mm' }]);
});
