import type { Db } from '../../db/database';
import { findWithAncestors } from '../../db/readRecords';
import type { Entry, Project, Tag, Task } from '../../db/rows';

/** The rows that name a record for the user: the record itself and its ancestors, as far as they exist. */
export interface RecordLocation {
  project?: Project;
  task?: Task;
  entry?: Entry;
  tag?: Tag;
}

export async function findRecordLocation(db: Db, recordId: string): Promise<RecordLocation> {
  const { projects, tasks, entries, tags } = await findWithAncestors(db, [recordId]);
  return { project: projects?.[0], task: tasks?.[0], entry: entries?.[0], tag: tags?.[0] };
}

export async function addLocations<Item extends { recordId: string }>(db: Db, items: Item[]) {
  const locatedItems: (Item & { location: RecordLocation })[] = [];
  for (const item of items)
    locatedItems.push({ ...item, location: await findRecordLocation(db, item.recordId) });
  return locatedItems;
}
