import { fromByteArray, toByteArray } from 'base64-js';

export function encodeBase64Url(bytes: Uint8Array): string {
  return fromByteArray(bytes).replace(/\+/g, '-').replace(/\//g, '_').replace(/=/g, '');
}

/** base64-js reads the URL alphabet, but needs the padding. */
export function decodeBase64Url(text: string): Uint8Array {
  return toByteArray(text.padEnd(Math.ceil(text.length / 4) * 4, '='));
}
