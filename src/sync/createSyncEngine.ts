import { debounce, noop } from 'es-toolkit';
import { createStore } from 'zustand/vanilla';
import type { Unsubscribe } from '../types/device';
import { createPhotoDownloader } from './photos/downloads';
import { processPhotoQueue, verifyUploads } from './photos/photoQueue';
import { resetNetworkBackoff } from './photos/queueItems';
import { hasPendingChanges } from './records/localState';
import { syncRecords } from './records/syncRecords';
import { recoverAfterLaunch } from './recoverAfterLaunch';
import { createScheduledJob } from './scheduledJob';
import type { SyncContext } from './syncContext';
import { commitExpiredDeletion } from './undoExpiry';

const WRITE_DEBOUNCE_MS = 500;
const POLL_INTERVAL_MS = 30_000;
const MIN_QUEUE_DELAY_MS = 1000;

export interface SyncStatus {
  phase: 'idle' | 'syncing' | 'offline' | 'error';
  /** Why the last sync failed. `null` after a success. */
  error: unknown;
  /** From 0 to 1 while a pull has further pages, otherwise `null`. */
  downloadProgress: number | null;
}

export type SyncEngine = ReturnType<typeof createSyncEngine>;

/** Decides when records and photos sync. An engine is started once and cannot restart after `stop`. */
export function createSyncEngine(context: SyncContext) {
  const { account, network } = context;
  const { database } = account;
  const status = createStore<SyncStatus>(() => ({ phase: 'idle', error: null, downloadProgress: null }));
  const downloader = createPhotoDownloader(context);
  const subscriptions: Unsubscribe[] = [];
  let isForeground = true;

  const recordJob = createScheduledJob(async () => {
    try {
      const remainingUndoMs = await commitExpiredDeletion(account);
      if (remainingUndoMs !== null) return remainingUndoMs;
      if (await network.isOnline()) await syncAndStartTransfers();
      else status.setState({ phase: 'offline', error: null });
      return isForeground ? POLL_INTERVAL_MS : null;
    } catch (error) {
      status.setState({ phase: (await network.isOnline()) ? 'error' : 'offline', error });
      throw error;
    }
  });

  const uploadJob = createScheduledJob(async () => {
    const retryDelayMs = await processPhotoQueue(context);
    // An upload leaves a change behind. A failing record job retries on its own schedule.
    if (status.getState().phase === 'idle' && (await database.read(hasPendingChanges)))
      void recordJob.runNow();
    return retryDelayMs === null ? null : Math.max(retryDelayMs, MIN_QUEUE_DELAY_MS);
  });

  const downloadJob = createScheduledJob(() => downloader.prefetchPhotos().then(() => null));

  async function syncAndStartTransfers(): Promise<void> {
    status.setState({ phase: 'syncing' });
    await syncRecords(context, (downloadProgress) => status.setState({ downloadProgress }));
    await verifyUploads(context);
    status.setState({ phase: 'idle', error: null, downloadProgress: null });
    void uploadJob.runNow();
    void downloadJob.runNow();
  }

  /** Resolves when the records have synced or failed to. Photos continue in the background. Never rejects. */
  function syncNow(): Promise<void> {
    void uploadJob.runNow();
    return recordJob.runNow();
  }

  const syncSoon = debounce(syncNow, WRITE_DEBOUNCE_MS);

  async function handleNetworkChange(isOnline: boolean): Promise<void> {
    if (!isOnline) return status.setState({ phase: 'offline' });
    await database.write(resetNetworkBackoff, 'sync').catch(noop);
    await syncNow();
  }

  return {
    getStatus: status.getState,
    subscribe: status.subscribe,
    syncNow,
    downloadPhoto: downloader.downloadPhoto,

    start(): void {
      subscriptions.push(
        database.subscribe((origin) => origin === 'user' && syncSoon()),
        network.subscribe(handleNetworkChange),
      );
      // Sync must start even if recovery fails, for example on a full disk. The next launch repeats it.
      void recoverAfterLaunch(account).catch(noop).then(syncNow);
    },

    setForeground(isActive: boolean): void {
      isForeground = isActive;
      // Leaving the foreground syncs too, since the OS may suspend the app before a debounced sync.
      void syncNow();
    },

    /** Work in progress ends with an error once the account's database is closed. */
    stop(): void {
      subscriptions.forEach((unsubscribe) => unsubscribe());
      syncSoon.cancel();
      [recordJob, uploadJob, downloadJob].forEach((job) => job.stop());
    },
  };
}
