import { createStore, del, entries, set } from 'idb-keyval';

import { AppError } from '@/domain/AppError';
import { getMimeType } from '@/domain/fileNames';
import type { FileSystem } from '@/ports/files';

/** Keeps every file as a Blob in IndexedDB, and a copy in memory so that `getUri` is synchronous. */
export async function createBrowserFileSystem(): Promise<FileSystem> {
  const store = createStore('sihadda-files', 'files');
  const blobs = new Map(await entries<string, Blob>(store));
  const urls = new WeakMap<Blob, string>();

  function getBlob(path: string): Blob {
    const blob = blobs.get(path);
    if (!blob) throw new AppError('fileMissing', `No file at "${path}".`);
    return blob;
  }

  async function writeParts(path: string, parts: (Blob | Uint8Array)[]): Promise<void> {
    const blob = new Blob(parts as BlobPart[], { type: getMimeType(path) });
    blobs.set(path, blob);
    await set(path, blob, store);
  }

  function listPaths(directory: string): string[] {
    return [...blobs.keys()].filter(path => directory === '' || path.startsWith(`${directory}/`));
  }

  async function remove(path: string): Promise<void> {
    for (const removedPath of [path, ...listPaths(path)]) {
      blobs.delete(removedPath);
      await del(removedPath, store);
    }
  }

  const readBlob = async (blob: Blob): Promise<Uint8Array> =>
    new Uint8Array(await blob.arrayBuffer());

  return {
    remove,
    read: async path => readBlob(getBlob(path)),
    readRange: async (path, offset, byteCount) =>
      readBlob(getBlob(path).slice(offset, offset + byteCount)),
    write: (path, bytes) => writeParts(path, [bytes]),
    append: (path, bytes) => writeParts(path, [blobs.get(path) ?? new Blob(), bytes]),
    flush: async path => void getBlob(path),
    copy: async (sourcePath, targetPath) => writeParts(targetPath, [getBlob(sourcePath)]),
    move: async (sourcePath, targetPath) => {
      await writeParts(targetPath, [getBlob(sourcePath)]);
      await remove(sourcePath);
    },
    exists: async path => blobs.has(path) || listPaths(path).length > 0,
    getSize: async path => getBlob(path).size,
    getSha256: async path => {
      const digest = await crypto.subtle.digest('SHA-256', await getBlob(path).arrayBuffer());
      return Array.from(new Uint8Array(digest), byte => byte.toString(16).padStart(2, '0')).join(
        '',
      );
    },
    list: async directory =>
      listPaths(directory).map(path => ({ path, sizeBytes: getBlob(path).size })),
    getUri: path => {
      const blob = blobs.get(path) ?? new Blob();
      const url = urls.get(blob) ?? URL.createObjectURL(blob);
      urls.set(blob, url);
      return url;
    },
    getFreeBytes: async () => {
      const { quota = 0, usage = 0 } = await navigator.storage.estimate();
      return quota - usage;
    },
  };
}
