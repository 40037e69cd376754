import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import { registerUnsavedForm } from '../../stores/unsavedFormStore';
import { useDiscardConfirmation, type DiscardTexts } from './useDiscardConfirmation';

/** Asks before the screen is removed. Call `disableGuard` before navigating away after a save or delete. */
export function useUnsavedChangesGuard(
  hasUnsavedChanges: boolean,
  texts?: DiscardTexts,
): { disableGuard: () => void } {
  const navigation = useNavigation();
  const confirmDiscard = useDiscardConfirmation(texts);
  const isDisabledRef = useRef(false);
  useEffect(() => (hasUnsavedChanges ? registerUnsavedForm() : undefined), [hasUnsavedChanges]);

  function disableGuard(): void {
    isDisabledRef.current = true;
  }

  usePreventRemove(hasUnsavedChanges, async ({ data }) => {
    if (isDisabledRef.current || (await confirmDiscard())) navigation.dispatch(data.action);
  });

  return { disableGuard };
}
