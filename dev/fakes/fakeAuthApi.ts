import { remove } from 'es-toolkit';
import {
  loginSchema,
  registerSchema,
  RESET_CODE_LENGTH,
  resetConfirmationSchema,
  resetRequestSchema,
  type AuthSession,
  type User,
} from '../../protocol/auth';
import { createBase32Code } from '../../protocol/base32';
import type { AuthApi } from '../../src/types/api';
import {
  parseRequest,
  requireAccount,
  requireSignIn,
  type BackendContext,
  type FakeSignIn,
} from './backendState';
import { createApiError } from './faults';
import { createRecordLog } from './memoryRecords';

const ACCESS_TOKEN_LIFETIME_MS = 15 * 60_000;
const RESET_CODE_LIFETIME_MS = 15 * 60_000;

export type SendResetCode = (mail: { email: string; code: string }) => void;

export function createFakeAuthApi(context: BackendContext, sendResetCode: SendResetCode): AuthApi {
  const { state, clock, random, handleRequest } = context;

  const findAccount = (email: string) => state.accounts.find(({ user }) => user.email === email);

  const createTokens = () => ({
    accessToken: random.createUuid(),
    accessExpiresAt: clock.now() + ACCESS_TOKEN_LIFETIME_MS,
    refreshToken: random.createUuid(),
  });

  function createSignIn(user: User): AuthSession {
    const signIn = { ...createTokens(), userId: user.id, previousRefreshToken: null };
    state.signIns.push(signIn);
    return { user, accessToken: signIn.accessToken, refreshToken: signIn.refreshToken };
  }

  return {
    register: (credentials) =>
      handleRequest(() => {
        const { email, password } = parseRequest(registerSchema, credentials);
        if (findAccount(email)) throw createApiError('email_taken');
        const user = { id: random.createUuid(), email, createdAt: new Date(clock.now()).toISOString() };
        state.accounts.push({
          user,
          password,
          resetCode: null,
          photosById: new Map(),
          recordLog: createRecordLog(),
        });
        return createSignIn(user);
      }),

    login: (credentials) =>
      handleRequest(() => {
        const { email, password } = parseRequest(loginSchema, credentials);
        const account = findAccount(email);
        if (account?.password !== password) throw createApiError('invalid_credentials');
        return createSignIn(account.user);
      }),

    refreshSession: (refreshToken) =>
      handleRequest(() => {
        const { signIn, account } = requireSignIn(context, (candidate) =>
          hasRefreshToken(candidate, refreshToken),
        );
        Object.assign(signIn, createTokens(), { previousRefreshToken: refreshToken });
        return { user: account.user, accessToken: signIn.accessToken, refreshToken: signIn.refreshToken };
      }),

    logout: (refreshToken) =>
      handleRequest(() => {
        remove(state.signIns, (signIn) => hasRefreshToken(signIn, refreshToken));
      }),

    requestPasswordReset: (typedEmail) =>
      handleRequest(() => {
        const { email } = parseRequest(resetRequestSchema, { email: typedEmail });
        const account = findAccount(email);
        if (!account) return;
        const code = createBase32Code(random.createBytes(RESET_CODE_LENGTH));
        account.resetCode = { code, expiresAt: clock.now() + RESET_CODE_LIFETIME_MS };
        sendResetCode({ email, code });
      }),

    confirmPasswordReset: (confirmation) =>
      handleRequest(() => {
        const { email, code, password } = parseRequest(resetConfirmationSchema, confirmation);
        const account = findAccount(email);
        if (account?.resetCode?.code !== code || account.resetCode.expiresAt <= clock.now()) {
          throw createApiError('invalid_reset_code');
        }
        Object.assign(account, { password, resetCode: null });
        remove(state.signIns, ({ userId }) => userId === account.user.id);
      }),

    deleteAccount: (accessToken) =>
      handleRequest(() => {
        const account = requireAccount(context, accessToken);
        remove(state.accounts, (candidate) => candidate === account);
      }),
  };
}

function hasRefreshToken(signIn: FakeSignIn, refreshToken: string): boolean {
  return signIn.refreshToken === refreshToken || signIn.previousRefreshToken === refreshToken;
}
