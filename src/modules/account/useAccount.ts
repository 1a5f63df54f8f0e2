import {
  useMutation,
  type UseMutationOptions,
  type UseMutationResult,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';

import { usePorts } from '@/ports/PortsContext';
import type { Ports } from '@/ports/types';
import type { Account } from '@contracts/api/accounts';

import { ACCOUNT_KEY, readCachedAccount, refreshAccount } from './accountService';

/** The cached account, or null when nobody is signed in. It needs no network. */
export function useAccount(): UseQueryResult<Account | null> {
  const ports = usePorts();
  return useQuery({ queryKey: [ACCOUNT_KEY], queryFn: () => readCachedAccount(ports) });
}

export type AccountMutationOptions<Input, Result> = Pick<
  UseMutationOptions<Result, Error, Input>,
  'meta' | 'scope' | 'onSuccess'
>;

/** A mutation that may change the cached account, which `useAccount` then shows. */
export function useAccountMutation<Input = void, Result = unknown>(
  operation: (ports: Ports, input: Input) => Promise<Result>,
  options?: AccountMutationOptions<Input, Result>,
): UseMutationResult<Result, Error, Input> {
  const ports = usePorts();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: input => operation(ports, input),
    onSettled: () => queryClient.invalidateQueries({ queryKey: [ACCOUNT_KEY] }),
    ...options,
  });
}

export function useAccountRefresh(): UseMutationResult<Account, Error, void> {
  return useAccountMutation(refreshAccount, { meta: { isErrorShownInline: true } });
}
