import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { formatStepNumber } from '../../services/entries/stepNumbers';
import type { Bag } from '../../services/labels/bags';
import type { LabelMatch } from '../../services/labels/labelLookup';
import { formatShortCode } from '../../services/labels/shortCodes';
import { checkBag, recordBagScan, undoBagScan, type OutOfOrderBag } from '../../services/reassembly/bagScans';
import { showToast } from '../../stores/toastStore';
import type { ReassemblyScope } from '../../types/navigation';
import { useAccount } from '../useAccount';
import { useAccountMutation } from '../data/useAccountMutation';
import { useBagCodeHandler } from '../bags/useBagCodeHandler';
import { useErrorToast } from '../useErrorHandlers';
import { useItemSheet } from '../ui/useItemSheet';
import type { ScanOutcome } from '../scanner/useScanHandler';

const REFUSAL_KEYS = {
  alreadyScanned: 'reassembly.scan.alreadyScanned',
  otherTask: 'reassembly.scan.otherTask',
  otherProject: 'bags.scan.otherProject',
} as const;

/** Ticks the bags whose codes are scanned or typed, asking first if a code is ambiguous or out of order. */
export function useBagRefitting(scope: ReassemblyScope, onStepRefitted: () => void) {
  const { t } = useTranslation();
  const account = useAccount();
  const showError = useErrorToast();
  const undo = useAccountMutation(undoBagScan);
  const warning = useItemSheet<OutOfOrderBag>();
  const [matches, setMatches] = useState<LabelMatch[]>([]);

  async function tickBag(bag: Bag, number: string): Promise<void> {
    const count = await recordBagScan(account, bag);
    const message =
      count > 0
        ? t('reassembly.scan.bagsLeft', { number, count })
        : t('reassembly.changed.refitted', { number });
    showToast({ message, action: { label: t('common.undo'), onPress: () => undo.mutate(bag) } });
    if (count === 0) onStepRefitted();
  }

  async function handleMatch(match: LabelMatch): Promise<ScanOutcome> {
    const number = formatStepNumber(match.entry);
    const check = await checkBag(account, scope, match);
    if (check.kind === 'inOrder') {
      await tickBag(match.bag, number);
      return {
        status: 'found',
        message: t('reassembly.bag', { code: formatShortCode(match.bag.shortCode) }),
      };
    }
    if (check.kind === 'outOfOrder') {
      warning.openSheet(check);
      const message = t('reassembly.outOfOrder.title', { count: check.earlierSteps.length });
      return { status: 'found', message, isWarning: true };
    }
    const names = { number, task: match.task.title, project: match.project.name };
    return { status: 'ignored', message: t(REFUSAL_KEYS[check.kind], names) };
  }

  const handleCode = useBagCodeHandler((foundMatches) => {
    if (foundMatches.length === 1) return handleMatch(foundMatches[0]);
    setMatches(foundMatches);
    return { status: 'found' };
  });

  async function selectMatch(entryId: string): Promise<void> {
    setMatches([]);
    const match = matches.find(({ entry }) => entry.id === entryId);
    const outcome = match && (await handleMatch(match));
    if (outcome?.status === 'ignored' && outcome.message)
      showToast({ kind: 'info', message: outcome.message });
  }

  function confirmWarning({ bag, step }: OutOfOrderBag): void {
    warning.sheetProps.onClose();
    tickBag(bag, formatStepNumber(step)).catch(showError);
  }

  return {
    handleCode,
    isAsking: matches.length > 0 || warning.sheetProps.isOpen,
    matchesProps: {
      matches,
      onSelect: (entryId: string) => void selectMatch(entryId).catch(showError),
      onClose: () => setMatches([]),
    },
    warningProps: warning.item && { check: warning.item, onConfirm: confirmWarning, ...warning.sheetProps },
  };
}
