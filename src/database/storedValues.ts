import type { ZodType } from 'zod';

import type { KeyValueStore } from '@/ports/platform';

/** Resolves to undefined if the key is absent or its value is not JSON that matches `schema`. */
export async function readStoredValue<Value>(
  store: KeyValueStore,
  key: string,
  schema: ZodType<Value>,
): Promise<Value | undefined> {
  const json = await store.getItem(key);
  if (json === null) return undefined;
  try {
    return schema.parse(JSON.parse(json));
  } catch {
    return undefined;
  }
}

export function writeStoredValue(store: KeyValueStore, key: string, value: unknown): Promise<void> {
  return store.setItem(key, JSON.stringify(value));
}
