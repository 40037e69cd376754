import * as ImagePicker from 'expo-image-picker';
import { Platform } from 'react-native';
import type { PhotoPicker, PhotoPickResult } from '../../types/device';
import { hasErrorCode } from './hasErrorCode';

// Full quality, because the image resizer does the one lossy encoding.
const OPTIONS: ImagePicker.ImagePickerOptions = { mediaTypes: ['images'], quality: 1 };

let hasUnsettledLaunch = false;

function convertResult(result: ImagePicker.ImagePickerResult): PhotoPickResult {
  if (result.canceled) return { status: 'cancelled' };
  return { status: 'picked', uris: result.assets.map((asset) => asset.uri) };
}

/**
 * A launch never settles if Android destroys the activity beneath the picker. The library then treats
 * that picker as open, and cancels the next launch without showing anything.
 */
async function launchPicker(launch: () => Promise<ImagePicker.ImagePickerResult>): Promise<PhotoPickResult> {
  const isBlocked = Platform.OS === 'android' && hasUnsettledLaunch;
  hasUnsettledLaunch = true;
  try {
    const result = await launch();
    return convertResult(isBlocked && result.canceled ? await launch() : result);
  } finally {
    hasUnsettledLaunch = false;
  }
}

async function pickFromCamera(): Promise<PhotoPickResult> {
  const { granted } = await ImagePicker.requestCameraPermissionsAsync();
  if (!granted) return { status: 'denied' };
  try {
    return await launchPicker(() => ImagePicker.launchCameraAsync(OPTIONS));
  } catch (error) {
    // Before Android 10, launching the camera also asks for the storage permission.
    if (hasErrorCode(error, 'ERR_USER_REJECTED_PERMISSIONS')) return { status: 'denied' };
    throw error;
  }
}

async function pickFromLibrary(maxCount: number): Promise<PhotoPickResult> {
  // Limited access is reported as granted, and the system picker still offers every photo.
  const { granted } = await ImagePicker.requestMediaLibraryPermissionsAsync();
  if (!granted) return { status: 'denied' };
  const options = {
    ...OPTIONS,
    allowsMultipleSelection: maxCount > 1,
    selectionLimit: maxCount,
    orderedSelection: true,
    // Makes iOS transcode HEIC and RAW originals to JPEG.
    preferredAssetRepresentationMode: ImagePicker.UIImagePickerPreferredAssetRepresentationMode.Compatible,
  };
  return launchPicker(() => ImagePicker.launchImageLibraryAsync(options));
}

export const photoPicker: PhotoPicker = {
  pickPhotos: (source, maxCount) => (source === 'camera' ? pickFromCamera() : pickFromLibrary(maxCount)),

  async takePendingPhotoUris() {
    const result = await ImagePicker.getPendingResultAsync();
    if (!result || 'code' in result || result.canceled) return [];
    return result.assets.map((asset) => asset.uri);
  },
};
