import { useEffect, useMemo, useState, useSyncExternalStore, type PropsWithChildren } from 'react';
import { AppState } from 'react-native';
import { AppLockContext, AppLockStateContext } from '../../hooks/settings/useAppLock';
import { ServicesContext, useServices } from '../../hooks/useServices';
import { createAppLock } from '../../services/lock/appLock';
import { exemptSystemDialogs } from '../../services/lock/exemptSystemDialogs';

/** Also gives `children` services whose system dialogs do not trigger the lock. */
export function AppLockProvider({ children }: PropsWithChildren) {
  const services = useServices();
  const [lock] = useState(() => createAppLock(services));
  const state = useSyncExternalStore(lock.subscribe, lock.getState);
  const exemptServices = useMemo(() => exemptSystemDialogs(services, lock), [services, lock]);

  useEffect(() => {
    lock.restore().catch((error: unknown) => services.crashReporter.reportError(error));
    // iOS is `inactive` during its own prompts and under Control Centre, which must not lock.
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'background') lock.handleBackground();
      if (appState === 'active') lock.handleForeground();
    });
    return () => subscription.remove();
  }, [lock, services]);

  return (
    <ServicesContext value={exemptServices}>
      <AppLockContext value={lock}>
        <AppLockStateContext value={state}>{children}</AppLockStateContext>
      </AppLockContext>
    </ServicesContext>
  );
}
