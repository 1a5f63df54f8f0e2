import { formatTrimmedNumber } from '@/domain/numbers';
import { BYTES_PER_KB, BYTES_PER_MB } from '@contracts/limits';

const BYTES_PER_GB = 1_000 * BYTES_PER_MB;

/** Rounds kilobytes up, so that a file never looks smaller than an upload limit that it exceeds. */
export function formatByteSize(byteCount: number): string {
  if (byteCount >= BYTES_PER_GB) return `${formatTrimmedNumber(byteCount / BYTES_PER_GB, 2)} GB`;
  if (byteCount >= BYTES_PER_MB) return `${formatTrimmedNumber(byteCount / BYTES_PER_MB, 2)} MB`;
  return `${Math.ceil(byteCount / BYTES_PER_KB)} KB`;
}

/** "1:24". */
export function formatDuration(durationMs: number): string {
  const totalSeconds = Math.floor(durationMs / 1000);
  return `${Math.floor(totalSeconds / 60)}:${String(totalSeconds % 60).padStart(2, '0')}`;
}
