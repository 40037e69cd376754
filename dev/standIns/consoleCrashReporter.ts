import type { CrashReporter } from '../../src/types/device';

export const consoleCrashReporter: CrashReporter = {
  reportError: (error) => console.warn('Crash report:', error),
};
