import { countStatuses, createApi } from '../support/serverRequests';
import { setUpTestServer } from './setUpTestServer';

const MINUTE_MS = 60_000;
const DAY_MS = 24 * 60 * MINUTE_MS;

const server = setUpTestServer();
let account;
beforeEach(async () => {
  account = await server.registerAccount();
});

const sendAuthenticatedRequest = (session) => createApi(server, session).findMissingPhotos();
const refreshSession = async (session) => (await createApi(server).refresh(session).expect(200)).body;

describe('an access token', () => {
  test('expires after 15 minutes', async () => {
    server.clock.advance(14 * MINUTE_MS);
    await sendAuthenticatedRequest(account).expect(200);
    server.clock.advance(MINUTE_MS);
    await sendAuthenticatedRequest(account).expect(401);
  });

  test('is not interchangeable with a refresh token', async () => {
    await createApi(server).refresh({ refreshToken: account.accessToken }).expect(401);
    await sendAuthenticatedRequest({ accessToken: account.refreshToken }).expect(401);
  });
});

describe('POST /auth/refresh', () => {
  test('returns the user and a valid access token', async () => {
    server.clock.advance(DAY_MS);
    const session = await refreshSession(account);
    expect(session.user).toEqual(account.user);
    await sendAuthenticatedRequest(session).expect(200);
  });

  test('accepts the previous token after any number of lost replies', async () => {
    await refreshSession(account);
    await refreshSession(account);
    await sendAuthenticatedRequest(await refreshSession(account)).expect(200);
  });

  test('invalidates the tokens of a lost reply', async () => {
    const lostSession = await refreshSession(account);
    await refreshSession(account);
    await createApi(server).refresh(lostSession).expect(401);
    await sendAuthenticatedRequest(lostSession).expect(401);
  });

  test('refuses a token once its successor has been used', async () => {
    await refreshSession(await refreshSession(account));
    await createApi(server).refresh(account).expect(401);
  });

  test('leaves one valid session after concurrent requests', async () => {
    const sessions = await Promise.all([account, account, account].map(refreshSession));
    const statusCounts = await countStatuses(3, (index) => sendAuthenticatedRequest(sessions[index]));
    expect(statusCounts).toEqual({ 200: 1, 401: 2 });
  });

  test('extends the sign-in at each use', async () => {
    server.clock.advance(179 * DAY_MS);
    const session = await refreshSession(account);
    server.clock.advance(179 * DAY_MS);
    await createApi(server).refresh(session).expect(200);
  });

  test('refuses a token unused for 180 days', async () => {
    server.clock.advance(180 * DAY_MS);
    await createApi(server).refresh(account).expect(401);
  });
});

describe('POST /auth/logout', () => {
  test.each(['previous', 'current'])('with the %s refresh token invalidates every token', async (name) => {
    const sessions = { previous: account, current: await refreshSession(account) };
    await createApi(server).logOut(sessions[name]).expect(204);
    await sendAuthenticatedRequest(sessions.current).expect(401);
    await createApi(server).refresh(sessions.current).expect(401);
    await createApi(server).refresh(sessions.previous).expect(401);
  });

  test("keeps the account's other sign-ins", async () => {
    const { body: otherSession } = await createApi(server).logIn(account);
    await createApi(server).logOut(account);
    await sendAuthenticatedRequest(otherSession).expect(200);
  });

  test('is safe to repeat', async () => {
    await createApi(server).logOut(account);
    await createApi(server).logOut(account).expect(204);
  });
});
