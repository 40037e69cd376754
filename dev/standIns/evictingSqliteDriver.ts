import { Mutex } from 'async-mutex';
import { sortBy } from 'es-toolkit';
import { backupDatabaseAsync, deserializeDatabaseAsync, openDatabaseAsync } from 'expo-sqlite';
import { createStore, del, entries, get, set } from 'idb-keyval';
import { sqliteDriver } from '../../src/services/device/sqliteDriver';
import type { SqliteDriver } from '../../src/types/storage';

// In a browser, expo-sqlite holds six files, and each database can have a journal.
const MAX_DATABASE_COUNT = 3;

const openTimeStore = createStore('benchtag-database-open-times', 'times');
const evictedStore = createStore('benchtag-evicted-databases', 'databases');
const mutex = new Mutex();

async function evictDatabase(fileName: string): Promise<void> {
  // A copy already exists if a reload interrupted an eviction or a restore, and the file may be incomplete.
  if (!(await get(fileName, evictedStore))) {
    const database = await openDatabaseAsync(fileName);
    const bytes = await database.serializeAsync().finally(() => database.closeAsync());
    await set(fileName, bytes, evictedStore);
  }
  await sqliteDriver.deleteDatabase(fileName);
  await del(fileName, openTimeStore);
}

async function restoreIfEvicted(fileName: string): Promise<void> {
  const bytes = await get<Uint8Array>(fileName, evictedStore);
  if (!bytes) return;
  const sourceDatabase = await deserializeDatabaseAsync(bytes);
  const destDatabase = await openDatabaseAsync(fileName);
  await backupDatabaseAsync({ sourceDatabase, destDatabase }).finally(() =>
    Promise.all([sourceDatabase.closeAsync(), destDatabase.closeAsync()]),
  );
  await del(fileName, evictedStore);
}

async function reserveCapacity(fileName: string): Promise<void> {
  const otherEntries = (await entries<string, number>(openTimeStore)).filter(([name]) => name !== fileName);
  const newestFirst = sortBy(otherEntries, [([, openedAt]) => -openedAt]);
  for (const [name] of newestFirst.slice(MAX_DATABASE_COUNT - 1)) await evictDatabase(name);
  await set(fileName, Date.now(), openTimeStore);
}

/** The real driver, with the least recently opened databases kept in IndexedDB until they are needed. */
export const evictingSqliteDriver: SqliteDriver = {
  openDatabase: (fileName) =>
    mutex.runExclusive(async () => {
      await reserveCapacity(fileName);
      await restoreIfEvicted(fileName);
      return sqliteDriver.openDatabase(fileName);
    }),

  deleteDatabase: (fileName) =>
    mutex.runExclusive(async () => {
      await sqliteDriver.deleteDatabase(fileName);
      await del(fileName, evictedStore);
      await del(fileName, openTimeStore);
    }),
};
