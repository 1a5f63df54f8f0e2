import type { Feature } from 'geojson';

import { toLngLat } from '@/domain/maps/mercator';
import type { MapSource } from '@/ports/map';
import { mapColors } from '@/theme/mapColors';

import { getDrawnCorners, type VillageMap } from '../overlays/villageMaps';
import { ANCHOR_IDS } from './baseStyle';

const MAX_BACKDROP_OPACITY = 0.45;

/** A sheet is dark lines on a transparent ground, which dark imagery or the dark theme would hide. */
export function createBackdropSource(villageMap: VillageMap): MapSource {
  const id = `backdrop:${villageMap.id}`;
  const corners = getDrawnCorners(villageMap);
  const feature: Feature = {
    type: 'Feature',
    properties: {},
    geometry: { type: 'Polygon', coordinates: [[...corners, corners[0]].map(toLngLat)] },
  };
  const paint = {
    'fill-color': mapColors.sheetBackdrop,
    'fill-opacity': MAX_BACKDROP_OPACITY * villageMap.opacity,
  };
  return {
    id,
    data: { type: 'geojson', features: { type: 'FeatureCollection', features: [feature] } },
    beforeId: ANCHOR_IDS.overlay,
    layers: [{ id, source: id, type: 'fill', paint }],
  };
}
