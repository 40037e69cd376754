import type { TemporaryFileStore } from '../../src/types/files';

export const blobTemporaryFileStore: TemporaryFileStore = {
  async writeFile(_fileName, writeContent) {
    const chunks: Blob[] = [];
    await writeContent(async (bytes) => void chunks.push(new Blob([new Uint8Array(bytes)])));
    return URL.createObjectURL(new Blob(chunks));
  },
};
