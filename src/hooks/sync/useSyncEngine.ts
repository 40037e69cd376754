import { createContext, useContext } from 'react';
import type { SyncEngine } from '../../sync/createSyncEngine';

export const SyncEngineContext = createContext<SyncEngine | null>(null);

export function useSyncEngine(): SyncEngine {
  const syncEngine = useContext(SyncEngineContext);
  if (!syncEngine) throw new Error('useSyncEngine requires an AccountProvider');
  return syncEngine;
}

/** The returned function resolves when the records have synced or failed to. It never rejects. */
export function useSyncNow(): () => Promise<void> {
  return useSyncEngine().syncNow;
}
