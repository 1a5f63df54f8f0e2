export interface FileEntry {
  /** Relative to the data root, like every other path. */
  path: string;
  sizeBytes: number;
}

/**
 * Files under the app's private data root, addressed by relative path. Operations that create a
 * file also create its parent directories. Failures are `AppError`s of kind `storageFull` or
 * `fileMissing` where those are the cause.
 */
export interface FileSystem {
  read(path: string): Promise<Uint8Array>;
  /** Returns fewer than `byteCount` bytes at the end of the file. */
  readRange(path: string, offset: number, byteCount: number): Promise<Uint8Array>;
  write(path: string, bytes: Uint8Array): Promise<void>;
  /** Creates the file if it does not exist. */
  append(path: string, bytes: Uint8Array): Promise<void>;
  /** Flushes the file to the storage device (fsync). */
  flush(path: string): Promise<void>;
  /** Renames atomically, replacing any file at `targetPath`. */
  move(sourcePath: string, targetPath: string): Promise<void>;
  copy(sourcePath: string, targetPath: string): Promise<void>;
  /** Removes a file or a directory tree. A missing path is not an error. */
  remove(path: string): Promise<void>;
  exists(path: string): Promise<boolean>;
  getSize(path: string): Promise<number>;
  /** Lower-case hexadecimal SHA-256 of the content. */
  getSha256(path: string): Promise<string>;
  /** Every file in the directory tree; empty if the directory does not exist. */
  list(directory: string): Promise<FileEntry[]>;
  /** A URI that images, the map and the document worker can load. */
  getUri(path: string): string;
  getFreeBytes(): Promise<number>;
}
