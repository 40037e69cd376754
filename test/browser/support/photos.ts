import sharp from 'sharp';

interface PhotoOptions {
  width?: number;
  height?: number;
  /** In degrees. Different hues tell photos apart. */
  hue?: number;
  /** The EXIF orientation. With 6, the upright image is rotated 90° clockwise. */
  orientation?: number;
  hasLocation?: boolean;
}

const GPS_TAGS = {
  GPSLatitudeRef: 'N',
  GPSLatitude: '52/1 31/1 12/1',
  GPSLongitudeRef: 'E',
  GPSLongitude: '13/1 24/1 18/1',
};

function drawFlange(hue: number): Buffer {
  const bolts = [0, 60, 120, 180, 240, 300].map(
    (angle) => `<circle cx="400" cy="130" r="20" fill="#444" transform="rotate(${angle} 400 300)"/>`,
  );
  return Buffer.from(`<svg xmlns="http://www.w3.org/2000/svg" width="800" height="600">
    <rect width="800" height="600" fill="hsl(${hue}, 35%, 35%)"/>
    <rect width="100" height="100" fill="#f00"/>
    <circle cx="400" cy="300" r="220" fill="#b8bcc2"/>
    <circle cx="400" cy="300" r="100" fill="#222"/>
    ${bolts.join('')}
  </svg>`);
}

/** Draws a JPEG, by default of a 12-megapixel camera's size. Its stored top left corner is red. */
export function createPhoto(options: PhotoOptions = {}): Promise<Buffer> {
  const { width = 4032, height = 3024, hue = 200, orientation = 1, hasLocation = false } = options;
  return sharp(drawFlange(hue))
    .resize(width, height, { fit: 'fill' })
    .withMetadata({ orientation })
    .withExifMerge(hasLocation ? { IFD3: GPS_TAGS } : {})
    .jpeg({ quality: 90 })
    .toBuffer();
}
