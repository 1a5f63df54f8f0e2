import { useQueryClient } from '@tanstack/react-query';

import { usePorts } from '@/ports/PortsContext';

import type { CornerDetector } from '../services/saveScan';

/** Detects each photo's outline once, for its previews and for saving. */
export function useCornerDetector(): CornerDetector {
  const { documentWorker } = usePorts();
  const queryClient = useQueryClient();
  return path =>
    queryClient.fetchQuery({
      queryKey: ['scanCorners', path],
      queryFn: async () => (await documentWorker.run('detect-page', { path })).corners,
      staleTime: Infinity,
      gcTime: Infinity,
    });
}
