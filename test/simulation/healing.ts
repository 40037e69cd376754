import { millisecondsInDay, millisecondsInHour } from 'date-fns/constants';
import { hasErrorCode } from '../../src/services/api/errors';
import { UNDO_PERIOD_MS } from '../../src/services/deletion/undoableDeletion';
import { discardRefusedChange } from '../../src/sync/issues/refusedChanges';
import { createPhotoDownloader } from '../../src/sync/photos/downloads';
import { retryFailedPhotos } from '../../src/sync/photos/queueItems';
import { createActionContext } from './actions/actionContext';
import { saveDraft } from './actions/entries';
import { Device } from './device/device';
import { runJobs, runWithSyncContext } from './device/jobs';
import { readDrafts, readRows } from './device/readCopy';
import { listParentIds, toRecordFact } from './ledger/facts';
import type { World } from './world';

const MAX_SYNC_ROUNDS = 12;

function hasQueuedWork({ disk, session }: Device): boolean {
  const queuedItems = [...disk.readTable('outbox'), ...disk.readTable('syncQueue')];
  return queuedItems.length > 0 || session.getState().status !== 'signedIn';
}

/** Waits for the photo queue's longest backoff, and taps Retry. */
async function endPhotoBackoff({ disk, world, account }: Device): Promise<void> {
  if (disk.readTable('syncQueue').every((item) => item.attempts === 0)) return;
  world.clock.advance(millisecondsInHour);
  await retryFailedPhotos(account);
}

/** Taps Discard on the refused records whose parent's last copy a restore has destroyed. */
async function discardOrphanedRecords(device: Device): Promise<void> {
  const { disk, world, account } = device;
  const isDestroyed = (id: string) =>
    world.ledger.hasRestore && !world.ledger.addedFacts.has(toRecordFact(id));
  for (const { recordId } of disk.readTable('outbox').filter((change) => change.refusal)) {
    const row = readRows(device).find(({ id }) => id === recordId);
    if (!row || !listParentIds(row).some(isDestroyed)) continue;
    await createActionContext(device).recordDeletion(row, () => discardRefusedChange(account, recordId));
  }
}

/** Syncs every device until a whole round changes nothing on the server. */
async function syncUntilStable({ devices, server, random }: World): Promise<void> {
  const readHeadVersion = async () => (await server.listVersionsAfter(0)).at(-1)?.version;
  for (let round = 0; round < MAX_SYNC_ROUNDS; round += 1) {
    const previousVersion = await readHeadVersion();
    for (const device of random.shuffleItems(devices)) {
      await endPhotoBackoff(device);
      await discardOrphanedRecords(device);
      await runJobs(device, ['records']);
      // A device that has just learned that its sign-in ended has not synced yet.
      const isSignedOut = device.session.getState().status === 'signedOut';
      await runJobs(device, isSignedOut ? ['records', 'uploads'] : ['uploads']);
    }
    if (previousVersion === (await readHeadVersion()) && !devices.some(hasQueuedWork)) return;
  }
  throw new Error(`The devices did not converge in ${MAX_SYNC_ROUNDS} rounds`);
}

/** Ends all faults, lets the devices converge, saves the open drafts and runs the clean-up of files. */
export async function healWorld(world: World): Promise<void> {
  world.trace.push('--- healing');
  world.requestFaults = [{ fault: null, weight: 1 }];
  world.pageSize = undefined;
  world.clock.advance(UNDO_PERIOD_MS);
  for (const deliverRequest of world.lateRequests.splice(0)) await deliverRequest();
  for (const device of world.devices) device.endFaults();
  await syncUntilStable(world);

  const openDrafts = world.devices.flatMap((device) =>
    readDrafts(device).map((draft) => ({ device, draft })),
  );
  for (const { device, draft } of openDrafts) {
    world.clock.advance(1000);
    await saveDraft(createActionContext(device), draft);
  }
  if (openDrafts.length > 0) await syncUntilStable(world);

  for (const device of world.devices) await device.launchApp();
  // The first sweep starts the grace period of the files whose rows a restore has lost.
  for (let sweepCount = 0; sweepCount < 2; sweepCount += 1) {
    world.clock.advance(40 * millisecondsInDay);
    await world.server.runSweep();
  }
}

/** Signs in on a new phone and opens every photo. */
export async function addNewDevice(world: World): Promise<Device> {
  const device = new Device(world, 'new');
  world.devices.push(device);
  await device.launchApp();
  await runJobs(device, ['records']);
  await runWithSyncContext(device, async (context) => {
    const { downloadPhoto } = createPhotoDownloader(context);
    for (const { id } of readRows(device, ['attachments'])) {
      // The oracle decides whether a photo may be missing.
      await downloadPhoto(id).catch((error) => {
        if (!hasErrorCode(error, 'not_found')) throw error;
      });
    }
  });
  return device;
}
