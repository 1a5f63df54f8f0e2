import type { CameraPorts } from '@/ports/camera';
import type { PlatformPorts } from '@/ports/platform';

export function createCameraPorts(_platform: PlatformPorts): CameraPorts {
  return {};
}
