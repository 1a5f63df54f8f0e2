import Sqlite from 'better-sqlite3';

import type { SqlConnection, SqlValue } from '@/ports/sql';

export function openSqliteConnection(filePath: string): SqlConnection & { close(): void } {
  const database = new Sqlite(filePath);
  // As on a phone, where the app has to turn them on itself.
  database.pragma('foreign_keys = OFF');
  return {
    execute: async (statement, parameters = []) => {
      const prepared = database.prepare(statement);
      if (prepared.reader) return prepared.raw().all(parameters) as SqlValue[][];
      prepared.run(parameters);
      return [];
    },
    close: () => database.close(),
  };
}
