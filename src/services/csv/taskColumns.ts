import { convertToKeyword, listHeaderKeywords, TASK_FIELDS, type TaskField } from './taskVocabulary';

/** The column index of each imported field. */
export type ColumnMapping = Partial<Record<TaskField, number>>;

export function matchColumns(header: string[]): ColumnMapping {
  const headerKeywords = header.map(convertToKeyword);
  const mapping: ColumnMapping = {};
  for (const field of TASK_FIELDS) {
    const columnIndex = listHeaderKeywords(field)
      .map((keyword) => headerKeywords.indexOf(keyword))
      .find((index) => index >= 0 && !Object.values(mapping).includes(index));
    if (columnIndex !== undefined) mapping[field] = columnIndex;
  }
  return mapping;
}

/** As `matchColumns`, but a "Progress" column of words is the status of a file that has none. */
export function suggestColumns(header: string[], rows: { cells: string[] }[]): ColumnMapping {
  const mapping = matchColumns(header);
  const { progress, ...otherColumns } = mapping;
  if (progress === undefined || mapping.status !== undefined) return mapping;
  const hasNumbers = rows.some(({ cells }) => /\d/.test(convertToKeyword(cells[progress] ?? '')));
  return hasNumbers ? mapping : { ...otherColumns, status: progress };
}
