import { useTranslation } from 'react-i18next';
import { ScannerView } from '../components/scanner/ScannerView';
import { useLabelResolver } from '../hooks/labels/useLabelResolver';
import type { ScanOutcome } from '../hooks/scanner/useScanHandler';
import { formatStepNumber } from '../services/entries/stepNumbers';
import { getAttachedLabels } from '../services/labels/bags';
import type { LabelCode } from '../services/labels/labelCodes';
import type { PreprintedLabel } from '../types/drafts';
import type { ScreenProps } from '../types/navigation';

export function BagScannerScreen({ navigation, route }: ScreenProps<'BagScanner'>) {
  const { t } = useTranslation();
  const resolveLabel = useLabelResolver({ expectsBlank: true });

  function returnLabel(scannedLabel: PreprintedLabel): ScanOutcome {
    // The user may have left during a pull.
    if (navigation.isFocused()) navigation.popTo('EntryEditor', { ...route.params, scannedLabel });
    return { status: 'found' };
  }

  async function handleCode(code: LabelCode, onPullStart?: () => void): Promise<ScanOutcome> {
    const label = await resolveLabel(code, onPullStart);
    if (label.kind === 'unknown') return { status: 'unknown', message: label.message };
    if (label.kind === 'blank') return returnLabel(label.blankLabel);

    // The user may be putting back a label that they removed from the draft.
    const entryBags = label.matches
      .map((match) => match.bag)
      .filter((bag) => bag.entryId === route.params.entryId);
    const [attachedLabel] = getAttachedLabels(entryBags);
    if (attachedLabel) return returnLabel(attachedLabel);

    const [{ entry, task }] = label.matches;
    return {
      status: 'ignored',
      message: t('bags.scan.inUse', { number: formatStepNumber(entry), task: task.title }),
    };
  }

  return (
    <ScannerView
      prompt={t('bags.scan.blankPrompt')}
      submitLabel={t('bags.add')}
      onCode={handleCode}
      onClose={navigation.goBack}
    />
  );
}
