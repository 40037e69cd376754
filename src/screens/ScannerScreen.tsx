import { MatchesSheet } from '../components/scanner/MatchesSheet';
import { ScannerView } from '../components/scanner/ScannerView';
import { useOpenLabel } from '../hooks/useOpenLabel';
import type { ScreenProps } from '../types/navigation';

export function ScannerScreen({ navigation }: ScreenProps<'Scanner'>) {
  const { openLabel, openEntry, matches, clearMatches } = useOpenLabel();
  return (
    <ScannerView isPaused={matches.length > 0} onCode={openLabel} onClose={navigation.goBack}>
      <MatchesSheet matches={matches} onSelect={openEntry} onClose={clearMatches} />
    </ScannerView>
  );
}
