import { z } from 'zod';
import { LIMITS } from '../../../protocol/limits';
import { createTextSchema } from '../../../protocol/records/fields';
import type { DraftPhoto, DraftTag, EntryDraft } from '../../types/drafts';
import { addTagByName } from '../tags/draftTags';
import { createEntryContentSchema } from './saveEntry';

const inputSchema = z.object({
  note: z.string(),
  photos: z.custom<DraftPhoto[]>(),
  tags: z.custom<DraftTag[]>(),
  typedTagName: createTextSchema(LIMITS.tagNameLength),
});

export type EntryFormValues = z.input<typeof inputSchema>;

export function getEntryFormValues({ note, photos, tags, typedTagName = '' }: EntryDraft): EntryFormValues {
  return { note, photos, tags, typedTagName };
}

/** Turns text left in the tag input into a tag, then applies the rules of an entry. */
export function createEntryFormSchema(baseline: EntryDraft['baseline'], knownTags: DraftTag[]) {
  return inputSchema
    .transform(({ typedTagName, ...content }) => ({
      ...content,
      tags: addTagByName(content.tags, typedTagName, knownTags),
    }))
    .pipe(createEntryContentSchema(baseline));
}
