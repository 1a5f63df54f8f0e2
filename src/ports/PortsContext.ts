import { createContext, useContext } from 'react';

import type { Ports } from './types';

export const PortsContext = createContext<Ports | null>(null);

export function usePorts(): Ports {
  const ports = useContext(PortsContext);
  if (!ports) throw new Error('usePorts was called outside PortsContext.');
  return ports;
}
