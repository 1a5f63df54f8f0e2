/** The most plaintext in one chunk. */
export const MAX_CHUNK_BYTES = 512 * 1024;
export const CHUNK_NONCE_BYTES = 12;
export const CHUNK_TAG_BYTES = 16;
/** A stored chunk is the AES-256-GCM nonce, then the ciphertext, then the tag. */
export const CHUNK_OVERHEAD_BYTES = CHUNK_NONCE_BYTES + CHUNK_TAG_BYTES;
export const MAX_STORED_CHUNK_BYTES = MAX_CHUNK_BYTES + CHUNK_OVERHEAD_BYTES;

/** Authenticated with a chunk, so that it decrypts only in its own sequence and at its own index. */
export interface ChunkPosition {
  context: string;
  index: number;
}

export function formatAssociatedData({ context, index }: ChunkPosition): string {
  return `${context}#${index}`;
}

export type MediaStoreErrorKind = 'Offline' | 'QuotaFull' | 'Refused';

/** Storage for encrypted chunks. The app's goes through the functions; theirs speaks S3. */
export interface MediaStore {
  /** Replaces any object at `path`, and returns its id, which is that path. */
  put(path: string, bytes: Uint8Array): Promise<string>;
  /** A missing object is `Refused`. */
  get(id: string): Promise<Uint8Array>;
  /** A missing object is not an error. */
  delete(id: string): Promise<void>;
  usage(): Promise<{ usedBytes: number }>;
}

export class MediaStoreError extends Error {
  constructor(
    readonly kind: MediaStoreErrorKind,
    message: string,
    /** The failure behind this one, such as the server's refusal with its own kind. */
    readonly cause?: unknown,
  ) {
    super(message);
    this.name = 'MediaStoreError';
  }
}
