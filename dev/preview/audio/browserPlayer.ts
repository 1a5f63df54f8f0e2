import { AppError } from '@/domain/AppError';
import type { AudioPlayer } from '@/ports/audio';
import type { FileSystem } from '@/ports/files';

export function createBrowserPlayer(files: FileSystem): AudioPlayer {
  return {
    async start(path, positionMs, listener) {
      const audio = new Audio(files.getUri(path));
      audio.currentTime = positionMs / 1000;
      audio.ontimeupdate = () => listener.onProgress(audio.currentTime * 1000);
      audio.onended = () => listener.onEnd();
      try {
        await audio.play();
      } catch (error) {
        throw new AppError('playbackFailed', `Audio.play failed for "${path}": ${error}`);
      }
      return {
        async seek(targetMs) {
          audio.currentTime = targetMs / 1000;
        },
        async stop() {
          audio.ontimeupdate = null;
          audio.onended = null;
          audio.pause();
        },
      };
    },
  };
}
