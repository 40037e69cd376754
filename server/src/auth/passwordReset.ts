import { randomBytes } from 'node:crypto';
import { and, eq, gt } from 'drizzle-orm';
import { RESET_CODE_LENGTH, type ResetConfirmation } from '../../../protocol/auth';
import { createBase32Code } from '../../../protocol/base32';
import type { Language } from '../../../protocol/languages';
import type { ServerContext } from '../context';
import { runInTransaction } from '../db/connection';
import { ApiError } from '../http/ApiError';
import { composeResetMail } from './resetMail';
import { resetCodes, signIns, users } from './schema';
import { computeDigest, hashPassword } from './secrets';

const RESET_CODE_LIFETIME_MINUTES = 15;

/** Replaces the account's earlier code. Does nothing for an unknown `email`. */
export async function sendResetCode(
  { db, clock, mailer }: ServerContext,
  email: string,
  language: Language,
): Promise<void> {
  const [user] = await db.select({ id: users.id }).from(users).where(eq(users.email, email));
  if (!user) return;

  const code = createBase32Code(randomBytes(RESET_CODE_LENGTH));
  const columns = {
    codeHash: hashResetCode(email, code),
    expiresAt: new Date(clock.now() + RESET_CODE_LIFETIME_MINUTES * 60_000),
  };
  await db
    .insert(resetCodes)
    .values({ userId: user.id, ...columns })
    .onConflictDoUpdate({ target: resetCodes.userId, set: columns });
  await mailer.send(
    composeResetMail({ email, code, language, lifetimeMinutes: RESET_CODE_LIFETIME_MINUTES }),
  );
}

/** Consumes the code, sets the password and ends every sign-in of the account. */
export async function resetPassword(
  { db, clock }: ServerContext,
  { email, code, password }: ResetConfirmation,
): Promise<void> {
  const passwordHash = await hashPassword(password);
  const isUnexpired = gt(resetCodes.expiresAt, new Date(clock.now()));
  await runInTransaction(db, async (tx) => {
    const [resetCode] = await tx
      .delete(resetCodes)
      .where(and(eq(resetCodes.codeHash, hashResetCode(email, code)), isUnexpired))
      .returning();
    if (!resetCode) throw new ApiError('invalid_reset_code');
    await tx.update(users).set({ passwordHash }).where(eq(users.id, resetCode.userId));
    await tx.delete(signIns).where(eq(signIns.userId, resetCode.userId));
  });
}

/** Includes `email`, so that a code is valid for one account only. */
function hashResetCode(email: string, code: string): string {
  return computeDigest(`${email}:${code}`);
}
