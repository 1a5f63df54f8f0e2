import { fromByteArray, toByteArray } from 'base64-js';

// Web views from 2025 on convert natively, which is many times faster and makes less garbage.
type NativeEncoder = Uint8Array & { toBase64?(): string };
type NativeDecoder = Uint8ArrayConstructor & { fromBase64?(base64: string): Uint8Array };

export function encodeBase64(bytes: NativeEncoder): string {
  return bytes.toBase64?.() ?? fromByteArray(bytes);
}

export function decodeBase64(base64: string): Uint8Array {
  return (Uint8Array as NativeDecoder).fromBase64?.(base64) ?? toByteArray(base64);
}
