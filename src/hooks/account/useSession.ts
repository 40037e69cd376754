import { createContext, useContext, useSyncExternalStore } from 'react';
import type { User } from '../../../protocol/auth';
import type { Session } from '../../services/session/createSession';
import type { SessionState } from '../../services/session/sessionStore';

export const SessionContext = createContext<Session | null>(null);

export function useSession(): Session {
  const session = useContext(SessionContext);
  if (!session) throw new Error('useSession requires a SessionProvider');
  return session;
}

export function useSessionState<Value>(selectValue: (state: SessionState) => Value): Value {
  const session = useSession();
  return useSyncExternalStore(session.subscribe, () => selectValue(session.getState()));
}

/** The object keeps its identity across token refreshes. */
export function useSessionUser(): User | null {
  return useSessionState((state) => ('user' in state ? state.user : null));
}
