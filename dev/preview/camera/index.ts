import type { CameraPorts } from '@/ports/camera';
import type { PlatformPorts } from '@/ports/platform';

export function createPreviewCameraPorts(_platform: PlatformPorts): CameraPorts {
  return {};
}
