import { QueryClient } from '@tanstack/react-query';
import { Mutex } from 'async-mutex';
import { noop, throttle } from 'es-toolkit';
import type { LocalDatabase } from '../../db/database';
import type { Unsubscribe } from '../../types/device';

const SYNC_REFETCH_INTERVAL_MS = 300;

export function createAccountQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      // Queries read SQLite, so they work offline and become stale only through a write.
      queries: { networkMode: 'always', staleTime: Infinity, retry: false },
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
}

/** Refetches the focused screen's queries that became stale while it was hidden. */
export function refetchMissedWrites(queryClient: QueryClient): Promise<void> {
  return queryClient.refetchQueries(
    { type: 'active', predicate: (query) => !query.meta?.isSnapshot && query.isStaleByTime(Infinity) },
    { cancelRefetch: false },
  );
}

/** Refetches queries at once after a user's write, and at intervals during sync's many writes. */
export function refetchAfterWrites(queryClient: QueryClient, database: LocalDatabase): Unsubscribe {
  async function refetchQueries() {
    // Invalidation alone would reuse a first fetch that is still in flight and predates the write.
    await queryClient.cancelQueries({ predicate: (query) => !query.meta?.isSnapshot });
    await queryClient.invalidateQueries({ predicate: (query) => !query.meta?.isSnapshot });
  }

  const syncRefetchMutex = new Mutex();
  const refetchThrottled = throttle(async () => {
    // Waits for the running refetch, so a slow query is not starved, and replaces a waiting one.
    syncRefetchMutex.cancel();
    await syncRefetchMutex.runExclusive(refetchQueries).catch(noop);
  }, SYNC_REFETCH_INTERVAL_MS);
  const unsubscribe = database.subscribe((origin) =>
    origin === 'user' ? refetchQueries() : refetchThrottled(),
  );
  return () => {
    unsubscribe();
    refetchThrottled.cancel();
  };
}
