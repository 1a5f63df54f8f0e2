import type { Scenario } from '../scenario';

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

      await navigate('Search');
      await page.getByRole('textbox').or(page.getByRole('searchbox')).last().fill('खिरिया');
      await press('खिरिया पैमाइश');
      await press(t('shares:action'));
      await typeInto(t('shares:create.pin'), '1234');
      await capture('share-create.link');
      await press(t('shares:create.link.submit'));
      await waitForText(t('shares:create.linkReady'));
      await capture('share-create.ready');
      await press(t('shares:link.copy'));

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

      await page.goto(await page.evaluate(() => window.sihadda.ports.clipboard.getText()));
      await page.getByRole('textbox').fill('1234');
      await capture('share-page.pin');
      await page.keyboard.press('Enter');
      await page.getByRole('article').first().waitFor();
      await capture('share-page.content');
    },
  },
];
