import { pick } from 'es-toolkit';
import { findStoredDraft, openDraft, toDraftPhoto } from '../../../src/services/entries/drafts';
import { findEntryDetail } from '../../../src/services/entries/entryQueries';
import { saveEntry } from '../../../src/services/entries/saveEntry';
import { addArrow, addPin, removeMark } from '../../../src/services/marks/markEditing';
import { addRotation } from '../../../src/services/marks/photoGeometry';
import { saveMarkup } from '../../../src/services/marks/saveMarks';
import { createDraftPart, toDraftPart } from '../../../src/services/parts/draftParts';
import { setEntriesLocation } from '../../../src/services/parts/storageLocations';
import type { MarkupContent } from '../../../src/types/drafts';
import type { Action, ActionContext } from './actionContext';

function createPoint({ ledger }: ActionContext) {
  return { x: ledger.createUniqueNumber() / 10_000, y: 0.5 };
}

/** Returns `null` if the entry has a stored draft, which only the entry actions save. */
async function openUnchangedDraft({ account, listRows }: ActionContext, entryId: string) {
  const target = { entryId, taskId: listRows('entries').find(({ id }) => id === entryId)!.taskId };
  return (await findStoredDraft(account, target)) ? null : openDraft(account, target);
}

/** Returns `null` if a sync that ran meanwhile has deleted the photo. */
async function openMarkup({ account, listRows }: ActionContext, attachmentId: string) {
  const { entryId } = listRows('attachments').find(({ id }) => id === attachmentId)!;
  const entry = (await findEntryDetail(account, entryId))?.entry;
  const photo = entry?.photos.find(({ id }) => id === attachmentId);
  if (!entry || !photo) return null;
  const baseline = { photo: toDraftPhoto(photo), parts: entry.parts.map(toDraftPart) };
  const saveContent = (content: Partial<MarkupContent>) =>
    saveMarkup(account, entryId, baseline, { ...baseline, ...content });
  return { ...baseline, entryId, saveContent };
}

function createPart({ account, createWord }: ActionContext) {
  return { ...createDraftPart(account.random.createUuid()), name: createWord() };
}

async function addPart(context: ActionContext) {
  const { id: entryId } = await context.pickRow('entries');
  const draft = await openUnchangedDraft(context, entryId);
  if (!draft) return;
  const part = createPart(context);
  await saveEntry(context.account, { ...draft, parts: [...draft.parts, part] });
  context.recordCreation({ table: 'parts', id: part.id, entryId, name: part.name, count: 1 });
}

async function editPart(context: ActionContext) {
  const part = await context.pickRow('parts');
  const draft = await openUnchangedDraft(context, part.entryId);
  if (!draft?.parts.some(({ id }) => id === part.id)) return;
  const number = context.ledger.createUniqueNumber();
  const values = context.random.pickItem([
    { name: context.createWord() },
    { count: number + 1 },
    { torque: { value: number, unit: 'Nm' as const } },
  ]);
  const editedValues = pick(toDraftPart({ ...part, ...values }), Object.keys(values) as ['name']);
  const parts = draft.parts.map((other) => (other.id === part.id ? { ...other, ...editedValues } : other));
  await saveEntry(context.account, { ...draft, parts });
  context.recordEdit(part, values);
}

async function removePart(context: ActionContext) {
  const part = await context.pickRow('parts');
  const draft = await openUnchangedDraft(context, part.entryId);
  if (!draft) return;
  const parts = draft.parts.filter(({ id }) => id !== part.id);
  await context.recordDeletion(part, () => saveEntry(context.account, { ...draft, parts }));
}

async function setStorageLocation(context: ActionContext) {
  const entry = await context.pickRow('entries');
  const storageLocation = context.createWord();
  await setEntriesLocation(context.account, [entry.id], storageLocation);
  context.recordEdit(entry, { storageLocation });
}

async function markUpPhoto(context: ActionContext) {
  const { id: attachmentId } = await context.pickRow('attachments');
  const markup = await openMarkup(context, attachmentId);
  if (!markup) return;
  const { photo, parts, entryId } = markup;
  const part = context.random.pickItem(parts) ?? createPart(context);
  const pin = { id: context.account.random.createUuid(), partId: part.id, position: createPoint(context) };
  const arrow = {
    id: context.account.random.createUuid(),
    tail: createPoint(context),
    head: createPoint(context),
  };
  await markup.saveContent({
    photo: { ...addArrow(addPin(photo, pin), arrow), rotation: addRotation(photo.rotation, 90) },
    parts: parts.length > 0 ? parts : [part],
  });
  if (parts.length === 0)
    context.recordCreation({ table: 'parts', id: part.id, entryId, name: part.name, count: 1 });
  context.recordCreation({ table: 'pins', attachmentId, ...pin });
  context.recordCreation({ table: 'arrows', attachmentId, ...arrow });
}

async function moveOrRemovePin(context: ActionContext) {
  const pin = await context.pickRow('pins');
  const markup = await openMarkup(context, pin.attachmentId);
  if (!markup?.photo.pins.some(({ id }) => id === pin.id)) return;
  const photo = removeMark(markup.photo, pin.id);
  if (context.random.drawBoolean(0.3)) {
    await context.recordDeletion(pin, () => markup.saveContent({ photo }));
  } else {
    const position = createPoint(context);
    await markup.saveContent({ photo: addPin(photo, { id: pin.id, partId: pin.partId, position }) });
    context.recordEdit(pin, { position });
  }
}

export const PART_ACTIONS: Action[] = [
  { weight: 3, requires: 'entries', run: addPart },
  { weight: 3, requires: 'parts', run: editPart },
  { weight: 1, requires: 'parts', run: removePart },
  { weight: 1, requires: 'entries', run: setStorageLocation },
  { weight: 3, requires: 'attachments', run: markUpPhoto },
  { weight: 2, requires: 'pins', run: moveOrRemovePin },
];
