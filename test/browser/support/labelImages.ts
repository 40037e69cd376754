import { PDFiumLibrary } from '@hyzyla/pdfium';
import type { BrowserContext } from '@playwright/test';
import { readFileSync } from 'node:fs';
import sharp from 'sharp';
import { prepareZXingModule, readBarcodes } from 'zxing-wasm/reader';

const MM_PER_INCH = 25.4;
const MM_PER_POINT = MM_PER_INCH / 72;
/** A thermal label printer's resolution. */
export const PRINTER_DOTS_PER_MM = 203 / MM_PER_INCH;
/** Keeps cut marks out of a cropped label. */
const CROP_INSET_MM = 0.4;

const readerWasm = readFileSync(require.resolve('zxing-wasm/reader/zxing_reader.wasm'));
prepareZXingModule({ overrides: { wasmBinary: new Uint8Array(readerWasm).buffer } });

/** Lengths are in millimetres. `image` is a 1-bit PNG at 203 dpi. */
export interface PrintedPage {
  width: number;
  height: number;
  text: string;
  image: Buffer;
}

/** Prints `html` to a PDF with Chromium, and rasterises its pages with PDFium. */
export async function printPages(context: BrowserContext, html: string): Promise<PrintedPage[]> {
  const tab = await context.newPage();
  await tab.setContent(html);
  const pdf = await tab.pdf({ preferCSSPageSize: true });
  await tab.close();
  return readPdfPages(pdf);
}

export async function readPdfPages(pdf: Buffer): Promise<PrintedPage[]> {
  const library = await PDFiumLibrary.init();
  const document = await library.loadDocument(pdf);
  const pages: PrintedPage[] = [];
  for (const page of document.pages()) {
    const { originalWidth, originalHeight } = page.getOriginalSize();
    const [width, height] = [originalWidth * MM_PER_POINT, originalHeight * MM_PER_POINT];
    const text = page.getText();
    const pixelSize = { width: convertToDots(width), height: convertToDots(height) };
    const { data } = await page.render({ ...pixelSize, colorSpace: 'Gray' });
    const image = await sharp(data, { raw: { ...pixelSize, channels: 1 } })
      .threshold()
      .png()
      .toBuffer();
    pages.push({ width, height, text, image });
  }
  document.destroy();
  library.destroy();
  return pages;
}

function convertToDots(millimetres: number): number {
  return Math.round(millimetres * PRINTER_DOTS_PER_MM);
}

export async function decodeQrCodes(image: Buffer): Promise<string[]> {
  const results = await readBarcodes(image, { formats: ['QRCode'] });
  return results.map((result) => result.text);
}

/** Returns the bounding box, in pixels, of everything that is not white within `region`. */
export async function findInkBounds(image: Buffer, region: sharp.Region) {
  const cropped = await sharp(image).extract(region).toBuffer();
  const { info } = await sharp(cropped)
    .trim({ background: 'white', threshold: 0, lineArt: true })
    .toBuffer({ resolveWithObject: true });
  const left = region.left - info.trimOffsetLeft!;
  const top = region.top - info.trimOffsetTop!;
  return { cropped, left, top, width: info.width, height: info.height };
}

/** Cuts a square out of the page, and returns the codes in it and the centre of its ink, in millimetres. */
export async function readPrintedCode(page: PrintedPage, square: { x: number; y: number; size: number }) {
  const side = convertToDots(square.size - 2 * CROP_INSET_MM);
  const region = {
    left: convertToDots(square.x + CROP_INSET_MM),
    top: convertToDots(square.y + CROP_INSET_MM),
    width: side,
    height: side,
  };
  const ink = await findInkBounds(page.image, region);
  return {
    payloads: await decodeQrCodes(ink.cropped),
    centerX: (ink.left + ink.width / 2) / PRINTER_DOTS_PER_MM,
    centerY: (ink.top + ink.height / 2) / PRINTER_DOTS_PER_MM,
    size: ink.width / PRINTER_DOTS_PER_MM,
  };
}
