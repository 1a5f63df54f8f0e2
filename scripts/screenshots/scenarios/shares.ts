import { MAX_FREE_SHARE_COUNT } from '@contracts/api/shares';

import type { Scenario, ScenarioSession } from '../scenario';
import { stallChunkRequests } from '../stallChunkRequests';

const MAX_PIN_ATTEMPT_COUNT = 5;

async function openShareForm({ t, page, press, navigate }: ScenarioSession): Promise<void> {
  await navigate('Search');
  await page.getByRole('textbox').or(page.getByRole('searchbox')).last().fill('खिरिया');
  await press('खिरिया पैमाइश');
  await press(t('shares:action'));
}

async function copyLink({
  t,
  press,
  waitForText,
  waitForToastToClose,
}: ScenarioSession): Promise<void> {
  await press(t('shares:link.copy'));
  await waitForText(t('copied'));
  await waitForToastToClose(t('copied'));
}

/** Opens the copied link. The page starts in Hindi, and is switched to the variant's language. */
async function openSharePage({ t, page }: ScenarioSession): Promise<void> {
  await page.goto(await page.evaluate(() => window.sihadda.ports.clipboard.getText()));
  const languageButton = page.getByRole('banner').getByRole('button');
  if ((await languageButton.textContent()) !== t('shares:page.otherLanguage'))
    await languageButton.click();
}

async function captureFormStates(session: ScenarioSession): Promise<void> {
  const { t, page, press, typeInto, waitForText, capture } = session;
  await press(t('shares:create.colleague.label'));
  await typeInto(t('shares:create.code'), '00000000');
  await press(t('shares:create.colleague.submit'));
  await waitForText(t('shares:errors.colleagueNotFound'));
  await capture('share-create.colleague-unknown');
  await press(t('shares:create.link.label'));
  const resumeRequests = await stallChunkRequests(page);
  const chunkRequest = page.waitForRequest(/\/media\//);
  await press(t('shares:create.link.submit'));
  await chunkRequest;
  await capture('share-create.uploading');
  await press(t('cancel'));
  await resumeRequests();
}

async function captureLimit(session: ScenarioSession): Promise<void> {
  const { t, press, waitForText, capture } = session;
  await session.loadSampleData(['notes']);
  await session.signIn();
  await openShareForm(session);
  for (let shareCount = 0; shareCount < MAX_FREE_SHARE_COUNT; shareCount++) {
    await press(t('shares:create.link.submit'));
    await waitForText(t('shares:create.linkReady'));
    await press(t('back'));
    await press(t('shares:action'));
  }
  await press(t('shares:create.link.submit'));
  await waitForText(t('shares:create.seeShares'));
  await capture('share-create.limit');
}

async function captureRefusals(session: ScenarioSession): Promise<void> {
  const { t, page, press, typeInto, navigate, waitForText, capture } = session;
  await session.loadSampleData(['notes']);
  await navigate('Shares');
  await capture('shares.signed-out');
  await session.signIn();
  await openShareForm(session);
  await captureFormStates(session);
  await typeInto(t('shares:create.pin'), '1234');
  await press(t('shares:create.link.submit'));
  await copyLink(session);

  await navigate('Shares');
  await press(t('shares:list.paste'));
  for (let remainingCount = MAX_PIN_ATTEMPT_COUNT - 1; remainingCount >= 0; remainingCount--) {
    await typeInto(t('shares:pin.label'), '0000');
    await press(t('open'));
    if (remainingCount > 0)
      await waitForText(t('shares:errors.sharePinIncorrect', { remainingCount }));
  }
  await waitForText(t('shares:refusals.shareLocked'));
  await capture('share-viewer.locked');
  await press(t('back'));
  await press(t('shares:list.refresh'));
  await waitForText(t('shares:statuses.locked'));
  await capture('shares.locked');
  await press(new RegExp(t('shares:statuses.locked')));
  await capture('shares.menu');

  await openSharePage(session);
  await page.locator('.warning').waitFor();
  await capture('share-page.locked');
}

export const scenarios: Scenario[] = [
  {
    name: 'shares',
    needsBackend: true,
    run: async session => {
      const { t, page, press, typeInto, navigate, waitForText, capture } = session;
      await session.loadSampleData(['photos', 'notes', 'measurements']);
      await session.signIn();
      await navigate('Shares');
      await waitForText(t('shares:list.noneSent'));
      await capture('shares.empty');
      await press(t('shares:list.received'));
      await capture('shares.none-received');
      await press(t('shares:list.sent'));

      await openShareForm(session);
      await typeInto(t('shares:create.pin'), '1234');
      await capture('share-create.link');
      await press(t('shares:create.link.submit'));
      await waitForText(t('shares:create.linkReady'));
      await capture('share-create.ready');
      await copyLink(session);

      await navigate('Shares');
      await waitForText(t('shares:pin.label'));
      await capture('shares.sent');
      await press(t('shares:list.paste'));
      await typeInto(t('shares:pin.label'), '0000');
      await press(t('open'));
      await waitForText(t('shares:errors.sharePinIncorrect', { remainingCount: 4 }));
      await capture('share-viewer.wrong-pin');
      await typeInto(t('shares:pin.label'), '1234');
      await press(t('open'));
      await waitForText(t('shares:viewer.add'));
      await capture('share-viewer.content');
      await press(t('shares:viewer.add'));
      await waitForText(t('shares:viewer.addedFile'));
      await capture('share-viewer.imported');

      await openSharePage(session);
      await page.getByRole('textbox').fill('1234');
      await capture('share-page.pin');
      await page.keyboard.press('Enter');
      await page.getByRole('article').first().waitFor();
      await capture('share-page.content');
    },
  },
  { name: 'shares-refused', needsBackend: true, run: captureRefusals },
  { name: 'shares-limit', needsBackend: true, run: captureLimit },
];
