import {
  type ActInput,
  surveyEntryScript,
  surveySuccessScript,
  type WaitOptions,
} from '@contracts/portalScripts/survey';
import { COLUMNS } from '@contracts/survey/gatas';
import type { MacroStep } from '@contracts/survey/macro';
import type { CheckedValue } from '@contracts/survey/run';

import { resolveGataValues } from '../gataValues';
import {
  findLockIndex,
  findSelectionIndex,
  findSuccessIndex,
  getBoundColumn,
  hasLockWords,
  isApproval,
  isInGataRow,
  isPress,
  isRowStep,
} from '../macro/steps';
import { fillRows } from './fillRows';
import { GataPage } from './GataPage';
import { type PlannedStep, StepPlanner } from './planSteps';
import type { ReplayContext, ReplayOptions } from './replayContext';
import { reviewRecord } from './reviewRecord';
import { createPauseError, GataFailedError, RunPausedError } from './stops';

/** After such an error the portal may have locked the gata all the same. */
const INCONCLUSIVE_ERROR_WORDS =
  /time.?out|timed out|server|network|connect|gateway|went wrong|exception|\b50\d\b|सर्वर|नेटवर्क|तकनीकी/i;

/** The user, or the portal itself, may have gone on to another gata before the recording ended. */
function isLeavingStep(step: MacroStep, lockStep: MacroStep): boolean {
  const { name, dialog } = step.target;
  const isLock = name === lockStep.target.name && dialog === lockStep.target.dialog;
  return (
    isPress(step) &&
    step.value === null &&
    !step.row &&
    !isLock &&
    !hasLockWords(name) &&
    !isApproval(step)
  );
}

/** One gata's way through a macro: `enter`, `fill`, then `sendLock`, `awaitLock` and `leave`. */
export class GataReplay {
  private readonly steps: MacroStep[];
  private readonly context: ReplayContext;
  private readonly planner: StepPlanner;
  private readonly wait: WaitOptions;
  private readonly page: GataPage;
  private readonly lockIndex: number;
  private lockPrecondition: ActInput['precondition'] = null;

  constructor(private readonly options: ReplayOptions) {
    const { driver, job, gata, macro, checks, employeeCodes, hasSharedNumber } = options;
    this.steps = macro.steps;
    this.lockIndex = findLockIndex(macro);
    const values = resolveGataValues(job, gata);
    this.planner = new StepPlanner(macro, values, hasSharedNumber);
    this.wait = { ...driver.timeouts, knownMessages: this.planner.listKnownMessages() };
    const isSelectedByCode = this.steps.some(
      step => isInGataRow(step) || getBoundColumn(step) === COLUMNS.code,
    );
    this.page = new GataPage(driver, this.wait, checks, {
      gata: values,
      employeeCodes,
      isCodeRequired: hasSharedNumber && !isSelectedByCode,
      hasRowSteps: this.steps.some(isRowStep),
    });
    this.context = { ...options, values, planner: this.planner, page: this.page };
  }

  /** Equal for two gatas that need the same year, village and so on. */
  getContextKey(): string {
    const contextSteps = this.steps.slice(0, findSelectionIndex(this.steps));
    return JSON.stringify(
      this.planSteps(contextSteps).map(({ step, value }) => [step.target.name, value]),
    );
  }

  /**
   * Finds the step to begin with, and loads the start page if the current one offers none.
   * - `kept`: the last gata ended normally in this context, so steps that chose it may be skipped.
   * - `unknown`: the user has had the page, which is used only if it is the start page.
   * - `broken`: the last gata was abandoned halfway.
   */
  async enter(pageState: 'kept' | 'unknown' | 'broken'): Promise<number> {
    const { driver, macro } = this.options;
    const entryCount = { kept: findSelectionIndex(this.steps) + 1, unknown: 1, broken: 0 }[
      pageState
    ];
    const controls = this.planSteps(this.steps.slice(0, entryCount)).map(({ control }) => control);
    const entry = await driver.observe(surveyEntryScript, { controls, wait: this.wait });
    if (entry.status === 'obstacle') throw createPauseError(entry);
    if (entry.index !== null && (pageState === 'kept' || entry.path === macro.startPath))
      return entry.index;
    await driver.open(macro.startPath);
    return 0;
  }

  /** Takes the steps before the lock, and verifies the page. Resolves to what the portal showed. */
  async fill(entryIndex: number): Promise<CheckedValue[]> {
    const steps = this.steps.slice(entryIndex, this.lockIndex);
    if (this.options.job.passKind === 'reviewer')
      await reviewRecord(this.context, steps, this.planLockStep());
    else {
      const firstRowStep = steps.find(isRowStep);
      for (const step of steps) {
        if (step === firstRowStep) await fillRows(this.context, steps.filter(isRowStep));
        else if (!isRowStep(step)) await this.page.take(this.planner.planStep(step));
      }
    }
    this.lockPrecondition = await this.page.verify(this.planLockStep());
    return this.page.checkedValues;
  }

  /** Presses the lock, at most once. Resolves to an error if the press was certainly not made. */
  async sendLock(): Promise<Error | null> {
    const planned = this.planLockStep();
    const input = {
      ...this.page.createActInput(planned, true),
      precondition: this.lockPrecondition,
    };
    const result = await this.options.driver.createUninterruptible().actOnce(input);
    return result?.status === 'obstacle' ? this.page.createError(planned, result) : null;
  }

  /** Answers the confirmations and awaits the success message. Resolves to a refusal, if any. */
  async awaitLock(): Promise<GataFailedError | null> {
    const { macro } = this.options;
    const driver = this.options.driver.createUninterruptible();
    const confirmations = this.steps.slice(this.lockIndex + 1, findSuccessIndex(macro) + 1);
    const messages = this.planner.listVariants(macro.success?.text ?? '');
    const actions = [
      ...this.planSteps(confirmations).map(
        planned => () =>
          driver.act({ ...this.page.createActInput(planned, false), heldValues: [] }),
      ),
      () => driver.observe(surveySuccessScript, { messages, wait: this.wait }),
    ];
    for (const action of actions) {
      const result = await action();
      if (result.status !== 'obstacle') continue;
      if (result.kind === 'rejected' && !INCONCLUSIVE_ERROR_WORDS.test(result.text)) {
        return new GataFailedError({ kind: 'rejected', message: result.text });
      }
      throw result.kind === 'login'
        ? createPauseError(result)
        : new RunPausedError('lockUncertain', result.text || null);
    }
    return null;
  }

  /** Closes the success message and returns to the list, as far as the page allows. */
  async leave(): Promise<void> {
    const { driver, macro } = this.options;
    const wait = { ...this.wait, timeoutMs: this.wait.idleTimeoutMs };
    for (const planned of this.planSteps(this.steps.slice(findSuccessIndex(macro) + 1))) {
      if (!isLeavingStep(planned.step, this.planLockStep().step)) return;
      const input = { ...this.page.createActInput(planned, false), heldValues: [], wait };
      // This gata is locked, so whatever pauses the run now belongs to the next one.
      const result = await driver.act(input).catch(() => null);
      if (result?.status !== 'done') return;
    }
  }

  private planSteps(steps: MacroStep[]): PlannedStep[] {
    return steps.map(step => this.planner.planStep(step));
  }

  private planLockStep(): PlannedStep {
    const [planned] = this.planSteps(this.steps.slice(this.lockIndex, this.lockIndex + 1));
    if (!planned) throw new RunPausedError('macroInvalid');
    return planned;
  }
}
