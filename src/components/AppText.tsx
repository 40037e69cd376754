import { Children, useContext, type ComponentPropsWithRef, type ReactNode } from 'react';
import { StyleSheet, Text } from 'react-native';
import { TypesettingContext, useForegroundStyle, type ForegroundColor, type TextVariant } from '../theme';

// Large variants scale less, as the platforms' own titles do.
const MAX_FONT_SCALES: Partial<Record<TextVariant, number>> = { display: 1.3, title: 1.4, heading: 1.6 };
const DEFAULT_MAX_FONT_SCALE = 2;

/** A longer title takes the next smaller variant, so that it does not fill a small screen. */
export const LONG_TITLE_LENGTH = 40;

interface AppTextProps extends ComponentPropsWithRef<typeof Text> {
  variant?: TextVariant;
  color?: ForegroundColor;
  align?: 'center' | 'right';
}

export function AppText({
  variant = 'body',
  color = 'default',
  align,
  style,
  children,
  ...textProps
}: AppTextProps) {
  const colorStyle = useForegroundStyle(color);
  const { textStyles, upperCaseLocale } = useContext(TypesettingContext);
  const isUpperCase = textStyles[variant].textTransform === 'uppercase';
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALES[variant] ?? DEFAULT_MAX_FONT_SCALE}
      style={[styles.text, textStyles[variant], colorStyle, align && styles[align], style]}
      {...textProps}
    >
      {isUpperCase && upperCaseLocale ? convertToUpperCase(children, upperCaseLocale) : children}
    </Text>
  );
}

function convertToUpperCase(children: ReactNode, locale: string): ReactNode {
  return Children.map(children, (child) =>
    typeof child === 'string' ? child.toLocaleUpperCase(locale) : child,
  );
}

const styles = StyleSheet.create({
  text: { flexShrink: 1, minWidth: 0 },
  center: { textAlign: 'center' },
  right: { textAlign: 'right' },
});
