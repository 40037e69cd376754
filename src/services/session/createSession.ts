import { noop } from 'es-toolkit';
import type { AuthSession, Credentials, ResetConfirmation } from '../../../protocol/auth';
import type { AuthorizeRequest } from '../../types/api';
import type { AppServices } from '../../types/services';
import { createAccountDeletion } from './accountDeletion';
import { createAuthorizerFactory } from './authorizer';
import { createPasswordResetter } from './passwordReset';
import { createSessionStore } from './sessionStore';

export type Session = ReturnType<typeof createSession>;

/** Tracks who is signed in on this device. Call `restore` before any other method. */
export function createSession({ auth, secureStore }: Pick<AppServices, 'auth' | 'secureStore'>) {
  const store = createSessionStore(secureStore);
  const createAuthorizer = createAuthorizerFactory(auth, store);
  const deletion = createAccountDeletion(auth, store);
  const resetPassword = createPasswordResetter(auth);

  function startSession(authSession: AuthSession) {
    const { user } = authSession;
    return store.updateState((state) => {
      const expiredUser = state.status === 'signedOut' ? state.expiredUser : undefined;
      const isReplacement = expiredUser?.email === user.email && expiredUser.id !== user.id;
      return { status: 'signedIn', ...authSession, replacedUser: isReplacement ? expiredUser : undefined };
    });
  }

  return {
    getState: store.getState,
    subscribe: store.subscribe,

    /** Loads the stored session. It sends no request, so the app opens offline. */
    restore: store.loadState,

    register: (credentials: Credentials) => auth.register(credentials).then(startSession),
    signIn: (credentials: Credentials) => auth.login(credentials).then(startSession),
    resetPassword: (confirmation: ResetConfirmation) => resetPassword(confirmation).then(startSession),

    /** Discards the tokens and keeps the account's data. It does not wait for the server. */
    async signOut(): Promise<void> {
      const state = store.getState();
      if (state.status !== 'signedIn') return;
      await store.updateState(() => ({ status: 'signedOut' }));
      // If this fails, the tokens expire on the server. No copy of them is left.
      auth.logout(state.refreshToken).catch(noop);
    },

    /** The returned function rejects with a 401, without sending, unless `userId` is signed in. */
    createAuthorizer: (userId: string): AuthorizeRequest =>
      deletion.detectDeletion(userId, createAuthorizer(userId)),

    /** Deletes the account on the server, then moves to the `erasing` state. */
    deleteAccount: (userId: string) => deletion.deleteRemoteAccount(userId, createAuthorizer(userId)),

    /** Keeps this device's copy of a deleted account open, without sync. */
    keepLocalData: () =>
      store.updateState((state) =>
        state.status === 'accountDeleted' ? { ...state, status: 'localOnly' } : state,
      ),

    /** Moves a deleted account to the `erasing` state. */
    discardLocalData: () =>
      store.updateState((state) =>
        state.status === 'accountDeleted' || state.status === 'localOnly'
          ? { ...state, status: 'erasing' }
          : state,
      ),

    /** Ends the `erasing` state, which outlasts restarts until `eraseData` has succeeded. */
    async finishErasing(eraseData: (userId: string) => Promise<void>): Promise<void> {
      const erasingState = store.getState();
      if (erasingState.status !== 'erasing') return;
      await eraseData(erasingState.user.id);
      await store.updateState((state) =>
        state === erasingState ? { status: 'signedOut', reason: 'accountErased' } : state,
      );
    },
  };
}
