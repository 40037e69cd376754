import type { PickedFile } from '../../types/files';

// fflate's streaming reader ends a file at the first bytes that look like a zip signature, which photos
// contain by chance. Reading the central directory gives exact bounds. Offsets are those of the zip format.

const END_RECORD = { signature: 0x06054b50, length: 22 };
const ZIP64_LOCATOR = { signature: 0x07064b50, length: 20 };
const ZIP64_END_RECORD = { signature: 0x06064b50, length: 56 };
const DIRECTORY_HEADER = { signature: 0x02014b50, length: 46 };
const LOCAL_HEADER = { signature: 0x04034b50, length: 30 };

const MAX_COMMENT_LENGTH = 0xffff;
const MAX_DIRECTORY_BYTES = 64 * 1024 * 1024;
const ZIP64_EXTRA_FIELD_ID = 1;
const ZIP64_PLACEHOLDER = 0xffffffff;

export class DamagedFileError extends Error {
  override name = 'DamagedFileError';
}

export interface ZipEntry {
  compressionMethod: number;
  crc: number;
  byteCount: number;
  compressedByteCount: number;
  headerOffset: number;
}

export function assertIntact(condition: unknown, message: string): asserts condition {
  if (!condition) throw new DamagedFileError(message);
}

function readRange(file: PickedFile, offset: number, byteCount: number): Promise<Uint8Array> {
  assertIntact(
    offset + byteCount <= file.byteCount,
    `${byteCount} bytes at offset ${offset} exceed the file`,
  );
  return file.readBytes(offset, byteCount);
}

async function readView(file: PickedFile, offset: number, byteCount: number): Promise<DataView> {
  const bytes = await readRange(file, offset, byteCount);
  return new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
}

function sliceView(view: DataView, offset: number, byteCount: number): DataView {
  assertIntact(
    offset + byteCount <= view.byteLength,
    `${byteCount} bytes at offset ${offset} exceed the record`,
  );
  return new DataView(view.buffer, view.byteOffset + offset, byteCount);
}

function getUint64(view: DataView, offset: number): number {
  const field = sliceView(view, offset, 8);
  return field.getUint32(0, true) + field.getUint32(4, true) * 2 ** 32;
}

function hasRecord(view: DataView, offset: number, { signature, length }: typeof END_RECORD): boolean {
  return offset >= 0 && offset + length <= view.byteLength && view.getUint32(offset, true) === signature;
}

async function locateDirectory(file: PickedFile): Promise<{ byteCount: number; offset: number }> {
  const tailLength = Math.min(file.byteCount, ZIP64_LOCATOR.length + END_RECORD.length + MAX_COMMENT_LENGTH);
  const tail = await readView(file, file.byteCount - tailLength, tailLength);
  let endOffset = tailLength - END_RECORD.length;
  while (endOffset >= 0 && !hasRecord(tail, endOffset, END_RECORD)) endOffset -= 1;
  assertIntact(endOffset >= 0, 'The end of central directory record is missing');

  const locatorOffset = endOffset - ZIP64_LOCATOR.length;
  if (!hasRecord(tail, locatorOffset, ZIP64_LOCATOR)) {
    return { byteCount: tail.getUint32(endOffset + 12, true), offset: tail.getUint32(endOffset + 16, true) };
  }
  const endRecord = await readView(file, getUint64(tail, locatorOffset + 8), ZIP64_END_RECORD.length);
  assertIntact(hasRecord(endRecord, 0, ZIP64_END_RECORD), 'The ZIP64 end record is missing');
  return { byteCount: getUint64(endRecord, 40), offset: getUint64(endRecord, 48) };
}

function findZip64Field(extraFields: DataView): DataView | null {
  for (let offset = 0; offset + 4 <= extraFields.byteLength;) {
    const field = sliceView(extraFields, offset + 4, extraFields.getUint16(offset + 2, true));
    if (extraFields.getUint16(offset, true) === ZIP64_EXTRA_FIELD_ID) return field;
    offset += 4 + field.byteLength;
  }
  return null;
}

function parseEntry(header: DataView, extraFields: DataView): ZipEntry {
  const entry: ZipEntry = {
    compressionMethod: header.getUint16(10, true),
    crc: header.getInt32(16, true),
    compressedByteCount: header.getUint32(20, true),
    byteCount: header.getUint32(24, true),
    headerOffset: header.getUint32(42, true),
  };
  const zip64Field = findZip64Field(extraFields);
  if (!zip64Field) return entry;

  const zip64Names = ['byteCount', 'compressedByteCount', 'headerOffset'] as const;
  const overflowedNames = zip64Names.filter((name) => entry[name] === ZIP64_PLACEHOLDER);
  for (const [index, name] of overflowedNames.entries()) entry[name] = getUint64(zip64Field, index * 8);
  return entry;
}

export async function hasZipSignature(file: PickedFile): Promise<boolean> {
  return hasRecord(await readView(file, 0, Math.min(file.byteCount, LOCAL_HEADER.length)), 0, LOCAL_HEADER);
}

/** Returns the entries by path. The paths are for look-up only, and must never reach the file system. */
export async function readZipDirectory(file: PickedFile): Promise<Map<string, ZipEntry>> {
  const location = await locateDirectory(file);
  assertIntact(location.byteCount <= MAX_DIRECTORY_BYTES, `The directory has ${location.byteCount} bytes`);
  const directory = await readView(file, location.offset, location.byteCount);
  const entryByPath = new Map<string, ZipEntry>();

  for (let offset = 0; offset < directory.byteLength;) {
    assertIntact(hasRecord(directory, offset, DIRECTORY_HEADER), `No directory header at offset ${offset}`);
    const header = sliceView(directory, offset, DIRECTORY_HEADER.length);
    offset += header.byteLength;
    const path = sliceView(directory, offset, header.getUint16(28, true));
    offset += path.byteLength;
    const extraFields = sliceView(directory, offset, header.getUint16(30, true));
    const commentLength = header.getUint16(32, true);
    offset += extraFields.byteLength + commentLength;
    entryByPath.set(new TextDecoder().decode(path), parseEntry(header, extraFields));
  }
  return entryByPath;
}

export async function readCompressedBytes(file: PickedFile, entry: ZipEntry): Promise<Uint8Array> {
  const header = await readView(file, entry.headerOffset, LOCAL_HEADER.length);
  assertIntact(hasRecord(header, 0, LOCAL_HEADER), `No local header at offset ${entry.headerOffset}`);
  const headerLength = LOCAL_HEADER.length + header.getUint16(26, true) + header.getUint16(28, true);
  return readRange(file, entry.headerOffset + headerLength, entry.compressedByteCount);
}
