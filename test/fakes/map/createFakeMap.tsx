import { act } from '@testing-library/react-native';
import { createContext, useContext, useEffect, useImperativeHandle, useRef } from 'react';
import { View } from 'react-native';

import type { LatLng } from '@/domain/geometry/types';
import type { MapCamera } from '@/domain/maps/types';
import type { MapMarkerProps, MapPorts, MapStyle, MapViewProps } from '@/ports/map';

/** Each control acts on the most recently mounted map, which is the one on the top screen. */
export interface FakeMapControls {
  press(position: LatLng): void;
  pressMarker(id: string): void;
  dragMarker(id: string, position: LatLng): void;
  moveCamera(camera: { center: LatLng; zoom?: number }): void;
  getCamera(): MapCamera;
  getStyle(): MapStyle;
}

interface MountedMap {
  props: MapViewProps;
  camera: MapCamera;
  markers: MarkerRegistry;
}

type MarkerRegistry = Map<string, MapMarkerProps>;

const MarkerRegistryContext = createContext<MarkerRegistry>(new Map());

function MapMarker(props: MapMarkerProps) {
  const markers = useContext(MarkerRegistryContext);
  useEffect(() => {
    markers.set(props.id, props);
    return () => void markers.delete(props.id);
  });
  return (
    <View testID={`map-marker-${props.id}`} accessibilityLabel={props.accessibilityLabel}>
      {props.children}
    </View>
  );
}

function setCamera(map: MountedMap, camera: MapCamera) {
  map.camera = camera;
  map.props.onCameraChange(camera, true);
}

export function createFakeMap(): Omit<MapPorts, 'tileSource'> & { map: FakeMapControls } {
  const mountedMaps: MountedMap[] = [];

  function MapView(props: MapViewProps) {
    const map = useRef<MountedMap>({
      props,
      camera: props.initialCamera,
      markers: new Map(),
    }).current;
    map.props = props;
    useImperativeHandle(props.ref, () => ({ moveCamera: camera => setCamera(map, camera) }));
    useEffect(() => {
      mountedMaps.push(map);
      return () => void mountedMaps.splice(mountedMaps.indexOf(map), 1);
    }, [map]);
    return (
      <View testID="map-view">
        <MarkerRegistryContext value={map.markers}>{props.children}</MarkerRegistryContext>
      </View>
    );
  }

  function getMap(): MountedMap {
    const map = mountedMaps.at(-1);
    if (!map) throw new Error('No map is mounted.');
    return map;
  }

  function getMarker(id: string): MapMarkerProps {
    const { markers } = getMap();
    const marker = markers.get(id);
    if (!marker) throw new Error(`No marker has id "${id}"; found: ${[...markers.keys()].join()}.`);
    return marker;
  }

  return {
    MapView,
    MapMarker,
    map: {
      press: position => act(() => void getMap().props.onPress?.(position)),
      pressMarker: id => act(() => void getMarker(id).onPress?.()),
      dragMarker(id, position) {
        act(() => void getMarker(id).onDrag?.(position));
        act(() => void getMarker(id).onDragEnd?.(position));
      },
      moveCamera: camera => act(() => setCamera(getMap(), { ...getMap().camera, ...camera })),
      getCamera: () => getMap().camera,
      getStyle: () => getMap().props.mapStyle,
    },
  };
}
