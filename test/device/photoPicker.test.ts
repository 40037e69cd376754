import * as ImagePicker from 'expo-image-picker';
import { Platform } from 'react-native';
import { photoPicker } from '../../src/services/device/photoPicker';
import { createCodedError } from './support/createCodedError';

jest.mock('expo-image-picker');

const URIS = ['file:///b.jpg', 'file:///a.heic'];
const PICKER_RESULT = { canceled: false, assets: URIS.map((uri) => ({ uri })) };

beforeEach(() => {
  jest.clearAllMocks();
  ImagePicker.requestCameraPermissionsAsync.mockResolvedValue({ granted: true });
  ImagePicker.requestMediaLibraryPermissionsAsync.mockResolvedValue({ granted: true });
  ImagePicker.launchCameraAsync.mockResolvedValue(PICKER_RESULT);
  ImagePicker.launchImageLibraryAsync.mockResolvedValue(PICKER_RESULT);
});

describe.each([
  ['camera', ImagePicker.requestCameraPermissionsAsync, ImagePicker.launchCameraAsync],
  ['library', ImagePicker.requestMediaLibraryPermissionsAsync, ImagePicker.launchImageLibraryAsync],
])('%s', (source, requestPermission, launchPicker) => {
  test('returns the photos in selection order', async () => {
    expect(await photoPicker.pickPhotos(source, 10)).toEqual({ status: 'picked', uris: URIS });
  });

  test('reports a cancelled picker', async () => {
    launchPicker.mockResolvedValue({ canceled: true, assets: null });
    expect(await photoPicker.pickPhotos(source, 10)).toEqual({ status: 'cancelled' });
  });

  test('on Android, repeats a launch that an abandoned picker has blocked', async () => {
    launchPicker.mockReturnValueOnce(new Promise(() => {}));
    launchPicker.mockResolvedValueOnce({ canceled: true, assets: null });
    void photoPicker.pickPhotos(source, 10);
    const { status } = await photoPicker.pickPhotos(source, 10);
    expect(status).toBe(Platform.select({ android: 'picked', ios: 'cancelled' }));
  });

  test('reports a denied permission without launching', async () => {
    requestPermission.mockResolvedValue({ granted: false });
    expect(await photoPicker.pickPhotos(source, 10)).toEqual({ status: 'denied' });
    expect(launchPicker).not.toHaveBeenCalled();
  });

  test('rejects when the picker fails', async () => {
    launchPicker.mockRejectedValue(createCodedError('ERR_FAILED_TO_READ_IMAGE'));
    await expect(photoPicker.pickPhotos(source, 10)).rejects.toThrow('ERR_FAILED_TO_READ_IMAGE');
  });
});

test('reports a storage permission that is denied during the camera launch', async () => {
  ImagePicker.launchCameraAsync.mockRejectedValue(createCodedError('ERR_USER_REJECTED_PERMISSIONS'));
  expect(await photoPicker.pickPhotos('camera', 1)).toEqual({ status: 'denied' });
});

test.each([
  [1, { allowsMultipleSelection: false }],
  [7, { allowsMultipleSelection: true, selectionLimit: 7, orderedSelection: true }],
])('limits the selection to %i', async (maxCount, expectedOptions) => {
  await photoPicker.pickPhotos('library', maxCount);
  expect(ImagePicker.launchImageLibraryAsync).toHaveBeenCalledWith(expect.objectContaining(expectedOptions));
});

test.each([
  ['a selection', PICKER_RESULT, URIS],
  ['no result', null, []],
  ['an error', { code: 'ERR_FAILED_TO_READ_FILE', message: '' }, []],
])('converts %s left by a destroyed activity', async (_name, pendingResult, expectedUris) => {
  ImagePicker.getPendingResultAsync.mockResolvedValue(pendingResult);
  expect(await photoPicker.takePendingPhotoUris()).toEqual(expectedUris);
});
