import path from 'node:path';

import { AppError } from '@/domain/AppError';
import { createDirectoryFileSystem } from '@dev/node/createDirectoryFileSystem';
import { openSqliteConnection } from '@dev/node/openSqliteConnection';

/** Real files and real SQLite under `rootDirectory`, on a disk that a test can fill. */
export function createFakeStorage(rootDirectory: string) {
  const directoryFiles = createDirectoryFileSystem(path.join(rootDirectory, 'data'));
  const storedValues = new Map<string, string>();
  const connectionClosers: (() => void)[] = [];

  const requireSpace =
    operation =>
    async (...parameters) => {
      if (disk.isFull) throw new AppError('storageFull', 'The fake disk is full.');
      return operation(...parameters);
    };

  const disk = {
    isFull: false,
    /** Ends the connections as a process kill does: their later statements never complete. */
    closeConnections: () => connectionClosers.splice(0).forEach(close => close()),
  };

  return {
    disk,
    files: {
      ...directoryFiles,
      write: requireSpace(directoryFiles.write),
      append: requireSpace(directoryFiles.append),
      copy: requireSpace(directoryFiles.copy),
      getFreeBytes: async () => (disk.isFull ? 0 : 50e9),
    },
    openDatabase: async () => {
      const connection = openSqliteConnection(path.join(rootDirectory, 'sihadda.db'));
      let isClosed = false;
      connectionClosers.push(() => {
        isClosed = true;
        connection.close();
      });
      return {
        execute: async (statement, parameters) => {
          if (isClosed) return new Promise<never>(() => {});
          if (disk.isFull && /^(insert|update)/i.test(statement)) {
            throw new Error('database or disk is full');
          }
          return connection.execute(statement, parameters);
        },
      };
    },
    keyValueStore: {
      getItem: async key => storedValues.get(key) ?? null,
      setItem: async (key, value) => void storedValues.set(key, value),
      removeItem: async key => void storedValues.delete(key),
    },
  };
}
