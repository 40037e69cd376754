import { userInfo } from 'node:os';
import { Client, DatabaseError, escapeIdentifier } from 'pg';

const DEFAULT_DATABASE_NAME = 'benchtag_dev';
const UNKNOWN_DATABASE_CODE = '3D000';

function readDatabaseUrl(): URL {
  const setting = process.env.DATABASE_URL || 'postgres://localhost:5432';
  if (!/^postgres(ql)?:\/\//.test(setting) || !URL.canParse(setting)) {
    throw new Error('DATABASE_URL must be a postgres:// URL.');
  }
  const url = new URL(setting);
  // pg falls back on the USER variable, which can be unset.
  url.username ||= userInfo().username;
  if (url.pathname.length <= 1) url.pathname = DEFAULT_DATABASE_NAME;
  return url;
}

async function executeStatement(url: URL, statement: string): Promise<void> {
  const client = new Client({ connectionString: url.href, connectionTimeoutMillis: 5000 });
  await client.connect();
  await client.query(statement).finally(() => client.end());
}

async function createDatabaseIfMissing(url: URL): Promise<void> {
  try {
    await executeStatement(url, 'select 1');
  } catch (error) {
    if (!(error instanceof DatabaseError) || error.code !== UNKNOWN_DATABASE_CODE) throw error;
    const name = decodeURIComponent(url.pathname.slice(1));
    await executeStatement(
      new URL(`/postgres${url.search}`, url),
      `create database ${escapeIdentifier(name)}`,
    );
  }
}

/** Returns the URL of the development database, which it creates on the first run. */
export async function prepareDevDatabase(): Promise<string> {
  const url = readDatabaseUrl();
  await createDatabaseIfMissing(url).catch((cause: NodeJS.ErrnoException) => {
    throw new Error(
      `Cannot use PostgreSQL at ${url.host} (${cause.message || cause.code}): start it, or set DATABASE_URL=postgres://user:password@host:port/database.`,
    );
  });
  return url.href;
}
