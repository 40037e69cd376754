import { getTableColumns, sql } from 'drizzle-orm';
import { groupBy, sortBy } from 'es-toolkit';
import { isInList } from '../../db/bulkSql';
import { selectJsonList } from '../../db/jsonSql';
import { definePreparedQuery } from '../../db/preparedQuery';
import { findRows } from '../../db/readRecords';
import { entries, projects, tasks } from '../../db/schema/syncedTables';
import { updateRecords } from '../../db/writeRecords';
import { i18n } from '../../i18n';
import type { AccountContext } from '../accountContext';
import { selectEntriesWithParents, type EntryWithParents } from '../entries/entryQueries';
import { getScopeKey, getScopeSource, isInScope, type ScopeKey } from '../entries/entryScope';
import { sortInLoggingOrder } from '../entries/loggingOrder';
import { formatStepNumber } from '../entries/stepNumbers';
import { addBags, selectAttachedBags, type EntryWithBags } from './bags';
import { createLabelPayload } from './labelCodes';
import type { LabelContent } from './labelLayout';
import { truncateText } from './labelText';

const NOTE_EXCERPT_LENGTH = 40;

export interface PrintableEntry extends EntryWithParents {
  entry: EntryWithBags;
}

export function getNoteExcerpt({ note }: { note: string }): string {
  return truncateText(note, NOTE_EXCERPT_LENGTH);
}

function createEntryLabel({ entry, task, project }: EntryWithParents): LabelContent {
  return {
    payload: createLabelPayload(entry.id),
    shortCode: entry.shortCode,
    title: i18n.t('labels.step', { step: formatStepNumber(entry) }),
    projectName: project.name,
    taskTitle: task.title,
    note: getNoteExcerpt(entry),
  };
}

/** Tasks in their manual order, then steps as in the timeline. */
function sortForPrinting<Row extends EntryWithParents>(rows: Row[]): Row[] {
  const sortedEntries = sortInLoggingOrder(rows.map((row) => row.entry));
  const indexById = new Map(sortedEntries.map((entry, index) => [entry.id, index]));
  return sortBy(rows, [
    ({ task }) => task.sortIndex,
    ({ task }) => task.id,
    ({ entry }) => indexById.get(entry.id),
  ]);
}

/** Omits deleted entries. */
export async function listEntryLabels(
  { database }: AccountContext,
  entryIds: string[],
): Promise<LabelContent[]> {
  const rows = await database.read((db) => selectEntriesWithParents(db, isInList(entries.id, entryIds)));
  return sortForPrinting(rows).map(createEntryLabel);
}

// A join would repeat the project and the task for each entry.
const getPrintableEntriesQuery = definePreparedQuery((db, key: ScopeKey) =>
  db
    .select({
      project: projects,
      tasks: selectJsonList(getTableColumns(tasks), sql`tasks WHERE ${isInScope(key)}`),
      entries: selectJsonList(getTableColumns(entries), getScopeSource(key)),
      bags: selectAttachedBags(sql`entryId IN (SELECT entries.id FROM ${getScopeSource(key)})`),
    })
    .from(projects)
    .where(sql`${projects.id} = (SELECT projectId FROM tasks WHERE ${isInScope(key)})`),
);

export async function listPrintableEntries(
  { database }: AccountContext,
  scope: { projectId: string } | { taskId: string },
): Promise<PrintableEntry[]> {
  const rows = await database.read((db) => getPrintableEntriesQuery(db, getScopeKey(scope)).get(scope));
  if (!rows) return [];
  const entriesByTask = groupBy(addBags(rows.entries, rows.bags), (entry) => entry.taskId);
  return sortForPrinting(
    rows.tasks.flatMap((task) =>
      (entriesByTask[task.id] ?? []).map((entry) => ({ entry, task, project: rows.project })),
    ),
  );
}

/** Returns the ids of the entries that changed, which is what an undo must change back. */
export function setEntriesPrinted(
  { database }: AccountContext,
  entryIds: string[],
  isPrinted: boolean,
): Promise<string[]> {
  return database.write(async (tx) => {
    const rows = await findRows(tx.db, 'entries', entryIds);
    const changedRows = rows.filter((entry) => (entry.printedAt !== null) !== isPrinted);
    const values = { printedAt: isPrinted ? tx.now : null };
    await updateRecords(
      tx,
      'entries',
      changedRows.map((baseline) => ({ baseline, values })),
    );
    return changedRows.map((entry) => entry.id);
  });
}
