import { eq, getTableColumns, sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import { pick } from 'es-toolkit';
import type { Db } from '../../db/database';
import { selectJsonList } from '../../db/jsonSql';
import { definePreparedQuery } from '../../db/preparedQuery';
import type { Entry, Project, Task } from '../../db/rows';
import { entries, projects, tasks } from '../../db/schema/syncedTables';
import { selectSingleRow } from '../../db/singleRow';
import type { AccountContext } from '../accountContext';
import { sortInLoggingOrder } from './loggingOrder';
import { findTimelineEntries, type TimelineEntry } from './timelineEntries';

export const TIMELINE_PAGE_SIZE = 30;

/** The first or last `TIMELINE_PAGE_SIZE` steps, or all of them. */
export type TimelineRange = 'first' | 'last' | 'all';
type AdjacentEntry = Pick<Entry, 'id' | 'stepNumber' | 'stepSuffix'>;

export interface EntryWithParents {
  entry: Entry;
  task: Task;
  project: Project;
}

export interface EntryDetail extends EntryWithParents {
  entry: TimelineEntry;
  previousEntry: AdjacentEntry | null;
  nextEntry: AdjacentEntry | null;
}

/** Omits an entry whose task or project has not been pulled yet. */
export function selectEntriesWithParents(db: Db, condition: SQL) {
  return db
    .select({ entry: entries, task: tasks, project: projects })
    .from(entries)
    .innerJoin(tasks, eq(tasks.id, entries.taskId))
    .innerJoin(projects, eq(projects.id, tasks.projectId))
    .where(condition)
    .orderBy(entries.createdAt);
}

/**
 * Selects the steps of `taskId` that `sortInLoggingOrder` needs to order those with `stepNumbers`.
 * In a task without suffixes, the logging order is that of the numbers, so no other step is needed.
 */
function selectStepsToSort(taskId: SQLWrapper, stepNumbers: SQL) {
  const hasSuffixes = sql`EXISTS (SELECT 1 FROM entries WHERE taskId = ${taskId} AND stepSuffix > 0)`;
  return selectJsonList(
    pick(getTableColumns(entries), ['id', 'taskId', 'stepNumber', 'stepSuffix', 'createdAt']),
    sql`entries WHERE taskId = ${taskId} AND (${hasSuffixes} OR stepNumber IN (${stepNumbers}))`,
  );
}

const getTimelineStepsQuery = definePreparedQuery((db, range: TimelineRange) => {
  const taskId = sql.placeholder('taskId');
  const order = range === 'last' ? sql`stepNumber DESC` : sql`stepNumber`;
  const limit = range === 'all' ? undefined : sql`LIMIT ${TIMELINE_PAGE_SIZE}`.inlineParams();
  const stepNumbers = sql`SELECT stepNumber FROM entries WHERE taskId = ${taskId} ORDER BY ${order} ${limit}`;
  return selectSingleRow(db, { steps: selectStepsToSort(taskId, stepNumbers) });
});

function sliceRange(ids: string[], range: TimelineRange): string[] {
  if (range === 'all') return ids;
  return range === 'first' ? ids.slice(0, TIMELINE_PAGE_SIZE) : ids.slice(-TIMELINE_PAGE_SIZE);
}

/** Oldest first. */
export function listTimelineEntries(
  { database }: AccountContext,
  taskId: string,
  range: TimelineRange = 'all',
): Promise<TimelineEntry[]> {
  return database.read(async (db) => {
    const { steps } = await getTimelineStepsQuery(db, range).get({ taskId });
    const orderedIds = sortInLoggingOrder(steps).map((step) => step.id);
    return findTimelineEntries(db, sliceRange(orderedIds, range));
  });
}

export function countEntries({ database }: AccountContext, taskId: string): Promise<number> {
  return database.read((db) => db.$count(entries, eq(entries.taskId, taskId)));
}

const getEntryContextQuery = definePreparedQuery((db) => {
  const entryId = sql.placeholder('entryId');
  // Subqueries that do not refer to the outer row run only once.
  const taskId = sql`(SELECT taskId FROM entries WHERE id = ${entryId})`;
  const stepNumber = sql`(SELECT stepNumber FROM entries WHERE id = ${entryId})`;
  const nearbyNumbers = sql`
    (SELECT max(stepNumber) FROM entries WHERE taskId = ${taskId} AND stepNumber < ${stepNumber}),
    ${stepNumber},
    (SELECT min(stepNumber) FROM entries WHERE taskId = ${taskId} AND stepNumber > ${stepNumber})`;
  return db
    .select({ task: tasks, project: projects, steps: selectStepsToSort(taskId, nearbyNumbers) })
    .from(tasks)
    .innerJoin(projects, eq(projects.id, tasks.projectId))
    .where(eq(tasks.id, taskId));
});

export function findEntryDetail({ database }: AccountContext, entryId: string): Promise<EntryDetail | null> {
  return database.read(async (db) => {
    const context = await getEntryContextQuery(db).get({ entryId });
    const [entry] = context ? await findTimelineEntries(db, [entryId]) : [];
    if (!context || !entry) return null;
    const { task, project } = context;
    const steps = sortInLoggingOrder(context.steps);
    const index = steps.findIndex((step) => step.id === entryId);
    return {
      entry,
      task,
      project,
      previousEntry: steps[index - 1] ?? null,
      nextEntry: steps[index + 1] ?? null,
    };
  });
}
