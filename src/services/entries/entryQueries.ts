import { eq, type SQL } from 'drizzle-orm';
import { groupBy, keyBy } from 'es-toolkit';
import { isInList } from '../../db/bulkSql';
import type { Db } from '../../db/database';
import { findRows } from '../../db/readRecords';
import type { Attachment, Entry, Part, Project, Tag, Task } from '../../db/rows';
import { attachments, entries, entryTags, parts, projects, tags, tasks } from '../../db/schema/syncedTables';
import type { MarkedPhoto } from '../../types/marks';
import type { AccountContext } from '../accountContext';
import { loadBags, type Bag } from '../labels/bags';
import { loadMarks } from '../marks/markQueries';
import { numberPins } from '../marks/markShapes';
import { sortInLoggingOrder } from './loggingOrder';

export const TIMELINE_PAGE_SIZE = 30;

/** The first or last `TIMELINE_PAGE_SIZE` steps, or all of them. */
export type TimelineRange = 'first' | 'last' | 'all';
type EntryTag = Pick<Tag, 'id' | 'name' | 'color'>;
export type EntryPhoto = Attachment & MarkedPhoto;
/** A part's number is its position in `parts`, from 1. */
export type TimelineEntry = Entry & { photos: EntryPhoto[]; tags: EntryTag[]; parts: Part[]; bags: Bag[] };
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

export async function loadPhotosAndTags(db: Db, entryRows: Entry[]): Promise<TimelineEntry[]> {
  const entryIds = entryRows.map((entry) => entry.id);
  const photos = await db
    .select()
    .from(attachments)
    .where(isInList(attachments.entryId, entryIds))
    .orderBy(attachments.order, attachments.id);
  const links = await db
    .select({ entryId: entryTags.entryId, tag: { id: tags.id, name: tags.name, color: tags.color } })
    .from(entryTags)
    .innerJoin(tags, eq(tags.id, entryTags.tagId))
    .where(isInList(entryTags.entryId, entryIds))
    .orderBy(tags.foldedName);
  const partRows = await db
    .select()
    .from(parts)
    .where(isInList(parts.entryId, entryIds))
    .orderBy(parts.order, parts.id);

  const partsByEntry = groupBy(partRows, (part) => part.entryId);
  const photosByEntry = groupBy(await loadMarks(db, photos), (photo) => photo.entryId);
  const linksByEntry = groupBy(links, (link) => link.entryId);
  return (await loadBags(db, entryRows)).map((entry) => ({
    ...entry,
    parts: partsByEntry[entry.id] ?? [],
    photos: photosByEntry[entry.id]?.map((photo) => numberPins(photo, partsByEntry[entry.id] ?? [])) ?? [],
    tags: linksByEntry[entry.id]?.map((link) => link.tag) ?? [],
  }));
}

/** Oldest first, with only the columns that decide the order. */
async function selectOrderedSteps(db: Db, parentTaskId: string) {
  const { id, taskId, stepNumber, stepSuffix, createdAt } = entries;
  const rows = await db
    .select({ id, taskId, stepNumber, stepSuffix, createdAt })
    .from(entries)
    .where(eq(taskId, parentTaskId));
  return sortInLoggingOrder(rows);
}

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
    const orderedIds = (await selectOrderedSteps(db, taskId)).map((step) => step.id);
    const ids = sliceRange(orderedIds, range);
    const rowById = keyBy(await findRows(db, 'entries', ids), (row) => row.id);
    const entryRows = ids.flatMap((id) => rowById[id] ?? []);
    return loadPhotosAndTags(db, entryRows);
  });
}

export function countEntries({ database }: AccountContext, taskId: string): Promise<number> {
  return database.read((db) => db.$count(entries, eq(entries.taskId, taskId)));
}

async function findAdjacentEntries(db: Db, entry: Entry) {
  const timeline = await selectOrderedSteps(db, entry.taskId);
  const index = timeline.findIndex((row) => row.id === entry.id);
  return { previousEntry: timeline[index - 1] ?? null, nextEntry: timeline[index + 1] ?? null };
}

export function findEntryDetail({ database }: AccountContext, entryId: string): Promise<EntryDetail | null> {
  return database.read(async (db) => {
    const [row] = await selectEntriesWithParents(db, eq(entries.id, entryId));
    const [entry] = row ? await loadPhotosAndTags(db, [row.entry]) : [];
    if (!row || !entry) return null;
    return { ...row, entry, ...(await findAdjacentEntries(db, entry)) };
  });
}
