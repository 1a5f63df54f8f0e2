import type { ImageToolId } from '@/modules/toolFlow';

import type { Scenario, ScenarioSession } from '../scenario';

type Fractions = [x: number, y: number];

async function openTool(session: ScenarioSession, tool: ImageToolId, photoCount = 1) {
  const files = await session.page.evaluate(async () => {
    const entries = await window.sihadda.ports.files.list('items');
    return entries.sort((first, second) => first.sizeBytes - second.sizeBytes);
  });
  await session.navigate('ImageTool', {
    tool,
    files: files
      .slice(0, photoCount)
      .map((file, index) => ({ ...file, title: `मौके की फोटो ${index + 1}`, workFileId: null })),
  });
}

async function drag({ page }: ScenarioSession, testId: string, from: Fractions, to: Fractions) {
  const area = page.getByTestId(testId);
  await area.hover();
  const box = await area.boundingBox();
  if (!box) throw new Error(`The element "${testId}" has no bounding box.`);
  await page.mouse.move(box.x + from[0] * box.width, box.y + from[1] * box.height);
  await page.mouse.down();
  await page.mouse.move(box.x + to[0] * box.width, box.y + to[1] * box.height, { steps: 6 });
  await page.mouse.up();
}

async function captureResult(session: ScenarioSession, tool: ImageToolId) {
  await session.press(session.t(`imageTools:tools.${tool}.action`));
  await session.waitForText(session.t('documents:flow.ready'));
  if (tool === 'photoSheet') {
    await session.page.getByLabel(session.t('documents:page', { page: 1 })).waitFor();
  }
  await session.capture(`imageTool.${tool}Result`);
}

export const scenarios: Scenario[] = [
  {
    name: 'editors',
    run: async session => {
      const { t, page, press, typeInto, capture } = session;
      await session.loadSampleData(['photos']);
      await openTool(session, 'edit');
      await drag(session, 'crop-area', [0.07, 0.05], [0.25, 0.3]);
      await capture('imageTool.crop');
      await press(t('imageTools:edit.rotate'));
      await press(t('imageTools:edit.lightTab'));
      await page
        .getByRole('slider')
        .first()
        .click({ position: { x: 95, y: 20 } });
      await capture('imageTool.light');
      await captureResult(session, 'edit');

      await openTool(session, 'markUp');
      await drag(session, 'annotation-area', [0.8, 0.3], [0.58, 0.55]);
      await press(t('imageTools:markUp.kinds.circle'));
      await press(t('imageTools:markUp.colors.yellow'));
      await drag(session, 'annotation-area', [0.36, 0.54], [0.58, 0.72]);
      await press(t('imageTools:markUp.kinds.text'));
      await page.getByTestId('annotation-area').click({ position: { x: 170, y: 80 } });
      await typeInto(t('imageTools:markUp.textLabel'), 'सिहद्दा पत्थर');
      await press(t('save'));
      await capture('imageTool.markUp');
      await captureResult(session, 'markUp');

      await openTool(session, 'hideDetails');
      await drag(session, 'annotation-area', [0.14, 0.865], [0.85, 0.92]);
      await capture('imageTool.hideDetails');
      await captureResult(session, 'hideDetails');
    },
  },
  {
    name: 'forms',
    run: async session => {
      const { t, press, capture, waitForText } = session;
      await session.loadSampleData(['photos']);
      await session.navigate('ImageTool', { tool: 'beforeAfter' });
      await capture('imageTool.empty');
      await openTool(session, 'beforeAfter', 2);
      await waitForText('मौके की फोटो 2');
      await capture('imageTool.beforeAfter');
      await captureResult(session, 'beforeAfter');

      await openTool(session, 'resize');
      await press(t('imageTools:resize.modes.pixels'));
      await capture('imageTool.resizePixels');
      await press(t('imageTools:resize.modes.kilobytes'));
      await capture('imageTool.resizeKilobytes');
      await captureResult(session, 'resize');

      await openTool(session, 'photoSheet', 3);
      await waitForText('मौके की फोटो 3');
      await session.page.getByRole('textbox').last().scrollIntoViewIfNeeded();
      await capture('imageTool.photoSheet');
      await captureResult(session, 'photoSheet');

      await openTool(session, 'batchResize', 3);
      await capture('imageTool.proLocked');
    },
  },
];
