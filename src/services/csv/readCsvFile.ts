import { parse } from 'papaparse';
import { i18n } from '../../i18n';
import type { PickedFile } from '../../types/files';
import { RefusedFileError } from '../RefusedFileError';
import { detectLayout, type CsvLayout } from './csvLayout';
import { unescapeFormula } from './formatCsv';

const MAX_MEGABYTES = 10;
const MAX_ROW_COUNT = 20_000;
// Papa Parse searches the rest of its input for a delimiter after each quoted row. Chunks keep that linear.
const CHUNK_LENGTH = 32_768;
// It parses an unfinished row again with each chunk.
const MAX_CHUNKS_PER_ROW = 8;

/** Android's file providers give a CSV file any of these. */
export const CSV_MIME_TYPES = [
  'text/*',
  'application/csv',
  'application/vnd.ms-excel',
  'application/octet-stream',
];

export interface CsvRow {
  /** As a spreadsheet shows it. */
  rowNumber: number;
  cells: string[];
}

export interface CsvTable {
  fileName: string;
  /** Without the empty rows. */
  rows: CsvRow[];
  headerIndex: number;
}

function decodeText(bytes: Uint8Array): string | null {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch {
    return null;
  }
}

function parseRows(fileName: string, text: string, { headerIndex, ...dialect }: CsvLayout): CsvRow[] {
  const rows: CsvRow[] = [];
  let rowNumber = 0;
  let chunksSinceLastRow = 0;

  // The usual cause is an unclosed quote, which joins the rows after it.
  function refuseNextRow(): never {
    throw new RefusedFileError(i18n.t('csv.refused.quote', { fileName, rowNumber: rowNumber + 1 }));
  }

  const chunking = {
    chunkSize: CHUNK_LENGTH,
    chunk() {
      chunksSinceLastRow += 1;
      if (chunksSinceLastRow > MAX_CHUNKS_PER_ROW) refuseNextRow();
    },
  };
  parse<string[]>(text, {
    ...dialect,
    ...chunking,
    step({ data, errors }) {
      if (errors.length > 0) refuseNextRow();
      rowNumber += 1;
      chunksSinceLastRow = 0;
      const cells = data.map((cell) => unescapeFormula(cell.trim()));
      if (cells.some(Boolean)) rows.push({ rowNumber, cells });
      if (rows.length > headerIndex + 1 + MAX_ROW_COUNT) {
        throw new RefusedFileError(i18n.t('csv.refused.tooManyRows', { fileName, limit: MAX_ROW_COUNT }));
      }
    },
  });
  return rows;
}

export async function readCsvFile(file: PickedFile): Promise<CsvTable> {
  const fileName = file.name;
  if (file.byteCount > MAX_MEGABYTES * 1024 * 1024) {
    throw new RefusedFileError(i18n.t('csv.refused.tooLarge', { fileName, limit: MAX_MEGABYTES }));
  }
  const text = decodeText(await file.readBytes(0, file.byteCount));
  // NUL is valid UTF-8, but occurs only in binary files and in wider encodings.
  if (text === null || text.includes('\0')) {
    throw new RefusedFileError(i18n.t('csv.refused.encoding', { fileName }));
  }

  const layout = detectLayout(text);
  const rows = parseRows(fileName, text.trimEnd(), layout);
  if (rows.length === 0) throw new RefusedFileError(i18n.t('csv.refused.empty', { fileName }));
  return { fileName, rows, headerIndex: layout.headerIndex };
}
