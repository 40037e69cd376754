import fc from 'fast-check';
import { findStoredDraft, openDraft } from '../../src/services/entries/drafts';
import { createDraftWriter } from '../../src/services/entries/draftWriter';
import { listTimelineEntries } from '../../src/services/entries/entryQueries';
import { addTask } from '../support/sampleRecords';
import { openTestAccount, type TestAccount } from '../support/testAccount';

let account: TestAccount;

beforeAll(async () => {
  account = await openTestAccount();
});
afterAll(() => account.dispose());

test('among overlapping calls, the first save or discard decides, and otherwise the last store', async () => {
  const callSequences = fc.array(fc.constantFrom('store', 'store', 'store', 'save', 'discard'), {
    minLength: 1,
  });
  await fc.assert(
    fc.asyncProperty(callSequences, async (calls) => {
      const draft = await openDraft(account, { taskId: await addTask(account), entryId: null });
      const writer = createDraftWriter(account, draft);

      await Promise.all(calls.map((call, index) => writer[call]({ ...draft, note: `Note ${index}` })));

      const closingIndex = calls.findIndex((call) => call !== 'store');
      const savedNotes = (await listTimelineEntries(account, draft.taskId)).map((entry) => entry.note);
      const storedDraft = await findStoredDraft(account, draft);
      expect(savedNotes).toEqual(calls[closingIndex] === 'save' ? [`Note ${closingIndex}`] : []);
      expect(storedDraft?.note).toBe(closingIndex === -1 ? `Note ${calls.length - 1}` : undefined);
    }),
    { seed: 1, numRuns: 40 },
  );
});
