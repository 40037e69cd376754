import fc from 'fast-check';
import { createSessionFixture, CREDENTIALS, OTHER_CREDENTIALS } from './support/sessionFixture';

const actions = fc.array(
  fc.constantFrom('request', 'request', 'expireTokens', 'switchAccount', 'deliverResponse'),
  { minLength: 10, maxLength: 30 },
);

test("in any order of responses, a request carries only its own account's token and nobody is signed out", async () => {
  const property = fc.asyncProperty(fc.scheduler(), actions, async (scheduler, actionNames) => {
    const { auth, storage, session, user, expireAccessTokens } = await createSessionFixture();
    await auth.register(OTHER_CREDENTIALS);
    const userIdsByToken = new Map([[session.getState().accessToken, user.id]]);
    const recordToken = (authSession) => {
      userIdsByToken.set(authSession.accessToken, authSession.user.id);
      return authSession;
    };
    const { login, refreshSession } = auth;
    const delayResponse = (response) =>
      scheduler.schedule(Promise.allSettled([response])).then(() => response);
    auth.login = (credentials) => login(credentials).then(recordToken);
    auth.refreshSession = (refreshToken) => delayResponse(refreshSession(refreshToken).then(recordToken));

    const sentRequests = [];
    const outcomes = [];
    const handlers = {
      request() {
        const userId = session.getState().user.id;
        const response = session.createAuthorizer(userId)((accessToken) => {
          sentRequests.push({ userId, tokenUserId: userIdsByToken.get(accessToken) });
          return delayResponse(storage.pullChanges(accessToken, null));
        });
        outcomes.push(Promise.allSettled([response]));
      },
      async switchAccount() {
        const credentials = session.getState().user.id === user.id ? OTHER_CREDENTIALS : CREDENTIALS;
        await session.signOut();
        await session.signIn(credentials);
      },
      expireTokens: expireAccessTokens,
      deliverResponse: () => scheduler.count() > 0 && scheduler.waitNext(1),
    };
    for (const name of actionNames) await handlers[name]();
    await scheduler.waitFor(Promise.all(outcomes));

    expect(sentRequests.filter(({ userId, tokenUserId }) => userId !== tokenUserId)).toEqual([]);
    expect(session.getState().status).toBe('signedIn');
  });

  await fc.assert(property, { seed: 1, numRuns: 300 });
});
