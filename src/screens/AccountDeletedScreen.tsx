import { useTranslation } from 'react-i18next';
import { MessageScreen } from '../components/account/MessageScreen';
import { BackupSheet } from '../components/backup/BackupSheet';
import { Button } from '../components/Button';
import { useBackup } from '../hooks/files/useBackup';
import { useEraseLocalData } from '../hooks/account/useEraseLocalData';
import { useErrorToast } from '../hooks/useErrorHandlers';
import { useSession } from '../hooks/account/useSession';

/** Shown when another device has deleted the account. */
export function AccountDeletedScreen({ email }: { email: string }) {
  const { t } = useTranslation();
  const session = useSession();
  const showError = useErrorToast();
  const eraseLocalData = useEraseLocalData();
  const backupJob = useBackup();

  return (
    <MessageScreen
      icon="person-remove"
      title={t('auth.deleted.title')}
      message={t('auth.deleted.message', { email })}
      action={{
        variant: 'secondary',
        icon: 'save-outline',
        label: t('backup.device'),
        onPress: backupJob.startBackup,
      }}
      sheet={<BackupSheet job={backupJob} />}
    >
      <Button variant="dangerOutline" label={t('auth.erase.action')} onPress={eraseLocalData} />
      <Button label={t('auth.deleted.keep')} onPress={() => session.keepLocalData().catch(showError)} />
    </MessageScreen>
  );
}
