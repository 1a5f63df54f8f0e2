import { act, fireEventAsync, screen, waitFor } from '@testing-library/react-native';

import { AppError } from '@/domain/AppError';
import { ACCOUNT_KEY } from '@/modules/account';
import { importPdf } from '@/modules/documents';
import { getRemainingCount, readUsage, recordBreak, recordUse } from '@/modules/entitlements';
import { listItems, readItem } from '@/modules/items';
import { createSampleAccount } from '@dev/standIns/createSampleAccount';
import { createPaperPhoto } from '@test/fixtures/pdf/createPaperPhoto';
import { createCmykPdf, createSignedPdf, createTextPdf } from '@test/fixtures/pdf/createPdfs';
import { containsText } from '@test/fixtures/pdf/inspectPdf';
import { createQuadrantPhoto, readPixel } from '@test/fixtures/photos';
import { renderApp } from '@test/harness/renderApp';
import { changeAppState, press, typeInto } from '@test/harness/userActions';

type App = Awaited<ReturnType<typeof renderApp>>;

const NOW = new Date(2027, 0, 14, 10);

async function importFile({ services, ports }: App, name: string, bytes) {
  const content = await bytes;
  await ports.files.write('tmp/incoming', content);
  return importPdf(services, { path: 'tmp/incoming', name, sizeBytes: content.length }, null);
}

/** Opens a tool and picks the files, given by name, from the phone. */
async function openTool(
  app: App,
  tool: string,
  files: Record<string, unknown>,
  source = 'From the phone',
) {
  await app.navigate('PdfTool', { tool });
  await pickFiles(app, files, source);
}

async function pickFiles(
  { ports }: App,
  files: Record<string, unknown>,
  source = 'From the phone',
) {
  ports.pickers.nextFiles = await Promise.all(
    Object.entries(files).map(async ([name, bytes]) => ({ name, bytes: await bytes })),
  );
  await press(source);
}

/** Presses Send, and returns each sent file's name with the text of its pages. */
async function sendResult({ ports }: App, password?: string) {
  await press('Send');
  await waitFor(() => expect(ports.shareSheet.sentFiles).not.toHaveLength(0));
  const entries = ports.shareSheet.sentFiles.map(async ({ name, path }) => [
    name,
    (await ports.documentWorker.run('extract-text', { path, password })).pageTexts,
  ]);
  return Object.fromEntries(await Promise.all(entries));
}

async function saveResult({ services }: App) {
  await press('Save');
  await press('Unfiled');
  await screen.findByRole('button', { name: 'Done' });
  return listItems(services.database, {});
}

function grantPro({ ports }) {
  return ports.keyValueStore.setItem(ACCOUNT_KEY, JSON.stringify(createSampleAccount()));
}

describe('importing and viewing', () => {
  test('an imported PDF gets its page count and search text', async () => {
    const item = await importFile(await renderApp(), 'Order.pdf', createTextPdf(['One', 'Two']));
    expect(item).toMatchObject({ title: 'Order', pageCount: 2, ocrText: 'One\n\nTwo' });
  });

  test('a web page named .pdf is refused, and no item is made', async () => {
    const app = await renderApp();
    const errorKind = await importFile(app, 'a.pdf', Buffer.from('<html>')).catch(
      error => error.kind,
    );
    expect([errorKind, await listItems(app.services.database, {})]).toEqual(['pdfWrongFormat', []]);
  });

  test('the viewer renders only the first pages of a long PDF', async () => {
    const app = await renderApp();
    const item = await importFile(app, 'Long.pdf', createTextPdf(Array(60).fill('Page')));
    await app.navigate('PdfViewer', { itemId: item.id });
    await screen.findByLabelText('Page 2');
    expect(screen.queryByLabelText('Page 30')).not.toBeOnTheScreen();
  });

  test('the viewer shows a protected PDF once a wrong password is corrected', async () => {
    const app = await renderApp();
    const item = await importFile(
      app,
      'Card.pdf',
      createTextPdf(['One'], { userPassword: 'secret' }),
    );
    await app.navigate('PdfViewer', { itemId: item.id });
    await typeInto('Password', 'guess');
    await press('Open');
    await screen.findByText(/That password is not right/);
    await typeInto('Password', 'secret');
    await press('Open');
    expect(await screen.findByLabelText('Page 1')).toBeOnTheScreen();
  });

  test('the viewer saves an item to the phone under its title', async () => {
    const app = await renderApp();
    const item = await importFile(app, 'गाटा 12/3.pdf', createTextPdf(['One']));
    await app.navigate('PdfViewer', { itemId: item.id });
    await press('Save to phone');
    await screen.findByText('Saved to your phone');
    expect(app.ports.pickers.savedFiles.map(file => file.name)).toEqual(['गाटा 12-3.pdf']);
  });
});

