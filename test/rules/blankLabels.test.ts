import { range } from 'es-toolkit';
import fc from 'fast-check';
import { RecordNotFoundError } from '../../src/db/readRecords';
import { commitPendingDeletion } from '../../src/services/deletion/deleteRecords';
import { deleteWithUndo, undoDeletion } from '../../src/services/deletion/undoableDeletion';
import { discardDraft, openDraft, storeDraft } from '../../src/services/entries/drafts';
import { getBagInventory } from '../../src/services/labels/bagBatches';
import { createLabelCandidate, issueBlankLabels } from '../../src/services/labels/blankLabels';
import { listPrintableEntries, setEntriesPrinted } from '../../src/services/labels/entryLabels';
import { attachLabel, detachLabel } from '../../src/services/labels/labelClaims';
import { findEntriesByCode } from '../../src/services/labels/labelLookup';
import { searchLabelCodes } from '../../src/services/search/searchEntries';
import { listTaskChoices } from '../../src/services/tasks/taskChoices';
import { startTimer } from '../../src/services/time/timer';
import { addBaggedEntry, addBlankLabels, readLabelState } from '../support/sampleBags';
import { addEntry, addProject, addTask, editEntry, readRows } from '../support/sampleRecords';
import { MINUTE_MS, openTestAccount, reopenTestAccount } from '../support/testAccount';

let account, taskId, label, otherLabel;

beforeEach(async () => {
  account = await openTestAccount();
  taskId = await addTask(account);
  [label, otherLabel] = await addBlankLabels(account, 2);
});
afterEach(() => account.dispose());

describe('issuing', () => {
  test('a previewed label is unknown until it is issued', async () => {
    const candidate = createLabelCandidate(account.random);
    expect(await readLabelState(account, candidate)).toBe('unknown');
    await issueBlankLabels(account, [candidate]);
    expect(await readLabelState(account, candidate)).toBe('blank');
  });

  test('issuing a label again gives a new one', async () => {
    const [issuedLabel] = await issueBlankLabels(account, [label]);
    expect(issuedLabel.id).not.toBe(label.id);
    expect(await readLabelState(account, issuedLabel)).toBe('blank');
  });

  test('short codes stay unique across entries and labels when random bytes repeat', async () => {
    const byteValues = fc.sample(fc.noBias(fc.nat(31)), { seed: 1, numRuns: 1000 });
    jest
      .spyOn(account.random, 'createBytes')
      .mockImplementation((byteCount) => new Uint8Array(byteCount).fill(byteValues.pop()));
    for (const labelCount of range(1, 6)) {
      await addEntry(account, taskId);
      await addBlankLabels(account, labelCount);
    }
    const rows = [...(await readRows(account, 'entries')), ...(await readRows(account, 'preprintedLabels'))];
    expect(new Set(rows.map((row) => row.shortCode)).size).toBe(22);
  });
});

describe('attaching', () => {
  test('each bag of an entry resolves to it by short code', async () => {
    const entryId = await addBaggedEntry(account, taskId, [label, otherLabel]);
    for (const { id, shortCode } of [label, otherLabel]) {
      const matches = await findEntriesByCode(account, { kind: 'shortCode', shortCode });
      expect(matches).toMatchObject([{ entry: { id: entryId }, bag: { id, shortCode } }]);
    }
  });

  test('a label in a draft survives a restart', async () => {
    const target = { taskId, entryId: null };
    await storeDraft(account, { ...(await openDraft(account, target)), attachedLabels: [label] });
    account = await reopenTestAccount(account);
    expect((await openDraft(account, target)).attachedLabels).toEqual([label]);
  });

  test('the label of a discarded draft stays blank', async () => {
    const target = { taskId, entryId: null };
    await storeDraft(account, { ...(await openDraft(account, target)), attachedLabels: [label] });
    await discardDraft(account, target);
    expect(await readLabelState(account, label)).toBe('blank');
  });

  test('a label removed in the editor is blank again', async () => {
    const entryId = await addBaggedEntry(account, taskId, [label, otherLabel]);
    await editEntry(account, entryId, { attachedLabels: [otherLabel] });
    expect(await readLabelState(account, label)).toBe('blank');
    expect(await readLabelState(account, otherLabel)).toEqual([entryId]);
  });

  test('a detached label can be attached again', async () => {
    const entryId = await addBaggedEntry(account, taskId, [label]);
    await detachLabel(account, label.id, entryId);
    await attachLabel(account, label.id, entryId);
    expect(await readLabelState(account, label)).toEqual([entryId]);
  });

  test("search finds an entry by the start of a bag's code", async () => {
    const id = await addBaggedEntry(account, taskId, [label]);
    const matches = await searchLabelCodes(account, label.shortCode.slice(0, 6).toLowerCase());
    expect(matches).toMatchObject([{ id, matchedText: label.shortCode }]);
  });
});

describe('after its entry is deleted', () => {
  let entryId;

  beforeEach(async () => {
    entryId = await addBaggedEntry(account, taskId, [label]);
    await deleteWithUndo(account, 'tasks', taskId);
  });

  test('a label is unknown', async () => {
    await account.database.write(commitPendingDeletion);
    expect(await readLabelState(account, label)).toBe('unknown');
  });

  test('a label cannot be detached', async () => {
    await expect(detachLabel(account, label.id, entryId)).rejects.toThrow(RecordNotFoundError);
    expect(await readLabelState(account, label)).toBe('unknown');
  });

  test('undoing the deletion restores the label', async () => {
    await undoDeletion(account, taskId);
    expect(await readLabelState(account, label)).toEqual([entryId]);
  });
});

describe('bag inventory', () => {
  async function readInventory(scannedIds) {
    const { found, missing } = getBagInventory(await listPrintableEntries(account, { taskId }), scannedIds);
    return { found: found.map(({ bag }) => bag.id), missing: missing.map(({ bag }) => bag.id) };
  }

  test('attached and printed labels are missing until scanned', async () => {
    const entryId = await addBaggedEntry(account, taskId, [label, otherLabel]);
    await setEntriesPrinted(account, [entryId], true);
    expect(await readInventory([label.id])).toEqual({ found: [label.id], missing: [entryId, otherLabel.id] });
  });

  test("an entry's unprinted label counts only if it is scanned", async () => {
    const entryId = await addEntry(account, taskId);
    await addEntry(account, taskId);
    expect(await readInventory([entryId])).toEqual({ found: [entryId], missing: [] });
  });
});

describe('task choices', () => {
  const listTitles = async (search) => (await listTaskChoices(account, search)).map((task) => task.title);

  test("the running timer's task comes first, and done tasks last", async () => {
    await startTimer(account, taskId);
    for (const values of [{ title: 'Older' }, { title: 'Newer' }, { title: 'Done', status: 'done' }]) {
      account.clock.advance(MINUTE_MS);
      await addTask(account, values);
    }
    expect(await listTitles('')).toEqual(['Remove impeller', 'Newer', 'Older', 'Done']);
  });

  test('a search matches words of the task and its project', async () => {
    await addTask(account, {
      projectId: await addProject(account, { name: 'Lathe' }),
      title: 'Remove chuck',
    });
    expect(await listTitles('lathe remove')).toEqual(['Remove chuck']);
  });
});
