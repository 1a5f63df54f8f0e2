import { GeoJSONSource, ImageSource, Layer, RasterSource } from '@maplibre/maplibre-react-native';
import { memo } from 'react';

import { toCornerLngLats } from '@/domain/maps/mercator';
import { TILE_SIZE } from '@/domain/maps/tileGrid';
import type { TilePackFormat } from '@/domain/maps/types';
import type { MapSource } from '@/ports/map';

import { convertPathToUri, getAbsolutePath } from '../platform/paths';

/** The default of 18 rounds corners to about 2 cm, which shows at the closest zoom. */
const GEOJSON_MAX_ZOOM = 22;

function getPackUrl(path: string, format: TilePackFormat): string {
  const fileUri = convertPathToUri(getAbsolutePath(path));
  return format === 'pmtiles' ? `pmtiles://${fileUri}` : fileUri.replace('file:', 'mbtiles:');
}

export const SourceWithLayers = memo(({ source }: { source: MapSource }) => {
  const { id, data, beforeId } = source;
  const layers = source.layers.map(layer => (
    <Layer key={layer.id} {...layer} beforeId={beforeId} />
  ));

  switch (data.type) {
    case 'tileServer':
      return (
        <RasterSource
          id={id}
          tiles={[data.urlTemplate]}
          maxzoom={data.maxZoom}
          tileSize={TILE_SIZE}
        >
          {layers}
        </RasterSource>
      );
    case 'tilePack':
      return (
        <RasterSource id={id} url={getPackUrl(data.path, data.format)} tileSize={TILE_SIZE}>
          {layers}
        </RasterSource>
      );
    case 'image':
      return (
        <ImageSource id={id} url={data.url} coordinates={toCornerLngLats(data.corners)}>
          {layers}
        </ImageSource>
      );
    case 'geojson':
      return (
        <GeoJSONSource id={id} data={data.features} maxzoom={GEOJSON_MAX_ZOOM}>
          {layers}
        </GeoJSONSource>
      );
  }
});
