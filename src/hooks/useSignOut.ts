import { useTranslation } from 'react-i18next';
import { requestConfirmation } from '../stores/confirmationStore';
import { useErrorToast } from './useErrorHandlers';
import { useSession } from './useSession';

/** Returns an action that signs out after confirmation. */
export function useSignOut(): () => Promise<void> {
  const { t } = useTranslation();
  const session = useSession();
  const showError = useErrorToast();

  return async () => {
    const isConfirmed = await requestConfirmation({
      title: t('settings.signOut.title'),
      message: t('settings.signOut.message'),
      confirmLabel: t('settings.signOut.action'),
    });
    if (isConfirmed) await session.signOut().catch(showError);
  };
}
