import { ImageManipulator, SaveFormat, type ImageManipulatorContext } from 'expo-image-manipulator';
import type { ImageResizer } from '../../types/device';

interface Size {
  width: number;
  height: number;
}

function scaleSize({ width, height }: Size, scale: number): Size {
  return { width: Math.max(1, Math.round(width * scale)), height: Math.max(1, Math.round(height * scale)) };
}

/** Decoding applies the EXIF orientation, so this is the upright size. */
async function measureImage(context: ImageManipulatorContext): Promise<Size> {
  const image = await context.renderAsync();
  const size = { width: image.width, height: image.height };
  image.release();
  return size;
}

/** Encodes the pixels alone, which drops the location and all other metadata of the source. */
async function saveJpeg(context: ImageManipulatorContext, quality: number) {
  const image = await context.renderAsync();
  try {
    const { uri, width, height } = await image.saveAsync({ format: SaveFormat.JPEG, compress: quality });
    return { uri, width, height };
  } finally {
    image.release();
  }
}

export const imageResizer: ImageResizer = {
  async resizeToJpeg(sourceUri, { maxEdge, quality }) {
    const context = ImageManipulator.manipulate(sourceUri);
    try {
      const size = await measureImage(context);
      const scale = maxEdge / Math.max(size.width, size.height);
      if (scale < 1) context.resize(scaleSize(size, scale));
      return await saveJpeg(context, quality);
    } finally {
      // A decoded 12-megapixel photo holds 48 MB of native memory until it is released.
      context.release();
    }
  },
};
