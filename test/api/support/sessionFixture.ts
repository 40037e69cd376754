import { randomBytes, randomUUID } from 'node:crypto';
import { createFakeBackend } from '../../../dev/fakes/fakeBackend';
import { NetworkError } from '../../../src/services/api/errors';
import { createSession } from '../../../src/services/session/createSession';
import { createMemoryKeyValueStore } from '../../support/memoryKeyValueStore';

export const CREDENTIALS = { email: 'technician@example.com', password: 'torque-wrench' };
export const OTHER_CREDENTIALS = { email: 'apprentice@example.com', password: 'feeler-gauge' };

/** Returns a fake backend and a device on which `CREDENTIALS` is signed in. */
export async function createSessionFixture() {
  let now = Date.UTC(2026, 2, 1);
  const resetCodes = [];
  const backend = createFakeBackend({
    clock: { now: () => now },
    random: { createUuid: randomUUID, createBytes: randomBytes },
    sendResetCode: ({ code }) => resetCodes.push(code),
  });
  const { auth, faults } = backend;
  const storage = backend.createStorageApi(null);
  const secureStore = createMemoryKeyValueStore();

  async function launchSession() {
    const session = createSession({ auth, secureStore });
    await session.restore();
    return session;
  }

  const session = await launchSession();
  await session.register(CREDENTIALS);
  const { user } = session.getState();

  return {
    auth,
    storage,
    faults,
    secureStore,
    resetCodes,
    session,
    user,
    launchSession,
    expireAccessTokens: () => (now += 16 * 60_000),
    sendRequest: (sender = session) =>
      sender.createAuthorizer(user.id)((accessToken) => storage.pullChanges(accessToken, null)),
  };
}

/** Makes the next call of `api[method]` take effect and then reject with a timeout. */
export function dropNextResponse(api, method) {
  const callApi = api[method];
  jest.spyOn(api, method).mockImplementationOnce(async (...parameters) => {
    await callApi(...parameters);
    throw new NetworkError('timeout');
  });
}

/** Runs `action` after the next call of `api[method]` has settled and before its caller sees the outcome. */
export function runBeforeNextResponse(api, method, action) {
  const callApi = api[method];
  jest.spyOn(api, method).mockImplementationOnce((...parameters) => callApi(...parameters).finally(action));
}
