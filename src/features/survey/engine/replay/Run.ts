import type { SurveyGata, SurveyJob } from '@/database/schema/survey';
import { normalizeGataNumber } from '@/domain/gata';
import type { Services } from '@/modules/services/services';
import type { GataFailure } from '@contracts/survey/gatas';
import type { Macro } from '@contracts/survey/macro';
import type { CheckedValue, PauseReason } from '@contracts/survey/run';

import { failGata, listGatas, resolveGata, updateGata } from '../gataRepository';
import { getLandKind, resolveGataValues } from '../gataValues';
import { readJob, updateJob } from '../jobRepository';
import { canRunMacro, listMacroProblems } from '../macro/macroProblems';
import { type CheckPlan, planChecks } from '../macro/planChecks';
import { findSelectionIndex } from '../macro/steps';
import { getMacroVersion, listUnconfirmedSteps } from '../macroConstants';
import { findMacro, listMacros } from '../macroRepository';
import { readEmployeeCodes } from '../readEmployeeCodes';
import type { Pause } from '../types';
import { findListFailure } from './findListFailure';
import { GataReplay } from './GataReplay';
import type { PortalDriver } from './PortalDriver';
import { GataFailedError, RunPausedError } from './stops';

const MAX_CONSECUTIVE_FAILURE_COUNT = 3;

export interface RunListener {
  handleGataStart(gata: SurveyGata): void;
  handleGataEnd(): void;
  askForConfirmation(gata: SurveyGata, values: CheckedValue[]): Promise<unknown>;
  askForDecision(gata: SurveyGata, options: string[]): Promise<string>;
}

interface PreparedMacro extends CheckPlan {
  macro: Macro;
  version: string;
}

/** The gatas of a job, one after another, from a start or resume to the next pause. */
export class Run {
  private readonly macrosByLandKind = new Map<string, PreparedMacro>();
  private readonly gataCountsByNumber = new Map<string, number>();
  private readonly confirmedVersions = new Set<string>();
  private pageState: 'kept' | 'unknown' | 'broken' = 'unknown';
  private contextKey = '';

  constructor(
    private readonly services: Services,
    private readonly jobId: string,
    private readonly driver: PortalDriver,
    private readonly listener: RunListener,
  ) {}

  /** Resolves to null when no gata is left. */
  async processGatas(): Promise<Pause | null> {
    const { database } = this.services;
    for (const { no } of await listGatas(database, this.jobId)) {
      const number = normalizeGataNumber(no);
      this.gataCountsByNumber.set(number, (this.gataCountsByNumber.get(number) ?? 0) + 1);
    }
    let failureCount = 0;
    for (;;) {
      const job = await readJob(database, this.jobId);
      const [gata] = await listGatas(database, job.id, {
        states: job.isFillOnly ? ['queued'] : ['queued', 'filled'],
        limit: 1,
      });
      if (!gata) return null;
      const createPause = (reason: PauseReason, message: string | null = null): Pause => ({
        reason,
        gata,
        message,
      });
      if (failureCount >= MAX_CONSECUTIVE_FAILURE_COUNT)
        return { ...createPause('repeatedFailures'), gata: null };
      try {
        const failure = await this.processGata(job, gata);
        failureCount = failure ? failureCount + 1 : 0;
        if (failure?.kind === 'rowCountMismatch') return createPause('rowCountMismatch');
      } catch (error) {
        if (error instanceof RunPausedError) return createPause(error.reason, error.portalMessage);
        throw error;
      }
    }
  }

  /** Resolves to the failure that it has stored, if any. */
  private async processGata(job: SurveyJob, gata: SurveyGata): Promise<GataFailure | null> {
    if (gata.isLockPending) throw new RunPausedError('lockUncertain');
    this.listener.handleGataStart(gata);
    try {
      await this.replayGata(job, gata);
      this.listener.handleGataEnd();
      return null;
    } catch (error) {
      if (!(error instanceof GataFailedError)) throw error;
      await failGata(this.services, gata.id, error.failure);
      return error.failure;
    }
  }

