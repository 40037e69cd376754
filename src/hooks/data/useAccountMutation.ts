import { useMutation } from '@tanstack/react-query';
import type { AccountContext } from '../../services/accountContext';
import { useAccount } from '../useAccount';
import { useErrorToast } from '../useErrorHandlers';

/** Runs a use case on the open account, and shows a toast if it fails. Queries refetch by themselves. */
export function useAccountMutation<Result, Input = void>(
  action: (account: AccountContext, input: Input) => Promise<Result>,
) {
  const account = useAccount();
  return useMutation({ mutationFn: (input: Input) => action(account, input), onError: useErrorToast() });
}
