import { and, desc, eq, isNotNull, ne, or, sql } from 'drizzle-orm';
import type { TorqueUnit } from '../../../protocol/records/partValues';
import type { Entry, Part } from '../../db/rows';
import { entries, parts, tasks } from '../../db/schema/syncedTables';
import type { AccountContext } from '../accountContext';
import { DEFAULT_TORQUE_UNIT } from './draftParts';
import { getStorageLocationKey } from './storageLocations';

export interface ProjectPart {
  /** `null` for an entry that has a storage location but lists no parts. */
  part: Pick<Part, 'id' | 'name' | 'count' | 'torque'> | null;
  entry: Pick<Entry, 'id' | 'stepNumber' | 'stepSuffix' | 'storageLocation'>;
  taskTitle: string;
}

export interface StorageLocationGroup {
  /** Empty for the parts that have no storage location. */
  storageLocation: string;
  items: ProjectPart[];
}

export async function findLastTorqueUnit({ database }: AccountContext): Promise<TorqueUnit> {
  const [part] = await database.read((db) =>
    db
      .select()
      .from(parts)
      .where(isNotNull(parts.torque))
      .orderBy(desc(sql`rowid`))
      .limit(1),
  );
  return part?.torque?.unit ?? DEFAULT_TORQUE_UNIT;
}

/** Sorts "Tray 2" before "Tray 10", and the group without a storage location last. */
function groupByStorageLocation(items: ProjectPart[]): StorageLocationGroup[] {
  const groupByKey = new Map<string, StorageLocationGroup>();
  for (const item of items) {
    const { storageLocation } = item.entry;
    const key = getStorageLocationKey(storageLocation);
    const group = groupByKey.get(key) ?? { storageLocation, items: [] };
    group.items.push(item);
    groupByKey.set(key, group);
  }
  const collator = new Intl.Collator(undefined, { numeric: true });
  return [...groupByKey.values()].sort(
    ({ storageLocation: first }, { storageLocation: second }) =>
      Number(first === '') - Number(second === '') || collator.compare(first, second),
  );
}

/** Each group is in the order in which its entries were logged. */
export async function listProjectParts(
  { database }: AccountContext,
  projectId: string,
): Promise<StorageLocationGroup[]> {
  const { id, stepNumber, stepSuffix, storageLocation } = entries;
  const items = await database.read((db) =>
    db
      .select({
        part: { id: parts.id, name: parts.name, count: parts.count, torque: parts.torque },
        entry: { id, stepNumber, stepSuffix, storageLocation },
        taskTitle: tasks.title,
      })
      .from(tasks)
      .innerJoin(entries, eq(entries.taskId, tasks.id))
      .leftJoin(parts, eq(parts.entryId, id))
      .where(and(eq(tasks.projectId, projectId), or(isNotNull(parts.id), ne(storageLocation, ''))))
      .orderBy(entries.createdAt, stepNumber, id, parts.order, parts.id),
  );
  return groupByStorageLocation(items);
}
