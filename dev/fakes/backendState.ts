import type { ZodType } from 'zod';
import type { User } from '../../protocol/auth';
import type { Clock, RandomSource } from '../../src/types/device';
import { createApiError, type FaultSwitch } from './faults';
import type { RecordLog } from './memoryRecords';

export interface FakeAccount {
  user: User;
  password: string;
  resetCode: { code: string; expiresAt: number } | null;
  photosById: Map<string, Uint8Array>;
  recordLog: RecordLog;
}

export interface FakeSignIn {
  userId: string;
  accessToken: string;
  accessExpiresAt: number;
  refreshToken: string;
  previousRefreshToken: string | null;
}

/** Plain data, so that the standalone app can keep it in IndexedDB. */
export interface BackendState {
  accounts: FakeAccount[];
  /** The sign-ins of a deleted account remain, so that its tokens get 410. */
  signIns: FakeSignIn[];
}

export interface BackendContext {
  state: BackendState;
  faults: FaultSwitch;
  clock: Clock;
  random: RandomSource;
  /** Runs `handler` as one request, unless a transport fault is selected. */
  handleRequest<Result>(handler: () => Result | Promise<Result>): Promise<Result>;
}

export function requireSignIn(
  { state, faults }: BackendContext,
  matchesToken: (signIn: FakeSignIn) => boolean,
) {
  const signIn = state.signIns.find(matchesToken);
  if (!signIn || faults.getFault() === 'unauthorized') throw createApiError('unauthorized');
  const account = state.accounts.find(({ user }) => user.id === signIn.userId);
  if (!account) throw createApiError('account_deleted');
  return { signIn, account };
}

export function requireAccount(context: BackendContext, accessToken: string): FakeAccount {
  const { signIn, account } = requireSignIn(context, (candidate) => candidate.accessToken === accessToken);
  if (signIn.accessExpiresAt <= context.clock.now()) throw createApiError('unauthorized');
  return account;
}

export function parseRequest<Body>(schema: ZodType<Body>, body: unknown): Body {
  const result = schema.safeParse(body);
  if (!result.success) throw createApiError('invalid_request');
  return result.data;
}
