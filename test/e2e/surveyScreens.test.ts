import { enterGataByHand, logInByHand } from '@dev/portalReplicas/staff/enterByHand';
import { createSampleList } from '@dev/portalReplicas/staff/sampleGatas';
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

import { openPreview } from '../harness/openPreview';

test('a pasted list is recorded once, and the portal locks the rest with their own values', async () => {
  const session = await openPreview();
  const { t, page, press, waitForText } = session;
  const frame = getPortalFrame(session);
  const rows = createSampleList('ansh', 3);
  await grantPass(session, 'ansh');
  await previewList(session, 'ansh', formatList(rows));
  await submitList(session, 3);

  await press(t('survey:record.begin'));
  await logInByHand(frame);
  await chooseGataToRecord(session, '1');
  await press(t('survey:record.start'));
  await waitForText(t('survey:record.noStep'));
  await enterGataByHand(frame, 'ansh', rows.slice(0, 2));
  await finishRecording(session);
  await acceptSteps(session, 1);
  await press(t('survey:run.start'));
  await press(t('survey:run.confirmLock'));
  await waitForText(t('survey:job.finishedMessage'));

  const locks = await page.evaluate(() => window.sihadda.ports.staffPortal.locks);
  expect(locks.map(lock => lock.rows.map(row => row.share))).toEqual([
    ['1/3', '2/3'],
    ['1'],
    ['1/2', '1/6', '1/3'],
  ]);
  expect(session.pageErrors).toEqual([]);
}, 120_000);
