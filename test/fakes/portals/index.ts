import type { PortalPorts } from '@/ports/portals';

export function createFakePortalPorts(_platform: object): PortalPorts {
  return {};
}
