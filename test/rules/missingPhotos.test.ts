import { range } from 'es-toolkit';
import { insertRecords } from '../../src/db/writeRecords';
import { setProjectArchived } from '../../src/services/projects/projects';
import { listMissingActivePhotos, PHOTOS_PER_READ } from '../../src/sync/photos/missingPhotos';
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

const listMissingIds = () => listMissingActivePhotos(account);

async function countWrites(work: () => Promise<unknown>) {
  const listener = jest.fn();
  account.database.subscribe(listener);
  await work();
  return listener.mock.calls.length;
}

test('each photo of an active project is listed once', async () => {
  const first = await addPhotos({});
  await addPhotos({ archived: true, photoCount: 2 * PHOTOS_PER_READ });
  const second = await addPhotos({});
  expect((await listMissingIds()).sort()).toEqual([...first.photoIds, ...second.photoIds].sort());
});

test("the newest step's photo is listed first, although it was stored first", async () => {
  const { photoIds } = await addPhotos({ photoCount: 1 });
  account.clock.advance(-1000);
  await addPhotos({});
  expect((await listMissingIds())[0]).toBe(photoIds[0]);
});

test('skipped photos are listed once their project is active again', async () => {
  const { projectId, photoIds } = await addPhotos({ archived: true });
  await listMissingIds();
  await setProjectArchived(account, projectId, false);
  expect(await listMissingIds()).toEqual(photoIds.reverse());
});

test('the photos of an archived project are marked only once', async () => {
  await addPhotos({ archived: true });
  await listMissingIds();
  expect(await countWrites(listMissingIds)).toBe(0);
});

test('a launch finds all of 2,500 lost files', async () => {
  const { photoIds } = await addPhotos({ photoCount: 2500, localUri: 'lost.jpg' });
  await recoverAfterLaunch(account);
  expect(await listMissingIds()).toEqual(photoIds.reverse());
});

test('a launch with nothing to repair writes nothing', async () => {
  await addPhotos({});
  expect(await countWrites(() => recoverAfterLaunch(account))).toBe(0);
});
