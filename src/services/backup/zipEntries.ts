import { attempt, noop } from 'es-toolkit';
import { Inflate, ZipPassThrough } from 'fflate';
import type { PickedFile } from '../../types/files';
import { assertIntact, readCompressedBytes, type ZipEntry } from './zipDirectory';

const DEFLATE_METHOD = 8;
// Deflate expands at most 1,032 times, so a false size is noticed within 17 MB.
const INFLATE_CHUNK_BYTES = 16 * 1024;

/** Throws if `compressedBytes` is not valid, or expands beyond `maxByteCount`. */
function inflateBytes(compressedBytes: Uint8Array, maxByteCount: number): Uint8Array {
  const bytes = new Uint8Array(maxByteCount);
  let byteCount = 0;
  const inflater = new Inflate((chunk) => {
    bytes.set(chunk, byteCount);
    byteCount += chunk.length;
  });
  for (let offset = 0; offset < compressedBytes.length; offset += INFLATE_CHUNK_BYTES) {
    const endOffset = offset + INFLATE_CHUNK_BYTES;
    inflater.push(compressedBytes.subarray(offset, endOffset), endOffset >= compressedBytes.length);
  }
  return bytes.subarray(0, byteCount);
}

/** fflate offers its CRC-32 only through a zip stream. */
function computeCrc(bytes: Uint8Array): number {
  const stream = new ZipPassThrough('');
  stream.ondata = noop;
  stream.push(bytes, true);
  return stream.crc;
}

/** Returns the entry's content, checked against its size and CRC. */
export async function readZipEntry(
  file: PickedFile,
  entry: ZipEntry,
  maxByteCount: number,
): Promise<Uint8Array> {
  const { byteCount, compressedByteCount, headerOffset } = entry;
  assertIntact(
    Math.max(byteCount, compressedByteCount) <= maxByteCount,
    `The entry at offset ${headerOffset} exceeds ${maxByteCount} bytes`,
  );
  const storedBytes = await readCompressedBytes(file, entry);
  const [, bytes] = attempt(() =>
    entry.compressionMethod === DEFLATE_METHOD ? inflateBytes(storedBytes, byteCount) : storedBytes,
  );
  assertIntact(
    bytes?.length === byteCount && computeCrc(bytes) === entry.crc,
    `The entry at offset ${headerOffset} does not match its size or CRC`,
  );
  return bytes;
}
