import { and, eq, gt, isNull, or } from 'drizzle-orm';
import type { AuthSession } from '../../../protocol/auth';
import type { Clock, ServerContext } from '../context';
import type { Transaction } from '../db/connection';
import { ApiError } from '../http/ApiError';
import { signIns, users } from './schema';
import { computeDigest, createToken } from './secrets';

const ACCESS_TOKEN_LIFETIME_MS = 15 * 60_000;
const REFRESH_TOKEN_LIFETIME_MS = 180 * 24 * 60 * 60_000;

type UserRow = Pick<typeof users.$inferSelect, 'id' | 'email' | 'createdAt'>;

export async function createSignIn(tx: Transaction, clock: Clock, user: UserRow): Promise<AuthSession> {
  const { tokens, columns } = issueTokens(clock);
  await tx.insert(signIns).values({ userId: user.id, ...columns });
  return { user: formatUser(user), ...tokens };
}

/**
 * The presented token becomes, or stays, the previous one. A device whose reply was lost can
 * therefore present it again, which invalidates the tokens in the lost reply.
 */
export async function refreshSignIn(
  { db, clock }: ServerContext,
  refreshToken: string,
): Promise<AuthSession> {
  const { tokens, columns } = issueTokens(clock);
  const hasToken = matchRefreshToken(refreshToken);
  const [user] = await db
    .update(signIns)
    .set({ ...columns, previousRefreshTokenHash: computeDigest(refreshToken) })
    .from(users)
    .where(and(hasToken, eq(users.id, signIns.userId), gt(signIns.refreshExpiresAt, new Date(clock.now()))))
    .returning({ id: users.id, email: users.email, createdAt: users.createdAt });
  if (user) return { user: formatUser(user), ...tokens };

  const isAccountDeleted = (await db.$count(signIns, and(hasToken, isNull(signIns.userId)))) > 0;
  throw new ApiError(isAccountDeleted ? 'account_deleted' : 'unauthorized');
}

export async function endSignIn({ db }: ServerContext, refreshToken: string): Promise<void> {
  await db.delete(signIns).where(matchRefreshToken(refreshToken));
}

function matchRefreshToken(refreshToken: string) {
  const tokenHash = computeDigest(refreshToken);
  return or(eq(signIns.refreshTokenHash, tokenHash), eq(signIns.previousRefreshTokenHash, tokenHash));
}

function issueTokens(clock: Clock) {
  const tokens = { accessToken: createToken(), refreshToken: createToken() };
  const columns = {
    accessTokenHash: computeDigest(tokens.accessToken),
    accessExpiresAt: new Date(clock.now() + ACCESS_TOKEN_LIFETIME_MS),
    refreshTokenHash: computeDigest(tokens.refreshToken),
    refreshExpiresAt: new Date(clock.now() + REFRESH_TOKEN_LIFETIME_MS),
  };
  return { tokens, columns };
}

function formatUser({ id, email, createdAt }: UserRow): AuthSession['user'] {
  return { id, email, createdAt: createdAt.toISOString() };
}
