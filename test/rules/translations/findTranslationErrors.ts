import { difference, flattenObject, uniq } from 'es-toolkit';

export const PLURAL_SUFFIX_PATTERN = /_(zero|one|two|few|many|other)$/;

function listPlaceholders(text: string): string {
  return uniq(text.match(/\{\{.*?\}\}/g) ?? [])
    .sort()
    .join(' ');
}

/** Maps each key that `language` needs to the English texts whose placeholders it may have. */
function getSourceTexts(english: object, language: string): Record<string, string[]> {
  const { pluralCategories } = new Intl.PluralRules(language).resolvedOptions();
  const sourceTexts: Record<string, string[]> = {};
  for (const [key, text] of Object.entries<string>(flattenObject(english))) {
    (sourceTexts[key] ??= []).push(text);
    if (!PLURAL_SUFFIX_PATTERN.test(key)) continue;
    for (const category of pluralCategories) {
      const texts = (sourceTexts[key.replace(PLURAL_SUFFIX_PATTERN, `_${category}`)] ??= []);
      if (key.endsWith('_other')) texts.push(text);
    }
  }
  return sourceTexts;
}

export function findTranslationErrors(english: object, translation: object, language: string): string[] {
  const sourceTexts = getSourceTexts(english, language);
  const texts = flattenObject(translation);
  const extraKeys = difference(Object.keys(texts), Object.keys(sourceTexts));

  const errors = Object.entries(sourceTexts).flatMap(([key, sources]) => {
    const text = texts[key];
    if (typeof text !== 'string' || text.trim() === '') return [`${key}: missing`];
    const expected = sources.map(listPlaceholders);
    return expected.includes(listPlaceholders(text))
      ? []
      : [`${key}: expected placeholders [${expected[0]}]`];
  });
  return [...errors, ...extraKeys.map((key) => `${key}: extra`)];
}
