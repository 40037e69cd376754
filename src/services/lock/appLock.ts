import { minutesToMilliseconds } from 'date-fns/minutesToMilliseconds';
import { createStore } from 'zustand/vanilla';
import { i18n } from '../../i18n';
import type { AuthenticationResult } from '../../types/device';
import type { AppServices } from '../../types/services';

const STORAGE_KEY = 'appLock';

/** Limits both the age of an exemption and the time in the background that it covers. */
export const EXEMPTION_TIMEOUT_MS = minutesToMilliseconds(5);

export interface AppLockState {
  status: 'restoring' | 'disabled' | 'unlocked' | 'locked';
  /** The user has just arrived at the lock, so `unlock` should run without a tap. */
  isPromptDue: boolean;
}

export type AppLock = ReturnType<typeof createAppLock>;

export function createAppLock({
  preferences,
  authenticator,
  clock,
}: Pick<AppServices, 'preferences' | 'authenticator' | 'clock'>) {
  const store = createStore<AppLockState>(() => ({ status: 'restoring', isPromptDue: false }));
  const exemptions = new Set<{ startedAt: number; timeoutMs: number }>();
  let backgroundPeriod: { startedAt: number; isExempt: boolean } | null = null;

  /** False if the clock was set back, which would otherwise extend the timeout. */
  function isWithinTimeout(startedAt: number, timeoutMs: number): boolean {
    const elapsedMs = clock.now() - startedAt;
    return elapsedMs >= 0 && elapsedMs < timeoutMs;
  }

  function lockIfEnabled({ isPromptDue }: { isPromptDue: boolean }): void {
    const { status } = store.getState();
    if (status === 'unlocked' || status === 'locked') store.setState({ status: 'locked', isPromptDue });
  }

  /** Moving to the background does not lock during `action`, or for `gracePeriodMs` after it. */
  async function runExempt<Result>(action: () => Promise<Result>, gracePeriodMs = 0): Promise<Result> {
    const exemption = { startedAt: clock.now(), timeoutMs: EXEMPTION_TIMEOUT_MS };
    exemptions.add(exemption);
    try {
      return await action();
    } finally {
      exemptions.delete(exemption);
      if (gracePeriodMs > 0) exemptions.add({ startedAt: clock.now(), timeoutMs: gracePeriodMs });
    }
  }

  function authenticateUser(): Promise<AuthenticationResult> {
    return runExempt(() => authenticator.authenticateUser(i18n.t('lock.prompt')));
  }

  async function disable(): Promise<void> {
    await preferences.removeItem(STORAGE_KEY);
    store.setState({ status: 'disabled' });
  }

  return {
    getState: store.getState,
    subscribe: store.subscribe,
    runExempt,
    disable,

    /** Locks if the setting cannot be read. */
    async restore(): Promise<void> {
      let isEnabled = true;
      try {
        isEnabled = (await preferences.getItem(STORAGE_KEY)) !== null;
      } finally {
        store.setState({ status: isEnabled ? 'locked' : 'disabled', isPromptDue: isEnabled });
      }
    },

    /** Takes effect only if the result is `authenticated`. */
    async enable(): Promise<AuthenticationResult> {
      const result = await authenticateUser();
      if (result === 'authenticated') {
        await preferences.setItem(STORAGE_KEY, 'enabled');
        store.setState({ status: 'unlocked' });
      }
      return result;
    },

    async unlock(): Promise<AuthenticationResult> {
      store.setState({ isPromptDue: false });
      const result = await authenticateUser();
      if (result === 'rejected') return result;
      // Android can deliver the result of its passcode screen before the app is active again.
      if (backgroundPeriod) backgroundPeriod = { startedAt: clock.now(), isExempt: true };
      store.setState({ status: 'unlocked', isPromptDue: false });
      // Removing the device's passcode requires that passcode, and no prompt can succeed without one.
      if (result === 'noPasscode') await disable();
      return result;
    },

    handleBackground(): void {
      for (const exemption of exemptions) {
        if (!isWithinTimeout(exemption.startedAt, exemption.timeoutMs)) exemptions.delete(exemption);
      }
      backgroundPeriod ??= { startedAt: clock.now(), isExempt: exemptions.size > 0 };
      // Locking now, and not on return, keeps the first frame after the return from showing content.
      if (!backgroundPeriod.isExempt) lockIfEnabled({ isPromptDue: false });
    },

    handleForeground(): void {
      if (!backgroundPeriod) return;
      const { startedAt, isExempt } = backgroundPeriod;
      backgroundPeriod = null;
      if (!isExempt || !isWithinTimeout(startedAt, EXEMPTION_TIMEOUT_MS))
        lockIfEnabled({ isPromptDue: true });
    },
  };
}
