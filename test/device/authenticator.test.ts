import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from 'expo-local-authentication';
import { authenticator } from '../../src/services/device/authenticator';

jest.mock('expo-local-authentication', () => ({
  ...jest.requireActual('expo-local-authentication'),
  authenticateAsync: jest.fn(),
  getEnrolledLevelAsync: jest.fn(),
}));

test.each([
  [{ success: true }, 'SECRET', 'authenticated'],
  [{ success: false, error: 'user_cancel' }, 'SECRET', 'rejected'],
  [{ success: false, error: 'lockout' }, 'BIOMETRIC_STRONG', 'rejected'],
  [{ success: false, error: 'not_available' }, 'SECRET', 'rejected'],
  [{ success: false, error: 'passcode_not_set' }, 'NONE', 'noPasscode'],
  [{ success: false, error: 'not_enrolled' }, 'NONE', 'noPasscode'],
])('maps %j at security level %s to %s', async (nativeResult, levelName, expected) => {
  authenticateAsync.mockResolvedValue(nativeResult);
  getEnrolledLevelAsync.mockResolvedValue(SecurityLevel[levelName]);
  expect(await authenticator.authenticateUser('Unlock Benchtag')).toBe(expected);
});

test('keeps the fallback to the passcode', async () => {
  authenticateAsync.mockResolvedValue({ success: true });
  await authenticator.authenticateUser('Unlock Benchtag');
  expect(authenticateAsync.mock.lastCall[0].disableDeviceFallback).toBeFalsy();
});
