import { createCipheriv, createDecipheriv, createHmac, hkdfSync, randomBytes } from 'node:crypto';

import { CHUNK_NONCE_BYTES, CHUNK_TAG_BYTES } from '@contracts/mediaStore';

const KEY_BYTES = 32;

function deriveKey(serverSecret: string, purpose: string): Buffer {
  return Buffer.from(hkdfSync('sha256', serverSecret, '', purpose, KEY_BYTES));
}

/** A keyed hash in base64url, which cannot be tested against guesses without the server secret. */
export function hashValue(serverSecret: string, purpose: string, value: string): string {
  return createHmac('sha256', deriveKey(serverSecret, purpose)).update(value).digest('base64url');
}

/** Encrypts a base64url key for storage. It unwraps only with the same `ownerId`. */
export function wrapKey(serverSecret: string, ownerId: string, key: string): string {
  const nonce = randomBytes(CHUNK_NONCE_BYTES);
  const cipher = createCipheriv('aes-256-gcm', deriveKey(serverSecret, `wrap ${ownerId}`), nonce);
  const parts = [nonce, cipher.update(key, 'base64url'), cipher.final(), cipher.getAuthTag()];
  return Buffer.concat(parts).toString('base64url');
}

export function unwrapKey(serverSecret: string, ownerId: string, wrappedKey: string): string {
  const bytes = Buffer.from(wrappedKey, 'base64url');
  const nonce = bytes.subarray(0, CHUNK_NONCE_BYTES);
  const decipher = createDecipheriv(
    'aes-256-gcm',
    deriveKey(serverSecret, `wrap ${ownerId}`),
    nonce,
  );
  decipher.setAuthTag(bytes.subarray(-CHUNK_TAG_BYTES));
  const ciphertext = bytes.subarray(CHUNK_NONCE_BYTES, -CHUNK_TAG_BYTES);
  return Buffer.concat([decipher.update(ciphertext), decipher.final()]).toString('base64url');
}
