import { useTranslation } from 'react-i18next';
import { useScanSettings } from '../../hooks/scanner/useScanSettings';
import { BlankLabelsRow } from '../bags/BlankLabelsRow';
import { ListGroup } from '../ListGroup';
import { SectionTitle } from '../SectionTitle';
import { SwitchRow } from '../SwitchRow';

export function ScannerSection() {
  const { t } = useTranslation();
  const { beep, haptic } = useScanSettings();
  return (
    <>
      <SectionTitle title={t('scanner.settings.title')} />
      <ListGroup>
        <BlankLabelsRow />
        <SwitchRow icon="volume-medium-outline" label={t('scanner.settings.beep')} {...beep} />
        <SwitchRow icon="pulse-outline" label={t('scanner.settings.haptic')} {...haptic} />
      </ListGroup>
    </>
  );
}
