import { dropRightWhile, omit } from 'es-toolkit';
import { z } from 'zod';
import { LIMITS } from '../../../protocol/limits';
import { createTextSchema } from '../../../protocol/records/fields';
import type { DraftPart, DraftPhoto, DraftTag, EntryDraft, PreprintedLabel } from '../../types/drafts';
import { isUnusedPart } from '../parts/draftParts';
import { addTagByName } from '../tags/draftTags';
import { createEntryContentSchema } from './saveEntry';

const inputSchema = z.object({
  note: z.string(),
  photos: z.custom<DraftPhoto[]>(),
  tags: z.custom<DraftTag[]>(),
  parts: z.custom<DraftPart[]>(),
  storageLocation: z.string(),
  attachedLabels: z.custom<PreprintedLabel[]>(),
  typedTagName: createTextSchema(LIMITS.tagNameLength),
  pendingPhotoUris: z.array(z.string()),
});

export type EntryFormValues = z.input<typeof inputSchema>;

export function getEntryFormValues(draft: EntryDraft): EntryFormValues {
  const { note, photos, tags, parts, storageLocation, attachedLabels, typedTagName = '' } = draft;
  return { note, photos, tags, parts, storageLocation, attachedLabels, typedTagName, pendingPhotoUris: [] };
}

/** Turns text left in the tag input into a tag, then applies the rules of an entry. */
export function createEntryFormSchema(baseline: EntryDraft['baseline'], knownTags: DraftTag[]) {
  return inputSchema
    .transform(({ typedTagName, ...content }) => ({
      ...omit(content, ['pendingPhotoUris']),
      tags: addTagByName(content.tags, typedTagName, knownTags),
      // Dropping an earlier part would shift the errors of later ones to other fields.
      parts: dropRightWhile(content.parts, (part) => isUnusedPart(part, content.photos, baseline.parts)),
    }))
    .pipe(createEntryContentSchema(baseline));
}
