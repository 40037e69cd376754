import { omit, range } from 'es-toolkit';
import { discardRefusedChange } from '../../src/sync/issues/refusedChanges';
import { pushBatch } from '../../src/sync/records/push';
import { syncRecords } from '../../src/sync/records/syncRecords';
import { addEntry, addProject, addTask, editEntry, readRows } from '../support/sampleRecords';
import { setUpSyncFixture, syncDevices, type TestDevice } from './syncFixture';

const fixture = setUpSyncFixture();
let phone: TestDevice, tablet: TestDevice;

beforeEach(async () => {
  phone = await fixture.addDevice();
  tablet = await fixture.addDevice();
});

function getSentChanges(pushSpy) {
  return pushSpy.mock.calls.flatMap(([, request]) => request.changes);
}

test('an edit syncs in one request', async () => {
  const entryId = await addEntry(phone, await addTask(phone));
  await syncDevices(phone);
  await editEntry(phone, entryId, { note: 'Edited' });
  const pushSpy = jest.spyOn(phone.syncContext.storage, 'pushChanges');
  const pullSpy = jest.spyOn(phone.syncContext.storage, 'pullChanges');

  await syncRecords(phone.syncContext);

  expect(pushSpy).toHaveBeenCalledTimes(1);
  expect(pullSpy).not.toHaveBeenCalled();
});

test('a push response without a page is followed by a pull', async () => {
  await addProject(tablet);
  await syncDevices(tablet);
  await addProject(phone);
  const { storage } = phone.syncContext;
  const { pushChanges } = storage;
  jest
    .spyOn(storage, 'pushChanges')
    .mockImplementation(async (...args) => omit(await pushChanges(...args), ['page']));

  await syncRecords(phone.syncContext);

  expect(await readRows(phone, 'projects')).toHaveLength(2);
});

test('a new record is sent without its default fields', async () => {
  const entryId = await addEntry(phone, await addTask(phone), { note: 'Cover off' });
  const pushSpy = jest.spyOn(phone.syncContext.storage, 'pushChanges');

  await syncRecords(phone.syncContext);

  const { fields } = getSentChanges(pushSpy).find(({ recordId }) => recordId === entryId);
  expect(fields).toHaveProperty('note', 'Cover off');
  expect(fields).not.toHaveProperty('printedAt');
});

describe('a push of several batches', () => {
  const projectIds: string[] = [];
  let pushSpy;

  beforeEach(async () => {
    for (const index of range(5)) projectIds[index] = await addProject(phone);
    pushSpy = jest.spyOn(phone.syncContext.storage, 'pushChanges');
    await syncRecords({ ...phone.syncContext, changesPerPush: 2 });
  });

  test('sends each change once, in order', () => {
    expect(getSentChanges(pushSpy).map((change) => change.recordId)).toEqual(projectIds);
  });

  test("sends each batch with the previous response's cursor", async () => {
    const responses = await Promise.all(pushSpy.mock.results.map((result) => result.value));
    const sentCursors = pushSpy.mock.calls.map(([, request]) => request.cursor);
    expect(sentCursors).toEqual([null, responses[0].cursor, responses[1].cursor]);
  });

  test('asks for a page with the last batch only', () => {
    expect(pushSpy.mock.calls.map(([, request]) => request.includePage)).toEqual([false, false, true]);
  });
});

test('a prepared batch is not sent once the user has discarded its change', async () => {
  await addTask(phone);
  const [project] = await readRows(phone, 'projects');
  const context = { ...phone.syncContext, changesPerPush: 1 };
  jest.spyOn(context.storage, 'pushChanges').mockResolvedValueOnce({
    cursor: '0.0.',
    results: [{ status: 'refused', code: 'invalid_change', message: '' }],
  });
  const { nextBatch } = await pushBatch(context);
  expect(nextBatch.changes).toMatchObject([{ table: 'tasks' }]);

  await discardRefusedChange(phone, project.id);

  expect(await pushBatch(context, nextBatch)).toBeNull();
});
