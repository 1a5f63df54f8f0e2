import { z } from 'zod';

export const TILE_SERVER_ZOOM_RANGE = { min: 12, max: 22 } as const;

const PLACEHOLDERS = ['{z}', '{x}', '{y}'];

function hasOnlyKnownPlaceholders(urlTemplate: string): boolean {
  const placeholders: string[] = urlTemplate.match(/\{[^}]*\}/g) ?? [];
  return (
    PLACEHOLDERS.every(placeholder => placeholders.includes(placeholder)) &&
    placeholders.every(placeholder => PLACEHOLDERS.includes(placeholder))
  );
}

/** Each issue's message is a key of `server.problems` in the maps catalogue. */
export const tileServerSchema = z.object({
  urlTemplate: z
    .string()
    .trim()
    .regex(/^https:\/\/[^\s/]+\/\S+$/i, 'notHttps')
    .refine(hasOnlyKnownPlaceholders, 'placeholders'),
  attribution: z.string().trim().min(1, 'attributionMissing'),
  maxZoom: z
    .int('zoomOutOfRange')
    .min(TILE_SERVER_ZOOM_RANGE.min, 'zoomOutOfRange')
    .max(TILE_SERVER_ZOOM_RANGE.max, 'zoomOutOfRange'),
});

export type TileServer = z.infer<typeof tileServerSchema>;
