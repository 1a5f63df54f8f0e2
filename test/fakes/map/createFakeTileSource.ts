import { mkdirSync } from 'node:fs';
import { dirname } from 'node:path';
import { fileURLToPath } from 'node:url';

import Database from 'better-sqlite3';

import type { FileSystem } from '@/ports/files';
import type { TileDatabase, TileDatabaseValue, TileSource } from '@/ports/map';

export interface FakeTileSource extends TileSource {
  requestedUrls: string[];
  /** Replace it to refuse, delay or fail requests. By default every tile is `createTileBytes(url)`. */
  respond: TileSource['fetchTile'];
  cacheClearCount: number;
}

/** A JPEG signature followed by `label`, so that a test can tell tiles apart. */
export function createTileBytes(label: string): Uint8Array {
  return Uint8Array.from([0xff, 0xd8, 0xff, ...Buffer.from(label)]);
}

function openDatabase(absolutePath: string): TileDatabase {
  mkdirSync(dirname(absolutePath), { recursive: true });
  const database = new Database(absolutePath);
  return {
    async execute(sql, parameters = []) {
      const statement = database.prepare(sql);
      if (!statement.reader) {
        statement.run(parameters);
        return [];
      }
      const rows = statement.raw().all(parameters) as TileDatabaseValue[][];
      return rows.map(row =>
        row.map(value => (Buffer.isBuffer(value) ? new Uint8Array(value) : value)),
      );
    },
    async close() {
      database.close();
    },
  };
}

export function createFakeTileSource(files: FileSystem): FakeTileSource {
  const tileSource: FakeTileSource = {
    defaultServer: null,
    requestedUrls: [],
    cacheClearCount: 0,
    respond: async url => ({ status: 200, bytes: createTileBytes(url) }),
    fetchTile(url, signal) {
      tileSource.requestedUrls.push(url);
      return tileSource.respond(url, signal);
    },
    openDatabase: async path => openDatabase(fileURLToPath(files.getUri(path))),
    async clearCache() {
      tileSource.cacheClearCount++;
    },
  };
  return tileSource;
}
