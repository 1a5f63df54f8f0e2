import { readEmulatorPorts } from '@dev/backend/readEmulatorPorts';

export function getEmulatorPorts() {
  const ports = readEmulatorPorts();
  if (!ports) throw new Error('Only a *.emulator.test file can use the emulators.');
  return ports;
}
