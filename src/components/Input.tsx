import { useState, type ComponentPropsWithRef, type ReactNode } from 'react';
import { StyleSheet, TextInput } from 'react-native';
import { sizes, spacing, typography, usePalette, useStyles, type Palette } from '../theme';
import { Icon, type IconName } from './Icon';
import { InputFrame } from './InputFrame';

export interface InputProps extends Omit<ComponentPropsWithRef<typeof TextInput>, 'maxLength'> {
  icon?: IconName;
  trailingAction?: ReactNode;
  isInvalid?: boolean;
}

/** A framed text input without a visible label. It has no `maxLength`, which would truncate pasted text. */
export function Input({
  icon,
  trailingAction,
  isInvalid,
  style,
  onFocus,
  onBlur,
  ...inputProps
}: InputProps) {
  const palette = usePalette();
  const styles = useStyles(createStyles);
  const [isFocused, setIsFocused] = useState(false);
  return (
    <InputFrame isFocused={isFocused} isInvalid={isInvalid}>
      {icon && <Icon name={icon} color="muted" style={styles.icon} />}
      <TextInput
        placeholderTextColor={palette.mutedText}
        cursorColor={palette.accent.text}
        keyboardAppearance={palette.colorScheme}
        style={[styles.input, icon && styles.inputAfterIcon, inputProps.multiline && styles.multiline, style]}
        onFocus={(event) => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        {...inputProps}
      />
      {trailingAction}
    </InputFrame>
  );
}

function createStyles(palette: Palette) {
  return StyleSheet.create({
    icon: { marginLeft: spacing.inset },
    input: {
      flex: 1,
      minWidth: 0,
      minHeight: sizes.field,
      padding: spacing.inset,
      fontSize: typography.body.fontSize,
      color: palette.text,
      // The frame shows the focus state.
      outlineStyle: 'solid',
      outlineWidth: 0,
    },
    inputAfterIcon: { paddingLeft: spacing.sm },
    multiline: { minHeight: 120, textAlignVertical: 'top' },
  });
}
