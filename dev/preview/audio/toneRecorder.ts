import type { AudioRecorder } from '@/ports/audio';
import type { FileSystem } from '@/ports/files';

const SAMPLE_RATE_HZ = 8000;
const TONE_HZ = 220;
const CHUNK_DURATION_MS = 100;
const UNKNOWN_LENGTH = 0xffffffff;

/** The header of an 8-bit mono WAV stream of unknown length, so that any prefix is playable. */
function createWavHeader(): Uint8Array {
  const header = new TextEncoder().encode('RIFF....WAVEfmt ....................data....');
  const view = new DataView(header.buffer);
  view.setUint32(4, UNKNOWN_LENGTH, true);
  view.setUint32(16, 16, true); // Format chunk size.
  view.setUint16(20, 1, true); // PCM.
  view.setUint16(22, 1, true); // Channel count.
  view.setUint32(24, SAMPLE_RATE_HZ, true);
  view.setUint32(28, SAMPLE_RATE_HZ, true); // Bytes per second.
  view.setUint16(32, 1, true); // Bytes per frame.
  view.setUint16(34, 8, true); // Bits per sample.
  view.setUint32(40, UNKNOWN_LENGTH, true);
  return header;
}

function createToneChunk(level: number): Uint8Array {
  return Uint8Array.from(
    { length: (SAMPLE_RATE_HZ * CHUNK_DURATION_MS) / 1000 },
    (_, index) => 128 + 30 * level * Math.sin((2 * Math.PI * TONE_HZ * index) / SAMPLE_RATE_HZ),
  );
}

/** Records a tone whose loudness varies like speech, so that the preview needs no microphone. */
export function createToneRecorder(files: FileSystem): AudioRecorder {
  return {
    fileExtension: 'wav',
    async start(path, onProgress) {
      await files.write(path, createWavHeader());
      let durationMs = 0;
      let isPaused = false;
      let lastWrite = Promise.resolve();
      const timer = setInterval(() => {
        if (isPaused) return;
        durationMs += CHUNK_DURATION_MS;
        const level = 0.1 + 0.8 * Math.abs(Math.sin(durationMs / 170) * Math.sin(durationMs / 730));
        lastWrite = lastWrite.then(() => files.append(path, createToneChunk(level)));
        onProgress({ durationMs, level });
      }, CHUNK_DURATION_MS);
      return {
        async pause() {
          isPaused = true;
        },
        async resume() {
          isPaused = false;
        },
        async stop() {
          clearInterval(timer);
          await lastWrite;
        },
      };
    },
  };
}
