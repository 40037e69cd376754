import * as SecureStore from 'expo-secure-store';
import type { KeyValueStore } from '../../types/storage';
import { preferenceStore } from './preferenceStore';

// A token refresh can finish after the screen locks, and a backup must not copy tokens to another phone.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

function getMarkerKey(key: string): string {
  return `secureStore.written.${key}`;
}

/**
 * The iOS keychain outlives an uninstall and preferences do not. A value without its marker in
 * preferences therefore belongs to an earlier installation and is discarded.
 */
export const secureStore: KeyValueStore = {
  async getItem(key) {
    if (await preferenceStore.getItem(getMarkerKey(key))) return SecureStore.getItemAsync(key, OPTIONS);
    await SecureStore.deleteItemAsync(key, OPTIONS);
    return null;
  },

  async setItem(key, value) {
    await SecureStore.setItemAsync(key, value, OPTIONS);
    await preferenceStore.setItem(getMarkerKey(key), 'true');
  },

  async removeItem(key) {
    await preferenceStore.removeItem(getMarkerKey(key));
    await SecureStore.deleteItemAsync(key, OPTIONS);
  },
};
