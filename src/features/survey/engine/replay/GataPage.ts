import {
  type ActInput,
  type Obstacle,
  type PageReading,
  surveyReadScript,
  type WaitOptions,
} from '@contracts/portalScripts/survey';
import type { TextLocation } from '@contracts/survey/macro';
import type { CheckedValue } from '@contracts/survey/run';

import type { Check } from '../macro/checks';
import { isPress } from '../macro/steps';
import type { PlannedStep } from './planSteps';
import type { PortalDriver } from './PortalDriver';
import { createStepError } from './stops';
import { type Expectations, verifyReading } from './verifyReading';

/** Takes planned steps on the portal for one gata, and verifies the page before each. */
export class GataPage {
  /** What the portal showed for each check so far. */
  readonly checkedValues: CheckedValue[] = [];
  /** The values entered since the last press, which that press will send. */
  private heldSteps: PlannedStep[] = [];

  constructor(
    private readonly driver: PortalDriver,
    private readonly wait: WaitOptions,
    private readonly checks: Check[],
    private readonly expectations: Expectations,
  ) {}

  async read(
    planned: PlannedStep,
    locations: TextLocation[],
    previousReading: PageReading | null = null,
  ): Promise<PageReading> {
    const input = { control: planned.control, wait: this.wait, locations, previousReading };
    const result = await this.driver.observe(surveyReadScript, input);
    if (result.status === 'obstacle') throw createStepError(result, planned);
    return result.reading;
  }

  /** Resolves to the reading that passed the step's checks, or to null if the step has none. */
  async verify(planned: PlannedStep): Promise<ActInput['precondition']> {
    const checks = this.checks.filter(check => check.stepId === planned.step.id);
    if (checks.length === 0) return null;
    const locations = checks.map(check => check.location);
    let reading = await this.read(planned, locations);
    let values: CheckedValue[];
    try {
      values = verifyReading(checks, reading, this.expectations);
    } catch {
      // The page may not have drawn the saved values yet, so it gets until it changes or goes idle.
      reading = await this.read(planned, locations, reading);
      values = verifyReading(checks, reading, this.expectations);
    }
    const isNew = (value: CheckedValue): boolean =>
      !this.checkedValues.some(other => other.label === value.label && other.shown === value.shown);
    this.checkedValues.push(...values.filter(isNew));
    return { locations, reading };
  }

  /** `requiresHeldValues`: a field that was filled since the last press must still be on the page. */
  createActInput(planned: PlannedStep, requiresHeldValues: boolean): ActInput {
    const { step, control, value, confirms } = planned;
    const heldValues = (isPress(step) ? this.heldSteps : []).map(held => ({
      control: { ...held.control, isOptional: !requiresHeldValues },
      value: held.value ?? '',
    }));
    return {
      control,
      wait: this.wait,
      action: step.action,
      value,
      confirms,
      heldValues,
      precondition: null,
    };
  }

  createError(planned: PlannedStep, obstacle: Obstacle): Error {
    return createStepError(obstacle, this.heldSteps[obstacle.heldIndex ?? -1] ?? planned);
  }

  async take(planned: PlannedStep, requiresHeldValues = false): Promise<void> {
    // An option cannot be unchosen. If the field has one, reading the page back will show it.
    if (planned.step.action === 'choose' && planned.value === '') return;
    await this.verify(planned);
    const matchCount = await this.act(planned, requiresHeldValues);
    if (planned.step.repeat !== 'eachMatch') return;
    // Counting from the end holds whether or not a pressed control stays on the page.
    for (let index = 1 - matchCount; index < 0; index++) {
      await this.act({ ...planned, control: { ...planned.control, index } }, requiresHeldValues);
    }
  }

  /** Resolves to the number of controls that matched. */
  private async act(planned: PlannedStep, requiresHeldValues: boolean): Promise<number> {
    const result = await this.driver.act(this.createActInput(planned, requiresHeldValues));
    if (result.status === 'obstacle') throw this.createError(planned, result);
    if (isPress(planned.step)) this.heldSteps = [];
    else if (planned.value && result.matchCount > 0) this.heldSteps.push(planned);
    return result.matchCount;
  }
}
