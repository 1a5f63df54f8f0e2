import { mockNativeModule } from '@test/native/mockNativeModule';

import type * as DatabaseModule from '../database';
import './fileModules';

mockNativeModule('OPSQLite', []);
const executeRaw = jest.fn(async () => ({ rawRows: [['खिरिया', 214, null]] }));
const open = jest.fn(() => ({ executeRaw }));
// op-sqlite's native code installs this global.
Object.assign(globalThis, { __OPSQLiteProxy: { open } });

const { openDatabase }: typeof DatabaseModule = require('../database');

it('opens the database outside the data root', async () => {
  await openDatabase();
  expect(open).toHaveBeenCalledWith({ name: 'sihadda.db', location: '/documents/database' });
});

it('returns rows as arrays in column order', async () => {
  const connection = await openDatabase();
  expect(await connection.execute('SELECT ?, ?, ?', ['खिरिया', 214, null])).toEqual([
    ['खिरिया', 214, null],
  ]);
});
