import type { PassKind } from '@contracts/api/entitlements';
import { enterGataByHand, logInByHand } from '@dev/portalReplicas/staff/enterByHand';
import { createSampleGatas, createSampleList } from '@dev/portalReplicas/staff/sampleGatas';
import type { Fault } from '@dev/portalReplicas/staff/StaffPortal';
import {
  acceptSteps,
  chooseGataToRecord,
  finishRecording,
  formatList,
  getPortalFrame,
  grantPass,
  previewList,
  submitList,
} from '@dev/survey/driveScreens';

import type { Scenario, ScenarioSession } from '../scenario';

/** Makes a list and records its first gata, as far as the review of the steps. */
async function recordFirstGata(
  session: ScenarioSession,
  passKind: PassKind,
  gataCount: number,
): Promise<void> {
  const { t, press, waitForText } = session;
  const capture = (state: string): Promise<void> => session.capture(`${passKind}Run.${state}`);
  const rows = createSampleList(passKind, gataCount);
  const frame = getPortalFrame(session);
  await grantPass(session, passKind);
  await previewList(session, passKind, formatList(rows));
  await submitList(session, gataCount);
  await waitForText(t('survey:record.guideTitle'));
  await capture('guide');
  await press(t('survey:record.begin'));
  await frame.locator('[type=password]').waitFor();
  await chooseGataToRecord(session, '1');
  if (passKind === 'survey') await capture('login');
  await press(t('survey:record.start'));
  await waitForText(t('survey:record.waitingTitle'));
  if (passKind === 'survey') await capture('waitingForLogin');
  await logInByHand(frame);
  await waitForText(t('survey:record.noStep'));
  await enterGataByHand(
    frame,
    passKind,
    rows.filter(row => row.no === '1'),
  );
  await capture('recording');
  await finishRecording(session);
  await capture('review');
}

function injectFaults({ page }: ScenarioSession, faults: (Fault | null)[]): Promise<void> {
  const entries = createSampleGatas(faults.length).map(
    ({ code }, index) => [code, faults[index]] as const,
  );
  return page.evaluate(
    list =>
      list.forEach(
        ([code, fault]) => fault && window.sihadda.ports.staffPortal.faults.set(code, fault),
      ),
    entries,
  );
}

