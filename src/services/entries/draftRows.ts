import { sql } from 'drizzle-orm';
import { difference, differenceBy } from 'es-toolkit';
import { isInList } from '../../db/bulkSql';
import type { Transaction } from '../../db/database';
import { definePreparedQuery } from '../../db/preparedQuery';
import { findRows } from '../../db/readRecords';
import { entryDrafts } from '../../db/schema/localTables';
import type { DraftPhoto, EntryDraft } from '../../types/drafts';
import { deletePhotoFiles } from '../photos/photoFiles';

export function getDraftOwnerId({ taskId, entryId }: Pick<EntryDraft, 'taskId' | 'entryId'>): string {
  return entryId ?? taskId;
}

export function getPhotoId(photo: { id: string }): string {
  return photo.id;
}

export function getAddedPhotos(draft: EntryDraft): DraftPhoto[] {
  return differenceBy(draft.photos, draft.baseline.photos, getPhotoId);
}

const getDraftDeletion = definePreparedQuery((db) =>
  db
    .delete(entryDrafts)
    .where(isInList(entryDrafts.ownerId, sql.placeholder('ownerIds')))
    .returning(),
);

/** Deletes stored drafts and the files of their unsaved photos, except those of `keptPhotos`. */
export async function deleteDrafts(
  tx: Transaction,
  ownerIds: string[],
  keptPhotos: DraftPhoto[] = [],
): Promise<void> {
  const rows = await getDraftDeletion(tx.db).all({ ownerIds: JSON.stringify(ownerIds) });
  const photoIds = rows.flatMap(({ draft }) => getAddedPhotos(draft)).map(getPhotoId);
  if (photoIds.length === 0) return;

  const savedPhotos = await findRows(tx.db, 'attachments', photoIds);
  const unusedIds = difference(photoIds, [...keptPhotos, ...savedPhotos].map(getPhotoId));
  tx.runAfterCommit(() => deletePhotoFiles(tx, unusedIds));
}
