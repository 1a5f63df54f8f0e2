export function countBytes(segments: Uint8Array[]): number {
  return segments.reduce((sum, segment) => sum + segment.length, 0);
}

export function joinSegments(segments: Uint8Array[]): Uint8Array<ArrayBuffer> {
  const bytes = new Uint8Array(countBytes(segments));
  let offset = 0;
  for (const segment of segments) {
    bytes.set(segment, offset);
    offset += segment.length;
  }
  return bytes;
}

/** Yields the bytes of `segments` in chunks of `chunkBytes`; the last is shorter, possibly empty. */
export function* splitIntoChunks(
  segments: Uint8Array[],
  chunkBytes: number,
): Generator<Uint8Array> {
  let pieces: Uint8Array[] = [];
  let freeBytes = chunkBytes;
  for (let segment of segments) {
    while (segment.length > freeBytes) {
      const lastPiece = segment.subarray(0, freeBytes);
      yield pieces.length > 0 ? joinSegments([...pieces, lastPiece]) : lastPiece;
      segment = segment.subarray(freeBytes);
      pieces = [];
      freeBytes = chunkBytes;
    }
    pieces.push(segment);
    freeBytes -= segment.length;
  }
  yield joinSegments(pieces);
}
