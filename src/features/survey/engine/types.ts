import type { StoreApi } from 'zustand/vanilla';

import type { SurveyGata, SurveyMacro } from '@/database/schema/survey';
import type { PortalId } from '@/domain/portals/portalList';
import type { PortalSession } from '@/modules/portals/PortalSession';
import type { Services } from '@/modules/services/services';
import type { PassKind } from '@contracts/api/entitlements';
import type { MacroStep } from '@contracts/survey/macro';
import type { CheckedValue, PauseReason } from '@contracts/survey/run';

export const PORTAL_BY_PASS_KIND = {
  survey: 'eKhasraLogin',
  reviewer: 'cropSurvey',
  ansh: 'ansh',
} as const satisfies Record<PassKind, PortalId>;

export interface EngineOptions {
  services: Services;
  /** A session on the portal of the job's pass kind. */
  session: PortalSession;
  jobId: string;
}

export interface RecorderState {
  /** `waitingForLogin`: a password, OTP or captcha field is on the page, and nothing is read. */
  status: 'idle' | 'waitingForLogin' | 'recording';
  steps: MacroStep[];
}

export interface Recorder {
  store: StoreApi<RecorderState>;
  /** Resolves once recording is under way. Fails with kind `passRequired`. */
  start(gataId: string): Promise<void>;
  /**
   * Saves the unreviewed macro, and marks the gata locked if the portal said so.
   * Fails with kind `recordingEmpty`.
   */
  finish(): Promise<SurveyMacro>;
  /** Discards the steps. The gata's lock stays pending if the user pressed anything. */
  cancel(): Promise<void>;
}

export interface Pause {
  reason: PauseReason;
  gata: SurveyGata | null;
  /** The portal's own words, or the name of the control that was not found. */
  message: string | null;
}

export type RunPhase =
  | { status: 'idle' | 'finished' }
  | { status: 'running'; gata: SurveyGata | null }
  /** The first replayed gata is saved and verified, and awaits `confirm`. */
  | { status: 'confirming'; gata: SurveyGata; values: CheckedValue[] }
  /** Review mode: the record's photos are on display, and await `decide`. */
  | { status: 'deciding'; gata: SurveyGata; options: string[] }
  | ({ status: 'paused' } & Pause);

export interface RunState {
  phase: RunPhase;
  /** The mean duration of recent gatas, without waits for the user. Null before the first. */
  gataDurationMs: number | null;
}

export interface Runner {
  store: StoreApi<RunState>;
  /** Starts or resumes. Resolves when the run has paused or finished. */
  start(): Promise<void>;
  /** Takes effect at once, except that a lock under way is seen to its outcome. */
  pause(): void;
  confirm(): void;
  decide(decision: string): void;
}
