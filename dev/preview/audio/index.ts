import type { AudioPorts } from '@/ports/audio';
import type { PlatformPorts } from '@/ports/platform';

import { createBrowserPlayer } from './browserPlayer';
import { createToneRecorder } from './toneRecorder';

export function createPreviewAudioPorts({ files }: PlatformPorts): AudioPorts {
  return { audioRecorder: createToneRecorder(files), audioPlayer: createBrowserPlayer(files) };
}
