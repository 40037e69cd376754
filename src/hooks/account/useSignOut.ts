import { compact } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import { requestConfirmation } from '../../stores/confirmationStore';
import { countUnsentWork } from '../../sync/syncState';
import { getSyncSummary } from '../../sync/syncSummary';
import { useAccount } from '../useAccount';
import { useErrorToast } from '../useErrorHandlers';
import { useSession } from './useSession';

/** Returns an action that signs out after a confirmation, which lists any unsent work. */
export function useSignOut(): () => Promise<void> {
  const { t } = useTranslation();
  const account = useAccount();
  const session = useSession();
  const showError = useErrorToast();

  async function confirmAndSignOut(): Promise<void> {
    const { changeCount, photoCount } = countUnsentWork(await getSyncSummary(account));
    const unsentList = compact([
      changeCount > 0 && t('settings.signOut.unsentChanges', { count: changeCount }),
      photoCount > 0 && t('settings.signOut.unsentPhotos', { count: photoCount }),
    ]).join('\n');

    const isConfirmed = await requestConfirmation(
      unsentList
        ? {
            title: t('settings.signOut.unsentTitle'),
            message: t('settings.signOut.unsentMessage', { unsentList }),
            confirmLabel: t('settings.signOut.unsentConfirm'),
          }
        : {
            title: t('settings.signOut.title'),
            message: t('settings.signOut.message'),
            confirmLabel: t('settings.signOut.action'),
          },
    );
    if (isConfirmed) await session.signOut();
  }

  return () => confirmAndSignOut().catch(showError);
}
