import { AppError } from '@/domain/AppError';
import type { SqlConnection } from '@/ports/sql';

/** Applies the pending migrations, each a list of statements, in one transaction. */
export async function migrate(connection: SqlConnection, migrations: string[][]): Promise<void> {
  const version = Number((await connection.execute('PRAGMA user_version'))[0]?.[0]);
  if (version > migrations.length) {
    throw new AppError(
      'databaseTooNew',
      `Database user_version ${version} exceeds the known migration count ${migrations.length}.`,
    );
  }
  if (version === migrations.length) return;

  // A migration that rebuilds a table drops it, which would cascade with foreign keys on.
  await connection.execute('PRAGMA foreign_keys = OFF');
  await connection.execute('BEGIN IMMEDIATE');
  try {
    for (const statement of migrations.slice(version).flat()) await connection.execute(statement);
    await connection.execute(`PRAGMA user_version = ${migrations.length}`);
    await connection.execute('COMMIT');
  } catch (error) {
    // After a full disk SQLite has already rolled back, and ROLLBACK would hide that cause.
    await connection.execute('ROLLBACK').catch(() => undefined);
    throw error;
  }
}
