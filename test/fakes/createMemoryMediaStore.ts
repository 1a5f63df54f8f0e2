import { MediaStoreError, type MediaStoreErrorKind } from '@contracts/mediaStore';

/** A MediaStore in memory, which a test can fill up or make fail. */
export function createMemoryMediaStore() {
  const objects = new Map<string, Uint8Array>();
  const sumBytes = () => [...objects.values()].reduce((total, bytes) => total + bytes.length, 0);

  function checkFailure(operation: string, id: string) {
    const kind = store.getFailure(operation, id);
    if (kind) throw new MediaStoreError(kind, `The fake store was set to fail ${operation}.`);
  }

  const store = {
    objects,
    quotaBytes: Infinity,
    /** Called before each operation; returning a kind makes it fail. */
    getFailure: (_operation: string, _id: string): MediaStoreErrorKind | null => null,
    async put(path: string, bytes: Uint8Array) {
      checkFailure('put', path);
      if (sumBytes() - (objects.get(path)?.length ?? 0) + bytes.length > store.quotaBytes) {
        throw new MediaStoreError('QuotaFull', `The quota of ${store.quotaBytes} bytes is used.`);
      }
      objects.set(path, new Uint8Array(bytes));
      return path;
    },
    async get(id: string) {
      checkFailure('get', id);
      const bytes = objects.get(id);
      if (!bytes) throw new MediaStoreError('Refused', `No object has id "${id}".`);
      return new Uint8Array(bytes);
    },
    async delete(id: string) {
      checkFailure('delete', id);
      objects.delete(id);
    },
    usage: async () => ({ usedBytes: sumBytes() }),
  };
  return store;
}
