import { useTranslation } from 'react-i18next';
import { useAccountMutation } from '../../hooks/data/useAccountMutation';
import { dismissRescue, type Rescue } from '../../sync/issues/rescues';
import { AppText } from '../AppText';
import { Badge } from '../Badge';
import { Button } from '../Button';
import { ButtonRow } from '../ButtonRow';
import { IssueCard } from './IssueCard';

export function RescueCard({ rescue, onOpen }: { rescue: Rescue; onOpen: () => void }) {
  const { t } = useTranslation();
  const dismissal = useAccountMutation(dismissRescue);

  return (
    <IssueCard
      location={rescue.location}
      badge={<Badge tone="accent" icon="shield-checkmark-outline" label={t('sync.rescue.badge')} />}
    >
      <AppText variant="caption" color="muted">
        {t('sync.rescue.message')}
      </AppText>
      <ButtonRow>
        <Button variant="secondary" label={t('sync.issues.open')} onPress={onOpen} />
        <Button
          variant="accent"
          label={t('sync.rescue.acknowledge')}
          onPress={() => dismissal.mutate(rescue)}
        />
      </ButtonRow>
    </IssueCard>
  );
}
