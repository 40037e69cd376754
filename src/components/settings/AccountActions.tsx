import { useTranslation } from 'react-i18next';
import { useEraseLocalData } from '../../hooks/account/useEraseLocalData';
import { useSessionState } from '../../hooks/account/useSession';
import { useSignOut } from '../../hooks/account/useSignOut';
import { ListGroup } from '../ListGroup';
import { ListRow } from '../ListRow';

export function AccountActions({ onDeleteAccount }: { onDeleteAccount: () => void }) {
  const { t } = useTranslation();
  const isLocalOnly = useSessionState((state) => state.status === 'localOnly');
  const signOut = useSignOut();
  const eraseLocalData = useEraseLocalData();

  // Nobody can sign in to a deleted account again, so signing out would strand its data.
  if (isLocalOnly) {
    return (
      <ListGroup>
        <ListRow
          icon="trash-outline"
          tone="danger"
          label={t('auth.erase.action')}
          trailing={null}
          onPress={eraseLocalData}
        />
      </ListGroup>
    );
  }

  return (
    <ListGroup>
      <ListRow
        icon="log-out-outline"
        tone="neutral"
        label={t('settings.signOut.action')}
        trailing={null}
        onPress={signOut}
      />
      <ListRow
        icon="trash-outline"
        tone="danger"
        label={t('settings.deleteAccount.title')}
        onPress={onDeleteAccount}
      />
    </ListGroup>
  );
}
