import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';
import { expirePickedPhotos } from '../../src/services/device/expirePickedPhotos';
import { filePicker } from '../../src/services/device/filePicker';
import { fileSharer } from '../../src/services/device/fileSharer';
import {
  deleteStaleTemporaryFiles,
  isTemporaryFile,
  temporaryFileStore,
} from '../../src/services/device/temporaryFileStore';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const temporaryDirectory = new Directory(Paths.cache, 'temporary');

function writeSampleFile() {
  return temporaryFileStore.writeFile('Pump 3/4.zip', async (writeChunk) => {
    await writeChunk(Uint8Array.of(1, 2));
    await writeChunk(Uint8Array.of(3));
  });
}

async function pickSampleFile() {
  const source = new File(Paths.document, 'source.zip');
  source.write(Uint8Array.of(1, 2, 3, 4));
  getDocumentAsync.mockResolvedValue({ assets: [{ uri: source.uri, name: 'Pump.zip' }] });
  return { source, file: await filePicker.pickFile(['application/zip']) };
}

beforeEach(() => temporaryDirectory.create({ idempotent: true }));
afterEach(() => {
  jest.useRealTimers();
  temporaryDirectory.delete();
});

test('writes the chunks in order, under a safe name', async () => {
  const file = new File(await writeSampleFile());
  expect([file.name, ...(await file.bytes())]).toEqual(['Pump 3-4.zip', 1, 2, 3]);
});

test('deletes a file whose content could not be written', async () => {
  const writing = temporaryFileStore.writeFile('a.zip', () => Promise.reject(new Error('No space left')));
  await expect(writing).rejects.toThrow('No space left');
  expect(temporaryDirectory.list()).toEqual([]);
});

test('shares a temporary file without copying it', async () => {
  const uri = await writeSampleFile();
  await fileSharer.shareFile({ uri, fileName: 'Pump 3/4.zip', mimeType: 'application/zip' });
  expect(shareAsync.mock.lastCall[0]).toBe(uri);
});

test.each([
  [59, true],
  [61, false],
])('after %i minutes, a file exists: %s', async (minuteCount, exists) => {
  const uri = await writeSampleFile();
  jest.useFakeTimers({ now: Date.now() + minuteCount * 60_000 });
  deleteStaleTemporaryFiles();
  expect(new File(uri).exists).toBe(exists);
});

test('reads a range of a picked file', async () => {
  const { file } = await pickSampleFile();
  expect(file).toMatchObject({ name: 'Pump.zip', byteCount: 4 });
  expect([...(await file.readBytes(1, 2))]).toEqual([2, 3]);
});

test("closing a picked file deletes the app's copies and keeps Android's original", async () => {
  const { source, file } = await pickSampleFile();
  await file.close();
  expect(temporaryDirectory.list()).toEqual([]);
  expect(source.exists).toBe(Platform.OS === 'android');
});

test('a dismissed picker gives no file', async () => {
  getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });
  expect(await filePicker.pickFile(['text/csv'])).toBeNull();
});

test.each([
  ['picked', async (picker) => (await picker.pickPhotos('camera', 1)).uris],
  ['recovered', (picker) => picker.takePendingPhotoUris()],
])("the picker's copy of a %s photo becomes a temporary file", async (_name, getUris) => {
  const copy = new File(Paths.cache, 'copy.jpg');
  copy.write('photo');
  const [uri] = await getUris(
    expirePickedPhotos({
      pickPhotos: async () => ({ status: 'picked', uris: [copy.uri] }),
      takePendingPhotoUris: async () => [copy.uri],
    }),
  );
  expect([isTemporaryFile(uri), new File(uri).textSync(), copy.exists]).toEqual([true, 'photo', false]);
});
