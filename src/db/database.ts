import { Mutex } from 'async-mutex';
import { drizzle, type SqliteRemoteDatabase } from 'drizzle-orm/sqlite-proxy';
import type { Clock, RandomSource, Unsubscribe } from '../types/device';
import type { FileStore, SqliteConnection, SqlValue } from '../types/storage';
import { migrateDatabase } from './migrate';
import { runInTransaction } from './runInTransaction';

export type Db = SqliteRemoteDatabase;
/** Only a `user` write starts a sync and refreshes the screen at once. */
type WriteOrigin = 'user' | 'draft' | 'sync';

interface WriteEnvironment {
  userId: string;
  clock: Clock;
  random: RandomSource;
  files: FileStore;
}

export interface Transaction extends Omit<WriteEnvironment, 'clock'> {
  db: Db;
  now: number;
  /** Registers clean-up that must not run if the transaction rolls back. Its failure is ignored. */
  runAfterCommit(cleanUp: () => Promise<void>): void;
}

/**
 * One connection serves the whole app, so every callback holds a mutex. Without it a statement
 * would join another caller's open transaction and be lost if that one rolled back.
 * Callbacks must not call `read` or `write`, which would deadlock.
 */
export interface LocalDatabase {
  read<Result>(query: (db: Db) => PromiseLike<Result>): Promise<Result>;
  write<Result>(work: (tx: Transaction) => PromiseLike<Result>, origin?: WriteOrigin): Promise<Result>;
  /** Calls `listener` after each committed write. */
  subscribe(listener: (origin: WriteOrigin) => void): Unsubscribe;
  close(): Promise<void>;
}

const PRAGMAS = [
  // Halves the write calls of a large pull. It applies only to a new file, and must precede WAL mode.
  'page_size = 8192',
  'journal_mode = WAL',
  'foreign_keys = ON',
  'temp_store = MEMORY',
  // Random ids spread each pulled page over whole indexes. A large cache and log absorb that.
  'cache_size = -32000',
  'wal_autocheckpoint = 4000',
  'journal_size_limit = 4000000',
];

/** FULL keeps a commit through a power loss. What sync wrote can be pulled or sent again. */
const SYNCHRONOUS_MODE_BY_ORIGIN = { user: 'FULL', draft: 'FULL', sync: 'NORMAL' };

export async function openLocalDatabase(
  connection: SqliteConnection,
  { userId, clock, random, files }: WriteEnvironment,
): Promise<LocalDatabase> {
  for (const pragma of PRAGMAS) await connection.execute(`PRAGMA ${pragma}`, []);
  await migrateDatabase(connection);

  const mutex = new Mutex();
  const listeners = new Set<(origin: WriteOrigin) => void>();
  const db = drizzle(async (sql, parameters: SqlValue[], method) => {
    const rows = await connection.execute(sql, parameters);
    // For `get`, Drizzle expects the row itself, or undefined, in place of the array of rows.
    return { rows: method === 'get' ? (rows[0] as SqlValue[]) : rows };
  });

  let synchronousMode: string | undefined;
  async function setSynchronousMode(mode: string): Promise<void> {
    if (mode === synchronousMode) return;
    // If the statement fails, the connection's mode is unknown.
    synchronousMode = undefined;
    await connection.execute(`PRAGMA synchronous = ${mode}`, []);
    synchronousMode = mode;
  }

  return {
    read: (query) => mutex.runExclusive(async () => query(db)),

    write: (work, origin = 'user') =>
      mutex.runExclusive(async () => {
        const cleanUps: (() => Promise<void>)[] = [];
        const tx: Transaction = {
          db,
          userId,
          random,
          files,
          now: clock.now(),
          runAfterCommit: (cleanUp) => cleanUps.push(cleanUp),
        };
        await setSynchronousMode(SYNCHRONOUS_MODE_BY_ORIGIN[origin]);
        const result = await runInTransaction(connection, () => work(tx));
        await Promise.allSettled(cleanUps.map((cleanUp) => cleanUp()));
        listeners.forEach((listener) => listener(origin));
        return result;
      }),

    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },

    close: () => mutex.runExclusive(() => connection.close()),
  };
}
