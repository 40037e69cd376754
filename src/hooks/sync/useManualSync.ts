import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { getSyncErrorMessage } from '../../services/errorMessages';
import { showToast } from '../../stores/toastStore';
import { useSession } from '../account/useSession';
import { useSyncEngine } from './useSyncEngine';

/** A sync that the user asked for. A toast says why if it did not succeed. */
export function useManualSync(): { isSyncing: boolean; startSync: () => Promise<void> } {
  const { t } = useTranslation();
  const session = useSession();
  const syncEngine = useSyncEngine();
  const [isSyncing, setIsSyncing] = useState(false);

  async function startSync(): Promise<void> {
    setIsSyncing(true);
    await syncEngine.syncNow();
    setIsSyncing(false);

    // Any other session state has its own explanation on screen.
    if (session.getState().status !== 'signedIn') return;
    const { phase, error } = syncEngine.getStatus();
    if (phase === 'offline') showToast({ kind: 'info', message: t('errors.network.unreachable') });
    if (phase === 'error') showToast({ kind: 'error', message: getSyncErrorMessage(error) });
  }

  return { isSyncing, startSync };
}
