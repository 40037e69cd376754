import fc from 'fast-check';
import { createBase32Code } from '../../protocol/base32';
import { createLabelPayload, parseScannedCode, parseTypedCode } from '../../src/services/labels/labelCodes';
import { formatShortCode } from '../../src/services/labels/shortCodes';

const ID = '3f2b8c1e-9d4a-4e6b-8a7c-5d1e0f9b2c34';
const shortCodes = fc.uint8Array({ minLength: 8, maxLength: 8 }).map(createBase32Code);

fc.configureGlobal({ seed: 1 });

test('the payload is fixlog:entry/ and the id', () => {
  expect(createLabelPayload(ID)).toBe(`fixlog:entry/${ID}`);
});

test('a payload parses to its id, in either case and with surrounding whitespace', () => {
  fc.assert(
    fc.property(fc.uuid(), fc.boolean(), (id, isUpperCase) => {
      const payload = createLabelPayload(id);
      expect(parseScannedCode(` ${isUpperCase ? payload.toUpperCase() : payload}\n`)).toEqual({
        kind: 'id',
        id,
      });
    }),
  );
});

test('a QR code that holds a short code is accepted, grouped or not', () => {
  fc.assert(
    fc.property(shortCodes, fc.boolean(), (shortCode, isGrouped) => {
      expect(parseScannedCode(isGrouped ? formatShortCode(shortCode) : shortCode)).toEqual({
        kind: 'shortCode',
        shortCode,
      });
    }),
  );
});

test.each([
  '',
  ID,
  'fixlog:entry/',
  `fixlog:entry/${ID}/photos`,
  `fixlog:task/${ID}`,
  `https://example.com/fixlog:entry/${ID}`,
  'WIFI:S:Workshop;T:WPA;;',
  'WORKSHOP',
  '7K3M9QX',
])('the scanned text %j is foreign', (text) => {
  expect(parseScannedCode(text)).toBeNull();
});

test.each([
  ['7k3m-9qxd', '7K3M9QXD'],
  ['b2wn 4ote', 'B2WN40TE'],
])('typed %s means %s', (text, shortCode) => {
  expect(parseTypedCode(text)).toEqual({ kind: 'shortCode', shortCode });
});

test('typed input ignores case, spaces and hyphens, and reads O as 0 and I and L as 1', () => {
  const lookalikes = { '0': '0Oo', '1': '1IiLl' };
  const keystrokes = fc.array(fc.tuple(fc.nat(), fc.constantFrom('', ' ', '-', '–')), {
    minLength: 8,
    maxLength: 8,
  });
  fc.assert(
    fc.property(shortCodes, keystrokes, (shortCode, variants) => {
      const typed = variants.map(([variantIndex, separator], index) => {
        const spellings = lookalikes[shortCode[index]] ?? shortCode[index] + shortCode[index].toLowerCase();
        return spellings[variantIndex % spellings.length] + separator;
      });
      expect(parseTypedCode(typed.join(''))).toEqual({ kind: 'shortCode', shortCode });
    }),
  );
});

test('a payload with a character missing is foreign', () => {
  fc.assert(
    fc.property(fc.uuid(), fc.nat(48), (id, index) => {
      const payload = createLabelPayload(id);
      expect(parseScannedCode(payload.slice(0, index) + payload.slice(index + 1))).toBeNull();
    }),
  );
});
