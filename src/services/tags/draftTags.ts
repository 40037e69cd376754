import { differenceBy, initial, minBy, sortBy, takeWhile, uniqBy } from 'es-toolkit';
import { LIMITS } from '../../../protocol/limits';
import type { Transaction } from '../../db/database';
import { findRows } from '../../db/readRecords';
import { insertRecords } from '../../db/writeRecords';
import type { DraftTag } from '../../types/drafts';
import { foldCase, foldSearchText } from '../../utils/foldText';
import { findTagByName, searchTags, type TagWithUsage } from './tags';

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

const MAX_SUGGESTION_COUNT = 8;

function getFoldedName(tag: DraftTag): string {
  return foldCase(tag.name);
}

/** Returns the known tag called `name`, or a new one in the least used colour. */
export function createDraftTag(name: string, knownTags: DraftTag[]): DraftTag {
  const trimmedName = name.trim();
  const knownTag = knownTags.find((tag) => getFoldedName(tag) === foldCase(trimmedName));
  if (knownTag) return { id: knownTag.id, name: knownTag.name, color: knownTag.color };

  const color = minBy(TAG_COLORS, (candidate) => knownTags.filter((tag) => tag.color === candidate).length);
  return { id: null, name: trimmedName, color };
}

/** Appends the tag called `name`, unless `name` is blank or already in `selectedTags`. */
export function addTagByName(selectedTags: DraftTag[], name: string, knownTags: DraftTag[]): DraftTag[] {
  if (name.trim() === '') return selectedTags;
  return uniqBy([...selectedTags, createDraftTag(name, [...knownTags, ...selectedTags])], getFoldedName);
}

/** A comma ends a name only before a space, so that "1,5 mm" stays one tag. */
export function splitTagNames(text: string): { completeNames: string[]; remainingText: string } {
  const names = text.split(/,\s+/);
  const completeNames = takeWhile(initial(names), (name) => !isTagNameTooLong(name));
  return { completeNames, remainingText: names.slice(completeNames.length).join(', ') };
}

export function isTagNameTooLong(name: string): boolean {
  return [...name.trim()].length > LIMITS.tagNameLength;
}

/** Lists unselected tags that contain `text`: those that start with it first, then the most used. */
export function suggestTags(
  selectedTags: DraftTag[],
  text: string,
  knownTags: TagWithUsage[],
): TagWithUsage[] {
  const query = foldSearchText(text.trim());
  const matches = differenceBy(searchTags(knownTags, text), selectedTags, getFoldedName);
  return sortBy(matches, [
    (tag) => (foldSearchText(tag.name).startsWith(query) ? 0 : 1),
    (tag) => -tag.entryCount,
  ]).slice(0, MAX_SUGGESTION_COUNT);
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
