import { getApps } from '@react-native-firebase/app';
import { getCrashlytics, recordError } from '@react-native-firebase/crashlytics';
import { noop } from 'es-toolkit';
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
  if (!crashlytics.isCrashlyticsCollectionEnabled) return DISABLED_REPORTER;

  const reportError = (error: unknown) => recordError(crashlytics, redactError(error));

  // getCrashlytics has installed a handler that sends the message, as does the native crash after it.
  const handleUncaughtError = ErrorUtils.getGlobalHandler();
  ErrorUtils.setGlobalHandler((error, isFatal) => handleUncaughtError(redactError(error), isFatal));

  // Crashlytics tracks only the Promise polyfill, which Hermes does not use.
  HermesInternal.enablePromiseRejectionTracker({
    allRejections: true,
    onUnhandled: (_rejectionId, error) => reportError(error),
  });

  return { reportError };
}
