import { createHash } from 'node:crypto';
import { createBase32Code } from '../../protocol/base32';
import type { LabelContent } from '../../src/services/labels/labelLayout';
import { getStock, type LabelSizeName, type StockId } from '../../src/services/labels/labelStock';
import type { PageSetup } from '../../src/services/labels/printSettings';

/** The id and the short code look random, but depend only on `index`. */
export function createSampleLabel(index = 0): LabelContent {
  const hash = createHash('md5').update(String(index)).digest();
  const id = hash.toString('hex').replace(/(.{8})(.{4})(.{4})(.{4})/, '$1-$2-$3-$4-');
  return {
    payload: `fixlog:entry/${id}`,
    shortCode: createBase32Code(hash.subarray(0, 8)),
    title: `Step ${index + 1}`,
    projectName: 'Coolant pump overhaul',
    taskTitle: 'Remove impeller',
    note: 'Cover off. The two long bolts sit at 12…',
  };
}

export function createSampleLabels(count: number): LabelContent[] {
  return Array.from({ length: count }, (_, index) => createSampleLabel(index));
}

export function createPageSetup(stockId: StockId, sizeName: LabelSizeName = 'small'): PageSetup {
  return { stock: getStock(stockId, sizeName), firstSlotIndex: 0, offset: { x: 0, y: 0 } };
}
