import fc from 'fast-check';
import { range } from 'es-toolkit';
import { insertRecords } from '../../src/db/writeRecords';
import { deleteWithUndo, undoDeletion } from '../../src/services/deletion/undoableDeletion';
import { setProjectArchived } from '../../src/services/projects/projects';
import { searchAccount } from '../../src/services/search/searchAccount';
import { searchEntryNotes } from '../../src/services/search/searchEntries';
import { insertLinks } from '../../src/services/tags/tagLinks';
import { createTasks, DEFAULT_TASK_VALUES } from '../../src/services/tasks/tasks';
import { addEntry, addProject, addTask, editEntry, readRow, readRows } from '../support/sampleRecords';
import { openTestAccount, type TestAccount } from '../support/testAccount';

let account: TestAccount, projectId: string, taskId: string;

beforeEach(async () => {
  account = await openTestAccount();
  projectId = await addProject(account);
  taskId = await addTask(account, { projectId });
});
afterEach(() => account.dispose());

async function search(text: string) {
  return (await searchAccount(account, { search: text, archived: false }))!;
}

async function findNotes(query: string) {
  return (await searchEntryNotes(account, query)).map((match) => match.note);
}

/** Inserts one entry for each item of `fieldsList`, oldest first, and returns their ids. */
async function insertEntries(fieldsList: object[]) {
  const template = await readRow(account, 'entries', await addEntry(account, taskId, { note: '#' }));
  const records = fieldsList.map((fields, index) => ({
    ...template,
    id: account.random.createUuid(),
    stepNumber: index + 2,
    createdAt: index,
    ...fields,
  }));
  await account.database.write((tx) => insertRecords(tx, 'entries', records));
  return records.map((record) => record.id);
}

function insertParts(entryIds: string[], name: string) {
  const records = entryIds.map((entryId) => ({
    id: `${entryId}_part`,
    entryId,
    name,
    count: 1,
    torque: null,
    order: 0,
  }));
  return account.database.write((tx) => insertRecords(tx, 'parts', records));
}

test.each([
  ['болт', 'Болт'],
  ['交換', 'ベアリング交換済み'],
  ['ﾍﾞｱﾘﾝｸﾞ', 'ベアリング交換済み'],
  ['olpumpe', 'Ölpumpe'],
  ['50%', 'About 50% worn'],
  ['[a]*?', 'Marked [A]*?'],
  ['GRÖSSE dichtung', 'Dichtung: Größe prüfen'],
  ['المضخة', 'تم فحص المضخة'],
  ['ΒΙΔΑ', 'Βίδα'],
  ['m8x40 3/8"', 'M8×40, 3/8” socket'],
  ['6204', 'SKF-62045'],
])('searching for %s finds only the step %s', async (query, note) => {
  await insertEntries([{ note }, { note: 'After 500 hours' }]);
  expect(await findNotes(query)).toEqual([note]);
});

test('every character of a query is literal', async () => {
  const text = fc.string({ unit: fc.constantFrom(...'ab5я*?[]^-%_\\\'"'), minLength: 1, maxLength: 4 });
  const notes = fc.sample(text, { seed: 1, numRuns: 50 });
  await insertEntries(notes.map((note) => ({ note })));
  await fc.assert(
    fc.asyncProperty(text, async (query) => {
      expect(await findNotes(query)).toEqual(notes.filter((note) => note.includes(query)).reverse());
    }),
    { seed: 2, numRuns: 300 },
  );
});

test('a step must contain every word', async () => {
  await insertEntries([{ note: 'Left bearing' }, { note: 'Right bearing' }]);
  expect(await findNotes('bearing left')).toEqual(['Left bearing']);
});

test('a match names its project and task', async () => {
  await addEntry(account, taskId);
  expect((await search('cover')).notes).toMatchObject([
    { projectName: 'Coolant pump', taskTitle: 'Remove impeller', stepNumber: 1 },
  ]);
});

test('an edited note is found by its new text only', async () => {
  await editEntry(account, await addEntry(account, taskId), { note: 'Seal replaced' });
  expect([await findNotes('cover'), await findNotes('seal')]).toEqual([[], ['Seal replaced']]);
});

