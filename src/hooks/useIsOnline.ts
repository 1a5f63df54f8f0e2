import { useEffect, useState } from 'react';

import { usePorts } from '@/ports/PortsContext';

export function useIsOnline(): boolean {
  const { network } = usePorts();
  const [isOnline, setIsOnline] = useState(true);
  useEffect(() => network.subscribe(setIsOnline), [network]);
  return isOnline;
}
