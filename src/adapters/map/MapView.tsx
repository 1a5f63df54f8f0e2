import {
  Camera,
  type CameraRef,
  Map,
  OfflineManager,
  type ViewState,
} from '@maplibre/maplibre-react-native';
import { type ReactElement, useImperativeHandle, useRef, useState } from 'react';

import { fromLngLat, getBoundsCenter, toLngLat } from '@/domain/maps/mercator';
import type { MapCamera } from '@/domain/maps/types';
import type { MapViewProps } from '@/ports/map';
import { BYTES_PER_MB } from '@contracts/limits';

import { SourceWithLayers } from './SourceWithLayers';

const CAMERA_ANIMATION_MS = 350;
const VIEWED_TILE_CACHE_BYTES = 250 * BYTES_PER_MB;

/** On iOS `center` moves with the safe-area inset, so the visible bounds locate the crosshair. */
function toCamera({ bounds: [west, south, east, north], zoom }: ViewState): MapCamera {
  return { center: getBoundsCenter({ west, south, east, north }), zoom };
}

export function MapView({
  ref,
  mapStyle,
  initialCamera,
  maxZoom,
  onPress,
  onCameraChange,
  children,
}: MapViewProps): ReactElement {
  const [initialViewState] = useState({
    center: toLngLat(initialCamera.center),
    zoom: initialCamera.zoom,
  });
  const cameraRef = useRef<CameraRef>(null);
  const isLoaded = useRef(false);
  // The native camera drops commands until the style has loaded.
  const pendingCamera = useRef<MapCamera | null>(null);

  function moveCamera(camera: MapCamera) {
    pendingCamera.current = isLoaded.current ? null : camera;
    if (!isLoaded.current) return;
    cameraRef.current?.easeTo({
      center: toLngLat(camera.center),
      zoom: camera.zoom,
      duration: CAMERA_ANIMATION_MS,
    });
  }

  function handleStyleLoad() {
    isLoaded.current = true;
    if (pendingCamera.current) moveCamera(pendingCamera.current);
    // On failure the cache keeps its default size, which the user need not hear about.
    OfflineManager.setMaximumAmbientCacheSize(VIEWED_TILE_CACHE_BYTES).catch(() => undefined);
  }

  useImperativeHandle(ref, () => ({ moveCamera }));

  return (
    <Map
      mapStyle={mapStyle.base}
      // A surface view ignores screen transitions.
      androidView="texture"
      touchRotate={false}
      touchPitch={false}
      attribution={false}
      logo={false}
      compass={false}
      onDidFinishLoadingStyle={handleStyleLoad}
      onPress={({ nativeEvent }) => onPress?.(fromLngLat(nativeEvent.lngLat))}
      onRegionIsChanging={({ nativeEvent }) => onCameraChange(toCamera(nativeEvent), false)}
      onRegionDidChange={({ nativeEvent }) => onCameraChange(toCamera(nativeEvent), true)}
    >
      <Camera ref={cameraRef} initialViewState={initialViewState} maxZoom={maxZoom} />
      {mapStyle.sources.map(source => (
        <SourceWithLayers key={source.id} source={source} />
      ))}
      {children}
    </Map>
  );
}
