import type { GeoJSONSource, ImageSource, Map as GlMap, SourceSpecification } from 'maplibre-gl';

import { toCornerLngLats } from '@/domain/maps/mercator';
import { TILE_SIZE } from '@/domain/maps/tileGrid';
import type { MapSource, MapSourceData } from '@/ports/map';

type PaintName = Parameters<GlMap['setPaintProperty']>[1];

function toSpecification(data: MapSourceData): SourceSpecification {
  switch (data.type) {
    case 'tileServer':
      return {
        type: 'raster',
        tiles: [data.urlTemplate],
        maxzoom: data.maxZoom,
        tileSize: TILE_SIZE,
      };
    case 'tilePack':
      return { type: 'raster', url: `${data.format}://${data.path}`, tileSize: TILE_SIZE };
    case 'image':
      return { type: 'image', url: data.url, coordinates: toCornerLngLats(data.corners) };
    case 'geojson':
      return { type: 'geojson', data: data.features, maxzoom: 22 };
  }
}

function updateSource(map: GlMap, { id, data, layers }: MapSource) {
  if (data.type === 'geojson') void map.getSource<GeoJSONSource>(id)?.setData(data.features);
  if (data.type === 'image') {
    map.getSource<ImageSource>(id)?.setCoordinates(toCornerLngLats(data.corners));
  }
  for (const layer of layers) {
    for (const [name, value] of Object.entries(layer.paint ?? {})) {
      map.setPaintProperty(layer.id, name as PaintName, value);
    }
  }
}

/** Changes the map's sources and layers from `previous` to `next`. */
export function syncSources(map: GlMap, previous: MapSource[], next: MapSource[]): void {
  for (const source of previous.filter(({ id }) => !next.some(other => other.id === id))) {
    source.layers.forEach(layer => map.removeLayer(layer.id));
    map.removeSource(source.id);
  }
  for (const source of next.filter(candidate => !previous.includes(candidate))) {
    if (map.getSource(source.id)) {
      updateSource(map, source);
    } else {
      map.addSource(source.id, toSpecification(source.data));
      source.layers.forEach(layer => map.addLayer(layer, source.beforeId));
    }
  }
}
