import { range } from 'es-toolkit';
import { insertRecords } from '../../src/db/writeRecords';
import { setProjectArchived } from '../../src/services/projects/projects';
import { PHOTOS_PER_READ, visitMissingActivePhotos } from '../../src/sync/photos/missingPhotos';
import { recoverAfterLaunch } from '../../src/sync/recoverAfterLaunch';
import { addEntry, addProject, addTask } from '../support/sampleRecords';
import { openTestAccount, type TestAccount } from '../support/testAccount';

let account: TestAccount;

beforeEach(async () => {
  account = await openTestAccount();
});
afterEach(() => account.dispose());

/** Adds a project with uploaded photos that have no file. */
async function addPhotos({
  archived = false,
  photoCount = PHOTOS_PER_READ + 1,
  localUri = null as string | null,
}) {
  const projectId = await addProject(account, { archived });
  const entryId = await addEntry(account, await addTask(account, { projectId }));
  const photoIds = range(photoCount).map(() => account.random.createUuid());
  const fields = {
    entryId,
    localUri,
    remotePath: 'path',
    width: 4,
    height: 3,
    order: 0,
    rotation: 0,
  } as const;
  const records = photoIds.map((id) => ({ ...fields, id }));
  await account.database.write((tx) => insertRecords(tx, 'attachments', records));
  return { projectId, photoIds };
}

async function listVisitedIds() {
  const ids: string[] = [];
  await visitMissingActivePhotos(account, async (id) => void ids.push(id));
  return ids;
}

async function countWrites(work: () => Promise<unknown>) {
  const listener = jest.fn();
  account.database.subscribe(listener);
  await work();
  return listener.mock.calls.length;
}

test('each photo of an active project is visited once, the last stored first', async () => {
  const older = await addPhotos({});
  await addPhotos({ archived: true, photoCount: 2 * PHOTOS_PER_READ });
  const newer = await addPhotos({});
  expect(await listVisitedIds()).toEqual([...older.photoIds, ...newer.photoIds].reverse());
});

test('skipped photos are visited once their project is active again', async () => {
  const { projectId, photoIds } = await addPhotos({ archived: true });
  await listVisitedIds();
  await setProjectArchived(account, projectId, false);
  expect(await listVisitedIds()).toEqual(photoIds.reverse());
});

test('the photos of an archived project are marked only once', async () => {
  await addPhotos({ archived: true });
  await listVisitedIds();
  expect(await countWrites(listVisitedIds)).toBe(0);
});

test('a launch finds all of 2,500 lost files', async () => {
  const { photoIds } = await addPhotos({ photoCount: 2500, localUri: 'lost.jpg' });
  await recoverAfterLaunch(account);
  expect(await listVisitedIds()).toEqual(photoIds.reverse());
});

test('a launch with nothing to repair writes nothing', async () => {
  await addPhotos({});
  expect(await countWrites(() => recoverAfterLaunch(account))).toBe(0);
});
