import { MAX_CHUNK_BYTES } from './mediaStore';

export const SHARE_FORMAT_VERSION = 1;

export interface PayloadFile {
  path: string;
  sizeBytes: number;
  /** Set on the files that a person without the app can open. */
  name?: string;
}

/** Chunk 0 of a share, as JSON. The other chunks hold `files`, concatenated in this order. */
export interface ShareIndex {
  formatVersion: number;
  title: string;
  files: PayloadFile[];
}

/** The part of one file that lies in a chunk. */
export interface FileSpan {
  path: string;
  fileOffset: number;
  chunkOffset: number;
  byteCount: number;
}

export function sumFileBytes(files: { sizeBytes: number }[]): number {
  return files.reduce((total, file) => total + file.sizeBytes, 0);
}

/** Counts the index chunk too. */
export function countChunks(payloadBytes: number): number {
  return 1 + Math.ceil(payloadBytes / MAX_CHUNK_BYTES);
}

export function listFileSpans(files: PayloadFile[], chunkIndex: number): FileSpan[] {
  const chunkStart = (chunkIndex - 1) * MAX_CHUNK_BYTES;
  const spans: FileSpan[] = [];
  let fileStart = 0;
  for (const { path, sizeBytes } of files) {
    const start = Math.max(fileStart, chunkStart);
    const end = Math.min(fileStart + sizeBytes, chunkStart + MAX_CHUNK_BYTES);
    if (start < end) {
      spans.push({
        path,
        fileOffset: start - fileStart,
        chunkOffset: start - chunkStart,
        byteCount: end - start,
      });
    }
    fileStart += sizeBytes;
  }
  return spans;
}
