import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import type { Size } from '@/imaging/geometry';
import { usePorts } from '@/ports/PortsContext';

/** The upright size in pixels, from the file's header. */
export function useImageSize(path: string): UseQueryResult<Size> {
  const { imageResizer } = usePorts();
  return useQuery({ queryKey: ['imageSize', path], queryFn: () => imageResizer.getSize(path) });
}
