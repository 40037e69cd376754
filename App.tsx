import { preventAutoHideAsync } from 'expo-splash-screen';
import { CrashBoundary } from './src/components/account/CrashBoundary';
import { SessionProvider } from './src/components/account/SessionProvider';
import { AppLockProvider } from './src/components/lock/AppLockProvider';
import { UiProvider } from './src/components/UiProvider';
import { ServicesContext } from './src/hooks/useServices';
import { LockGuard } from './src/navigation/LockGuard';
import { SessionRouter } from './src/navigation/SessionRouter';
import type { AppServices } from './src/types/services';

// The first screen hides the splash screen with `useHideSplashScreen`.
void preventAutoHideAsync();

export function App({ services }: { services: AppServices }) {
  return (
    <ServicesContext value={services}>
      <AppLockProvider>
        <SessionProvider>
          <UiProvider>
            <LockGuard>
              <CrashBoundary>
                <SessionRouter />
              </CrashBoundary>
            </LockGuard>
          </UiProvider>
        </SessionProvider>
      </AppLockProvider>
    </ServicesContext>
  );
}
