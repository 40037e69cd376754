import type { QueryClient } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import type { User } from '../../protocol/auth';
import { openAccount } from '../services/account';
import type { AccountContext } from '../services/accountContext';
import { getAccountLock } from '../services/session/accountLock';
import type { AppServices } from '../types/services';
import { createAccountQueryClient, refetchAfterWrites } from './accountQueryClient';
import { useServices } from './useServices';

interface AccountRuntime {
  account: AccountContext;
  queryClient: QueryClient;
  close: () => Promise<void>;
}

type LifecycleState =
  { status: 'opening' } | { status: 'open'; runtime: AccountRuntime } | { status: 'failed'; error: unknown };

async function openAccountRuntime(services: AppServices, user: User): Promise<AccountRuntime> {
  const releaseLock = await getAccountLock(services.sqlite, user.id).acquire();
  const account = await openAccount(services, user).catch((error: unknown) => {
    releaseLock();
    throw error;
  });
  const queryClient = createAccountQueryClient();
  const stopRefetching = refetchAfterWrites(queryClient, account.database);

  async function close(): Promise<void> {
    try {
      stopRefetching();
      await account.database.close();
    } finally {
      queryClient.clear();
      releaseLock();
    }
  }

  return { account, queryClient, close };
}

/** Keeps the user's database open while the calling component is mounted. */
export function useAccountLifecycle(user: User): LifecycleState & { retryOpening: () => void } {
  const services = useServices();
  const [state, setState] = useState<LifecycleState>({ status: 'opening' });
  const [attemptCount, setAttemptCount] = useState(0);

  useEffect(() => {
    const reportError = (error: unknown) => services.crashReporter.reportError(error);
    let isActive = true;
    const opening = openAccountRuntime(services, user).then(
      (runtime) => {
        if (isActive) setState({ status: 'open', runtime });
        return runtime;
      },
      (error: unknown) => {
        reportError(error);
        if (isActive) setState({ status: 'failed', error });
      },
    );
    return () => {
      isActive = false;
      opening.then((runtime) => runtime?.close()).catch(reportError);
    };
  }, [services, user, attemptCount]);

  function retryOpening(): void {
    setState({ status: 'opening' });
    setAttemptCount(attemptCount + 1);
  }

  return { ...state, retryOpening };
}
