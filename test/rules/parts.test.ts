import { outbox } from '../../src/db/schema/localTables';
import { deleteWithUndo, undoDeletion } from '../../src/services/deletion/undoableDeletion';
import { openDraft, storeDraft } from '../../src/services/entries/drafts';
import { saveEntry } from '../../src/services/entries/saveEntry';
import { findLastTorqueUnit, listProjectParts } from '../../src/services/parts/partQueries';
import {
  listStorageLocations,
  setEntriesLocation,
  suggestStorageLocations,
} from '../../src/services/parts/storageLocations';
import { addMarkedEntry, createPart, createPin, editMarkup, readEntry } from '../support/sampleParts';
import { addEntry, addProject, addTask, editEntry, openEntryDraft, readRows } from '../support/sampleRecords';
import { MINUTE_MS, openTestAccount, reopenTestAccount, type TestAccount } from '../support/testAccount';

let account: TestAccount, projectId: string, taskId: string, entryId: string, part, pin, photo;

beforeEach(async () => {
  account = await openTestAccount();
  projectId = await addProject(account);
  taskId = await addTask(account, { projectId });
  ({ entryId, part, pin, photo } = await addMarkedEntry(account, taskId));
});
afterEach(() => account.dispose());

async function addStoredParts(storageLocation: string, names: string[], parentTaskId = taskId) {
  account.clock.advance(MINUTE_MS);
  const draft = await openDraft(account, { taskId: parentTaskId, entryId: null });
  return saveEntry(account, { ...draft, storageLocation, parts: names.map((name) => createPart({ name })) });
}

describe('parts', () => {
  test('are saved in order, with their parsed numbers', async () => {
    const nut = createPart({ name: 'Nut', count: '4', torque: '24,5', torqueUnit: 'lbfFt' });
    await editEntry(account, entryId, { parts: [part, nut] });
    expect((await readEntry(account, entryId)).parts).toMatchObject([
      { name: 'M8 bolt', count: 1, torque: null },
      { name: 'Nut', count: 4, torque: { value: 24.5, unit: 'lbfFt' } },
    ]);
  });

  test('an ambiguous torque refuses the save', async () => {
    const parts = [{ ...part, torque: '1,250' }];
    await expect(editEntry(account, entryId, { parts })).rejects.toThrow('parts.errors.ambiguous');
  });

  test('a draft with a half-typed part, a location and marks survives a relaunch', async () => {
    const draft = {
      ...(await openEntryDraft(account, entryId)),
      parts: [part, createPart({ name: '', torque: '24,' })],
      storageLocation: 'Tra',
      photos: [{ ...photo, rotation: 90, pins: [] }],
    };
    await storeDraft(account, draft);
    account = await reopenTestAccount(account);
    expect(await openEntryDraft(account, entryId)).toEqual(draft);
  });

  test('a save keeps the edits made since its draft was opened', async () => {
    const draft = await openEntryDraft(account, entryId);
    await editEntry(account, entryId, {
      parts: [{ ...part, count: '6' }, createPart({ name: 'Nut' })],
      storageLocation: 'Tray B',
    });
    await saveEntry(account, { ...draft, parts: [{ ...part, name: 'M10 bolt' }] });
    expect(await readEntry(account, entryId)).toMatchObject({
      parts: [{ name: 'M10 bolt', count: 6 }, { name: 'Nut' }],
      storageLocation: 'Tray B',
    });
  });

  test('a save restores an edited part that was deleted since its draft was opened', async () => {
    const draft = await openEntryDraft(account, entryId);
    await editEntry(account, entryId, { parts: [] });
    await saveEntry(account, { ...draft, parts: [{ ...part, count: '6' }] });
    expect((await readEntry(account, entryId)).parts).toMatchObject([{ name: 'M8 bolt', count: 6 }]);
  });

  test('the last torque unit is that of the newest part with a torque', async () => {
    await editEntry(account, entryId, {
      parts: [createPart({ torque: '9', torqueUnit: 'lbfIn' }), createPart()],
    });
    expect(await findLastTorqueUnit(account)).toBe('lbfIn');
  });
});

