import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import type { EntryWithParents } from '../services/entries/entryQueries';
import type { LabelCode } from '../services/labels/labelCodes';
import type { RootNavigation } from '../types/navigation';
import { useLabelLookup } from './useLabelLookup';
import type { ScanOutcome } from './useScanHandler';

/** Opens a code's entry. If several entries share the code, `matches` holds them for the user to choose. */
export function useOpenLabel() {
  const navigation = useNavigation<RootNavigation>();
  const lookUpLabel = useLabelLookup();
  const [matches, setMatches] = useState<EntryWithParents[]>([]);
  const clearMatches = () => setMatches([]);

  function openEntry(entryId: string): void {
    clearMatches();
    // The user may have left during a pull.
    if (navigation.isFocused()) navigation.navigate('EntryDetail', { entryId });
  }

  async function openLabel(code: LabelCode, onPullStart?: () => void): Promise<ScanOutcome> {
    const [firstMatch, ...otherMatches] = await lookUpLabel(code, onPullStart);
    if (!firstMatch) return { status: 'unknown' };
    if (otherMatches.length === 0) openEntry(firstMatch.entry.id);
    else setMatches([firstMatch, ...otherMatches]);
    return { status: 'found' };
  }

  return { openLabel, openEntry, matches, clearMatches };
}
