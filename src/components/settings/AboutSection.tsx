import { nativeBuildVersion } from 'expo-application';
import Constants from 'expo-constants';
import { useTranslation } from 'react-i18next';
import { AppMark } from '../AppMark';
import { ListGroup } from '../ListGroup';
import { ListRow } from '../ListRow';
import { SectionTitle } from '../SectionTitle';

export function AboutSection() {
  const { t } = useTranslation();
  const version = Constants.expoConfig?.version;

  return (
    <>
      <SectionTitle title={t('settings.about.title')} />
      <ListGroup>
        <ListRow
          leading={<AppMark size={36} />}
          label={t('common.appName')}
          description={t('settings.about.version', { version })}
          value={nativeBuildVersion ? t('settings.about.build', { build: nativeBuildVersion }) : undefined}
        />
      </ListGroup>
    </>
  );
}
