export type TileImageFormat = 'png' | 'jpg' | 'webp';

function hasText(bytes: Uint8Array, offset: number, text: string): boolean {
  return [...text].every((character, index) => bytes[offset + index] === character.charCodeAt(0));
}

/** Returns null for anything that the map cannot draw, such as a vector tile or an error page. */
export function detectTileImageFormat(bytes: Uint8Array): TileImageFormat | null {
  if (hasText(bytes, 0, '\x89PNG')) return 'png';
  if (hasText(bytes, 0, '\xFF\xD8\xFF')) return 'jpg';
  if (hasText(bytes, 0, 'RIFF') && hasText(bytes, 8, 'WEBP')) return 'webp';
  return null;
}
