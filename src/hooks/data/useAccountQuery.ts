import { useNavigation } from '@react-navigation/native';
import {
  keepPreviousData,
  useQuery,
  useQueryClient,
  type QueryKey,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useEffect, useId } from 'react';
import type { AccountContext } from '../../services/accountContext';
import { refetchMissedWrites } from './accountQueryClient';
import { useAccount } from '../useAccount';

type ReadData<Data> = (account: AccountContext) => Promise<Data>;

/**
 * Reads from the account's database, and again after every write while the screen is in focus.
 * `queryKey` must hold every argument of `readData`, which must not resolve to `undefined`.
 */
export function useAccountQuery<Data>(queryKey: QueryKey, readData: ReadData<Data>) {
  const account = useAccount();
  const navigation = useNavigation();
  const queryClient = useQueryClient();
  useEffect(
    () => navigation.addListener('focus', () => void refetchMissedWrites(queryClient)),
    [navigation, queryClient],
  );

  return useQuery({
    queryKey,
    queryFn: () => readData(account),
    // `useIsFocused` would render the whole screen again just as the next one opens.
    enabled: () => navigation.isFocused(),
    placeholderData: keepPreviousData,
  });
}

/** Is true until the first result or error. Unlike `isPending`, it stays false during a retry. */
export function isAwaitingFirstRead(query: UseQueryResult): boolean {
  return query.isPending && query.errorUpdateCount === 0;
}

/** Reads once per mount. A form uses it for its baseline, which sync must not replace. */
export function useAccountSnapshot<Data>(readData: ReadData<Data>) {
  const account = useAccount();
  return useQuery({
    queryKey: ['snapshot', useId()],
    queryFn: () => readData(account),
    gcTime: 0,
    meta: { isSnapshot: true },
  });
}
