import type { LabelCode } from '../../services/labels/labelCodes';
import { lookUpLabel } from '../../services/labels/labelLookup';
import { useAccount } from '../useAccount';
import { useServices } from '../useServices';
import { useSyncNow } from '../sync/useSyncEngine';

/** Returns a function that finds a code's entries, pulling from the server first if needed. */
export function useLabelLookup() {
  const account = useAccount();
  const { network } = useServices();
  const syncNow = useSyncNow();
  return (code: LabelCode, onPullStart?: () => void) =>
    lookUpLabel(account, code, { network, syncNow, onPullStart });
}
