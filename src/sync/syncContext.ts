import type { AccountContext } from '../services/accountContext';
import type { AuthorizeRequest, StorageApi } from '../types/api';
import type { NetworkMonitor } from '../types/device';

export interface SyncContext {
  account: AccountContext;
  storage: StorageApi;
  authorize: AuthorizeRequest;
  network: NetworkMonitor;
  /** Defaults to the most that the server accepts. */
  changesPerPush?: number;
}
