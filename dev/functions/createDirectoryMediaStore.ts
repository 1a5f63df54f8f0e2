import { type MediaStore, MediaStoreError } from '@contracts/mediaStore';
import { createDirectoryFileSystem } from '@dev/node/createDirectoryFileSystem';

/** On disk, because the emulator serves parallel requests from separate processes. */
export function createDirectoryMediaStore(directory: string): MediaStore {
  const files = createDirectoryFileSystem(directory);
  return {
    put: (path, bytes) => files.write(path, bytes).then(() => path),
    get: id =>
      files.read(id).catch(error => {
        throw new MediaStoreError('Refused', `No object has id "${id}".`, error);
      }),
    delete: files.remove,
    usage: async () => ({
      usedBytes: (await files.list('')).reduce((total, file) => total + file.sizeBytes, 0),
    }),
  };
}
