import type { SqlConnection } from '@/ports/sql';

import { createDatabase, type Database } from './createDatabase';
import { migrate } from './migrate';
import migrations from './migrations/statements.json';

export async function openDatabase(
  connection: SqlConnection,
  onWrite: (tableName: string) => void,
): Promise<Database> {
  await connection.execute('PRAGMA journal_mode = WAL');
  // A confirmed save must survive a battery that runs out.
  await connection.execute('PRAGMA synchronous = FULL');
  await migrate(connection, migrations);
  await connection.execute('PRAGMA foreign_keys = ON');
  return createDatabase(connection, onWrite);
}
