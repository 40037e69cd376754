import { deburr } from 'es-toolkit';

// iOS types curly quotes where Android types straight ones, and "M8×40" is searched as "m8x40".
const ASCII_LOOKALIKES: Record<string, string> = { '×': 'x', '‘': "'", '’': "'", '“': '"', '”': '"' };

/** Folds case and width but keeps accents. SQLite's own folding covers ASCII only. */
export function foldCase(text: string): string {
  // Upper-casing in between expands ß to ss and maps the dotless ı to i.
  const lowerCased = text.normalize('NFKC').toLowerCase().toUpperCase().toLowerCase();
  return lowerCased.replace(/ς/g, 'σ').replace(/i\u0307/g, 'i');
}

function foldNonAsciiText(text: string): string {
  // deburr decomposes only Latin letters. NFC then restores kana and Hangul.
  const unaccented = deburr(foldCase(text).normalize('NFD')).normalize('NFC');
  return unaccented.replace(/[×‘’“”]/g, (character) => ASCII_LOOKALIKES[character] ?? character);
}

/** Folds case, width, accents and typographic punctuation. */
export function foldSearchText(text: string): string {
  return text.toLowerCase().replace(/[^\0-\x7f]+/g, foldNonAsciiText);
}
