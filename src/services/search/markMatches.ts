import { splitGraphemes } from 'unicode-segmenter/grapheme';
import { normalizeBase32Code } from '../../../protocol/base32';
import { foldSearchText } from '../../utils/foldText';
import { formatShortCode } from '../labels/shortCodes';
import { parseSearchWords } from './searchWords';

// In graphemes. The lead keeps the first match within two lines of a narrow phone.
const EXCERPT_LEAD_LENGTH = 24;
const EXCERPT_LENGTH = 240;
const ELLIPSIS: TextSegment = { text: '…', isMatch: false };

export interface TextSegment {
  text: string;
  isMatch: boolean;
}

/** Returns one segment per grapheme. Folding changes lengths, so matches are mapped back by grapheme. */
function markGraphemes(text: string, query: string): TextSegment[] {
  const graphemes = Array.from(splitGraphemes(text), (grapheme) => ({ text: grapheme, isMatch: false }));
  const graphemeByFoldedOffset: TextSegment[] = [];
  let foldedText = '';
  for (const grapheme of graphemes) {
    foldedText += foldSearchText(grapheme.text);
    while (graphemeByFoldedOffset.length < foldedText.length) graphemeByFoldedOffset.push(grapheme);
  }

  for (const word of parseSearchWords(query)) {
    let start = foldedText.indexOf(word);
    while (start !== -1) {
      const end = start + word.length;
      for (const grapheme of graphemeByFoldedOffset.slice(start, end)) grapheme.isMatch = true;
      start = foldedText.indexOf(word, end);
    }
  }
  return graphemes;
}

function mergeSegments(segments: TextSegment[]): TextSegment[] {
  const merged: TextSegment[] = [];
  for (const segment of segments) {
    const last = merged.at(-1);
    if (last?.isMatch === segment.isMatch) last.text += segment.text;
    else merged.push({ ...segment });
  }
  return merged;
}

/** Splits `text` at the occurrences of the words of `query`. */
export function markMatches(text: string, query: string): TextSegment[] {
  return mergeSegments(markGraphemes(text, query));
}

function findExcerptStart(graphemes: TextSegment[]): number {
  const matchIndex = graphemes.findIndex((grapheme) => grapheme.isMatch);
  const leadIndex = matchIndex - EXCERPT_LEAD_LENGTH;
  if (leadIndex <= 0) return 0;
  // Starts after the lead's first space. Without one, as in Japanese, findIndex gives -1.
  return leadIndex + graphemes.slice(leadIndex, matchIndex).findIndex(({ text }) => text === ' ') + 1;
}

/** As `markMatches`, for the part of `text` around its first match, without line breaks. */
export function markExcerpt(text: string, query: string): TextSegment[] {
  const graphemes = markGraphemes(text.replace(/\s+/g, ' '), query);
  const start = findExcerptStart(graphemes);
  const excerpt = graphemes.slice(start, start + EXCERPT_LENGTH);
  if (start > 0) excerpt.unshift(ELLIPSIS);
  if (start + EXCERPT_LENGTH < graphemes.length) excerpt.push(ELLIPSIS);
  return mergeSegments(excerpt);
}

/** Marks the typed start of the code, or all of it for a pasted payload. */
export function markShortCode(shortCode: string, query: string): TextSegment[] {
  const markedText = formatShortCode(shortCode.slice(0, normalizeBase32Code(query).length)).trim();
  return [
    { text: markedText, isMatch: true },
    { text: formatShortCode(shortCode).slice(markedText.length), isMatch: false },
  ];
}
