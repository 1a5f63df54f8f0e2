import type { TileCoverage, TileIndex } from '@/domain/maps/types';
import type { Ports } from '@/ports/types';

export type TilePorts = Pick<Ports, 'files' | 'tileSource'>;

export interface TilePackDescription extends TileCoverage {
  /** Empty when the pack gives none, like `attribution`. */
  name: string;
  attribution: string;
}

export interface TilePackReader {
  readTile(tile: TileIndex): Promise<Uint8Array | null>;
  close(): Promise<void>;
}
