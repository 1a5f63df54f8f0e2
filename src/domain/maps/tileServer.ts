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

export const tileServerSchema = z.object({
  urlTemplate: z
    .string()
    .trim()
    .regex(/^https:\/\/[^\s/]+\/\S+$/i)
    .refine(hasOnlyKnownPlaceholders),
  attribution: z.string().trim().min(1),
  maxZoom: z.int().min(TILE_SERVER_ZOOM_RANGE.min).max(TILE_SERVER_ZOOM_RANGE.max),
});

export type TileServer = z.infer<typeof tileServerSchema>;
