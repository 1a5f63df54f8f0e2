import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';

import { usePorts } from '@/ports/PortsContext';
import type { Size } from '@contracts/documentWorker/files';
import { type Quad, WHOLE_PHOTO } from '@contracts/documentWorker/scanOperations';

import type { DraftPage } from '../services/scanDraft';
import { useCornerDetector } from './useCornerDetector';

export interface PagePreview extends Size {
  uri: string;
  /** Null if no outline was found in the photo. */
  detectedCorners: Quad | null;
}

/** The page as it will be saved. The last picture stays while a change is being drawn. */
export function usePagePreview(page: DraftPage): UseQueryResult<PagePreview> {
  const { documentWorker, files } = usePorts();
  const detectCorners = useCornerDetector();
  return useQuery({
    queryKey: ['scanPreview', page],
    queryFn: async ({ signal }) => {
      const detectedCorners = await detectCorners(page.path);
      const corners = page.corners ?? detectedCorners ?? WHOLE_PHOTO;
      const { path, width, height } = await documentWorker.run(
        'preview-page',
        { ...page, corners },
        { signal },
      );
      return { uri: files.getUri(path), width, height, detectedCorners };
    },
    staleTime: Infinity,
    gcTime: Infinity,
    placeholderData: keepPreviousData,
  });
}
