import type { Language } from '../../../protocol/languages';
import { en } from './en';

/**
 * The app offers the languages listed here. Register one as `de: () => require('./de/translation.json')`,
 * so that its strings are evaluated only when it becomes active.
 */
export const TRANSLATION_LOADERS: Partial<Record<Language, () => object>> = {
  en: () => en,
  de: () => require('./de/translation.json'),
  es: () => require('./es/translation.json'),
  fr: () => require('./fr/translation.json'),
  it: () => require('./it/translation.json'),
  pl: () => require('./pl/translation.json'),
  tr: () => require('./tr/translation.json'),
};
