import { mkdtempSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import migrations from '../../src/db/migrations/statements.json';
import { findEntryDetail } from '../../src/services/entries/entryQueries';
import { listStorageLocations } from '../../src/services/parts/storageLocations';
import { listProjects } from '../../src/services/projects/projectList';
import { searchEntryNotes } from '../../src/services/search/searchEntries';
import { createNodeServices } from '../support/nodeServices';
import { openTestAccount, type TestAccount } from '../support/testAccount';

const USER = { id: 'user', email: 'owner@example.com', createdAt: '2026-01-01T00:00:00Z' };

const FIRST_RELEASE_INSERTS = [
  `users (id, email, createdAt, syncCursor) VALUES ('user', 'owner@example.com', 1, 'cursor')`,
  `projects (id, name, description, archived, createdAt, updatedAt, userId, searchText)
    VALUES ('project', 'Pump', '', 0, 1, 1, 'user', 'pump')`,
  `tasks (id, projectId, title, notes, status, priority, dueDate, progress, sortIndex, lastStepNumber,
    createdAt, updatedAt) VALUES ('task', 'project', 'Strip', '', 'todo', 'low', '2026-06-01', 0, 0, 1, 1, 9)`,
  `timeSessions (id, taskId, startedAt, endedAt, manual)
    VALUES ('closed', 'task', 10, 70, 0), ('open', 'task', 80, NULL, 0)`,
  `entries (id, taskId, stepNumber, stepSuffix, shortCode, createdAt, updatedAt, note, storageLocation,
    searchText) VALUES ('entry', 'task', 1, 0, '7K3M9QXD', 1, 1, 'Cover off', 'Tray A', 'cover off')`,
  `attachments (id, entryId, remotePath, width, height, "order") VALUES ('photo', 'entry', 'path', 4, 3, 0)`,
  `tags (id, name, color, userId, foldedName) VALUES ('tag', 'Seal', '#ffd651', 'user', 'seal')`,
  `entryTags (id, entryId, tagId) VALUES ('entry_tag', 'entry', 'tag')`,
  `outbox (id, operation, "table", recordId, generation, fields, stamps, createdAt)
    VALUES ('change', 'patch', 'entries', 'entry', 0, '{"note":"Cover off"}', '{}', 1)`,
];

let account: TestAccount;
let rowsByQuery: Map<string, unknown[]>;

function openConnection(directory: string) {
  return createNodeServices(directory).sqlite.openDatabase(`${USER.id}.db`);
}

beforeAll(async () => {
  const directory = mkdtempSync(join(tmpdir(), 'benchtag-account-'));
  const connection = await openConnection(directory);
  const inserts = FIRST_RELEASE_INSERTS.map((text) => `INSERT INTO ${text}`);
  for (const statement of [...migrations[0], 'PRAGMA user_version = 1', ...inserts])
    await connection.execute(statement, []);

  const tableQueries = await connection.execute(
    `SELECT format('SELECT %s FROM %s ORDER BY rowid', group_concat('"' || columns.name || '"'), tables.name)
    FROM sqlite_schema AS tables, pragma_table_info(tables.name) AS columns GROUP BY tables.name`,
    [],
  );
  rowsByQuery = new Map();
  for (const query of tableQueries.map(String)) rowsByQuery.set(query, await connection.execute(query, []));
  await connection.close();
  account = await openTestAccount(USER, undefined, directory);
});
afterAll(() => account.dispose());

describe('a database of the first release', () => {
  test('keeps every value of every table', async () => {
    const connection = await openConnection(account.directory);
    expect(await connection.execute('PRAGMA user_version', [])).toEqual([[migrations.length]]);
    for (const [query, rows] of rowsByQuery) expect(await connection.execute(query, [])).toEqual(rows);
    await connection.close();
  });

  test('lists its project', async () => {
    expect(await listProjects(account, { archived: false, search: '', sort: 'name' })).toMatchObject([
      { name: 'Pump', nearestDueDate: '2026-06-01', updatedAt: 9, closedMs: 60, runningSince: 80 },
    ]);
  });

  test('shows its step', async () => {
    expect(await findEntryDetail(account, 'entry')).toMatchObject({
      entry: { note: 'Cover off', photos: [{ id: 'photo' }], tags: [{ name: 'Seal' }] },
    });
  });

  test('finds its note', async () => {
    expect(await searchEntryNotes(account, 'cover')).toMatchObject([{ id: 'entry' }]);
  });

  test('lists its storage location', async () => {
    expect(await listStorageLocations(account)).toEqual(['Tray A']);
  });
});
