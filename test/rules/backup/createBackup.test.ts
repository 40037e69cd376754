import { range } from 'es-toolkit';
import { unzipSync } from 'fflate';
import { readdirSync } from 'node:fs';
import { join } from 'node:path';
import { attachments, tasks } from '../../../src/db/schema/syncedTables';
import { insertRecords } from '../../../src/db/writeRecords';
import { NetworkError } from '../../../src/services/api/errors';
import { readZipDirectory } from '../../../src/services/backup/zipDirectory';
import { createZipWriter } from '../../../src/services/backup/zipWriter';
import { getPhotoDirectory } from '../../../src/services/photos/photoFiles';
import { backUpAccount, dumpAccount, restoreAccount } from '../../support/backups';
import { createPickedFile } from '../../support/nodeTransferFiles';
import { addEntry, addTask, readRows } from '../../support/sampleRecords';
import { setUpBackupFixture } from './backupFixture';

const fixture = setUpBackupFixture();

async function removeLocalPhotos(account) {
  await account.files.deleteDirectory(getPhotoDirectory(account.userId));
  await account.database.write((tx) => tx.db.update(attachments).set({ localUri: null }));
}

async function addDetails({ source, projectId, entryId } = fixture) {
  const [{ id: attachmentId }] = await readRows(source, 'attachments');
  const torque = { value: 2.5, unit: 'Nm' } as const;
  await source.database.write(async (tx) => {
    await insertRecords(tx, 'parts', [{ id: 'part', entryId, name: 'M8', count: 4, torque, order: 0 }]);
    await insertRecords(tx, 'pins', [
      { id: 'pin', attachmentId, partId: 'part', position: { x: 0.1, y: 1 } },
    ]);
    await insertRecords(tx, 'meterReadings', [{ id: 'reading', projectId, value: 120.5, createdAt: 1 }]);
    await insertRecords(tx, 'preprintedLabels', [{ id: 'label', shortCode: '7K3M9QXD', createdAt: 1 }]);
    await insertRecords(tx, 'labelClaims', [{ id: 'claim', labelId: 'label', entryId, createdAt: 1 }]);
  });
}

test("a project's backup holds all of that project and nothing of another", async () => {
  const { source, target, projectId } = fixture;
  await addDetails();
  const expectedData = await dumpAccount(source);
  await addEntry(source, await addTask(source), { tagNames: ['Screws', 'Cable'], photoCount: 1 });

  await restoreAccount(target, await backUpAccount(source, { projectId }));

  expect(await dumpAccount(target)).toEqual(expectedData);
});

test('a record holds its declared fields and no column that is local to the device', async () => {
  const files = unzipSync((await backUpAccount(fixture.source)).bytes);
  expect(JSON.parse(new TextDecoder().decode(files['records/tags-1.json']))).toEqual([
    { id: expect.any(String), name: 'Screws', color: expect.any(String), stamps: {} },
  ]);
});

test('a photo that contains zip signatures comes back whole', async () => {
  const { source, target } = fixture;
  const [photo] = await readRows(source, 'attachments');
  await source.files.writeBytes(photo.localUri, Buffer.from('ffd8ff504b0708504b0304504b0102504b0506', 'hex'));

  await restoreAccount(target, await backUpAccount(source));

  expect((await dumpAccount(target)).photos).toEqual((await dumpAccount(source)).photos);
});

test('a photo that cannot be fetched is named as missing', async () => {
  await removeLocalPhotos(fixture.source);
  expect((await backUpAccount(fixture.source)).missingPhotos).toMatchObject([
    { project: 'Coolant pump', task: 'Remove impeller', step: '1' },
  ]);
});

test('a step is restored without a photo that is missing from the backup', async () => {
  await removeLocalPhotos(fixture.source);
  await restoreAccount(fixture.target, await backUpAccount(fixture.source));
  expect(await dumpAccount(fixture.target)).toMatchObject({
    entries: [{ id: fixture.entryId }],
    attachments: [],
  });
});

test('an unreachable server is asked for one photo only', async () => {
  await addEntry(fixture.source, fixture.taskId, { photoCount: 2 });
  await removeLocalPhotos(fixture.source);
  const downloadPhoto = jest.fn().mockRejectedValue(new NetworkError('timeout'));
  await backUpAccount(fixture.source, { downloadPhoto });
  expect(downloadPhoto).toHaveBeenCalledTimes(1);
});

test('records whose parent has not been pulled yet are left out', async () => {
  await fixture.source.database.write((tx) => tx.db.delete(tasks));
  await restoreAccount(fixture.target, await backUpAccount(fixture.source));
  expect(await dumpAccount(fixture.target)).toMatchObject({
    projects: [{ id: fixture.projectId }],
    entries: [],
  });
});

test('a cancelled backup leaves no file', async () => {
  const controller = new AbortController();
  const options = { signal: controller.signal, onProgress: () => controller.abort() };
  await expect(backUpAccount(fixture.source, options)).rejects.toThrow('aborted');
  expect(readdirSync(join(fixture.source.directory, 'temporary'))).toEqual([]);
});

test('an archive of more than 65,535 files lists them all', async () => {
  const chunks = [];
  const zip = createZipWriter(async (chunk) => void chunks.push(chunk));
  for (const index of range(65_537)) await zip.addUncompressed(String(index), Uint8Array.of(index));
  await zip.finish();

  const entryByPath = await readZipDirectory(createPickedFile('many.zip', Buffer.concat(chunks)));

  expect(entryByPath.size).toBe(65_537);
});
