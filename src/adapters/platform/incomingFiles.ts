import { randomUUID } from 'react-native-quick-crypto';

import type { IncomingFile } from '@/ports/exchange';

import { files, moveIntoDataRoot } from './files';

/** Moves a local copy under `tmp/`. Only the extension of the untrusted `name` enters the path. */
export async function moveIncomingFile(absolutePath: string, name: string): Promise<IncomingFile> {
  const extension = /\.[a-z0-9]{1,8}$/.exec(name.toLowerCase())?.[0] ?? '';
  const path = `tmp/${randomUUID()}${extension}`;
  await moveIntoDataRoot(absolutePath, path);
  return { path, name, sizeBytes: await files.getSize(path) };
}
