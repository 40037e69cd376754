import { createDraftPart } from '../../services/parts/draftParts';
import { findLastTorqueUnit } from '../../services/parts/partQueries';
import type { DraftPart } from '../../types/drafts';
import { useAccount } from '../useAccount';
import { useAccountQuery } from '../data/useAccountQuery';

/** Returns a function that creates the part after `parts`, with the torque unit that was last used. */
export function useCreateDraftPart(): (parts: DraftPart[]) => DraftPart {
  const { random } = useAccount();
  const savedUnit = useAccountQuery(['lastTorqueUnit'], findLastTorqueUnit).data;
  return (parts) => {
    const typedUnit = parts.filter((part) => part.torque !== '').at(-1)?.torqueUnit;
    return createDraftPart(random.createUuid(), typedUnit ?? savedUnit);
  };
}
