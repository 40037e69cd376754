import { createHash, randomBytes } from 'node:crypto';
import { hash, verify } from '@node-rs/argon2';

const TOKEN_BYTES = 32;
/** The algorithm is the library's default, argon2id. `memoryCost` is in KiB. */
const ARGON2_OPTIONS = { memoryCost: 19_456, timeCost: 2, parallelism: 1 };

export function createToken(): string {
  return randomBytes(TOKEN_BYTES).toString('base64url');
}

export function computeDigest(value: string): string {
  return createHash('sha256').update(value).digest('hex');
}

/** Normalizes `password`, since keyboards differ in how they encode accented letters. */
export function hashPassword(password: string): Promise<string> {
  return hash(password.normalize('NFKC'), ARGON2_OPTIONS);
}

/** Does the same work without a `passwordHash`, so that timing does not reveal an unknown address. */
export async function verifyPassword(password: string, passwordHash: string | undefined): Promise<boolean> {
  if (passwordHash) return verify(passwordHash, password.normalize('NFKC'));
  await hashPassword(password);
  return false;
}
