/** In the order of the list in Settings. The first one is the fallback. */
export const LANGUAGES = ['en', 'de', 'es', 'fr', 'it', 'pl', 'tr'] as const;

export type Language = (typeof LANGUAGES)[number];

export const [FALLBACK_LANGUAGE] = LANGUAGES;