describe('the flow', () => {
  test('merges in the order that the user sets', async () => {
    const app = await renderApp();
    await openTool(app, 'merge', {
      'A.pdf': createTextPdf(['One']),
      'B.pdf': createTextPdf(['Two']),
    });
    await press('Move B up');
    await press('Merge');
    expect(await sendResult(app)).toEqual({ 'B (merged).pdf': ['Two', 'One'] });
  });

  test('names a truncated file and keeps the others', async () => {
    const truncated = (await createTextPdf(['Two'])).subarray(0, 500);
    await openTool(await renderApp(), 'merge', {
      'Cut.pdf': truncated,
      'Whole.pdf': createTextPdf(['One']),
    });
    await screen.findByText(/This PDF is incomplete/);
    expect(
      screen.getAllByRole('button', { name: /^Remove / }).map(row => row.props.accessibilityLabel),
    ).toEqual(['Remove Whole']);
  });

  test('asks for a password, then works on the real content', async () => {
    const app = await renderApp();
    await openTool(app, 'split', {
      'A.pdf': createTextPdf(['One', 'Two'], { userPassword: 'secret' }),
    });
    await typeInto('Password', 'secret');
    await press('Open');
    await typeInto('Pages', '२, १');
    await press('Split');
    expect(await sendResult(app)).toEqual({ 'A (part) 1.pdf': ['Two'], 'A (part) 2.pdf': ['One'] });
  });

  test('warns about a digital signature, and leaves the original untouched', async () => {
    const app = await renderApp();
    const original = await importFile(app, 'Order.pdf', createSignedPdf());
    await app.navigate('PdfTool', { tool: 'pageNumbers', itemIds: [original.id] });
    await screen.findByText(/will not have its digital signature/);
    await press('Continue');
    await press('Add numbers');
    await saveResult(app);
    expect([
      await readItem(app.services.database, original.id),
      await app.ports.files.getSha256(original.path!),
    ]).toEqual([original, original.sha256]);
  });

  test('asks before it changes an owner-restricted PDF', async () => {
    const bytes = createTextPdf(['One'], {
      ownerPassword: 'owner',
      permissions: { modifying: false },
    });
    await openTool(await renderApp(), 'pageNumbers', { 'A.pdf': bytes });
    expect(await screen.findByText('The author has restricted changes')).toBeOnTheScreen();
  });

  test('deletes and reorders pages on the grid', async () => {
    const app = await renderApp();
    await openTool(app, 'organize', { 'A.pdf': createTextPdf(['One', 'Two', 'Three']) });
    await press('Page 1');
    await press('Delete');
    await press('Page 3');
    await press('Earlier');
    await press('Make the PDF');
    expect(await sendResult(app)).toEqual({ 'A (arranged).pdf': ['Three', 'Two'] });
  });

  test('stamps a word and the date on every page', async () => {
    const app = await renderApp({ now: NOW });
    await openTool(app, 'stamp', { 'A.pdf': createTextPdf(['', '']) });
    await press('Text or date');
    await press('Verified');
    await press('Place on the page');
    await press('All pages');
    await press('Stamp the PDF');
    expect(await sendResult(app)).toEqual({
      'A (stamped).pdf': Array(2).fill('Verified\n14/01/2027'),
    });
  });

  test('puts a signature drawn with a finger on the page in blue ink', async () => {
    const app = await renderApp();
    await openTool(app, 'sign', { 'A.pdf': createTextPdf(['']) });
    await press('Draw');
    await press('New signature');
    const pad = screen.getByLabelText('Signature pad');
    await fireEventAsync(pad, 'responderGrant', {
      nativeEvent: { pageX: 30, pageY: 330, locationX: 10, locationY: 30 },
    });
    await fireEventAsync(pad, 'responderMove', { nativeEvent: { pageX: 230, pageY: 390 } });
    await press('Use this signature');
    await screen.findByLabelText('Box 1');
    await press('Sign the PDF');
    await sendResult(app);
    // #1A3C9E, as the stroking colour of a path.
    expect(containsText(app.ports.shareSheet.sentFiles[0]!.bytes, ' 0.6196078431372549 RG')).toBe(
      true,
    );
  });

  test('keeps a photographed signature for the next launch', async () => {
    const app = await renderApp();
    await openTool(app, 'sign', { 'A.pdf': createTextPdf(['One']) });
    await press('From a photo');
    await pickFiles(
      app,
      { 'ink.jpg': createPaperPhoto({ width: 400, height: 200 }, 1) },
      'From the gallery',
    );
    await screen.findByLabelText('Box 1');
    await app.relaunch();
    await openTool(app, 'sign', { 'A.pdf': createTextPdf(['One']) });
    await press('From a photo');
    await press('Use picture 1');
    expect(await screen.findByLabelText('Box 1')).toBeOnTheScreen();
  });

  test('a redacted word is in neither the search text nor the thumbnail of the new item', async () => {
    const app = await renderApp();
    await openTool(app, 'redact', { 'A.pdf': createTextPdf(['Secret\nPublic']) });
    const surface = await screen.findByTestId('page-surface');
    const { width, height } = surface.parent!.parent!.props.style;
    const tap = { nativeEvent: { locationX: 0.17 * width, locationY: 0.088 * height } };
    await fireEventAsync(surface, 'responderGrant', tap);
    await fireEventAsync(surface, 'responderRelease', tap);
    await press('Remove marked parts');
    const [item] = await saveResult(app);
    const [red] = readPixel(await app.ports.files.read(item!.thumbnailPath!), {
      x: 0.17,
      y: 0.088,
    });
    expect([item!.ocrText, red! < 16]).toEqual(['Public', true]);
  });

  test('passes a result to another tool', async () => {
    const app = await renderApp();
    const photo = createQuadrantPhoto({ width: 90, height: 60 }, 1);
    await openTool(app, 'imagesToPdf', { 'Field.jpg': photo }, 'From the gallery');
    await press('Make the PDF');
    await press('More options');
    await press('Use another tool');
    await press('Page numbers');
    await press('Add numbers');
    expect(await sendResult(app)).toEqual({ 'Field (PDF) (numbered).pdf': ['1'] });
  });

  test('saves the pages of a PDF as photos', async () => {
    const app = await renderApp();
    await openTool(app, 'pdfToImages', { 'A.pdf': createTextPdf(['One', 'Two']) });
    await press('Make pictures');
    expect((await saveResult(app)).map(item => item.kind)).toEqual(['photo', 'photo']);
  });

  test('saves the result on a second try after the storage was full', async () => {
    const app = await renderApp();
    await openTool(app, 'pageNumbers', { 'A.pdf': createTextPdf(['One']) });
    await press('Add numbers');
    await screen.findByLabelText('Page 1');
    await press('Save');
    app.ports.disk.isFull = true;
    await press('Unfiled');
    await screen.findByText(/storage is full/);
    app.ports.disk.isFull = false;
    expect(await saveResult(app)).toHaveLength(1);
  });
});

