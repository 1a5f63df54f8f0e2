import { fromByteArray, toByteArray } from 'base64-js';
import { strFromU8, strToU8 } from 'fflate';
import { z } from 'zod';

import { decryptChunk, encryptChunk } from '@/api';
import { AppError } from '@/domain/AppError';
import { manifestFileSchema, manifestHeaderSchema } from '@/modules/archive';
import type { Cipher } from '@/ports/backend';
import { BACKUP_MEDIA_PATH } from '@contracts/api/backup';
import { type ChunkPosition, MAX_CHUNK_BYTES } from '@contracts/mediaStore';

const CONTENT_ID_BYTES = 16;

const fileContentSchema = manifestFileSchema.omit({ path: true });
export type FileContent = z.infer<typeof fileContentSchema>;

/** The root of a snapshot. Each file list is the `files` of one part's manifest, stored as a file. */
const snapshotIndexSchema = z.object({
  manifestFields: manifestHeaderSchema.loose(),
  fileLists: z.array(fileContentSchema),
});
export type SnapshotIndex = z.infer<typeof snapshotIndexSchema>;

export interface BackupChunk {
  id: string;
  mediaId: string;
  position: ChunkPosition;
  offset: number;
  sizeBytes: number;
}

/** Names, encrypts and decrypts everything that one account stores. */
export interface BackupCodec {
  /** Equal content gives equal ids, which reveal nothing about it without the key. */
  listChunks(content: FileContent): Promise<BackupChunk[]>;
  encrypt(position: ChunkPosition, plaintext: Uint8Array): Promise<Uint8Array>;
  decrypt(position: ChunkPosition, storedBytes: Uint8Array): Promise<Uint8Array>;
  encryptIndex(snapshotId: string, index: SnapshotIndex): Promise<string>;
  decryptIndex(snapshotId: string, encryptedIndex: string): Promise<SnapshotIndex>;
}

function formatHex(bytes: Uint8Array): string {
  return Array.from(bytes, byte => byte.toString(16).padStart(2, '0')).join('');
}

function getIndexPosition(snapshotId: string): ChunkPosition {
  return { context: `snapshot/${snapshotId}`, index: 0 };
}

export async function createBackupCodec(cipher: Cipher, accountKey: string): Promise<BackupCodec> {
  const deriveKey = (purpose: string): Promise<Uint8Array> =>
    cipher.getHmacSha256(toByteArray(accountKey), strToU8(purpose));
  const idKey = await deriveKey('content ids');
  const encryptionKey = await deriveKey('encryption');

  const codec: BackupCodec = {
    async listChunks({ sha256, sizeBytes }) {
      const hash = await cipher.getHmacSha256(idKey, strToU8(sha256));
      const contentId = formatHex(hash.subarray(0, CONTENT_ID_BYTES));
      return Array.from({ length: Math.ceil(sizeBytes / MAX_CHUNK_BYTES) }, (_, index) => {
        const id = `${contentId}-${index}`;
        const offset = index * MAX_CHUNK_BYTES;
        return {
          id,
          mediaId: `${BACKUP_MEDIA_PATH}/${id}`,
          position: { context: `backup/${contentId}`, index },
          offset,
          sizeBytes: Math.min(MAX_CHUNK_BYTES, sizeBytes - offset),
        };
      });
    },
    encrypt: (position, plaintext) => encryptChunk(cipher, encryptionKey, position, plaintext),
    decrypt: (position, storedBytes) =>
      decryptChunk(cipher, encryptionKey, position, storedBytes).catch(error => {
        throw new AppError('backupDamaged', error.message);
      }),
    encryptIndex: async (snapshotId, index) =>
      fromByteArray(
        await codec.encrypt(getIndexPosition(snapshotId), strToU8(JSON.stringify(index))),
      ),
    async decryptIndex(snapshotId, encryptedIndex) {
      const bytes = await codec.decrypt(getIndexPosition(snapshotId), toByteArray(encryptedIndex));
      return snapshotIndexSchema.parse(JSON.parse(strFromU8(bytes)));
    },
  };
  return codec;
}