export const scenarios: Scenario[] = [
  {
    name: 'survey',
    async run(session) {
      const { t, page, press, waitForText, capture, scrollToEnd } = session;
      const frame = getPortalFrame(session);
      await recordFirstGata(session, 'survey', 7);
      await page.getByText(t('survey:problems.valueUnbound')).first().click();
      await capture('surveyRun.step');
      await page.getByRole('radio', { name: t('survey:steps.constant') }).click();
      await press(t('done'));
      await scrollToEnd();
      await capture('surveyRun.steps');
      await acceptSteps(session, 2);
      await injectFaults(session, [
        null,
        null,
        'rejection',
        'expiry',
        'alteredValue',
        'notice',
        'lostReply',
      ]);
      await waitForText(t('survey:run.readyMessage'));
      await capture('surveyRun.ready');
      await press(t('survey:run.start'));
      await waitForText(t('survey:run.confirmMessage'));
      await capture('surveyRun.confirming');

      // A slow portal holds the run still for its picture.
      await page.evaluate(() => void (window.sihadda.ports.replicaOptions.delayMs = 1500));
      await press(t('survey:run.confirmLock'));
      await waitForText(t('survey:run.working', { no: '3/1' }));
      await capture('surveyRun.running');
      await page.evaluate(() => void (window.sihadda.ports.replicaOptions.delayMs = 0));

      await waitForText(t('survey:pauses.sessionExpired.title'));
      await capture('surveyRun.loggedOut');
      await press(t('survey:job.showGatas'));
      await capture('surveyRun.pausedOverview');
      await press(t('survey:job.logIn'));
      await logInByHand(frame);
      await press(t('survey:run.resume'));
      await waitForText(t('survey:pauses.unexpectedDialog.title'));
      await capture('surveyRun.unexpectedDialog');
      await press(t('more'));
      await capture('surveyRun.handOver');
      await press(t('survey:gata.skip'));
      await waitForText(t('survey:run.resolveMessage'));
      await capture('surveyRun.lockUncertain');
      await press(t('survey:run.isLocked'));
      await waitForText(t('survey:job.finishedWithFailures'));
      await press(t('survey:job.showGatas'));
      await capture('surveyRun.finishedWithFailures');
      await scrollToEnd();
      await capture('surveyRun.failures');
      await session.navigate('SurveyMacros', { passKind: 'survey' });
      await capture('surveyMacros.filled');
      await press(t('survey:macros.anyLand'));
      await press(t('survey:review.recordAgain'));
      await waitForText(t('survey:review.recordAgainMessage'));
      await capture('surveyRun.recordAgain');
      await press(t('survey:review.recordAgain'));
      await waitForText(t('survey:macros.emptyTitle'));
      await press(t('back'));
      await press(t('survey:job.retryFailed'));
      await waitForText(t('survey:record.guideTitle'));
    },
  },
  {
    name: 'fillOnly',
    async run(session) {
      const { t, page, press, waitForText, capture } = session;
      await page.evaluate(() => void (window.sihadda.ports.replicaOptions.hidesRemark = true));
      await recordFirstGata({ ...session, capture: async () => undefined }, 'survey', 2);
      await capture('surveyRun.unverifiedValue');
      await acceptSteps(session, 3);
      await press(t('survey:job.showGatas'));
      await waitForText(t('survey:review.fillOnlyTitle'));
      await capture('surveyRun.cannotLock');
      await press(t('survey:job.options'));
      await press(t('survey:job.fillOnly'));
      await press(t('close'));
      await press(t('survey:job.openPortal'));
      await press(t('survey:run.start'));
      await press(t('survey:run.confirmContinue'));
      await waitForText(t('survey:job.finishedFilling'));
      await press(t('survey:job.showGatas'));
      await capture('surveyRun.filled');
    },
  },
  {
    name: 'reviewer',
    async run(session) {
      const { t, press, waitForText, capture } = session;
      await recordFirstGata(session, 'reviewer', 3);
      await acceptSteps(session, 1);
      await press(t('survey:run.start'));
      await waitForText(t('survey:run.decideTitle', { no: '2' }));
      await capture('reviewerRun.deciding');
      await press('Approve survey');
      await press(t('survey:run.confirmContinue'));
      await waitForText(t('survey:run.decideTitle', { no: '3/1' }));
      await press('Approve survey');
      await waitForText(t('survey:job.finishedMessage'));
      await capture('reviewerRun.finished');

      await previewList(session, 'reviewer', '4, 5');
      await submitList(session, 2);
      await press(t('survey:job.openPortal'));
      await waitForText(t('survey:reuse.message'));
      await capture('reviewerRun.otherList');
      await press(t('survey:reuse.check'));
      await capture('reviewerRun.constants');
    },
  },
  {
    name: 'ansh',
    async run(session) {
      const { t, page, press, waitForText, capture } = session;
      await recordFirstGata(session, 'ansh', 3);
      await acceptSteps(session, 1);
      await press(t('survey:run.start'));
      await waitForText(t('survey:run.confirmMessage'));
      await capture('anshRun.confirming');
      await page.evaluate(() => window.sihadda.ports.network.setOnline(false));
      await waitForText(t('survey:pauses.offline.message'));
      await capture('anshRun.offline');
      await page.evaluate(() => window.sihadda.ports.network.setOnline(true));
      await press(t('survey:run.resume'));
      await waitForText(t('survey:run.confirmMessage'));
      await press(t('survey:job.showGatas'));
      await waitForText(t('survey:pauses.user.title'));
      await capture('anshRun.pausedByLeaving');
      await press(t('survey:job.openPortal'));
      await press(t('survey:run.resume'));
      await press(t('survey:run.confirmLock'));
      await waitForText(t('survey:job.finishedMessage'));
      await press(t('survey:job.showGatas'));
      await capture('anshRun.finished');
    },
  },
];
