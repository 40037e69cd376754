import { unionBy } from 'es-toolkit';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { describeMatch, getMatchKey } from '../../services/labels/bagBatches';
import type { LabelMatch } from '../../services/labels/labelLookup';
import { useBagCodeHandler } from './useBagCodeHandler';

export type BagBatch = ReturnType<typeof useBagBatch>;

/** The bags scanned in batch mode, the latest first. */
export function useBagBatch() {
  const { t } = useTranslation();
  const [matches, setMatches] = useState<LabelMatch[]>([]);
  // The matches of each code that several entries share. One photo can hold more than one such code.
  const [ambiguousScans, setAmbiguousScans] = useState<LabelMatch[][]>([]);
  const [candidates = []] = ambiguousScans;

  const addMatch = (match: LabelMatch) => setMatches((current) => unionBy([match], current, getMatchKey));
  const dismissCandidates = () => setAmbiguousScans((current) => current.slice(1));

  const addCode = useBagCodeHandler((scannedMatches) => {
    if (unionBy(scannedMatches, matches, getMatchKey).length === matches.length) {
      return { status: 'ignored', message: t('bags.scan.repeated') };
    }
    if (scannedMatches.length > 1) {
      setAmbiguousScans((current) => [...current, scannedMatches]);
      return { status: 'found' };
    }
    addMatch(scannedMatches[0]);
    return { status: 'found', message: describeMatch(scannedMatches[0]) };
  });

  function selectCandidate(entryId: string): void {
    const match = candidates.find(({ entry }) => entry.id === entryId);
    if (match) addMatch(match);
    dismissCandidates();
  }

  return {
    matches,
    candidates,
    addCode,
    selectCandidate,
    dismissCandidates,
    removeMatch: (removed: LabelMatch) =>
      setMatches((current) => current.filter((match) => match !== removed)),
    clearMatches: () => setMatches([]),
  };
}
