import {
  type UseMutationResult,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';

import { useIsOnline } from '@/hooks/useIsOnline';
import { type AccountMutationOptions, useAccountMutation } from '@/modules/account';
import type { StoreProduct, StorePurchase } from '@/ports/billing';
import { usePorts } from '@/ports/PortsContext';
import type { Ports } from '@/ports/types';

const UNFINISHED_PURCHASES_KEY = ['billing', 'unfinished'];

/** Nothing is on sale offline, or in a build with no server to validate receipts. */
export function useIsStoreReachable(): boolean {
  const { backend } = usePorts();
  return useIsOnline() && backend !== null;
}

export function useStoreProducts(): UseQueryResult<StoreProduct[]> {
  const { billing } = usePorts();
  return useQuery({
    queryKey: ['billing', 'products'],
    queryFn: () => billing.products(),
    enabled: useIsStoreReachable(),
  });
}

export function useUnfinishedPurchases(): StorePurchase[] {
  const { billing, backend } = usePorts();
  const { data = [] } = useQuery({
    queryKey: UNFINISHED_PURCHASES_KEY,
    queryFn: () => billing.restore(),
    enabled: backend !== null,
  });
  return data;
}

/** These run one at a time, so that returning from the payment sheet does not redeem twice. */
export function useStoreMutation<Input = void, Result = unknown>(
  operation: (ports: Ports, input: Input) => Promise<Result>,
  options: AccountMutationOptions<Input, Result>,
): UseMutationResult<Result, Error, Input> {
  const queryClient = useQueryClient();
  return useAccountMutation(
    (ports, input: Input) =>
      operation(ports, input).finally(
        () => void queryClient.invalidateQueries({ queryKey: UNFINISHED_PURCHASES_KEY }),
      ),
    { ...options, scope: { id: 'billing' } },
  );
}
