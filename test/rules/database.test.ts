import { sql } from 'drizzle-orm';
import { readMigrationFiles } from 'drizzle-orm/migrator';
import { getParentFields, TABLE_NAMES } from '../../protocol/records/metadata';
import bundledStatements from '../../src/db/migrations/statements.json';
import { outbox } from '../../src/db/schema/localTables';
import { updateRecord } from '../../src/db/writeRecords';
import { openAccount } from '../../src/services/account';
import { createNodeServices } from '../support/nodeServices';
import { addProject, readRow, readRows } from '../support/sampleRecords';
import { openTestAccount, type TestAccount } from '../support/testAccount';

let account: TestAccount;

beforeEach(async () => {
  account = await openTestAccount();
});
afterEach(() => account.dispose());

test('a failed transaction leaves neither its write nor its outbox row', async () => {
  const project = await readRow(account, 'projects', await addProject(account));
  const failingWrite = account.database.write(async (tx) => {
    await updateRecord(tx, 'projects', project, { name: 'Renamed' });
    throw new Error('Interrupted');
  });
  await expect(failingWrite).rejects.toThrow('Interrupted');
  expect(await readRows(account, 'projects')).toEqual([project]);
  expect(await account.database.read((db) => db.$count(outbox))).toBe(1);
});

test('a write survives the rollback of a concurrent transaction', async () => {
  const failingWrite = account.database.write(async () => {
    await new Promise((resolve) => setImmediate(resolve));
    throw new Error('Interrupted');
  });
  await Promise.allSettled([failingWrite, addProject(account)]);
  expect(await readRows(account, 'projects')).toHaveLength(1);
});

test.each(['"); DROP TABLE projects; --', '{"json": [1]}', '007', 'null', '泵盖 👍🏽 \\ %'])(
  'the name %s is stored unchanged',
  async (name) => {
    expect((await readRow(account, 'projects', await addProject(account, { name }))).name).toBe(name);
  },
);

test('a database from a newer app is not opened', async () => {
  await account.database.write((tx) => tx.db.run(sql`PRAGMA user_version = 9999`));
  await expect(openAccount(createNodeServices(account.directory), account.user)).rejects.toThrow('newer');
});

test('the bundled migrations equal the SQL files', () => {
  const migrations = readMigrationFiles({ migrationsFolder: 'src/db/migrations' });
  expect(bundledStatements).toEqual(
    migrations.map((migration) => migration.sql.map((statement) => statement.trim())),
  );
});

describe.each(TABLE_NAMES)('the table %s', (table) => {
  test('has a migrated column for each declared field', async () => {
    expect(await readRows(account, table)).toEqual([]);
  });

  test('has at most two parents, which are declared before it', () => {
    const parentTables = getParentFields(table).map((field) => field.table);
    expect(parentTables.length).toBeLessThanOrEqual(2);
    expect([null, ...TABLE_NAMES.slice(0, TABLE_NAMES.indexOf(table))]).toEqual(
      expect.arrayContaining(parentTables),
    );
  });
});
