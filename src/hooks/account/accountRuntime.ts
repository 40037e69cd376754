import { AppState } from 'react-native';
import type { User } from '../../../protocol/auth';
import { openAccount } from '../../services/account';
import { isExpectedError } from '../../services/errorMessages';
import { getAccountLock } from '../../services/session/accountLock';
import type { Session } from '../../services/session/createSession';
import { mirrorSyncStatus } from '../../stores/syncStatusStore';
import { createSyncEngine, type SyncEngine } from '../../sync/createSyncEngine';
import type { CrashReporter, Unsubscribe } from '../../types/device';
import type { AppServices } from '../../types/services';
import { createAccountQueryClient, refetchAfterWrites } from '../data/accountQueryClient';

export type AccountRuntime = Awaited<ReturnType<typeof openAccountRuntime>>;

/** Opens the user's database with its own query cache, and starts syncing it. */
export async function openAccountRuntime(services: AppServices, session: Session, user: User) {
  const { sqlite, storage, network, crashReporter } = services;
  const releaseLock = await getAccountLock(sqlite, user.id).acquire();
  const account = await openAccount(services, user).catch((error: unknown) => {
    releaseLock();
    throw error;
  });

  const queryClient = createAccountQueryClient();
  const syncEngine = createSyncEngine({
    account,
    storage,
    network,
    authorize: session.createAuthorizer(user.id),
  });
  const subscriptions = [
    refetchAfterWrites(queryClient, account.database),
    mirrorSyncStatus(syncEngine),
    forwardAppState(syncEngine),
    reportSyncDefects(syncEngine, crashReporter),
  ];
  syncEngine.start();

  async function close(): Promise<void> {
    subscriptions.forEach((unsubscribe) => unsubscribe());
    syncEngine.stop();
    try {
      await account.database.close();
    } finally {
      queryClient.clear();
      releaseLock();
    }
  }

  return { account, queryClient, syncEngine, close };
}

function forwardAppState(syncEngine: SyncEngine): Unsubscribe {
  const subscription = AppState.addEventListener('change', (appState) => {
    // iOS is briefly `inactive` under a system dialog, which is no reason to sync.
    if (appState !== 'inactive') syncEngine.setForeground(appState === 'active');
  });
  return () => subscription.remove();
}

/** Sync retries without end, so an error that repeats is reported only the first time. */
function reportSyncDefects(syncEngine: SyncEngine, crashReporter: CrashReporter): Unsubscribe {
  return syncEngine.subscribe(({ error }, previousStatus) => {
    const isNewError = error !== null && String(error) !== String(previousStatus.error);
    if (isNewError && !isExpectedError(error)) crashReporter.reportError(error);
  });
}
