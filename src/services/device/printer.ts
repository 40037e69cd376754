import { round } from 'es-toolkit';
import { printAsync, printToFileAsync, type PageMargins } from 'expo-print';
import { Platform } from 'react-native';
import type { Printer, PrintJob } from '../../types/device';
import { hasErrorCode } from './hasErrorCode';
import { moveToTemporaryFile } from './temporaryFileStore';

const POINTS_PER_MM = 72 / 25.4;
/** Both platforms name the print job after its file. */
const JOB_FILE_NAME = 'Benchtag.pdf';

/** Android takes whole points. iOS takes fractions, and scales the content to the width that it is given. */
export function convertToPoints(millimetres: number): number {
  return round(millimetres * POINTS_PER_MM, Platform.OS === 'android' ? 0 : 2);
}

export function printToFile({ html, pageWidthMm, pageHeightMm }: PrintJob, margins?: PageMargins) {
  return printToFileAsync({
    html,
    width: convertToPoints(pageWidthMm),
    height: convertToPoints(pageHeightMm),
    ...(margins && { margins }),
    // Android would otherwise apply the system font scale.
    textZoom: 100,
  });
}

export const printer: Printer = {
  async printHtml({ html, pageWidthMm, pageHeightMm }) {
    // Android's print dialog lays HTML out again for its default paper. A PDF keeps the page size.
    const pdf = await printToFile({ html, pageWidthMm, pageHeightMm });
    const uri = moveToTemporaryFile(pdf.uri, JOB_FILE_NAME);
    try {
      await printAsync({ uri, orientation: pageWidthMm > pageHeightMm ? 'landscape' : 'portrait' });
      // Android resolves as soon as its dialog opens.
      return Platform.OS === 'android' ? 'unknown' : 'submitted';
    } catch (error) {
      if (hasErrorCode(error, 'ERR_PRINT_INCOMPLETE')) return 'cancelled';
      throw error;
    }
  },
};
