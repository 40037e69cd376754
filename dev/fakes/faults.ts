import { delay } from 'es-toolkit';
import { createStore } from 'zustand/vanilla';
import { HTTP_STATUS_BY_ERROR_CODE, type ErrorCode } from '../../protocol/errors';
import { ApiError, NetworkError } from '../../src/services/api/errors';
import type { NetworkMonitor } from '../../src/types/device';

/**
 * `offline`, `timeout` and `serverError` affect every call, `unauthorized` those that carry a token, and
 * `forbidden` and `tooLarge` photo uploads.
 */
export type Fault =
  'none' | 'offline' | 'timeout' | 'unauthorized' | 'forbidden' | 'tooLarge' | 'serverError';

export type FaultSwitch = ReturnType<typeof createFaultSwitch>;

export function createApiError(code: ErrorCode): ApiError {
  return new ApiError(HTTP_STATUS_BY_ERROR_CODE[code], code, `The fake backend answered ${code}`);
}

/** `timeoutMs` is how long a call hangs under the `timeout` fault. */
export function createFaultSwitch(timeoutMs: number) {
  const store = createStore<Fault>(() => 'none');

  return {
    getFault: store.getState,
    setFault: (fault: Fault) => store.setState(fault),
    subscribe: store.subscribe,

    /** Rejects if the selected fault keeps a request from reaching the backend. */
    async simulateTransport(): Promise<void> {
      const fault = store.getState();
      if (fault === 'offline') throw new NetworkError('unreachable');
      if (fault === 'serverError') throw createApiError('internal_error');
      if (fault === 'timeout') {
        await delay(timeoutMs);
        throw new NetworkError('timeout');
      }
    },
  };
}

export function createFakeNetworkMonitor(faults: FaultSwitch): NetworkMonitor {
  return {
    isOnline: async () => faults.getFault() !== 'offline',
    subscribe: (listener) =>
      faults.subscribe((fault, previousFault) => {
        if (fault === 'offline' || previousFault === 'offline') listener(fault !== 'offline');
      }),
  };
}
