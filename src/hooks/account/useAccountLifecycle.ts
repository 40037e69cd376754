import { useEffect, useState } from 'react';
import type { User } from '../../../protocol/auth';
import { openAccountRuntime, type AccountRuntime } from './accountRuntime';
import { useServices } from '../useServices';
import { useSession } from './useSession';

type LifecycleState =
  { status: 'opening' } | { status: 'open'; runtime: AccountRuntime } | { status: 'failed'; error: unknown };

/** Keeps the user's database open and syncing while the calling component is mounted. */
export function useAccountLifecycle(user: User): LifecycleState & { retryOpening: () => void } {
  const services = useServices();
  const session = useSession();
  const [state, setState] = useState<LifecycleState>({ status: 'opening' });
  const [attemptCount, setAttemptCount] = useState(0);

  useEffect(() => {
    const reportError = (error: unknown) => services.crashReporter.reportError(error);
    let isActive = true;
    const opening = openAccountRuntime(services, session, user).then(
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
  }, [services, session, user, attemptCount]);

  function retryOpening(): void {
    setState({ status: 'opening' });
    setAttemptCount(attemptCount + 1);
  }

  return { ...state, retryOpening };
}
