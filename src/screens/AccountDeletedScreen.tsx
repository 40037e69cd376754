import { useTranslation } from 'react-i18next';
import { MessageScreen } from '../components/account/MessageScreen';
import { Button } from '../components/Button';
import { useEraseLocalData } from '../hooks/useEraseLocalData';
import { useErrorToast } from '../hooks/useErrorHandlers';
import { useSession } from '../hooks/useSession';

/** Shown when another device has deleted the account. */
export function AccountDeletedScreen({ email }: { email: string }) {
  const { t } = useTranslation();
  const session = useSession();
  const showError = useErrorToast();
  const eraseLocalData = useEraseLocalData();

  return (
    <MessageScreen
      icon="person-remove"
      title={t('auth.deleted.title')}
      message={t('auth.deleted.message', { email })}
    >
      <Button variant="dangerOutline" label={t('auth.erase.action')} onPress={eraseLocalData} />
      <Button label={t('auth.deleted.keep')} onPress={() => session.keepLocalData().catch(showError)} />
    </MessageScreen>
  );
}
