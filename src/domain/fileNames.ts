import { removeInvisibleMarks } from './removeInvisibleMarks';

/** The separator in a gata number, a date or a time: `108/2`, `11/01/2027`, `14:30`. */
const NUMBER_SEPARATOR = /(\d)[/:](?=\d)/g;
const RESERVED_CHARACTERS = /[\\/:*?"<>|#%\s\p{Cc}]+/gu;
const CUT_SURROGATE_PAIR = /[\uD800-\uDBFF]$/;
/** In UTF-16 code units. Each takes at most 3 bytes, and file systems allow 255. */
const MAX_BASE_NAME_LENGTH = 70;

/** The lower-case extension without its dot, or an empty string. */
export function getExtension(fileName: string): string {
  return /\.([a-z0-9]{1,8})$/i.exec(fileName)?.[1]?.toLowerCase() ?? '';
}

export function removeExtension(fileName: string): string {
  return fileName.replace(/\.[a-z0-9]{1,8}$/i, '');
}

/** Turns a title into a name that every file system and messaging app accepts. */
export function createFileName(title: string, extension: string): string {
  const cleanTitle = removeInvisibleMarks(title)
    .replace(NUMBER_SEPARATOR, '$1-')
    .replace(RESERVED_CHARACTERS, ' ')
    .replace(/^[. ]+/, '');
  const baseName = cleanTitle.slice(0, MAX_BASE_NAME_LENGTH).replace(CUT_SURROGATE_PAIR, '').trim();
  return `${baseName || 'Sihadda'}.${extension}`;
}

const MIME_TYPES: Record<string, string> = {
  aac: 'audio/aac',
  csv: 'text/csv',
  jpeg: 'image/jpeg',
  jpg: 'image/jpeg',
  m4a: 'audio/mp4',
  pdf: 'application/pdf',
  png: 'image/png',
  txt: 'text/plain',
  wav: 'audio/wav',
  webp: 'image/webp',
  zip: 'application/zip',
};

export function getMimeType(fileName: string): string {
  return MIME_TYPES[getExtension(fileName)] ?? 'application/octet-stream';
}
