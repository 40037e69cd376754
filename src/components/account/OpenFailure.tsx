import { useTranslation } from 'react-i18next';
import { useEraseLocalData } from '../../hooks/account/useEraseLocalData';
import { useErrorToast } from '../../hooks/useErrorHandlers';
import { useSession, useSessionState } from '../../hooks/account/useSession';
import { isStorageFullError } from '../../services/errorMessages';
import { Button } from '../Button';
import { MessageScreen } from './MessageScreen';

/** Shown when the account's database cannot be opened. */
export function OpenFailure({ error, onRetry }: { error: unknown; onRetry: () => void }) {
  const { t } = useTranslation();
  const session = useSession();
  const isSignedIn = useSessionState((state) => state.status === 'signedIn');
  const showError = useErrorToast();
  const eraseLocalData = useEraseLocalData();

  return (
    <MessageScreen
      icon="alert"
      title={t('errors.openFailure.title')}
      message={t(isStorageFullError(error) ? 'errors.storageFull' : 'errors.openFailure.message')}
    >
      {isSignedIn ? (
        <Button
          variant="secondary"
          label={t('settings.signOut.action')}
          onPress={() => session.signOut().catch(showError)}
        />
      ) : (
        <Button variant="dangerOutline" label={t('auth.erase.action')} onPress={eraseLocalData} />
      )}
      <Button icon="refresh" label={t('common.retry')} onPress={onRetry} />
    </MessageScreen>
  );
}
