import type { Item } from '@/database/schema/items';
import type { Services } from '@/modules/services';

import {
  discardRecording,
  type RecordingDraft,
  saveRecording,
  saveRecordingDraft,
} from './recordingDrafts';
import { BAR_COUNT, resampleLevels } from './waveform';

const CHECKPOINT_INTERVAL_MS = 1_000;

export type RecordingTarget = Pick<RecordingDraft, 'title' | 'workFileId' | 'visitId'>;

export interface RecordingMeter {
  durationMs: number;
  recentLevels: number[];
}

export interface RecordingSession {
  pause(): Promise<void>;
  resume(): Promise<void>;
  /** Resolves to null if no sound was recorded. It can be called again after a failure. */
  save(): Promise<Item | null>;
  discard(): Promise<void>;
}

export async function startRecordingSession(
  services: Services,
  target: RecordingTarget,
  onMeter: (meter: RecordingMeter) => void,
): Promise<RecordingSession> {
  const { audioRecorder, clock, createUuid } = services.ports;
  const path = `drafts/${createUuid()}.${audioRecorder.fileExtension}`;
  const startedAtMs = clock.now().getTime();
  const levels: number[] = [];
  let durationMs = 0;
  let checkpointMs = 0;
  const createDraft = (): RecordingDraft => ({
    ...target,
    path,
    startedAtMs,
    durationMs,
    levels: resampleLevels(levels),
  });

  await saveRecordingDraft(services, createDraft());
  const recording = await audioRecorder.start(path, progress => {
    durationMs = progress.durationMs;
    levels.push(progress.level);
    onMeter({ durationMs, recentLevels: levels.slice(-BAR_COUNT) });
    if (durationMs - checkpointMs < CHECKPOINT_INTERVAL_MS) return;
    checkpointMs = durationMs;
    // A missed checkpoint only leaves a shorter duration on a recovered note; `save` reports failures.
    saveRecordingDraft(services, createDraft()).catch(() => undefined);
  });

  // Android's recorder throws on stop when it has no sound yet. The file decides what is kept.
  const stopRecorder = () => recording.stop().catch(() => undefined);

  return {
    pause: recording.pause,
    resume: recording.resume,
    async save() {
      await stopRecorder();
      return saveRecording(services, createDraft());
    },
    async discard() {
      await stopRecorder();
      await discardRecording(services, path);
    },
  };
}
