import { fireEventAsync, screen } from '@testing-library/react-native';
import { useLocales } from 'expo-localization';
import { Screen } from '../../../src/components/Screen';
import { LanguageSection } from '../../../src/components/settings/LanguageSection';
import { i18n } from '../../../src/i18n';
import { createMemoryKeyValueStore } from '../../support/memoryKeyValueStore';
import { pressButton, renderWithUi } from './renderWithUi';

jest.mock('expo-localization', () => ({ useLocales: jest.fn(), useCalendars: () => [{}] }));
jest.mock('../../../src/i18n/locales', () => ({
  TRANSLATION_LOADERS: { en: jest.fn(), tr: () => ({ settings: { language: { title: 'Dil' } } }) },
}));

const SETTINGS = (
  <Screen>
    <LanguageSection />
  </Screen>
);

function setDeviceLanguages(...languageCodes) {
  useLocales.mockReturnValue(languageCodes.map((languageCode) => ({ languageCode })));
}

test("the first render has the device's first supported language", async () => {
  setDeviceLanguages('az', 'tr', 'en');
  const recordLanguage = jest.fn();
  const LanguageProbe = () => recordLanguage(i18n.language);
  await renderWithUi(<LanguageProbe />);
  expect(recordLanguage).toHaveBeenNthCalledWith(1, 'tr');
});

test('a chosen language applies at once and after a restart', async () => {
  setDeviceLanguages('en');
  const preferences = createMemoryKeyValueStore();
  await renderWithUi(SETTINGS, { preferences });
  await pressButton('Language: English');
  await fireEventAsync.press(screen.getByRole('radio', { name: 'Türkçe' }));
  expect(screen.getByRole('button', { name: 'Dil: Türkçe' })).toBeOnTheScreen();

  await screen.unmountAsync();
  await renderWithUi(SETTINGS, { preferences });
  expect(screen.getByRole('button', { name: 'Dil: Türkçe' })).toBeOnTheScreen();
});

test('a Turkish section title has a dotted capital I, in a font that contains it', async () => {
  setDeviceLanguages('tr');
  await renderWithUi(SETTINGS);
  expect(screen.getByText('DİL')).toHaveStyle({ fontFamily: 'Nunito_800ExtraBold' });
});
