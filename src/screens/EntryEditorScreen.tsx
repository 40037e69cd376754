import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { EntryEditor } from '../components/entries/EntryEditor';
import { RecordLoader } from '../components/RecordLoader';
import { useAccount } from '../hooks/useAccount';
import { useAccountSnapshot } from '../hooks/data/useAccountQuery';
import type { SaveAction } from '../hooks/entries/useEntryEditor';
import { useErrorToast } from '../hooks/useErrorHandlers';
import { openDraft, resetDraft } from '../services/entries/drafts';
import { findEntryDetail } from '../services/entries/entryQueries';
import { formatStepNumber } from '../services/entries/stepNumbers';
import { showToast } from '../stores/toastStore';
import type { ScreenProps } from '../types/navigation';

export function EntryEditorScreen({ navigation, route }: ScreenProps<'EntryEditor'>) {
  const { t } = useTranslation();
  const account = useAccount();
  const showError = useErrorToast();
  const { taskId, entryId = null, recoveredPhotoUris } = route.params;
  const query = useAccountSnapshot(() => openDraft(account, { taskId, entryId }));
  const [lastSavedId, setLastSavedId] = useState<string | null>(null);

  async function showStepNumber(savedId: string): Promise<void> {
    const detail = await findEntryDetail(account, savedId);
    if (detail) showToast({ message: t('entries.editor.saved', { number: formatStepNumber(detail.entry) }) });
  }

  function handleSaved(savedId: string, action: SaveAction): void {
    // The user can leave while the save waits for photos.
    if (!navigation.isFocused()) return;
    if (action === 'save') return navigation.goBack();
    setLastSavedId(savedId);
    showStepNumber(savedId).catch(showError);
  }

  return (
    <RecordLoader query={query} subject="entries">
      {(draft) => (
        <EntryEditor
          // "Save and next" starts a new editing session.
          key={lastSavedId}
          initialDraft={lastSavedId ? resetDraft(draft) : draft}
          initialPhotoUris={lastSavedId ? [] : recoveredPhotoUris}
          onSaved={handleSaved}
          onClose={navigation.goBack}
        />
      )}
    </RecordLoader>
  );
}
