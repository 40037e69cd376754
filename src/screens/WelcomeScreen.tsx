import { useTranslation } from 'react-i18next';
import { BrandHeader } from '../components/account/BrandHeader';
import { Button } from '../components/Button';
import { ListGroup } from '../components/ListGroup';
import { ListRow } from '../components/ListRow';
import { RingBadge } from '../components/RingBadge';
import { Screen } from '../components/Screen';
import type { ScreenProps } from '../types/navigation';

const FEATURES = [
  { name: 'log', icon: 'camera', tone: 'primary' },
  { name: 'label', icon: 'pricetag', tone: 'warning' },
  { name: 'scan', icon: 'qr-code', tone: 'accent' },
] as const;

export function WelcomeScreen({ navigation, onDismiss }: ScreenProps<'Welcome'> & { onDismiss: () => void }) {
  const { t } = useTranslation();

  return (
    <Screen footer={<Button icon="arrow-forward" label={t('welcome.start')} onPress={() => onDismiss()} />}>
      <BrandHeader />
      <ListGroup>
        {FEATURES.map(({ name, icon, tone }) => (
          <ListRow
            key={name}
            leading={<RingBadge icon={icon} tone={tone} size={44} />}
            label={t(`welcome.${name}.title`)}
            description={t(`welcome.${name}.message`)}
          />
        ))}
      </ListGroup>
      <Button variant="link" label={t('privacy.open')} onPress={() => navigation.navigate('Privacy')} />
    </Screen>
  );
}
