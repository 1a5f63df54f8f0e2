import type { EmulatorPorts } from './addresses';

/** The ports of the backend that `startSharedBackend` started, if any. */
export function readEmulatorPorts(): EmulatorPorts | undefined {
  const json = process.env.SIHADDA_EMULATOR_PORTS;
  return json ? JSON.parse(json) : undefined;
}
