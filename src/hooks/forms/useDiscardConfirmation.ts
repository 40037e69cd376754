import { useTranslation } from 'react-i18next';
import { requestConfirmation } from '../../stores/confirmationStore';

export interface DiscardTexts {
  title: string;
  message: string;
  cancelLabel: string;
}

/** Returns a function that resolves to true if the user agrees to lose unsaved input. */
export function useDiscardConfirmation(texts?: DiscardTexts): () => Promise<boolean> {
  const { t } = useTranslation();
  return () =>
    requestConfirmation({
      title: t('common.unsavedChanges.title'),
      message: t('common.unsavedChanges.message'),
      confirmLabel: t('common.unsavedChanges.discard'),
      cancelLabel: t('common.unsavedChanges.keepEditing'),
      isDestructive: true,
      ...texts,
    });
}
