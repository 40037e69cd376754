import { range } from 'es-toolkit';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../components/AppText';
import { LabelPrintFlow } from '../components/labels/LabelPrintFlow';
import { Stepper } from '../components/Stepper';
import { useAccount } from '../hooks/useAccount';
import { usePrintSettings } from '../hooks/labels/usePrintSettings';
import { useServices } from '../hooks/useServices';
import {
  createBlankLabelContent,
  createLabelCandidate,
  issueBlankLabels,
} from '../services/labels/blankLabels';
import type { LabelContent } from '../services/labels/labelLayout';
import { countSlots } from '../services/labels/labelStock';
import { MAX_LABELS_PER_PRINT } from '../services/labels/printJobs';
import type { ScreenProps } from '../types/navigation';

const DEFAULT_QUANTITIES = { labels: 10, pages: 1 };

export function BlankLabelsScreen({ navigation }: ScreenProps<'BlankLabels'>) {
  const { t } = useTranslation();
  const account = useAccount();
  const { random } = useServices();
  const { stock, firstSlotIndex } = usePrintSettings().setup;
  const [quantities, setQuantities] = useState(DEFAULT_QUANTITIES);
  const [candidates, setCandidates] = useState(() =>
    range(MAX_LABELS_PER_PRINT).map(() => createLabelCandidate(random)),
  );

  // A roll has one slot per page.
  const unit = stock.kind === 'roll' ? 'labels' : 'pages';
  const maxPageCount = Math.floor(MAX_LABELS_PER_PRINT / countSlots(stock));
  const pageCount = Math.min(quantities[unit], maxPageCount);
  const labelCount = pageCount * countSlots(stock) - firstSlotIndex;

  /** `contents` is a contiguous range of the previewed labels. The preview then shows what was issued. */
  async function issueLabels(contents: LabelContent[]): Promise<LabelContent[]> {
    const startIndex = candidates.findIndex(({ shortCode }) => shortCode === contents[0]?.shortCode);
    const endIndex = startIndex + contents.length;
    const issuedLabels = await issueBlankLabels(account, candidates.slice(startIndex, endIndex));
    setCandidates([...candidates.slice(0, startIndex), ...issuedLabels, ...candidates.slice(endIndex)]);
    return issuedLabels.map(createBlankLabelContent);
  }

  return (
    <LabelPrintFlow
      title={t('bags.blank.title')}
      labels={candidates.slice(0, labelCount).map(createBlankLabelContent)}
      issueLabels={issueLabels}
      onBack={navigation.goBack}
    >
      <AppText variant="caption" color="muted">
        {t('bags.blank.instructions')}
      </AppText>
      <Stepper
        label={t(`bags.blank.${unit}`)}
        value={pageCount}
        min={1}
        max={maxPageCount}
        onChange={(quantity) => setQuantities({ ...quantities, [unit]: quantity })}
      />
    </LabelPrintFlow>
  );
}
