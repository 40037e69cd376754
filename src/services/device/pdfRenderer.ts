import { Platform } from 'react-native';
import type { PdfRenderer } from '../../types/device';
import { addPageRule } from '../../utils/addPageRule';
import { convertToPoints, printToFile } from './printer';
import { moveToTemporaryFile } from './temporaryFileStore';

export const pdfRenderer: PdfRenderer = {
  async renderPdf(job) {
    const margin = convertToPoints(job.marginMm);
    // iOS takes margins as an option. Android ignores that option and reads them from CSS.
    const pdf = await (Platform.OS === 'ios'
      ? printToFile(job, { top: margin, right: margin, bottom: margin, left: margin })
      : printToFile({ ...job, html: addPageRule(job) }));
    return moveToTemporaryFile(pdf.uri, job.fileName);
  },
};
