import type { PortalPorts } from '@/ports/portals';

export function createPortalPorts(_platform: object): PortalPorts {
  return {};
}
