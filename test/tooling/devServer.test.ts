import { once } from 'node:events';
import { createServer } from 'node:net';
import { prepareDevDatabase } from '../../dev/server/devDatabase';
import { createTestDatabase } from '../support/testDatabase';

function prepareDatabaseAt(databaseUrl) {
  const environment = jest.replaceProperty(process, 'env', { ...process.env, DATABASE_URL: databaseUrl });
  return prepareDevDatabase().finally(() => environment.restore());
}

describe('with PostgreSQL', () => {
  let database;

  beforeEach(async () => {
    database = await createTestDatabase();
  });
  afterEach(() => database.drop());

  test('creates a missing database', async () => {
    await database.drop();
    await prepareDatabaseAt(database.url);
    expect(await database.query('select current_database() as name')).toEqual([{ name: database.name }]);
  });

  test('keeps the data of an existing database', async () => {
    await database.query('create table parts as select 1 as id');
    await prepareDatabaseAt(database.url);
    expect(await database.query('select id from parts')).toEqual([{ id: 1 }]);
  });
});

test('says in one line what to start or set when PostgreSQL does not answer', async () => {
  const listener = createServer((socket) => socket.destroy()).listen(0, '127.0.0.1');
  await once(listener, 'listening');
  const preparation = prepareDatabaseAt(`postgres://127.0.0.1:${listener.address().port}`);
  await expect(preparation.finally(() => listener.close())).rejects.toThrow(
    /^Cannot use PostgreSQL at 127.0.0.1:\d+ .*: start it, or set DATABASE_URL=.*$/,
  );
});

test('rejects a DATABASE_URL without a scheme', async () => {
  await expect(prepareDatabaseAt('localhost:5432')).rejects.toThrow('must be a postgres:// URL');
});
