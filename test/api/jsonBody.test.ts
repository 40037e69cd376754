import { Readable } from 'node:stream';
import { json } from 'node:stream/consumers';
import { createGunzip, gunzipSync } from 'node:zlib';
import { range } from 'es-toolkit';
import fc from 'fast-check';
import { prepareJsonBody } from '../../src/services/api/jsonBody';

function decodeBody({ headers, body }: any) {
  return JSON.parse(headers['Content-Encoding'] === 'gzip' ? gunzipSync(body).toString() : body);
}

test('a prepared body decodes to its head and the tail of each completion', () => {
  const text = fc.string({ unit: 'binary' });
  const property = fc.property(text, fc.nat(2000), fc.array(text), (note, repeatCount, cursors) => {
    const head = { changes: [{ note: note.repeat(repeatCount) }] };
    const completeBody = prepareJsonBody(head);
    for (const cursor of [null, ...cursors])
      expect(decodeBody(completeBody({ cursor }))).toEqual({ ...head, cursor });
  });
  fc.assert(property, { seed: 1, numRuns: 50 });
});

test('a compressed body inflates wherever the network splits it', async () => {
  const head = { changes: ['泵盖'.repeat(3000)] };
  const body = prepareJsonBody(head)({ cursor: '1.1.token' }).body as Uint8Array;

  for (const offset of range(1, body.length)) {
    const chunks = Readable.from([body.subarray(0, offset), body.subarray(offset)]);
    expect(await json(chunks.pipe(createGunzip()))).toEqual({ ...head, cursor: '1.1.token' });
  }
});
