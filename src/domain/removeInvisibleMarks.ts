/** The zero-width space, the byte order mark and the marks that set the direction of text. */
const INVISIBLE_MARKS = /[\u200B\u200E\u200F\u202A-\u202E\u2060\u2066-\u2069\uFEFF]/g;

/** Messaging apps and web pages add these to copied text. Joiners stay, since they shape Hindi. */
export function removeInvisibleMarks(text: string): string {
  return text.replace(INVISIBLE_MARKS, '');
}
