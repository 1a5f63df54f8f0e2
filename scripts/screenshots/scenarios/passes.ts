import type { Account } from '@contracts/api/accounts';
import { createSampleAccount } from '@dev/standIns/createSampleAccount';
import type { PurchaseOutcome } from '@dev/standIns/FakeBilling';

import type { Scenario, ScenarioSession } from '../scenario';

const DAY_MS = 86_400_000;

const getTime = (dayOffset: number): string =>
  new Date(Date.now() + dayOffset * DAY_MS).toISOString();

/** Offline, no server replaces the cached account. */
async function storeAccountOffline({ page }: ScenarioSession, account: Account): Promise<void> {
  await page.evaluate(async json => {
    const { network, keyValueStore } = window.sihadda.ports;
    network.setOnline(false);
    await keyValueStore.setItem('account', json);
  }, JSON.stringify(account));
}

function setOutcome({ page }: ScenarioSession, outcome: PurchaseOutcome): Promise<void> {
  return page.evaluate(value => void (window.sihadda.ports.billing.outcome = value), outcome);
}

export const scenarios: Scenario[] = [
  {
    name: 'offers',
    run: async session => {
      const { t, page, press, navigate, waitForText, scrollToEnd, capture } = session;
      await navigate('Pro');
      await capture('pro.signed-out');
      await navigate('Passes');
      await capture('passes.signed-out');
      await scrollToEnd();
      await capture('passes.end');
      await press(t('back'));
      await press(t('back'));

      await page.evaluate(() => void (window.sihadda.ports.billing.isAvailable = false));
      await navigate('Passes', { passKind: 'ansh' });
      await waitForText(t('passes:errors.storeUnavailable'));
      await capture('passes.store-unavailable');
      await press(t('back'));

      await page.evaluate('window.sihadda.ports.billing.products = () => new Promise(() => {}); 0');
      await navigate('Pro');
      await capture('pro.loading');
    },
  },
  {
    name: 'trial',
    needsBackend: true,
    run: async session => {
      const { t, page, press, typeInto, navigate, waitForText, signIn, capture } = session;
      const trialButton = page.getByRole('button', { name: t('passes:trial.start') }).first();
      await signIn();
      await navigate('Passes');
      await trialButton.click();
      await capture('passes.code-missing');
      await typeInto(t('passes:employeeCode.label'), 'UP104527');
      await trialButton.click();
      await waitForText(t('passes:trial.started'));
      await session.waitForToastToClose(t('passes:trial.started'));
      await capture('passes.trial');
      await press(new RegExp(t('passes:plan.extend', { count: 30 })));
      await capture('passes.confirm-code');
      await press(t('passes:employeeCode.confirm'));
      await waitForText(t('passes:granted'));
      await page
        .getByText(t('passes:kinds.survey.title'), { exact: true })
        .scrollIntoViewIfNeeded();
      await capture('passes.active');
    },
  },
  {
    name: 'pro',
    needsBackend: true,
    run: async session => {
      const { t, page, press, navigate, waitForText, signIn, capture } = session;
      await signIn();
      await navigate('PdfTool', { tool: 'watermark' });
      await capture('pro.lock-sheet');
      await press(t('entitlements:lock.showPrices'));
      await setOutcome(session, 'failed');
      await press(/₹129/);
      await waitForText(t('passes:errors.paymentFailed'));
      await capture('pro.failed');
      await setOutcome(session, 'pending');
      await press(/₹129/);
      await waitForText(t('passes:pending.title'));
      await session.waitForToastToClose(t('passes:errors.paymentPending'));
      await capture('pro.pending');

      await page.route('**/redeemReceipt', route => route.abort());
      await page.evaluate(() => window.sihadda.ports.billing.completePendingPayments());
      await waitForText(t('passes:unconfirmed.title'));
      await capture('pro.unconfirmed');
      await page.unroute('**/redeemReceipt');
      await press(t('retry'));
      await waitForText(t('passes:granted'));
      await capture('pro.active');
      await session.waitForToastToClose(t('passes:granted'));
      await setOutcome(session, 'interrupted');
      await press(/₹129/);
      await capture('pro.paying');
    },
  },
  {
    name: 'offline',
    run: async session => {
      const { navigate, capture } = session;
      const account = createSampleAccount([
        { tier: 'pro', endsAt: getTime(200) },
        { passKind: 'survey', employeeCode: 'UP104527', endsAt: getTime(-3), isTrial: true },
      ]);
      account.devices.forEach(device => (device.hasProSlot = false));
      await storeAccountOffline(session, account);
      await navigate('Passes');
      await capture('passes.offline-ended');
      await navigate('Pro');
      await capture('pro.offline-third-phone');
    },
  },
];
