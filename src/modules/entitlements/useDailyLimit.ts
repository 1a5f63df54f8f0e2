import { useNavigation } from '@react-navigation/native';
import {
  keepPreviousData,
  useMutation,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';

import { useToday } from '@/hooks/useToday';
import { usePorts } from '@/ports/PortsContext';

import {
  getRemainingCount,
  type LimitedTool,
  readUsage,
  recordBreak,
  recordUse,
  type UsageCounter,
} from './dailyUsage';
import { readIsPro, useEntitlement } from './entitlement';

export function useUsage(tool: LimitedTool): UseQueryResult<UsageCounter> {
  const ports = usePorts();
  const today = useToday();
  return useQuery({
    queryKey: ['usage', tool, today],
    queryFn: () => readUsage(ports, tool),
    placeholderData: keepPreviousData,
  });
}

export interface DailyLimit {
  /** Undefined for Pro, and while loading. */
  remainingCount: number | undefined;
  /** Call before the work. If no use is left, it opens the break screen and resolves to false. */
  requestUse: () => Promise<boolean>;
  /** Call only after the work has succeeded. */
  recordUse: () => void;
  recordBreak: () => void;
}

export function useDailyLimit(tool: LimitedTool): DailyLimit {
  const ports = usePorts();
  const navigation = useNavigation();
  const queryClient = useQueryClient();
  const { isPro, isLoaded } = useEntitlement();
  const { data: usage } = useUsage(tool);
  const { mutate: updateUsage } = useMutation({
    scope: { id: 'usage' },
    mutationFn: (update: typeof recordUse) => update(ports, tool),
    onSuccess: () => queryClient.invalidateQueries({ queryKey: ['usage', tool] }),
  });

  async function requestUse(): Promise<boolean> {
    const isAllowed =
      (await readIsPro(ports)) || getRemainingCount(await readUsage(ports, tool)) > 0;
    if (!isAllowed) navigation.navigate('Break', { tool });
    return isAllowed;
  }

  return {
    remainingCount: usage && isLoaded && !isPro ? getRemainingCount(usage) : undefined,
    requestUse,
    recordUse: () => {
      if (!isPro) updateUsage(recordUse);
    },
    recordBreak: () => updateUsage(recordBreak),
  };
}
