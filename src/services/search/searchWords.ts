import { and, sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import { uniq } from 'es-toolkit';
import { foldSearchText } from '../../utils/foldText';

// Keeps a pasted document within SQLite's limit on expression depth.
const MAX_QUERY_LENGTH = 200;

/** Returns the folded words of `query`, longest first, because the longest rejects most rows. */
export function parseSearchWords(query: string): string[] {
  const boundedQuery = [...query.trim()].slice(0, MAX_QUERY_LENGTH).join('');
  const words = foldSearchText(boundedQuery).match(/[^\s\0]+/g) ?? [];
  return uniq(words).sort((first, second) => second.length - first.length);
}

/** Matches rows whose folded `column` contains all of `words`. Without words it is no condition. */
export function containsWords(column: SQLWrapper, words: string[]): SQL | undefined {
  return and(...words.map((word) => sql`instr(${column}, ${word})`));
}

/** Each word needs characters of its own, so the "a" of "tray a" is not found inside "tray". */
function containsSeparateWords(text: string, wordsLongestFirst: string[]): boolean {
  let remainingText = text;
  for (const word of wordsLongestFirst) {
    if (!remainingText.includes(word)) return false;
    remainingText = remainingText.replace(word, ' ');
  }
  return true;
}

/** For lists that are short enough to fold on each search. Without words, nothing matches. */
export function filterByName<Item extends { name: string }>(items: Item[], query: string): Item[] {
  const words = parseSearchWords(query);
  if (words.length === 0) return [];
  return items.filter(({ name }) => containsSeparateWords(foldSearchText(name), words));
}
