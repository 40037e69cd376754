import { createSessionFixture, CREDENTIALS, dropNextResponse } from './support/sessionFixture';

async function deleteFromOtherDevice(auth) {
  const { accessToken } = await auth.login(CREDENTIALS);
  await auth.deleteAccount(accessToken);
}

test('deleting the account erases its data and signs out', async () => {
  const { session, user } = await createSessionFixture();
  const eraseData = jest.fn();

  await session.deleteAccount(user.id);
  await session.finishErasing(eraseData);

  expect(eraseData).toHaveBeenCalledWith(user.id);
  expect(session.getState()).toEqual({ status: 'signedOut', reason: 'accountErased' });
});

test.each(['offline', 'timeout', 'serverError', 'unauthorized'])(
  'a deletion that fails with %s erases nothing',
  async (fault) => {
    const { faults, session, user } = await createSessionFixture();
    const eraseData = jest.fn();
    faults.setFault(fault);

    await expect(session.deleteAccount(user.id)).rejects.toThrow();
    await session.finishErasing(eraseData);

    expect(eraseData).not.toHaveBeenCalled();
  },
);

test('repeating a deletion whose response was lost leads to erasing', async () => {
  const { auth, session, user } = await createSessionFixture();
  dropNextResponse(auth, 'deleteAccount');
  await expect(session.deleteAccount(user.id)).rejects.toThrow();

  await session.deleteAccount(user.id);

  expect(session.getState()).toEqual({ status: 'erasing', user });
});

test('after a lost response and a restart, the first request leads to erasing', async () => {
  const { auth, session, user, launchSession, sendRequest } = await createSessionFixture();
  dropNextResponse(auth, 'deleteAccount');
  await expect(session.deleteAccount(user.id)).rejects.toThrow();
  const restartedSession = await launchSession();

  await expect(sendRequest(restartedSession)).rejects.toMatchObject({ status: 410 });

  expect(restartedSession.getState()).toEqual({ status: 'erasing', user });
});

test('an interrupted erase resumes at the next launch', async () => {
  const { session, user, launchSession } = await createSessionFixture();
  await session.deleteAccount(user.id);

  await expect(session.finishErasing(() => Promise.reject(new Error('I/O error')))).rejects.toThrow();

  expect((await launchSession()).getState()).toEqual({ status: 'erasing', user });
});

test('a deletion from another device leaves the decision to the user', async () => {
  const { auth, session, user, sendRequest } = await createSessionFixture();
  await deleteFromOtherDevice(auth);

  await expect(sendRequest()).rejects.toMatchObject({ status: 410 });

  expect(session.getState()).toEqual({ status: 'accountDeleted', user });
});

test('a deletion that never reached the server does not authorize a later erase', async () => {
  const { auth, faults, session, user, sendRequest } = await createSessionFixture();
  faults.setFault('offline');
  await expect(session.deleteAccount(user.id)).rejects.toThrow();
  faults.setFault('none');
  await sendRequest();

  await deleteFromOtherDevice(auth);
  await expect(sendRequest()).rejects.toMatchObject({ status: 410 });

  expect(session.getState().status).toBe('accountDeleted');
});

test('the decision to keep the data of a deleted account outlasts a restart', async () => {
  const { auth, session, user, launchSession, sendRequest } = await createSessionFixture();
  await deleteFromOtherDevice(auth);
  await expect(sendRequest()).rejects.toThrow();

  await session.keepLocalData();

  expect((await launchSession()).getState()).toEqual({ status: 'localOnly', user });
});
