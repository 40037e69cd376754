import { mapValues } from 'es-toolkit';
import { createContext } from 'react';
import { StyleSheet, type TextStyle } from 'react-native';
import { FALLBACK_LANGUAGE, type Language } from '../../protocol/languages';
import { fontFamilies, typography, type TextVariant } from './typography';

/** The parts of text rendering that depend on the language. */
interface Typesetting {
  textStyles: Record<TextVariant, TextStyle>;
  /** If set, text must be upper-cased in this locale before `textTransform` is applied. */
  upperCaseLocale: Language | null;
}

/** Fredoka has no ą ć ę ń ś ź ż ğ İ ş. */
const EXTENDED_LATIN_LANGUAGES: Language[] = ['pl', 'tr'];

/** Nunito's ascent plus descent, in em. In a lower line, iOS clips the accents of capitals. */
const EXTENDED_DISPLAY_LINE_HEIGHT = 1.364;

const extendedLatinTypography = mapValues(typography, (style): TextStyle => {
  if (!('fontFamily' in style) || style.fontFamily !== fontFamilies.display) return style;
  const lineHeight = Math.round(style.fontSize * EXTENDED_DISPLAY_LINE_HEIGHT);
  return { ...style, fontFamily: fontFamilies.extendedDisplay, lineHeight };
});

export function getTypesetting(language: Language, deviceLanguageCode?: string | null): Typesetting {
  return {
    textStyles: StyleSheet.create(
      EXTENDED_LATIN_LANGUAGES.includes(language) ? extendedLatinTypography : typography,
    ),
    // Turkish upper-cases i to İ. `textTransform` uses no locale on iOS and the device's on Android.
    upperCaseLocale: language === 'tr' || deviceLanguageCode === 'tr' ? language : null,
  };
}

export const TypesettingContext = createContext(getTypesetting(FALLBACK_LANGUAGE));
