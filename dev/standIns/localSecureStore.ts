import type { KeyValueStore } from '../../src/types/storage';

export function getSecureStoreKey(key: string): string {
  return `secureStore.${key}`;
}

/** Unencrypted: a browser has no keychain. */
export const localSecureStore: KeyValueStore = {
  getItem: async (key) => localStorage.getItem(getSecureStoreKey(key)),
  setItem: async (key, value) => localStorage.setItem(getSecureStoreKey(key), value),
  removeItem: async (key) => localStorage.removeItem(getSecureStoreKey(key)),
};
