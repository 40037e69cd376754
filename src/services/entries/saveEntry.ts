import { differenceBy, differenceWith, isEqual, memoize } from 'es-toolkit';
import { z } from 'zod';
import { LIMITS } from '../../../protocol/limits';
import { getRecordSchema } from '../../../protocol/records/metadata';
import type { Transaction } from '../../db/database';
import { findRows } from '../../db/readRecords';
import { insertRecords, updateRecord, updateRecords } from '../../db/writeRecords';
import type { DraftPhoto, EntryDraft, PreprintedLabel } from '../../types/drafts';
import type { AccountContext } from '../accountContext';
import { deleteRecords } from '../deletion/deleteRecords';
import { saveAttachedLabels } from '../labels/labelClaims';
import { createShortCode } from '../labels/shortCodes';
import { saveMarks } from '../marks/saveMarks';
import { validDraftPartSchema } from '../parts/draftParts';
import { saveParts } from '../parts/saveParts';
import { storageLocationSchema } from '../parts/storageLocations';
import { enqueueUploads } from '../photos/enqueuePhotos';
import { getPhotoPath } from '../photos/photoFiles';
import { INITIAL_REASSEMBLY_FIELDS } from '../reassembly/initialFields';
import { findDraftTagId, findOrCreateTagId } from '../tags/draftTags';
import { getLinkId, insertLinks } from '../tags/tagLinks';
import { markTaskUpdated } from '../tasks/tasks';
import { deleteDrafts, getAddedPhotos, getDraftOwnerId, getPhotoId } from './draftRows';
import { allocateStepNumber } from './stepNumbers';

/** The custom message is a translation key. */
const getContentSchema = memoize((maxPhotoCount: number) =>
  z
    .object({
      note: getRecordSchema('entries').shape.note,
      photos: z.array(z.custom<DraftPhoto>()).max(maxPhotoCount),
      tags: z.array(getRecordSchema('tags').extend({ id: z.string().nullable() })),
      parts: z.array(validDraftPartSchema),
      storageLocation: storageLocationSchema,
      attachedLabels: z.array(z.custom<PreprintedLabel>()),
    })
    .refine((content) => Object.values(content).some((value) => value.length > 0), {
      path: ['note'],
      error: 'entries.errors.empty',
    }),
);

export function createEntryContentSchema(baseline: EntryDraft['baseline']) {
  // Photos added on different devices can exceed the limit, which therefore binds only additions.
  return getContentSchema(Math.max(LIMITS.photosPerEntry, baseline.photos.length));
}

async function insertEntry(tx: Transaction, { taskId, note, storageLocation }: EntryDraft): Promise<string> {
  const id = tx.random.createUuid();
  const stepNumber = await allocateStepNumber(tx, taskId);
  const shortCode = await createShortCode(tx);
  await insertRecords(tx, 'entries', [
    {
      ...INITIAL_REASSEMBLY_FIELDS,
      id,
      taskId,
      note,
      stepNumber,
      stepSuffix: 0,
      shortCode,
      printedAt: null,
      storageLocation,
      createdAt: tx.now,
      updatedAt: tx.now,
    },
  ]);
  return id;
}

async function updateEntry(tx: Transaction, id: string, draft: EntryDraft) {
  const { taskId, note, storageLocation, baseline } = draft;
  await updateRecord(tx, 'entries', { ...baseline, id }, { note, storageLocation, updatedAt: tx.now });
  await markTaskUpdated(tx, taskId);
  return id;
}

async function savePhotos(tx: Transaction, entryId: string, draft: EntryDraft): Promise<void> {
  const photoIds = draft.photos.map(getPhotoId);
  if (isEqual(photoIds, draft.baseline.photos.map(getPhotoId))) return;

  const savedPhotos = await findRows(tx.db, 'attachments', photoIds);
  const orderEdits = savedPhotos.map((photo) => ({
    baseline: photo,
    values: { order: photoIds.indexOf(photo.id) },
  }));
  await updateRecords(tx, 'attachments', orderEdits);

  // A draft restored with a phone backup can name photos that were saved after that backup.
  const addedPhotos = differenceBy(getAddedPhotos(draft), savedPhotos, getPhotoId).map((photo) => ({
    ...photo,
    entryId,
    order: photoIds.indexOf(photo.id),
    localUri: getPhotoPath(tx.userId, photo.id, 'full'),
    remotePath: null,
  }));
  await insertRecords(tx, 'attachments', addedPhotos);
  await enqueueUploads(tx, addedPhotos.map(getPhotoId));

  const removedPhotos = differenceBy(draft.baseline.photos, draft.photos, getPhotoId);
  await deleteRecords(tx, 'attachments', removedPhotos.map(getPhotoId));
}

async function saveTags(tx: Transaction, entryId: string, { tags, baseline }: EntryDraft): Promise<void> {
  for (const removedTag of differenceWith(baseline.tags, tags, isEqual)) {
    const tagId = await findDraftTagId(tx, removedTag);
    if (tagId) await deleteRecords(tx, 'entryTags', [getLinkId({ entryId, tagId })]);
  }
  for (const addedTag of differenceWith(tags, baseline.tags, isEqual)) {
    await insertLinks(tx, [{ entryId, tagId: await findOrCreateTagId(tx, addedTag) }]);
  }
}

/** Creates or updates the entry and removes the stored draft, atomically. Returns the entry's id. */
export function saveEntry({ database }: AccountContext, draft: EntryDraft): Promise<string> {
  return database.write(async (tx) => {
    createEntryContentSchema(draft.baseline).parse(draft);
    const entryId = await (draft.entryId ? updateEntry(tx, draft.entryId, draft) : insertEntry(tx, draft));
    await savePhotos(tx, entryId, draft);
    await saveTags(tx, entryId, draft);
    await saveAttachedLabels(tx, entryId, draft);
    await saveParts(tx, entryId, draft.baseline.parts, draft.parts);
    for (const photo of draft.photos) {
      const baselinePhoto = draft.baseline.photos.find(({ id }) => id === photo.id);
      await saveMarks(tx, photo, baselinePhoto);
    }
    await deleteDrafts(tx, [getDraftOwnerId(draft)]);
    return entryId;
  });
}
