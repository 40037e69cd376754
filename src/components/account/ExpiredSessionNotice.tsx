import { useTranslation } from 'react-i18next';
import type { User } from '../../../protocol/auth';
import { useSignedOutBackup } from '../../hooks/files/useBackup';
import { BackupSheet } from '../backup/BackupSheet';
import { Notice } from '../Notice';

/** A server that was restored may no longer have the account, so its work can be saved without signing in. */
export function ExpiredSessionNotice({ user }: { user: User }) {
  const { t } = useTranslation();
  const job = useSignedOutBackup(user);
  return (
    <>
      <Notice
        tone="warning"
        title={t('auth.expired.title')}
        message={t('auth.expired.message')}
        action={{ label: t('backup.device'), onPress: job.startBackup }}
      />
      <BackupSheet job={job} />
    </>
  );
}
