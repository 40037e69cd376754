import { MINUTE_MS } from '../support/testAccount';
import { BACKEND_NAMES, expectApiError, setUpBackend } from './support/backends';

describe.each(BACKEND_NAMES)('AuthApi on the %s', (backendName) => {
  const backend = setUpBackend(backendName);
  const pullChanges = (accessToken) => backend.storage.pullChanges(accessToken, null);

  async function requestReset() {
    const { email } = backend.account.credentials;
    await backend.auth.requestPasswordReset(email, 'en');
    return { email, code: await backend.readResetCode(email), password: 'new-password' };
  }

  test('login ignores the case of the address and its surrounding spaces', async () => {
    const { credentials, user } = backend.account;

    const session = await backend.auth.login({
      ...credentials,
      email: ` ${credentials.email.toUpperCase()} `,
    });

    expect(session.user).toEqual(user);
  });

  test('registering a taken address gives 409', async () => {
    await expectApiError(backend.auth.register(backend.account.credentials), 409, 'email_taken');
  });

  test('registering with a short password gives 400', async () => {
    await expectApiError(
      backend.auth.register({ email: 'new@example.com', password: 'short' }),
      400,
      'invalid_request',
    );
  });

  test.each([{ password: 'wrong' }, { email: 'unknown@example.com' }])(
    'login with %j gives 400',
    async (override) => {
      await expectApiError(
        backend.auth.login({ ...backend.account.credentials, ...override }),
        400,
        'invalid_credentials',
      );
    },
  );

  test('a refresh replaces an access token that has expired', async () => {
    backend.clock.advance(16 * MINUTE_MS);
    await expectApiError(pullChanges(backend.account.accessToken), 401, 'unauthorized');

    const { accessToken } = await backend.auth.refreshSession(backend.account.refreshToken);

    await expect(pullChanges(accessToken)).resolves.toMatchObject({ hasMore: false });
  });

  test('presenting the previous refresh token again revokes the current one', async () => {
    const { auth, account } = backend;
    const lostSession = await auth.refreshSession(account.refreshToken);

    await auth.refreshSession(account.refreshToken);

    await expectApiError(auth.refreshSession(lostSession.refreshToken), 401, 'unauthorized');
  });

  test('logout revokes both tokens', async () => {
    const { auth, account } = backend;

    await auth.logout(account.refreshToken);

    await expectApiError(pullChanges(account.accessToken), 401, 'unauthorized');
    await expectApiError(auth.refreshSession(account.refreshToken), 401, 'unauthorized');
  });

  test('a reset request for an unknown address succeeds', async () => {
    await expect(backend.auth.requestPasswordReset('unknown@example.com', 'en')).resolves.toBeUndefined();
  });

  test('a reset sets the new password', async () => {
    const { email, code, password } = await requestReset();

    await backend.auth.confirmPasswordReset({ email, code: code.toLowerCase(), password });

    expect((await backend.auth.login({ email, password })).user).toEqual(backend.account.user);
  });

  test('a reset ends every session', async () => {
    await backend.auth.confirmPasswordReset(await requestReset());

    await expectApiError(backend.auth.refreshSession(backend.account.refreshToken), 401, 'unauthorized');
  });

  test.each([
    ['used', (confirmation) => backend.auth.confirmPasswordReset(confirmation)],
    ['expired', () => backend.clock.advance(16 * MINUTE_MS)],
    ['replaced', requestReset],
  ])('a reset code that is %s gives 400', async (_name, invalidateCode) => {
    const confirmation = await requestReset();
    await invalidateCode(confirmation);

    await expectApiError(backend.auth.confirmPasswordReset(confirmation), 400, 'invalid_reset_code');
  });

  test('the tokens of a deleted account get 410', async () => {
    const { auth, account } = backend;

    await auth.deleteAccount(account.accessToken);

    await expectApiError(auth.deleteAccount(account.accessToken), 410, 'account_deleted');
    await expectApiError(pullChanges(account.accessToken), 410, 'account_deleted');
    await expectApiError(auth.refreshSession(account.refreshToken), 410, 'account_deleted');
  });
});
