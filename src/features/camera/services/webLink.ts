import { URL } from 'whatwg-url-minimum';

export interface WebLink {
  /** In ASCII, so that a look-alike letter from another script shows as punycode. */
  host: string;
  href: string;
}

/**
 * Returns null for anything but one http or https address. React Native's global `URL` is not
 * used: it reports the wrong host for an address that contains `@`.
 */
export function parseWebLink(text: string): WebLink | null {
  const address = text.trim();
  const url = /^https?:\/\/\S+$/i.test(address) ? URL.parse(address) : null;
  return url && { host: url.host, href: url.href };
}
