import { renderAsync, screen, userEvent } from '@testing-library/react-native';
import { readdirSync, rmSync } from 'node:fs';
import { AppRegistry } from 'react-native';
import { databaseDirectory } from './support/expoSqliteMock';
import { keychain } from './support/expoSecureStoreMock';

jest.mock('expo-sqlite', () => jest.requireActual('./support/expoSqliteMock'));
jest.mock('expo-secure-store', () => jest.requireActual('./support/expoSecureStoreMock'));
jest.mock('expo-audio', () => ({}));
jest.mock('expo-crypto', () => jest.requireActual('node:crypto'));
jest.mock('expo-constants', () => ({ expoConfig: { extra: { apiUrl: 'https://benchtag.example' } } }));
jest.mock('expo-network', () => ({
  getNetworkStateAsync: async () => ({ isConnected: true }),
  addNetworkStateListener: () => ({ remove: jest.fn() }),
}));
jest.mock('@react-native-firebase/app', () => ({ getApps: () => [] }));
jest.mock('@react-native-firebase/crashlytics', () => ({}));

const SESSION = {
  user: {
    id: '6f1d2c1e-5b0a-4c57-9d55-0c6f4a2f7e11',
    email: 'technician@example.com',
    createdAt: '2027-01-08T10:00:00.000Z',
  },
  accessToken: 'access-token',
  refreshToken: 'refresh-token',
};

function loadRootComponent() {
  const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');
  jest.requireActual('../../index');
  const [, getComponent] = registerComponent.mock.lastCall;
  return getComponent();
}

const RootComponent = loadRootComponent();

afterAll(() => rmSync(databaseDirectory, { recursive: true }));

test("signs in and opens the account's database through the phone's services", async () => {
  globalThis.fetch = async (url) => {
    if (url !== 'https://benchtag.example/auth/login') throw new Error('Network request failed');
    return { ok: true, status: 200, json: async () => SESSION };
  };
  await renderAsync(<RootComponent />);

  await userEvent.press(await screen.findByRole('button', { name: 'Get started' }));
  await userEvent.paste(await screen.findByLabelText('E-mail'), SESSION.user.email);
  await userEvent.paste(screen.getByLabelText('Password'), 'torque wrench 42');
  await userEvent.press(screen.getByRole('button', { name: 'Sign in' }));

  expect(await screen.findByRole(/button|heading/, { name: 'Settings' })).toBeOnTheScreen();
  expect([...keychain.values()].join()).toContain(SESSION.refreshToken);
  expect(readdirSync(databaseDirectory)).toContain(`${SESSION.user.id}.db`);
});
