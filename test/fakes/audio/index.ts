import type { AudioPorts } from '@/ports/audio';
import type { PlatformPorts } from '@/ports/platform';

export function createFakeAudioPorts(_platform: PlatformPorts): AudioPorts {
  return {};
}
