import { createHash } from 'node:crypto';
import { createReadStream, existsSync } from 'node:fs';
import * as fs from 'node:fs/promises';
import path from 'node:path';
import { pipeline } from 'node:stream/promises';
import { pathToFileURL } from 'node:url';

import { AppError } from '@/domain/AppError';
import type { FileEntry, FileSystem } from '@/ports/files';

function throwAppError(error: NodeJS.ErrnoException): never {
  throw error.code === 'ENOENT' ? new AppError('fileMissing', error.message) : error;
}

/** The FileSystem port over a directory of this computer. */
export function createDirectoryFileSystem(rootDirectory: string): FileSystem {
  const resolvePath = (relativePath: string): string => path.join(rootDirectory, relativePath);

  async function prepareTarget(relativePath: string): Promise<string> {
    await fs.mkdir(path.dirname(resolvePath(relativePath)), { recursive: true });
    return resolvePath(relativePath);
  }

  async function withHandle<Result>(
    relativePath: string,
    operation: (handle: fs.FileHandle) => Promise<Result>,
  ): Promise<Result> {
    const handle = await fs.open(resolvePath(relativePath)).catch(throwAppError);
    return operation(handle).finally(() => handle.close());
  }

  async function list(directory: string): Promise<FileEntry[]> {
    if (!existsSync(resolvePath(directory))) return [];
    const entries: FileEntry[] = [];
    for (const name of await fs.readdir(resolvePath(directory), { recursive: true })) {
      const entryPath = path.posix.join(directory, name);
      const stats = await fs.stat(resolvePath(entryPath));
      if (stats.isFile()) entries.push({ path: entryPath, sizeBytes: stats.size });
    }
    return entries;
  }

  return {
    list,
    read: async filePath =>
      new Uint8Array(await fs.readFile(resolvePath(filePath)).catch(throwAppError)),
    readRange: (filePath, offset, byteCount) =>
      withHandle(filePath, async handle => {
        const { buffer, bytesRead } = await handle.read(
          new Uint8Array(byteCount),
          0,
          byteCount,
          offset,
        );
        return buffer.subarray(0, bytesRead);
      }),
    write: async (filePath, bytes) => fs.writeFile(await prepareTarget(filePath), bytes),
    append: async (filePath, bytes) => fs.appendFile(await prepareTarget(filePath), bytes),
    flush: filePath => withHandle(filePath, handle => handle.sync()),
    move: async (sourcePath, targetPath) =>
      fs.rename(resolvePath(sourcePath), await prepareTarget(targetPath)).catch(throwAppError),
    copy: async (sourcePath, targetPath) =>
      fs.copyFile(resolvePath(sourcePath), await prepareTarget(targetPath)).catch(throwAppError),
    remove: filePath => fs.rm(resolvePath(filePath), { recursive: true, force: true }),
    exists: async filePath => existsSync(resolvePath(filePath)),
    getSize: async filePath => (await fs.stat(resolvePath(filePath)).catch(throwAppError)).size,
    getSha256: async filePath => {
      const hash = createHash('sha256');
      await pipeline(createReadStream(resolvePath(filePath)), hash).catch(throwAppError);
      return hash.digest('hex');
    },
    getUri: filePath => pathToFileURL(resolvePath(filePath)).href,
    getFreeBytes: async () => {
      const { bavail, bsize } = await fs.statfs(rootDirectory);
      return bavail * bsize;
    },
  };
}
