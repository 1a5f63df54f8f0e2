import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { z } from 'zod';

import { readStoredValue, writeStoredValue } from '@/database/storedValues';
import type { KeyValueStore } from '@/ports/platform';
import { usePorts } from '@/ports/PortsContext';

import { type LookupQuery, lookupQuerySchema } from '../services/queries';

const STORAGE_KEY = 'recentLookups';
const MAX_LOOKUP_COUNT = 5;

async function readLookups(store: KeyValueStore): Promise<LookupQuery[]> {
  return (await readStoredValue(store, STORAGE_KEY, z.array(lookupQuerySchema))) ?? [];
}

async function addLookup(store: KeyValueStore, query: LookupQuery): Promise<void> {
  // Parsing puts the keys in the schema's order, so equal queries have equal JSON.
  const json = JSON.stringify(lookupQuerySchema.parse(query));
  const otherLookups = (await readLookups(store)).filter(other => JSON.stringify(other) !== json);
  await writeStoredValue(store, STORAGE_KEY, [query, ...otherLookups].slice(0, MAX_LOOKUP_COUNT));
}

/** The latest comes first. */
export function useRecentLookups(): {
  lookups: LookupQuery[];
  add(query: LookupQuery): void;
  clear(): void;
} {
  const { keyValueStore } = usePorts();
  const queryClient = useQueryClient();
  const queryKey = [STORAGE_KEY];
  const onSuccess = (): Promise<void> => queryClient.invalidateQueries({ queryKey });
  const { data: lookups = [] } = useQuery({ queryKey, queryFn: () => readLookups(keyValueStore) });
  const { mutate: add } = useMutation({
    mutationFn: (query: LookupQuery) => addLookup(keyValueStore, query),
    onSuccess,
  });
  const { mutate: clear } = useMutation({
    mutationFn: () => keyValueStore.removeItem(STORAGE_KEY),
    onSuccess,
  });
  return { lookups, add, clear };
}
