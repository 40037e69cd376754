import { photoPicker } from '../../src/services/device/photoPicker';
import type { PhotoPicker } from '../../src/types/device';
import { readDeviceSwitch } from './deviceSwitches';
import { cachePickedPhotos } from './pickedPhotoCache';

/** The real picker, which a browser always permits, with a switch that denies each source. */
export const switchablePhotoPicker: PhotoPicker = {
  ...photoPicker,

  async pickPhotos(source, maxCount) {
    if (readDeviceSwitch(source) === 'denied') return { status: 'denied' };
    const result = await photoPicker.pickPhotos(source, maxCount);
    if (result.status === 'picked') await cachePickedPhotos(result.uris);
    return result;
  },
};
