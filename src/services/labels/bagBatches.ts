import { partition, unionBy } from 'es-toolkit';
import { i18n } from '../../i18n';
import { formatStepNumber } from '../entries/stepNumbers';
import { getOwnBag } from './bags';
import type { PrintableEntry } from './entryLabels';
import type { LabelMatch } from './labelLookup';

interface BagInventory {
  found: LabelMatch[];
  missing: LabelMatch[];
}

/** A label that two entries claim gives two keys. */
export function getMatchKey({ bag }: LabelMatch): string {
  return `${bag.id} ${bag.entryId}`;
}

export function describeMatch({ entry, task }: LabelMatch): string {
  return i18n.t('bags.step', { number: formatStepNumber(entry), task: task.title });
}

/** Splits the bags of `rows` by whether their labels are among `scannedIds`. */
export function getBagInventory(rows: PrintableEntry[], scannedIds: string[]): BagInventory {
  const scannedIdSet = new Set(scannedIds);
  const matches = rows.flatMap((row) => {
    // A label that was shared as an image is on a bag without ever being recorded as printed.
    const scannedOwnBags = scannedIdSet.has(row.entry.id) ? [getOwnBag(row.entry)] : [];
    return unionBy(scannedOwnBags, row.entry.bags, (bag) => bag.id).map((bag) => ({ ...row, bag }));
  });
  const [found, missing] = partition(matches, ({ bag }) => scannedIdSet.has(bag.id));
  return { found, missing };
}
