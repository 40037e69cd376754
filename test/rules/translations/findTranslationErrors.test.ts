import { omit } from 'es-toolkit';
import { findTranslationErrors } from './findTranslationErrors';

const TEXTS = {
  title: 'Photos of {{name}}',
  count_one: '{{count, number}} photo',
  count_other: '{{count, number}} photos',
};

const findErrors = (photos, language = 'de') =>
  findTranslationErrors({ photos: TEXTS }, { photos }, language);

test('reports a missing key', () => {
  expect(findErrors(omit(TEXTS, ['title']))).toEqual(['photos.title: missing']);
});

test('reports an extra key', () => {
  expect(findErrors({ ...TEXTS, count_few: 'Fotos' })).toEqual(['photos.count_few: extra']);
});

test('reports the plural forms that the language needs and English lacks', () => {
  expect(findErrors(TEXTS, 'pl')).toEqual(['photos.count_few: missing', 'photos.count_many: missing']);
});

test.each(['Fotos', '{{anzahl, number}} Fotos', '{{count}} Fotos'])(
  'reports the placeholders of %j',
  (text) => {
    expect(findErrors({ ...TEXTS, count_other: text })).toEqual([
      'photos.count_other: expected placeholders [{{count, number}}]',
    ]);
  },
);
