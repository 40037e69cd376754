import { createContext, useContext } from 'react';
import type { AccountContext } from '../services/accountContext';

export const OpenAccountContext = createContext<AccountContext | null>(null);

export function useAccount(): AccountContext {
  const account = useContext(OpenAccountContext);
  if (!account) throw new Error('useAccount requires an OpenAccountContext provider');
  return account;
}
