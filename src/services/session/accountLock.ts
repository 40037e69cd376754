import { Mutex } from 'async-mutex';
import { memoize } from 'es-toolkit';
import type { SqliteDriver } from '../../types/storage';

const getDriverLocks = memoize((_sqlite: SqliteDriver) => memoize((_userId: string) => new Mutex()));

/** Held while the account's database is open, so that reopening or erasing it waits until it has closed. */
export function getAccountLock(sqlite: SqliteDriver, userId: string): Mutex {
  return getDriverLocks(sqlite)(userId);
}
