import type { TemporaryFileStore } from '../../src/types/files';

export const blobTemporaryFileStore: TemporaryFileStore = {
  async writeFile(_fileName, writeContent) {
    const chunks: Blob[] = [];
    await writeContent(async (bytes) => void chunks.push(new Blob([new Uint8Array(bytes)])));
    return URL.createObjectURL(new Blob(chunks));
  },

  async takeBase64(uri) {
    const bytes = new Uint8Array(await (await fetch(uri)).arrayBuffer());
    URL.revokeObjectURL(uri);
    return btoa(Array.from(bytes, (byte) => String.fromCharCode(byte)).join(''));
  },
};
