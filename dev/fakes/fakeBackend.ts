import { Mutex } from 'async-mutex';
import { noop } from 'es-toolkit';
import type { Clock, RandomSource } from '../../src/types/device';
import type { FileStore } from '../../src/types/storage';
import type { BackendContext, BackendState } from './backendState';
import { createFakeAuthApi, type SendResetCode } from './fakeAuthApi';
import { createFakeNetworkMonitor, createFaultSwitch } from './faults';
import { createMemoryStorageApi } from './memoryStorageApi';

interface FakeBackendOptions {
  clock: Clock;
  random: RandomSource;
  /** How long a call hangs under the `timeout` fault. */
  timeoutMs?: number;
  sendResetCode?: SendResetCode;
  state?: BackendState;
  /** Awaited before each successful response. */
  saveState?: (state: BackendState) => Promise<void>;
}

/** An in-memory replacement for the server. Several devices can share one. */
export function createFakeBackend({
  clock,
  random,
  timeoutMs = 0,
  sendResetCode = noop,
  state = { accounts: [], signIns: [] },
  saveState,
}: FakeBackendOptions) {
  const faults = createFaultSwitch(timeoutMs);
  const mutex = new Mutex();
  const context: BackendContext = {
    state,
    faults,
    clock,
    random,
    async handleRequest(handler) {
      await faults.simulateTransport();
      const result = await mutex.runExclusive(handler);
      await saveState?.(state);
      return result;
    },
  };

  return {
    faults,
    network: createFakeNetworkMonitor(faults),
    auth: createFakeAuthApi(context, sendResetCode),
    /** `files` is the file store of the device that makes the calls. */
    createStorageApi: (files: FileStore) => createMemoryStorageApi(context, files),
  };
}
