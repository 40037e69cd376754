import { Mutex } from 'async-mutex';
import { hasErrorCode } from '../../../src/services/api/errors';
import { createPhotoDownloader } from '../../../src/sync/photos/downloads';
import { processPhotoQueue, verifyUploads } from '../../../src/sync/photos/photoQueue';
import { syncRecords } from '../../../src/sync/records/syncRecords';
import type { SyncContext } from '../../../src/sync/syncContext';
import { commitExpiredDeletion } from '../../../src/sync/undoExpiry';
import { InjectedFault } from '../world';
import type { Device } from './device';

const MAX_REQUESTS_PER_JOB = 1000;

/** The sync engine's jobs, without its timers. */
const JOBS = {
  async records(context: SyncContext) {
    if ((await commitExpiredDeletion(context.account)) !== null) return;
    if (!(await context.network.isOnline())) return;
    await syncRecords(context);
    await verifyUploads(context);
  },
  uploads: processPhotoQueue,
  downloads: (context: SyncContext) => createPhotoDownloader(context).prefetchPhotos(),
};

export type JobName = keyof typeof JOBS;

/** Logs an error that a fault explains, and rethrows any other. */
export function handleFailure(device: Device, error: unknown): void {
  const cause = error instanceof InjectedFault ? error : Object(error).cause;
  if (!(cause instanceof InjectedFault) && !hasErrorCode(error, 'unauthorized')) throw error;
  device.logEvent(`  failed: ${(cause ?? error).message}`);
}

export async function runWithSyncContext(device: Device, work: (context: SyncContext) => Promise<unknown>) {
  const { account, storage, session, world } = device;
  if (session.getState().status === 'signedOut' && device.connectivity === 'online') {
    await session.signIn({ email: world.server.user.email, password: '' });
  }

  // A pull prefetches its next page. Sending one request at a time keeps the history deterministic.
  const mutex = new Mutex();
  const authorize = session.createAuthorizer(account.userId);
  let requestCount = 0;
  try {
    await work({
      account,
      storage,
      changesPerPush: world.pageSize,
      network: { isOnline: async () => device.connectivity !== 'offline', subscribe: () => () => {} },
      async authorize(request) {
        requestCount += 1;
        if (requestCount > MAX_REQUESTS_PER_JOB)
          throw new Error(`A job exceeded ${MAX_REQUESTS_PER_JOB} requests`);
        return mutex.runExclusive(() => authorize(request));
      },
    });
  } finally {
    await mutex.waitForUnlock();
  }
}

/** As in the engine, different jobs may overlap, but a job never overlaps itself. */
export async function runJobs(device: Device, jobNames: JobName[]): Promise<void> {
  for (const jobName of jobNames) {
    if (device.isKilled || device.runningJobs.has(jobName)) continue;
    device.runningJobs.add(jobName);
    await runWithSyncContext(device, JOBS[jobName]).catch((error) => handleFailure(device, error));
    device.runningJobs.delete(jobName);
  }
}
