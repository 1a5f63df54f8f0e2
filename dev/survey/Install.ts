import { randomUUID } from 'node:crypto';

import { openServices, type Services } from '@/modules/services/services';
import type { SqlConnection } from '@/ports/sql';
import type { Ports } from '@/ports/types';
import { openSqliteConnection } from '@dev/node/openSqliteConnection';
import { createAdjustableClock, createAdjustableNetwork } from '@dev/standIns/deviceState';

/** The app's storage, which outlives the processes that use it. */
export class Install {
  private readonly connection = openSqliteConnection(':memory:');
  private readonly storedValues = new Map<string, string>();
  private processId = 0;

  /** Starts a process, with only the ports that the engine uses. */
  launch(): Promise<Services> {
    const { processId, storedValues } = this;
    const execute: SqlConnection['execute'] = (...parameters) =>
      processId === this.processId
        ? this.connection.execute(...parameters)
        : new Promise(() => undefined);
    const ports: Partial<Ports> = {
      openDatabase: async () => ({ ...this.connection, execute }),
      keyValueStore: {
        getItem: async key => storedValues.get(key) ?? null,
        setItem: async (key, value) => void storedValues.set(key, value),
        removeItem: async key => void storedValues.delete(key),
      },
      createUuid: randomUUID,
      clock: createAdjustableClock(),
      network: createAdjustableNetwork(),
    };
    return openServices(ports as Ports);
  }

  /** From now on, no statement of the running process is executed or answered. */
  kill(): void {
    this.processId++;
  }
}
