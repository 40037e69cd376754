import { noop } from 'es-toolkit';
import { useEffect, useEffectEvent, useState } from 'react';
import { z } from 'zod';
import { getDraftOwnerId } from '../../services/entries/draftRows';
import { hasDraftChanges } from '../../services/entries/drafts';
import { createDraftWriter } from '../../services/entries/draftWriter';
import { createEntryFormSchema, getEntryFormValues } from '../../services/entries/entryForm';
import type { DraftTag, EntryDraft } from '../../types/drafts';
import { useAccount } from '../useAccount';
import { useRetainedRecord } from '../data/useRetainedRecord';
import { useValidatedForm } from '../forms/useValidatedForm';

export type EntryForm = ReturnType<typeof useEntryDraft>['form'];
export type EntryFormControl = EntryForm['control'];

/** The entry form, whose values are stored as a draft after every change. */
export function useEntryDraft(initialDraft: EntryDraft, knownTags: DraftTag[]) {
  const account = useAccount();
  useRetainedRecord(getDraftOwnerId(initialDraft));
  // Building the schema is slow, and most renders validate nothing.
  const schema = z.lazy(() => createEntryFormSchema(initialDraft.baseline, knownTags));
  const form = useValidatedForm(schema, getEntryFormValues(initialDraft));
  const [writer] = useState(() => createDraftWriter(account, initialDraft));
  const [hasChanges, setHasChanges] = useState(() => hasDraftChanges(initialDraft));
  const [storeResult, setStoreResult] = useState<'stored' | 'failed' | null>(hasChanges ? 'stored' : null);

  async function storeDraft(): Promise<void> {
    const draft = { ...initialDraft, ...form.getValues() };
    setHasChanges(hasDraftChanges(draft));
    try {
      await writer.store(draft);
      setStoreResult(hasDraftChanges(draft) ? 'stored' : null);
    } catch (error) {
      setStoreResult('failed');
      throw error;
    }
  }

  const handleChange = useEffectEvent(() => {
    // `storeResult` shows a failure, and the next change tries again.
    storeDraft().catch(noop);
    // The error for an empty entry belongs to the note, but a photo or a tag also resolves it.
    if (form.getFieldState('note').invalid) void form.trigger('note');
  });
  useEffect(() => form.subscribe({ formState: { values: true }, callback: () => handleChange() }), [form]);

  return { form, writer, hasChanges, storeResult, storeDraft };
}
