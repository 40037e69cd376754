import { useState, type ComponentPropsWithRef } from 'react';
import { StyleSheet, TextInput } from 'react-native';
import { sizes, spacing, typography, usePalette, useStyles, type Palette } from '../../theme';
import { InputFrame } from '../InputFrame';

interface ChipInputProps extends Omit<ComponentPropsWithRef<typeof TextInput>, 'onFocus' | 'onBlur'> {
  isInvalid: boolean;
}

/** A text input that follows its chips, the `children`, inside one frame. */
export function ChipInput({ isInvalid, children, ...inputProps }: ChipInputProps) {
  const palette = usePalette();
  const styles = useStyles(createStyles);
  const [isFocused, setIsFocused] = useState(false);
  return (
    <InputFrame isFocused={isFocused} isInvalid={isInvalid} style={styles.frame}>
      {children}
      <TextInput
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="done"
        // Return adds a chip and keeps the keyboard for the next. With no text, it closes the keyboard.
        submitBehavior={inputProps.value ? 'submit' : 'blurAndSubmit'}
        placeholderTextColor={palette.mutedText}
        cursorColor={palette.accent.text}
        keyboardAppearance={palette.colorScheme}
        style={styles.input}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        {...inputProps}
      />
    </InputFrame>
  );
}

function createStyles(palette: Palette) {
  return StyleSheet.create({
    frame: {
      flexWrap: 'wrap',
      columnGap: spacing.xs,
      paddingHorizontal: spacing.sm,
      paddingVertical: spacing.xxs,
    },
    input: {
      flexGrow: 1,
      width: 110,
      minHeight: sizes.touchTarget,
      paddingHorizontal: spacing.inset - spacing.sm,
      fontSize: typography.body.fontSize,
      color: palette.text,
      // The frame shows the focus state.
      outlineStyle: 'solid',
      outlineWidth: 0,
    },
  });
}
