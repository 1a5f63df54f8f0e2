import { decompressSync, strFromU8 } from 'fflate';
import { Compression, PMTiles, TileType } from 'pmtiles';
import { z } from 'zod';

import type { FileSystem } from '@/ports/files';

import { createNotRasterError } from './errors';
import type { TilePackDescription, TilePackReader } from './types';

const RASTER_TILE_TYPES = [TileType.Png, TileType.Jpeg, TileType.Webp];

const metadataSchema = z
  .object({ name: z.string().catch(''), attribution: z.string().catch('') })
  .catch({ name: '', attribution: '' });

function decompress(bytes: Uint8Array, compression: Compression): Uint8Array {
  return compression === Compression.Gzip ? decompressSync(bytes) : bytes;
}

function copyToArrayBuffer(bytes: Uint8Array): ArrayBuffer {
  return new Uint8Array(bytes).buffer;
}

function openArchive(files: FileSystem, path: string): PMTiles {
  const source = {
    getKey: () => path,
    getBytes: async (offset: number, byteCount: number) => ({
      data: copyToArrayBuffer(await files.readRange(path, offset, byteCount)),
    }),
  };
  return new PMTiles(source, undefined, async (buffer, compression) =>
    copyToArrayBuffer(decompress(new Uint8Array(buffer), compression)),
  );
}

export async function describePmtiles(
  files: FileSystem,
  path: string,
): Promise<TilePackDescription> {
  const header = await openArchive(files, path).getHeader();
  if (!RASTER_TILE_TYPES.includes(header.tileType)) throw createNotRasterError();
  const expectedBytes = Math.max(
    header.tileDataOffset + (header.tileDataLength ?? 0),
    header.jsonMetadataOffset + header.jsonMetadataLength,
  );
  const sizeBytes = await files.getSize(path);
  if (sizeBytes < expectedBytes) {
    throw new Error(`sizeBytes is ${sizeBytes}, but the header requires ${expectedBytes}.`);
  }

  // The library's getMetadata needs TextDecoder, which Hermes lacks.
  const metadata = decompress(
    await files.readRange(path, header.jsonMetadataOffset, header.jsonMetadataLength),
    header.internalCompression,
  );
  return {
    ...metadataSchema.parse(JSON.parse(strFromU8(metadata) || '{}')),
    minZoom: header.minZoom,
    maxZoom: header.maxZoom,
    bounds: {
      west: header.minLon,
      south: header.minLat,
      east: header.maxLon,
      north: header.maxLat,
    },
  };
}

export function createPmtilesReader(files: FileSystem, path: string): TilePackReader {
  const archive = openArchive(files, path);
  return {
    async readTile({ zoom, column, row }) {
      const response = await archive.getZxy(zoom, column, row);
      return response ? new Uint8Array(response.data) : null;
    },
    close: async () => undefined,
  };
}
