import type { Database } from '@/database/createDatabase';
import { openDatabase } from '@/database/openDatabase';
import { createRequiredContext } from '@/hooks/createRequiredContext';
import type { Ports } from '@/ports/types';

/** What a service function needs to do I/O, with or without React. */
export interface Services {
  ports: Ports;
  database: Database;
  /** Reports the table of every insert, update and delete. Returns the unsubscribe. */
  subscribeToWrites(listener: (tableName: string) => void): () => void;
}

export const [ServicesContext, useServices] = createRequiredContext<Services>('ServicesContext');

export async function openServices(ports: Ports): Promise<Services> {
  const listeners = new Set<(tableName: string) => void>();
  const database = await openDatabase(await ports.openDatabase(), tableName =>
    listeners.forEach(listener => listener(tableName)),
  );
  return {
    ports,
    database,
    subscribeToWrites: listener => {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}

/** The id and timestamps of a new row. */
export function createRecordFields({ ports }: Services): {
  id: string;
  createdAt: Date;
  updatedAt: Date;
} {
  const now = ports.clock.now();
  return { id: ports.createUuid(), createdAt: now, updatedAt: now };
}

export const TEMPORARY_DIRECTORY = 'tmp';

/** A new path for scratch output. Its directory is emptied at every launch. */
export function createTemporaryPath({ ports }: Pick<Services, 'ports'>, extension: string): string {
  return `${TEMPORARY_DIRECTORY}/${ports.createUuid()}.${extension}`;
}
