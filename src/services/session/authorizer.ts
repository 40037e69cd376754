import type { AuthApi, AuthorizeRequest } from '../../types/api';
import { ApiError, hasErrorCode } from '../api/errors';
import { isSignedInAs, type SessionState, type SessionStore, type SignedInState } from './sessionStore';

/** Returns a factory of `AuthorizeRequest` functions, each of which uses only its own user's tokens. */
export function createAuthorizerFactory(auth: AuthApi, store: SessionStore) {
  const refreshesByToken = new Map<string, Promise<void>>();

  function requireSignedInState(userId: string): SignedInState {
    const state = store.getState();
    if (!isSignedInAs(state, userId)) throw new ApiError(401, 'unauthorized', 'The user is signed out');
    return state;
  }

  async function refreshTokens(refreshToken: string): Promise<void> {
    // The outcome is discarded if the user signed out, or signed in again, while it was on its way.
    const updateIfCurrent = (getNextState: (state: SignedInState) => SessionState) =>
      store.updateState((state) =>
        state.status === 'signedIn' && state.refreshToken === refreshToken ? getNextState(state) : state,
      );

    try {
      const tokens = await auth.refreshSession(refreshToken);
      await updateIfCurrent((state) => ({
        ...state,
        accessToken: tokens.accessToken,
        refreshToken: tokens.refreshToken,
      }));
    } catch (error) {
      if (hasErrorCode(error, 'unauthorized')) {
        await updateIfCurrent(({ user }) => ({ status: 'signedOut', reason: 'expired', expiredUser: user }));
      }
      throw error;
    }
  }

  /** Concurrent callers share one refresh. A caller whose token was already replaced starts none. */
  async function replaceAccessToken(userId: string, refusedToken: string): Promise<string> {
    const { accessToken, refreshToken } = requireSignedInState(userId);
    if (accessToken !== refusedToken) return accessToken;

    if (!refreshesByToken.has(refreshToken)) {
      const refresh = refreshTokens(refreshToken).finally(() => refreshesByToken.delete(refreshToken));
      refreshesByToken.set(refreshToken, refresh);
    }
    await refreshesByToken.get(refreshToken);
    return requireSignedInState(userId).accessToken;
  }

  async function sendWithRefresh<Result>(userId: string, request: (accessToken: string) => Promise<Result>) {
    const { accessToken } = requireSignedInState(userId);
    try {
      return await request(accessToken);
    } catch (error) {
      if (!hasErrorCode(error, 'unauthorized')) throw error;
      return request(await replaceAccessToken(userId, accessToken));
    }
  }

  return (userId: string): AuthorizeRequest =>
    (request) =>
      sendWithRefresh(userId, request);
}
