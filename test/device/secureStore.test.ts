import AsyncStorage from '@react-native-async-storage/async-storage';
import { setItemAsync } from 'expo-secure-store';
import { secureStore } from '../../src/services/device/secureStore';
import { keychain } from './support/expoSecureStoreMock';

jest.mock('expo-secure-store', () => jest.requireActual('./support/expoSecureStoreMock'));

beforeEach(() => secureStore.setItem('session', 'token'));

test('returns a stored value', async () => {
  expect(await secureStore.getItem('session')).toBe('token');
});

test('keeps the value out of preferences', async () => {
  const items = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  expect(JSON.stringify(items)).not.toContain('token');
});

test('keeps the value out of backups and readable while the screen is locked', () => {
  expect(setItemAsync).toHaveBeenLastCalledWith('session', 'token', {
    keychainAccessible: 'AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY',
  });
});

test('removes a value from the keychain', async () => {
  await secureStore.removeItem('session');
  expect(keychain.size).toBe(0);
});

test('discards a value that outlived an uninstall', async () => {
  await AsyncStorage.clear();
  expect(await secureStore.getItem('session')).toBeNull();
  expect(keychain.size).toBe(0);
});
