import path from 'node:path';
import sharp from 'sharp';
import { createAppMarkSvg } from '../src/theme/appMark';
import { darkPalette } from '../src/theme/palettes';

interface IconSpec {
  fileName: string;
  size: number;
  /** The mark's width as a fraction of `size`. */
  markScale: number;
  background?: string;
  monochromeColor?: string;
}

const OUTPUT_DIRECTORY = path.join(__dirname, '..', 'assets');
// Android may mask an adaptive icon to the central circle of 66 dp in its 108 dp canvas.
const ANDROID_SAFE_SCALE = 66 / 108;

const ICON_SPECS: IconSpec[] = [
  { fileName: 'icon.png', size: 1024, markScale: 0.84, background: darkPalette.page },
  { fileName: 'android-icon-foreground.png', size: 1024, markScale: ANDROID_SAFE_SCALE },
  {
    fileName: 'android-icon-monochrome.png',
    size: 1024,
    markScale: ANDROID_SAFE_SCALE,
    monochromeColor: '#ffffff',
  },
  { fileName: 'splash-icon.png', size: 1024, markScale: 0.9 },
  { fileName: 'favicon.png', size: 64, markScale: 1, background: darkPalette.page },
];

async function renderIcon({
  fileName,
  size,
  markScale,
  background,
  monochromeColor,
}: IconSpec): Promise<void> {
  const margin = (size * (1 - markScale)) / 2;
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${size}" height="${size}">
    <g transform="translate(${margin} ${margin}) scale(${markScale})">${createAppMarkSvg(monochromeColor)}</g>
  </svg>`;
  // Flattening also removes the alpha channel, which the App Store rejects in an icon.
  await sharp(Buffer.from(svg))
    .flatten(background ? { background } : false)
    .toFile(path.join(OUTPUT_DIRECTORY, fileName));
  console.log(`Rendered assets/${fileName}`);
}

void Promise.all(ICON_SPECS.map(renderIcon));
