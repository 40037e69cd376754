import { unionBy } from 'es-toolkit';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { describeMatch, getMatchKey } from '../services/labels/bagBatches';
import type { LabelMatch } from '../services/labels/labelLookup';
import { useBagCodeHandler } from './useBagCodeHandler';

export type BagBatch = ReturnType<typeof useBagBatch>;

/** The bags scanned in batch mode, the latest first. */
export function useBagBatch() {
  const { t } = useTranslation();
  const [matches, setMatches] = useState<LabelMatch[]>([]);

  const addCode = useBagCodeHandler((scannedMatches) => {
    const [firstMatch] = scannedMatches;
    if (unionBy(scannedMatches, matches, getMatchKey).length === matches.length) {
      return { status: 'ignored', message: t('bags.scan.repeated') };
    }
    setMatches((current) => unionBy(scannedMatches, current, getMatchKey));
    return { status: 'found', message: describeMatch(firstMatch) };
  });

  return {
    matches,
    addCode,
    removeMatch: (removed: LabelMatch) =>
      setMatches((current) => current.filter((match) => match !== removed)),
    clearMatches: () => setMatches([]),
  };
}
