import { sql, type SQL } from 'drizzle-orm';
import { groupBy } from 'es-toolkit';
import { selectJsonList } from '../../db/jsonSql';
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
export function selectAttachedBags(condition: SQL): SQL<Bag[]> {
  return selectJsonList(
    { id: preprintedLabels.id, shortCode: preprintedLabels.shortCode, entryId: labelClaims.entryId },
    sql`labelClaims JOIN preprintedLabels ON preprintedLabels.id = labelClaims.labelId WHERE ${condition}`,
    [labelClaims.createdAt, preprintedLabels.shortCode],
  );
}

/** Adds each entry's bags: its own label once that is printed, then the labels attached to it. */
export function addBags<Row extends Pick<Entry, 'id' | 'shortCode' | 'printedAt'>>(
  entryRows: Row[],
  attachedBags: Bag[],
): (Row & { bags: Bag[] })[] {
  const bagsByEntry = groupBy(attachedBags, (bag) => bag.entryId);
  return entryRows.map((entry) => {
    const ownBags = entry.printedAt === null ? [] : [getOwnBag(entry)];
    return { ...entry, bags: [...ownBags, ...(bagsByEntry[entry.id] ?? [])] };
  });
}
