import { memoize, sumBy } from 'es-toolkit';
import { splitGraphemes } from 'unicode-segmenter/grapheme';

const ELLIPSIS = '…';
const PRINTABLE_ASCII_PATTERN = /^[ -~]*$/;

// The phone and the printer's web view use different fonts. These widths, in em, are generous enough
// for San Francisco, Roboto, Helvetica and their fallbacks. The first match applies.
const WIDTH_CLASSES: [pattern: RegExp, width: number][] = [
  [/^[ijlI.,:;'’!| ]/, 0.28],
  [/^[ftr()[\]/-]/, 0.38],
  [/^[mwM%æœжмфшщыю]/, 0.87],
  [/^[W@ÆŒЖМФШЩЫЮ]/, 1.02],
  [/^[a-z0-9à-ÿа-яα-ω]/, 0.58],
  [/^[\u0020-\u06ff]/, 0.74],
  [/^[\u2600-\u27bf\ud83c-\ud83e]|\ufe0f/, 1.35],
];
const FULL_WIDTH = 1.02;

export interface Grapheme {
  text: string;
  /** In em. */
  width: number;
}

/** Returns one shared object per distinct grapheme. */
const measureGrapheme = memoize((text: string): Grapheme => ({
  text,
  width: WIDTH_CLASSES.find(([pattern]) => pattern.test(text))?.[1] ?? FULL_WIDTH,
}));

/** Collapses whitespace, line breaks included, into single spaces. */
function iterateGraphemes(text: string): Iterable<string> {
  const singleLine = text.replace(/\s+/g, ' ').trim();
  return PRINTABLE_ASCII_PATTERN.test(singleLine) ? singleLine : splitGraphemes(singleLine);
}

export function measureText(text: string): Grapheme[] {
  return Array.from(iterateGraphemes(text), measureGrapheme);
}

export function getTextWidth(graphemes: Grapheme[]): number {
  return sumBy(graphemes, (grapheme) => grapheme.width);
}

/** Keeps the first `maxLength` graphemes, followed by an ellipsis if there are more. */
export function truncateText(text: string, maxLength: number): string {
  const graphemes: string[] = [];
  for (const grapheme of iterateGraphemes(text)) {
    if (graphemes.length === maxLength) return graphemes.join('').trimEnd() + ELLIPSIS;
    graphemes.push(grapheme);
  }
  return graphemes.join('');
}

/** At least 1, so that wrapping always advances. */
function countFittingGraphemes(graphemes: Grapheme[], maxWidth: number): number {
  let width = 0;
  const overflowIndex = graphemes.findIndex((grapheme) => (width += grapheme.width) > maxWidth);
  return overflowIndex === -1 ? graphemes.length : Math.max(overflowIndex, 1);
}

/** Breaks before the word that overflows, or inside it if it is too long for a line of its own. */
function findLineBreak(graphemes: Grapheme[], fittingCount: number, maxWidth: number): number {
  const space = measureGrapheme(' ');
  const previousSpaceIndex = graphemes.lastIndexOf(space, fittingCount);
  if (fittingCount === graphemes.length) return fittingCount;
  if (previousSpaceIndex === -1) {
    const isEllipsisOrphaned = fittingCount > 1 && graphemes[fittingCount]?.text === ELLIPSIS;
    return isEllipsisOrphaned ? fittingCount - 1 : fittingCount;
  }
  const nextSpaceIndex = graphemes.indexOf(space, fittingCount);
  const word = graphemes.slice(previousSpaceIndex + 1, nextSpaceIndex === -1 ? undefined : nextSpaceIndex);
  return getTextWidth(word) > maxWidth ? fittingCount : previousSpaceIndex;
}

function joinGraphemes(graphemes: Grapheme[]): string {
  return graphemes
    .map((grapheme) => grapheme.text)
    .join('')
    .trimEnd();
}

/** Wraps to `maxWidth` em. The last line ends in an ellipsis if text was left out. */
export function wrapText(graphemes: Grapheme[], maxWidth: number, maxLineCount: number): string[] {
  const lines: string[] = [];
  let remaining = graphemes;
  while (remaining.length > 0 && lines.length < maxLineCount) {
    const fittingCount = countFittingGraphemes(remaining, maxWidth);
    if (fittingCount < remaining.length && lines.length === maxLineCount - 1) {
      const keptCount = countFittingGraphemes(remaining, maxWidth - FULL_WIDTH);
      return [...lines, joinGraphemes(remaining.slice(0, keptCount)) + ELLIPSIS];
    }
    const breakIndex = findLineBreak(remaining, fittingCount, maxWidth);
    lines.push(joinGraphemes(remaining.slice(0, breakIndex)));
    remaining = remaining.slice(remaining[breakIndex]?.text === ' ' ? breakIndex + 1 : breakIndex);
  }
  return lines;
}
