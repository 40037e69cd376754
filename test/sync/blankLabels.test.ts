import { attachLabel, detachLabel } from '../../src/services/labels/labelClaims';
import { addBaggedEntry, addBlankLabels, readLabelState } from '../support/sampleBags';
import { addEntry, addTask, editEntry } from '../support/sampleRecords';
import { deletePermanently, setUpSyncFixture, syncDevices } from './syncFixture';

const fixture = setUpSyncFixture();
let phone, tablet, taskId, entryId, label;

beforeEach(async () => {
  phone = await fixture.addDevice();
  tablet = await fixture.addDevice();
  taskId = await addTask(phone);
  entryId = await addEntry(phone, taskId);
  [label] = await addBlankLabels(phone);
  await syncDevices(phone, tablet);
});

async function attachOnBothDevices() {
  await attachLabel(phone, label.id, entryId);
  await syncDevices(phone, tablet);
}

describe.each(['phone', 'tablet'])('when the %s syncs first', (firstName) => {
  async function expectStateEverywhere(expectedState) {
    const [first, second] = firstName === 'phone' ? [phone, tablet] : [tablet, phone];
    const newDevice = await fixture.addDevice();
    await syncDevices(first, second, first, newDevice);
    for (const device of [phone, tablet, newDevice]) {
      expect(await readLabelState(device, label)).toEqual(expectedState);
    }
  }

  test('a label claimed on two offline devices offers both entries', async () => {
    const entryIds = [
      await addBaggedEntry(phone, taskId, [label]),
      await addBaggedEntry(tablet, taskId, [label]),
    ];
    await expectStateEverywhere(entryIds.sort());
  });

  test('the same claim made on two devices is one bag', async () => {
    await attachLabel(phone, label.id, entryId);
    await attachLabel(tablet, label.id, entryId);
    await expectStateEverywhere([entryId]);
  });

  test("detaching leaves another device's claim", async () => {
    await attachLabel(phone, label.id, entryId);
    await detachLabel(phone, label.id, entryId);
    await expectStateEverywhere([await addBaggedEntry(tablet, taskId, [label])]);
  });

  test('a detached label is blank again', async () => {
    await attachOnBothDevices();
    await detachLabel(tablet, label.id, entryId);
    await expectStateEverywhere('blank');
  });

  test('a label detached from an entry that another device deletes is blank again', async () => {
    await attachOnBothDevices();
    await detachLabel(tablet, label.id, entryId);
    await deletePermanently(phone, 'entries', entryId);
    await expectStateEverywhere('blank');
  });

  test('a label whose entry was created and deleted offline is never blank again', async () => {
    await deletePermanently(phone, 'entries', await addBaggedEntry(phone, taskId, [label]));
    await expectStateEverywhere('unknown');
  });

  test('a label attached to an entry that another device deletes is never blank again', async () => {
    await attachLabel(tablet, label.id, entryId);
    await deletePermanently(phone, 'entries', entryId);
    await expectStateEverywhere('unknown');
  });

  test('a rescued entry keeps its bags', async () => {
    await attachOnBothDevices();
    await deletePermanently(phone, 'tasks', taskId);
    await editEntry(tablet, entryId, { note: 'Left-hand thread' });
    await expectStateEverywhere([entryId]);
  });
});
