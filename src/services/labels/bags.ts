import { eq } from 'drizzle-orm';
import { groupBy } from 'es-toolkit';
import { isInList } from '../../db/bulkSql';
import type { Db } from '../../db/database';
import type { Entry } from '../../db/rows';
import { labelClaims, preprintedLabels } from '../../db/schema/syncedTables';
import type { PreprintedLabel } from '../../types/drafts';

/** A labelled bag of an entry's parts. */
export interface Bag {
  /** The id in the label's QR code. It equals `entryId` for the entry's own label. */
  id: string;
  shortCode: string;
  entryId: string;
}

export type EntryWithBags = Entry & { bags: Bag[] };

export function getOwnBag({ id, shortCode }: Pick<Entry, 'id' | 'shortCode'>): Bag {
  return { id, shortCode, entryId: id };
}

/** Omits the entry's own label, which cannot be detached. */
export function getAttachedLabels(bags: Bag[]): PreprintedLabel[] {
  return bags.filter((bag) => bag.id !== bag.entryId).map(({ id, shortCode }) => ({ id, shortCode }));
}

/** Selects the claimed labels as bags, in the order they were attached. */
export function selectAttachedBags(db: Db) {
  return db
    .select({ id: preprintedLabels.id, shortCode: preprintedLabels.shortCode, entryId: labelClaims.entryId })
    .from(labelClaims)
    .innerJoin(preprintedLabels, eq(preprintedLabels.id, labelClaims.labelId))
    .orderBy(labelClaims.createdAt, preprintedLabels.shortCode);
}

/** Adds each entry's bags: its own label once that is printed, then the labels attached to it. */
export async function loadBags<Row extends Pick<Entry, 'id' | 'shortCode' | 'printedAt'>>(
  db: Db,
  entryRows: Row[],
): Promise<(Row & { bags: Bag[] })[]> {
  const entryIds = entryRows.map((entry) => entry.id);
  const attachedBags = await selectAttachedBags(db).where(isInList(labelClaims.entryId, entryIds));
  const bagsByEntry = groupBy(attachedBags, (bag) => bag.entryId);
  return entryRows.map((entry) => {
    const ownBags = entry.printedAt === null ? [] : [getOwnBag(entry)];
    return { ...entry, bags: [...ownBags, ...(bagsByEntry[entry.id] ?? [])] };
  });
}
