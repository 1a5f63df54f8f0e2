import { open } from '@op-engineering/op-sqlite';

import type { SqlConnection, SqlValue } from '@/ports/sql';

import { DATABASE_DIRECTORY } from './paths';

export async function openDatabase(): Promise<SqlConnection> {
  const database = open({ name: 'sihadda.db', location: DATABASE_DIRECTORY });
  await database.executeRaw('PRAGMA journal_mode = WAL');
  // A widget's connection can read while the app's connection writes or migrates.
  await database.executeRaw('PRAGMA busy_timeout = 5000');
  return {
    async execute(statement, parameters = []) {
      const { rawRows } = await database.executeRaw(statement, parameters);
      // The schema has no BLOB column, so every value is text, a number or NULL.
      return rawRows as SqlValue[][];
    },
  };
}
