import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { listTags, type TagWithUsage } from '../../services/tags/tags';
import { setAddedEntryId } from '../../stores/addedEntryStore';
import type { EntryContent, EntryDraft } from '../../types/drafts';
import { useAccountSnapshot } from '../data/useAccountQuery';
import { useBagScanning } from '../bags/useBagScanning';
import { useEntryDraft } from './useEntryDraft';
import { useErrorMessage } from '../useErrorHandlers';
import { usePhotoImport } from '../photos/usePhotoImport';

const NO_TAGS: TagWithUsage[] = [];

export type SaveAction = 'save' | 'saveAndNext';

export interface EntryEditorOptions {
  initialDraft: EntryDraft;
  /** Images to add to the draft on mount. */
  initialPhotoUris?: string[];
  onSaved: (entryId: string, action: SaveAction) => void;
}

export function useEntryEditor({ initialDraft, initialPhotoUris = [], onSaved }: EntryEditorOptions) {
  const describeError = useErrorMessage();
  // A live query would count every tag's links again after each autosave.
  const knownTags = useAccountSnapshot(listTags).data ?? NO_TAGS;
  const { form, writer, hasChanges, storeResult, storeDraft } = useEntryDraft(initialDraft, knownTags);
  const photoImport = usePhotoImport({ target: initialDraft, form, storeDraft });
  const scanBag = useBagScanning(form);
  const isSavingRef = useRef(false);
  const [activeAction, setActiveAction] = useState<SaveAction | null>(null);
  const [saveError, setSaveError] = useState('');

  const importInitialPhotos = useEffectEvent(() =>
    photoImport.resumeImport([...(initialDraft.pendingPhotoUris ?? []), ...initialPhotoUris]),
  );
  useEffect(() => importInitialPhotos(), []);

  async function saveContent(content: EntryContent, action: SaveAction): Promise<void> {
    const entryId = await writer.save({ ...initialDraft, ...content });
    if (entryId === null) return;
    if (initialDraft.entryId === null) setAddedEntryId(entryId);
    onSaved(entryId, action);
  }

  async function submitEntry(action: SaveAction): Promise<void> {
    if (isSavingRef.current) return;
    isSavingRef.current = true;
    setActiveAction(action);
    setSaveError('');
    try {
      if (await photoImport.waitForPhotos())
        await form.handleSubmit((content) => saveContent(content, action))();
    } catch (error) {
      setSaveError(describeError(error));
    } finally {
      isSavingRef.current = false;
      setActiveAction(null);
    }
  }

  /** Resolves to false if the editor must stay open to show that a photo was left out. */
  async function keepDraft(): Promise<boolean> {
    const hasEveryPhoto = await photoImport.waitForPhotos();
    await storeDraft();
    return hasEveryPhoto;
  }

  return {
    control: form.control,
    knownTags,
    photoImport,
    scanBag,
    hasUnsavedWork: hasChanges || photoImport.pendingCount > 0 || photoImport.activeSource !== null,
    storeResult,
    activeAction,
    saveError,
    submitEntry,
    keepDraft,
    discardDraft: writer.discard,
    isClosed: writer.isClosed,
  };
}
