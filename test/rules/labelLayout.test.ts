import fc from 'fast-check';
import { create } from 'qrcode';
import { getNoteExcerpt } from '../../src/services/labels/entryLabels';
import { createLabelPayload } from '../../src/services/labels/labelCodes';
import { layOutLabel, LINE_HEIGHT } from '../../src/services/labels/labelLayout';
import { getStock, LABEL_SIZES, STOCK_IDS } from '../../src/services/labels/labelStock';
import { createSampleLabel } from '../support/sampleLabels';

const texts = fc.oneof(
  fc.string({ unit: 'grapheme', maxLength: 120, size: 'max' }),
  fc.lorem({ maxCount: 20 }),
);
const contents = fc
  .record({ projectName: texts, taskTitle: texts, note: texts })
  .map((values) => ({ ...createSampleLabel(), ...values }));
const sizes = fc.constantFrom(
  LABEL_SIZES.large,
  ...STOCK_IDS.map((stockId) => getStock(stockId, 'small').label),
);

fc.configureGlobal({ seed: 1 });

describe('the note excerpt', () => {
  test('is the whole note up to 40 characters', () => {
    expect(getNoteExcerpt({ note: 'x'.repeat(40) })).toBe('x'.repeat(40));
  });

  test.each(['x', '泵', 'e\u0301', '🔩', '👩🏽‍🔧', '🇩🇪'])('keeps 40 whole characters of %s', (character) => {
    expect(getNoteExcerpt({ note: character.repeat(41) })).toBe(`${character.repeat(40)}…`);
  });

  test('joins lines with a space', () => {
    expect(getNoteExcerpt({ note: 'Cover off.\r\n\r\n\tTwo bolts.' })).toBe('Cover off. Two bolts.');
  });

  test.each(['泵'.repeat(41), 'W'.repeat(41), 'LEFT-HAND THREAD! DO NOT OVERTIGHTEN WHEN WARM'])(
    'of %s fits on the small label beside the longest names',
    (fullNote) => {
      const note = getNoteExcerpt({ note: fullNote });
      const content = {
        ...createSampleLabel(),
        projectName: 'p'.repeat(80),
        taskTitle: 't'.repeat(120),
        note,
      };
      const text = layOutLabel(content, LABEL_SIZES.small)
        .lines.map((line) => line.text)
        .join('');
      expect(text.replaceAll(' ', '')).toContain(note.replaceAll(' ', ''));
    },
  );
});

test('every code has a quiet zone of 4 modules, clear of the edges and the text', () => {
  const ids = fc.oneof(fc.uuid(), fc.constant('00000000-0000-4000-8000-000000000000'));
  fc.assert(
    fc.property(ids, sizes, (id, size) => {
      const payload = createLabelPayload(id);
      const { code, lines } = layOutLabel({ ...createSampleLabel(), payload }, size);
      const moduleSize = code.size / create(payload, { errorCorrectionLevel: 'Q' }).modules.size;
      const gaps = [code.x, code.y, size.height - code.y - code.size, lines[0].x - code.x - code.size];
      expect(Math.min(...gaps) / moduleSize).toBeGreaterThan(3.999);
    }),
  );
});

test('the text never changes the size or position of the code', () => {
  fc.assert(
    fc.property(contents, sizes, (content, size) => {
      expect(layOutLabel(content, size).code).toEqual(layOutLabel(createSampleLabel(), size).code);
    }),
  );
});

test('lines neither overlap nor leave the label', () => {
  fc.assert(
    fc.property(contents, sizes, (content, size) => {
      const { lines } = layOutLabel(content, size);
      lines.forEach((line, index) => {
        expect(line.y + line.fontSize * LINE_HEIGHT).toBeLessThan(
          (lines[index + 1]?.y ?? size.height) + 1e-9,
        );
      });
    }),
  );
});

test('the step number and the short code are never truncated', () => {
  fc.assert(
    fc.property(contents, sizes, (content, size) => {
      const { lines } = layOutLabel({ ...content, title: 'Step 1234b', shortCode: '7K3M9QXD' }, size);
      expect([lines[0].text, lines.at(-1).text]).toEqual(['Step 1234b', '7K3M 9QXD']);
    }),
  );
});

test('a label without an entry has only its short code as text', () => {
  const { lines } = layOutLabel(
    { payload: createSampleLabel().payload, shortCode: '7K3M9QXD' },
    LABEL_SIZES.small,
  );
  expect(lines.map((line) => line.text)).toEqual(['7K3M 9QXD']);
});
