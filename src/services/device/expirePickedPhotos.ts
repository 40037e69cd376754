import type { PhotoPicker } from '../../types/device';
import { moveToTemporaryFile } from './temporaryFileStore';

/** Android returns the original's `content://` URI, and no copy, if it cannot tell the media type. */
function moveCopy(uri: string): string {
  return uri.startsWith('file://') ? moveToTemporaryFile(uri) : uri;
}

/** expo-image-picker never deletes its full-size copies, which can hold a photo's location. */
export function expirePickedPhotos(picker: PhotoPicker): PhotoPicker {
  return {
    async pickPhotos(source, maxCount) {
      const result = await picker.pickPhotos(source, maxCount);
      return result.status === 'picked' ? { ...result, uris: result.uris.map(moveCopy) } : result;
    },

    takePendingPhotoUris: async () => (await picker.takePendingPhotoUris()).map(moveCopy),
  };
}