test('a deleted step is found again only after Undo', async () => {
  const entryId = await addEntry(account, taskId);
  await deleteWithUndo(account, 'entries', entryId);
  expect(await findNotes('cover')).toEqual([]);
  await undoDeletion(account, entryId);
  expect(await findNotes('cover')).toEqual(['Cover off']);
});

test('a task is found by words from its title and its notes', async () => {
  await addTask(account, { projectId, title: 'Ölwechsel', notes: 'Use 10W-40' });
  expect((await search('10w olwechsel')).tasks).toMatchObject([
    { title: 'Ölwechsel', projectName: 'Coolant pump' },
  ]);
});

test.each([60, 1100])('of %i matching steps, each group holds the newest 50', async (entryCount) => {
  await addEntry(account, taskId, { tagNames: ['Gehäuse'] });
  const [tag] = await readRows(account, 'tags');
  const fields = { note: 'Gehäuse ab', storageLocation: 'Im Gehäuse' };
  const now = account.clock.now();
  const entryIds = await insertEntries(
    range(entryCount).map((index) => ({ ...fields, createdAt: now + index + 1 })),
  );
  await insertParts(entryIds, 'Gehäuseschraube');
  await account.database.write((tx) =>
    insertLinks(
      tx,
      entryIds.map((entryId) => ({ entryId, tagId: tag.id })),
    ),
  );

  const { notes, parts, locations, tags } = await search('GEHAUSE');

  for (const matches of [notes, parts, locations, tags]) {
    expect(matches.map((match) => match.id)).toEqual(entryIds.slice(-50).reverse());
  }
  expect([parts, locations, tags].map(([match]) => match.matchedText)).toEqual([
    'Gehäuseschraube',
    'Im Gehäuse',
    'Gehäuse',
  ]);
});

test.each([
  ['7k3m-9qxd', ['7K3M9QXD']],
  ['b2wn 4ote', ['B2WN40TE']],
  ['b2wn', ['B2WN40TE']],
  ['b2w', []],
  ['b2wn40tex', []],
])('the code %s finds %j', async (query, expectedCodes) => {
  await insertEntries([{ shortCode: '7K3M9QXD' }, { shortCode: 'B2WN40TE' }]);
  expect((await search(query)).codes.map((match) => match.matchedText)).toEqual(expectedCodes);
});

test('the code of a preprinted label finds the step that claimed it', async () => {
  const entryId = await addEntry(account, taskId);
  await account.database.write(async (tx) => {
    await insertRecords(tx, 'preprintedLabels', [{ id: 'label', shortCode: 'B2WN40TE', createdAt: 0 }]);
    await insertRecords(tx, 'labelClaims', [{ id: 'claim', labelId: 'label', entryId, createdAt: 0 }]);
  });
  expect((await search('b2wn 4ote')).codes).toMatchObject([{ id: entryId, matchedText: 'B2WN40TE' }]);
});

test('a pasted label payload finds its step', async () => {
  const entryId = await addEntry(account, taskId);
  expect((await search(`fixlog:entry/${entryId}`)).codes).toMatchObject([{ id: entryId }]);
});

test('archived projects are searched too', async () => {
  await addEntry(account, taskId, { note: 'Pump drained' });
  await setProjectArchived(account, projectId, true);
  expect(await search('pump')).toMatchObject({ hiddenProjectCount: 1, notes: [{ archived: true }] });
});

test.each(['', ' \n', '\0', '\u0301'])('the query %j is no search', async (query) => {
  expect(await search(query)).toBeNull();
});

test('a pasted document is searched by its beginning', async () => {
  const words = range(20_000).map((index) => `word${index}`);
  const note = words.slice(0, 100).join(' ');
  await addEntry(account, taskId, { note });
  expect((await search(words.join(' '))).notes).toMatchObject([{ note }]);
});

test('"tray a" does not find Tray B', async () => {
  await insertEntries([{ storageLocation: 'Tray A' }, { storageLocation: 'Tray B' }]);
  expect((await search('tray a')).locations).toMatchObject([{ matchedText: 'Tray A' }]);
});

test('tasks that were created together are found in their own order', async () => {
  const titles = range(5).map((index) => `Check ${index}`);
  await createTasks(
    account,
    projectId,
    titles.map((title) => ({ ...DEFAULT_TASK_VALUES, title })),
  );
  expect((await search('check')).tasks.map((task) => task.title)).toEqual(titles);
});
