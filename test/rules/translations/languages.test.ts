import { format } from 'date-fns';
import { i18n } from '../../../src/i18n';
import { applyLanguage, selectLanguage } from '../../../src/i18n/languages';
import { TRANSLATION_LOADERS } from '../../../src/i18n/locales';

jest.mock('../../../src/i18n/locales', () => ({
  TRANSLATION_LOADERS: {
    en: jest.fn(),
    de: jest.fn(),
    pl: () => ({
      steps_one: '{{count, number}} krok',
      steps_few: '{{count, number}} kroki',
      steps_many: '{{count, number}} kroków',
      steps_other: '{{count, number}} kroku',
    }),
  },
}));

test.each([
  [['pl', 'de'], 'pl'],
  [['uk', null, 'de', 'en'], 'de'],
  [['tr', 'pl'], 'pl'],
  [['ja'], 'en'],
])('for the preferred languages %j selects %s', (preferredCodes, expected) => {
  expect(selectLanguage(preferredCodes)).toBe(expected);
});

describe('with Polish applied', () => {
  beforeAll(() => applyLanguage('pl'));

  test.each([
    [1, '1 krok'],
    [22, '22 kroki'],
    [12_345, '12\u00a0345 kroków'],
    [1.5, '1,5 kroku'],
  ])('formats a count of %d as %s', (count, expected) => {
    expect(i18n.t('steps', { count })).toBe(expected);
  });

  test('names weekdays and months in Polish', () => {
    expect(format(new Date(2027, 0, 14), 'EEEE, d MMMM')).toBe('czwartek, 14 stycznia');
  });

  test('does not load another language', () => {
    expect(TRANSLATION_LOADERS.de).not.toHaveBeenCalled();
  });
});
