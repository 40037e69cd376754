import { isEqual, uniq } from 'es-toolkit';
import { DEFAULT_TASK_VALUES, type TaskFormValues } from '../tasks/tasks';
import { inferDateOrder, type DateAmbiguity } from './dateOrder';
import { parseDate, type DateOrder } from './parseDate';
import { createCellParsers, type CellParsers } from './parseTaskCells';
import type { CsvRow, CsvTable } from './readCsvFile';
import { suggestColumns, type ColumnMapping } from './taskColumns';
import { TASK_FIELDS, type TaskField } from './taskVocabulary';

export interface ImportOptions {
  hasHeader: boolean;
  columns: ColumnMapping;
  /** The user's answer to `ImportPreview.dateAmbiguity`. */
  dateOrder: DateOrder | null;
}

export interface RowProblem {
  rowNumber: number;
  /** A field's name means that `cell` is not valid for it. */
  kind: TaskField | 'missingTitle' | 'extraCells';
  cell: string;
}

export interface ImportPreview {
  tasks: TaskFormValues[];
  problems: RowProblem[];
  dateAmbiguity: DateAmbiguity | null;
  canImport: boolean;
}

const NO_VALUE = /^(|[-–—]+|#?n\/?a|nan|null)$/i;
/** A rule or code fence that was copied along with the table. */
const DECORATIVE_LINE = /^[-=_*`]{3,}$/;

export function getHeader({ rows, headerIndex }: CsvTable): string[] {
  return rows[headerIndex]?.cells ?? [];
}

function listRowsBelowHeader(table: CsvTable): CsvRow[] {
  // Files that were joined repeat their header.
  return table.rows
    .slice(table.headerIndex + 1)
    .filter(({ cells }) => !isEqual(cells, getHeader(table)) && !DECORATIVE_LINE.test(cells.join()));
}

export function suggestImportOptions(table: CsvTable): ImportOptions {
  const columns = suggestColumns(getHeader(table), listRowsBelowHeader(table));
  return { hasHeader: true, columns, dateOrder: null };
}

function getCell({ cells }: CsvRow, columnIndex: number | undefined): string {
  return columnIndex === undefined ? '' : (cells[columnIndex] ?? '');
}

function parseRow(row: CsvRow, columns: ColumnMapping, parsers: CellParsers) {
  const { rowNumber } = row;
  const task = { ...DEFAULT_TASK_VALUES };
  const problems: RowProblem[] = [];

  for (const field of TASK_FIELDS) {
    const cell = getCell(row, columns[field]);
    const isFreeText = field === 'title' || field === 'notes';
    if (!isFreeText && NO_VALUE.test(cell)) continue;
    const value = parsers[field](cell);
    if (value === undefined) problems.push({ rowNumber, kind: cell ? field : 'missingTitle', cell });
    else Object.assign(task, { [field]: value });
  }
  return { task, problems };
}

function analyzeDueDates(rows: CsvRow[], { columns, dateOrder: chosenOrder }: ImportOptions) {
  const cells = uniq(rows.map((row) => getCell(row, columns.dueDate)));
  const readingsByCell = new Map(cells.map((cell) => [cell, parseDate(cell)]));
  const inference = inferDateOrder(readingsByCell);
  const [order, dateAmbiguity] = typeof inference === 'string' ? [inference, null] : [chosenOrder, inference];

  function parseDueDate(cell: string) {
    // Dates are neither shown nor checked until the user has chosen their order.
    return order && (readingsByCell.get(cell)?.[order] ?? undefined);
  }
  return { parseDueDate, dateAmbiguity, hasDateOrder: order !== null };
}

export function previewImport(table: CsvTable, options: ImportOptions): ImportPreview {
  const { hasHeader, columns } = options;
  const tasks: TaskFormValues[] = [];
  const problems: RowProblem[] = [];
  if (columns.title === undefined) return { tasks, problems, dateAmbiguity: null, canImport: false };

  const rows = hasHeader ? listRowsBelowHeader(table) : table.rows;
  const columnCount = hasHeader ? getHeader(table).length : Infinity;
  const { parseDueDate, dateAmbiguity, hasDateOrder } = analyzeDueDates(rows, options);
  const parsers = createCellParsers(parseDueDate);

  for (const row of rows) {
    // An unquoted delimiter has shifted the row's cells, so none of them can be trusted.
    const extraCell = row.cells.slice(columnCount).find(Boolean);
    if (extraCell) {
      problems.push({ rowNumber: row.rowNumber, kind: 'extraCells', cell: extraCell });
      continue;
    }
    const parsedRow = parseRow(row, columns, parsers);
    if (parsedRow.problems.length === 0) tasks.push(parsedRow.task);
    problems.push(...parsedRow.problems);
  }

  const canImport = hasDateOrder && problems.length === 0 && tasks.length > 0;
  return { tasks, problems, dateAmbiguity, canImport };
}
