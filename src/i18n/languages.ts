import { setDefaultOptions } from 'date-fns/setDefaultOptions';
import type { Locale } from 'date-fns';
import { de } from 'date-fns/locale/de';
import { enUS } from 'date-fns/locale/en-US';
import { es } from 'date-fns/locale/es';
import { fr } from 'date-fns/locale/fr';
import { it } from 'date-fns/locale/it';
import { pl } from 'date-fns/locale/pl';
import { tr } from 'date-fns/locale/tr';
import { i18n } from '.';
import { FALLBACK_LANGUAGE, type Language } from '../../protocol/languages';
import { TRANSLATION_LOADERS } from './locales';

/** Never translated, so that users find their language whichever one is active. */
export const LANGUAGE_NAMES: Record<Language, string> = {
  en: 'English',
  de: 'Deutsch',
  es: 'Español',
  fr: 'Français',
  it: 'Italiano',
  pl: 'Polski',
  tr: 'Türkçe',
};

const DATE_LOCALES: Record<Language, Locale> = { en: enUS, de, es, fr, it, pl, tr };

/** Returns the first of `preferredCodes` that has a translation. */
export function selectLanguage(preferredCodes: (string | null)[]): Language {
  const isAvailable = (code: string | null): code is Language => code !== null && code in TRANSLATION_LOADERS;
  return preferredCodes.find(isAvailable) ?? FALLBACK_LANGUAGE;
}

/** Switches strings, plural rules, number formats, and the month and weekday names of date-fns. */
export function applyLanguage(language: Language): void {
  if (!i18n.hasResourceBundle(language, 'translation')) {
    i18n.addResourceBundle(language, 'translation', TRANSLATION_LOADERS[language]());
  }
  setDefaultOptions({ locale: DATE_LOCALES[language] });
  // Without a backend plugin, the change is synchronous.
  void i18n.changeLanguage(language);
}
