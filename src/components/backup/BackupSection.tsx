import { useTranslation } from 'react-i18next';
import type { User } from '../../../protocol/auth';
import { useBackup, useSignedOutBackup } from '../../hooks/files/useBackup';
import { useSessionState } from '../../hooks/account/useSession';
import { ListGroup } from '../ListGroup';
import { ListRow } from '../ListRow';
import { SectionTitle } from '../SectionTitle';
import { BackupSheet } from './BackupSheet';

export function BackupSection({ onOpenRestore }: { onOpenRestore: () => void }) {
  const { t } = useTranslation();
  const job = useBackup();
  const replacedUser = useSessionState((state) => state.status === 'signedIn' && state.replacedUser);

  return (
    <>
      <SectionTitle title={t('backup.title')} />
      <ListGroup>
        <ListRow
          icon="save-outline"
          label={t('backup.account')}
          description={t('backup.accountDescription')}
          onPress={job.startBackup}
        />
        {replacedUser && <ReplacedAccountRow user={replacedUser} />}
        <ListRow
          icon="refresh-outline"
          label={t('backup.restore.title')}
          description={t('backup.restore.description')}
          onPress={onOpenRestore}
        />
      </ListGroup>
      <BackupSheet job={job} />
    </>
  );
}

function ReplacedAccountRow({ user }: { user: User }) {
  const { t } = useTranslation();
  const job = useSignedOutBackup(user);
  return (
    <>
      <ListRow
        icon="warning-outline"
        tone="warning"
        label={t('backup.earlierAccount')}
        description={t('backup.earlierAccountDescription')}
        onPress={job.startBackup}
      />
      <BackupSheet job={job} />
    </>
  );
}
