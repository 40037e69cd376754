import { ImageManipulator } from 'expo-image-manipulator';
import { imageResizer } from '../../src/services/device/imageResizer';

jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));

const OPTIONS = { maxEdge: 2048, quality: 0.8 };

function mockSourceImage(width, height) {
  const retainedObjects = new Set();
  const saveFile = jest.fn(async () => 'file:///cache/resized.jpg');
  let size = { width, height };

  function createSharedObject(members) {
    retainedObjects.add(members);
    return { ...members, release: () => retainedObjects.delete(members) };
  }
  const saveAsync = async (options) => ({ ...size, uri: await saveFile(options), base64: null });
  ImageManipulator.manipulate.mockImplementation(() =>
    createSharedObject({
      resize: (targetSize) => (size = targetSize),
      renderAsync: async () => createSharedObject({ ...size, saveAsync }),
    }),
  );
  return { retainedObjects, saveFile };
}

test.each([
  [4032, 3024, 2048, 1536],
  [3024, 4032, 1536, 2048],
  [800, 600, 800, 600],
  [10_000, 2, 2048, 1],
])('resizes %i × %i to %i × %i', async (sourceWidth, sourceHeight, width, height) => {
  mockSourceImage(sourceWidth, sourceHeight);
  const result = await imageResizer.resizeToJpeg('file:///photo.jpg', OPTIONS);
  expect(result).toEqual({ uri: 'file:///cache/resized.jpg', width, height });
});

test('encodes a small HEIC image as JPEG', async () => {
  const { saveFile } = mockSourceImage(800, 600);
  await imageResizer.resizeToJpeg('file:///photo.heic', OPTIONS);
  expect(saveFile).toHaveBeenCalledWith({ format: 'jpeg', compress: 0.8 });
});

test('releases every native object', async () => {
  const { retainedObjects } = mockSourceImage(4032, 3024);
  await imageResizer.resizeToJpeg('file:///photo.jpg', OPTIONS);
  expect(retainedObjects.size).toBe(0);
});

test('releases every native object when saving fails', async () => {
  const { retainedObjects, saveFile } = mockSourceImage(4032, 3024);
  saveFile.mockRejectedValue(new Error('No space left on device'));
  await expect(imageResizer.resizeToJpeg('file:///photo.jpg', OPTIONS)).rejects.toThrow('No space');
  expect(retainedObjects.size).toBe(0);
});
