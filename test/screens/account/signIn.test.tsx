import { fireEventAsync, screen } from '@testing-library/react-native';
import { renderApp, TEST_CREDENTIALS } from '../../support/renderApp';
import { expectText, fillField, pressButton, setFault } from './accountScreens';

async function renderSignIn({ email, password } = TEST_CREDENTIALS) {
  const app = await renderApp({ isSignedIn: false });
  await fillField('E-mail', email);
  await fillField('Password', password);
  return app;
}

test('an address typed with capitals and a trailing space signs in', async () => {
  await renderSignIn({ ...TEST_CREDENTIALS, email: 'Technician@Example.com ' });
  await pressButton('Sign in');
  await expectText('No projects yet');
});

test('invalid fields of a new account are named, with the limit', async () => {
  await renderSignIn({ email: 'technician', password: 'short' });
  await fireEventAsync.press(screen.getByRole('radio', { name: 'Create account' }));
  await pressButton('Create account');
  await expectText('E-mail must look like name@example.com');
  await expectText('Password needs at least 8 characters');
});

test.each([
  ['offline', 'You are offline'],
  ['timeout', /took too long/],
  ['serverError', /server had a problem/],
])('a sign-in that fails with %s says so and keeps the password', async (fault, expectedMessage) => {
  const { backend } = await renderSignIn();
  await setFault(backend, fault);
  await pressButton('Sign in');
  await expectText(expectedMessage);
  expect(screen.getByLabelText('Password')).toHaveDisplayValue(TEST_CREDENTIALS.password);
});

test('the return key sends no second request during a sign-in', async () => {
  const { backend } = await renderSignIn();
  const loginSpy = jest.spyOn(backend.auth, 'login').mockReturnValue(new Promise(() => {}));
  await pressButton('Sign in');
  await fireEventAsync(screen.getByLabelText('Password'), 'submitEditing');
  expect(screen.getByRole('button', { name: 'Sign in' })).toBeBusy();
  expect(loginSpy).toHaveBeenCalledTimes(1);
});

test('entering an existing reset code requests no new one, and a wrong code is reported', async () => {
  const { backend } = await renderSignIn();
  const requestSpy = jest.spyOn(backend.auth, 'requestPasswordReset');
  await pressButton('Forgot your password?');
  await pressButton('I already have a code');
  await fillField('Code', '7k3m9-qxd00');
  await fillField('New password', 'feeler-gauge');
  await pressButton('Save and sign in');
  await expectText(/code is wrong or has expired/);
  expect(requestSpy).not.toHaveBeenCalled();
});
