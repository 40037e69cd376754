import { createSessionFixture, CREDENTIALS, OTHER_CREDENTIALS } from './support/sessionFixture';

async function createExpiredSession() {
  const fixture = await createSessionFixture();
  await fixture.auth.logout(fixture.session.getState().refreshToken);
  await expect(fixture.sendRequest()).rejects.toMatchObject({ status: 401 });
  return fixture;
}

test('registering the address of a lost account again keeps that account available for a backup', async () => {
  const { auth, session, user, launchSession } = await createExpiredSession();
  const restoredServer = await createSessionFixture();
  jest.spyOn(auth, 'register').mockImplementation(restoredServer.auth.login);

  await session.register(CREDENTIALS);

  expect((await launchSession()).getState()).toMatchObject({ status: 'signedIn', replacedUser: user });
});

test('another account gets no access to the expired one', async () => {
  const { session, user } = await createExpiredSession();
  await session.register(OTHER_CREDENTIALS);
  expect(JSON.stringify(session.getState())).not.toContain(user.id);
});
