import { eq } from 'drizzle-orm';
import { orderBy, uniqBy } from 'es-toolkit';
import { getRow, selectRows } from '../../db/readRecords';
import type { Task } from '../../db/rows';
import { tasks } from '../../db/schema/syncedTables';
import { insertRecords } from '../../db/writeRecords';
import type { AccountContext } from '../accountContext';
import { insertProject, type ProjectFormValues } from '../projects/projects';
import { sortInManualOrder } from '../tasks/taskFilters';
import { getOccurrenceIndex, getSeriesId } from './occurrenceIds';
import { createTaskCopy } from './taskCopies';

function keepLatestOccurrences(projectTasks: Task[]): Task[] {
  const latestFirst = orderBy(projectTasks, [(task) => getOccurrenceIndex(task.id)], ['desc']);
  return uniqBy(latestFirst, (task) => getSeriesId(task.id));
}

/** Creates a project with an unstarted copy of each task or series of the earlier one, and returns its id. */
export function copyProject(
  { database }: AccountContext,
  earlierProjectId: string,
  values: ProjectFormValues,
): Promise<string> {
  return database.write(async (tx) => {
    const { meterUnit } = await getRow(tx.db, 'projects', earlierProjectId);
    const earlierTasks = await selectRows(tx.db, 'tasks', eq(tasks.projectId, earlierProjectId));
    const projectId = await insertProject(tx, { ...values, meterUnit });
    const copies = sortInManualOrder(keepLatestOccurrences(earlierTasks)).map((task, sortIndex) => ({
      ...createTaskCopy(task, tx.now),
      id: tx.random.createUuid(),
      projectId,
      sortIndex,
    }));
    await insertRecords(tx, 'tasks', copies);
    return projectId;
  });
}
