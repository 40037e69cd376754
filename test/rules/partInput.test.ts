import fc from 'fast-check';
import { LIMITS } from '../../protocol/limits';
import { TORQUE_UNITS } from '../../protocol/records/partValues';
import { formatFieldError, translateIssue } from '../../src/i18n/validationMessages';
import { createDraftPart, draftPartSchema, toDraftPart } from '../../src/services/parts/draftParts';
import { parseDecimal } from '../../src/utils/parseDecimal';

const OPTIONS = { seed: 1, numRuns: 500 };
const LOCALES = ['en-US', 'de-DE', 'de-CH', 'fr-FR', 'pl-PL', 'tr-TR', 'es-ES'];

describe('parseDecimal', () => {
  test.each([
    ['24,5', 24.5],
    [' 24.5 ', 24.5],
    [',5', 0.5],
    ['24,', 24],
    ['0,125', 0.125],
    ['1 250', 1250],
    ['1.250,5', 1250.5],
    ['２４．５', 24.5],
  ])('reads "%s" as %d', (text, value) => {
    expect(parseDecimal(text)).toEqual({ value });
  });

  test.each(['1,250', '1.250', '24,000'])('reports "%s" as ambiguous', (text) => {
    expect(parseDecimal(text)).toEqual({ error: 'ambiguous' });
  });

  test.each(['', ',', 'tight', '-5', '20-25', '1e3', '0x10', '1,2,3', '2 4'])(
    'reports "%s" as unreadable',
    (text) => {
      expect(parseDecimal(text)).toEqual({ error: 'unreadable' });
    },
  );

  test.each(LOCALES)('never misreads a number formatted for %s', (locale) => {
    const { format } = new Intl.NumberFormat(locale);
    const property = fc.property(fc.nat(99_999_999), fc.constantFrom(1, 10, 100, 1000), (digits, divisor) => {
      const value = digits / divisor;
      expect([{ value }, { error: 'ambiguous' }]).toContainEqual(parseDecimal(format(value)));
    });
    fc.assert(property, OPTIONS);
  });

  test('reads any number with two decimals, after a point or a comma', () => {
    const property = fc.property(fc.nat(9_999_999), fc.constantFrom('.', ','), (hundredths, separator) => {
      const value = hundredths / 100;
      expect(parseDecimal(value.toFixed(2).replace('.', separator))).toEqual({ value });
    });
    fc.assert(property, OPTIONS);
  });
});

describe('draftPartSchema', () => {
  test('parses every saved part back to its values', () => {
    const thousandths = fc.oneof(
      fc.integer({ min: 1, max: 5000 }),
      fc.integer({ min: 1, max: LIMITS.torqueValue * 1000 }),
    );
    const torque = fc.record({
      value: thousandths.map((value) => value / 1000),
      unit: fc.constantFrom(...TORQUE_UNITS),
    });
    const values = fc.record({
      count: fc.integer({ min: 1, max: LIMITS.partCount }),
      torque: fc.option(torque),
    });
    const property = fc.property(values, (partValues) => {
      const part = { id: 'part', name: 'M8 bolt', ...partValues };
      expect(draftPartSchema.parse(toDraftPart(part))).toEqual(part);
    });
    fc.assert(property, OPTIONS);
  });

  test.each([
    ['name', ' ', 'name is required'],
    ['count', '', 'count is required'],
    ['count', '0', 'count must be at least 1'],
    ['count', '2,5', 'count must be a whole number'],
    ['count', '10000', 'count can be at most 9,999'],
    ['torque', 'tight', 'torque must be a number'],
    ['torque', '0', 'torque must be more than 0'],
    ['torque', '0,1234', 'torque can have at most 3 decimals'],
    ['torque', '100000', 'torque can be at most 99,999'],
  ])('refuses %s "%s"', (field, text, expected) => {
    const part = { ...createDraftPart('part'), name: 'M8 bolt', [field]: text };
    const { error } = draftPartSchema.safeParse(part, { error: translateIssue });
    expect(error?.issues.map(({ message, path }) => formatFieldError(message, path.join()))).toEqual([
      expected,
    ]);
  });
});
