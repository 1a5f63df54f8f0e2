/**
 * Reads and writes ZIP files under the data root without passing their bytes through JavaScript.
 * Failures are `AppError`s of kind `cancelled`, `storageFull` or `archiveDamaged`.
 */
export interface ZipArchiver {
  /** Entry names are relative to `directory`. */
  zipDirectory(directory: string, zipPath: string, signal: AbortSignal): Promise<void>;
  /** Refuses an entry whose name leads outside `directory`. */
  unzip(zipPath: string, directory: string, signal: AbortSignal): Promise<void>;
  /** The total size that the ZIP file declares for its entries. */
  getUncompressedSize(zipPath: string): Promise<number>;
}

export interface ArchivePorts {
  zipArchiver: ZipArchiver;
}
