import type { Browser } from 'playwright-core';

import type { SurveyGata, SurveyJob, SurveyMacro } from '@/database/schema/survey';
import { writeStoredValue } from '@/database/storedValues';
import {
  createJob,
  createRecorder,
  createRunner,
  type JobChanges,
  listGataRows,
  listGatas,
  PORTAL_BY_PASS_KIND,
  type Runner,
  type RunPhase,
  saveGataList,
  saveMacro,
} from '@/features/survey/engine';
import { ACCOUNT_KEY } from '@/modules/account/accountService';
import type { Services } from '@/modules/services/services';
import type { PassKind } from '@contracts/api/entitlements';
import type { GataRow } from '@contracts/survey/gatas';
import type { Macro } from '@contracts/survey/macro';
import { openReplicaPage, type ReplicaPage } from '@dev/node/openReplicaPage';
import type { ReplicaOptions } from '@dev/portalReplicas/base/replica';
import { enterGataByHand, logInByHand } from '@dev/portalReplicas/staff/enterByHand';
import { SAMPLE_EMPLOYEE_CODE } from '@dev/portalReplicas/staff/sampleGatas';
import { StaffPortal } from '@dev/portalReplicas/staff/StaffPortal';
import { createSampleAccount } from '@dev/standIns/createSampleAccount';

/** A replica's requests are tracked, so a page that is at rest has nothing more to show. */
const IDLE_TIMEOUT_MS = 250;

export interface RigOptions {
  browser: Browser;
  passKind: PassKind;
  replicaOptions?: ReplicaOptions;
}

/** The engine on a staff replica in Chromium, with the part of the user played by a script. */
export class SurveyRig {
  private constructor(
    private readonly options: RigOptions,
    readonly portal: StaffPortal,
    public replica: ReplicaPage,
  ) {}

  static async open(options: RigOptions): Promise<SurveyRig> {
    const portal = new StaffPortal({ delayMs: 0, ...options.replicaOptions });
    return new SurveyRig(options, portal, await SurveyRig.openPage(options, portal));
  }

  private static async openPage(
    { browser, passKind }: RigOptions,
    portal: StaffPortal,
  ): Promise<ReplicaPage> {
    const replica = await openReplicaPage(
      browser,
      PORTAL_BY_PASS_KIND[passKind],
      portal.options,
      portal,
    );
    replica.page.on('dialog', dialog => void dialog.accept().catch(() => undefined));
    return replica;
  }

  async logIn(credentials?: Parameters<typeof logInByHand>[1]): Promise<void> {
    await logInByHand(this.replica.page, credentials);
  }

  enterByHand(gata: SurveyGata): Promise<void> {
    const hasNativeDialogs = this.portal.options.dialogs === 'native';
    return enterGataByHand(this.replica.page, this.options.passKind, listGataRows([gata]), {
      hasNativeDialogs,
    });
  }

  /** Records the first queued gata, and accepts the macro with every unbound value as a constant. */
  async record(services: Services, jobId: string): Promise<SurveyMacro> {
    const [gata] = await listGatas(services.database, jobId, { states: ['queued'], limit: 1 });
    if (!gata) throw new Error(`Job ${jobId} has no queued gata.`);
    const recorder = createRecorder({ services, session: this.replica.session, jobId });
    await recorder.start(gata.id);
    await this.enterByHand(gata);
    // A round trip to the page, so that its last events have arrived.
    await this.replica.page.evaluate('null');
    const draft = await recorder.finish();
    return saveMacro(services, { ...draft, macro: acceptMacro(draft.macro) });
  }

  createRunner(services: Services, jobId: string, timeoutMs = 20_000): Runner {
    return createRunner(
      { services, session: this.replica.session, jobId },
      { timeoutMs, idleTimeoutMs: IDLE_TIMEOUT_MS },
    );
  }

  /** A new web view on the same portal, as after a relaunch. */
  async reopen(): Promise<void> {
    await this.close();
    this.replica = await SurveyRig.openPage(this.options, this.portal);
  }

  close(): Promise<void> {
    return this.replica.page.context().close();
  }
}

/** Creates a job, and gives the account its pass. */
export async function createPassJob(
  services: Services,
  passKind: PassKind,
  rows: GataRow[],
  changes: JobChanges = {},
): Promise<SurveyJob> {
  const employeeCode = passKind === 'survey' ? SAMPLE_EMPLOYEE_CODE : null;
  await writeStoredValue(
    services.ports.keyValueStore,
    ACCOUNT_KEY,
    createSampleAccount([{ passKind, employeeCode }]),
  );
  const columns = [...new Set(rows.flatMap(({ values }) => Object.keys(values)))];
  const job = await createJob(services, { passKind, title: 'खिरिया', columns, ...changes });
  await saveGataList(services, job.id, rows);
  return job;
}

export function acceptMacro(macro: Macro): Macro {
  const steps = macro.steps.map(step =>
    step.value === null
      ? step
      : { ...step, binding: step.binding ?? { kind: 'constant' as const } },
  );
  return { ...macro, steps, isReviewed: true };
}

/** Runs until a pause or the end, confirming the first gata. */
export async function runConfirming(runner: Runner): Promise<RunPhase> {
  const unsubscribe = runner.store.subscribe(({ phase }) => {
    if (phase.status === 'confirming') runner.confirm();
  });
  await runner.start();
  unsubscribe();
  return runner.store.getState().phase;
}
