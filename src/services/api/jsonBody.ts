import { gzipSync, strToU8 } from 'fflate';
import type { RequestContent } from './httpClient';

/** A shorter body fits in a few packets, so compressing it saves no time. */
const MIN_COMPRESSED_LENGTH = 4096;
const JSON_HEADERS = { 'Content-Type': 'application/json' };
const GZIP_HEADERS = { ...JSON_HEADERS, 'Content-Encoding': 'gzip' };

/** Completes a prepared body with its remaining properties, of which there must be at least one. */
export type PreparedBody = (tail: object) => RequestContent;

function compressText(text: string): Uint8Array<ArrayBuffer> {
  // The fastest level and a small hash table, because compression blocks the JavaScript thread.
  return gzipSync(strToU8(text), { level: 1, mem: 4 });
}

export function encodeJson(value: unknown): RequestContent {
  const json = JSON.stringify(value);
  if (json.length < MIN_COMPRESSED_LENGTH) return { headers: JSON_HEADERS, body: json };
  return { headers: GZIP_HEADERS, body: compressText(json) };
}

/** Encodes and compresses the large properties of a JSON object before its other properties are known. */
export function prepareJsonBody(head: object): PreparedBody {
  const headText = `${JSON.stringify(head).slice(0, -1)},`;
  const headBytes = headText.length < MIN_COMPRESSED_LENGTH ? null : compressText(headText);

  return (tail) => {
    const tailText = JSON.stringify(tail).slice(1);
    if (!headBytes) return { headers: JSON_HEADERS, body: headText + tailText };

    // A gzip stream is a series of members (RFC 1952), which inflate to their concatenation.
    const tailBytes = compressText(tailText);
    const body = new Uint8Array(headBytes.length + tailBytes.length);
    body.set(headBytes);
    body.set(tailBytes, headBytes.length);
    return { headers: GZIP_HEADERS, body };
  };
}
