import { StyleSheet, View, type ViewProps } from 'react-native';
import { radii, sizes, useStyles, type Palette } from '../theme';

interface InputFrameProps extends ViewProps {
  isFocused?: boolean;
  isInvalid?: boolean;
}

export function InputFrame({ isFocused, isInvalid, style, ...viewProps }: InputFrameProps) {
  const styles = useStyles(createStyles);
  return (
    <View
      style={[styles.frame, isFocused && styles.focused, isInvalid && styles.invalid, style]}
      {...viewProps}
    />
  );
}

function createStyles(palette: Palette) {
  return StyleSheet.create({
    frame: {
      flexDirection: 'row',
      alignItems: 'center',
      backgroundColor: palette.card,
      borderColor: palette.border,
      borderWidth: sizes.border,
      borderRadius: radii.field,
    },
    focused: { borderColor: palette.accent.text },
    invalid: { borderColor: palette.danger.text },
  });
}
