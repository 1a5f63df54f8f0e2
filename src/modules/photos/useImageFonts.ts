import { queryOptions, useQuery, useQueryClient } from '@tanstack/react-query';

import { type ImageFonts, loadImageFonts } from '@/imaging/text';
import { usePorts } from '@/ports/PortsContext';

function useFontQueryOptions() {
  const { readFont } = usePorts();
  return queryOptions({
    queryKey: ['imageFonts'],
    queryFn: () => loadImageFonts(readFont),
    staleTime: Infinity,
    gcTime: Infinity,
    structuralSharing: false,
  });
}

/** The fonts for a live Skia preview. Undefined until they have loaded, once per launch. */
export function useImageFonts(): ImageFonts | undefined {
  return useQuery(useFontQueryOptions()).data;
}

/** Returns a function that gives the same fonts to a background task, loading them on demand. */
export function useImageFontLoader(): () => Promise<ImageFonts> {
  const queryClient = useQueryClient();
  const options = useFontQueryOptions();
  return () => queryClient.fetchQuery(options);
}
