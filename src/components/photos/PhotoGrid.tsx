import { Children, type PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme';

// Yoga adds widths as floats, so on some screens tiles that total exactly 100% wrap.
const ROW_PERCENT = 99.99;

/** Lays out square tiles. Each child fills its tile with `flex: 1`. */
export function PhotoGrid({ columnCount, children }: PropsWithChildren<{ columnCount: number }>) {
  const cellStyle = [styles.cell, { width: `${ROW_PERCENT / columnCount}%` as const }];
  return (
    <View style={styles.grid}>
      {Children.map(children, (child) => child && <View style={cellStyle}>{child}</View>)}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -spacing.xs },
  cell: { aspectRatio: 1, padding: spacing.xs },
});
