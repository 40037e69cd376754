import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStyles, type Palette } from '../theme';
import { LoadingState } from './LoadingState';
import { Screen } from './Screen';

// About the length of the stack's transition. A local read usually ends well within it.
const SPINNER_DELAY_MS = 300;

interface LoadingScreenProps {
  title?: string;
  onBack?: () => void;
}

/** Replaces a screen until its first read ends. It starts as a bare page, whose rendering does not delay the read. */
export function LoadingScreen(screenProps: LoadingScreenProps) {
  const styles = useStyles(createStyles);
  const [showsSpinner, setShowsSpinner] = useState(false);
  useEffect(() => {
    const timeoutId = setTimeout(() => setShowsSpinner(true), SPINNER_DELAY_MS);
    return () => clearTimeout(timeoutId);
  }, []);

  if (!showsSpinner) return <View style={styles.page} />;
  return (
    <Screen {...screenProps}>
      <LoadingState />
    </Screen>
  );
}

function createStyles(palette: Palette) {
  return StyleSheet.create({ page: { flex: 1, backgroundColor: palette.page } });
}
