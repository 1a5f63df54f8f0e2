import type { Settings } from '@/modules/settings';
import type { PreviewSession } from '@dev/node/openPreviewSession';

export interface ScenarioSession extends PreviewSession {
  /** Waits for rendering, checks the screen and saves it. The name is `<screen>.<state>`. */
  capture(name: string): Promise<void>;
  scrollToEnd(): Promise<void>;
  /** Keeps the toast of an earlier step out of the next capture. */
  waitForToastToClose(message: string): Promise<void>;
}

/** Each file in scenarios/ exports `scenarios`. Every scenario starts on an empty install. */
export interface Scenario {
  name: string;
  settings?: Partial<Settings>;
  /** Starts the emulators, once for the whole run. */
  needsBackend?: boolean;
  run(session: ScenarioSession): Promise<void>;
}