describe('Pro tools', () => {
  test.each(['watermark', 'addPassword', 'pagesPerSheet'])(
    '%s shows the lock sheet to a free user',
    async tool => {
      await (await renderApp()).navigate('PdfTool', { tool });
      await screen.findByText(/ is in Pro$/);
      expect(screen.queryByText('From the phone')).not.toBeOnTheScreen();
    },
  );

  test('a Pro user adds a password', async () => {
    const app = await renderApp({ prepare: grantPro });
    await openTool(app, 'addPassword', { 'A.pdf': createTextPdf(['One']) });
    await typeInto('New password', 'secret');
    await typeInto('Type it again', 'secret');
    await press('Add the password');
    expect(await sendResult(app, 'secret')).toEqual({ 'A (protected).pdf': ['One'] });
  });
});

describe('daily limits', () => {
  const largePdf = createCmykPdf();
  const readRemaining = async ({ ports }: App) =>
    getRemainingCount(await readUsage(ports, 'compressPdf'));

  const spendUses =
    (breakCount = 0) =>
    async ({ ports }) => {
      for (let index = 0; index < breakCount; index++) await recordBreak(ports, 'compressPdf');
      for (let index = 0; index < 5 + 5 * breakCount; index++)
        await recordUse(ports, 'compressPdf');
    };

  async function startFitting(app: App, bytes = largePdf, beforeStart = () => {}) {
    await openTool(app, 'fitToSize', { 'A.pdf': bytes });
    await screen.findByText('At most');
    await beforeStart();
    await press('Fit to size');
  }

  /** Makes the next fit end with `outcome`, and leaves other jobs to the real worker. */
  function stubFitting({ ports: { documentWorker } }: App, outcome: () => Promise<never>) {
    const run = documentWorker.run.bind(documentWorker);
    jest
      .spyOn(documentWorker, 'run')
      .mockImplementation((operation, ...rest) =>
        operation === 'fit-to-size' ? outcome() : run(operation, ...rest),
      );
  }

  async function passSeconds({ ports }: App, seconds: number) {
    ports.clock.set(new Date(ports.clock.now().getTime() + seconds * 1000));
    await act(() => new Promise(resolve => setTimeout(resolve, 250)));
  }

  async function startBreak() {
    const app = await renderApp({ now: NOW, prepare: spendUses() });
    await app.navigate('Break', { tool: 'compressPdf' });
    await press('Start the break');
    return app;
  }

  test('a success takes one use, which Home shows', async () => {
    const app = await renderApp();
    await startFitting(app);
    await screen.findByText(/^From \d+ KB to \d+ KB$/);
    expect(
      await screen.findByLabelText('Shrink PDF: 4 left today', { includeHiddenElements: true }),
    ).toBeTruthy();
  });

  test('a file that already fits takes none', async () => {
    const app = await renderApp();
    await startFitting(app, createTextPdf(['One']));
    await screen.findByText('Already within 200 KB');
    expect(await readRemaining(app)).toBe(5);
  });

  test('a missed target takes none', async () => {
    const app = await renderApp();
    await startFitting(app, largePdf, async () => {
      await press('Other');
      await typeInto('Size in KB', '1');
    });
    await screen.findByText(/^The smallest size reached is \d+ KB$/);
    expect(await readRemaining(app)).toBe(5);
  });

  test('a failed run takes none', async () => {
    const app = await renderApp();
    stubFitting(app, () => Promise.reject(new AppError('workerCrashed', 'Out of memory.')));
    await startFitting(app);
    await screen.findByText(/ran out of memory/);
    expect(await readRemaining(app)).toBe(5);
  });

  test('a cancelled run takes none', async () => {
    const app = await renderApp();
    await startFitting(app);
    await press('Cancel');
    // Jobs run in order, so this one ends after the cancelled one.
    await importFile(app, 'Next.pdf', createTextPdf(['One']));
    expect(await readRemaining(app)).toBe(5);
  });

  test('the sixth use offers a break', async () => {
    await startFitting(await renderApp({ prepare: spendUses() }), createTextPdf(['One']));
    expect(await screen.findByText('Today’s uses are finished')).toBeOnTheScreen();
  });

  test('Pro has no limit', async () => {
    const prepare = async services => [await spendUses()(services), await grantPro(services)];
    await startFitting(await renderApp({ prepare }), createTextPdf(['One']));
    expect(await screen.findByText('Already within 200 KB')).toBeOnTheScreen();
  });

  test('a whole break adds five uses', async () => {
    await passSeconds(await startBreak(), 30);
    expect(await screen.findByText('You have 5 uses')).toBeOnTheScreen();
  });

  test('a break left early adds none', async () => {
    const app = await startBreak();
    await passSeconds(app, 10);
    await press('Leave without more uses');
    await passSeconds(app, 30);
    expect(await readRemaining(app)).toBe(0);
  });

  test('a break spent in another app adds none', async () => {
    const app = await startBreak();
    await changeAppState('background');
    await passSeconds(app, 30);
    await changeAppState('active');
    expect(await readRemaining(app)).toBe(0);
  });

  test('a third break is not offered', async () => {
    const app = await renderApp({ prepare: spendUses(2) });
    await app.navigate('Break', { tool: 'compressPdf' });
    expect(await screen.findByText('No more uses today')).toBeOnTheScreen();
  });

  test('Home shows five uses again after midnight', async () => {
    const app = await renderApp({ now: new Date(2027, 0, 14, 23, 50), prepare: spendUses() });
    await screen.findByLabelText('Shrink PDF: 0 left today');
    app.ports.clock.set(new Date(2027, 0, 15, 0, 0));
    await changeAppState('active');
    expect(await screen.findByLabelText('Shrink PDF: 5 left today')).toBeOnTheScreen();
  });
});
