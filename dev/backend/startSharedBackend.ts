import { once } from 'node:events';
import { type AddressInfo, createServer } from 'node:net';

import { DEFAULT_PORTS, type EmulatorPorts } from './addresses';
import { readEmulatorPorts } from './readEmulatorPorts';
import { startBackend } from './startBackend';

/** Holds every port open until all are chosen, so that they differ. */
async function findFreePorts(): Promise<EmulatorPorts> {
  const entries = Object.keys(DEFAULT_PORTS).map(name => ({
    name,
    server: createServer().listen(0, '127.0.0.1'),
  }));
  await Promise.all(entries.map(({ server }) => once(server, 'listening')));
  const ports = entries.map(({ name, server }) => [name, (server.address() as AddressInfo).port]);
  await Promise.all(entries.map(({ server }) => once(server.close(), 'close')));
  return Object.fromEntries(ports);
}

/**
 * Starts an empty backend on free ports and names them in the environment, for this process and
 * its children. If the environment already names a backend, that one is used and never stopped.
 */
export async function startSharedBackend(directory: string): Promise<() => Promise<void>> {
  if (readEmulatorPorts()) return async () => undefined;
  const ports = await findFreePorts();
  const stopBackend = await startBackend(ports, directory);
  process.env.SIHADDA_EMULATOR_PORTS = JSON.stringify(ports);
  return stopBackend;
}
