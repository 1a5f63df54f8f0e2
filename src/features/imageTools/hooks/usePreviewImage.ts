import type { SkImage } from '@shopify/react-native-skia';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { decodeImage } from '@/imaging/bitmap';
import { readJpeg } from '@/modules/photos';
import { useServices } from '@/modules/services';

const PREVIEW_PIXEL_COUNT = 1_500_000;

/** A screen-sized copy to edit on. The edits are applied to the full image afterwards. */
export function usePreviewImage(path: string): UseQueryResult<SkImage> {
  const services = useServices();
  return useQuery({
    queryKey: ['previewImage', path],
    queryFn: async () => decodeImage(await readJpeg(services, path, PREVIEW_PIXEL_COUNT)),
    structuralSharing: false,
  });
}
