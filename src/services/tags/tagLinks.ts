import { eq } from 'drizzle-orm';
import { differenceBy, uniqBy } from 'es-toolkit';
import type { FieldValues } from '../../../protocol/records/tables';
import type { Transaction } from '../../db/database';
import { findRows, selectRows } from '../../db/readRecords';
import { entryTags, tags } from '../../db/schema/syncedTables';
import { insertRecords } from '../../db/writeRecords';
import { deleteRecords } from '../deletion/deleteRecords';

type Link = FieldValues<'entryTags'>;

/** The id is derived, so the same link made on two devices is one record. */
export function getLinkId({ entryId, tagId }: Link): string {
  return `${entryId}_${tagId}`;
}

/** Skips links that exist. */
export async function insertLinks(tx: Transaction, links: Link[]): Promise<void> {
  const records = uniqBy(links, getLinkId).map((link) => ({ ...link, id: getLinkId(link) }));
  const existingLinks = await findRows(tx.db, 'entryTags', records.map(getLinkId));
  await insertRecords(tx, 'entryTags', differenceBy(records, existingLinks, getLinkId));
}

/** Moves the source tag's links to the target tag and deletes the source. */
export async function mergeTagRows(tx: Transaction, sourceId: string, targetId: string): Promise<void> {
  const sourceLinks = await selectRows(tx.db, 'entryTags', eq(entryTags.tagId, sourceId));
  const targetLinks = sourceLinks.map(({ entryId }) => ({ entryId, tagId: targetId }));
  await insertLinks(tx, targetLinks);
  await deleteRecords(tx, 'tags', [sourceId]);
}

/** Merges tags that got one name on different devices. Every device keeps the lowest id. */
export async function enforceUniqueTagNames(tx: Transaction): Promise<void> {
  const allTags = await tx.db
    .select({ id: tags.id, foldedName: tags.foldedName })
    .from(tags)
    .orderBy(tags.id);
  const keptIdByName = new Map<string, string>();
  for (const { id, foldedName } of allTags) {
    const keptId = keptIdByName.get(foldedName);
    if (keptId) await mergeTagRows(tx, id, keptId);
    else keptIdByName.set(foldedName, id);
  }
}
