import {
  AudioEncoderAndroidType,
  type AudioSet,
  AudioSourceAndroidType,
  createSound,
  OutputFormatAndroidType,
} from 'react-native-nitro-sound';

import { AppError } from '@/domain/AppError';
import type { AudioRecorder } from '@/ports/audio';
import type { FileSystem } from '@/ports/files';

import { getAbsolutePath } from '../platform/paths';

const PROGRESS_INTERVAL_SECONDS = 0.1;
const SILENCE_DECIBELS = -60;

// ADTS has no trailing index, unlike MPEG-4, so a truncated file still plays. iOS selects the
// container from the `.aac` extension. A constant would load the library at launch.
function getSpeechSettings(): AudioSet {
  return {
    AudioSourceAndroid: AudioSourceAndroidType.MIC,
    OutputFormatAndroid: OutputFormatAndroidType.AAC_ADTS,
    AudioEncoderAndroid: AudioEncoderAndroidType.AAC,
    AVFormatIDKeyIOS: 'aac',
    AudioQuality: 'low',
    AudioEncodingBitRate: 32_000,
  };
}

function convertDecibelsToLevel(decibels: number): number {
  return Math.min(1, Math.max(0, 1 - decibels / SILENCE_DECIBELS));
}

export function createAudioRecorder(files: FileSystem): AudioRecorder {
  return {
    fileExtension: 'aac',
    async start(path, onProgress) {
      // The native recorders create no parent directory, and take a plain path instead of a URI.
      await files.write(path, new Uint8Array());

      const sound = createSound();
      sound.setSubscriptionDuration(PROGRESS_INTERVAL_SECONDS);
      sound.addRecordBackListener(({ currentPosition, currentMetering = SILENCE_DECIBELS }) =>
        onProgress({ durationMs: currentPosition, level: convertDecibelsToLevel(currentMetering) }),
      );
      try {
        await sound.startRecorder(getAbsolutePath(path), getSpeechSettings(), true);
      } catch (error) {
        sound.removeRecordBackListener();
        throw new AppError('recordingFailed', `startRecorder failed for "${path}": ${error}`);
      }

      return {
        async pause() {
          try {
            await sound.pauseRecorder();
          } catch (error) {
            // iOS has already paused the recorder when a phone call took the audio session.
            if (!String(error).includes('Recorder is not recording')) throw error;
          }
        },
        async resume() {
          await sound.resumeRecorder();
        },
        async stop() {
          sound.removeRecordBackListener();
          await sound.stopRecorder();
        },
      };
    },
  };
}
