import { OfflineManager } from '@maplibre/maplibre-react-native';
import { open } from '@op-engineering/op-sqlite';

import { buildConfig } from '@/config/buildConfig';
import type { TileDatabase, TileDatabaseValue, TileSource } from '@/ports/map';

import { createParentDirectory, getAbsolutePath } from '../platform/paths';

async function openDatabase(path: string): Promise<TileDatabase> {
  const absolutePath = getAbsolutePath(path);
  const separatorIndex = absolutePath.lastIndexOf('/');
  await createParentDirectory(absolutePath);
  const database = open({
    location: absolutePath.slice(0, separatorIndex),
    name: absolutePath.slice(separatorIndex + 1),
  });
  return {
    async execute(statement, parameters = []) {
      const { rawRows } = await database.executeRaw(statement, parameters);
      return rawRows.map(row =>
        row.map(value => (value instanceof ArrayBuffer ? new Uint8Array(value) : value)),
      ) as TileDatabaseValue[][];
    },
    async close() {
      database.close();
    },
  };
}

export function createTileSource(): TileSource {
  return {
    defaultServer: buildConfig.tileServer,
    async fetchTile(url, signal) {
      const response = await fetch(url, { signal });
      return { status: response.status, bytes: new Uint8Array(await response.arrayBuffer()) };
    },
    openDatabase,
    clearCache: () => OfflineManager.clearAmbientCache(),
  };
}
