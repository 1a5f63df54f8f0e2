import { hasErrorKind } from '@/domain/AppError';
import type { PortalSession, RunOptions } from '@/modules/portals/PortalSession';
import type { PortalScript } from '@contracts/portalScripts/protocol';
import {
  type ActInput,
  type Obstacle,
  surveyActScript,
  surveyOpenScript,
  type WaitOptions,
} from '@contracts/portalScripts/survey';

import { RunPausedError } from './stops';

/** A redirect chain replaces the document several times. */
const MAX_ATTEMPT_COUNT = 8;
/** Entering a value takes up to this many waits on the page, each with its own timeout. */
const MAX_WAIT_COUNT = 3;

export type Timeouts = Omit<WaitOptions, 'knownMessages'>;
type ActResult = Obstacle | { status: 'done'; matchCount: number };

/** Runs the replay scripts across page loads. A failure of the page becomes a `RunPausedError`. */
export class PortalDriver {
  constructor(
    private readonly session: PortalSession,
    readonly timeouts: Timeouts,
    /** Null while a lock is under way, which nothing may interrupt. */
    private readonly signal: AbortSignal | null,
  ) {}

  throwIfInterrupted(): void {
    if (this.signal?.aborted) throw new RunPausedError('user');
  }

  createUninterruptible(): PortalDriver {
    return new PortalDriver(this.session, this.timeouts, null);
  }

  /** For a script that changes nothing, and so can run again in the next document. */
  async observe<Input, Output>(
    script: PortalScript<Input, Output>,
    input: NoInfer<Input>,
  ): Promise<Output> {
    return this.repeatUntilAnswered(() => this.runOnce(script, input));
  }

  /** A press is repeated in the next document only if the page never reported it. */
  act(input: ActInput): Promise<ActResult> {
    return this.repeatUntilAnswered(async () => {
      let hasPressed = false;
      const result = await this.runOnce(surveyActScript, input, () => (hasPressed = true));
      return result ?? (hasPressed ? { status: 'done', matchCount: 1 } : undefined);
    });
  }

  /** Resolves to undefined if the document was replaced, in which case the press may have been made. */
  actOnce(input: ActInput): Promise<ActResult | undefined> {
    return this.runOnce(surveyActScript, input);
  }

  async open(path: string): Promise<void> {
    await this.runOnce(surveyOpenScript, { path });
  }

  private async repeatUntilAnswered<Output>(
    attempt: () => Promise<Output | undefined>,
  ): Promise<Output> {
    for (let count = 0; count < MAX_ATTEMPT_COUNT; count++) {
      const output = await attempt();
      if (output !== undefined) return output;
    }
    throw new RunPausedError('unknownPage');
  }

  private async runOnce<Input, Output, Event>(
    script: PortalScript<Input, Output, Event>,
    input: Input,
    onEvent?: RunOptions<Event>['onEvent'],
  ): Promise<Output | undefined> {
    const timeoutMs = MAX_WAIT_COUNT * this.timeouts.timeoutMs;
    try {
      return await this.session.run(script, input, {
        signal: this.signal ?? undefined,
        timeoutMs,
        onEvent,
      });
    } catch (error) {
      if (hasErrorKind(error, 'portalPageChanged')) return undefined;
      if (hasErrorKind(error, 'cancelled')) throw new RunPausedError('user');
      if (hasErrorKind(error, 'portalUnavailable')) throw new RunPausedError('portalUnavailable');
      if (hasErrorKind(error, 'portalScriptFailed')) throw new RunPausedError('unknownPage');
      throw error;
    }
  }
}
