import { imageResizer } from '../../src/services/device/imageResizer';
import type { ImageResizer } from '../../src/types/device';

/** Chromium encodes a canvas in the idle time after a frame. Without frames, it waits up to 7 s a photo. */
export const canvasImageResizer: ImageResizer = {
  resizeToJpeg(sourceUri, options) {
    let frameId = requestAnimationFrame(function requestNextFrame() {
      frameId = requestAnimationFrame(requestNextFrame);
    });
    return imageResizer.resizeToJpeg(sourceUri, options).finally(() => cancelAnimationFrame(frameId));
  },
};
