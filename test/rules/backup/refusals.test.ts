import { mapKeys, omitBy } from 'es-toolkit';
import fc from 'fast-check';
import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import { backUpAccount, dumpAccount, openBackupBytes, restoreAccount } from '../../support/backups';
import { setUpBackupFixture } from './backupFixture';

const DAMAGED = '“bench.zip” is damaged or incomplete';
const FOREIGN = '“bench.zip” is not a Benchtag backup';
const NEWER = '“bench.zip” was made by a newer version';
const DIRECTORY_HEADER_SIGNATURE = Buffer.from('504b0102', 'hex');
const SIZE_FIELD_OFFSET = 24;

const fixture = setUpBackupFixture();
let bytes: Buffer;
beforeEach(async () => {
  ({ bytes } = await backUpAccount(fixture.source));
});

function editJson(path, editValue) {
  const files = unzipSync(bytes);
  const json = JSON.stringify(editValue(JSON.parse(strFromU8(files[path]))));
  return zipSync({ ...files, [path]: strToU8(json) });
}

const editManifest = (values) => editJson('benchtag.json', (manifest) => ({ ...manifest, ...values }));
const editRecord = (table, values) =>
  editJson(`records/${table}-1.json`, ([record]) => [{ ...record, ...values }]);
const removeFiles = (prefix) => zipSync(omitBy(unzipSync(bytes), (_, path) => path.startsWith(prefix)));

function declareFirstFileSize(byteCount) {
  bytes.writeUInt32LE(byteCount, bytes.indexOf(DIRECTORY_HEADER_SIGNATURE) + SIZE_FIELD_OFFSET);
  return bytes;
}

test.each([
  ['an empty file', () => new Uint8Array(), FOREIGN],
  ['a text file', () => strToU8('Title\n'.repeat(20)), FOREIGN],
  ['another zip file', () => zipSync({ 'notes.txt': strToU8('Pump') }), FOREIGN],
  ['another format', () => editManifest({ format: 'other' }), FOREIGN],
  ['a newer version', () => editManifest({ version: 2, recordFileCounts: undefined }), NEWER],
  ['an unknown table', () => editManifest({ recordFileCounts: { invoices: 1 } }), NEWER],
  ['an unknown field', () => editRecord('tasks', { cost: 12 }), NEWER],
  ['a truncated file', () => bytes.subarray(0, -1), DAMAGED],
  ['a lost photo', () => removeFiles('photos/'), DAMAGED],
  ['a lost record file', () => removeFiles('records/entryTags'), DAMAGED],
  ['a value that is not valid', () => editRecord('tasks', { progress: 101 }), DAMAGED],
  ['a missing field', () => editRecord('tasks', { title: undefined }), DAMAGED],
  ['a missing parent', () => editRecord('tasks', { projectId: 'unknown' }), DAMAGED],
  ['a repeated id', () => editJson('records/tags-1.json', ([tag]) => [tag, tag]), DAMAGED],
  ['an id that is a path', () => editRecord('attachments', { id: '../../outside' }), DAMAGED],
  ['a declared size that is too small', () => declareFirstFileSize(1), DAMAGED],
  ['a declared size of 4 GB', () => declareFirstFileSize(0xfffffff0), DAMAGED],
])('refuses %s', async (_, createBytes, message) => {
  await expect(openBackupBytes({ bytes: createBytes() })).rejects.toThrow(message);
});

test('a flipped bit either changes no content or gets the file refused', async () => {
  async function readContent(fileBytes) {
    const { manifest, records, photoIds, readPhoto } = await openBackupBytes({ bytes: fileBytes });
    return { manifest, records, photos: await Promise.all(photoIds.map(readPhoto)) };
  }
  const expectedContent = await readContent(bytes);

  const property = fc.asyncProperty(fc.noBias(fc.nat(bytes.length - 1)), fc.nat(7), async (offset, bit) => {
    const damagedBytes = Buffer.from(bytes);
    damagedBytes[offset] ^= 1 << bit;
    const outcome = await readContent(damagedBytes).catch((error) => error.name);
    expect([expectedContent, 'RefusedFileError']).toContainEqual(outcome);
  });
  await fc.assert(property, { seed: 1, numRuns: 200 });
});

test.each([
  ['was unpacked and zipped again', () => zipSync(mapKeys(unzipSync(bytes), (_, path) => `Backup/${path}`))],
  ['predates a field', () => editRecord('tasks', { repeat: undefined, hasRepeated: undefined })],
])('restores a backup that %s', async (_, createBytes) => {
  await restoreAccount(fixture.target, { bytes: createBytes() });
  expect(await dumpAccount(fixture.target)).toEqual(await dumpAccount(fixture.source));
});
