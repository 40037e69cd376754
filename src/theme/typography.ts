import type { TextStyle } from 'react-native';

export const fontFamilies = {
  display: 'Fredoka_600SemiBold',
  extendedDisplay: 'Nunito_800ExtraBold',
  mono: 'JetBrainsMono_500Medium',
} as const;

export const typography = {
  display: { fontFamily: fontFamilies.display, fontSize: 40, lineHeight: 48 },
  title: { fontFamily: fontFamilies.display, fontSize: 28, lineHeight: 34 },
  heading: { fontFamily: fontFamilies.display, fontSize: 21, lineHeight: 26 },
  subheading: { fontFamily: fontFamilies.display, fontSize: 17, lineHeight: 22 },
  label: { fontFamily: fontFamilies.display, fontSize: 15, lineHeight: 19 },
  overline: {
    fontFamily: fontFamilies.display,
    fontSize: 13,
    lineHeight: 18,
    letterSpacing: 0.6,
    textTransform: 'uppercase',
  },
  body: { fontSize: 16, lineHeight: 22 },
  caption: { fontSize: 14, lineHeight: 19 },
  mono: { fontFamily: fontFamilies.mono, fontSize: 12, lineHeight: 18 },
  code: { fontFamily: fontFamilies.mono, fontSize: 16, lineHeight: 22 },
} as const satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typography;