  private async replayGata(job: SurveyJob, gata: SurveyGata): Promise<void> {
    const employeeCodes = await this.requirePass(job);
    const { macro, version, checks, defaultColumns } = await this.prepareMacro(
      job,
      getLandKind(job, gata),
    );
    const listFailure = findListFailure(macro, job, resolveGataValues(job, gata), defaultColumns);
    if (listFailure) throw new GataFailedError(listFailure);

    const replay = new GataReplay({
      driver: this.driver,
      job,
      gata,
      macro,
      checks,
      employeeCodes,
      hasSharedNumber: Number(this.gataCountsByNumber.get(normalizeGataNumber(gata.no))) > 1,
      askForDecision: options => this.listener.askForDecision(gata, options),
    });
    const contextKey = replay.getContextKey();
    const isOtherContext = this.pageState === 'kept' && contextKey !== this.contextKey;
    const entryIndex = await replay.enter(isOtherContext ? 'unknown' : this.pageState);
    this.contextKey = contextKey;
    this.pageState = 'broken';
    const values = await replay.fill(entryIndex);

    if (!this.isConfirmed(job, macro, version)) {
      // A fill-only run would pass over a filled gata that the user has yet to confirm.
      if (!job.isFillOnly) await updateGata(this.services, gata.id, { state: 'filled' });
      await this.listener.askForConfirmation(gata, values);
      this.confirmedVersions.add(version);
      const confirmedMacroVersions = [...new Set([...job.confirmedMacroVersions, version])];
      await updateJob(this.services, job.id, { confirmedMacroVersions });
    }
    if (job.isFillOnly) return updateGata(this.services, gata.id, { state: 'filled' });

    await this.requirePass(job);
    await this.lock(gata, replay);
    this.pageState = 'kept';
    await replay.leave();
  }

  /** If no step chooses the village or season, the user may have opened another since the pause. */
  private isConfirmed(job: SurveyJob, { steps }: Macro, version: string): boolean {
    const choosesContext = steps
      .slice(0, findSelectionIndex(steps))
      .some(({ value }) => value !== null);
    return choosesContext
      ? job.confirmedMacroVersions.includes(version)
      : this.confirmedVersions.has(version);
  }

  /** The pending mark is stored first, and stays unless the outcome is certain. */
  private async lock(gata: SurveyGata, replay: GataReplay): Promise<void> {
    this.driver.throwIfInterrupted();
    await updateGata(this.services, gata.id, { state: 'filled', isLockPending: true });
    const error = (await replay.sendLock()) ?? (await replay.awaitLock());
    if (!error) return resolveGata(this.services, gata.id, true);
    await updateGata(this.services, gata.id, { isLockPending: false });
    throw error;
  }

  private async requirePass({ passKind }: SurveyJob): Promise<string[]> {
    const employeeCodes = await readEmployeeCodes(this.services, passKind);
    if (!employeeCodes) throw new RunPausedError('passEnded');
    return employeeCodes;
  }

  private async prepareMacro(job: SurveyJob, landKind: string): Promise<PreparedMacro> {
    const { passKind, isFillOnly } = job;
    const key = JSON.stringify([landKind, isFillOnly]);
    const cached = this.macrosByLandKind.get(key);
    if (cached) return cached;
    const stored = findMacro(await listMacros(this.services.database, passKind), {
      passKind,
      landKind,
    });
    if (!stored) throw new RunPausedError('macroMissing');
    const { macro } = stored;
    if (!macro.isReviewed || !canRunMacro(listMacroProblems(macro, passKind), isFillOnly)) {
      throw new RunPausedError('macroInvalid');
    }
    if (listUnconfirmedSteps(job, stored).length > 0)
      throw new RunPausedError('constantsUnconfirmed');
    // Confirming a gata that is only filled does not permit a lock.
    const version = getMacroVersion(stored, isFillOnly ? 'fill' : 'lock');
    const prepared = { macro, version, ...planChecks(macro, passKind) };
    this.macrosByLandKind.set(key, prepared);
    return prepared;
  }
}
