import { create, type BitMatrix } from 'qrcode';
import type { LabelLayout } from './labelLayout';

export const ERROR_CORRECTION_LEVEL = 'Q';

// Scoring all eight masks takes over ten times as long, and gains nothing on a payload that is mostly random.
const MASK_PATTERN = 2;

export function createQrMatrix(payload: string): BitMatrix {
  const segment = { mode: 'byte', data: new TextEncoder().encode(payload) } as const;
  return create([segment], { errorCorrectionLevel: ERROR_CORRECTION_LEVEL, maskPattern: MASK_PATTERN })
    .modules;
}

/** Returns SVG path data with one rectangle per horizontal run of dark modules, in units of one module. */
export function createQrPath({ size, data }: BitMatrix): string {
  const rectangles: string[] = [];
  for (let row = 0; row < size; row++) {
    let runLength = 0;
    for (let column = 0; column <= size; column++) {
      if (column < size && data[row * size + column]) {
        runLength++;
      } else if (runLength > 0) {
        rectangles.push(`M${column} ${row}h-${runLength}v1h${runLength}`);
        runLength = 0;
      }
    }
  }
  return rectangles.join('');
}

/** Shrinks the code to whole pixels per module, so that an image of it has no grey edges. */
export function snapCodeToPixels(layout: LabelLayout, pixelsPerMm: number): LabelLayout {
  const { code } = layout;
  // Encoded as react-native-qrcode-svg does it, which can give a smaller matrix than `createQrMatrix`.
  const moduleCount = create(code.payload, { errorCorrectionLevel: ERROR_CORRECTION_LEVEL }).modules.size;
  const size = (Math.floor((code.size * pixelsPerMm) / moduleCount) * moduleCount) / pixelsPerMm;
  const snapOffset = (offset: number) =>
    Math.round((offset + (code.size - size) / 2) * pixelsPerMm) / pixelsPerMm;
  return { ...layout, code: { ...code, size, x: snapOffset(code.x), y: snapOffset(code.y) } };
}
