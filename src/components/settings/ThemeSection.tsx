import { useTranslation } from 'react-i18next';
import { APPEARANCE_SETTINGS, useAppearanceSetting } from '../../hooks/settings/useAppearanceSetting';
import { SectionTitle } from '../SectionTitle';
import { SegmentedSwitch } from '../SegmentedSwitch';

export function ThemeSection() {
  const { t } = useTranslation();
  const { appearance, setAppearance } = useAppearanceSetting();

  return (
    <>
      <SectionTitle title={t('settings.theme.title')} />
      <SegmentedSwitch
        label={t('settings.theme.title')}
        options={APPEARANCE_SETTINGS.map((value) => ({ value, label: t(`settings.theme.${value}`) }))}
        value={appearance}
        onChange={setAppearance}
      />
    </>
  );
}
