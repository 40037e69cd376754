import { QueryClientProvider } from '@tanstack/react-query';
import type { PropsWithChildren } from 'react';
import type { User } from '../../../protocol/auth';
import { OpenAccountContext } from '../../hooks/useAccount';
import { useAccountLifecycle } from '../../hooks/account/useAccountLifecycle';
import { SyncEngineContext } from '../../hooks/sync/useSyncEngine';
import { LoadingScreen } from '../LoadingScreen';
import { OpenFailure } from './OpenFailure';

/** Mounts `children` once the user's database is open. */
export function AccountProvider({ user, children }: PropsWithChildren<{ user: User }>) {
  const lifecycle = useAccountLifecycle(user);

  if (lifecycle.status === 'failed')
    return <OpenFailure error={lifecycle.error} onRetry={lifecycle.retryOpening} />;
  if (lifecycle.status === 'opening') return <LoadingScreen />;

  const { account, queryClient, syncEngine } = lifecycle.runtime;
  return (
    <OpenAccountContext value={account}>
      <SyncEngineContext value={syncEngine}>
        <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
      </SyncEngineContext>
    </OpenAccountContext>
  );
}
