import { subDays } from 'date-fns/subDays';
import { strToU8 } from 'fflate';
import RNFS from 'react-native-fs';
import { randomUUID } from 'react-native-quick-crypto';

import type { OutgoingFile } from '@/ports/exchange';

import PlatformSupport from '../specs/NativePlatformSupport';
import { guardRead, guardWrite } from './fileErrors';
import { convertPathToUri, getAbsolutePath } from './paths';

// On Android, react-native-share's FileProvider serves the cache directory only.
const OUTGOING_DIRECTORY = `${RNFS.CachesDirectoryPath}/outgoing`;
const MAX_FILE_NAME_BYTES = 255;

function truncateFileName(name: string): string {
  const extension = /\.\w{1,8}$/.exec(name)?.[0] ?? '';
  const characters = Array.from(name.slice(0, name.length - extension.length));
  while (strToU8(characters.join('') + extension).length > MAX_FILE_NAME_BYTES) characters.pop();
  return characters.join('') + extension;
}

/** Copies the file into the cache under the name that the recipient sees, and returns its URI. */
export async function stageOutgoingFile(file: OutgoingFile): Promise<string> {
  const sourcePath = getAbsolutePath(file.path);
  const directory = `${OUTGOING_DIRECTORY}/${randomUUID()}`;
  const targetPath = `${directory}/${truncateFileName(file.name.replaceAll('/', '-'))}`;
  await guardRead([sourcePath], () =>
    guardWrite(async () => {
      await RNFS.mkdir(directory);
      await PlatformSupport.copyFile(sourcePath, targetPath);
    }),
  );
  return convertPathToUri(targetPath);
}

export async function removeOutgoingFile(uri: string): Promise<void> {
  await RNFS.unlink(uri.slice(0, uri.lastIndexOf('/')));
}

/** Keeps a day's copies, because a mail app can read an attachment long after it was sent. */
export async function sweepOutgoingFiles(now: Date): Promise<void> {
  if (!(await RNFS.exists(OUTGOING_DIRECTORY))) return;
  for (const entry of await RNFS.readDir(OUTGOING_DIRECTORY)) {
    if (entry.mtime && entry.mtime < subDays(now, 1)) await RNFS.unlink(entry.path);
  }
}
