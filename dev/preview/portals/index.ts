import type { PortalPorts } from '@/ports/portals';

export function createPreviewPortalPorts(_platform: object): PortalPorts {
  return {};
}
