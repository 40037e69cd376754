import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../hooks/useServices';
import type { Point } from '../../services/labels/labelLayout';
import { createTestPageJob, TEST_FRAME_INSET } from '../../services/labels/printJobs';
import { getMaxOffset, type PageSetup } from '../../services/labels/printSettings';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { ButtonRow } from '../ButtonRow';
import { Notice } from '../Notice';
import { Sheet, type SheetProps } from '../Sheet';
import { Stepper } from '../Stepper';

const AXES = ['x', 'y'] as const;
const OFFSET_STEP_MM = 0.25;

interface AlignmentSheetProps extends Pick<SheetProps, 'isOpen' | 'onClose'> {
  setup: PageSetup;
  onChange: (offset: Point) => void;
}

export function AlignmentSheet({ setup, onChange, isOpen, onClose }: AlignmentSheetProps) {
  const { t } = useTranslation();
  const { printer } = useServices();
  const testPrint = useMutation({ mutationFn: () => printer.printHtml(createTestPageJob(setup)) });
  const maxOffset = getMaxOffset(setup.stock);

  return (
    <Sheet
      title={t('labels.alignment.title')}
      isOpen={isOpen}
      onClose={onClose}
      footer={
        <ButtonRow>
          <Button
            variant="secondary"
            icon="print-outline"
            label={t('labels.alignment.testPage')}
            isLoading={testPrint.isPending}
            onPress={() => testPrint.mutate()}
          />
          <Button label={t('common.done')} onPress={() => onClose()} />
        </ButtonRow>
      }
    >
      <AppText variant="caption" color="muted">
        {t(`labels.alignment.instructions.${setup.stock.kind}`, { inset: TEST_FRAME_INSET })}
      </AppText>
      {AXES.map((axis) => (
        <Stepper
          key={axis}
          label={t(`labels.alignment.axes.${axis}`)}
          value={setup.offset[axis]}
          min={-maxOffset}
          max={maxOffset}
          step={OFFSET_STEP_MM}
          formatValue={(offset) => t('labels.alignment.offset', { offset })}
          onChange={(offset) => onChange({ ...setup.offset, [axis]: offset })}
        />
      ))}
      {testPrint.isError && <Notice tone="warning" message={t('labels.status.failed')} />}
    </Sheet>
  );
}
