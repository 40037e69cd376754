import { eq } from 'drizzle-orm';
import { sortBy, zipWith } from 'es-toolkit';
import { isInList } from '../../db/bulkSql';
import { findRows } from '../../db/readRecords';
import { entries, tasks } from '../../db/schema/syncedTables';
import { updateRecords } from '../../db/writeRecords';
import { i18n } from '../../i18n';
import type { AccountContext } from '../accountContext';
import { selectEntriesWithParents, type EntryWithParents } from '../entries/entryQueries';
import { sortInLoggingOrder } from '../entries/loggingOrder';
import { formatStepNumber } from '../entries/stepNumbers';
import { loadBags, type EntryWithBags } from './bags';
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
function sortForPrinting(rows: EntryWithParents[]): EntryWithParents[] {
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

export async function listPrintableEntries(
  { database }: AccountContext,
  scope: { projectId: string } | { taskId: string },
): Promise<PrintableEntry[]> {
  const condition = 'taskId' in scope ? eq(tasks.id, scope.taskId) : eq(tasks.projectId, scope.projectId);
  return database.read(async (db) => {
    const rows = sortForPrinting(await selectEntriesWithParents(db, condition));
    const entriesWithBags = await loadBags(
      db,
      rows.map((row) => row.entry),
    );
    return zipWith(rows, entriesWithBags, (row, entry) => ({ ...row, entry }));
  });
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
