import type { Fault } from '../fakes/faults';

/** A value in localStorage, which the app's iframe shares with the panel around it. */
function createSharedValue<Value extends string>(key: string, defaultValue: Value) {
  return {
    read: () => (localStorage.getItem(key) as Value | null) ?? defaultValue,
    write: (value: Value) => localStorage.setItem(key, value),
    /** Calls `listener` after the other document has written. */
    subscribe(listener: () => void) {
      window.addEventListener('storage', listener);
      return () => window.removeEventListener('storage', listener);
    },
  };
}

export const selectedFault = createSharedValue<Fault>('standalone.fault', 'none');
export const lastResetCode = createSharedValue<string>('standalone.resetCode', '');
