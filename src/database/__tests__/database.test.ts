import { openSqliteConnection } from '@dev/node/openSqliteConnection';

import { migrate } from '../migrate';
import { openDatabase } from '../openDatabase';
import { items } from '../schema/items';
import { villages } from '../schema/user';

const createRow = (id: string) => ({
  id,
  name: id,
  createdAt: new Date(0),
  updatedAt: new Date(0),
});
const openMemoryDatabase = (onWrite = () => {}) =>
  openDatabase(openSqliteConnection(':memory:'), onWrite);

describe('migrate', () => {
  const first = ['CREATE TABLE plots (name TEXT)', "INSERT INTO plots VALUES ('214')"];

  test('applies only the pending migrations and keeps the data', async () => {
    const connection = openSqliteConnection(':memory:');
    await migrate(connection, [first]);
    await migrate(connection, [first, ['ALTER TABLE plots ADD area REAL DEFAULT 1']]);
    expect(await connection.execute('SELECT * FROM plots')).toEqual([['214', 1]]);
  });

  test('changes nothing when a statement fails', async () => {
    const connection = openSqliteConnection(':memory:');
    await migrate(connection, [first]);
    await migrate(connection, [first, ['DELETE FROM plots', 'NOT SQL']]).catch(() => {});
    expect(await connection.execute('SELECT * FROM plots')).toEqual([['214']]);
  });

  test('refuses a database from a newer version', async () => {
    const connection = openSqliteConnection(':memory:');
    await migrate(connection, [first, []]);
    await expect(migrate(connection, [first])).rejects.toMatchObject({ kind: 'databaseTooNew' });
  });
});

test('foreign keys are enforced', async () => {
  const database = await openMemoryDatabase();
  const item = { ...createRow('a'), kind: 'note', title: 'a', workFileId: 'missing' };
  await expect(database.insert(items).values(item)).rejects.toMatchObject({
    cause: { code: 'SQLITE_CONSTRAINT_FOREIGNKEY' },
  });
});

test('a write made during a failing transaction is not rolled back with it', async () => {
  const database = await openMemoryDatabase();
  const failingTransaction = database.transaction(async transaction => {
    await transaction.insert(villages).values(createRow('inside'));
    await new Promise(resolve => setTimeout(resolve, 20));
    throw new Error('failure');
  });
  await Promise.allSettled([
    failingTransaction,
    database.insert(villages).values(createRow('outside')),
  ]);
  expect(await database.select({ id: villages.id }).from(villages)).toEqual([{ id: 'outside' }]);
});

test('reports the table of a write and not of a read', async () => {
  const onWrite = jest.fn();
  const database = await openMemoryDatabase(onWrite);
  await database.insert(villages).values(createRow('a'));
  await database.select().from(items);
  expect(onWrite.mock.calls).toEqual([['villages']]);
});
