import { drizzle, type NodePgDatabase } from 'drizzle-orm/node-postgres';
import { noop } from 'es-toolkit';
import { Pool, type PoolClient } from 'pg';
import type { Logger } from 'pino';

const CONNECTION_TIMEOUT_MS = 10_000;
export const COLUMN_CASING = 'snake_case';

export type Database = NodePgDatabase & { $client: Pool };
type Connection = NodePgDatabase & { $client: PoolClient };
/** Bound to the one connection on which the transaction is open. */
export type Transaction = Omit<Connection, 'transaction'>;

export function openDatabase(databaseUrl: string, poolSize: number, logger: Logger): Database {
  const pool = new Pool({
    connectionString: databaseUrl,
    max: poolSize,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    keepAlive: true,
  });
  // A lost connection emits 'error' on its client, and on the pool too if the client was idle.
  // Either event would end the process without a listener. The pool reconnects on the next query.
  pool.on('connect', (client) => {
    client.on('error', (error) => logger.warn({ err: error }, 'database connection lost'));
  });
  pool.on('error', noop);

  return drizzle({ client: pool, casing: COLUMN_CASING });
}

const connectionByClient = new WeakMap<PoolClient, Connection>();

/** Use this, not `db.transaction`: in Drizzle 0.45 that leaks its client when BEGIN fails. */
export async function runInTransaction<Result>(
  db: Database,
  work: (tx: Transaction) => Promise<Result>,
): Promise<Result> {
  const client = await db.$client.connect();
  try {
    const connection = connectionByClient.get(client) ?? drizzle({ client, casing: COLUMN_CASING });
    connectionByClient.set(client, connection);
    // Drizzle's transaction object lacks the `$client` that `defineStatement` needs.
    return await connection.transaction(() => work(connection));
  } finally {
    client.release();
  }
}
