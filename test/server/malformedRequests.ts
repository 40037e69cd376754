import { gzipSync } from 'node:zlib';
import { cloneDeep } from 'es-toolkit';
import { set } from 'es-toolkit/compat';
import fc from 'fast-check';
import { LIMITS } from '../../protocol/limits';

const NESTING_DEPTH = 50_000;
const JSON_HEADERS = { 'Content-Type': 'application/json' };
const GZIP_HEADERS = { ...JSON_HEADERS, 'Content-Encoding': 'gzip' };
const MULTIPART_HEADERS = { 'Content-Type': 'multipart/form-data; boundary=boundary' };

const DEEP_ARRAY = '['.repeat(NESTING_DEPTH) + ']'.repeat(NESTING_DEPTH);
const DEEP_OBJECT = `${'{"a":'.repeat(NESTING_DEPTH)}1${'}'.repeat(NESTING_DEPTH)}`;
const OVERSIZED_JSON = '{}'.padEnd(LIMITS.jsonBodyBytes + 1);

/** Bodies that every route receives, whatever the seed. */
export const EXTREME_BODIES = [
  { headers: {}, body: '' },
  { headers: JSON_HEADERS, body: DEEP_ARRAY },
  { headers: JSON_HEADERS, body: DEEP_OBJECT },
  { headers: JSON_HEADERS, body: OVERSIZED_JSON },
  { headers: GZIP_HEADERS, body: gzipSync(OVERSIZED_JSON) },
  { headers: GZIP_HEADERS, body: gzipSync('{}').subarray(0, -4) },
];

export const arbitraryBody = fc.record({
  headers: fc.constantFrom(
    JSON_HEADERS,
    GZIP_HEADERS,
    MULTIPART_HEADERS,
    { ...JSON_HEADERS, 'Content-Encoding': 'unknown' },
    { 'Content-Type': 'application/json; charset=unknown' },
    { 'Content-Type': 'multipart/form-data' },
    { 'Content-Type': ';' },
  ),
  body: fc.oneof(fc.uint8Array().map(Buffer.from), fc.json()),
});

const arbitraryJsonText = fc.oneof(
  fc.json({ maxDepth: 2, stringUnit: 'binary' }),
  fc.constantFrom(DEEP_ARRAY, DEEP_OBJECT, JSON.stringify('x'.repeat(100_000))),
  fc.constantFrom('null', '-1', '1e999', '9007199254740991', '{"__proto__":{}}', '{"toString":1}'),
  fc.constantFrom('""', '"a\\u0000b"', '"\\ud800"', '"constructor"', '"__proto__"', `"'{,}\\\\"`),
);

function listPaths(value): string[][] {
  if (typeof value !== 'object' || value === null) return [];
  return Object.entries(value).flatMap(([key, child]) => [
    [key],
    ...listPaths(child).map((path) => [key, ...path]),
  ]);
}

/** Replaces one value in `validBody`, at any depth. */
export function createJsonMutations(validBody: object) {
  return fc.tuple(fc.constantFrom(...listPaths(validBody)), arbitraryJsonText).map(([path, jsonText]) => ({
    headers: JSON_HEADERS,
    body: JSON.stringify(set(cloneDeep(validBody), path, 'MUTATION')).replace('"MUTATION"', () => jsonText),
  }));
}

/** Omits, repeats, reorders and truncates the parts of an upload, and adds invalid ones. */
export function createUploadMutations(id: string) {
  const formatPart = (disposition, value) =>
    `--boundary\r\nContent-Disposition: form-data; ${disposition}\r\n\r\n${value}\r\n`;
  const filePart = formatPart('name="file"; filename="photo.jpg"', '\xff\xd8\xff'.padEnd(200));
  const validParts = [formatPart('name="attachmentId"', id), formatPart('name="entryId"', id), filePart];
  const extraParts = [
    ...validParts,
    formatPart('name="file"', 'text'),
    formatPart('name="other"; filename="../photo.jpg"', 'text'),
    formatPart(`name="a${'[a]'.repeat(1000)}"`, 'text'),
    formatPart('name="a[4000000000]"', 'text'),
    formatPart('name="note"', 'x'.repeat(100_000)),
    formatPart('', 'text'),
  ];
  return fc
    .tuple(
      fc.shuffledSubarray(validParts, { minLength: 2 }),
      fc.subarray(extraParts, { maxLength: 1 }),
      fc.option(fc.nat(600), { nil: undefined, freq: 2 }),
    )
    .map(([parts, extras, length]) => ({
      headers: MULTIPART_HEADERS,
      body: Buffer.from([...parts, ...extras, '--boundary--\r\n'].join('').slice(0, length), 'latin1'),
    }));
}
