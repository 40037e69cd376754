import { deburr } from 'es-toolkit';

/** Folds case and width but keeps accents. SQLite's own folding covers ASCII only. */
export function foldCase(text: string): string {
  // Upper-casing in between expands ß to ss and maps the dotless ı to i.
  const lowerCased = text.normalize('NFKC').toLowerCase().toUpperCase().toLowerCase();
  return lowerCased.replace(/ς/g, 'σ').replace(/i\u0307/g, 'i');
}

/** Folds case, width and accents. */
export function foldSearchText(text: string): string {
  return text.toLowerCase().replace(/[^\0-\x7f]+/g, (run) => deburr(foldCase(run)).normalize('NFC'));
}
