import type { SurveyGata, SurveyJob } from '@/database/schema/survey';
import { isSameValue } from '@/domain/portals/shownValues';
import {
  type ActInput,
  surveyEntryScript,
  surveySuccessScript,
  type WaitOptions,
} from '@contracts/portalScripts/survey';
import { COLUMNS } from '@contracts/survey/gatas';
import type { Macro, MacroStep } from '@contracts/survey/macro';
import type { CheckedValue } from '@contracts/survey/run';

import { type GataValues, resolveGataValues } from '../gataValues';
import type { Check } from '../macro/planChecks';
import {
  findLockIndex,
  findOpeningIndex,
  findSelectionIndex,
  findSuccessIndex,
  getBoundColumn,
  isApproval,
  isInGataRow,
  isPress,
  isRowStep,
} from '../macro/steps';
import { GataPage } from './GataPage';
import { type PlannedStep, StepPlanner } from './planSteps';
import type { PortalDriver } from './PortalDriver';
import { createPauseError, GataFailedError, RunPausedError } from './stops';
import { listRowChecks, listUnsavedRows } from './verifyReading';

/** After such an error the portal may have locked the gata all the same. */
const INCONCLUSIVE_ERROR_WORDS =
  /time.?out|timed out|server|network|connect|gateway|went wrong|exception|\b50\d\b|सर्वर|नेटवर्क|तकनीकी/i;

export interface ReplayOptions {
  driver: PortalDriver;
  job: SurveyJob;
  gata: SurveyGata;
  macro: Macro;
  checks: Check[];
  employeeCodes: string[];
  /** Another gata of the list has the same number. */
  hasSharedNumber: boolean;
  askForDecision(options: string[]): Promise<string>;
}

/** One gata's way through a macro: `enter`, `fill`, then `sendLock`, `awaitLock` and `leave`. */
export class GataReplay {
  private readonly steps: MacroStep[];
  private readonly values: GataValues;
  private readonly planner: StepPlanner;
  private readonly wait: WaitOptions;
  private readonly page: GataPage;
  private readonly lockIndex: number;
  private lockPrecondition: ActInput['precondition'] = null;

  constructor(private readonly options: ReplayOptions) {
    const { driver, job, gata, macro, checks, employeeCodes, hasSharedNumber } = options;
    this.steps = macro.steps;
    this.lockIndex = findLockIndex(macro);
    this.values = resolveGataValues(job, gata);
    this.planner = new StepPlanner(macro, this.values, hasSharedNumber);
    this.wait = { ...driver.timeouts, knownMessages: this.planner.listKnownMessages() };
    const isSelectedByCode = this.steps.some(
      step => isInGataRow(step) || getBoundColumn(step) === COLUMNS.code,
    );
    this.page = new GataPage(driver, this.wait, checks, {
      gata: this.values,
      employeeCodes,
      isCodeRequired: hasSharedNumber && !isSelectedByCode,
      hasRowSteps: this.steps.some(isRowStep),
    });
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
    if (this.options.job.passKind === 'reviewer') await this.review(steps);
    else {
      const firstRowStep = steps.find(isRowStep);
      for (const step of steps) {
        if (step === firstRowStep) await this.fillRows(steps.filter(isRowStep));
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

  /** Answers the lock's confirmations and awaits the success message. Resolves to the portal's refusal, if any. */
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
      // The user may have gone on to another gata before ending the recording.
      if (!isPress(planned.step) || planned.value !== null || planned.step.row) return;
      const result = await driver.act({
        ...this.page.createActInput(planned, false),
        heldValues: [],
        wait,
      });
      if (result.status === 'obstacle') return;
    }
  }

  private async fillRows(rowSteps: MacroStep[]): Promise<void> {
    const body = rowSteps.filter(step => step.repeat === 'eachRow');
    const between = rowSteps.filter(step => step.repeat === 'betweenRows');
    const rows = await this.listRowsToEnter(body);
    const savedCount = this.values.rows.length - rows.length;
    for (const [position, values] of rows.entries()) {
      for (const step of position === 0 ? body : [...between, ...body]) {
        await this.page.take(this.planner.planStep(step, { values, index: savedCount + position }));
      }
    }
  }

  /** Rows that are added one by one must not be added again after an interruption. */
  private async listRowsToEnter(body: MacroStep[]): Promise<GataValues['rows']> {
    const { rows } = this.values;
    const [firstStep] = body;
    const checks = listRowChecks(this.options.checks);
    const isAppended = body.some(isPress) && !body.some(step => step.row || step.isIndexedByRow);
    if (
      !firstStep ||
      !isAppended ||
      checks.length === 0 ||
      !checks.every(({ location }) => location.table)
    )
      return rows;
    const planned = this.planner.planStep(firstStep, { values: rows[0] ?? {}, index: 0 });
    const reading = await this.page.read(
      planned,
      checks.map(({ location }) => location),
    );
    return listUnsavedRows(checks, reading, this.values);
  }

  /** Opens the record, gets the reviewer's decision on it, and enters that. */
  private async review(steps: MacroStep[]): Promise<void> {
    const { job, gata, askForDecision } = this.options;
    const openingStep = this.steps[findOpeningIndex(this.steps)];
    const decisionStep = steps.find(step => getBoundColumn(step) === COLUMNS.decision);
    const recordSteps = steps.slice(steps.findIndex(step => step === openingStep) + 1);
    const stopStep = recordSteps.find(
      step => step === decisionStep || step.repeat === 'eachMatch' || isApproval(step),
    );
    const stopIndex = stopStep ? steps.indexOf(stopStep) : steps.length;
    for (const planned of this.planSteps(steps.slice(0, stopIndex))) await this.page.take(planned);

    const stop = stopStep
      ? this.planner.planStep({ ...stopStep, binding: null })
      : this.planLockStep();
    if (!(await this.page.verify(stop))) await this.page.read(stop, []);
    const recordedDecision = decisionStep?.value ?? stop.step.target.name;
    const listedDecision =
      decisionStep && !job.stopsOnPhotos ? gata.rows[0]?.[COLUMNS.decision]?.trim() : '';
    const decision =
      listedDecision ||
      (await askForDecision(
        decisionStep?.options.length ? decisionStep.options : [recordedDecision],
      ));

    for (const planned of this.planSteps(steps.slice(stopIndex))) {
      const isPhotoStep = planned.step.repeat === 'eachMatch';
      // Approving each photo is part of the recorded decision only.
      if (isPhotoStep && !isSameValue(recordedDecision, decision)) continue;
      const value = planned.step === decisionStep ? decision : planned.value;
      const names =
        planned.step === decisionStep && isPress(planned.step) ? [decision] : planned.control.names;
      // The reviewer may have approved the photos by hand meanwhile.
      await this.page.take(
        { ...planned, value, control: { ...planned.control, names, isOptional: isPhotoStep } },
        true,
      );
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
