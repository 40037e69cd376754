import type { Language } from '../../../protocol/languages';
import { en } from './en';

/** A translation is evaluated only when its language becomes active. */
export const TRANSLATION_LOADERS: Record<Language, () => object> = {
  en: () => en,
  de: () => require('./de/translation.json'),
  es: () => require('./es/translation.json'),
  fr: () => require('./fr/translation.json'),
  it: () => require('./it/translation.json'),
  pl: () => require('./pl/translation.json'),
  tr: () => require('./tr/translation.json'),
};
