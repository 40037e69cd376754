import { Zip, ZipDeflate, ZipPassThrough } from 'fflate';
import type { WriteChunk } from '../../types/files';

export type ZipWriter = ReturnType<typeof createZipWriter>;

/** Holds one file in memory at a time. Past 4 GB or 65,535 files, fflate writes ZIP64. */
export function createZipWriter(writeChunk: WriteChunk) {
  const chunks: Uint8Array[] = [];
  let failure: Error | null = null;
  let byteCount = 0;
  const zip = new Zip((error, chunk) => {
    if (error) failure = error;
    else chunks.push(chunk);
  });

  async function flushChunks(): Promise<void> {
    if (failure) throw failure;
    for (const chunk of chunks.splice(0)) {
      await writeChunk(chunk);
      byteCount += chunk.length;
    }
  }

  function addFile(file: ZipDeflate | ZipPassThrough, bytes: Uint8Array): Promise<void> {
    zip.add(file);
    file.push(bytes, true);
    return flushChunks();
  }

  return {
    addCompressed: (path: string, bytes: Uint8Array) => addFile(new ZipDeflate(path), bytes),
    addUncompressed: (path: string, bytes: Uint8Array) => addFile(new ZipPassThrough(path), bytes),

    /** Writes the central directory and returns the size of the archive. */
    async finish(): Promise<number> {
      zip.end();
      await flushChunks();
      return byteCount;
    },
  };
}
