import type { Stamps } from '../../protocol/sync/messages';

export interface DraftPhoto {
  id: string;
  width: number;
  height: number;
}

export interface DraftTag {
  /** `null` for a tag that is created when the entry is saved. */
  id: string | null;
  name: string;
  color: string;
}

export interface EntryContent {
  note: string;
  photos: DraftPhoto[];
  tags: DraftTag[];
}

export interface EntryDraft extends EntryContent {
  taskId: string;
  /** `null` for a new entry. */
  entryId: string | null;
  /** Text in the tag input that is not a chip yet. */
  typedTagName?: string;
  /** The entry when editing began. Saving applies only the difference, so synced edits survive. */
  baseline: EntryContent & { stamps: Stamps };
}
