import { randomBytes } from 'node:crypto';
import os from 'node:os';
import { Client } from 'pg';

export interface TestDatabase {
  name: string;
  url: string;
  /** Runs one statement on a connection of its own and returns the rows. */
  query<Row = any>(statement: string, values?: unknown[]): Promise<Row[]>;
  /** Runs one statement in a transaction that holds its locks until `commit`. */
  beginTransaction(statement: string, values?: unknown[]): Promise<{ commit(): Promise<void> }>;
  drop(): Promise<void>;
}

/** Creates an empty database on the PostgreSQL server that DATABASE_URL names. */
export async function createTestDatabase(): Promise<TestDatabase> {
  const name = `benchtag_test_${randomBytes(8).toString('hex')}`;
  await runStatement('postgres', `create database ${name}`);
  return {
    name,
    url: getDatabaseUrl(name).href,
    query: (statement, values) => runStatement(name, statement, values),
    async beginTransaction(statement, values) {
      const client = await connectClient(name);
      await client.query('begin');
      await client.query(statement, values);
      return { commit: () => client.query('commit').then(() => client.end()) };
    },
    async drop() {
      await runStatement('postgres', `drop database if exists ${name} with (force)`);
    },
  };
}

function getDatabaseUrl(databaseName: string): URL {
  const url = new URL(process.env.DATABASE_URL || 'postgres://localhost:5432');
  url.username ||= os.userInfo().username;
  url.pathname = databaseName;
  return url;
}

async function connectClient(databaseName: string): Promise<Client> {
  const url = getDatabaseUrl(databaseName);
  const client = new Client({ connectionString: url.href });
  await client.connect().catch((error) => {
    const message = `Cannot connect to PostgreSQL at ${url.host} (${error.message || error.code}): start it, or set DATABASE_URL.`;
    throw Object.assign(new Error(message), { stack: message });
  });
  return client;
}

async function runStatement(databaseName: string, statement: string, values?: unknown[]) {
  const client = await connectClient(databaseName);
  try {
    return (await client.query(statement, values)).rows;
  } finally {
    await client.end();
  }
}
