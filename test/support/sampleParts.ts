import { randomUUID } from 'node:crypto';
import { findEntryDetail } from '../../src/services/entries/entryQueries';
import { saveMarkup } from '../../src/services/marks/saveMarks';
import { createDraftPart } from '../../src/services/parts/draftParts';
import type { DraftPart, DraftPhoto } from '../../src/types/drafts';
import { addEntry, editEntry, importSamplePhoto, openEntryDraft } from './sampleRecords';
import type { TestAccount } from './testAccount';

export function createPart(values: Partial<DraftPart> = {}): DraftPart {
  return { ...createDraftPart(randomUUID()), name: 'M8 bolt', ...values };
}

export function createPin(partId: string, position = { x: 0.25, y: 0.5 }) {
  return { id: randomUUID(), partId, position };
}

export function createArrow() {
  return { id: randomUUID(), tail: { x: 0.1, y: 0.9 }, head: { x: 0.5, y: 0.5 } };
}

/** Adds an entry with one part, and one photo that has a pin and an arrow. */
export async function addMarkedEntry(account: TestAccount, taskId: string) {
  const entryId = await addEntry(account, taskId);
  const part = createPart();
  const pin = createPin(part.id);
  const photo = { ...(await importSamplePhoto(account)), pins: [pin], arrows: [createArrow()] };
  await editEntry(account, entryId, { parts: [part], photos: [photo] });
  return { entryId, part, pin, photo };
}

/** Edits the entry's first photo as the markup screen does. */
export async function editMarkup(account: TestAccount, entryId: string, values: Partial<DraftPhoto>) {
  const { photos, parts } = (await openEntryDraft(account, entryId)).baseline;
  await saveMarkup(
    account,
    entryId,
    { photo: photos[0], parts },
    { photo: { ...photos[0], ...values }, parts },
  );
}

export async function readEntry(account: TestAccount, entryId: string) {
  return (await findEntryDetail(account, entryId))!.entry;
}
