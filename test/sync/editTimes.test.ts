import { addTask, editTask, readRow } from '../support/sampleRecords';
import { MINUTE_MS } from '../support/testAccount';
import { deletePermanently, setUpSyncFixture, syncDevices } from './syncFixture';

const fixture = setUpSyncFixture();

test('an edit that is sent again in a rescue keeps its time', async () => {
  const [phone, tablet, sparePhone] = await Promise.all([1, 2, 3].map(() => fixture.addDevice()));
  const taskId = await addTask(phone);
  await syncDevices(phone, tablet, sparePhone);
  await deletePermanently(sparePhone, 'tasks', taskId);
  await editTask(phone, taskId, { title: 'Earlier title' });
  fixture.clock.advance(MINUTE_MS);
  await editTask(tablet, taskId, { title: 'Later title' });
  fixture.clock.advance(MINUTE_MS);

  await syncDevices(sparePhone, phone, tablet, phone);

  expect(await readRow(phone, 'tasks', taskId)).toMatchObject({ title: 'Later title' });
});
