import { useEffect, useState } from 'react';
import { useStore } from 'zustand';

import type { SurveyJob } from '@/database/schema/survey';
import { useIsInForeground } from '@/hooks/useIsInForeground';
import { useWakeLock } from '@/hooks/useWakeLock';
import { type PortalBrowserController, usePortalBrowser } from '@/modules/portals';
import { useServices } from '@/modules/services';

import {
  createRecorder,
  createRunner,
  PORTAL_BY_PASS_KIND,
  type Recorder,
  type RecorderState,
  type Runner,
  type RunState,
} from '../../engine';

export interface JobPortal extends RunState {
  browser: PortalBrowserController;
  recorder: Recorder;
  recording: RecorderState;
  runner: Runner;
  /** The runner is working on a gata, or waits for the user's answer about one. */
  isRunActive: boolean;
  isRecording: boolean;
}

/** One portal session for the job's table, recording and run, so that the user logs in once. */
export function useJobPortal(job: SurveyJob, isVisible: boolean): JobPortal {
  const services = useServices();
  const browser = usePortalBrowser({ portalId: PORTAL_BY_PASS_KIND[job.passKind] });
  const [{ recorder, runner }] = useState(() => {
    const options = { services, session: browser.session, jobId: job.id };
    return { recorder: createRecorder(options), runner: createRunner(options) };
  });
  const recording = useStore(recorder.store);
  const runState = useStore(runner.store);
  const { status } = runState.phase;
  const isRunActive = status === 'running' || status === 'confirming' || status === 'deciding';
  const isRecording = recording.status !== 'idle';
  useWakeLock(isRunActive || isRecording);

  // The portal is driven only while the user can watch it.
  const isInForeground = useIsInForeground();
  const mustPause = isVisible ? status === 'running' && !isInForeground : isRunActive;
  useEffect(() => {
    if (mustPause) runner.pause();
  }, [mustPause, runner]);

  useEffect(
    () => () => {
      runner.pause();
      // The gata's pending lock is already stored, so a failure here loses nothing.
      recorder.cancel().catch(() => undefined);
    },
    [recorder, runner],
  );

  return { ...runState, browser, recorder, recording, runner, isRunActive, isRecording };
}
