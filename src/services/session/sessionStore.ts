import { Mutex } from 'async-mutex';
import { z } from 'zod';
import { createStore } from 'zustand/vanilla';
import { authSessionSchema } from '../../../protocol/auth';
import type { KeyValueStore } from '../../types/storage';

const STORAGE_KEY = 'benchtag.session';

const userSchema = authSessionSchema.shape.user;

const sessionStateSchema = z.discriminatedUnion('status', [
  z.object({
    status: z.literal('signedOut'),
    reason: z.enum(['expired', 'accountErased']).optional(),
    /** Their work can be backed up without signing in. A deliberate sign-out leaves no user. */
    expiredUser: userSchema.optional(),
  }),
  authSessionSchema.extend({
    status: z.literal('signedIn'),
    /** This device sent `DELETE /account` and does not know the outcome yet. */
    isDeletionRequested: z.boolean().optional(),
    /** The account that had this address until the server lost it. Its work is still on this device. */
    replacedUser: userSchema.optional(),
  }),
  /** Another device deleted the account, and the user has not decided about this device's data. */
  z.object({ status: z.literal('accountDeleted'), user: userSchema }),
  /** The account is deleted, and the user keeps working with this device's data. */
  z.object({ status: z.literal('localOnly'), user: userSchema }),
  z.object({ status: z.literal('erasing'), user: userSchema }),
]);

export type SessionState = z.infer<typeof sessionStateSchema> | { status: 'restoring' };
export type SignedInState = Extract<SessionState, { status: 'signedIn' }>;
export type SessionStore = ReturnType<typeof createSessionStore>;

export function isSignedInAs(state: SessionState, userId: string): state is SignedInState {
  return state.status === 'signedIn' && state.user.id === userId;
}

/** Holds the session as one stored value, so that a kill cannot pair a user with another user's tokens. */
export function createSessionStore(secureStore: KeyValueStore) {
  const { getState, setState, subscribe } = createStore<SessionState>(() => ({ status: 'restoring' }));
  const mutex = new Mutex();

  return {
    getState,
    subscribe,

    /** If the stored value is unreadable, rejects and leaves the session signed out. */
    async loadState(): Promise<void> {
      let state: SessionState = { status: 'signedOut' };
      try {
        const json = await secureStore.getItem(STORAGE_KEY);
        if (json) state = sessionStateSchema.parse(JSON.parse(json));
      } finally {
        setState(state, true);
      }
    },

    /** Stores the next state before publishing it. Updates run one at a time. */
    updateState(getNextState: (state: SessionState) => SessionState): Promise<void> {
      return mutex.runExclusive(async () => {
        const nextState = getNextState(getState());
        if (nextState === getState()) return;
        await secureStore.setItem(STORAGE_KEY, JSON.stringify(nextState));
        setState(nextState, true);
      });
    },
  };
}
