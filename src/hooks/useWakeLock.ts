import { useEffect } from 'react';

import { usePorts } from '@/ports/PortsContext';

/** Keeps the screen on while `isActive`. */
export function useWakeLock(isActive: boolean): void {
  const { wakeLock } = usePorts();
  useEffect(() => (isActive ? wakeLock.acquire() : undefined), [isActive, wakeLock]);
}
