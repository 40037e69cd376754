import { useNavigation } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { LabelContent } from '../../services/labels/labelLayout';
import { createLabelJob } from '../../services/labels/printJobs';
import { getNextSlotIndex } from '../../services/labels/printSettings';
import { requestConfirmation } from '../../stores/confirmationStore';
import { useErrorToast } from '../useErrorHandlers';
import { usePrintSettings } from './usePrintSettings';
import { useServices } from '../useServices';

/** Records that labels were printed, and resolves to a function that reverts the record. */
export type RecordPrint = () => Promise<() => Promise<unknown>>;

/** Stores single-use labels before they leave the app, and resolves to the labels to send. */
export type IssueLabels = (labels: LabelContent[]) => Promise<LabelContent[]>;

export type PrintState =
  | { phase: 'idle' | 'failed' }
  | { phase: 'printing'; preparedCount: number; labelCount: number }
  | { phase: 'submitted'; labelCount: number; undoPrint: () => void };

export function useLabelPrinting(recordPrint?: RecordPrint, issueLabels?: IssueLabels) {
  const { t } = useTranslation();
  const { printer } = useServices();
  const navigation = useNavigation();
  const showError = useErrorToast();
  const { setup, updateStockState } = usePrintSettings();
  const [state, setState] = useState<PrintState>({ phase: 'idle' });
  const isPrintingRef = useRef(false);

  function confirmPrint(): Promise<boolean> {
    return requestConfirmation({
      title: t('labels.confirmation.title'),
      confirmLabel: t('labels.confirmation.yes'),
      cancelLabel: t('labels.confirmation.no'),
    });
  }

  async function completePrint(labelCount: number): Promise<void> {
    updateStockState({ firstSlotIndex: getNextSlotIndex(setup, labelCount) });
    const revertRecord = await recordPrint?.().catch(showError);
    // No platform reports a paper jam.
    function undoPrint(): void {
      setState({ phase: 'idle' });
      updateStockState({ firstSlotIndex: setup.firstSlotIndex });
      revertRecord?.().catch(showError);
    }
    setState({ phase: 'submitted', labelCount, undoPrint });
  }

  async function printLabels(labels: LabelContent[], copyCount: number): Promise<void> {
    if (isPrintingRef.current) return;
    isPrintingRef.current = true;
    const labelCount = labels.length * copyCount;
    const reportProgress = (preparedCount: number) =>
      setState({ phase: 'printing', preparedCount, labelCount });
    try {
      reportProgress(0);
      const issuedLabels = issueLabels ? await issueLabels(labels).catch(showError) : labels;
      if (!issuedLabels) return setState({ phase: 'idle' });
      const job = await createLabelJob(issuedLabels, setup, { copyCount, onProgress: reportProgress });
      const outcome = navigation.isFocused() ? await printer.printHtml(job) : 'cancelled';
      const isPrinted = outcome === 'unknown' ? await confirmPrint() : outcome === 'submitted';
      if (isPrinted) await completePrint(labelCount);
      else setState({ phase: 'idle' });
    } catch {
      setState({ phase: 'failed' });
    } finally {
      isPrintingRef.current = false;
    }
  }

  return { state, printLabels };
}
