import { getDocumentAsync } from 'expo-document-picker';
import { File, FileMode } from 'expo-file-system';
import { Platform } from 'react-native';
import type { FilePicker, PickedFile } from '../../types/files';
import { allocateTemporaryFile } from './temporaryFileStore';

function openCopy(copy: File, name: string): PickedFile {
  const handle = copy.open(FileMode.ReadOnly);
  return {
    name,
    byteCount: copy.size,
    async readBytes(offset, byteCount) {
      handle.offset = offset;
      return handle.readBytes(byteCount);
    },
    async close() {
      handle.close();
      if (copy.exists) copy.parentDirectory.delete();
    },
  };
}

export const filePicker: FilePicker = {
  async pickFile(mimeTypes) {
    // The picker makes its own copy on the main thread, where a large file would freeze the app.
    const { assets } = await getDocumentAsync({ type: mimeTypes, copyToCacheDirectory: false });
    const asset = assets?.[0];
    if (!asset) return null;

    const copy = allocateTemporaryFile('picked');
    try {
      // iOS returns a copy that the app owns. Android returns the original, which may not be seekable.
      const source = new File(asset.uri);
      await (Platform.OS === 'ios' ? source.move(copy) : source.copy(copy));
      return openCopy(copy, asset.name);
    } catch (error) {
      copy.parentDirectory.delete();
      throw error;
    }
  },
};
