import { format } from 'date-fns';
import { escapeRegExp, flattenObject } from 'es-toolkit';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { HTTP_STATUS_BY_ERROR_CODE } from '../../../protocol/errors';
import { MESSAGE_BY_REFUSAL_CODE } from '../../../protocol/sync/validateChange';
import { LANGUAGES } from '../../../protocol/languages';
import { TRANSLATION_LOADERS } from '../../../src/i18n/locales';
import { en } from '../../../src/i18n/locales/en';
import { findTranslationErrors, PLURAL_SUFFIX_PATTERN } from './findTranslationErrors';

const SOURCE_DIRECTORY = path.join(__dirname, '../../../src');

function readSourceCode(): string {
  return readdirSync(SOURCE_DIRECTORY, { recursive: true, encoding: 'utf8' })
    .filter((filePath) => /\.tsx?$/.test(filePath))
    .map((filePath) => readFileSync(path.join(SOURCE_DIRECTORY, filePath), 'utf8'))
    .join('\n');
}

describe.each(LANGUAGES)('language %s:', (language) => {
  const translation = TRANSLATION_LOADERS[language]();

  test('has the keys, plural forms and placeholders that it needs, and no others', () => {
    expect(findTranslationErrors(en, translation, language)).toEqual([]);
  });

  test('has date patterns that date-fns accepts', () => {
    const patterns = Object.values<string>(translation.common.formats).filter((text) => !text.includes('{{'));
    for (const pattern of patterns) expect(() => format(0, pattern)).not.toThrow();
  });
});

test('every error code and refusal code of the server has a text', () => {
  const codes = Object.keys({ ...HTTP_STATUS_BY_ERROR_CODE, ...MESSAGE_BY_REFUSAL_CODE });
  expect(Object.keys(en.errors.server).sort()).toEqual(codes.sort());
});

test('the source uses every key', () => {
  // A string counts as a use of the key or the group of keys that it names. A `${}` in it matches anything.
  const strings = readSourceCode().match(/(?<=['"`])(\w+\.|\$\{[^}]*\}\.\w)([\w.]|\$\{[^}]*\})+(?=['"`])/g);
  const patterns = strings.map((text) =>
    text
      .split(/\$\{.*?\}/)
      .map(escapeRegExp)
      .join('.*'),
  );
  const usedKeyPattern = new RegExp(`^(${patterns.join('|')})(\\.|$)`);

  const keys = Object.keys(flattenObject(en)).map((key) => key.replace(PLURAL_SUFFIX_PATTERN, ''));
  expect(keys.filter((key) => !usedKeyPattern.test(key))).toEqual([]);
});

test('no placeholder is named like an option of i18next or of Intl.NumberFormat, which both receive it', () => {
  const optionNames = /\{\{(context|currency|lng|locale|notation|ns|ordinal|replace|style|unit)\b/g;
  expect(JSON.stringify(en).match(optionNames)).toBeNull();
});
