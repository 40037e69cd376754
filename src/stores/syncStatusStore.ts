import { create } from 'zustand';
import type { SyncEngine, SyncStatus } from '../sync/createSyncEngine';
import type { Unsubscribe } from '../types/device';

export const useSyncStatusStore = create<SyncStatus>(() => ({
  phase: 'idle',
  error: null,
  downloadProgress: null,
}));

export function mirrorSyncStatus(syncEngine: SyncEngine): Unsubscribe {
  useSyncStatusStore.setState(syncEngine.getStatus());
  return syncEngine.subscribe((status) => useSyncStatusStore.setState(status));
}
