import { compact, orderBy } from 'es-toolkit';
import { parse, UNIT_SEP } from 'papaparse';
import { matchColumns } from './taskColumns';

const DELIMITERS = [',', ';', '\t', '|'];
const SAMPLE_LENGTH = 50_000;
const SAMPLE_ROW_COUNT = 20;

export interface CsvLayout {
  delimiter: string;
  newline: '\r' | '\n';
  /** Among the rows that are not empty. */
  headerIndex: number;
}

function parseSample(sample: string, options: Partial<CsvLayout>) {
  const { data, meta } = parse<string[]>(sample, { ...options, skipEmptyLines: 'greedy' });
  return { ...meta, rows: data.slice(0, SAMPLE_ROW_COUNT) };
}

/** Papa Parse's own guess expects rows of equal length, which a title above the header breaks. */
function findKnownHeader(sample: string, newline: CsvLayout['newline']) {
  const candidates = DELIMITERS.flatMap((delimiter) =>
    parseSample(sample, { delimiter, newline }).rows.flatMap((cells, headerIndex) => {
      const mapping = matchColumns(cells);
      const matchCount = Object.keys(mapping).length;
      return 'title' in mapping || matchCount > 1 ? [{ delimiter, headerIndex, cells, matchCount }] : [];
    }),
  );
  return orderBy(
    candidates,
    ['matchCount', ({ cells }) => compact(cells).length, ({ cells }) => cells.length],
    ['desc'],
  )[0];
}

export function detectLayout(text: string): CsvLayout {
  const sample = text.slice(0, SAMPLE_LENGTH);
  const guess = parseSample(sample, {});
  // Splitting on LF reads CRLF too, and a mixture of both, because cells are trimmed.
  const newline = guess.linebreak === '\r' ? '\r' : '\n';

  const header = findKnownHeader(sample, newline);
  if (header) {
    // A file of one column has no delimiter, so its commas are text.
    const delimiter = header.cells.length > 1 ? header.delimiter : UNIT_SEP;
    return { delimiter, newline, headerIndex: header.headerIndex };
  }

  const splitRows = guess.rows.filter((cells) => cells.length > 1);
  if (splitRows.length <= guess.rows.length / 2) return { delimiter: UNIT_SEP, newline, headerIndex: 0 };
  // A title above the header fills one cell.
  const headerIndex = guess.rows.findIndex((cells) => compact(cells).length > 1);
  return { delimiter: guess.delimiter, newline, headerIndex: Math.max(headerIndex, 0) };
}
