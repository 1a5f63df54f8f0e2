import { open } from '@op-engineering/op-sqlite';

import type { SqlConnection, SqlValue } from '@/ports/sql';

import { DATABASE_DIRECTORY } from './paths';

export async function openDatabase(): Promise<SqlConnection> {
  const database = open({ name: 'sihadda.db', location: DATABASE_DIRECTORY });
  return {
    async execute(statement, parameters = []) {
      const { rawRows } = await database.executeRaw(statement, parameters);
      // The schema has no BLOB column, so every value is text, a number or NULL.
      return rawRows as SqlValue[][];
    },
  };
}
