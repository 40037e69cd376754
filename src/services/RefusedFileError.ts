/** A file cannot be imported or written. `message` is translated and names the cause. */
export class RefusedFileError extends Error {
  override name = 'RefusedFileError';
}
