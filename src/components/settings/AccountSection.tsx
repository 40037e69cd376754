import { useTranslation } from 'react-i18next';
import { useDateFormatters } from '../../hooks/time/useDateFormatters';
import { useSessionUser } from '../../hooks/account/useSession';
import { ListGroup } from '../ListGroup';
import { ListRow } from '../ListRow';
import { RingBadge } from '../RingBadge';
import { SectionTitle } from '../SectionTitle';

export function AccountSection() {
  const { t } = useTranslation();
  const { formatDay } = useDateFormatters();
  const user = useSessionUser();
  if (!user) return null;

  return (
    <>
      <SectionTitle title={t('settings.account.title')} />
      <ListGroup>
        <ListRow
          leading={<RingBadge icon="person" tone="primary" />}
          label={user.email}
          description={t('settings.account.created', { day: formatDay(user.createdAt) })}
        />
      </ListGroup>
    </>
  );
}
