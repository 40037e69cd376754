import { imageResizer } from '../../src/services/device/imageResizer';
import type { ImageResizer } from '../../src/types/device';
import { resolvePickedUri } from './pickedPhotoCache';

/** Chromium encodes a canvas in the idle time after a frame. Without frames, it waits up to 7 s a photo. */
export const canvasImageResizer: ImageResizer = {
  async resizeToJpeg(sourceUri, options) {
    const uri = await resolvePickedUri(sourceUri);
    let frameId = requestAnimationFrame(function requestNextFrame() {
      frameId = requestAnimationFrame(requestNextFrame);
    });
    return imageResizer.resizeToJpeg(uri, options).finally(() => cancelAnimationFrame(frameId));
  },
};
