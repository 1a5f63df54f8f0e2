import {
  keepPreviousData,
  queryOptions,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';

import type { DocumentWorker } from '@/ports/documents';
import { usePorts } from '@/ports/PortsContext';
import type { Size } from '@contracts/documentWorker/files';
import { type Quad, WHOLE_PHOTO } from '@contracts/documentWorker/scanOperations';

import type { DraftPage } from '../services/scanDraft';

export interface PagePreview extends Size {
  uri: string;
  /** Null if no outline was found in the photo. */
  detectedCorners: Quad | null;
}

function createDetectionQuery(worker: DocumentWorker, path: string) {
  return queryOptions({
    queryKey: ['scanDetection', path],
    queryFn: () => worker.run('detect-page', { path }),
    staleTime: Infinity,
  });
}

/** The page as it will be saved. The last picture stays while a change is being drawn. */
export function usePagePreview(page: DraftPage): UseQueryResult<PagePreview> {
  const { documentWorker, files } = usePorts();
  const queryClient = useQueryClient();
  return useQuery({
    queryKey: ['scanPreview', page],
    queryFn: async ({ signal }) => {
      const detection = await queryClient.fetchQuery(
        createDetectionQuery(documentWorker, page.path),
      );
      const corners = page.corners ?? detection.corners ?? WHOLE_PHOTO;
      const { path, width, height } = await documentWorker.run(
        'preview-page',
        { ...page, corners },
        { signal },
      );
      return { uri: files.getUri(path), width, height, detectedCorners: detection.corners };
    },
    staleTime: Infinity,
    placeholderData: keepPreviousData,
  });
}
