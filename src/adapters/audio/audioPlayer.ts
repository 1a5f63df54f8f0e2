import { createSound } from 'react-native-nitro-sound';

import { AppError } from '@/domain/AppError';
import type { AudioPlayer } from '@/ports/audio';
import type { FileSystem } from '@/ports/files';

const PROGRESS_INTERVAL_SECONDS = 0.1;

export function createAudioPlayer(files: FileSystem): AudioPlayer {
  return {
    async start(path, positionMs, listener) {
      const sound = createSound();
      // Android removes listeners asynchronously, so events can still arrive after `stop`.
      let isActive = false;
      sound.setSubscriptionDuration(PROGRESS_INTERVAL_SECONDS);
      sound.addPlayBackListener(event => isActive && listener.onProgress(event.currentPosition));
      sound.addPlaybackEndListener(() => isActive && listener.onEnd());

      async function stop(): Promise<void> {
        isActive = false;
        sound.removePlayBackListener();
        sound.removePlaybackEndListener();
        await sound.stopPlayer();
      }

      try {
        await sound.startPlayer(files.getUri(path));
        if (positionMs > 0) await sound.seekToPlayer(positionMs);
      } catch (error) {
        await stop();
        throw new AppError('playbackFailed', `startPlayer failed for "${path}": ${error}`);
      }
      isActive = true;

      return {
        async seek(targetMs) {
          await sound.seekToPlayer(targetMs);
        },
        stop,
      };
    },
  };
}
