import { Map as GlMap } from 'maplibre-gl';
import { type ReactElement, useEffect, useImperativeHandle, useRef, useState } from 'react';

import { toLngLat } from '@/domain/maps/mercator';
import type { MapSource, MapViewProps } from '@/ports/map';

import { GlMapContext } from './GlMapContext';
import { syncSources } from './syncSources';

function createMap(container: HTMLElement, getProps: () => MapViewProps): GlMap {
  const { mapStyle, initialCamera, maxZoom } = getProps();
  const map = new GlMap({
    container,
    style: mapStyle.base,
    center: toLngLat(initialCamera.center),
    zoom: initialCamera.zoom,
    maxZoom,
    attributionControl: false,
    dragRotate: false,
    touchPitch: false,
  });
  map.touchZoomRotate.disableRotation();
  map.keyboard.disableRotation();

  const reportCamera = (isSettled: boolean) => {
    const { lat, lng } = map.getCenter();
    getProps().onCameraChange({ center: { lat, lng }, zoom: map.getZoom() }, isSettled);
  };
  map.on('move', () => reportCamera(false));
  map.on('moveend', () => reportCamera(true));
  // The browser can follow the drag of a marker with a click on the map.
  let isMarkerDrag = false;
  map.on('mousedown', ({ originalEvent: { target } }) => {
    isMarkerDrag = (target as Element).closest('.maplibregl-marker-draggable') !== null;
  });
  map.on('click', ({ lngLat: { lat, lng } }) => {
    if (!isMarkerDrag) getProps().onPress?.({ lat, lng });
  });
  // Browser tests and screenshots wait on these attributes.
  const setBusy = (isBusy: boolean) => {
    container.setAttribute('data-map-state', isBusy ? 'busy' : 'idle');
    container.setAttribute('aria-busy', String(isBusy));
  };
  setBusy(true);
  map.on('render', () => setBusy(true));
  map.on('idle', () => setBusy(false));
  return map;
}

export function MapView(props: MapViewProps): ReactElement {
  const containerRef = useRef<HTMLDivElement>(null);
  const mapRef = useRef<GlMap>(null);
  const propsRef = useRef(props);
  propsRef.current = props;
  const appliedSources = useRef<MapSource[]>([]);
  const [loadedMap, setLoadedMap] = useState<GlMap | null>(null);

  useEffect(() => {
    if (!containerRef.current) return;
    const map = createMap(containerRef.current, () => propsRef.current);
    mapRef.current = map;
    appliedSources.current = [];
    map.once('style.load', () => setLoadedMap(map));
    return () => map.remove();
  }, []);

  const { sources } = props.mapStyle;
  useEffect(() => {
    if (!loadedMap) return;
    syncSources(loadedMap, appliedSources.current, sources);
    appliedSources.current = sources;
  }, [loadedMap, sources]);

  useImperativeHandle(props.ref, () => ({
    moveCamera: ({ center, zoom }) =>
      mapRef.current?.easeTo({ center: toLngLat(center), zoom, duration: 350 }),
  }));

  return (
    <div
      ref={containerRef}
      data-testid="map-view"
      style={{ position: 'absolute', inset: 0, zIndex: 0 }}
    >
      <GlMapContext value={loadedMap}>{props.children}</GlMapContext>
    </div>
  );
}
