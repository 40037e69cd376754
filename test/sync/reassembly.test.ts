import { recordBagScan } from '../../src/services/reassembly/bagScans';
import { moveStep, restartReassembly, setStepStatus } from '../../src/services/reassembly/progress';
import { addTeardown, attachBags, readOrder, readStatus } from '../support/sampleReassembly';
import { readRows } from '../support/sampleRecords';
import { deletePermanently, setUpSyncFixture, syncDevices } from './syncFixture';

const fixture = setUpSyncFixture();
let first, second, job, bags;

beforeEach(async () => {
  first = await fixture.addDevice();
  second = await fixture.addDevice();
  job = await addTeardown(first);
  bags = await attachBags(first, job.b2, 2);
  await syncDevices(first, second);
});

async function syncAndReadStatuses() {
  await syncDevices(first, second, first);
  return [await readStatus(first, job.b2), await readStatus(second, job.b2)];
}

test('bags scanned on different devices complete their step', async () => {
  await recordBagScan(first, bags[0]);
  await recordBagScan(second, bags[1]);
  expect(await syncAndReadStatuses()).toEqual(['refitted', 'refitted']);
});

test('one bag scanned on both devices counts once', async () => {
  await recordBagScan(first, bags[0]);
  await recordBagScan(second, bags[0]);
  expect(await syncAndReadStatuses()).toEqual(['pending', 'pending']);
});

test('a tick outlives a later skip that had not seen it', async () => {
  await setStepStatus(first, job.b2, 'refitted');
  fixture.clock.advance(1000);
  await setStepStatus(second, job.b2, 'leftOver');
  expect(await syncAndReadStatuses()).toEqual(['refitted', 'refitted']);
});

test('a bag can be scanned again after another device started over', async () => {
  await recordBagScan(first, bags[0]);
  await syncDevices(first, second);
  await restartReassembly(second, job.project);
  await syncDevices(second, first);
  await recordBagScan(first, bags[0]);
  await recordBagScan(second, bags[1]);
  expect(await syncAndReadStatuses()).toEqual(['refitted', 'refitted']);
});

test('moves made on different devices both stand', async () => {
  await moveStep(first, job.b1, job.b2);
  await moveStep(second, job.a2, job.a1);
  await syncDevices(first, second, first);
  expect(await readOrder(first, job.project)).toEqual(['B1', 'B2', 'A1', 'A2']);
  expect(await readOrder(second, job.project)).toEqual(['B1', 'B2', 'A1', 'A2']);
});

test('scanning does not bring back a step that was deleted elsewhere', async () => {
  await deletePermanently(first, 'entries', job.b2);
  for (const bag of bags) await recordBagScan(second, bag);
  await syncDevices(first, second, first);
  expect(await readOrder(second, job.project)).toEqual(['A2', 'B1', 'A1']);
  expect(await readRows(second, 'bagScans')).toEqual([]);
});
