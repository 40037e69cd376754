import { getApps } from '@react-native-firebase/app';
import {
  deleteUnsentReports,
  getCrashlytics,
  recordError,
  setCrashlyticsCollectionEnabled,
} from '@react-native-firebase/crashlytics';
import { noop, once } from 'es-toolkit';
import type { CrashReporter } from '../../types/device';
import { redactError } from './redactError';

declare const HermesInternal: {
  enablePromiseRejectionTracker(options: {
    allRejections: boolean;
    onUnhandled: (rejectionId: number, error: unknown) => void;
  }): void;
};

const DISABLED_REPORTER: CrashReporter = { reportError: noop };

/** Call once at launch. Reporting is off in debug builds and in builds without the Firebase files. */
export function startCrashReporter(): CrashReporter {
  if (getApps().length === 0) return DISABLED_REPORTER;
  const crashlytics = getCrashlytics();
  const isEnabled = () => crashlytics.isCrashlyticsCollectionEnabled;

  function reportError(error: unknown): void {
    if (isEnabled()) recordError(crashlytics, redactError(error));
  }

  const installHandlersOnce = once(() => installErrorHandlers(reportError));

  async function setEnabled(value: boolean): Promise<void> {
    if (value) {
      installHandlersOnce();
      // While disabled, Crashlytics still stores native crashes, and would send them once enabled.
      await deleteUnsentReports(crashlytics);
    }
    // This stores the value natively. It reaches the native SDK at the next launch.
    await setCrashlyticsCollectionEnabled(crashlytics, value);
  }

  if (isEnabled()) installHandlersOnce();
  return { reportError, collection: { isEnabled, setEnabled } };
}

function installErrorHandlers(reportError: CrashReporter['reportError']): void {
  // getCrashlytics has installed a handler that sends the message, as does the native crash after it.
  const handleUncaughtError = ErrorUtils.getGlobalHandler();
  ErrorUtils.setGlobalHandler((error, isFatal) => handleUncaughtError(redactError(error), isFatal));

  // Crashlytics tracks only the Promise polyfill, which Hermes does not use.
  HermesInternal.enablePromiseRejectionTracker({
    allRejections: true,
    onUnhandled: (_rejectionId, error) => reportError(error),
  });
}