describe('marks', () => {
  test('removing a part deletes its pins', async () => {
    await editEntry(account, entryId, { parts: [] });
    expect(await readRows(account, 'pins')).toEqual([]);
  });

  test('removing a part renumbers the pins of later parts', async () => {
    const nut = createPart({ name: 'Nut' });
    await editEntry(account, entryId, {
      parts: [part, nut],
      photos: [{ ...photo, pins: [createPin(nut.id)] }],
    });
    await editEntry(account, entryId, { parts: [nut] });
    expect((await readEntry(account, entryId)).photos[0].pins).toMatchObject([{ partId: nut.id, number: 1 }]);
  });

  test('removing a photo deletes its marks', async () => {
    await editEntry(account, entryId, { photos: [] });
    expect([...(await readRows(account, 'pins')), ...(await readRows(account, 'arrows'))]).toEqual([]);
  });

  test.each(['photos', 'parts'])(
    "a draft's new pin is dropped if the %s were deleted meanwhile",
    async (key) => {
      const draft = await openEntryDraft(account, entryId);
      await editEntry(account, entryId, { [key]: [] });
      await saveEntry(account, { ...draft, photos: [{ ...photo, pins: [pin, createPin(part.id)] }] });
      expect(await readRows(account, 'pins')).toEqual([]);
    },
  );

  test('a save keeps the markup made since its draft was opened', async () => {
    const draft = await openEntryDraft(account, entryId);
    await editMarkup(account, entryId, { rotation: 180, pins: [] });
    await saveEntry(account, { ...draft, photos: [{ ...photo, arrows: [] }] });
    expect((await readEntry(account, entryId)).photos).toMatchObject([
      { rotation: 180, pins: [], arrows: [] },
    ]);
  });

  test('rotating changes no other field of the photo and no mark', async () => {
    await account.database.write((tx) => tx.db.delete(outbox));
    await editMarkup(account, entryId, { rotation: 90 });
    const changes = await account.database.read((db) => db.select().from(outbox));
    expect(changes.map((change) => change.fields)).toEqual([{ rotation: 90 }]);
  });

  test("undoing an entry's deletion restores its parts and marks", async () => {
    const expected = await readEntry(account, entryId);
    await deleteWithUndo(account, 'entries', entryId);
    await undoDeletion(account, entryId);
    expect(await readEntry(account, entryId)).toEqual(expected);
  });
});

describe('storage locations', () => {
  test('setEntriesLocation moves the entries that still exist', async () => {
    const deletedId = await addEntry(account, taskId);
    await deleteWithUndo(account, 'entries', deletedId);
    await setEntriesLocation(account, [deletedId, entryId], ' Shelf 3 ');
    expect((await readEntry(account, entryId)).storageLocation).toBe('Shelf 3');
  });

  test('are listed once each, most recently used first', async () => {
    for (const name of ['tray  b', 'Shelf', 'Tray B']) await addStoredParts(name, []);
    expect(await listStorageLocations(account)).toEqual(['Tray B', 'Shelf']);
  });

  test('suggestions ignore case and accents', () => {
    expect(suggestStorageLocations('ETAG', ['Tray B', 'Étagère 2'])).toEqual(['Étagère 2']);
  });
});

describe("a project's parts list", () => {
  async function readGroups() {
    const groups = await listProjectParts(account, projectId);
    return groups.map(({ storageLocation, items }) => [
      storageLocation,
      items.map((item) => item.part?.name),
    ]);
  }

  test('groups by location in natural order, with unstored parts last', async () => {
    await addStoredParts('Tray 10', ['Nut']);
    await addStoredParts('Tray 2', ['Washer', 'Clip']);
    await addStoredParts('tray 2', ['Seal']);
    expect(await readGroups()).toEqual([
      ['Tray 2', ['Washer', 'Clip', 'Seal']],
      ['Tray 10', ['Nut']],
      ['', ['M8 bolt']],
    ]);
  });

  test('includes an entry without parts only if it has a location', async () => {
    await addEntry(account, taskId);
    await addStoredParts('Shelf', []);
    expect(await readGroups()).toEqual([
      ['Shelf', [undefined]],
      ['', ['M8 bolt']],
    ]);
  });

  test("omits other projects' parts", async () => {
    await addStoredParts('Shelf', ['Nut'], await addTask(account));
    expect(await readGroups()).toEqual([['', ['M8 bolt']]]);
  });
});
