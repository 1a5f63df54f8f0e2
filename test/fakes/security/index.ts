import type { SecurityPorts } from '@/ports/security';
import type { PlatformPorts } from '@/ports/platform';

export function createFakeSecurityPorts(_platform: PlatformPorts): SecurityPorts {
  return {};
}
