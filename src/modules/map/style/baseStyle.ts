import type { MapStyle } from '@/ports/map';

/** Invisible layers, from bottom to top, that keep sources in order whenever they are added. */
export const ANCHOR_IDS = {
  coarsePacks: 'above-coarse-packs',
  grid: 'above-grid',
  server: 'above-server',
  packs: 'above-packs',
  overlay: 'above-overlay',
  shapes: 'above-shapes',
  user: 'above-user',
} as const;

export function createBaseStyle(backgroundColor: string): MapStyle['base'] {
  return {
    version: 8,
    sources: {},
    layers: [
      { id: 'background', type: 'background', paint: { 'background-color': backgroundColor } },
      ...Object.values(ANCHOR_IDS).map(id => ({
        id,
        type: 'background' as const,
        layout: { visibility: 'none' as const },
      })),
    ],
  };
}
