import { PORTAL_URLS } from '@/domain/portals/portalList';
import {
  listGatas,
  PORTAL_BY_PASS_KIND,
  resolveGata,
  retryFailedGatas,
  type RunPhase,
} from '@/features/survey/engine';
import { createSampleList } from '@dev/portalReplicas/staff/sampleGatas';
import type { Fault } from '@dev/portalReplicas/staff/StaffPortal';

import { type Audit, auditLocks, findPortalGata, getSampleDecision } from './auditLocks';
import { Install } from './Install';
import { createPassJob, type RigOptions, runConfirming, SurveyRig } from './SurveyRig';

/** After a reload the page has gone for good, and the run waits this long to find that out. */
const STEP_TIMEOUT_MS = 2000;
const MAX_STARTS_PER_GATA = 4;

export interface FaultRunOptions extends RigOptions {
  gataCount: number;
  seed: number;
  /** The share of gatas that get one of `faults`, in turn. */
  faultRate: number;
  faults?: readonly Fault[];
  /** A kill or a reload strikes at every this many requests. Every second one waits for a lock. */
  interruptionInterval: number;
}

export interface FaultRunResult extends Audit {
  lockedCount: number;
  /** Gatas that ended as failed although the replica gave them no fault. */
  needlesslyFailed: string[];
  /** How often each pause reason, `kill` and `reload` occurred. */
  eventCounts: Record<string, number>;
}

/** Records one gata and replays the rest, resuming as a user would, then retries the failed ones. */
export async function runWithFaults(options: FaultRunOptions): Promise<FaultRunResult> {
  const { passKind, gataCount, interruptionInterval } = options;
  const install = new Install();
  let services = await install.launch();
  const rig = await SurveyRig.open({
    ...options,
    replicaOptions: { ...options.replicaOptions, gataCount },
  });
  const { portal } = rig;
  const job = await createPassJob(services, passKind, createSampleList(passKind, gataCount));
  await rig.logIn();
  await rig.record(services, job.id);
  portal.injectFaults(options.seed, options.faultRate, options.faults);
  const faultyCodes = new Set(portal.faults.keys());

  const eventCounts: Record<string, number> = {};
  const countEvent = (name: string): void =>
    void (eventCounts[name] = (eventCounts[name] ?? 0) + 1);
  let requestCount = 0;
  let interruptionCount = 0;

  function interrupt(operation: string, onKill: () => void): void {
    const isAwaitingLock = interruptionCount % 2 === 0 && operation !== 'lock';
    if (++requestCount < interruptionInterval || isAwaitingLock) return;
    requestCount = 0;
    const isKill = interruptionCount++ % 4 < 2;
    countEvent(isKill ? 'kill' : 'reload');
    if (isKill) {
      install.kill();
      return onKill();
    }
    const url = new URL(PORTAL_URLS[PORTAL_BY_PASS_KIND[passKind]]);
    url.search = `reload=${interruptionCount}`;
    rig.replica.page.goto(url.href).catch(() => undefined);
  }

  /** Resolves to null if the app was killed, after launching it again. */
  async function runUntilStopped(): Promise<RunPhase | null> {
    const runner = rig.createRunner(services, job.id, STEP_TIMEOUT_MS);
    runner.store.subscribe(({ phase }) => {
      if (phase.status === 'deciding') runner.decide(getSampleDecision(phase.gata));
    });
    const kill = new Promise<null>(resolve => {
      portal.onRequest = operation => interrupt(operation, () => resolve(null));
    });
    const phase = await Promise.race([runConfirming(runner), kill]);
    portal.onRequest = null;
    if (phase) return phase;
    rig.replica.session.handleFailure();
    await rig.reopen();
    services = await install.launch();
    return null;
  }

  async function runToEnd(): Promise<void> {
    for (let count = 0; count < MAX_STARTS_PER_GATA * gataCount; count++) {
      const phase = await runUntilStopped();
      if (phase?.status === 'finished') return;
      if (phase?.status !== 'paused') continue;
      countEvent(phase.reason);
      if (phase.reason === 'sessionExpired') await rig.logIn();
      else if (phase.reason === 'lockUncertain' && phase.gata) {
        await resolveGata(services, phase.gata.id, findPortalGata(portal, phase.gata).isLocked);
      } else if (phase.reason === 'captcha') await rig.reopen();
    }
  }

  await runToEnd();
  await retryFailedGatas(services, job.id);
  await runToEnd();
  await rig.close();

  const gatas = await listGatas(services.database, job.id);
  return {
    ...auditLocks(portal, passKind, gatas),
    lockedCount: portal.gatas.filter(({ isLocked }) => isLocked).length,
    needlesslyFailed: gatas
      .filter(
        gata => gata.state === 'failed' && !faultyCodes.has(findPortalGata(portal, gata).code),
      )
      .map(({ no, failure }) => `${no}: ${failure?.kind}`),
    eventCounts,
  };
}
