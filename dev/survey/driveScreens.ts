import Papa from 'papaparse';
import type { FrameLocator } from 'playwright-core';

import type { PassKind } from '@contracts/api/entitlements';
import type { GataRow } from '@contracts/survey/gatas';
import type { PreviewSession } from '@dev/node/openPreviewSession';
import { SAMPLE_EMPLOYEE_CODE } from '@dev/portalReplicas/staff/sampleGatas';
import { createSampleAccount } from '@dev/standIns/createSampleAccount';

const PASS_DURATION_MS = 5 * 24 * 60 * 60 * 1000;

/** Caches an account that has the pass, and detaches the server, which would replace it. */
export async function grantPass({ page }: PreviewSession, passKind: PassKind): Promise<void> {
  const account = createSampleAccount([
    {
      passKind,
      employeeCode: passKind === 'survey' ? SAMPLE_EMPLOYEE_CODE : null,
      endsAt: new Date(Date.now() + PASS_DURATION_MS).toISOString(),
    },
  ]);
  await page.evaluate(async json => {
    const { ports } = window.sihadda;
    ports.backend = null;
    await ports.keyValueStore.setItem('account', json);
  }, JSON.stringify(account));
  page.on('dialog', dialog => void dialog.accept());
}

export function getPortalFrame({ page }: PreviewSession): FrameLocator {
  return page.frameLocator('iframe[title="Portal replica"] >> nth=-1');
}

export function formatList(rows: GataRow[]): string {
  return Papa.unparse(rows.map(({ no, code, values }) => ({ gata: no, code, ...values })));
}

/** Pastes `text` into a new list, as far as its preview. */
export async function previewList(
  { t, navigate, press, typeInto }: PreviewSession,
  passKind: PassKind,
  text: string,
): Promise<void> {
  await navigate('SurveyJobs', { passKind });
  await press(t('survey:jobs.new'));
  await press(t('survey:sources.paste'));
  await typeInto(t('survey:import.text'), text);
  await press(t('survey:import.check'));
}

export async function submitList(
  { t, press, typeInto }: PreviewSession,
  count: number,
): Promise<void> {
  await typeInto(t('survey:import.name'), 'खिरिया, रबी 1434');
  await press(t('survey:import.submit', { count, number: count }));
}

/** Overrides the gata that the app suggests. */
export async function chooseGataToRecord(
  { t, press }: PreviewSession,
  gataNo: string,
): Promise<void> {
  await press(t('survey:record.otherGata'));
  await press(t('survey:gata.title', { no: gataNo }));
}

export async function finishRecording({ t, press, waitForText }: PreviewSession): Promise<void> {
  await press(t('survey:record.finish'));
  await press(t('survey:record.finishConfirm'));
  await waitForText(t('survey:review.marks'));
}

/** Answers each open question of the review with "the same for every gata", and accepts it. */
export async function acceptSteps(
  { t, press }: PreviewSession,
  questionCount: number,
): Promise<void> {
  await press(t('survey:review.allConstant', { count: questionCount }));
  await press(t('survey:review.accept'));
}
