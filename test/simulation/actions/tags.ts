import { TAG_COLORS } from '../../../src/services/tags/draftTags';
import { deleteTag, mergeTags, updateTag } from '../../../src/services/tags/tags';
import type { Action, ActionContext } from './actionContext';

/** Few, so that devices create the same tag apart. */
export const TAG_NAMES = ['Screws', 'screws', 'Cables', 'Seals', 'Springs'];

/** Merges the tag if its new name is taken. */
async function renameTag({ account, device, random, ledger, ...context }: ActionContext) {
  const tag = await context.pickRow('tags');
  const values = {
    name: random.pickItem([...TAG_NAMES, context.createWord()]),
    color: random.pickItem(TAG_COLORS),
  };
  const result = await context.runForm(tag.id, () => updateTag(account, tag, values));
  if (result.status === 'saved') return context.recordEdit(tag, values);

  await mergeTags(account, tag.id, result.existingTag.id);
  ledger.recordTagAlias(tag.id, result.existingTag.id);
  device.logEvent(`  merged ${tag.id} into ${result.existingTag.id}`);
}

async function removeTag({ account, pickRow, recordDeletion }: ActionContext) {
  const tag = await pickRow('tags');
  await recordDeletion(tag, () => deleteTag(account, tag.id));
}

export const TAG_ACTIONS: Action[] = [
  { weight: 3, requires: 'tags', run: renameTag },
  { weight: 1, requires: 'tags', run: removeTag },
];
