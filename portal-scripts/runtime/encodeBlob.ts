import { fromByteArray } from 'base64-js';

export async function encodeBlob(blob: Blob): Promise<string> {
  return fromByteArray(new Uint8Array(await blob.arrayBuffer()));
}
