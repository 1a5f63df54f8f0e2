import type { PdfToolId, ToolFile } from '@/modules/toolFlow';
import { createSampleAccount } from '@dev/standIns/createSampleAccount';

import type { Scenario, ScenarioSession } from '../scenario';

/** Returns the sample PDFs, a picture of a page, and a scanned and a protected copy. */
async function createFiles({ page, loadSampleData }: ScenarioSession) {
  await loadSampleData(['pdfs']);
  return page.evaluate(async () => {
    const { documentWorker, files } = window.sihadda.ports;
    const [one, other] = (await files.list('items')).sort((a, b) => a.sizeBytes - b.sizeBytes);
    if (!one || !other) throw new Error('The sample PDFs are missing.');
    const { pageSizes } = await documentWorker.run('read-info', one);
    const [letter, list] = pageSizes.length === 1 ? [one, other] : [other, one];
    const picture = await documentWorker.run('render-page', {
      ...letter,
      pageIndex: 0,
      widthPx: 1900,
    });
    const paths = [picture.path, picture.path];
    const scan = await documentWorker.run('images-to-pdf', { paths, pageSize: 'image' });
    const locked = await documentWorker.run('add-password', { ...letter, newPassword: '1234' });
    const title = 'सीमांकन प्रार्थना पत्र';
    return {
      letter: { ...letter, title, workFileId: null },
      list: { ...list, title: 'रबी फसल सूची', workFileId: null },
      picture: { ...picture, title, workFileId: null },
      scan: { ...scan, title, workFileId: null },
      locked: { ...locked, title: 'ई-आधार', workFileId: null },
    };
  });
}

async function waitForPages({ page }: ScenarioSession): Promise<void> {
  await page
    .locator('[role=progressbar]:not([aria-label]):visible')
    .first()
    .waitFor({ state: 'hidden' });
}

async function openTool(session: ScenarioSession, tool: PdfToolId, files: ToolFile[]) {
  await session.navigate('PdfTool', { tool, files });
  await session.waitForText(session.t(`pdfTools:tools.${tool}.action`));
  await waitForPages(session);
}

async function showResult(session: ScenarioSession, tool: PdfToolId, name: string) {
  await session.press(session.t(`pdfTools:tools.${tool}.action`));
  await session.waitForText(session.t('send'));
  await waitForPages(session);
  await session.capture(name);
}

async function leaveTool({ t, press, page }: ScenarioSession): Promise<void> {
  await page.evaluate(() => window.sihadda.navigation.goBack());
  await press(t('discard'));
}

async function drawSignature({ t, page }: ScenarioSession): Promise<void> {
  const pad = page.getByLabel(t('signatures:pad'));
  await pad.hover({ position: { x: 50, y: 130 } });
  const box = await pad.boundingBox();
  if (!box) throw new Error('The signature pad has no bounding box.');
  await page.mouse.down();
  for (let angle = 0; angle < 6 * Math.PI; angle += 0.7) {
    const [x, y] = [50 + 10 * angle - 18 * Math.sin(angle), 100 + (30 - angle) * Math.cos(angle)];
    await page.mouse.move(box.x + x, box.y + y);
  }
  await page.mouse.up();
}

