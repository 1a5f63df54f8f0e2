import { useQuery } from '@tanstack/react-query';

import { usePorts } from '@/ports/PortsContext';

/** Undefined until the first check completes. Checked again on return from the settings app. */
export function useHasBiometrics(): boolean | undefined {
  const { biometrics } = usePorts();
  return useQuery({
    queryKey: ['hasBiometrics'],
    queryFn: () => biometrics.isAvailable(),
    refetchOnWindowFocus: true,
  }).data;
}
