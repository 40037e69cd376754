import type { PdfJob } from '../types/device';

/** Returns the job's HTML with the page size, margins and page numbers, as Chromium reads them. */
export function addPageRule({ html, pageWidthMm, pageHeightMm, marginMm }: PdfJob): string {
  const rule = `@page {
    size: ${pageWidthMm}mm ${pageHeightMm}mm;
    margin: ${marginMm}mm;
    @bottom-right { content: counter(page) " / " counter(pages); font: 8pt sans-serif }
  }`;
  return html.replace('</head>', `<style>${rule}</style></head>`);
}
