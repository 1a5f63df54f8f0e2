import { skipToken, useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

const OPEN_PORTAL_COUNT_KEY = ['openPortalCount'];

/** Counts the caller as an open portal while it is mounted. */
export function useOpenPortalRegistration(): void {
  const queryClient = useQueryClient();
  useEffect(() => {
    const addToCount = (change: number): void =>
      void queryClient.setQueryData<number>(OPEN_PORTAL_COUNT_KEY, (count = 0) => count + change);
    addToCount(1);
    return () => addToCount(-1);
  }, [queryClient]);
}

/** Android runs all of an app's web views in one renderer, so heavy work would stall a portal. */
export function useIsPortalOpen(): boolean {
  const { data: count = 0 } = useQuery<number>({
    queryKey: OPEN_PORTAL_COUNT_KEY,
    queryFn: skipToken,
  });
  return count > 0;
}
