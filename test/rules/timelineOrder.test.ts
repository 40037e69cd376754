import fc from 'fast-check';
import { insertRecords } from '../../src/db/writeRecords';
import {
  findEntryDetail,
  listTimelineEntries,
  TIMELINE_PAGE_SIZE,
} from '../../src/services/entries/entryQueries';
import { sortInLoggingOrder } from '../../src/services/entries/loggingOrder';
import { addEntry, addTask, readRow } from '../support/sampleRecords';
import { openTestAccount, type TestAccount } from '../support/testAccount';

let account: TestAccount;

beforeEach(async () => {
  account = await openTestAccount();
});
afterEach(() => account.dispose());

/** Numbers have gaps and duplicates, clocks disagree, and half of the tasks have no suffix. */
const stepLists = fc.constantFrom(0, 2).chain((maxSuffix) => {
  const step = fc.record({
    stepNumber: fc.integer({ min: 1, max: 80 }),
    stepSuffix: fc.nat(maxSuffix),
    createdAt: fc.nat(200),
  });
  return fc.array(step, { maxLength: 3 * TIMELINE_PAGE_SIZE, size: 'max' });
});

/** Calls `checkTask` for random tasks, with the ids that sorting all of a task's steps gives. */
async function checkRandomTasks(checkTask: (taskId: string, orderedIds: string[]) => Promise<void>) {
  const template = await readRow(account, 'entries', await addEntry(account, await addTask(account)));
  const property = fc.asyncProperty(stepLists, async (steps) => {
    const taskId = await addTask(account);
    const records = steps.map((step) => ({ ...template, ...step, taskId, id: account.random.createUuid() }));
    await account.database.write((tx) => insertRecords(tx, 'entries', records));
    const orderedIds = sortInLoggingOrder(records).map((record) => record.id);
    await checkTask(taskId, orderedIds);
  });
  await fc.assert(property, { seed: 1, numRuns: 40 });
}

test.each([
  ['first', 0, TIMELINE_PAGE_SIZE],
  ['last', -TIMELINE_PAGE_SIZE, Infinity],
  ['all', 0, Infinity],
] as const)('the range "%s" is that part of the logging order', (range, start, end) =>
  checkRandomTasks(async (taskId, orderedIds) => {
    const entries = await listTimelineEntries(account, taskId, range);
    expect(entries.map((entry) => entry.id)).toEqual(orderedIds.slice(start, end));
  }),
);

test("a step's neighbours are those of the logging order", () =>
  checkRandomTasks(async (_, orderedIds) => {
    for (const [index, id] of orderedIds.entries()) {
      const { previousEntry, nextEntry } = (await findEntryDetail(account, id))!;
      expect([previousEntry?.id, nextEntry?.id]).toEqual([orderedIds[index - 1], orderedIds[index + 1]]);
    }
  }));
