import type { MapPorts } from '@/ports/map';
import type { PlatformPorts } from '@/ports/platform';

import { createFakeMap, type FakeMapControls } from './createFakeMap';
import { createFakeTileSource, type FakeTileSource } from './createFakeTileSource';

export interface FakeMapPorts extends MapPorts {
  map: FakeMapControls;
  tileSource: FakeTileSource;
}

export function createFakeMapPorts({ files }: PlatformPorts): FakeMapPorts {
  return { ...createFakeMap(), tileSource: createFakeTileSource(files) };
}
