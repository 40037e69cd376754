import fc from 'fast-check';
import { outbox } from '../../src/db/schema/localTables';
import { commitPendingDeletion } from '../../src/services/deletion/deleteRecords';
import { createPhotoDownloader } from '../../src/sync/photos/downloads';
import { actionArbitrary, runAction } from '../rules/randomActions/actions';
import { backUpAccount, dumpAccount, restoreAccount } from '../support/backups';
import { addEntry, addTask } from '../support/sampleRecords';
import { setUpSyncFixture, syncDevices } from './syncFixture';

const fixture = setUpSyncFixture();

const stepArbitrary = fc.record({
  kind: fc.constantFrom('edit', 'edit', 'edit', 'edit', 'sync', 'backUp', 'restoreOnline', 'restoreOffline'),
  deviceIndex: fc.nat(1),
  fileIndex: fc.nat(),
  action: actionArbitrary,
});

async function runStep({ kind, fileIndex, action }, device, files) {
  if (kind === 'edit') return runAction(device, action);
  if (kind === 'sync') return syncDevices(device);
  if (kind === 'backUp') return files.push(await backUpAccount(device));
  const trySync = async () => kind === 'restoreOnline' && syncDevices(device).then(() => true);
  return restoreAccount(device, files[fileIndex % files.length], { trySync });
}

test('two devices converge, with every photo, after any mixture of edits and restores', async () => {
  const property = fc.asyncProperty(
    fc.array(stepArbitrary, { minLength: 30, maxLength: 40 }),
    async (steps) => {
      fixture.session = await fixture.server.registerAccount();
      const devices = [await fixture.addDevice(), await fixture.addDevice()];
      await addEntry(devices[0], await addTask(devices[0]), { tagNames: ['Seal'], photoCount: 1 });
      await syncDevices(...devices);
      const files = [await backUpAccount(devices[0])];

      for (const step of steps) await runStep(step, devices[step.deviceIndex], files);
      for (const device of devices) await device.database.write(commitPendingDeletion);
      await syncDevices(...devices, ...devices);

      for (const device of devices) {
        await createPhotoDownloader(device.syncContext).prefetchPhotos();
        expect(await device.database.read((db) => db.select().from(outbox))).toEqual([]);
      }
      const firstDump = await dumpAccount(devices[0]);
      expect(await dumpAccount(devices[1])).toEqual(firstDump);
      expect(firstDump.photos).toHaveLength(firstDump.attachments.length);
    },
  );
  await fc.assert(property, { seed: 1, numRuns: 3, endOnFailure: true });
});
