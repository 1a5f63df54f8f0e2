import type { MapPorts } from '@/ports/map';
import type { PlatformPorts } from '@/ports/platform';

export function createPreviewMapPorts(_platform: PlatformPorts): MapPorts {
  return {};
}
