import { useTranslation } from 'react-i18next';
import { AppText } from '../components/AppText';
import { Card } from '../components/Card';
import { Icon } from '../components/Icon';
import { ListGroup } from '../components/ListGroup';
import { Row } from '../components/Row';
import { Screen } from '../components/Screen';
import { CrashReportSwitch } from '../components/settings/CrashReportSwitch';
import { useServices } from '../hooks/useServices';
import type { ScreenProps } from '../types/navigation';

const TOPICS = [
  { name: 'device', icon: 'phone-portrait-outline' },
  { name: 'server', icon: 'cloud-outline' },
  { name: 'permissions', icon: 'camera-outline' },
  { name: 'sharing', icon: 'share-outline' },
  { name: 'deletion', icon: 'trash-outline' },
  { name: 'crashes', icon: 'bug-outline' },
] as const;

export function PrivacyScreen({ navigation }: ScreenProps<'Privacy'>) {
  const { t } = useTranslation();
  const { collection } = useServices().crashReporter;

  return (
    <Screen title={t('privacy.title')} onBack={navigation.goBack}>
      <AppText>{t('privacy.summary')}</AppText>
      {TOPICS.map(({ name, icon }) => (
        <Card key={name}>
          <Row>
            <Icon name={icon} size={22} color="accent" />
            <AppText role="heading" variant="subheading">
              {t(`privacy.topics.${name}.title`)}
            </AppText>
          </Row>
          <AppText color="muted">{t(`privacy.topics.${name}.text`)}</AppText>
        </Card>
      ))}
      {collection && (
        <ListGroup>
          <CrashReportSwitch collection={collection} />
        </ListGroup>
      )}
    </Screen>
  );
}
