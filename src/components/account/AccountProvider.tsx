import { QueryClientProvider } from '@tanstack/react-query';
import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import type { User } from '../../../protocol/auth';
import { OpenAccountContext } from '../../hooks/useAccount';
import { useAccountLifecycle } from '../../hooks/useAccountLifecycle';
import { useErrorToast } from '../../hooks/useErrorHandlers';
import { useSession } from '../../hooks/useSession';
import { SyncEngineContext } from '../../hooks/useSyncEngine';
import { isStorageFullError } from '../../services/errorMessages';
import { Button } from '../Button';
import { LoadingState } from '../LoadingState';
import { Screen } from '../Screen';
import { MessageScreen } from './MessageScreen';

/** Mounts `children` once the user's database is open. */
export function AccountProvider({ user, children }: PropsWithChildren<{ user: User }>) {
  const lifecycle = useAccountLifecycle(user);

  if (lifecycle.status === 'failed')
    return <OpenFailure error={lifecycle.error} onRetry={lifecycle.retryOpening} />;
  if (lifecycle.status === 'opening') {
    return (
      <Screen>
        <LoadingState />
      </Screen>
    );
  }

  const { account, queryClient, syncEngine } = lifecycle.runtime;
  return (
    <OpenAccountContext value={account}>
      <SyncEngineContext value={syncEngine}>
        <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
      </SyncEngineContext>
    </OpenAccountContext>
  );
}

function OpenFailure({ error, onRetry }: { error: unknown; onRetry: () => void }) {
  const { t } = useTranslation();
  const session = useSession();
  const showError = useErrorToast();

  return (
    <MessageScreen
      icon="alert"
      title={t('errors.openFailure.title')}
      message={t(isStorageFullError(error) ? 'errors.storageFull' : 'errors.openFailure.message')}
    >
      <Button
        variant="secondary"
        label={t('settings.signOut.action')}
        onPress={() => session.signOut().catch(showError)}
      />
      <Button icon="refresh" label={t('common.retry')} onPress={onRetry} />
    </MessageScreen>
  );
}
