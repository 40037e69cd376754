import { eq } from 'drizzle-orm';
import { isEqual, pick } from 'es-toolkit';
import type { Db } from '../../db/database';
import { RecordNotFoundError } from '../../db/readRecords';
import { entryDrafts } from '../../db/schema/localTables';
import type { DraftPhoto, EntryDraft } from '../../types/drafts';
import type { AccountContext } from '../accountContext';
import { getAttachedLabels } from '../labels/bags';
import { toDraftPart } from '../parts/draftParts';
import { deleteDrafts, getDraftOwnerId } from './draftRows';
import { findTimelineEntries, type EntryPhoto } from './timelineEntries';

export type DraftTarget = Pick<EntryDraft, 'taskId' | 'entryId'>;

const CONTENT_KEYS = ['note', 'photos', 'tags', 'parts', 'storageLocation', 'attachedLabels'] as const;

export function hasDraftChanges(draft: EntryDraft): boolean {
  if (draft.typedTagName?.trim() || draft.pendingPhotoUris?.length) return true;
  return !isEqual(pick(draft, CONTENT_KEYS), pick(draft.baseline, CONTENT_KEYS));
}

/** Returns a draft without changes. */
export function resetDraft({
  taskId,
  entryId,
  baseline,
}: DraftTarget & Pick<EntryDraft, 'baseline'>): EntryDraft {
  return { taskId, entryId, ...pick(baseline, CONTENT_KEYS), baseline };
}

export function toDraftPhoto(photo: EntryPhoto): DraftPhoto {
  return {
    ...pick(photo, ['id', 'width', 'height', 'rotation']),
    pins: photo.pins.map((pin) => pick(pin, ['id', 'partId', 'position'])),
    arrows: photo.arrows.map((arrow) => pick(arrow, ['id', 'tail', 'head'])),
  };
}

async function loadBaseline(db: Db, entryId: string | null): Promise<EntryDraft['baseline']> {
  if (!entryId) {
    return { note: '', photos: [], tags: [], parts: [], storageLocation: '', attachedLabels: [], stamps: {} };
  }
  const [entry] = await findTimelineEntries(db, [entryId]);
  if (!entry) throw new RecordNotFoundError('entries', entryId);
  return {
    ...pick(entry, ['note', 'tags', 'storageLocation', 'stamps']),
    photos: entry.photos.map(toDraftPhoto),
    parts: entry.parts.map(toDraftPart),
    attachedLabels: getAttachedLabels(entry.bags),
  };
}

export async function findStoredDraft(
  { database }: AccountContext,
  target: DraftTarget,
): Promise<EntryDraft | null> {
  const hasOwner = eq(entryDrafts.ownerId, getDraftOwnerId(target));
  const [row] = await database.read((db) => db.select().from(entryDrafts).where(hasOwner));
  return row?.draft ?? null;
}

/** Returns the stored draft, or a new one that is not stored until it is changed. */
export async function openDraft(account: AccountContext, target: DraftTarget): Promise<EntryDraft> {
  const storedDraft = await findStoredDraft(account, target);
  if (storedDraft) return storedDraft;
  const baseline = await account.database.read((db) => loadBaseline(db, target.entryId));
  return resetDraft({ ...target, baseline });
}

/** Persists the draft so that it survives the app being killed. An unchanged draft is removed. */
export function storeDraft({ database }: AccountContext, draft: EntryDraft): Promise<void> {
  return database.write(async (tx) => {
    const ownerId = getDraftOwnerId(draft);
    await deleteDrafts(tx, [ownerId], draft.photos);
    if (hasDraftChanges(draft)) await tx.db.insert(entryDrafts).values({ ownerId, draft, updatedAt: tx.now });
  }, 'draft');
}

export function discardDraft({ database }: AccountContext, target: DraftTarget): Promise<void> {
  return database.write((tx) => deleteDrafts(tx, [getDraftOwnerId(target)]));
}
