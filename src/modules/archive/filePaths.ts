export const USER_FILE_DIRECTORIES = ['items', 'thumbnails', 'attachments'];

/** No segment starts with a dot, so a match cannot leave its directory. */
export const USER_FILE_PATH = new RegExp(
  `^(${USER_FILE_DIRECTORIES.join('|')})(/[\\w-][\\w.-]*)+$`,
);

function isContainer(value: unknown): value is object {
  return typeof value === 'object' && value !== null && !(value instanceof Date);
}

/** Every string in a row, those inside its JSON columns included. */
export function listStrings(value: unknown): string[] {
  if (typeof value === 'string') return [value];
  return isContainer(value) ? Object.values(value).flatMap(listStrings) : [];
}

export function listFilePaths(row: unknown): string[] {
  return [...new Set(listStrings(row).filter(text => USER_FILE_PATH.test(text)))];
}

export function replaceFilePaths<Value>(value: Value, newPaths: Map<string, string>): Value {
  if (typeof value === 'string') return (newPaths.get(value) ?? value) as Value;
  if (Array.isArray(value))
    return value.map(element => replaceFilePaths(element, newPaths)) as Value;
  if (!isContainer(value)) return value;
  const entries = Object.entries(value).map(([key, field]) => [
    key,
    replaceFilePaths(field, newPaths),
  ]);
  return Object.fromEntries(entries) as Value;
}
