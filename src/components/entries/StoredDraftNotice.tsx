import { useTranslation } from 'react-i18next';
import { useAccountQuery } from '../../hooks/data/useAccountQuery';
import { findStoredDraft, type DraftTarget } from '../../services/entries/drafts';
import { Notice } from '../Notice';

/** Offers to continue an entry's unsaved changes. Renders nothing if it has none. */
export function StoredDraftNotice({ target, onContinue }: { target: DraftTarget; onContinue: () => void }) {
  const { t } = useTranslation();
  const draft = useAccountQuery(['storedDraft', target], (account) => findStoredDraft(account, target));
  if (!draft.data) return null;
  return (
    <Notice
      tone="primary"
      message={t('entries.detail.unsavedChanges')}
      action={{ label: t('entries.detail.continueEditing'), onPress: onContinue }}
    />
  );
}
