import fc from 'fast-check';
import {
  markExcerpt,
  markMatches,
  markShortCode,
  type TextSegment,
} from '../../src/services/search/markMatches';
import { parseSearchWords } from '../../src/services/search/searchWords';
import { foldSearchText } from '../../src/utils/foldText';

const GRAPHEMES = [...'asSßẞÖøæﬁİıΣςБй交換ベＡ½ ', 'e\u0301', 'и\u0306', 'ﾍﾞ', '👍🏽'];
const graphemeLists = fc.array(fc.constantFrom(...GRAPHEMES), { maxLength: 300, size: 'max' });
const queries = fc.string({ unit: fc.constantFrom(...GRAPHEMES), maxLength: 3 });

function formatSegments(segments: TextSegment[]) {
  return segments.map(({ text, isMatch }) => (isMatch ? `<${text}>` : text)).join('');
}

function checkProperty(check: (text: string, query: string) => void) {
  fc.assert(
    fc.property(graphemeLists, queries, (graphemes, query) => check(graphemes.join(''), query)),
    { seed: 1, numRuns: 300 },
  );
}

test.each([
  ['Größe der Ölpumpe', 'olpumpe', 'Größe der <Ölpumpe>'],
  ['Maßstab, Größe 4', 'grosse', 'Maßstab, <Größe> 4'],
  ['Fuß ab', 'fus', '<Fuß> ab'],
  ['Pie\u0300ce usée', 'usee pie', '<Pie\u0300>ce <usée>'],
  ['ﾍﾞｱﾘﾝｸﾞ交換済み', '交換', 'ﾍﾞｱﾘﾝｸﾞ<交換>済み'],
  ['👍🏽 Болт, болт', 'БОЛТ', '👍🏽 <Болт>, <болт>'],
  ['Bearing', 'bear ring', '<Bearing>'],
])('in %s, %s marks %s', (text, query, expected) => {
  expect(formatSegments(markMatches(text, query))).toBe(expected);
});

test('marking keeps the text', () => {
  checkProperty((text, query) => {
    expect(
      markMatches(text, query)
        .map((segment) => segment.text)
        .join(''),
    ).toBe(text);
  });
});

test('a word is inside a mark exactly when the folded text contains it', () => {
  checkProperty((text, query) => {
    const marks = markMatches(text, query).filter((segment) => segment.isMatch);
    for (const word of parseSearchWords(query)) {
      expect(marks.some((mark) => foldSearchText(mark.text).includes(word))).toBe(
        foldSearchText(text).includes(word),
      );
    }
  });
});

test('a segment is marked exactly when it holds a word', () => {
  checkProperty((text, query) => {
    const words = parseSearchWords(query);
    for (const segment of markMatches(text, query)) {
      expect(words.some((word) => foldSearchText(segment.text).includes(word))).toBe(segment.isMatch);
    }
  });
});

test('an excerpt has a mark whenever the text has one', () => {
  checkProperty((text, query) => {
    const hasMark = (segments: TextSegment[]) => segments.some((segment) => segment.isMatch);
    expect(hasMark(markExcerpt(text, query))).toBe(hasMark(markMatches(text, query)));
  });
});

test('an excerpt starts at a word shortly before the match', () => {
  const note = `${'Größe geprüft.\n'.repeat(100)}Shim behind the bearing.`;
  expect(formatSegments(markExcerpt(note, 'bearing'))).toBe('…Shim behind the <bearing>.');
});

test.each([
  ['b2wn', '<B2WN> 40TE'],
  ['b2wn-4o', '<B2WN 40>TE'],
  ['b2wn40te', '<B2WN 40TE>'],
])('the typed code %s marks %s', (query, expected) => {
  expect(formatSegments(markShortCode('B2WN40TE', query))).toBe(expected);
});
