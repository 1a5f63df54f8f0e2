import { useQuery } from '@tanstack/react-query';
import { z } from 'zod';

import { readStoredValue } from '@/database/storedValues';
import type { PlatformPorts } from '@/ports/platform';
import { usePorts } from '@/ports/PortsContext';

/** The cached copy of the server's record. Nothing in the app grants Pro by itself. */
export const ENTITLEMENT_KEY = 'entitlement';

const entitlementSchema = z.object({
  tier: z.enum(['free', 'pro']),
  startsAt: z.iso.datetime(),
  endsAt: z.iso.datetime(),
});

export async function readIsPro({
  keyValueStore,
  clock,
}: Pick<PlatformPorts, 'keyValueStore' | 'clock'>): Promise<boolean> {
  const record = await readStoredValue(keyValueStore, ENTITLEMENT_KEY, entitlementSchema);
  const now = clock.now();
  return (
    record?.tier === 'pro' && new Date(record.startsAt) <= now && now < new Date(record.endsAt)
  );
}

/** Reports the free tier until a server record is cached, and while that is being read. */
export function useEntitlement(): { isPro: boolean; isLoaded: boolean } {
  const ports = usePorts();
  const { data, isPending } = useQuery({
    queryKey: [ENTITLEMENT_KEY],
    queryFn: () => readIsPro(ports),
    refetchOnWindowFocus: true,
  });
  return { isPro: data ?? false, isLoaded: !isPending };
}
