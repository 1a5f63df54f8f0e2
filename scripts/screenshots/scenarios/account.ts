import type { Scenario } from '../scenario';

export const scenarios: Scenario[] = [
  {
    name: 'account',
    needsBackend: true,
    run: async ({ t, page, press, typeInto, navigate, waitForText, signIn, capture }) => {
      await navigate('Account');
      await capture('account.signed-out');
      await press(t('account:signIn.title'));
      await typeInto(t('account:signIn.email'), `lekhpal${Date.now() % 1e6}@sihadda.test`);
      await page.evaluate(() => window.sihadda.ports.network.setOnline(false));
      await press(t('account:signIn.sendCode'));
      await capture('sign-in.offline');
      await page.evaluate(() => window.sihadda.ports.network.setOnline(true));
      await press(t('retry'));
      await typeInto(t('account:signIn.code'), '123');
      await capture('sign-in.code');
      await press(t('back'));
      await signIn({ isPro: true });
      await waitForText(t('account:devices.title'));
      await capture('account.pro');
      await press(t('account:deleteAccount.confirm'));
      await capture('account.confirm-deletion');
      await press(t('cancel'));
      await press(t('back'));
      await press(t('tabs.Settings'));
      await page.getByText(t('passes:hint')).scrollIntoViewIfNeeded();
      await capture('settings.signed-in');
    },
  },
];
