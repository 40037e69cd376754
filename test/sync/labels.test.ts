import { deleteWithUndo } from '../../src/services/deletion/undoableDeletion';
import { commitPendingDeletion } from '../../src/services/deletion/deleteRecords';
import { setEntriesPrinted } from '../../src/services/labels/entryLabels';
import { lookUpLabel, PULL_TIMEOUT_MS } from '../../src/services/labels/labelLookup';
import { addEntry, addTask, readRow } from '../support/sampleRecords';
import { setUpSyncFixture, syncDevices, type TestDevice } from './syncFixture';

const fixture = setUpSyncFixture();

async function createEntryOnPhone() {
  const [phone, tablet] = [await fixture.addDevice(), await fixture.addDevice()];
  const id = await addEntry(phone, await addTask(phone));
  await syncDevices(phone);
  return { phone, tablet, code: { kind: 'id', id } as const };
}

function createLookupOptions(device: TestDevice) {
  return { network: device.syncContext.network, syncNow: jest.fn(() => syncDevices(device)) };
}

afterEach(() => jest.useRealTimers());

test('a label on this device is found without a pull', async () => {
  const { phone, code } = await createEntryOnPhone();
  const options = createLookupOptions(phone);
  expect(await lookUpLabel(phone, code, options)).toMatchObject([{ entry: { id: code.id } }]);
  expect(options.syncNow).not.toHaveBeenCalled();
});

test('a label from another device is found after a pull', async () => {
  const { tablet, code } = await createEntryOnPhone();
  expect(await lookUpLabel(tablet, code, createLookupOptions(tablet))).toMatchObject([
    { entry: { id: code.id } },
  ]);
});

test('an offline device does not pull', async () => {
  const { tablet, code } = await createEntryOnPhone();
  const options = createLookupOptions(tablet);
  options.network.setOnline(false);
  expect(await lookUpLabel(tablet, code, options)).toEqual([]);
  expect(options.syncNow).not.toHaveBeenCalled();
});

test('a label with a tombstone is refused without a pull', async () => {
  const { phone, code } = await createEntryOnPhone();
  await deleteWithUndo(phone, 'entries', code.id);
  await phone.database.write(commitPendingDeletion);
  const options = createLookupOptions(phone);
  expect(await lookUpLabel(phone, code, options)).toEqual([]);
  expect(options.syncNow).not.toHaveBeenCalled();
});

test('the lookup ends at the timeout when the pull stalls', async () => {
  const { tablet, code } = await createEntryOnPhone();
  jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate'] });
  const syncNow = () => new Promise<void>(() => jest.advanceTimersByTime(PULL_TIMEOUT_MS));
  expect(await lookUpLabel(tablet, code, { ...createLookupOptions(tablet), syncNow })).toEqual([]);
});

test('a label printed on one device counts as printed on another', async () => {
  const { phone, tablet, code } = await createEntryOnPhone();
  await setEntriesPrinted(phone, [code.id], true);
  await syncDevices(phone, tablet);
  expect(await readRow(tablet, 'entries', code.id)).toMatchObject({ printedAt: fixture.clock.now() });
});
