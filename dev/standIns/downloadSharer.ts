import type { FileSharer } from '../../src/types/device';
import { sanitizeFileName } from '../../src/utils/sanitizeFileName';

export const downloadSharer: FileSharer = {
  async shareFile({ uri, fileName }) {
    const link = document.createElement('a');
    link.href = uri;
    link.download = sanitizeFileName(fileName);
    link.click();
  },
};
