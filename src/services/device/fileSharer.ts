import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import type { FileSharer } from '../../types/device';
import { allocateTemporaryFile, isTemporaryFile } from './temporaryFileStore';

/** On iOS, react-native-view-shot returns a path without a scheme. */
function convertToFileUri(uriOrPath: string): string {
  return uriOrPath.startsWith('/') ? `file://${uriOrPath}` : uriOrPath;
}

async function createNamedCopy(uri: string, fileName: string): Promise<string> {
  const copy = allocateTemporaryFile(fileName);
  await new File(convertToFileUri(uri)).copy(copy);
  return copy.uri;
}

export const fileSharer: FileSharer = {
  async shareFile({ uri, fileName, mimeType }) {
    // The recipient sees the file's name on disk, which `temporaryFileStore` has already set.
    const namedUri = isTemporaryFile(uri) ? uri : await createNamedCopy(uri, fileName);
    await shareAsync(namedUri, { mimeType });
  },
};
