import { AppError } from '@/domain/AppError';
import type { AuthSession, BackendPorts, Cipher } from '@/ports/backend';
import { CHUNK_NONCE_BYTES } from '@contracts/mediaStore';

import type { AdjustableNetwork } from './deviceState';

const copyBytes = (bytes: Uint8Array): Uint8Array<ArrayBuffer> => new Uint8Array(bytes);

async function runAesGcm(
  operation: 'encrypt' | 'decrypt',
  key: Uint8Array,
  nonce: Uint8Array,
  bytes: Uint8Array,
  associatedData: Uint8Array,
): Promise<Uint8Array> {
  const cryptoKey = await crypto.subtle.importKey('raw', copyBytes(key), 'AES-GCM', false, [
    operation,
  ]);
  const parameters = {
    name: 'AES-GCM',
    iv: copyBytes(nonce),
    additionalData: copyBytes(associatedData),
  };
  return new Uint8Array(await crypto.subtle[operation](parameters, cryptoKey, copyBytes(bytes)));
}

export const webCryptoCipher: Cipher = {
  createRandomBytes: byteCount => crypto.getRandomValues(new Uint8Array(byteCount)),
  async encrypt(key, plaintext, associatedData) {
    const nonce = webCryptoCipher.createRandomBytes(CHUNK_NONCE_BYTES);
    const ciphertext = await runAesGcm('encrypt', key, nonce, plaintext, associatedData);
    const sealed = new Uint8Array(nonce.length + ciphertext.length);
    sealed.set(nonce);
    sealed.set(ciphertext, nonce.length);
    return sealed;
  },
  decrypt: (key, sealed, associatedData) =>
    runAesGcm(
      'decrypt',
      key,
      sealed.subarray(0, CHUNK_NONCE_BYTES),
      sealed.subarray(CHUNK_NONCE_BYTES),
      associatedData,
    ),
  async getHmacSha256(key, bytes) {
    const algorithm = { name: 'HMAC', hash: 'SHA-256' };
    const cryptoKey = await crypto.subtle.importKey('raw', copyBytes(key), algorithm, false, [
      'sign',
    ]);
    return new Uint8Array(await crypto.subtle.sign('HMAC', cryptoKey, copyBytes(bytes)));
  },
};

export interface StandInBackendPorts extends BackendPorts {
  device: { name: string; isOnWifi: boolean };
  /** The address of every request that the app has tried to send to its server. */
  requestedUrls: string[];
}

/** Reaches the server with fetch, and only while the simulated network is online. */
export function createStandInBackendPorts(
  { network }: { network: AdjustableNetwork },
  backend: { apiUrl: string; auth: AuthSession } | null,
): StandInBackendPorts {
  const device = { name: 'Sample phone', isOnWifi: true };
  const requestedUrls: string[] = [];
  function requireNetwork(): void {
    if (!network.isOnline()) throw new AppError('offline', 'The simulated network is offline.');
  }
  return {
    device,
    requestedUrls,
    backend: backend && {
      ...backend,
      auth: {
        ...backend.auth,
        saveDisplayName: async name => {
          requireNetwork();
          await backend.auth.saveDisplayName(name);
        },
      },
    },
    async sendHttpRequest({ url, method, headers, body, signal }) {
      requestedUrls.push(url);
      requireNetwork();
      const response = await fetch(url, { method, headers, signal, body: body && copyBytes(body) });
      return { status: response.status, body: new Uint8Array(await response.arrayBuffer()) };
    },
    cipher: webCryptoCipher,
    getDeviceName: async () => device.name,
    isOnWifi: async () => device.isOnWifi,
  };
}
