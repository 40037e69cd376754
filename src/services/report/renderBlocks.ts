import { sumBy } from 'es-toolkit';
import type { TaskStatus } from '../../../protocol/records/tables';
import { i18n } from '../../i18n';
import { markup, type Markup, type MarkupValue } from './markup';

const MAX_UNBREAKABLE_LINE_COUNT = 20;
const CHARACTERS_PER_LINE = 90;

interface TableColumn {
  title: string;
  /** One for each row. */
  cells: MarkupValue[];
  total?: MarkupValue;
}

/** Omits a column that is `false`. Adds a last row if any column has a `total`. */
export function renderTable(firstColumn: TableColumn, ...otherColumns: (TableColumn | false)[]): Markup {
  const columns = [firstColumn, ...otherColumns].filter((column) => column !== false);
  const renderCells = (getCell: (column: TableColumn) => MarkupValue | undefined) =>
    columns.map((column) => markup`<td>${getCell(column) ?? null}</td>`);
  const hasTotals = columns.some((column) => column.total !== undefined);
  return markup`
    <table>
      <thead><tr>${columns.map((column) => markup`<th>${column.title}</th>`)}</tr></thead>
      ${firstColumn.cells.map((_, index) => markup`<tr>${renderCells((column) => column.cells[index])}</tr>`)}
      ${hasTotals && markup`<tr class="total">${renderCells((column) => column.total)}</tr>`}
    </table>`;
}

export function estimateLineCount(text: string): number {
  return sumBy(text.split('\n'), (paragraph) => 1 + Math.floor(paragraph.length / CHARACTERS_PER_LINE));
}

/** A long block may break, since moving all of it to the next page could leave this one nearly empty. */
export function getBreakClass(lineCount: number): string {
  return lineCount <= MAX_UNBREAKABLE_LINE_COUNT ? 'unbreakable' : '';
}

export function renderStatus(status: TaskStatus): Markup {
  return markup`<span class="badge ${status}">${i18n.t(`tasks.statuses.${status}`)}</span>`;
}

export function renderNote(text: string): Markup | null {
  return text.trim() ? markup`<p class="note" dir="auto">${text.trim()}</p>` : null;
}
