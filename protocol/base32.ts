/** Crockford's base32, which omits I, L, O and U. */
const ALPHABET = '0123456789ABCDEFGHJKMNPQRSTVWXYZ';

/** Maps each random byte to one character. 256 is a multiple of 32, so the result is unbiased. */
export function createBase32Code(randomBytes: Uint8Array): string {
  return Array.from(randomBytes, (byte) => ALPHABET.charAt(byte % ALPHABET.length)).join('');
}

/** Normalizes typed input: ignores case, whitespace and hyphens, and maps O to 0 and I and L to 1. */
export function normalizeBase32Code(input: string): string {
  return input
    .normalize('NFKD')
    .toUpperCase()
    .replace(/[\s\u2010-\u2015-]|\u0307/g, '')
    .replace(/O/g, '0')
    .replace(/[IL]/g, '1');
}

export function createBase32Pattern(length: number): RegExp {
  return new RegExp(`^[${ALPHABET}]{${length}}$`);
}
