import type { AuthApi, AuthorizeRequest } from '../../types/api';
import { hasErrorCode } from '../api/errors';
import { isSignedInAs, type SessionStore } from './sessionStore';

/**
 * Deletes the account on the server and tracks the outcome. The request is recorded before it is sent, so
 * after a lost reply or a kill the next request settles it: 410 leads to erasing, and success cancels it.
 */
export function createAccountDeletion(auth: AuthApi, store: SessionStore) {
  let isRequestInFlight = false;

  function setDeletionRequested(userId: string, isDeletionRequested: boolean) {
    return store.updateState((state) =>
      isSignedInAs(state, userId) ? { ...state, isDeletionRequested } : state,
    );
  }

  function markAccountDeleted(userId: string) {
    return store.updateState((state) => {
      if (!isSignedInAs(state, userId)) return state;
      return { status: state.isDeletionRequested ? 'erasing' : 'accountDeleted', user: state.user };
    });
  }

  function isOutcomeUnknown(userId: string): boolean {
    const state = store.getState();
    return !isRequestInFlight && isSignedInAs(state, userId) && state.isDeletionRequested === true;
  }

  return {
    async deleteRemoteAccount(userId: string, authorize: AuthorizeRequest): Promise<void> {
      isRequestInFlight = true;
      try {
        await setDeletionRequested(userId, true);
        await authorize((accessToken) => auth.deleteAccount(accessToken)).catch((error: unknown) => {
          if (!hasErrorCode(error, 'account_deleted')) throw error;
        });
        await markAccountDeleted(userId);
      } finally {
        isRequestInFlight = false;
      }
    },

    /** Wraps `authorize` so that every response tells the session whether the account still exists. */
    detectDeletion(userId: string, authorize: AuthorizeRequest): AuthorizeRequest {
      return async (request) => {
        const wasOutcomeUnknown = isOutcomeUnknown(userId);
        try {
          const result = await authorize(request);
          if (wasOutcomeUnknown && isOutcomeUnknown(userId)) await setDeletionRequested(userId, false);
          return result;
        } catch (error) {
          if (hasErrorCode(error, 'account_deleted')) await markAccountDeleted(userId);
          throw error;
        }
      };
    },
  };
}
