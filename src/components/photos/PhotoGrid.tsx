import { Children, type PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme';

/** Lays out square tiles. Each child fills its tile with `flex: 1`. */
export function PhotoGrid({ columnCount, children }: PropsWithChildren<{ columnCount: number }>) {
  const cellStyle = [styles.cell, { width: `${100 / columnCount}%` as const }];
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
