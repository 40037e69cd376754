import { useTranslation } from 'react-i18next';
import useLatestCallback from 'use-latest-callback';
import type { LabelMatch } from '../../services/labels/labelLookup';
import { useLabelResolver } from '../labels/useLabelResolver';
import type { CodeHandler, ScanOutcome } from '../scanner/useScanHandler';

/** Returns the code handler of a scanner that accepts only labels with an entry. */
export function useBagCodeHandler(
  onMatches: (matches: [LabelMatch, ...LabelMatch[]]) => ScanOutcome | Promise<ScanOutcome>,
): CodeHandler {
  const { t } = useTranslation();
  const resolveLabel = useLabelResolver();
  const handleMatches = useLatestCallback(onMatches);

  return async (code, onPullStart) => {
    const label = await resolveLabel(code, onPullStart);
    if (label.kind === 'unknown') return { status: 'unknown', message: label.message };
    if (label.kind === 'blank') return { status: 'ignored', message: t('bags.scan.blank') };
    return handleMatches(label.matches);
  };
}
