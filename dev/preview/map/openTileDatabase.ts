import initSqlite from '@sqlite.org/sqlite-wasm';

import type { FileSystem } from '@/ports/files';
import type { TileDatabase, TileDatabaseValue } from '@/ports/map';

/** Loads the whole file into memory, and writes it back on close if rows were changed. */
export async function openTileDatabase(files: FileSystem, path: string): Promise<TileDatabase> {
  const { capi, oo1, wasm } = await initSqlite();
  const database = new oo1.DB();
  if (await files.exists(path)) {
    const bytes = await files.read(path);
    const flags = capi.SQLITE_DESERIALIZE_FREEONCLOSE | capi.SQLITE_DESERIALIZE_RESIZEABLE;
    const pointer = wasm.allocFromTypedArray(bytes);
    database.checkRc(
      capi.sqlite3_deserialize(database, 'main', pointer, bytes.length, bytes.length, flags),
    );
  }
  return {
    execute: async (statement, parameters) =>
      database.selectArrays(statement, parameters) as TileDatabaseValue[][],
    async close() {
      if (database.changes(true) > 0) await files.write(path, capi.sqlite3_js_db_export(database));
      database.close();
    },
  };
}
