import type { SecurityPorts } from '@/ports/security';
import type { PlatformPorts } from '@/ports/platform';

export function createPreviewSecurityPorts(_platform: PlatformPorts): SecurityPorts {
  return {};
}
