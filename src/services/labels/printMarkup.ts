import { escape } from 'es-toolkit';
import type { PrintJob } from '../../types/device';
import type { LabelLayout, LabelLine, Size } from './labelLayout';
import { getSlotPosition } from './labelStock';
import type { PageSetup } from './printSettings';
import { createQrMatrix, createQrPath } from './qrCodes';

// Each page is one SVG in millimetres. Unlike HTML boxes, it is not rounded to CSS pixels, and its text
// is exempt from a web view's minimum font size.

/** From the top of a line, in em. */
const BASELINE_OFFSET = 0.93;
/** See `PrintJob.html`. */
const PAGE_HEIGHT_ALLOWANCE = 0.5;
const CUT_MARK_LENGTH = 2;

function formatLength(millimetres: number): number {
  return Math.round(millimetres * 10_000) / 10_000;
}

export function renderLine({ text, font, fontSize, x, y }: LabelLine): string {
  const position = `x="${formatLength(x)}" y="${formatLength(y + fontSize * BASELINE_OFFSET)}"`;
  return `<text class="${font}" ${position} font-size="${formatLength(fontSize)}">${escape(text)}</text>`;
}

export function renderLabel({ code, lines }: LabelLayout): string {
  const matrix = createQrMatrix(code.payload);
  const translation = `translate(${formatLength(code.x)} ${formatLength(code.y)})`;
  const scale = `scale(${formatLength(code.size / matrix.size)})`;
  return `<path transform="${translation} ${scale}" d="${createQrPath(matrix)}"/>${lines.map(renderLine).join('')}`;
}

/** A cross at each corner. Its arms lie on the label's edges, outside the quiet zone. */
export function renderCutMarks({ width, height }: Size): string {
  const crosses = [0, width].flatMap((x) =>
    [0, height].map(
      (y) =>
        `M${x - CUT_MARK_LENGTH} ${y}H${x + CUT_MARK_LENGTH}M${x} ${y - CUT_MARK_LENGTH}V${y + CUT_MARK_LENGTH}`,
    ),
  );
  return `<path class="hairline" d="${crosses.join('')}"/>`;
}

export function renderSlot({ stock, offset }: PageSetup, slotIndex: number, markup: string): string {
  const { x, y } = getSlotPosition(stock, slotIndex);
  return `<g transform="translate(${formatLength(x + offset.x)} ${formatLength(y + offset.y)})">${markup}</g>`;
}

/** Wraps the SVG content of each page in a document that loads nothing. */
export function createPrintJob({ width, height }: Size, pageMarkups: string[]): PrintJob {
  const boxHeight = formatLength(height - PAGE_HEIGHT_ALLOWANCE);
  const pages = pageMarkups.map(
    (markup) => `<section><svg viewBox="0 0 ${width} ${boxHeight}">${markup}</svg></section>`,
  );
  const html = `<!DOCTYPE html>
<html><head><meta charset="utf-8"><meta name="color-scheme" content="only light"><style>
@page { size: ${width}mm ${height}mm; margin: 0 }
body { margin: 0; background: #fff; -webkit-text-size-adjust: none }
section, svg { display: block; width: ${width}mm; height: ${boxHeight}mm; overflow: hidden }
section + section { page-break-before: always }
text { font-family: Helvetica, Arial, sans-serif; text-rendering: geometricPrecision }
.bold, .mono { font-weight: bold }
.mono { font-family: Menlo, monospace }
.hairline { fill: none; stroke: #000; stroke-width: 0.15 }
</style></head><body>${pages.join('')}</body></html>`;
  return { html, pageWidthMm: width, pageHeightMm: height };
}
