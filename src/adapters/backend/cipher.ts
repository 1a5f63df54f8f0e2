import {
  Buffer,
  createCipheriv,
  createDecipheriv,
  createHmac,
  randomBytes,
} from 'react-native-quick-crypto';

import type { Cipher } from '@/ports/backend';
import { CHUNK_NONCE_BYTES, CHUNK_TAG_BYTES } from '@contracts/mediaStore';

const ALGORITHM = 'aes-256-gcm';

export const cipher: Cipher = {
  createRandomBytes: byteCount => new Uint8Array(randomBytes(byteCount)),

  async encrypt(key, plaintext, associatedData) {
    const nonce = randomBytes(CHUNK_NONCE_BYTES);
    const encryption = createCipheriv(ALGORITHM, Buffer.from(key), nonce);
    encryption.setAAD(Buffer.from(associatedData));
    const parts = [
      nonce,
      encryption.update(Buffer.from(plaintext)),
      encryption.final(),
      encryption.getAuthTag(),
    ];
    return new Uint8Array(Buffer.concat(parts));
  },

  async decrypt(key, sealed, associatedData) {
    const nonce = Buffer.from(sealed.subarray(0, CHUNK_NONCE_BYTES));
    const decryption = createDecipheriv(ALGORITHM, Buffer.from(key), nonce);
    decryption.setAAD(Buffer.from(associatedData));
    decryption.setAuthTag(Buffer.from(sealed.subarray(-CHUNK_TAG_BYTES)));
    const ciphertext = Buffer.from(sealed.subarray(CHUNK_NONCE_BYTES, -CHUNK_TAG_BYTES));
    return new Uint8Array(Buffer.concat([decryption.update(ciphertext), decryption.final()]));
  },

  getHmacSha256: async (key, bytes) =>
    new Uint8Array(createHmac('sha256', Buffer.from(key)).update(Buffer.from(bytes)).digest()),
};
