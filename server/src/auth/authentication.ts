import { eq, sql } from 'drizzle-orm';
import type { RequestHandler, Response } from 'express';
import type { ServerContext } from '../context';
import { ApiError } from '../http/ApiError';
import { signIns } from './schema';
import { computeDigest } from './secrets';

/** Returns middleware that requires a valid bearer token. Later handlers call `getUserId`. */
export function createAuthenticator({ db, clock }: ServerContext): RequestHandler {
  const signInQuery = db
    .select({ userId: signIns.userId, expiresAt: signIns.accessExpiresAt })
    .from(signIns)
    .where(eq(signIns.accessTokenHash, sql.placeholder('tokenHash')))
    .prepare('find_sign_in');

  return async (request, response, next) => {
    const token = request.headers.authorization?.match(/^Bearer (\S+)$/i)?.[1];
    const [signIn] = token ? await signInQuery.execute({ tokenHash: computeDigest(token) }) : [];
    if (signIn?.userId === null) throw new ApiError('account_deleted');
    if (!signIn || signIn.expiresAt.getTime() <= clock.now()) {
      throw new ApiError('unauthorized', undefined, { 'WWW-Authenticate': 'Bearer' });
    }
    response.locals.userId = signIn.userId;
    next();
  };
}

export function getUserId(response: Response): string {
  const { userId } = response.locals;
  if (typeof userId !== 'string') throw new Error('The route is not mounted behind the authenticator');
  return userId;
}
