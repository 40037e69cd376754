import { useTranslation } from 'react-i18next';
import { requestConfirmation } from '../../stores/confirmationStore';
import { useErrorToast } from '../useErrorHandlers';
import { useSession } from './useSession';

/** Returns an action that, after confirmation, erases this device's copy of a deleted account. */
export function useEraseLocalData(): () => Promise<void> {
  const { t } = useTranslation();
  const session = useSession();
  const showError = useErrorToast();

  return async () => {
    const isConfirmed = await requestConfirmation({
      title: t('auth.erase.title'),
      message: t('auth.erase.message'),
      confirmLabel: t('auth.erase.confirm'),
      isDestructive: true,
    });
    if (isConfirmed) await session.discardLocalData().catch(showError);
  };
}
