import type { TorqueUnit } from '../../protocol/records/partValues';
import type { Stamps } from '../../protocol/sync/messages';
import type { PhotoWithMarks } from './marks';

export type DraftPhoto = PhotoWithMarks;

/** `count` and `torque` are the text as it was typed. */
export interface DraftPart {
  id: string;
  name: string;
  count: string;
  torque: string;
  torqueUnit: TorqueUnit;
}

/** What marking one photo can change. */
export interface MarkupContent {
  photo: DraftPhoto;
  parts: DraftPart[];
}

export interface DraftTag {
  /** `null` for a tag that is created when the entry is saved. */
  id: string | null;
  name: string;
  color: string;
}

/** A label that was printed before it had an entry. */
export interface PreprintedLabel {
  id: string;
  shortCode: string;
}

export interface EntryContent {
  note: string;
  photos: DraftPhoto[];
  tags: DraftTag[];
  parts: DraftPart[];
  storageLocation: string;
  attachedLabels: PreprintedLabel[];
}

export interface EntryDraft extends EntryContent {
  taskId: string;
  /** `null` for a new entry. */
  entryId: string | null;
  /** Text in the tag input that is not a chip yet. */
  typedTagName?: string;
  /** The picker's files that are not resized into `photos` yet. */
  pendingPhotoUris?: string[];
  /** The entry when editing began. Saving applies only the difference, so synced edits survive. */
  baseline: EntryContent & { stamps: Stamps };
}
