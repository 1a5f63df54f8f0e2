import type { AudioPorts } from '@/ports/audio';
import type { PlatformPorts } from '@/ports/platform';

import { createAudioPlayer } from './audioPlayer';
import { createAudioRecorder } from './audioRecorder';

export function createAudioPorts({ files }: Pick<PlatformPorts, 'files'>): AudioPorts {
  return { audioRecorder: createAudioRecorder(files), audioPlayer: createAudioPlayer(files) };
}
