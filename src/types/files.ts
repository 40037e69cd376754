export type WriteChunk = (bytes: Uint8Array) => Promise<void>;

export interface TemporaryFileStore {
  /**
   * Writes the chunks that `writeContent` supplies to a new file, and returns its URI for `FileSharer`.
   * If `writeContent` rejects, the partial file is deleted. A complete file is deleted once it is stale.
   */
  writeFile(fileName: string, writeContent: (writeChunk: WriteChunk) => Promise<void>): Promise<string>;
  /** Returns the content of a temporary file, such as a resized image, and deletes the file. */
  takeBase64(uri: string): Promise<string>;
}

export interface PickedFile {
  name: string;
  byteCount: number;
  /** Returns fewer than `byteCount` bytes only at the end of the file. */
  readBytes(offset: number, byteCount: number): Promise<Uint8Array>;
  /** Deletes the app's copy. The user's file is never changed. */
  close(): Promise<void>;
}

export interface FilePicker {
  /** Opens the system file picker. Resolves to `null` if the user cancels. */
  pickFile(mimeTypes: string[]): Promise<PickedFile | null>;
}
