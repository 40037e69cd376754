import { randomUUID } from 'node:crypto';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { createFakeBackend } from '../../../dev/fakes/fakeBackend';
import { createHttpAuthApi } from '../../../src/services/api/httpAuthApi';
import { createHttpStorageApi } from '../../../src/services/api/httpStorageApi';
import { createNodeServices } from '../../support/nodeServices';
import { createManualClock } from '../../support/testAccount';
import { startTestServer } from '../../support/testServer';

async function startFakeBackend({ clock, random, files }) {
  const codesByEmail = new Map();
  const { auth, faults, network, createStorageApi } = createFakeBackend({
    clock,
    random,
    sendResetCode: ({ email, code }) => codesByEmail.set(email, code),
  });
  return {
    auth,
    faults,
    network,
    storage: createStorageApi(files),
    readResetCode: async (email) => codesByEmail.get(email),
  };
}

async function startRealBackend({ clock, files }) {
  const { url, readResetCode, stop } = await startTestServer({ clock });
  return { auth: createHttpAuthApi(url), storage: createHttpStorageApi(url, files), readResetCode, stop };
}

const BACKEND_STARTERS = { 'fake backend': startFakeBackend, 'real server': startRealBackend };

export const BACKEND_NAMES = Object.keys(BACKEND_STARTERS);

/** Registers Jest hooks that start the named backend and give each test a new account. */
export function setUpBackend(name) {
  const backend: Record<string, any> = {
    async registerAccount() {
      const credentials = { email: `${randomUUID()}@example.com`, password: 'torque-wrench' };
      return { credentials, ...(await backend.auth.register(credentials)) };
    },
  };
  let directory;

  beforeAll(async () => {
    directory = mkdtempSync(path.join(tmpdir(), 'benchtag-contract-'));
    const services = createNodeServices(directory, createManualClock());
    Object.assign(backend, services, await BACKEND_STARTERS[name](services));
  });
  beforeEach(async () => {
    backend.account = await backend.registerAccount();
  });
  afterAll(async () => {
    await backend.stop?.();
    rmSync(directory, { recursive: true });
  });
  return backend;
}

export function expectApiError(request, status, code) {
  return expect(request).rejects.toMatchObject({ name: 'ApiError', status, code });
}
