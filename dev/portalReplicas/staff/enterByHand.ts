import type { FrameLocator, Locator, Page } from 'playwright-core';

import type { PassKind } from '@contracts/api/entitlements';
import type { GataRow } from '@contracts/survey/gatas';

import { SAMPLE_EMPLOYEE_CODE } from './sampleGatas';

/** A replica's own page, or its frame in the preview. Native dialogs must be accepted by the caller. */
export type ReplicaView = Page | FrameLocator;

function pressButton(view: ReplicaView | Locator, name: string): Promise<void> {
  return view.getByRole('button', { name, exact: true }).click();
}

async function selectOption(select: Locator, label: string): Promise<void> {
  await select.focus();
  await select.selectOption({ label });
}

async function chooseFromDropdown(view: ReplicaView, id: string, text: string): Promise<void> {
  const dropdown = view.locator(`#${id}`);
  if (await dropdown.evaluate(element => element.tagName === 'SELECT'))
    return selectOption(dropdown, text);
  await dropdown.click();
  await view.locator('.options').getByText(text, { exact: true }).click();
}

export async function logInByHand(
  view: ReplicaView,
  { userName = SAMPLE_EMPLOYEE_CODE, password = 'sample-password' } = {},
): Promise<void> {
  const passwordField = view.locator('[type=password]');
  await passwordField.fill(password);
  await view.locator('#userName, [name=txtUser], [name=user]').fill(userName);
  await view.getByRole('button', { name: /लॉगिन|Sign in/ }).click();
  await view.locator('select').first().waitFor();
}

/** From the crop replica's start page to its table of gatas. */
export async function openGataTableByHand(view: ReplicaView): Promise<void> {
  await selectOption(view.locator('#fasalYear'), '1434');
  await selectOption(view.locator('#myFasal'), 'रबी');
  await chooseFromDropdown(view, 'village', 'Khiriya (खिरिया)-120241');
  await pressButton(view, 'गाटा सूची देखें');
  await view.getByPlaceholder('गाटा खोजें').waitFor();
}

async function addCropsByHand(view: ReplicaView, rows: GataRow[]): Promise<void> {
  for (const [index, { values }] of rows.entries()) {
    await chooseFromDropdown(view, 'crop', values.crop ?? '');
    await view.locator('#area').fill(values.area ?? '');
    if (values.साधन) {
      await view.locator('.switch').click();
      await selectOption(view.locator('#source'), values.साधन);
    }
    await pressButton(view, 'फसल जोड़ें');
    await view.locator('tbody tr').nth(index).waitFor();
  }
  await pressButton(view, 'आगे');
  await view.locator('#remark').fill(rows[0]?.values.टिप्पणी ?? '');
}

async function enterCropsByHand(
  view: ReplicaView,
  rows: GataRow[],
  hasNativeDialogs: boolean,
): Promise<void> {
  const answerDialog = async (name: string): Promise<void> => {
    if (!hasNativeDialogs) await pressButton(view, name);
  };
  const { no = '', values = {} } = rows[0] ?? {};
  await openGataTableByHand(view);
  const table = await view.locator('table').elementHandle();
  await view.getByPlaceholder('गाटा खोजें').fill(no);
  await table?.waitForElementState('hidden');
  await pressButton(view.locator('tbody tr').first(), 'खोलें');
  await answerDialog('हाँ');
  await pressButton(view, 'आगे');
  await view.getByText(values.landKind ?? 'कृषित', { exact: true }).click();
  if (values.प्रकार) await view.getByText(values.प्रकार).click();
  else await addCropsByHand(view, rows);
  await pressButton(view, 'सुरक्षित करें');
  await pressButton(view, 'लॉक करें');
  await answerDialog('हाँ');
  await answerDialog('OK');
  await view.getByPlaceholder('गाटा खोजें').waitFor();
}

async function enterSharesByHand(
  view: ReplicaView,
  rows: GataRow[],
  waitForRecorder: () => Promise<unknown>,
): Promise<void> {
  const waitForPage = async (selector: string): Promise<void> => {
    await view.locator(selector).waitFor();
    await waitForRecorder();
  };
  await selectOption(view.locator('select'), 'खिरिया');
  await waitForPage('.keyboard1');
  for (const key of rows[0]?.no ?? '')
    await view.getByRole('link', { name: key, exact: true }).click();
  await pressButton(view, 'खोजें');
  await waitForPage('[name=btnSave]');
  for (const { values } of rows) {
    await view
      .locator('.grid tr', { hasText: values.holder })
      .locator('input')
      .fill(values.share ?? '');
  }
  await pressButton(view, 'सुरक्षित करें');
  await waitForPage('[name=btnLock]');
  await pressButton(view, 'अंतिम रूप से लॉक करें');
  await waitForPage('.keyboard1');
}

async function reviewByHand(
  view: ReplicaView,
  rows: GataRow[],
  waitForRecorder: () => Promise<unknown>,
): Promise<void> {
  await selectOption(view.locator('select'), 'Rabi');
  await view.locator('[name=search]').fill(rows[0]?.no ?? '');
  await view.locator('[name=search]').press('Enter');
  await view.locator('#results a, #results span').first().click();
  await view.locator('.photos').waitFor();
  await waitForRecorder();
  const approveButtons = view.getByRole('button', { name: 'Approve' });
  for (let count = await approveButtons.count(); count > 0; count--)
    await approveButtons.first().click();
  await view.getByText('Approve survey').click();
  await pressButton(view, 'Save');
  await pressButton(view, 'Confirm');
  await pressButton(view, 'Close tab');
  await view.locator('[name=search]').waitFor();
}

/** Does one gata as a user would, from the page that follows the login. */
export async function enterGataByHand(
  view: ReplicaView,
  passKind: PassKind,
  rows: GataRow[],
  { hasNativeDialogs = false } = {},
): Promise<void> {
  // A script is faster than a hand, and would act before the app has injected the recorder.
  const waitForRecorder = (): Promise<unknown> =>
    view.locator('body').evaluate(async () => {
      while (!('sihaddaState' in window && 'sihaddaSurveyState' in window)) {
        await new Promise(resolve => setTimeout(resolve, 10));
      }
    });
  await waitForRecorder();
  if (passKind === 'survey') await enterCropsByHand(view, rows, hasNativeDialogs);
  else if (passKind === 'ansh') await enterSharesByHand(view, rows, waitForRecorder);
  else await reviewByHand(view, rows, waitForRecorder);
}
