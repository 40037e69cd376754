import { listTimelineEntries } from '../../src/services/entries/entryQueries';
import { splitTagNames } from '../../src/services/tags/draftTags';
import { deleteTag, listTags, mergeTags, updateTag } from '../../src/services/tags/tags';
import { addEntry, addTask } from '../support/sampleRecords';
import { openTestAccount, type TestAccount } from '../support/testAccount';

let account: TestAccount, taskId: string;

beforeEach(async () => {
  account = await openTestAccount();
  taskId = await addTask(account);
});
afterEach(() => account.dispose());

test.each([
  ['Öl', 'öl', 1],
  ['Öl', 'O\u0308L ', 1],
  ['Болт', 'болт', 1],
  ['Öl', 'Ol', 2],
])('"%s" and "%s" make %i tag(s)', async (firstName, secondName, expectedCount) => {
  await addEntry(account, taskId, { tagNames: [firstName] });
  await addEntry(account, taskId, { tagNames: [secondName] });
  expect(await listTags(account)).toHaveLength(expectedCount);
});

describe('with the tags bolts and screws', () => {
  let bolts, screws;

  beforeEach(async () => {
    await addEntry(account, taskId, { tagNames: ['bolts'] });
    await addEntry(account, taskId, { tagNames: ['bolts', 'screws'] });
    [bolts, screws] = await listTags(account);
  });

  test('renaming onto an existing name reports that tag and changes nothing', async () => {
    const result = await updateTag(account, bolts, { ...bolts, name: 'SCREWS' });
    expect(result).toMatchObject({ status: 'name_taken', existingTag: { id: screws.id } });
    expect(await listTags(account)).toEqual([bolts, screws]);
  });

  test("renaming can change a tag's own case", async () => {
    await updateTag(account, bolts, { ...bolts, name: 'Bolts' });
    expect(await listTags(account)).toMatchObject([{ name: 'Bolts' }, screws]);
  });

  test('merging links each entry once', async () => {
    await mergeTags(account, bolts.id, screws.id);
    expect(await listTags(account)).toMatchObject([{ name: 'screws', entryCount: 2 }]);
  });

  test('deleting removes only the links', async () => {
    await deleteTag(account, bolts.id);
    expect(await listTimelineEntries(account, taskId)).toMatchObject([
      { tags: [] },
      { tags: [{ name: 'screws' }] },
    ]);
  });
});

test.each([
  ['screws, cable', ['screws'], 'cable'],
  ['screws, ', ['screws'], ''],
  ['shim 1,5 mm', [], 'shim 1,5 mm'],
  [`seal, ${'x'.repeat(31)}, nut`, ['seal'], `${'x'.repeat(31)}, nut`],
])('typed text %j completes the names %j', (text, completeNames, remainingText) => {
  expect(splitTagNames(text)).toEqual({ completeNames, remainingText });
});
