import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { requestConfirmation } from '../stores/confirmationStore';
import { registerUnsavedForm } from '../stores/unsavedFormStore';

/** Asks before the screen is removed. Call `disableGuard` before navigating away after a save or delete. */
export function useUnsavedChangesGuard(
  hasUnsavedChanges: boolean,
  texts?: { title: string; message: string; cancelLabel: string },
): { disableGuard: () => void } {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isDisabledRef = useRef(false);
  useEffect(() => (hasUnsavedChanges ? registerUnsavedForm() : undefined), [hasUnsavedChanges]);

  function confirmDiscard(): Promise<boolean> {
    return requestConfirmation({
      title: t('common.unsavedChanges.title'),
      message: t('common.unsavedChanges.message'),
      confirmLabel: t('common.unsavedChanges.discard'),
      cancelLabel: t('common.unsavedChanges.keepEditing'),
      isDestructive: true,
      ...texts,
    });
  }

  function disableGuard(): void {
    isDisabledRef.current = true;
  }

  usePreventRemove(hasUnsavedChanges, async ({ data }) => {
    if (isDisabledRef.current || (await confirmDiscard())) navigation.dispatch(data.action);
  });

  return { disableGuard };
}
