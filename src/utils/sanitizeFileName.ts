// Path and URI delimiters, the characters that Windows reserves, and control and direction characters.
const RESERVED_CHARACTERS = /[\\/:*?"<>|#%^[\]\p{Cc}\u202a-\u202e\u2066-\u2069]/gu;
// File systems allow 255 bytes, and a code point takes up to four.
const MAX_STEM_CODE_POINTS = 60;

/** Makes a name that holds user text safe on every file system. It keeps the extension. */
export function sanitizeFileName(fileName: string): string {
  const safeName = fileName.replace(RESERVED_CHARACTERS, '-');
  const extension = /\.\w{1,8}$/.exec(safeName)?.[0] ?? '';
  const stem = safeName.slice(0, safeName.length - extension.length);
  return [...stem].slice(0, MAX_STEM_CODE_POINTS).join('') + extension;
}
