import { useMutation } from '@tanstack/react-query';
import { useEffect, useRef, useState } from 'react';
import { AppState } from 'react-native';

import type { Item } from '@/database/schema/items';
import { useLatest } from '@/hooks/useLatest';
import { usePermission } from '@/hooks/usePermission';
import { useWakeLock } from '@/hooks/useWakeLock';
import { useServices } from '@/modules/services';

import {
  type RecordingMeter,
  type RecordingSession,
  type RecordingTarget,
  startRecordingSession,
} from '../services/recordingSession';

const EMPTY_METER: RecordingMeter = { durationMs: 0, recentLevels: [] };

/** `stopped`: the recorder has been released, but its file is not saved yet. */
export type RecorderStatus = 'idle' | 'recording' | 'paused' | 'stopped';

export interface Recorder extends RecordingMeter {
  status: RecorderStatus;
  isBusy: boolean;
  start: (target: RecordingTarget) => void;
  pause: () => void;
  resume: () => void;
  /** Calls `onSaved` with null if no sound was recorded. */
  save: (onSaved: (item: Item | null) => void) => void;
  discard: () => void;
}

export function useRecorder(): Recorder {
  const services = useServices();
  const microphone = usePermission('microphone');
  const session = useRef<RecordingSession | null>(null);
  const [status, setStatus] = useState<RecorderStatus>('idle');
  const [meter, setMeter] = useState(EMPTY_METER);
  // One queue, because the native recorder's calls must not overlap.
  const { mutate: enqueue, isPending } = useMutation({
    scope: { id: 'recorder' },
    mutationFn: (command: () => Promise<unknown>) => command(),
  });

  const reset = (): void => {
    session.current = null;
    setStatus('idle');
    setMeter(EMPTY_METER);
  };

  const recorder: Recorder = {
    ...meter,
    status,
    isBusy: isPending,
    start: target =>
      enqueue(async () => {
        if (session.current || (await microphone.request()) !== 'granted') return;
        session.current = await startRecordingSession(services, target, setMeter);
        setStatus('recording');
      }),
    pause: () =>
      enqueue(async () => {
        await session.current?.pause();
        setStatus(current => (current === 'recording' ? 'paused' : current));
      }),
    resume: () =>
      enqueue(async () => {
        await session.current?.resume();
        setStatus('recording');
      }),
    save: onSaved =>
      enqueue(async () => {
        if (!session.current) return;
        setStatus('stopped');
        const item = await session.current.save();
        reset();
        onSaved(item);
      }),
    discard: () =>
      enqueue(async () => {
        await session.current?.discard();
        reset();
      }),
  };

  const recorderRef = useLatest(recorder);
  useWakeLock(status === 'recording');

  // Android feeds silence to an app in the background, and a call takes the microphone.
  useEffect(() => {
    if (status !== 'recording') return;
    const subscription = AppState.addEventListener('change', appState => {
      if (appState !== 'active') recorderRef.current.pause();
    });
    return () => subscription.remove();
  }, [recorderRef, status]);

  // Leaving the screen keeps the recording.
  useEffect(() => () => recorderRef.current.save(() => undefined), [recorderRef]);

  return recorder;
}
