import type {
  AudioPlayer,
  AudioRecorder,
  PlaybackListener,
  RecordingProgress,
} from '@/ports/audio';
import type { FileSystem } from '@/ports/files';
import type { PlatformPorts } from '@/ports/platform';

const BYTES_PER_MS = 4;

export interface FakeAudioRecorder extends AudioRecorder {
  status: 'stopped' | 'recording' | 'paused';
  /** Appends `durationMs` of sound to the open recording, unless it is paused. */
  captureSound(durationMs: number): Promise<void>;
  /** Ends the recorder as a process kill does: its later calls never complete. */
  kill(): void;
}

export interface FakeAudioPlayer extends AudioPlayer {
  /** The playback in progress, or null. */
  current: { path: string; positionMs: number; listener: PlaybackListener } | null;
}

function createFakeRecorder(files: FileSystem): FakeAudioRecorder {
  let target: { path: string; onProgress: (progress: RecordingProgress) => void } | null = null;
  let totalDurationMs = 0;
  let isKilled = false;
  const createStatusSetter = (status: FakeAudioRecorder['status']) => async () => {
    if (isKilled) await new Promise(() => {});
    recorder.status = status;
  };
  const recorder: FakeAudioRecorder = {
    fileExtension: 'aac',
    status: 'stopped',
    async start(path, onProgress) {
      await files.write(path, new Uint8Array());
      target = { path, onProgress };
      totalDurationMs = 0;
      recorder.status = 'recording';
      return {
        pause: createStatusSetter('paused'),
        resume: createStatusSetter('recording'),
        stop: createStatusSetter('stopped'),
      };
    },
    kill() {
      isKilled = true;
    },
    async captureSound(durationMs) {
      if (!target || recorder.status !== 'recording') return;
      totalDurationMs += durationMs;
      await files.append(target.path, new Uint8Array(durationMs * BYTES_PER_MS));
      target.onProgress({ durationMs: totalDurationMs, level: 0.5 });
    },
  };
  return recorder;
}

function createFakePlayer(): FakeAudioPlayer {
  const player: FakeAudioPlayer = {
    current: null,
    async start(path, positionMs, listener) {
      const current = { path, positionMs, listener };
      player.current = current;
      return {
        async seek(targetMs) {
          current.positionMs = targetMs;
        },
        async stop() {
          player.current = null;
        },
      };
    },
  };
  return player;
}

export function createFakeAudioPorts({ files }: PlatformPorts): {
  audioRecorder: FakeAudioRecorder;
  audioPlayer: FakeAudioPlayer;
} {
  return { audioRecorder: createFakeRecorder(files), audioPlayer: createFakePlayer() };
}
