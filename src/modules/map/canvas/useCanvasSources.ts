import { useMemo } from 'react';

import { createGridLines } from '@/domain/maps/metricGrid';
import { coversCamera } from '@/domain/maps/tileGrid';
import type { MapCamera, Size } from '@/domain/maps/types';
import type { MapSource } from '@/ports/map';
import { usePorts } from '@/ports/PortsContext';
import { useTheme } from '@/theme';

import { useMapPreferences } from '../mapPreferences';
import { DEFAULT_OVERLAY_OPACITY, useOverlays } from '../overlays/overlayService';
import { useOverlayImages } from '../overlays/useOverlayImages';
import { isVillageMap } from '../overlays/villageMaps';
import { createBackdropSource } from '../style/createBackdropSource';
import { createImageSource, createPackSource, createServerSource } from '../style/rasterSources';
import { createGridSource, createShapeSource, createUserSource } from '../style/vectorSources';
import { useTilePacks } from '../tiles/tilePackService';
import type { MapCanvasProps } from '../types';

/** The grid extends past the view, so that it is already drawn where the user pans. */
const GRID_VIEW_MULTIPLE = 3;

/** `hidden` by the user's choice; `missing` when nothing covers the middle of the view. */
export type ImageryState = 'shown' | 'hidden' | 'missing';

interface Layer {
  sources: MapSource[];
  attributions: string[];
}

function useImagery(camera: MapCamera): Layer & { imageryState: ImageryState } {
  const { server, isImageryVisible, isLoaded } = useMapPreferences();
  const { data: packs, isPending } = useTilePacks();
  const sources = useMemo(
    () => [...(server ? [createServerSource(server)] : []), ...(packs ?? []).map(createPackSource)],
    [server, packs],
  );
  if (!isImageryVisible) return { sources: [], attributions: [], imageryState: 'hidden' };

  const providers = [...(packs ?? []).filter(pack => coversCamera(pack, camera)), server].filter(
    provider => provider !== null,
  );
  const isMissing = isLoaded && !isPending && providers.length === 0;
  return {
    sources,
    attributions: providers.map(provider => provider.attribution),
    imageryState: isMissing ? 'missing' : 'shown',
  };
}

function useOverlay(draft: MapCanvasProps['draftOverlay'], camera: MapCamera, size: Size): Layer {
  const { files } = usePorts();
  const { overlayId } = useMapPreferences();
  const savedOverlay = useOverlays().data?.find(({ id }) => id === overlayId);
  const overlay = draft === undefined ? savedOverlay : undefined;
  const savedImages = useOverlayImages(overlay, camera, size);
  const sources = useMemo(() => {
    const opacity = overlay?.opacity ?? DEFAULT_OVERLAY_OPACITY;
    const offset = { eastM: overlay?.offsetEastM ?? 0, northM: overlay?.offsetNorthM ?? 0 };
    const imageSources = (draft ? [draft] : savedImages).map(image =>
      createImageSource(image, files.getUri(image.path), { opacity, offset }),
    );
    return overlay && isVillageMap(overlay)
      ? [createBackdropSource(overlay), ...imageSources]
      : imageSources;
  }, [draft, savedImages, overlay, files]);
  const attributions = overlay?.content.kind === 'tilePack' ? [overlay.content.attribution] : [];
  return { sources, attributions };
}

/** Everything that the canvas draws. The grid lies under the imagery and shows through its gaps. */
export function useCanvasSources(
  { shapes, userPosition, draftOverlay }: MapCanvasProps,
  camera: MapCamera,
  size: Size,
): Layer & { imageryState: ImageryState } {
  const { colors } = useTheme();
  const imagery = useImagery(camera);
  const overlay = useOverlay(draftOverlay, camera, size);
  const gridSource = useMemo(() => {
    const gridSize = {
      width: size.width * GRID_VIEW_MULTIPLE,
      height: size.height * GRID_VIEW_MULTIPLE,
    };
    return createGridSource(createGridLines(camera, gridSize), colors.controlBorder);
  }, [camera, size, colors]);
  const shapeSource = useMemo(() => createShapeSource(shapes ?? []), [shapes]);
  const userSources = useMemo(
    () => (userPosition ? [createUserSource(userPosition)] : []),
    [userPosition],
  );

  return {
    sources: [gridSource, ...imagery.sources, ...overlay.sources, shapeSource, ...userSources],
    attributions: [...new Set([...imagery.attributions, ...overlay.attributions])].filter(Boolean),
    imageryState: imagery.imageryState,
  };
}
