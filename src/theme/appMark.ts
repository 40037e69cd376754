import { darkPalette } from './palettes';

const TAG_OUTLINE =
  'M43 9h14a8 8 0 0 1 5.7 2.4l12 12A8 8 0 0 1 77 29v52a9 9 0 0 1-9 9H32a9 9 0 0 1-9-9V29a8 8 0 0 1 2.3-5.6l12-12A8 8 0 0 1 43 9z';
const NUT_OUTLINE = 'M44 16.6h12l6 10.4-6 10.4H44L38 27z';
const NUT_BODY = 'M45.5 19.2h9L59 27l-4.5 7.8h-9L41 27zM50 23a4 4 0 1 0 0 8 4 4 0 0 0 0-8z';
const FINDER_OUTLINE = 'M40 45h20a8 8 0 0 1 8 8v20a8 8 0 0 1-8 8H40a8 8 0 0 1-8-8V53a8 8 0 0 1 8-8z';
const FINDER_RING = 'M41 51h18a3 3 0 0 1 3 3v18a3 3 0 0 1-3 3H41a3 3 0 0 1-3-3V54a3 3 0 0 1 3-3z';
const FINDER_CENTER = 'M45 56h10a2 2 0 0 1 2 2v10a2 2 0 0 1-2 2H45a2 2 0 0 1-2-2V58a2 2 0 0 1 2-2z';

/**
 * Returns the app's mark as SVG: a parts tag with a hex nut for an eyelet and a QR finder pattern. The
 * details are cut-outs, so the mark also works in the single colour `monochromeColor`.
 */
export function createAppMarkSvg(monochromeColor?: string): string {
  const tagPath = [TAG_OUTLINE, NUT_OUTLINE, FINDER_OUTLINE, FINDER_RING, FINDER_CENTER].join('');
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 100 100">
    <g transform="translate(3 -3) rotate(45 50 50)" fill-rule="evenodd">
      <path d="${tagPath}" fill="${monochromeColor ?? darkPalette.primary.fill}"/>
      <path d="${NUT_BODY}" fill="${monochromeColor ?? darkPalette.accent.fill}"/>
    </g>
  </svg>`;
}
