import { act, screen } from '@testing-library/react-native';
import { openScreen, renderApp, TEST_CREDENTIALS } from '../support/renderApp';

test('opens Sign-in without a stored session', async () => {
  await renderApp({ isSignedIn: false });
  expect(await screen.findByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
});

test('opens the stored session while offline', async () => {
  const { backend, restartApp } = await renderApp();
  await act(async () => backend.faults.setFault('offline'));
  await restartApp();
  await openScreen('Settings');
  expect(await screen.findByText(TEST_CREDENTIALS.email)).toBeOnTheScreen();
});
