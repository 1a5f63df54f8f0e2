import type { MapPorts } from '@/ports/map';
import type { PlatformPorts } from '@/ports/platform';

export function createFakeMapPorts(_platform: PlatformPorts): MapPorts {
  return {};
}
