import RNFS from 'react-native-fs';

/** The only directory that the document worker's web view may read on iOS. */
export const DATA_ROOT = `${RNFS.DocumentDirectoryPath}/data`;

/** Outside `DATA_ROOT`, so that the web view cannot read the database on iOS. */
export const DATABASE_DIRECTORY = `${RNFS.DocumentDirectoryPath}/database`;

export function getAbsolutePath(path: string): string {
  if (path.startsWith('/') || path.split('/').includes('..')) {
    throw new Error(`path must be relative to the data root, received "${path}".`);
  }
  return `${DATA_ROOT}/${path}`;
}

export function convertPathToUri(absolutePath: string): string {
  return `file://${absolutePath.split('/').map(encodeURIComponent).join('/')}`;
}

export function convertUriToPath(fileUri: string): string {
  return decodeURIComponent(fileUri.replace(/^file:\/\//, ''));
}

export async function createParentDirectory(absolutePath: string): Promise<void> {
  await RNFS.mkdir(absolutePath.slice(0, absolutePath.lastIndexOf('/')));
}
