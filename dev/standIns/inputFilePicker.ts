import type { FilePicker } from '../../src/types/files';

function chooseFile(mimeTypes: string[]): Promise<File | undefined> {
  const input = document.createElement('input');
  input.type = 'file';
  input.accept = mimeTypes.join(',');
  return new Promise((resolve) => {
    input.onchange = input.oncancel = () => resolve(input.files?.[0]);
    input.click();
  });
}

export const inputFilePicker: FilePicker = {
  async pickFile(mimeTypes) {
    const file = await chooseFile(mimeTypes);
    if (!file) return null;
    return {
      name: file.name,
      byteCount: file.size,
      readBytes: async (offset, byteCount) =>
        new Uint8Array(await file.slice(offset, offset + byteCount).arrayBuffer()),
      close: async () => {},
    };
  },
};
