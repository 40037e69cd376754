import { countBy, groupBy, mapValues } from 'es-toolkit';
import { findRows } from '../../db/readRecords';
import type { AccountContext } from '../accountContext';
import type { Backup } from './openBackup';
import { planRestore, type Outcome } from './planRestore';

/** The tables that users know by name. All others are counted together. */
export const RECORD_GROUPS = ['projects', 'tasks', 'entries', 'attachments', 'other'] as const;

type RecordGroup = (typeof RECORD_GROUPS)[number];

export interface RestorePreview {
  counts: Partial<Record<RecordGroup, Partial<Record<Outcome, number>>>>;
  hasChanges: boolean;
}

export function previewRestore({ database }: AccountContext, backup: Backup): Promise<RestorePreview> {
  return database.read(async (db) => {
    const photos = await findRows(db, 'attachments', backup.photoIds);
    const idsWithoutFile = new Set(photos.filter((photo) => photo.localUri === null).map(({ id }) => id));
    const items = (await planRestore(db, backup)).map(({ table, id, outcome }) => ({
      group: RECORD_GROUPS.find((group) => group === table) ?? 'other',
      outcome: idsWithoutFile.has(id) ? 'updated' : outcome,
    }));
    const itemsByGroup = groupBy(items, (item) => item.group);
    return {
      counts: mapValues(itemsByGroup, (groupItems) => countBy(groupItems, (item) => item.outcome)),
      hasChanges: items.some((item) => item.outcome !== 'unchanged'),
    };
  });
}
