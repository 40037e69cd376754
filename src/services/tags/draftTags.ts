import { minBy } from 'es-toolkit';
import type { Transaction } from '../../db/database';
import { findRows } from '../../db/readRecords';
import { insertRecords } from '../../db/writeRecords';
import type { DraftTag } from '../../types/drafts';
import { foldCase } from '../../utils/foldText';
import { findTagByName } from './tags';

export const TAG_COLORS = [
  '#ffd651',
  '#38e2bd',
  '#ff8a3d',
  '#6fb7ff',
  '#c39bff',
  '#ff8ac2',
  '#a5dd5a',
  '#ff5f66',
] as const;

/** Returns the known tag called `name`, or a new one in the least used colour. */
export function createDraftTag(name: string, knownTags: DraftTag[]): DraftTag {
  const trimmedName = name.trim();
  const knownTag = knownTags.find((tag) => foldCase(tag.name) === foldCase(trimmedName));
  if (knownTag) return { id: knownTag.id, name: knownTag.name, color: knownTag.color };

  const color = minBy(TAG_COLORS, (candidate) => knownTags.filter((tag) => tag.color === candidate).length);
  return { id: null, name: trimmedName, color };
}

/** Returns the id of the draft tag's row, which may since have been renamed, merged or deleted. */
export async function findDraftTagId(tx: Transaction, { id, name }: DraftTag): Promise<string | undefined> {
  const [tagWithId] = id ? await findRows(tx.db, 'tags', [id]) : [];
  return (tagWithId ?? (await findTagByName(tx.db, name)))?.id;
}

export async function findOrCreateTagId(tx: Transaction, tag: DraftTag): Promise<string> {
  const existingId = await findDraftTagId(tx, tag);
  if (existingId) return existingId;
  const id = tx.random.createUuid();
  await insertRecords(tx, 'tags', [{ ...tag, id }]);
  return id;
}
