import { getTableName, like } from 'drizzle-orm';
import ipaddr from 'ipaddr.js';
import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';
import { computeDigest } from '../auth/secrets';
import type { Database, Transaction } from '../db/connection';
import { ApiError } from '../http/ApiError';
import { rateLimits } from './schema';

const WINDOW_SECONDS = 15 * 60;
const IPV6_PREFIX_BYTES = 8;

/**
 * An attempt that one scope refuses is not counted in the later ones. A single IP address thus
 * cannot exhaust an account's limit, nor a single account the limit of a shared IP address.
 */
const SCOPES = ['emailAndIp', 'ip', 'email'] as const;
type Scope = (typeof SCOPES)[number];

export interface RateLimiter {
  /** Counts atomically, before the attempt is evaluated. Throws `rate_limited` past a limit. */
  consumeAttempt(email: string, ip: string | undefined): Promise<void>;
  refundAttempt(email: string, ip: string | undefined): Promise<void>;
}

/** `maxAttempts` holds the number of attempts that each scope allows in `WINDOW_SECONDS`. */
export function createRateLimiter(
  db: Database,
  action: string,
  maxAttempts: Partial<Record<Scope, number>>,
): RateLimiter {
  const counters = SCOPES.filter((scope) => scope in maxAttempts).map((scope) => ({
    scope,
    limiter: new RateLimiterPostgres({
      storeClient: db.$client,
      storeType: 'pool',
      tableName: getTableName(rateLimits),
      tableCreated: true,
      clearExpiredByTimeout: false,
      keyPrefix: action,
      points: maxAttempts[scope] ?? 0,
      duration: WINDOW_SECONDS,
    }),
  }));

  return {
    async consumeAttempt(email, ip) {
      const keys = createKeys(email, ip);
      try {
        for (const { scope, limiter } of counters) await limiter.consume(keys[scope]);
      } catch (error) {
        throw error instanceof RateLimiterRes ? createRateLimitError(error.msBeforeNext) : error;
      }
    },
    async refundAttempt(email, ip) {
      const keys = createKeys(email, ip);
      await Promise.all(counters.map(({ scope, limiter }) => limiter.reward(keys[scope])));
    },
  };
}

/** Deletes every counter whose key is derived from `email`. */
export async function clearRateLimits(db: Database | Transaction, email: string): Promise<void> {
  await db.delete(rateLimits).where(like(rateLimits.key, `%:${computeDigest(email)}%`));
}

function createKeys(email: string, ip = ''): Record<Scope, string> {
  const emailKey = computeDigest(email);
  const ipKey = computeDigest(getNetworkPrefix(ip));
  return { emailAndIp: `${emailKey}:${ipKey}`, ip: ipKey, email: emailKey };
}

/** Returns a whole IPv4 address, or the /64 prefix of an IPv6 address, which one client controls. */
function getNetworkPrefix(ip: string): string {
  return ipaddr.isValid(ip) ? ipaddr.process(ip).toByteArray().slice(0, IPV6_PREFIX_BYTES).join('.') : '';
}

function createRateLimitError(retryAfterMs: number): ApiError {
  const seconds = Math.max(1, Math.ceil(retryAfterMs / 1000));
  const delayText = new Intl.RelativeTimeFormat('en').format(Math.ceil(seconds / 60), 'minute');
  return new ApiError('rate_limited', `Too many attempts. Try again ${delayText}.`, {
    'Retry-After': String(seconds),
  });
}
