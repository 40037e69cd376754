import type { PdfRenderer } from '../../src/types/device';
import { addPageRule } from '../../src/utils/addPageRule';
import { PDF_PATH } from '../server/pdfPath';

export const chromiumPdfRenderer: PdfRenderer = {
  async renderPdf(job) {
    const response = await fetch(PDF_PATH, {
      method: 'POST',
      headers: { 'Content-Type': 'application/json' },
      body: JSON.stringify({ html: addPageRule(job) }),
    });
    if (!response.ok) throw new Error(`POST ${PDF_PATH} failed with status ${response.status}`);
    return URL.createObjectURL(await response.blob());
  },
};
