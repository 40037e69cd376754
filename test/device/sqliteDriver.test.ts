import { readdirSync, rmSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { sqliteDriver } from '../../src/services/device/sqliteDriver';
import { databaseDirectory, openStatements } from './support/expoSqliteMock';

jest.mock('expo-sqlite', () => jest.requireActual('./support/expoSqliteMock'));

let connection;

beforeEach(async () => {
  connection = await sqliteDriver.openDatabase('test.db');
  await connection.execute('CREATE TABLE parts (name TEXT UNIQUE, removed_at INTEGER)', []);
  await connection.execute('INSERT INTO parts VALUES (?, ?)', ['Ölpumpe', 1_800_000_000_123]);
});
afterEach(async () => {
  await connection.close();
  await sqliteDriver.deleteDatabase('test.db');
});
afterAll(() => rmSync(databaseDirectory, { recursive: true }));

test('returns rows as arrays of column values', async () => {
  expect(await connection.execute('SELECT * FROM parts', [])).toEqual([['Ölpumpe', 1_800_000_000_123]]);
});

test('rejects with the execution error, not the finalization error', async () => {
  const insertion = connection.execute('INSERT INTO parts VALUES (?, 0)', ['Ölpumpe']);
  await expect(insertion).rejects.toMatchObject({ message: expect.stringContaining('UNIQUE') });
});

test('leaves no statement open after closing', async () => {
  await Promise.allSettled([connection.execute('INSERT INTO parts VALUES (?, 0)', ['Ölpumpe'])]);
  await connection.close();
  expect(openStatements.size).toBe(0);
});

test('deletes a database with the write-ahead log of a killed process', async () => {
  await connection.close();
  writeFileSync(path.join(databaseDirectory, 'test.db-wal'), 'incomplete frame');
  await sqliteDriver.deleteDatabase('test.db');
  expect(readdirSync(databaseDirectory)).toEqual([]);
});

test('accepts the deletion of a missing database', async () => {
  await sqliteDriver.deleteDatabase('missing.db');
  expect(readdirSync(databaseDirectory)).toEqual(['test.db']);
});
