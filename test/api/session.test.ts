import { createSession } from '../../src/services/session/createSession';
import {
  createSessionFixture,
  CREDENTIALS,
  dropNextResponse,
  OTHER_CREDENTIALS,
  runBeforeNextResponse,
} from './support/sessionFixture';

describe('launch', () => {
  test('a stored session is restored offline', async () => {
    const { faults, launchSession, user } = await createSessionFixture();
    faults.setFault('offline');

    expect((await launchSession()).getState()).toMatchObject({ status: 'signedIn', user });
  });

  test('an unreadable secure store leads to sign-in', async () => {
    const { auth, secureStore } = await createSessionFixture();
    jest.spyOn(secureStore, 'getItem').mockRejectedValue(new Error('Could not decrypt'));
    const session = createSession({ auth, secureStore });

    await expect(session.restore()).rejects.toThrow('Could not decrypt');
    expect(session.getState()).toEqual({ status: 'signedOut' });
  });
});

describe('silent refresh', () => {
  test('five requests that get 401 together cause one refresh and five retries', async () => {
    const { auth, storage, session, expireAccessTokens, sendRequest } = await createSessionFixture();
    const refreshSpy = jest.spyOn(auth, 'refreshSession');
    const pullSpy = jest.spyOn(storage, 'pullChanges');
    expireAccessTokens();

    await Promise.all(Array.from({ length: 5 }, () => sendRequest()));

    expect(refreshSpy).toHaveBeenCalledTimes(1);
    expect(pullSpy).toHaveBeenCalledTimes(10);
    expect(session.getState().status).toBe('signedIn');
  });

  test('a 401 that arrives after the refresh has finished causes no second refresh', async () => {
    const { auth, storage, expireAccessTokens, sendRequest } = await createSessionFixture();
    const refreshSpy = jest.spyOn(auth, 'refreshSession');
    expireAccessTokens();
    runBeforeNextResponse(storage, 'pullChanges', sendRequest);

    await sendRequest();

    expect(refreshSpy).toHaveBeenCalledTimes(1);
  });

  test('refreshed tokens are stored for the next launch', async () => {
    const { session, launchSession, expireAccessTokens, sendRequest } = await createSessionFixture();
    expireAccessTokens();

    await sendRequest();

    expect((await launchSession()).getState()).toEqual(session.getState());
  });

  test('a refused refresh signs out and keeps the reason and the address across launches', async () => {
    const { faults, launchSession, sendRequest } = await createSessionFixture();
    faults.setFault('unauthorized');

    await expect(sendRequest()).rejects.toMatchObject({ status: 401 });

    expect((await launchSession()).getState()).toEqual({
      status: 'signedOut',
      reason: 'expired',
      expiredUser: expect.objectContaining({ email: CREDENTIALS.email }),
    });
  });

  test.each(['timeout', 'offline', 'serverError'])(
    'a refresh that fails with %s keeps the session',
    async (fault) => {
      const { storage, faults, session, expireAccessTokens, sendRequest } = await createSessionFixture();
      expireAccessTokens();
      runBeforeNextResponse(storage, 'pullChanges', () => faults.setFault(fault));

      await expect(sendRequest()).rejects.not.toMatchObject({ status: 401 });

      expect(session.getState().status).toBe('signedIn');
    },
  );

  test('the request after a lost refresh response succeeds', async () => {
    const { auth, expireAccessTokens, sendRequest } = await createSessionFixture();
    expireAccessTokens();
    dropNextResponse(auth, 'refreshSession');
    await expect(sendRequest()).rejects.toMatchObject({ reason: 'timeout' });

    await expect(sendRequest()).resolves.toMatchObject({ hasMore: false });
  });

  test('a second 401 after a successful refresh is not retried and keeps the session', async () => {
    const { storage, session, user } = await createSessionFixture();
    const request = jest.fn(() => storage.pullChanges('unknown-token', null));

    await expect(session.createAuthorizer(user.id)(request)).rejects.toMatchObject({ status: 401 });

    expect(request).toHaveBeenCalledTimes(2);
    expect(session.getState().status).toBe('signedIn');
  });
});

describe('sign-out', () => {
  test('works offline', async () => {
    const { faults, session, launchSession } = await createSessionFixture();
    faults.setFault('offline');

    await session.signOut();

    expect((await launchSession()).getState()).toEqual({ status: 'signedOut' });
  });

  test('revokes the tokens on the server', async () => {
    const { auth, session } = await createSessionFixture();
    const { refreshToken } = session.getState();

    await session.signOut();

    await expect(auth.refreshSession(refreshToken)).rejects.toMatchObject({ status: 401 });
  });

  test('is not undone by a refresh that was in flight', async () => {
    const { auth, session, expireAccessTokens, sendRequest } = await createSessionFixture();
    expireAccessTokens();
    runBeforeNextResponse(auth, 'refreshSession', session.signOut);

    await expect(sendRequest()).rejects.toMatchObject({ status: 401 });

    expect(session.getState()).toEqual({ status: 'signedOut' });
  });

  test("a request in flight is not retried with the next account's token", async () => {
    const { storage, session, expireAccessTokens, sendRequest } = await createSessionFixture();
    const { accessToken } = session.getState();
    expireAccessTokens();
    runBeforeNextResponse(storage, 'pullChanges', async () => {
      await session.signOut();
      await session.register(OTHER_CREDENTIALS);
    });

    await expect(sendRequest()).rejects.toMatchObject({ status: 401 });

    expect(storage.pullChanges.mock.calls).toEqual([[accessToken, null]]);
    expect(session.getState().user.email).toBe(OTHER_CREDENTIALS.email);
  });
});

describe('password reset', () => {
  async function requestReset() {
    const fixture = await createSessionFixture();
    await fixture.session.signOut();
    await fixture.auth.requestPasswordReset(CREDENTIALS.email, 'en');
    const confirmation = { email: CREDENTIALS.email, code: fixture.resetCodes[0], password: 'new-password' };
    return { ...fixture, confirmation };
  }

  test.each(['confirmPasswordReset', 'login'])(
    'a retry after a lost %s response signs in',
    async (method) => {
      const { auth, session, confirmation } = await requestReset();
      dropNextResponse(auth, method);
      await expect(session.resetPassword(confirmation)).rejects.toMatchObject({ reason: 'timeout' });

      await session.resetPassword(confirmation);

      expect(session.getState().status).toBe('signedIn');
    },
  );

  test('a wrong code is reported as such when it is retried after a network error', async () => {
    const { faults, session, confirmation } = await requestReset();
    const wrongConfirmation = { ...confirmation, code: '0000000000' };
    faults.setFault('offline');
    await expect(session.resetPassword(wrongConfirmation)).rejects.toMatchObject({ reason: 'unreachable' });
    faults.setFault('none');

    await expect(session.resetPassword(wrongConfirmation)).rejects.toMatchObject({
      code: 'invalid_reset_code',
    });
  });
});
