import type { Scenario, ScenarioSession } from '../scenario';

async function enterPin({ t, press }: ScenarioSession, pin: string): Promise<void> {
  for (const digit of pin) await press(digit);
  await press(t('lock:submit'));
}

export const scenarios: Scenario[] = [
  {
    name: 'lock',
    run: async session => {
      const { t, page, navigate, press, waitForText, capture } = session;
      await navigate('LockSettings');
      await capture('lock-settings.off');
      await press(t('lock:settings.enable'));
      await capture('pin-setup.choose');
      await enterPin(session, '2580');
      await enterPin(session, '2581');
      await capture('pin-setup.mismatch');
      await enterPin(session, '2580');
      await enterPin(session, '2580');
      page.once('dialog', dialog => dialog.accept());
      await press(t('lock:settings.biometrics'));
      await capture('lock-settings.on');
      await press(t('lock:settings.changePin'));
      await capture('pin-setup.current');

      await page.reload();
      await waitForText(t('lock:useBiometrics'));
      await press('1');
      await press('1');
      await capture('lock.entry');
      await enterPin(session, '11');
      for (let count = 4; count > 0; count--) {
        await waitForText(t('lock:wrongPin', { count }));
        await enterPin(session, '1111');
      }
      await waitForText(new RegExp(t('lock:wait', { count: 30 }).replace('30', '\\d+')));
      await capture('lock.wait');
    },
  },
];
