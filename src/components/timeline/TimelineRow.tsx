import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing, useStyles, type Palette } from '../../theme';

interface TimelineRowProps {
  marker: ReactNode;
  /** Draws the line down to the next row's marker. */
  hasNextRow: boolean;
  children: ReactNode;
}

export function TimelineRow({ marker, hasNextRow, children }: TimelineRowProps) {
  const styles = useStyles(createStyles);
  return (
    <View style={styles.row}>
      <View aria-hidden style={styles.markerColumn}>
        {marker}
        {hasNextRow && <View style={styles.line} />}
      </View>
      <View style={styles.content}>{children}</View>
    </View>
  );
}

function createStyles(palette: Palette) {
  return StyleSheet.create({
    row: { flexDirection: 'row', gap: spacing.sm },
    markerColumn: { alignItems: 'center' },
    line: { flex: 1, width: 2, backgroundColor: palette.border },
    content: { flex: 1, paddingBottom: spacing.md },
  });
}
