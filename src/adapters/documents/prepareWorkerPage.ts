import { strFromU8, strToU8 } from 'fflate';
import { Platform } from 'react-native';
import { copyFile, MainBundlePath, readFile } from 'react-native-fs';

import type { FileSystem } from '@/ports/files';

import { createParentDirectory, getAbsolutePath } from '../platform/paths';

const WORKER_DIRECTORY = 'document-worker';
/** A hash of the build's contents. */
const VERSION_PATH = `${WORKER_DIRECTORY}/version.txt`;
/** Written after the copy, so that an interrupted copy is redone. */
const COPIED_VERSION_PATH = `${WORKER_DIRECTORY}/copied-version.txt`;

export interface WorkerPage {
  uri: string;
  /** The one directory that iOS lets the page read. */
  readAccessUri?: string;
}

async function copyBundledWorker(files: FileSystem): Promise<void> {
  const bundledVersion = await readFile(`${MainBundlePath}/${VERSION_PATH}`);
  if (await files.exists(COPIED_VERSION_PATH)) {
    if (strFromU8(await files.read(COPIED_VERSION_PATH)) === bundledVersion) return;
  }
  await files.remove(WORKER_DIRECTORY);
  await createParentDirectory(getAbsolutePath(WORKER_DIRECTORY));
  // On iOS, copyFile copies a directory tree.
  await copyFile(`${MainBundlePath}/${WORKER_DIRECTORY}`, getAbsolutePath(WORKER_DIRECTORY));
  await files.write(COPIED_VERSION_PATH, strToU8(bundledVersion));
}

/** iOS grants a page one read root, so there the page is copied beside the user's files. */
export async function prepareWorkerPage(files: FileSystem): Promise<WorkerPage> {
  if (Platform.OS === 'android') {
    return { uri: `file:///android_asset/${WORKER_DIRECTORY}/index.html` };
  }
  await copyBundledWorker(files);
  return { uri: files.getUri(`${WORKER_DIRECTORY}/index.html`), readAccessUri: files.getUri('') };
}
