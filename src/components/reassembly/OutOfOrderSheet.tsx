import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import type { OutOfOrderBag } from '../../services/reassembly/bagScans';
import type { RootNavigation } from '../../types/navigation';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { ButtonRow } from '../ButtonRow';
import { SectionTitle } from '../SectionTitle';
import { Sheet, type SheetProps } from '../Sheet';
import { StepRow } from './StepRow';

const LISTED_STEP_COUNT = 3;

interface OutOfOrderSheetProps extends Pick<SheetProps, 'isOpen' | 'onClose'> {
  check: OutOfOrderBag;
  onConfirm: (check: OutOfOrderBag) => void;
}

export function OutOfOrderSheet({ check, onConfirm, ...sheetProps }: OutOfOrderSheetProps) {
  const { t } = useTranslation();
  const navigation = useNavigation<RootNavigation>();
  const { step, earlierSteps } = check;
  const unlistedCount = earlierSteps.length - LISTED_STEP_COUNT;
  return (
    <Sheet
      title={t('reassembly.outOfOrder.title', { count: earlierSteps.length })}
      footer={
        <ButtonRow>
          <Button
            variant="secondary"
            label={t('reassembly.outOfOrder.cancel')}
            onPress={sheetProps.onClose}
          />
          <Button label={t('reassembly.outOfOrder.confirm')} onPress={() => onConfirm(check)} />
        </ButtonRow>
      }
      {...sheetProps}
    >
      {earlierSteps.slice(0, LISTED_STEP_COUNT).map((earlierStep, index) => (
        <StepRow key={earlierStep.id} step={earlierStep} isHighlighted={index === 0} />
      ))}
      {unlistedCount > 0 && (
        <AppText variant="caption" color="muted" align="center">
          {t('reassembly.outOfOrder.more', { count: unlistedCount })}
        </AppText>
      )}
      <SectionTitle title={t('reassembly.outOfOrder.scanned')} />
      <StepRow step={step} onPress={() => navigation.navigate('EntryDetail', { entryId: step.id })} />
    </Sheet>
  );
}
