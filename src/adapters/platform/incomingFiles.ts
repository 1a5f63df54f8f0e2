import { randomUUID } from 'react-native-quick-crypto';

import type { IncomingFile } from '@/ports/exchange';

import { files, moveIntoDataRoot } from './files';

/** Only the extension of the untrusted `name` enters the path. */
function createIncomingPath(name: string): string {
  const extension = /\.[a-z0-9]{1,8}$/.exec(name.toLowerCase())?.[0] ?? '';
  return `tmp/${randomUUID()}${extension}`;
}

export async function moveIncomingFile(absolutePath: string, name: string): Promise<IncomingFile> {
  const path = createIncomingPath(name);
  await moveIntoDataRoot(absolutePath, path);
  return { path, name, sizeBytes: await files.getSize(path) };
}

export async function createEmptyIncomingFile(name: string): Promise<IncomingFile> {
  const path = createIncomingPath(name);
  await files.write(path, new Uint8Array());
  return { path, name, sizeBytes: 0 };
}
