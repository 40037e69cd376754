import { useLocales } from 'expo-localization';
import { useEffect, useMemo, useState, useSyncExternalStore, type PropsWithChildren } from 'react';
import { I18nextProvider } from 'react-i18next';
import { z } from 'zod';
import { LANGUAGES, type Language } from '../../protocol/languages';
import { LanguageContext } from '../hooks/settings/useLanguageSetting';
import { useStoredPreference } from '../hooks/settings/useStoredPreference';
import { i18n } from '../i18n';
import { applyLanguage, selectLanguage } from '../i18n/languages';
import { getTypesetting, TypesettingContext } from '../theme';

const storedSettingSchema = z.enum(['system', ...LANGUAGES]).catch('system');

function subscribeToLanguage(listener: () => void) {
  i18n.on('languageChanged', listener);
  return () => i18n.off('languageChanged', listener);
}

/** Renders nothing until the language is applied, so the first frame has the correct strings and font. */
export function LanguageProvider({ children }: PropsWithChildren) {
  const [setting, saveSetting] = useStoredPreference('language', storedSettingSchema);
  const deviceCodes = useLocales().map((locale) => locale.languageCode);
  const systemLanguage = selectLanguage(deviceCodes);
  const selectedLanguage = setting && selectLanguage([setting, systemLanguage]);

  useEffect(() => {
    if (selectedLanguage) applyLanguage(selectedLanguage);
  }, [selectedLanguage]);

  const language = useSyncExternalStore(subscribeToLanguage, () => i18n.language as Language);
  // Stays true during a later change of language, which must not unmount the screens.
  const [isReady, setIsReady] = useState(false);
  if (!isReady && language === selectedLanguage) setIsReady(true);

  const [primaryDeviceCode] = deviceCodes;
  const typesetting = useMemo(
    () => getTypesetting(language, primaryDeviceCode),
    [language, primaryDeviceCode],
  );

  if (!isReady || !setting) return null;
  return (
    <I18nextProvider i18n={i18n}>
      <LanguageContext value={{ language, systemLanguage, setting, saveSetting }}>
        <TypesettingContext value={typesetting}>{children}</TypesettingContext>
      </LanguageContext>
    </I18nextProvider>
  );
}
