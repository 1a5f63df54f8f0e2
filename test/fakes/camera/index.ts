import type { CameraPorts } from '@/ports/camera';
import type { PlatformPorts } from '@/ports/platform';

export function createFakeCameraPorts(_platform: PlatformPorts): CameraPorts {
  return {};
}
