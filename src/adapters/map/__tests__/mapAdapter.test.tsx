import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';

import { open } from '@op-engineering/op-sqlite';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { createRef } from 'react';
import { Platform, Text } from 'react-native';

import { createBaseStyle } from '@/modules/map/style/baseStyle';
import { createPackSource } from '@/modules/map/style/rasterSources';
import type { MapViewHandle, MapViewProps } from '@/ports/map';

import { createTileSource } from '../createTileSource';
import { MapMarker } from '../MapMarker';
import { MapView } from '../MapView';

const mockEaseTo = jest.fn();
const mockRefresh = jest.fn();

jest.mock('react-native-fs', () => ({ DocumentDirectoryPath: '/documents', mkdir: jest.fn() }));
jest.mock('@op-engineering/op-sqlite', () => ({ open: jest.fn() }));
jest.mock('@maplibre/maplibre-react-native', () => ({
  Map: 'Map',
  Marker: 'Marker',
  ViewAnnotation: 'ViewAnnotation',
  RasterSource: 'RasterSource',
  Layer: 'Layer',
  Camera: ({ ref }) => {
    ref.current = { easeTo: mockEaseTo };
    return null;
  },
  OfflineManager: { setMaximumAmbientCacheSize: async () => {} },
}));

const POSITION = { lat: 26.85, lng: 80.95 };
const CAMERA = { center: POSITION, zoom: 17 };

function renderMap({ sources = [], ...props }: Partial<MapViewProps> & { sources? } = {}) {
  const mapStyle = { base: createBaseStyle('white'), sources };
  render(
    <MapView
      mapStyle={mapStyle}
      initialCamera={CAMERA}
      maxZoom={22}
      onCameraChange={jest.fn()}
      {...props}
    />,
  );
}

const getNativeView = (type: string) => screen.UNSAFE_getByType(type as never);

describe('map view', () => {
  it.each([
    ['mbtiles', 'mbtiles:///documents/data/tiles/a'],
    ['pmtiles', 'pmtiles://file:///documents/data/tiles/a'],
  ] as const)("gives MapLibre's URL for a pack in %s", (format, url) => {
    renderMap({ sources: [createPackSource({ path: 'tiles/a', format, maxZoom: 18 })] });

    expect(getNativeView('RasterSource').props.url).toBe(url);
  });

  it('reports a press as latitude and longitude', () => {
    const onPress = jest.fn();
    renderMap({ onPress });
    getNativeView('Map').props.onPress({ nativeEvent: { lngLat: [80.95, 26.85] } });

    expect(onPress).toHaveBeenCalledWith(POSITION);
  });

  it('reports the middle of the visible bounds as the centre', () => {
    const onCameraChange = jest.fn();
    renderMap({ onCameraChange });
    const nativeEvent = { bounds: [80, -1, 82, 1], center: [81, 0.1], zoom: 8 };
    fireEvent(getNativeView('Map'), 'regionDidChange', { nativeEvent });

    const center = { lat: expect.closeTo(0, 9), lng: expect.closeTo(81, 9) };
    expect(onCameraChange).toHaveBeenCalledWith({ center, zoom: 8 }, true);
  });

  it('holds a camera command until the style has loaded', () => {
    const ref = createRef<MapViewHandle>();
    renderMap({ ref });
    ref.current!.moveCamera({ center: POSITION, zoom: 19 });
    expect(mockEaseTo).not.toHaveBeenCalled();
    fireEvent(getNativeView('Map'), 'didFinishLoadingStyle');

    expect(mockEaseTo).toHaveBeenCalledWith(
      expect.objectContaining({ center: [80.95, 26.85], zoom: 19 }),
    );
  });
});

describe('marker', () => {
  const createMarker = (props: object, label = '1') => (
    <MapMarker id="corner" position={POSITION} {...props}>
      <Text>{label}</Text>
    </MapMarker>
  );
  const renderMarker = (props: object) =>
    render(createMarker(props), { createNodeMock: () => ({ refresh: mockRefresh }) });

  afterEach(() => {
    jest.restoreAllMocks();
    jest.useRealTimers();
  });

  it.each([
    ['android', 'Marker'],
    ['ios', 'ViewAnnotation'],
  ] as const)('on %s keeps its press from reaching the map', (system, viewType) => {
    jest.replaceProperty(Platform, 'OS', system);
    const stopPropagation = jest.fn();
    renderMarker({ onPress: jest.fn() });
    getNativeView(viewType).props.onPress({ stopPropagation });

    expect(stopPropagation).toHaveBeenCalled();
  });

  it('on iOS replaces an annotation as soon as it is selected', () => {
    renderMarker({});
    const selectedAnnotation = getNativeView('ViewAnnotation');
    fireEvent(selectedAnnotation, 'select');

    expect(getNativeView('ViewAnnotation') === selectedAnnotation).toBe(false);
  });

  it('on Android redraws changed children in the next frame', () => {
    jest.replaceProperty(Platform, 'OS', 'android');
    jest.useFakeTimers();
    const props = { onDragEnd: jest.fn() };
    renderMarker(props);
    fireEvent(screen.getByText('1'), 'layout');
    screen.rerender(createMarker(props, '2'));
    expect(mockRefresh).not.toHaveBeenCalled();
    jest.runOnlyPendingTimers();

    expect(mockRefresh).toHaveBeenCalledTimes(1);
  });

  it('reports where a drag ended', () => {
    const onDragEnd = jest.fn();
    renderMarker({ onDragEnd });
    fireEvent(getNativeView('ViewAnnotation'), 'dragEnd', { nativeEvent: { lngLat: [81, 27] } });

    expect(onDragEnd).toHaveBeenCalledWith({ lat: 27, lng: 81 });
  });
});

describe('tile source', () => {
  it('opens a pack by directory and name, and returns blobs as bytes', async () => {
    const executeRaw = async () => ({ rawRows: [[12, Uint8Array.of(1, 2).buffer]] });
    jest.mocked(open).mockReturnValue({ executeRaw } as never);
    const database = await createTileSource().openDatabase('tiles/a.mbtiles');

    expect(open).toHaveBeenCalledWith({ location: '/documents/data/tiles', name: 'a.mbtiles' });
    expect(await database.execute('SELECT 1')).toEqual([[12, Uint8Array.of(1, 2)]]);
  });

  it("returns a response's status and bytes", async () => {
    const server = createServer((_request, response) => response.writeHead(404).end(Buffer.of(7)));
    await new Promise<void>(resolve => server.listen(0, '127.0.0.1', resolve));
    const url = `http://127.0.0.1:${(server.address() as AddressInfo).port}/12/2969/1730`;
    const result = await createTileSource()
      .fetchTile(url, new AbortController().signal)
      .finally(() => server.close());

    expect(result).toEqual({ status: 404, bytes: Uint8Array.of(7) });
  });
});
