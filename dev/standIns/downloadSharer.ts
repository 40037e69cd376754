import type { FileSharer } from '../../src/types/device';

export const downloadSharer: FileSharer = {
  async shareFile({ uri, fileName }) {
    const link = document.createElement('a');
    link.href = uri;
    link.download = fileName;
    link.click();
  },
};
