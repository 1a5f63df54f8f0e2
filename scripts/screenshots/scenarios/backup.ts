import type { Scenario, ScenarioSession } from '../scenario';
import { stallChunkRequests } from '../stallChunkRequests';

function setOnline({ page }: ScenarioSession, isOnline: boolean): Promise<void> {
  return page.evaluate(value => window.sihadda.ports.network.setOnline(value), isOnline);
}

async function captureBackup(session: ScenarioSession): Promise<void> {
  const { t, page, press, navigate, waitForText, capture } = session;
  await navigate('Backup');
  await waitForText(t('backup:snapshots.empty'));
  await capture('backup.empty');
  await setOnline(session, false);
  await press(t('backup:run.start'));
  await waitForText(t('backup:run.failed'));
  await capture('backup.offline');
  await setOnline(session, true);
  const resumeRequests = await stallChunkRequests(page);
  await press(t('retry'));
  await capture('backup.running');
  await press(t('backup:run.stop'));
  await resumeRequests();
  await press(t('backup:run.start'));
  await waitForText(`${t('account:devices.current')} · `);
  await capture('backup.done');
}

async function captureRestore(session: ScenarioSession): Promise<void> {
  const { t, page, press, waitForText, capture } = session;
  const openMenu = (): Promise<void> => press(new RegExp(`^${t('account:devices.current')} · `));
  await openMenu();
  await capture('backup.menu');
  const resumeRequests = await stallChunkRequests(page);
  await press(t('backup:restore.start'));
  await waitForText(t('backup:restore.running'));
  await capture('backup.restoring');
  await press(t('cancel'));
  await resumeRequests();
  await openMenu();
  await setOnline(session, false);
  await press(t('backup:restore.start'));
  await waitForText(t('backup:restore.failed'));
  await capture('backup.restore-failed');
  await setOnline(session, true);
  await press(t('retry'));
  await waitForText(t('backup:restore.done'));
  await capture('backup.restored');
  await press(t('done'));
}

export const scenarios: Scenario[] = [
  {
    name: 'backup',
    needsBackend: true,
    run: async session => {
      await session.loadSampleData([]);
      await session.signIn({ isPro: true });
      await captureBackup(session);
      await captureRestore(session);
      await session.press(session.t('backup:automatic.title'));
      await session.capture('backup.automatic');
    },
  },
  {
    name: 'backup-free',
    needsBackend: true,
    run: async ({ t, navigate, waitForText, signIn, capture }) => {
      await navigate('Backup');
      await capture('backup.signed-out');
      await signIn();
      await navigate('Backup');
      await waitForText(t('backup:snapshots.empty'));
      await capture('backup.free');
    },
  },
];
