import type { Scenario } from '../scenario';

export const scenarios: Scenario[] = [
  {
    name: 'backup',
    needsBackend: true,
    run: async ({ t, page, press, navigate, waitForText, signIn, loadSampleData, capture }) => {
      await loadSampleData([]);
      await signIn({ isPro: true });
      await navigate('Backup');
      await waitForText(t('backup:snapshots.empty'));
      await capture('backup.empty');
      await page.evaluate(() => window.sihadda.ports.network.setOnline(false));
      await press(t('backup:run.start'));
      await capture('backup.offline');
      await page.evaluate(() => window.sihadda.ports.network.setOnline(true));
      await press(t('retry'));
      await capture('backup.running');
      await waitForText(`${t('account:devices.current')} · `);
      await capture('backup.done');
      await press(new RegExp(`^${t('account:devices.current')} · `));
      await capture('backup.menu');
      await press(t('backup:restore.start'));
      await waitForText(t('backup:restore.done'));
      await capture('backup.restored');
      await press(t('done'));
      await press(t('backup:automatic.title'));
      await capture('backup.automatic');
    },
  },
  {
    name: 'backup-free',
    needsBackend: true,
    run: async ({ t, navigate, waitForText, signIn, capture }) => {
      await signIn();
      await navigate('Backup');
      await waitForText(t('backup:snapshots.empty'));
      await capture('backup.free');
    },
  },
];
