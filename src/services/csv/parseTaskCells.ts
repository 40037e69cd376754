import { TASK_PRIORITIES, TASK_STATUSES } from '../../../protocol/records/tables';
import { foldCase } from '../../utils/foldText';
import { taskFormSchema, type TaskFormValues } from '../tasks/tasks';
import { convertToKeyword, listPriorityKeywords, listStatusKeywords, type TaskField } from './taskVocabulary';

/** Each parser returns `undefined` for a cell that is not valid. */
export type CellParsers = { [Field in TaskField]: (cell: string) => TaskFormValues[Field] | undefined };

const PERCENTAGE = /^(\d+(?:[.,]\d+)?(?:e[+-]?\d+)?)\s*(%?)$/;

function parseProgress(cell: string): number | undefined {
  const [, digits, percentSign] = PERCENTAGE.exec(foldCase(cell)) ?? [];
  const value = Number(digits?.replace(',', '.'));
  // 0.5 may mean half, or half a percent.
  const isAmbiguous = !percentSign && value > 0 && value < 1;
  return value <= 100 && !isAmbiguous ? Math.round(value) : undefined;
}

function createKeywordParser<Value>(values: readonly Value[], listKeywords: (value: Value) => string[]) {
  const valueByKeyword = new Map(
    values.flatMap((value) => listKeywords(value).map((keyword) => [keyword, value] as const)),
  );
  return (cell: string) => valueByKeyword.get(convertToKeyword(cell));
}

export function createCellParsers(parseDueDate: CellParsers['dueDate']): CellParsers {
  return {
    title: (cell) => taskFormSchema.shape.title.safeParse(cell).data,
    notes: (cell) => taskFormSchema.shape.notes.safeParse(cell).data,
    status: createKeywordParser(TASK_STATUSES, listStatusKeywords),
    priority: createKeywordParser(TASK_PRIORITIES, listPriorityKeywords),
    dueDate: parseDueDate,
    progress: parseProgress,
  };
}
