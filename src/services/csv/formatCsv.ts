import { unparse } from 'papaparse';

export type CsvCell = string | number | null;

// Without it, Excel reads UTF-8 in the system's legacy code page.
const BYTE_ORDER_MARK = '\ufeff';
// Text that already looks escaped is escaped again, so that `unescapeFormula` is an exact inverse.
const FORMULA_START = /^'*(?:[\t\r\n]|\s*[=+\-@＝＋－＠])/;

/**
 * Returns RFC 4180 text in which no cell runs as a formula. Every text cell is quoted, since a spreadsheet
 * may also split on semicolons or tabs. Pass quantities as numbers, which are never escaped.
 */
export function formatCsv(rows: CsvCell[][]): string {
  const text = unparse(rows, {
    escapeFormulae: FORMULA_START,
    quotes: (cell: CsvCell) => typeof cell === 'string',
  });
  return `${BYTE_ORDER_MARK}${text}\r\n`;
}

/** Removes the apostrophe that `formatCsv` puts before a formula. */
export function unescapeFormula(cell: string): string {
  return cell.startsWith("'") && FORMULA_START.test(cell) ? cell.slice(1) : cell;
}
