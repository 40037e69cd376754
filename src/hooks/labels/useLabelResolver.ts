import { useTranslation } from 'react-i18next';
import { findBlankLabel } from '../../services/labels/blankLabels';
import type { LabelCode } from '../../services/labels/labelCodes';
import type { LabelMatch } from '../../services/labels/labelLookup';
import type { PreprintedLabel } from '../../types/drafts';
import { useAccount } from '../useAccount';
import { useLabelLookup } from './useLabelLookup';
import { useSyncEngine } from '../sync/useSyncEngine';

type ResolvedLabel =
  | { kind: 'inUse'; matches: [LabelMatch, ...LabelMatch[]] }
  | { kind: 'blank'; blankLabel: PreprintedLabel }
  | { kind: 'unknown'; message?: string };

/**
 * Returns a function that tells what a code stands for. Another device may have claimed a blank label,
 * so it pulls first, unless the user has said that the label is blank (`expectsBlank`).
 */
export function useLabelResolver({ expectsBlank = false } = {}) {
  const { t } = useTranslation();
  const account = useAccount();
  const syncEngine = useSyncEngine();
  const lookUpLabel = useLabelLookup();
  const isDownloading = () => syncEngine.getStatus().downloadProgress !== null;

  return async function resolveLabel(code: LabelCode, onPullStart?: () => void): Promise<ResolvedLabel> {
    const expectedLabel = expectsBlank && (await findBlankLabel(account, code));
    if (expectedLabel) return { kind: 'blank', blankLabel: expectedLabel };

    const [firstMatch, ...otherMatches] = await lookUpLabel(code, onPullStart);
    if (firstMatch) return { kind: 'inUse', matches: [firstMatch, ...otherMatches] };
    // The label's entry or claim may be in a page that has not arrived yet.
    if (isDownloading()) return { kind: 'unknown', message: t('scanner.messages.downloading') };
    const blankLabel = await findBlankLabel(account, code);
    return blankLabel ? { kind: 'blank', blankLabel } : { kind: 'unknown' };
  };
}
