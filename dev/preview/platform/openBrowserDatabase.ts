import initSqlite from '@sqlite.org/sqlite-wasm';

import type { SqlConnection, SqlValue } from '@/ports/sql';

/** SQLite's pages live in localStorage, so the data survives a reload. */
export async function openBrowserDatabase(): Promise<SqlConnection> {
  const database = new (await initSqlite()).oo1.JsStorageDb('local');
  return {
    execute: async (statement, parameters = []) =>
      database.selectArrays(
        statement,
        parameters.length > 0 ? parameters : undefined,
      ) as SqlValue[][],
  };
}
