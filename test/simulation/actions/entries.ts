import { differenceBy } from 'es-toolkit';
import { LIMITS } from '../../../protocol/limits';
import { discardDraft, openDraft, storeDraft, type DraftTarget } from '../../../src/services/entries/drafts';
import { saveEntry } from '../../../src/services/entries/saveEntry';
import { importPhoto } from '../../../src/services/photos/photoFiles';
import { createDraftTag } from '../../../src/services/tags/draftTags';
import { listTags } from '../../../src/services/tags/tags';
import type { DraftPhoto, DraftTag, EntryDraft } from '../../../src/types/drafts';
import { createImageUri } from '../device/diskServices';
import { readCopy, readDrafts, readRows } from '../device/readCopy';
import { listDraftFacts, type Row } from '../ledger/facts';
import type { Action, ActionContext } from './actionContext';
import { TAG_NAMES } from './tags';

const getId = (item: { id: string }) => item.id;

async function editPhotos({ account, random, createWord }: ActionContext, photos: DraftPhoto[]) {
  const keptPhotos = random.shuffleItems(photos).filter(() => random.drawBoolean(0.85));
  if (keptPhotos.length >= LIMITS.photosPerEntry || random.drawBoolean(0.6)) return keptPhotos;
  return [...keptPhotos, await importPhoto(account, createImageUri(createWord()))];
}

async function editTags({ account, random }: ActionContext, tags: DraftTag[]) {
  if (random.drawBoolean(0.6)) return tags;
  const name = random.pickItem(TAG_NAMES);
  const otherTags = tags.filter((tag) => tag.name.toLowerCase() !== name.toLowerCase());
  return otherTags.length < tags.length
    ? otherTags
    : [...tags, createDraftTag(name, await listTags(account))];
}

async function editDraft(context: ActionContext, target: DraftTarget): Promise<EntryDraft> {
  const { account, device, ledger, random } = context;
  const openedDraft = await openDraft(account, target);
  const draft = {
    ...openedDraft,
    note: openedDraft.note && random.drawBoolean(0.3) ? openedDraft.note : context.editText(openedDraft.note),
    photos: await editPhotos(context, openedDraft.photos),
    tags: await editTags(context, openedDraft.tags),
  };
  await context.runForm(target.entryId ?? target.taskId, () => storeDraft(account, draft));
  ledger.recordReplacement(listDraftFacts(openedDraft), listDraftFacts(draft));
  device.logEvent(
    `  stored a draft for ${target.entryId ?? target.taskId}: ${listDraftFacts(draft).join(', ')}`,
  );
  return draft;
}

export async function saveDraft(context: ActionContext, draft: EntryDraft): Promise<void> {
  const { account, device, ledger } = context;
  const { taskId, note, baseline } = draft;
  const previousCopy = readCopy(device);
  const id = await saveEntry(account, draft);
  const rows = readRows(device);

  if (draft.entryId) {
    context.recordEdit({ table: 'entries', id, note: baseline.note }, { note });
  } else {
    const { stepNumber, shortCode } = rows.find((row) => row.id === id)!;
    context.recordCreation({ table: 'entries', id, taskId, note, stepNumber, shortCode });
  }
  for (const photo of differenceBy(draft.photos, baseline.photos, getId)) {
    context.recordCreation({ table: 'attachments', id: photo.id, entryId: id });
  }

  // The use case decides which tag a name stands for, so tags and links are read back.
  const isTagOrLink = (row: Row) => row.table === 'tags' || row.table === 'entryTags';
  for (const row of differenceBy(rows, previousCopy.rows, getId).filter(isTagOrLink)) {
    context.recordCreation(row);
  }
  const removedLinks = differenceBy(previousCopy.rows, rows, getId).filter(isTagOrLink);
  for (const removed of [...differenceBy(baseline.photos, draft.photos, getId), ...removedLinks]) {
    device.logEvent(`  removed ${removed.id}`);
    ledger.recordDeletion(previousCopy, removed.id);
  }
}

export async function addEntry(context: ActionContext) {
  const task = await context.pickRow('tasks');
  await saveDraft(context, await editDraft(context, { taskId: task.id, entryId: null }));
}

async function editEntry(context: ActionContext) {
  const entry = await context.pickRow('entries');
  const draft = await editDraft(context, { taskId: entry.taskId, entryId: entry.id });
  await saveDraft(context, draft);
}

async function leaveDraftOpen(context: ActionContext) {
  const entry = await context.pickRow('entries');
  await editDraft(context, { taskId: entry.taskId, entryId: context.random.pickItem([entry.id, null]) });
}

async function closeOpenDraft(context: ActionContext) {
  const { account, device, ledger, random } = context;
  const draft = random.pickItem(readDrafts(device));
  if (!draft) return;
  if (random.drawBoolean(0.7)) return saveDraft(context, draft);
  await discardDraft(account, draft);
  ledger.recordReplacement(listDraftFacts(draft), []);
  device.logEvent(`  discarded the draft for ${draft.entryId ?? draft.taskId}`);
}

export const ENTRY_ACTIONS: Action[] = [
  { weight: 7, requires: 'tasks', run: addEntry },
  { weight: 10, requires: 'entries', run: editEntry },
  { weight: 3, requires: 'entries', run: leaveDraftOpen },
  { weight: 2, requires: 'tasks', run: closeOpenDraft },
];
