import type { SyncStatus } from './createSyncEngine';
import type { SyncSummary } from './syncSummary';

export type SyncState = 'synced' | 'syncing' | 'waiting' | 'incomplete' | 'offline' | 'error';

/** Counts what exists only on this device. */
export function countUnsentWork(summary: SyncSummary): { changeCount: number; photoCount: number } {
  return {
    changeCount: summary.pendingChangeCount + summary.refusedRecordCount,
    photoCount: summary.pendingUploadCount + summary.failedPhotoCount,
  };
}

/** Returns `synced` only if the server has every change and every photo. */
export function getSyncState(phase: SyncStatus['phase'], summary: SyncSummary): SyncState {
  if (phase !== 'idle') return phase;
  if (summary.failedPhotoCount > 0 || summary.refusedRecordCount > 0) return 'incomplete';
  const isWaiting = summary.pendingChangeCount > 0 || summary.pendingUploadCount > 0;
  return isWaiting || summary.lastSyncedAt === null ? 'waiting' : 'synced';
}
