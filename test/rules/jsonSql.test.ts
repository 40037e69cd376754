import { getTableColumns, sql } from 'drizzle-orm';
import fc from 'fast-check';
import { selectJsonList } from '../../src/db/jsonSql';
import { tasks } from '../../src/db/schema/syncedTables';
import { selectSingleRow } from '../../src/db/singleRow';
import { addTask, readRows } from '../support/sampleRecords';
import { MONTHLY } from '../support/sampleRepeats';
import { openTestAccount, type TestAccount } from '../support/testAccount';

let account: TestAccount;

beforeEach(async () => {
  account = await openTestAccount();
});
afterEach(() => account.dispose());

async function readTasksAsJson() {
  const rows = selectJsonList(getTableColumns(tasks), sql`tasks`, [tasks.title]);
  return (await account.database.read((db) => selectSingleRow(db, { rows }).get())).rows;
}

test('a JSON list has the values that an ordinary query gives', async () => {
  await addTask(account);
  const values = fc.record({
    title: fc.oneof(fc.string({ unit: 'grapheme' }), fc.json()),
    dueDate: fc.constantFrom(null, '2026-06-01'),
    dueMeter: fc.option(fc.integer({ min: 0, max: 10_000_000 }).map((value) => value / 7)),
    repeat: fc.constantFrom(null, MONTHLY),
    hasRepeated: fc.boolean(),
    createdAt: fc.maxSafeNat(),
  });
  const property = fc.asyncProperty(values, async (taskValues) => {
    await account.database.write(({ db }) => db.update(tasks).set({ ...taskValues }), 'sync');
    expect(await readTasksAsJson()).toEqual(await readRows(account, 'tasks'));
  });
  await fc.assert(property, { seed: 1, numRuns: 300 });
});

test('a JSON list is in the given order', async () => {
  for (const title of ['B', 'C', 'A']) await addTask(account, { title });
  expect((await readTasksAsJson()).map((task) => task.title)).toEqual(['A', 'B', 'C']);
});

test('a JSON list without rows is empty', async () => {
  expect(await readTasksAsJson()).toEqual([]);
});
