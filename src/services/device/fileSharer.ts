import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import type { FileSharer } from '../../types/device';

const RESERVED_FILE_NAME_CHARACTERS = /[\\/:*?"<>|#%^[\]\n]/g;

/** On iOS, react-native-view-shot returns a path without a scheme. */
function convertToFileUri(uriOrPath: string): string {
  return uriOrPath.startsWith('/') ? `file://${uriOrPath}` : uriOrPath;
}

export const fileSharer: FileSharer = {
  async shareFile({ uri, fileName, mimeType }) {
    // The recipient sees the file's name on disk, and may read the file after the sheet has closed.
    // The copy therefore stays in the cache directory, which the operating system purges.
    const directory = new Directory(Paths.cache, 'shared');
    directory.create({ idempotent: true });
    const namedFile = new File(directory, fileName.replace(RESERVED_FILE_NAME_CHARACTERS, '-'));
    await new File(convertToFileUri(uri)).copy(namedFile, { overwrite: true });
    await shareAsync(namedFile.uri, { mimeType });
  },
};
