// The viewer page bundles this file, so it imports no library.

export const SHARE_PIN_PATTERN = /^\d{4,6}$/;
export const MAX_SHARE_PIN_LENGTH = 6;
export const SHARE_KEY_BYTES = 32;
export const SHARE_TICKET_HEADER = 'X-Share-Ticket';
/** The viewer page of a share is `<api>/s/<shareId>`. */
export const VIEWER_PATH = 's';

const APP_LINK_PREFIX = 'sihadda://share';
const LINK_PATTERN = new RegExp(
  `(?:${APP_LINK_PREFIX}|/${VIEWER_PATH})/([0-9a-f-]{36})(?:\\?[^\\s#]*)?#([\\w-]{43})(?![\\w-])`,
);

export interface ShareLink {
  shareId: string;
  /** In base64url. It travels in the fragment, which a browser never sends to the server. */
  key: string;
}

export function formatWebLink(apiUrl: string, { shareId, key }: ShareLink): string {
  return `${apiUrl}/${VIEWER_PATH}/${shareId}#${key}`;
}

export function formatAppLink({ shareId, key }: ShareLink): string {
  return `${APP_LINK_PREFIX}/${shareId}#${key}`;
}

/** Finds a web or app link anywhere in `text`. The link's host is ignored, and never contacted. */
export function findShareLink(text: string): ShareLink | null {
  const [, shareId, key] = LINK_PATTERN.exec(text) ?? [];
  return shareId && key ? { shareId, key } : null;
}

/** The context that each chunk is authenticated with, and the directory of the chunks' ids. */
export function getChunkContext(shareId: string): string {
  return `shares/${shareId}`;
}

export function getChunkId(shareId: string, index: number): string {
  return `${getChunkContext(shareId)}/${index}`;
}
