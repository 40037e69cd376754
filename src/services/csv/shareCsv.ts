import type { AppServices } from '../../types/services';
import { formatCsv, type CsvCell } from './formatCsv';

/** `rows` starts with the header. `fileName` ends in `.csv` and may hold user text. */
export async function shareCsv(
  { temporaryFiles, sharer }: Pick<AppServices, 'temporaryFiles' | 'sharer'>,
  fileName: string,
  rows: CsvCell[][],
): Promise<void> {
  const bytes = new TextEncoder().encode(formatCsv(rows));
  const uri = await temporaryFiles.writeFile(fileName, (writeChunk) => writeChunk(bytes));
  await sharer.shareFile({ uri, fileName, mimeType: 'text/csv' });
}
