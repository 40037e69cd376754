import { randomUUID } from 'node:crypto';
import { join } from 'node:path';
import sharp from 'sharp';
import type { ImageResizer } from '../../src/types/device';

export function createSharpImageResizer(outputDirectory: string): ImageResizer {
  return {
    async resizeToJpeg(sourceUri, { maxEdge, quality }) {
      const uri = join(outputDirectory, `${randomUUID()}.jpg`);
      const { width, height } = await sharp(sourceUri)
        .autoOrient()
        .resize(maxEdge, maxEdge, { fit: 'inside', withoutEnlargement: true })
        .jpeg({ quality: Math.round(quality * 100) })
        .toFile(uri);
      return { uri, width, height };
    },
  };
}
