import type { ComponentPropsWithRef } from 'react';
import { Text } from 'react-native';
import { getForegroundColor, typography, usePalette, type ForegroundColor, type TextVariant } from '../theme';

// Large variants scale less, as the platforms' own titles do.
const MAX_FONT_SCALES: Partial<Record<TextVariant, number>> = { display: 1.3, title: 1.4, heading: 1.6 };
const DEFAULT_MAX_FONT_SCALE = 2;

interface AppTextProps extends ComponentPropsWithRef<typeof Text> {
  variant?: TextVariant;
  color?: ForegroundColor;
  align?: 'center' | 'right';
}

export function AppText({ variant = 'body', color = 'default', align, style, ...textProps }: AppTextProps) {
  const palette = usePalette();
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALES[variant] ?? DEFAULT_MAX_FONT_SCALE}
      style={[
        typography[variant],
        { color: getForegroundColor(palette, color), textAlign: align, flexShrink: 1, minWidth: 0 },
        style,
      ]}
      {...textProps}
    />
  );
}
