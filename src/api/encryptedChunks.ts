import { strToU8 } from 'fflate';

import { AppError } from '@/domain/AppError';
import type { Cipher } from '@/ports/backend';
import { type ChunkPosition, formatAssociatedData } from '@contracts/mediaStore';

export function encryptChunk(
  cipher: Cipher,
  key: Uint8Array,
  position: ChunkPosition,
  plaintext: Uint8Array,
): Promise<Uint8Array> {
  return cipher.encrypt(key, plaintext, strToU8(formatAssociatedData(position)));
}

/** Throws `chunkDamaged` if the bytes, the key or the position differ from those of `encryptChunk`. */
export async function decryptChunk(
  cipher: Cipher,
  key: Uint8Array,
  position: ChunkPosition,
  storedBytes: Uint8Array,
): Promise<Uint8Array> {
  try {
    return await cipher.decrypt(key, storedBytes, strToU8(formatAssociatedData(position)));
  } catch {
    throw new AppError(
      'chunkDamaged',
      `Chunk ${position.index} of "${position.context}" failed authentication.`,
    );
  }
}
