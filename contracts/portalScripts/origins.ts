import { URL } from 'whatwg-url-minimum';

/** React Native's global URL is not a conforming parser, and a page can replace its own. */
export function parseUrl(url: string): URL | null {
  try {
    return new URL(url);
  } catch {
    return null;
  }
}

/** Returns null unless `url` is a valid https URL. */
export function getHttpsOrigin(url: string): string | null {
  const parsedUrl = parseUrl(url);
  return parsedUrl?.protocol === 'https:' ? parsedUrl.origin : null;
}
