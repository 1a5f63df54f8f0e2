import RNFS from 'react-native-fs';
import { fromByteArray, toByteArray } from 'react-native-quick-base64';

import type { FileEntry, FileSystem } from '@/ports/files';

import PlatformSupport from '../specs/NativePlatformSupport';
import { guardRead, guardWrite } from './fileErrors';
import { convertPathToUri, createParentDirectory, getAbsolutePath } from './paths';

function readFrom<Result>(
  path: string,
  read: (absolutePath: string) => Promise<Result>,
): Promise<Result> {
  const absolutePath = getAbsolutePath(path);
  return guardRead([absolutePath], () => read(absolutePath));
}

function writeTo(
  path: string,
  write: (absolutePath: string) => Promise<void>,
  byteCount?: number,
): Promise<void> {
  const absolutePath = getAbsolutePath(path);
  return guardWrite(async () => {
    await createParentDirectory(absolutePath);
    await write(absolutePath);
  }, byteCount);
}

/** Reads `sourcePath` and creates `targetPath`, reporting a missing source or a full disk. */
export function transferFile(
  sourcePath: string,
  targetPath: string,
  transfer: (absoluteSourcePath: string, absoluteTargetPath: string) => Promise<void>,
): Promise<void> {
  return readFrom(sourcePath, source => writeTo(targetPath, target => transfer(source, target)));
}

/** Moves a file that a native library wrote elsewhere to the new `path` under the data root. */
export function moveIntoDataRoot(absoluteSourcePath: string, path: string): Promise<void> {
  return writeTo(path, target => RNFS.moveFile(absoluteSourcePath, target));
}

/** For data that is already in the bridge's encoding, which spares the JavaScript thread. */
export function appendBase64(path: string, base64: string): Promise<void> {
  return writeTo(path, file => RNFS.appendFile(file, base64, 'base64'), (base64.length * 3) / 4);
}

/** Copies the ranges from file to file, so that their bytes never enter JavaScript. */
export async function appendRanges(
  path: string,
  ranges: { path: string; offset: number; byteCount: number }[],
): Promise<void> {
  const sourcePaths = ranges.map(range => getAbsolutePath(range.path));
  const offsets = ranges.map(range => range.offset);
  const byteCounts = ranges.map(range => range.byteCount);
  await guardRead(sourcePaths, () =>
    writeTo(
      path,
      target => PlatformSupport.appendFileRanges(target, sourcePaths, offsets, byteCounts),
      byteCounts.reduce((sum, byteCount) => sum + byteCount, 0),
    ),
  );
}

async function readRange(path: string, offset: number, byteCount: number): Promise<Uint8Array> {
  return toByteArray(
    await readFrom(path, file => PlatformSupport.readFileRange(file, offset, byteCount)),
  );
}

async function removeIfPresent(path: string): Promise<void> {
  const absolutePath = getAbsolutePath(path);
  if (await RNFS.exists(absolutePath)) await RNFS.unlink(absolutePath);
}

async function listFiles(directory: string): Promise<FileEntry[]> {
  const entries = await RNFS.readDir(getAbsolutePath(directory));
  const prefix = directory === '' || directory.endsWith('/') ? directory : `${directory}/`;
  const entryLists = await Promise.all(
    entries.map(async entry => {
      const path = prefix + entry.name;
      return entry.isDirectory() ? listFiles(path) : [{ path, sizeBytes: entry.size }];
    }),
  );
  return entryLists.flat();
}

export const files: FileSystem = {
  // On Android, RNFS.readFile holds several copies of a file and crashes when memory runs out.
  read: async path => readRange(path, 0, await files.getSize(path)),
  readRange,
  write: async (path, bytes) =>
    writeTo(path, file => RNFS.writeFile(file, fromByteArray(bytes), 'base64'), bytes.length),
  append: async (path, bytes) => appendBase64(path, fromByteArray(bytes)),
  flush: async path => readFrom(path, file => guardWrite(() => PlatformSupport.flushFile(file))),
  move: async (sourcePath, targetPath) =>
    transferFile(sourcePath, targetPath, (source, target) =>
      PlatformSupport.renameFile(source, target),
    ),
  copy: async (sourcePath, targetPath) =>
    transferFile(sourcePath, targetPath, (source, target) =>
      PlatformSupport.copyFile(source, target),
    ),
  remove: removeIfPresent,
  exists: async path => RNFS.exists(getAbsolutePath(path)),
  getSize: async path => (await readFrom(path, file => RNFS.stat(file))).size,
  getSha256: async path => readFrom(path, file => PlatformSupport.hashFile(file)),
  list: async directory =>
    (await RNFS.exists(getAbsolutePath(directory))) ? listFiles(directory) : [],
  getUri: path => convertPathToUri(getAbsolutePath(path)),
  getFreeBytes: async () => (await RNFS.getFSInfo()).freeSpace,
};
