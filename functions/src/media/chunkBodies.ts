import type { Request, Response } from 'express';

import { CHUNK_OVERHEAD_BYTES, MAX_STORED_CHUNK_BYTES } from '@contracts/mediaStore';

import { ApiError } from '../core/ApiError';

export function readChunkBody({ body }: Request): Buffer {
  if (
    Buffer.isBuffer(body) &&
    body.length >= CHUNK_OVERHEAD_BYTES &&
    body.length <= MAX_STORED_CHUNK_BYTES
  ) {
    return body;
  }
  throw new ApiError(
    400,
    'invalidRequest',
    `A chunk must be an octet stream of ${CHUNK_OVERHEAD_BYTES} to ${MAX_STORED_CHUNK_BYTES} bytes.`,
  );
}

export function sendChunk(response: Response, bytes: Uint8Array): void {
  response.set({ 'Cache-Control': 'no-store', 'X-Content-Type-Options': 'nosniff' });
  response.type('application/octet-stream').end(bytes);
}
