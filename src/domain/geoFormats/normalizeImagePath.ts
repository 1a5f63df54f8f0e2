/** Windows tools write paths with backslashes, escaped spaces and any letter case. */
export function normalizeImagePath(path: string): string {
  return path
    .replaceAll('\\', '/')
    .replaceAll('%20', ' ')
    .replace(/(^|\/)\.\//g, '$1')
    .toLowerCase();
}
