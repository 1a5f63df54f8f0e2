import { Mutex } from 'async-mutex';
import type { BaseSQLiteDatabase } from 'drizzle-orm/sqlite-core';
import { drizzle, type SqliteRemoteResult } from 'drizzle-orm/sqlite-proxy';

import type { SqlConnection, SqlValue } from '@/ports/sql';

/**
 * The database or an open transaction. Inside `transaction`, use only the argument of its
 * callback: a statement on the outer database waits for the transaction to end.
 */
export type Database = BaseSQLiteDatabase<'async', SqliteRemoteResult>;

// The proxy driver reads `casing` only from its third parameter.
const DRIZZLE_CONFIG = { casing: 'snake_case' } as const;
const WRITE_STATEMENT = /^\s*(?:insert(?: or \w+)? into|update|delete from) "?(\w+)/i;

/** `onWrite` receives the name of each table that a statement changes. */
export function createDatabase(
  connection: SqlConnection,
  onWrite: (tableName: string) => void,
): Database {
  async function execute(
    statement: string,
    parameters: SqlValue[],
    method: string,
  ): Promise<{ rows: unknown[] }> {
    const rows = await connection.execute(statement, parameters);
    const tableName = WRITE_STATEMENT.exec(statement)?.[1];
    if (tableName) onWrite(tableName);
    // For `get`, the driver expects the row itself, or undefined.
    return { rows: method === 'get' ? (rows[0] as unknown[]) : rows };
  }

  // There is one connection, so a statement run during a transaction would become part of it.
  const mutex = new Mutex();
  const unguardedDatabase = drizzle(execute, undefined, DRIZZLE_CONFIG);
  const database: Database = drizzle(
    (statement, parameters, method) =>
      mutex.runExclusive(() => execute(statement, parameters, method)),
    undefined,
    DRIZZLE_CONFIG,
  );
  database.transaction = runStatements =>
    mutex.runExclusive(async () => {
      await connection.execute('BEGIN IMMEDIATE');
      try {
        const result = await runStatements(unguardedDatabase as never);
        await connection.execute('COMMIT');
        return result;
      } catch (error) {
        // After a full disk SQLite has already rolled back, and ROLLBACK would hide that cause.
        await connection.execute('ROLLBACK').catch(() => undefined);
        throw error;
      }
    });
  return database;
}
