import { outbox, syncQueue } from '../../../src/db/schema/localTables';
import { previewRestore } from '../../../src/services/backup/previewRestore';
import { commitPendingDeletion } from '../../../src/services/deletion/deleteRecords';
import { deleteWithUndo } from '../../../src/services/deletion/undoableDeletion';
import { findEntriesByCode } from '../../../src/services/labels/labelLookup';
import { deleteTag } from '../../../src/services/tags/tags';
import { startTimer } from '../../../src/services/time/timer';
import { backUpAccount, dumpAccount, openBackupBytes, restoreAccount } from '../../support/backups';
import {
  addEntry,
  addTask,
  editEntry,
  editTask,
  listPhotoFileNames,
  readRow,
  readRows,
} from '../../support/sampleRecords';
import { DAY_MS, HOUR_MS } from '../../support/testAccount';
import { setUpBackupFixture } from './backupFixture';

const fixture = setUpBackupFixture();

const readTable = (account, table) => account.database.read((db) => db.select().from(table));

test('printed labels resolve in another account', async () => {
  const { source, target, entryId } = fixture;
  const { shortCode } = await readRow(source, 'entries', entryId);

  await restoreAccount(target, await backUpAccount(source));

  const expectedMatches = [{ entry: { id: entryId, stepNumber: 1 } }];
  expect(await findEntriesByCode(target, { kind: 'id', id: entryId })).toMatchObject(expectedMatches);
  expect(await findEntriesByCode(target, { kind: 'shortCode', shortCode })).toMatchObject(expectedMatches);
});

test('restored photos are queued for upload', async () => {
  await restoreAccount(fixture.target, await backUpAccount(fixture.source));
  expect(await readTable(fixture.target, syncQueue)).toMatchObject([{ op: 'upload' }]);
});

test('the preview counts what a restore will do', async () => {
  const { source, target, taskId, entryId } = fixture;
  await restoreAccount(target, await backUpAccount(source));
  await deleteWithUndo(target, 'entries', entryId);
  await target.database.write(commitPendingDeletion);
  await addEntry(source, taskId);

  const { counts } = await previewRestore(target, await openBackupBytes(await backUpAccount(source)));

  expect(counts).toEqual({
    projects: { unchanged: 1 },
    tasks: { updated: 1 },
    entries: { undeleted: 1, added: 1 },
    attachments: { undeleted: 1 },
    other: { unchanged: 1, undeleted: 1 },
  });
});

test('a second restore writes nothing', async () => {
  const { source, target } = fixture;
  await addEntry(target, await addTask(target), { tagNames: ['screws'] });
  const file = await backUpAccount(source);
  await restoreAccount(target, file);
  const expectedState = [await dumpAccount(target), await readTable(target, outbox)];

  await restoreAccount(target, file);

  expect([await dumpAccount(target), await readTable(target, outbox)]).toEqual(expectedState);
});

test("the account's own tag is used for a tag of the same name", async () => {
  const { source, target } = fixture;
  await addEntry(target, await addTask(target), { tagNames: ['screws'] });
  const [{ id }] = await readRows(target, 'tags');

  await restoreAccount(target, await backUpAccount(source));

  expect(await dumpAccount(target)).toMatchObject({
    tags: [{ id, name: 'screws' }],
    entryTags: [{ tagId: id }, { tagId: id }],
  });
});

test('edits made after the backup stay', async () => {
  const { source, taskId, entryId } = fixture;
  await editTask(source, taskId, { progress: 1 });
  const file = await backUpAccount(source);
  // More edits than a stamp remembers, on a clock that was set back.
  source.clock.advance(-DAY_MS);
  for (const progress of [2, 3, 4, 5]) await editTask(source, taskId, { progress });
  await editEntry(source, entryId, { note: 'Left-hand thread', tags: [] });
  const expectedData = await dumpAccount(source);

  await restoreAccount(source, file);

  expect(await dumpAccount(source)).toEqual(expectedData);
});

test.each([
  ['older', 'newer'],
  ['newer', 'older'],
])('restoring the %s and then the %s backup gives the newer data', async (first, second) => {
  const { source, target, taskId, entryId } = fixture;
  await editEntry(source, entryId, { note: 'First version' });
  const older = await backUpAccount(source);
  await editEntry(source, entryId, { note: 'Second version' });
  await editTask(source, taskId, { status: 'done' });
  const files = { older, newer: await backUpAccount(source) };

  await restoreAccount(target, files[first]);
  await restoreAccount(target, files[second]);

  expect(await dumpAccount(target)).toEqual(await dumpAccount(source));
});

test('a project whose deletion could still be undone comes back for good', async () => {
  const { source, projectId } = fixture;
  const expectedData = await dumpAccount(source);
  const file = await backUpAccount(source);
  await deleteWithUndo(source, 'projects', projectId);

  await restoreAccount(source, file);
  await source.database.write(commitPendingDeletion);

  expect(await dumpAccount(source)).toEqual(expectedData);
});

test('a deleted tag comes back with its links', async () => {
  const { source } = fixture;
  const expectedData = await dumpAccount(source);
  const file = await backUpAccount(source);
  await deleteTag(source, expectedData.tags[0].id);

  await restoreAccount(source, file);

  expect(await dumpAccount(source)).toEqual(expectedData);
});

test('a timer that was running ends at the time of the backup', async () => {
  const { source, target, taskId } = fixture;
  await startTimer(source, taskId);
  source.clock.advance(HOUR_MS);
  target.clock.advance(DAY_MS);

  await restoreAccount(target, await backUpAccount(source));

  expect(await readRows(target, 'timeSessions')).toMatchObject([{ endedAt: source.clock.now() }]);
});

test('a restored step whose number was taken gets a suffix', async () => {
  const { source, target, taskId } = fixture;
  await restoreAccount(target, await backUpAccount(source));
  await addEntry(target, taskId);
  source.clock.advance(HOUR_MS);
  const laterEntryId = await addEntry(source, taskId);

  await restoreAccount(target, await backUpAccount(source));

  expect(await readRow(target, 'entries', laterEntryId)).toMatchObject({ stepNumber: 2, stepSuffix: 1 });
});

test('a restore that fails at its last table leaves no record and no file', async () => {
  const { source, target } = fixture;
  const expectedData = await dumpAccount(target);
  await target.database.write((tx) =>
    tx.db.run(
      `CREATE TRIGGER failure BEFORE INSERT ON entryTags BEGIN SELECT RAISE(ABORT, 'disk is full'); END`,
    ),
  );

  await expect(restoreAccount(target, await backUpAccount(source))).rejects.toThrow('entryTags');

  expect(await dumpAccount(target)).toEqual(expectedData);
  expect(await listPhotoFileNames(target)).toEqual([]);
});

test('a cancelled restore leaves no record and no file', async () => {
  const { source, target } = fixture;
  const controller = new AbortController();
  const options = {
    signal: controller.signal,
    onProgress: (fraction) => fraction === 1 && controller.abort(),
  };

  await expect(restoreAccount(target, await backUpAccount(source), options)).rejects.toThrow('aborted');

  expect([await readRows(target, 'projects'), await listPhotoFileNames(target)]).toEqual([[], []]);
});
