import { createContext, useContext } from 'react';
import type { Language } from '../../../protocol/languages';

export type LanguageSetting = Language | 'system';

interface LanguageState {
  /** The active language. */
  language: Language;
  /** The language that the `system` setting selects. */
  systemLanguage: Language;
  setting: LanguageSetting;
  saveSetting: (setting: LanguageSetting) => void;
}

export const LanguageContext = createContext<LanguageState | null>(null);

export function useLanguageSetting(): LanguageState {
  const state = useContext(LanguageContext);
  if (!state) throw new Error('useLanguageSetting requires a UiProvider');
  return state;
}