export const scenarios: Scenario[] = [
  {
    name: 'viewer',
    run: async session => {
      const { t, navigate, press, typeInto, waitForText, capture } = session;
      const { list, locked, picture } = await createFiles(session);
      await navigate('PdfViewer', { path: list.path, name: list.title });
      await session.page.getByLabel(t('documents:page', { page: 1 }), { exact: true }).waitFor();
      await capture('pdfViewer.pages');
      await press(t('documents:zoomIn'));
      await capture('pdfViewer.zoomed');
      await press(t('more'));
      await press(t('documents:viewer.useTool'));
      await capture('pdfViewer.tools');
      await press(t('close'));
      await navigate('PdfViewer', { path: locked.path, name: locked.title });
      await typeInto(t('documents:password.label'), '0000');
      await press(t('open'));
      await waitForText(t('documents:errors.pdfPasswordWrong'));
      await capture('pdfViewer.password');
      await navigate('PdfViewer', { path: picture.path, name: picture.title });
      await waitForText(t('documents:unreadable'));
      await capture('pdfViewer.error');
    },
  },
  {
    name: 'options',
    run: async session => {
      const { t, navigate, press, typeInto, waitForText, capture } = session;
      const { letter, list, picture, scan, locked } = await createFiles(session);
      await navigate('PdfTool', { tool: 'merge' });
      await capture('pdfTool.empty');
      await navigate('PdfTool', { tool: 'merge', files: [letter, picture, list, locked] });
      await waitForText(t('documents:password.title'));
      await capture('pdfTool.password');
      await press(t('close'));
      await waitForText(t('documents:errors.pdfWrongFormat'));
      await capture('merge.problem');
      await openTool(session, 'pageNumbers', [list]);
      await capture('pageNumbers.options');
      await openTool(session, 'cardSheet', [picture, picture]);
      await capture('cardSheet.options');
      await openTool(session, 'split', [list]);
      await typeInto(t('pdfTools:pages.label'), '1-2, 3, 4-');
      await capture('split.options');
      await showResult(session, 'split', 'split.result');
      await leaveTool(session);
      await openTool(session, 'fitToSize', [scan]);
      await press('50 KB');
      await capture('fitToSize.options');
      await press(t('pdfTools:tools.fitToSize.action'));
      await capture('fitToSize.progress');
      await waitForText(t('send'));
      await waitForPages(session);
      await capture('fitToSize.result');
    },
  },
  {
    name: 'editors',
    run: async session => {
      const { t, page, press, capture } = session;
      const { letter, list } = await createFiles(session);
      await openTool(session, 'organize', [list]);
      await press(t('documents:page', { page: 2 }));
      await press(t('pdfTools:organize.rotate'));
      await capture('organize.selected');
      await leaveTool(session);
      await openTool(session, 'stamp', [list]);
      await press(t('pdfTools:marks.textStamp'));
      await press(t('pdfTools:marks.presets.verified'));
      await capture('stamp.text');
      await press(t('pdfTools:marks.place'));
      await page.getByLabel(t('pdfTools:editor.box', { number: 1 })).hover();
      await page.mouse.down();
      await page.mouse.move(220, 450, { steps: 4 });
      await page.mouse.up();
      await capture('stamp.placed');
      await showResult(session, 'stamp', 'stamp.result');
      await leaveTool(session);
      await openTool(session, 'redact', [letter]);
      await press(t('pdfTools:editor.zoom'));
      await page.getByTestId('page-surface').click({ position: { x: 230, y: 130 } });
      await waitForPages(session);
      await capture('redact.zoomed');
      await showResult(session, 'redact', 'redact.result');
    },
  },
  {
    name: 'signing',
    run: async session => {
      const { t, page, press, typeInto, capture } = session;
      const { letter } = await createFiles(session);
      await openTool(session, 'sign', [letter]);
      await press(t('pdfTools:marks.photo'));
      await capture('sign.photo');
      await press(t('close'));
      await press(t('pdfTools:marks.draw'));
      await press(t('signatures:create'));
      await drawSignature(session);
      await capture('sign.drawing');
      await press(t('signatures:accept'));
      await page.getByLabel(t('pdfTools:editor.box', { number: 1 })).waitFor();
      await capture('sign.placed');
      await press(t('pdfTools:marks.draw'));
      await page.getByLabel(t('signatures:use', { number: 1 })).waitFor();
      await capture('sign.kept');
      await press(t('close'));
      await showResult(session, 'sign', 'sign.result');
      await leaveTool(session);
      await openTool(session, 'typeText', [letter]);
      await press(t('pdfTools:marks.addText'));
      await typeInto(t('pdfTools:marks.text'), 'स्थल निरीक्षण किया गया');
      await capture('typeText.text');
    },
  },
  {
    name: 'moreOptions',
    run: async session => {
      const { t, page, typeInto, capture } = session;
      await page.evaluate(json => {
        // Online, the app would find that nobody is signed in and drop the record.
        window.sihadda.ports.network.setOnline(false);
        return window.sihadda.ports.keyValueStore.setItem('account', json);
      }, JSON.stringify(createSampleAccount()));
      const { list, picture, scan } = await createFiles(session);
      await openTool(session, 'imagesToPdf', [picture, picture]);
      await capture('imagesToPdf.options');
      for (const tool of ['pdfToImages', 'watermark', 'pagesPerSheet', 'addPassword'] as const) {
        await openTool(session, tool, [list]);
        await capture(`${tool}.options`);
      }
      await typeInto(t('pdfTools:password.new'), '1234');
      await typeInto(t('pdfTools:password.repeat'), '4321');
      await capture('addPassword.mismatch');
      await openTool(session, 'removePassword', [list]);
      await capture('removePassword.options');
      await openTool(session, 'split', [list]);
      await typeInto(t('pdfTools:pages.label'), '1, 2, 3, 4, 5, 1-2, 3-5');
      await showResult(session, 'split', 'split.manyFiles');
      await leaveTool(session);
      await openTool(session, 'compress', [scan]);
      await capture('compress.options');
      await showResult(session, 'compress', 'compress.result');
    },
  },
  {
    name: 'limits',
    run: async ({ t, page, navigate, press, waitForText, capture }) => {
      await navigate('PdfTool', { tool: 'watermark' });
      await waitForText(t('entitlements:lock.message'));
      await capture('pdfTool.proLock');
      await press(t('entitlements:lock.dismiss'));
      await page.evaluate(async () => {
        const { keyValueStore, clock } = window.sihadda.ports;
        const date = clock.now().toLocaleDateString('en-CA');
        await keyValueStore.setItem('usage.readText', JSON.stringify({ date, used: 5, bonus: 0 }));
        await keyValueStore.setItem(
          'usage.compressPdf',
          JSON.stringify({ date, used: 15, bonus: 10 }),
        );
      });
      await navigate('Break', { tool: 'compressPdf' });
      await waitForText(t('entitlements:break.exhaustedTitle'));
      await capture('break.exhausted');
      await navigate('Break', { tool: 'readText' });
      await waitForText(t('entitlements:break.offerTitle'));
      await capture('break.offer');
      await press(t('entitlements:break.start'));
      await capture('break.countdown');
    },
  },
];
