import { Directory, File, Paths } from 'expo-file-system';
import { fileStore } from '../../src/services/device/fileStore';

// jest-expo's mock of this module does not see the files of its mocked file system.
jest.mock('expo-file-system/legacy', () => ({ readDirectoryAsync: (uri) => mockReadDirectory(uri) }));

async function mockReadDirectory(uri) {
  return new Directory(uri).list().map((child) => child.name);
}

const PHOTO_PATH = 'accounts/a/photos/1.jpg';

async function readBytes(path) {
  const blob = await fileStore.openBlob(path);
  return [...new Uint8Array(await blob.arrayBuffer())];
}

afterEach(() => fileStore.deleteDirectory('accounts'));

test('moves an imported file into directories that do not exist yet', async () => {
  new File(Paths.cache, 'resized.jpg').write(Uint8Array.of(1, 2));
  await fileStore.importFile(new File(Paths.cache, 'resized.jpg').uri, PHOTO_PATH);
  expect(await readBytes(PHOTO_PATH)).toEqual([1, 2]);
  expect(new File(Paths.cache, 'resized.jpg').exists).toBe(false);
});

test('replaces an existing file', async () => {
  await fileStore.writeBytes(PHOTO_PATH, Uint8Array.of(1, 2, 3));
  await fileStore.writeBytes(PHOTO_PATH, Uint8Array.of(4));
  expect(await readBytes(PHOTO_PATH)).toEqual([4]);
});

test('keeps concurrent writes apart', async () => {
  await Promise.all([1, 2].map((byte) => fileStore.writeBytes(`accounts/${byte}`, Uint8Array.of(byte))));
  expect([await readBytes('accounts/1'), await readBytes('accounts/2')]).toEqual([[1], [2]]);
});

test('keeps the previous content when a write fails', async () => {
  await fileStore.writeBytes(PHOTO_PATH, Uint8Array.of(1));
  jest.spyOn(File.prototype, 'write').mockImplementationOnce(() => {
    throw new Error('No space left on device');
  });
  await expect(fileStore.writeBytes(PHOTO_PATH, Uint8Array.of(2))).rejects.toThrow('No space');
  expect(await readBytes(PHOTO_PATH)).toEqual([1]);
});

test('resolves a path against the current documents directory', async () => {
  expect(await fileStore.resolveUri(PHOTO_PATH)).toBe(Paths.join(Paths.document, PHOTO_PATH));
});

test('lists the files of a directory', async () => {
  await fileStore.writeBytes(PHOTO_PATH, Uint8Array.of(1));
  await fileStore.writeBytes('accounts/a/2.jpg', Uint8Array.of(2));
  expect(await fileStore.listFileNames('accounts/a/photos')).toEqual(['1.jpg']);
});

test('deletes a directory recursively', async () => {
  await fileStore.writeBytes(PHOTO_PATH, Uint8Array.of(1));
  await fileStore.deleteDirectory('accounts/a');
  expect(await fileStore.listFileNames('accounts/a/photos')).toEqual([]);
});

test('rejects opening a deleted file', async () => {
  await fileStore.writeBytes(PHOTO_PATH, Uint8Array.of(1));
  await fileStore.deleteFile(PHOTO_PATH);
  await expect(fileStore.openBlob(PHOTO_PATH)).rejects.toThrow('No file exists');
});

test('accepts the deletion of a missing file', async () => {
  await expect(fileStore.deleteFile(PHOTO_PATH)).resolves.toBeUndefined();
});

test("returns a blob that Expo's fetch encodes as a multipart file", async () => {
  // The phone's FormData and request encoder, both of which jest-expo replaces.
  const { installFormDataPatch } = jest.requireActual('expo/src/winter/FormData');
  const { convertFormDataAsync } = jest.requireActual('expo/src/winter/fetch/convertFormData');
  const NativeFormData = jest.requireActual('react-native/Libraries/Network/FormData').default;
  const form = new (installFormDataPatch(NativeFormData))();

  await fileStore.writeBytes(PHOTO_PATH, new TextEncoder().encode('jpeg bytes'));
  form.append('file', await fileStore.openBlob(PHOTO_PATH), '1.jpg');
  const { body } = await convertFormDataAsync(form);
  expect(new TextDecoder().decode(body)).toMatch(/name="file"; filename="1.jpg".*\r\n\r\njpeg bytes\r\n--/s);
});
