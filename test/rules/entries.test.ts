import { outbox, syncQueue } from '../../src/db/schema/localTables';
import { deleteWithUndo, UNDO_PERIOD_MS, undoDeletion } from '../../src/services/deletion/undoableDeletion';
import { discardDraft, findStoredDraft, openDraft, storeDraft } from '../../src/services/entries/drafts';
import { findEntryDetail, listTimelineEntries } from '../../src/services/entries/entryQueries';
import { saveEntry } from '../../src/services/entries/saveEntry';
import { recoverAfterLaunch } from '../../src/sync/recoverAfterLaunch';
import { commitExpiredDeletion } from '../../src/sync/undoExpiry';
import {
  addEntry,
  addTask,
  editEntry,
  importSamplePhoto,
  listPhotoFileNames,
  openEntryDraft,
  readRow,
} from '../support/sampleRecords';
import { openTestAccount, reopenTestAccount, type TestAccount } from '../support/testAccount';

let account: TestAccount, taskId: string;

beforeEach(async () => {
  account = await openTestAccount();
  taskId = await addTask(account);
});
afterEach(() => account.dispose());

describe('saving', () => {
  test("never reuses a deleted step's number", async () => {
    await deleteWithUndo(account, 'entries', await addEntry(account, taskId));
    expect((await readRow(account, 'entries', await addEntry(account, taskId))).stepNumber).toBe(2);
  });

  test('refuses an entry without a note, photo or tag', async () => {
    await expect(addEntry(account, taskId, { note: '  ' })).rejects.toThrow('entries.errors.empty');
  });

  test('refuses an eleventh photo', async () => {
    await expect(addEntry(account, taskId, { photoCount: 11 })).rejects.toThrow('photos');
  });

  test('reorders photos and deletes the files of removed ones', async () => {
    const entryId = await addEntry(account, taskId, { photoCount: 3 });
    const [first, , third] = (await openEntryDraft(account, entryId)).photos;
    await editEntry(account, entryId, { photos: [third, first] });
    expect((await openEntryDraft(account, entryId)).photos).toEqual([third, first]);
    expect(await listPhotoFileNames(account)).toHaveLength(4);
  });
});

test('the next step skips a deleted one', async () => {
  const firstId = await addEntry(account, taskId);
  await deleteWithUndo(account, 'entries', await addEntry(account, taskId));
  await addEntry(account, taskId);
  expect(await findEntryDetail(account, firstId)).toMatchObject({
    previousEntry: null,
    nextEntry: { stepNumber: 3 },
  });
});

describe('a draft', () => {
  let draft;

  beforeEach(async () => {
    const emptyDraft = await openDraft(account, { taskId, entryId: null });
    draft = { ...emptyDraft, note: 'Half a sent', photos: [await importSamplePhoto(account)] };
    await storeDraft(account, draft);
  });

  test('survives a relaunch with its photo', async () => {
    account = await reopenTestAccount(account);
    await recoverAfterLaunch(account);
    expect(await openDraft(account, { taskId, entryId: null })).toEqual(draft);
    expect(await listPhotoFileNames(account)).toHaveLength(2);
  });

  test('is removed by saving, which keeps its photo', async () => {
    await saveEntry(account, draft);
    expect(await findStoredDraft(account, draft)).toBeNull();
    expect(await listPhotoFileNames(account)).toHaveLength(2);
  });

  test('loses its photo files when discarded', async () => {
    await discardDraft(account, draft);
    expect(await listPhotoFileNames(account)).toEqual([]);
  });
});

describe('deleting a task', () => {
  let timeline, queues;

  function readQueues() {
    return account.database.read(async (db) => ({
      changes: await db.select().from(outbox),
      photos: await db.select().from(syncQueue),
    }));
  }

  beforeEach(async () => {
    await addEntry(account, taskId, { photoCount: 1, tagNames: ['screws'] });
    timeline = await listTimelineEntries(account, taskId);
    queues = await readQueues();
    await deleteWithUndo(account, 'tasks', taskId);
  });

  test('hides its steps at once', async () => {
    expect(await findEntryDetail(account, timeline[0].id)).toBeNull();
  });

  test('touches no queue or file during the undo period', async () => {
    account.clock.advance(UNDO_PERIOD_MS - 1);
    await commitExpiredDeletion(account);
    expect(await readQueues()).toEqual(queues);
    expect(await listPhotoFileNames(account)).toHaveLength(2);
  });

  test('can be undone', async () => {
    await undoDeletion(account, taskId);
    expect(await listTimelineEntries(account, taskId)).toEqual(timeline);
  });

  test('deletes the files and queues the remote deletion after the undo period', async () => {
    account.clock.advance(UNDO_PERIOD_MS);
    await commitExpiredDeletion(account);
    expect((await readQueues()).photos).toMatchObject([{ op: 'delete' }]);
    expect(await listPhotoFileNames(account)).toEqual([]);
  });

  test('becomes permanent at the next launch', async () => {
    account = await reopenTestAccount(account);
    await recoverAfterLaunch(account);
    expect(await undoDeletion(account, taskId)).toBe(false);
    expect(await listPhotoFileNames(account)).toEqual([]);
  });
});
