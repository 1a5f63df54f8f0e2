import type { OutputFile } from '@contracts/documentWorker/files';
import type {
  FileLocation,
  FileRange,
  HostRequest,
  HostResponses,
} from '@contracts/documentWorker/messages';

import { encodeBase64 } from './base64';
import { loadBytes } from './loadBytes';
import { countBytes, splitIntoChunks } from './segments';

const CHUNK_BYTES = 192 * 1024;
/** The host writes one chunk while the next ones are encoded and cross the bridge. */
const MAX_UNACKNOWLEDGED_CHUNK_COUNT = 4;
/** A shorter segment crosses the bridge faster than a description of where it is. */
const MIN_RANGE_BYTES = 1024;
const MAX_RANGES_PER_REQUEST = 1000;

export type AskHost = <Request extends HostRequest>(
  request: Request,
) => Promise<HostResponses[Request['action']]>;

/** Adds `range` to `ranges`, extending the last one if `range` continues it. */
function appendRange(ranges: FileRange[], range: FileRange): void {
  const last = ranges[ranges.length - 1];
  if (last?.path === range.path && last.offset + last.byteCount === range.offset) {
    last.byteCount += range.byteCount;
  } else {
    ranges.push(range);
  }
}

/**
 * Reads and writes the files of one job. The bridge is slow and carries only text, so an output's
 * segments that are views of an input are not sent: the host copies them from file to file.
 */
export class JobFiles {
  private readonly locations = new Map<string, Promise<FileLocation>>();
  private readonly inputPaths = new WeakMap<ArrayBufferLike, string>();

  constructor(private readonly askHost: AskHost) {}

  locateFile(path: string): Promise<FileLocation> {
    const location = this.locations.get(path) ?? this.askHost({ action: 'locateFile', path });
    this.locations.set(path, location);
    return location;
  }

  async readFile(path: string): Promise<Uint8Array<ArrayBuffer>> {
    const bytes = await loadBytes((await this.locateFile(path)).uri);
    this.inputPaths.set(bytes.buffer, path);
    return bytes;
  }

  async writeOutput(fileName: string, segments: Uint8Array[]): Promise<OutputFile> {
    const newSegments = segments.filter(segment => !this.findInputPath(segment));
    const path =
      newSegments.length === segments.length
        ? await this.sendChunks(fileName, segments)
        : await this.sendRanges(
            fileName,
            this.listRanges(segments, await this.sendChunks(`${fileName}.new`, newSegments)),
          );
    return { path, sizeBytes: countBytes(segments) };
  }

  private findInputPath(segment: Uint8Array): string | undefined {
    return segment.length >= MIN_RANGE_BYTES ? this.inputPaths.get(segment.buffer) : undefined;
  }

  /** The file at `newBytesPath` holds the segments that no input has, one after another. */
  private listRanges(segments: Uint8Array[], newBytesPath: string): FileRange[] {
    const ranges: FileRange[] = [];
    let newBytesOffset = 0;
    for (const segment of segments) {
      const path = this.findInputPath(segment);
      const byteCount = segment.length;
      if (path) {
        appendRange(ranges, { path, offset: segment.byteOffset, byteCount });
      } else {
        appendRange(ranges, { path: newBytesPath, offset: newBytesOffset, byteCount });
        newBytesOffset += byteCount;
      }
    }
    return ranges;
  }

  private async sendChunks(fileName: string, segments: Uint8Array[]): Promise<string> {
    const writes: Promise<string>[] = [];
    for (const chunk of splitIntoChunks(segments, CHUNK_BYTES)) {
      await writes[writes.length - MAX_UNACKNOWLEDGED_CHUNK_COUNT];
      writes.push(this.askHost({ action: 'appendChunk', fileName, base64: encodeBase64(chunk) }));
    }
    const [path = ''] = await Promise.all(writes);
    return path;
  }

  private async sendRanges(fileName: string, allRanges: FileRange[]): Promise<string> {
    let path = '';
    for (let start = 0; start < allRanges.length; start += MAX_RANGES_PER_REQUEST) {
      const ranges = allRanges.slice(start, start + MAX_RANGES_PER_REQUEST);
      path = await this.askHost({ action: 'appendRanges', fileName, ranges });
    }
    return path;
  }
}
