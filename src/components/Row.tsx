import { mapValues } from 'es-toolkit';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { spacing } from '../theme';

interface RowProps extends ViewProps {
  gap?: keyof typeof spacing;
  justify?: keyof typeof justifyStyles;
  wrap?: boolean;
}

export function Row({ gap = 'sm', justify, wrap, style, ...viewProps }: RowProps) {
  return (
    <View
      style={[styles.row, wrap && styles.wrap, gapStyles[gap], justify && justifyStyles[justify], style]}
      {...viewProps}
    />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  wrap: { flexWrap: 'wrap' },
});
const gapStyles = StyleSheet.create(mapValues(spacing, (gap) => ({ gap })));
const justifyStyles = StyleSheet.create({
  center: { justifyContent: 'center' },
  'flex-end': { justifyContent: 'flex-end' },
  'space-between': { justifyContent: 'space-between' },
});
