import { StyleSheet, View, type ViewProps, type ViewStyle } from 'react-native';
import { spacing } from '../theme';

interface RowProps extends ViewProps {
  gap?: keyof typeof spacing;
  justify?: ViewStyle['justifyContent'];
  wrap?: boolean;
}

export function Row({ gap = 'sm', justify, wrap, style, ...viewProps }: RowProps) {
  return (
    <View
      style={[styles.row, wrap && styles.wrap, { gap: spacing[gap], justifyContent: justify }, style]}
      {...viewProps}
    />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  wrap: { flexWrap: 'wrap' },
});
