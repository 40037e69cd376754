import { act, fireEventAsync, screen, waitFor } from '@testing-library/react-native';
import { AccessibilityInfo, AppState, BackHandler, Platform } from 'react-native';
import { showToast } from '../../../src/stores/toastStore';
import { queryCamera } from '../../support/cameraMock';
import { openScreen, renderApp, TEST_CREDENTIALS } from '../../support/renderApp';
import { expectText, fillField, pressButton } from './accountScreens';

jest.mock('expo-camera', () => jest.requireActual('../../support/cameraMock'));

const appStateListeners = new Set();
const authenticateUser = jest.fn();
let app;

async function emitAppState(appState) {
  await act(async () => appStateListeners.forEach((listener) => listener(appState)));
}

/** Leaves the app, returns and cancels the prompt. */
async function lockApp() {
  authenticateUser.mockResolvedValueOnce('rejected');
  await emitAppState('background');
  await emitAppState('active');
  await expectText('Benchtag is locked');
}

beforeEach(async () => {
  AppState.addEventListener.mockImplementation((_eventName, listener) => {
    appStateListeners.add(listener);
    return { remove: () => appStateListeners.delete(listener) };
  });
  authenticateUser.mockReset().mockResolvedValue('authenticated');
  app = await renderApp({ services: { authenticator: { authenticateUser } } });
  await openScreen('Settings');
  await fireEventAsync.press(await screen.findByRole('switch', { name: /App lock/ }));
});

test('typed text survives the lock', async () => {
  await openScreen('ProjectForm', {});
  await fillField('Name', 'Coolant pump');
  await lockApp();
  await pressButton('Unlock');
  expect(await screen.findByDisplayValue('Coolant pump')).toBeOnTheScreen();
});

test('a screen opened beneath the lock is hidden from screen readers', async () => {
  authenticateUser.mockResolvedValue('rejected');
  await app.restartApp();
  await openScreen('Settings');
  expect(screen.getByText(TEST_CREDENTIALS.email, { includeHiddenElements: true })).not.toBeVisible();
  expect(screen.getByRole('button')).toHaveAccessibleName(/Unlock/);
});

test('a toast is neither shown nor announced while locked', async () => {
  await lockApp();
  await act(async () => showToast({ message: 'Coolant pump deleted' }));
  expect(screen.queryByText('Coolant pump deleted')).toBeNull();
  expect(AccessibilityInfo.announceForAccessibility).not.toHaveBeenCalledWith('Coolant pump deleted');
});

test('the camera is off while locked', async () => {
  await openScreen('Scanner');
  await waitFor(() => expect(queryCamera()).not.toBeNull());
  await lockApp();
  expect(queryCamera()).toBeNull();
});

test('a removed passcode opens the app with an explanation', async () => {
  authenticateUser.mockResolvedValue('noPasscode');
  await app.restartApp();
  await expectText(/app lock is off because this device has no passcode/);
});

if (Platform.OS === 'android') {
  test('the back button leaves the app and keeps the lock', async () => {
    const addListener = jest.spyOn(BackHandler, 'addEventListener');
    const exitApp = jest.spyOn(BackHandler, 'exitApp').mockImplementation();
    await lockApp();
    const [, handleBackPress] = addListener.mock.lastCall;
    expect(handleBackPress()).toBe(true);
    expect(exitApp).toHaveBeenCalled();
    await expectText('Benchtag is locked');
  });
}
