import { useTranslation } from 'react-i18next';
import { useLabelPrinting, type IssueLabels, type RecordPrint } from '../../hooks/labels/useLabelPrinting';
import { usePrintSettings } from '../../hooks/labels/usePrintSettings';
import type { LabelContent } from '../../services/labels/labelLayout';
import { MAX_LABELS_PER_PRINT } from '../../services/labels/printJobs';
import { countPages } from '../../services/labels/printSettings';
import { Button } from '../Button';
import { ButtonRow } from '../ButtonRow';
import { PrintStatus } from './PrintStatus';

interface PrintActionsProps {
  labels: LabelContent[];
  copyCount: number;
  recordPrint?: RecordPrint;
  issueLabels?: IssueLabels;
  isSharing: boolean;
  onShare: () => void;
}

/** Holds the print state, so that progress updates render only the footer. */
export function PrintActions({
  labels,
  copyCount,
  recordPrint,
  issueLabels,
  isSharing,
  onShare,
}: PrintActionsProps) {
  const { t } = useTranslation();
  const { setup } = usePrintSettings();
  const { state, printLabels } = useLabelPrinting(recordPrint, issueLabels);
  const labelCount = labels.length * copyCount;
  const isPrinting = state.phase === 'printing';

  return (
    <>
      <PrintStatus
        state={state}
        labelCount={labelCount}
        pageCount={countPages(setup, labelCount)}
        onShare={onShare}
      />
      <ButtonRow>
        <Button
          variant="secondary"
          icon="share-outline"
          label={t('labels.share')}
          isLoading={isSharing}
          disabled={isPrinting}
          onPress={() => onShare()}
        />
        <Button
          icon="print"
          label={t('labels.print')}
          isLoading={isPrinting}
          disabled={isSharing || labelCount > MAX_LABELS_PER_PRINT}
          onPress={() => printLabels(labels, copyCount)}
        />
      </ButtonRow>
    </>
  );
}
