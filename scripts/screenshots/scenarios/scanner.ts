import type { Scenario, ScenarioSession } from '../scenario';

async function capturePages(
  { t, navigate, press, waitForText }: ScenarioSession,
  pageCount: number,
) {
  await navigate('Scanner');
  for (let pageNumber = 1; pageNumber <= pageCount; pageNumber++) {
    await press(t('camera:controls.shutter'));
    await waitForText(t('scanner:pageNumber', { pageNumber: pageNumber + 1 }));
  }
}

async function waitForPreviews({ page }: ScenarioSession) {
  await page.waitForTimeout(300);
  await page.getByRole('progressbar').filter({ visible: true }).last().waitFor({ state: 'hidden' });
}

/** Presses the control and moves it, with the button still down. */
async function startDrag(
  { page }: ScenarioSession,
  label: string,
  offset: { x: number; y: number },
) {
  const handle = page.getByLabel(label, { exact: true });
  await handle.hover();
  const box = await handle.boundingBox();
  if (!box) throw new Error(`Control "${label}" is not visible.`);
  await page.mouse.down();
  await page.mouse.move(box.x + box.width / 2 + offset.x, box.y + box.height / 2 + offset.y, {
    steps: 4,
  });
}

export const scenarios: Scenario[] = [
  {
    name: 'editing',
    run: async session => {
      const { t, page, press, capture, navigate } = session;
      await capturePages(session, 3);
      await waitForPreviews(session);
      await capture('scanner.camera');
      await press(t('scanner:capture.review', { count: 3 }));
      await waitForPreviews(session);
      await capture('scanReview.pages');

      await press(t('scanner:review.crop'));
      await startDrag(session, t('scanner:crop.corners.bottomLeft'), { x: 4, y: -3 });
      await capture('scanCrop.dragging');
      await page.mouse.up();
      await press(t('done'));

      await press(t('scanner:review.reorder'));
      await waitForPreviews(session);
      await startDrag(session, t('scanner:reorder.handle', { pageNumber: 1 }), { x: 0, y: 70 });
      await capture('scanReorder.dragging');
      await page.mouse.up();
      await press(t('done'));

      await press(t('scanner:review.retake'));
      await capture('scanCamera.retake');

      await navigate('Scanner');
      await session.waitForText(t('scanner:unfinished.title'));
      await capture('scanner.unfinished');
    },
  },
  {
    name: 'saving',
    run: async session => {
      const { t, page, press, capture, navigate, waitForText, typeInto } = session;
      await capturePages(session, 2);
      await press(t('scanner:capture.review', { count: 2 }));
      await press(t('next'));
      await typeInto(t('scanner:save.name'), 'पैमाइश का प्रार्थना पत्र');
      await press(t('scanner:sizes.target.label'));
      await capture('scanSave.target');
      await press(t('scanner:save.action'));
      await waitForText(t('documents:flow.working'));
      await capture('scanSave.working');
      await waitForText(t('scanner:save.saved', { size: '' }));

      const itemId = await page.evaluate(
        () => (window.sihadda.navigation.getCurrentRoute()?.params as { itemId: string }).itemId,
      );
      await navigate('Tabs', { screen: 'Home' });
      await capture('home.recognition');
      await navigate('ReadText', { itemId });
      await waitForText(t('scanner:readText.checkFigures'));
      await capture('readText.result');
    },
  },
  {
    name: 'denied',
    run: async ({ t, page, navigate, press, waitForText, capture }) => {
      await navigate('Scanner');
      await waitForText(t('scanner:capture.hint'));
      await capture('scanner.firstPage');
      await press(t('close'));
      await page.evaluate(() => (window.sihadda.ports.permissions.statuses.camera = 'denied'));
      await navigate('Scanner');
      await waitForText(t('camera:permission.denied'));
      await capture('scanner.cameraDenied');
    },
  },
  {
    name: 'readText',
    run: async ({ t, press, capture, navigate, loadSampleData, waitForText, page }) => {
      await loadSampleData(['photos']);
      await navigate('ReadText');
      await capture('readText.sources');
      await press(t('documents:flow.fromWorkFiles'));
      await page
        .getByText(`${t('work:kinds.photo')} · `)
        .filter({ visible: true })
        .last()
        .click();
      await waitForText(t('scanner:readText.start'));
      await capture('readText.ready');
      await press(t('scanner:readText.start'));
      await capture('readText.working');
    },
  },
];
