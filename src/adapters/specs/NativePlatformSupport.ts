import { type TurboModule, TurboModuleRegistry } from 'react-native';

/** What the native libraries lack. Every path is absolute. Codegen reads this file. */
export interface Spec extends TurboModule {
  flushFile(path: string): Promise<void>;
  /** rename(2), then an fsync of the target's directory. */
  renameFile(sourcePath: string, targetPath: string): Promise<void>;
  /** Replaces an existing target. */
  copyFile(sourcePath: string, targetPath: string): Promise<void>;
  /**
   * Creates the target if needed, and appends one range for each index of the three arrays.
   * Rejects if a source ends before its range does.
   */
  appendFileRanges(
    targetPath: string,
    sourcePaths: string[],
    offsets: number[],
    byteCounts: number[],
  ): Promise<void>;
  /** Resolves to base64. `offset` may exceed 2 GB. */
  readFileRange(path: string, offset: number, byteCount: number): Promise<string>;
  /** Streams the file and resolves to its lower-case hexadecimal SHA-256. */
  hashFile(path: string): Promise<string>;

  /** The size after EXIF orientation. Both image methods reject with code `EIMAGE` on bad data. */
  getImageSize(path: string): Promise<{ width: number; height: number }>;
  writeJpeg(sourcePath: string, targetPath: string, maxPixelCount: number): Promise<void>;

  /** Copies of the files that other apps sent since the previous call. The caller moves them. */
  takeSharedFiles(): Promise<{ path: string; name: string }[]>;

  hasScreenLock(): Promise<boolean>;
  /** Asks for the phone's own PIN, pattern or passcode. Resolves to false when cancelled. */
  confirmScreenLock(reason: string): Promise<boolean>;
  /** Hides the app's content in the app switcher. Android then also refuses screenshots. */
  setContentHidden(isHidden: boolean): Promise<void>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('PlatformSupport');
