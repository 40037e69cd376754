import { eq } from 'drizzle-orm';
import { outbox } from '../../src/db/schema/localTables';
import { pushBatch } from '../../src/sync/records/push';
import { enqueueFullResend } from '../../src/sync/records/resend';
import { addProject, addTask } from '../support/sampleRecords';
import { deletePermanently, setUpSyncFixture, syncDevices } from './syncFixture';

const fixture = setUpSyncFixture();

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
