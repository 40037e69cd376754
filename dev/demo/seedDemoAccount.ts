import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { noop } from 'es-toolkit';
import type { AuthSession } from '../../protocol/auth';
import type { ErrorCode } from '../../protocol/errors';
import { openAccount } from '../../src/services/account';
import { hasErrorCode } from '../../src/services/api/errors';
import { createHttpAuthApi } from '../../src/services/api/httpAuthApi';
import { createHttpStorageApi } from '../../src/services/api/httpStorageApi';
import { processPhotoQueue } from '../../src/sync/photos/photoQueue';
import { syncRecords } from '../../src/sync/records/syncRecords';
import type { SyncContext } from '../../src/sync/syncContext';
import type { AuthApi } from '../../src/types/api';
import { createNodeServices } from '../../test/support/nodeServices';
import { DEMO_LOGIN } from './demoLogin';
import { loadDemoJobs } from './loadDemoJobs';

/** Returns a rejection handler that turns an API error with `code` into `null`. */
function ignoreErrorCode(code: ErrorCode) {
  return (error: unknown): null => {
    if (hasErrorCode(error, code)) return null;
    throw error;
  };
}

/** Resolves to `null` if the account exists and its password has been reset. */
async function signInOrRegister(auth: AuthApi): Promise<AuthSession | null> {
  const session = await auth.login(DEMO_LOGIN).catch(ignoreErrorCode('invalid_credentials'));
  return session ?? auth.register(DEMO_LOGIN).catch(ignoreErrorCode('email_taken'));
}

/**
 * The photos go first, and the records follow in one push, which the server applies atomically.
 * An interrupted run therefore leaves the account empty, and the next one starts again.
 */
async function uploadAccount(context: SyncContext): Promise<void> {
  const retryDelayMs = await processPhotoQueue(context);
  if (retryDelayMs !== null) throw new Error('A photo of the demo account failed to upload');
  await syncRecords(context);
}

async function fillEmptyAccount(apiUrl: string, { user, accessToken }: AuthSession, directory: string) {
  let replayTime: Date | null = null;
  const services = createNodeServices(directory, { now: () => replayTime?.getTime() ?? Date.now() });
  const storage = createHttpStorageApi(apiUrl, services.files);
  const { records, tombstones } = await storage.pullChanges(accessToken, null);
  if (Object.values(records).flat().length + tombstones.length > 0) return;

  const account = await openAccount(services, user);
  try {
    await loadDemoJobs({ account, setTime: (time) => (replayTime = time) });
    replayTime = null;
    const network = { isOnline: async () => true, subscribe: () => noop };
    await uploadAccount({ account, storage, network, authorize: (request) => request(accessToken) });
  } finally {
    await account.database.close();
  }
}

/** Creates the demo account and its jobs on the server at `apiUrl`. An account with data is left as it is. */
export async function seedDemoAccount(apiUrl: string): Promise<void> {
  const auth = createHttpAuthApi(apiUrl);
  const session = await signInOrRegister(auth);
  if (!session) return;
  const directory = await mkdtemp(join(tmpdir(), 'benchtag-demo-'));
  try {
    await fillEmptyAccount(apiUrl, session, directory);
    await auth.logout(session.refreshToken);
  } finally {
    await rm(directory, { recursive: true, force: true });
  }
}
