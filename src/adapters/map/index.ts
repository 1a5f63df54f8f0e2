import type { MapPorts } from '@/ports/map';
import type { PlatformPorts } from '@/ports/platform';

import { createTileSource } from './createTileSource';
import { MapMarker } from './MapMarker';
import { MapView } from './MapView';

export function createMapPorts(_platform: PlatformPorts): MapPorts {
  return { MapView, MapMarker, tileSource: createTileSource() };
}
