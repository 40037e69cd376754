import type { CrashReporter } from '../../src/types/device';

const STORAGE_KEY = 'crashReporter.isEnabled';

const isEnabled = () => localStorage.getItem(STORAGE_KEY) !== 'false';

export const consoleCrashReporter: CrashReporter = {
  reportError(error) {
    if (isEnabled()) console.warn('Crash report:', error);
  },
  collection: { isEnabled, setEnabled: async (value) => localStorage.setItem(STORAGE_KEY, String(value)) },
};
