import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { z } from 'zod';

import { readStoredValue, writeStoredValue } from '@/database/storedValues';
import { type TileServer, tileServerSchema } from '@/domain/maps/tileServer';
import type { KeyValueStore } from '@/ports/platform';
import { usePorts } from '@/ports/PortsContext';

const PREFERENCES_KEY = 'mapPreferences';

const preferencesSchema = z.object({
  userServer: tileServerSchema.nullable().catch(null),
  isImageryVisible: z.boolean().catch(true),
  overlayId: z.string().nullable().catch(null),
});

export type MapPreferences = z.infer<typeof preferencesSchema>;

const DEFAULT_PREFERENCES = preferencesSchema.parse({});

async function readPreferences(store: KeyValueStore): Promise<MapPreferences> {
  return (await readStoredValue(store, PREFERENCES_KEY, preferencesSchema)) ?? DEFAULT_PREFERENCES;
}

/** `server` is the user's tile address, or else the publisher's. It is null until `isLoaded`. */
export function useMapPreferences(): MapPreferences & {
  server: TileServer | null;
  isLoaded: boolean;
} {
  const { keyValueStore, tileSource } = usePorts();
  const { data = DEFAULT_PREFERENCES, isPending } = useQuery({
    queryKey: [PREFERENCES_KEY],
    queryFn: () => readPreferences(keyValueStore),
    staleTime: Infinity,
  });
  const server = isPending ? null : (data.userServer ?? tileSource.defaultServer);
  return { ...data, server, isLoaded: !isPending };
}

export function useUpdateMapPreferences(): (
  changes: Partial<MapPreferences>,
  options?: { onSuccess: () => void },
) => void {
  const { keyValueStore } = usePorts();
  const queryClient = useQueryClient();
  return useMutation({
    scope: { id: PREFERENCES_KEY },
    mutationFn: async (changes: Partial<MapPreferences>) => {
      const preferences = { ...(await readPreferences(keyValueStore)), ...changes };
      await writeStoredValue(keyValueStore, PREFERENCES_KEY, preferences);
      queryClient.setQueryData([PREFERENCES_KEY], preferences);
    },
  }).mutate;
}
