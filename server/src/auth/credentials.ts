import { and, eq } from 'drizzle-orm';
import type { AuthSession, Credentials } from '../../../protocol/auth';
import type { ServerContext } from '../context';
import { runInTransaction } from '../db/connection';
import { ApiError } from '../http/ApiError';
import { users } from './schema';
import { hashPassword, verifyPassword } from './secrets';
import { createSignIn } from './signIns';

export async function registerUser(
  { db, clock }: ServerContext,
  { email, password }: Credentials,
): Promise<AuthSession> {
  const passwordHash = await hashPassword(password);
  return runInTransaction(db, async (tx) => {
    const [user] = await tx
      .insert(users)
      .values({ email, passwordHash, createdAt: new Date(clock.now()) })
      .onConflictDoNothing({ target: users.email })
      .returning();
    if (!user) throw new ApiError('email_taken');
    return createSignIn(tx, clock, user);
  });
}

export async function logInUser(
  { db, clock }: ServerContext,
  { email, password }: Credentials,
): Promise<AuthSession> {
  const [user] = await db.select().from(users).where(eq(users.email, email));
  const isPasswordValid = await verifyPassword(password, user?.passwordHash);
  if (!user || !isPasswordValid) throw new ApiError('invalid_credentials');

  return runInTransaction(db, async (tx) => {
    // A password reset or an account deletion may have committed during the verification.
    const [unchangedUser] = await tx
      .select()
      .from(users)
      .where(and(eq(users.id, user.id), eq(users.passwordHash, user.passwordHash)))
      .for('share');
    if (!unchangedUser) throw new ApiError('invalid_credentials');
    return createSignIn(tx, clock, unchangedUser);
  });
}
