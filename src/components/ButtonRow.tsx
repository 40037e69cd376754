import { Children, type PropsWithChildren } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { spacing } from '../theme';

const NARROW_WINDOW_WIDTH = 375;

export function useIsNarrowWindow(): boolean {
  return useWindowDimensions().width < NARROW_WINDOW_WIDTH;
}

/** Lays out two buttons side by side, and stacks them when their labels do not fit on one line. */
export function ButtonRow({ children }: PropsWithChildren) {
  const isNarrow = useIsNarrowWindow();
  const cellStyle = [styles.cell, !isNarrow && styles.balancedCell];
  return (
    <View style={styles.row}>
      {Children.map(children, (child) => child && <View style={cellStyle}>{child}</View>)}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  cell: { flexGrow: 1, maxWidth: '100%' },
  balancedCell: { minWidth: '44%' },
});
