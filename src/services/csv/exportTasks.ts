import { eq } from 'drizzle-orm';
import { selectRows } from '../../db/readRecords';
import { tasks } from '../../db/schema/syncedTables';
import { en } from '../../i18n/locales/en';
import type { AccountContext } from '../accountContext';
import { sortInManualOrder } from '../tasks/taskFilters';
import type { CsvCell } from './formatCsv';
import { TASK_FIELDS } from './taskVocabulary';

/** Returns the header and a row for each task. Names are in English, which every installation imports. */
export async function exportTasks({ database }: AccountContext, projectId: string): Promise<CsvCell[][]> {
  const { fields, statuses, priorities } = en.tasks;
  const projectTasks = await database.read((db) => selectRows(db, 'tasks', eq(tasks.projectId, projectId)));
  const records = sortInManualOrder(projectTasks).map((task) => ({
    ...task,
    status: statuses[task.status],
    priority: priorities[task.priority],
  }));
  return [fields, ...records].map((record) => TASK_FIELDS.map((field) => record[field]));
}
