import { act, screen, waitFor } from '@testing-library/react-native';
import type { Browser } from 'playwright-core';

import { readScanDraft } from '@/features/scanner/services/scanDraft';
import { createItem, listItems, readItem } from '@/modules/items';
import { listRecognitionJobs } from '@/modules/recognition/recognitionJobs';
import { createWorkFile } from '@/modules/workFiles';
import { WHOLE_PHOTO } from '@contracts/documentWorker/scanOperations';
import { ChromiumTransport } from '@dev/node/ChromiumTransport';
import { launchChromium } from '@dev/node/launchChromium';
import { createQuadrantPhoto } from '@test/fixtures/photos';
import { createShortPagePhoto, SHORT_PAGE_TEXT } from '@test/fixtures/scan/shortPage';
import { renderApp } from '@test/harness/renderApp';
import { press, typeInto } from '@test/harness/userActions';

type App = Awaited<ReturnType<typeof renderApp>>;

const WORKER_TIMEOUT = { timeout: 60_000 };
const SECOND_PAGE_TEXT = 'Mutation order of the tehsil court';
const EMPTY_LAYOUT = { width: 120, height: 160, frame: WHOLE_PHOTO, lines: [] };
const DAMAGED_BYTES = new Uint8Array(400).fill(7);
const CRASH_MESSAGE = /ran out of memory/;
const DISK_FULL_MESSAGE = /storage is full/;

jest.setTimeout(180_000);

const getBrowser = jest.spyOn(ChromiumTransport.prototype, 'getBrowser');
/** Tiny and with no text, for tests that do not read the page. */
let blankPhoto: Uint8Array;
let firstPhoto: Uint8Array;
let secondPhoto: Uint8Array;

beforeAll(async () => {
  blankPhoto = createQuadrantPhoto({ width: 120, height: 160 });
  const browser = await launchChromium();
  try {
    firstPhoto = (await createShortPagePhoto(browser)).jpeg;
    secondPhoto = (
      await createShortPagePhoto(browser, {
        content: { title: '', paragraphs: [SECOND_PAGE_TEXT] },
      })
    ).jpeg;
  } finally {
    await browser.close();
  }
});

async function capturePages(app: App, photos: Uint8Array[], params?: object) {
  await app.navigate('Scanner', params);
  for (const [index, photo] of photos.entries()) {
    app.ports.camera.setNextPhoto(photo);
    await press('Take photo');
    await screen.findByText(`Page ${index + 2}`);
  }
  await press(/^Review \d pages?$/);
  await screen.findByText(`Page 1 of ${photos.length}`);
}

async function launchReview(photos: Uint8Array[]) {
  const app = await renderApp();
  await capturePages(app, photos);
  return app;
}

async function savePdf(targetKb?: string) {
  await press('Next');
  await press(targetKb ? 'Target KB' : 'Original');
  if (targetKb) await typeInto('At most', targetKb);
  await press('Save PDF');
}

async function readPages(app: App) {
  return (await readScanDraft(app.services))?.pages ?? [];
}

function expectPages(app: App, expected: object[]) {
  return waitFor(async () => expect(await readPages(app)).toMatchObject(expected), WORKER_TIMEOUT);
}

function listScans(app: App) {
  return listItems(app.services.database, { kinds: ['scan'] });
}

async function waitForSavedScan(app: App) {
  await screen.findByText(/^Scan saved/, {}, WORKER_TIMEOUT);
  return (await listScans(app))[0]!;
}

/** The item once the recognition queue is empty. */
async function waitForRecognition(app: App, itemId: string) {
  await waitFor(
    async () => expect(await listRecognitionJobs(app.services.database)).toEqual([]),
    WORKER_TIMEOUT,
  );
  return readItem(app.services.database, itemId);
}

/** Replaces the worker's next `operation` with `intercept`, which can still run it. */
function interceptJob(
  app: App,
  operation: string,
  intercept: (runJob: () => Promise<unknown>) => Promise<unknown>,
) {
  const { documentWorker } = app.ports;
  const run = documentWorker.run.bind(documentWorker);
  let isIntercepted = false;
  documentWorker.run = (name, ...parameters) => {
    if (isIntercepted || name !== operation) return run(name, ...parameters);
    isIntercepted = true;
    return intercept(() => run(name, ...parameters));
  };
}

/** Gives the next pages these texts, for a test of what happens around recognition. */
function stubRecognition({ ports: { documentWorker } }: App, pageTexts: string[]) {
  const run = documentWorker.run.bind(documentWorker);
  documentWorker.run = async (name, ...parameters) =>
    name === 'recognize-page'
      ? { text: pageTexts.shift() ?? '', layout: EMPTY_LAYOUT }
      : run(name, ...parameters);
}

/** Ends the renderer processes of this file's browser, as Android does when memory runs out. */
async function killRenderers() {
  const browser: Browser = await getBrowser.mock.results.at(-1)!.value;
  const session = await browser.newBrowserCDPSession();
  const { processInfo } = await session.send('SystemInfo.getProcessInfo');
  for (const { type, id } of processInfo) if (type === 'renderer') process.kill(id, 'SIGKILL');
}

/** Crashes the worker once, while a job is waiting for the app to locate a matching file. */
function crashRendererOnRead({ ports: { files } }: App, pathPattern: RegExp) {
  const { getSize } = files;
  files.getSize = async path => {
    if (pathPattern.test(path)) {
      files.getSize = getSize;
      await killRenderers();
    }
    return getSize(path);
  };
}

const waitForever = () => new Promise<never>(() => {});

async function dragHandle(
  label: string,
  offset: { x: number; y: number },
  whileDragging = () => {},
) {
  const getHandle = () => screen.getByLabelText(label);
  await screen.findByLabelText(label);
  await act(async () =>
    getHandle().props.onResponderGrant({ nativeEvent: { pageX: 0, pageY: 0 } }),
  );
  await act(async () =>
    getHandle().props.onResponderMove({ nativeEvent: { pageX: offset.x, pageY: offset.y } }),
  );
  whileDragging();
  await act(async () => getHandle().props.onResponderRelease());
}

test('acceptance 5: a scan is found in its work file by a word from the page', async () => {
  const app = await renderApp();
  const { id: workFileId } = await createWorkFile(app.services, { title: 'Boundary dispute' });
  await capturePages(app, [firstPhoto], { workFileId });
  await press('Next');
  await typeInto('Name', 'Application');
  await press('Save PDF');
  await waitForRecognition(app, (await waitForSavedScan(app)).id);

  await app.navigate('WorkFile', { workFileId });
  await press('Search this file');
  await typeInto('Name, village or gata', 'खिरिया');

  expect(await screen.findByRole('button', { name: /गाटा संख्या 214\/2/ })).toHaveTextContent(
    /Application/,
  );
});

describe('draft', () => {
  test('two pages are still there after the cache is cleared and the app is killed', async () => {
    const app = await launchReview([blankPhoto, blankPhoto]);
    await app.ports.files.remove('tmp');
    await app.relaunch();
    await app.navigate('Scanner');
    await press('Continue this scan');
    await press('Page 2');
    expect(await screen.findByLabelText('Preview of page 2', {}, WORKER_TIMEOUT)).toBeOnTheScreen();
  });

  test('discarding removes the photos', async () => {
    const app = await launchReview([blankPhoto]);
    await press('More options');
    await press('Discard this scan');
    await press(/^Discard$/);
    await waitFor(async () => expect(await app.ports.files.list('drafts')).toEqual([]));
  });

  test('rotation and filter are stored for the selected page only', async () => {
    const app = await launchReview([blankPhoto, blankPhoto]);
    await press('Rotate');
    await press('Grey');
    await expectPages(app, [
      { quarterTurns: 1, filter: 'grey' },
      { quarterTurns: 0, filter: 'colour' },
    ]);
  });

  test('a retake keeps the page’s position', async () => {
    const app = await launchReview([blankPhoto, blankPhoto]);
    app.ports.camera.setNextPhoto(secondPhoto);
    await press('Retake');
    await press('Take photo');
    await waitFor(async () => {
      const sizes = await Promise.all(
        (await readPages(app)).map(page => app.ports.files.getSize(page.path)),
      );
      expect(sizes).toEqual([secondPhoto.length, blankPhoto.length]);
    });
  });

  test('Undo puts a deleted page back where it was', async () => {
    const app = await launchReview([blankPhoto, blankPhoto]);
    const pages = await readPages(app);
    await press('Delete');
    await expectPages(app, pages.slice(1));
    await press('Undo');
    await expectPages(app, pages);
  });

  test('dragging a page down by one row swaps it with the next', async () => {
    const app = await launchReview([blankPhoto, blankPhoto]);
    const pages = await readPages(app);
    await press('Order');
    await dragHandle('Move page 1', { x: 0, y: 90 });
    await expectPages(app, pages.reverse());
  });

  test('a corner follows the finger, under a magnifier', async () => {
    const app = await launchReview([blankPhoto]);
    await press('Crop');
    await press('Whole photo');
    // Before layout, the photo takes the test window's width of 750.
    await dragHandle('Top left corner', { x: 75, y: 0 }, () =>
      expect(screen.getByTestId('magnifier')).toBeOnTheScreen(),
    );
    await press('Done');
    await expectPages(app, [{ corners: [{ x: 0.1, y: 0 }, ...WHOLE_PHOTO.slice(1)] }]);
  });

  test('with the camera denied, the gallery adds its readable pictures and names the damaged one', async () => {
    const app = await renderApp({
      prepare: ({ ports }) => (ports.permissions.statuses.camera = 'denied'),
    });
    app.ports.pickers.nextFiles = [
      { name: 'damaged.jpg', bytes: DAMAGED_BYTES },
      { name: 'page.jpg', bytes: blankPhoto },
    ];
    await app.navigate('Scanner');
    await press('Choose from gallery');
    expect(await screen.findByText(/not a picture: damaged\.jpg/)).toBeOnTheScreen();
    expect(await screen.findByText('Page 1 of 1')).toBeOnTheScreen();
  });
});

describe('saving', () => {
  test('the target still holds with the text layer', async () => {
    const app = await launchReview([firstPhoto]);
    await savePdf('१२');
    const { path, sizeBytes } = await waitForRecognition(app, (await waitForSavedScan(app)).id);
    expect((await app.ports.documentWorker.run('extract-text', { path })).pageTexts).toEqual([
      SHORT_PAGE_TEXT,
    ]);
    expect(sizeBytes).toBeLessThanOrEqual(12_000);
  });

  test('a target that cannot be met names the smallest size, and saves nothing unasked', async () => {
    const app = await launchReview([blankPhoto]);
    interceptJob(app, 'scan', async runJob => ({
      ...((await runJob()) as object),
      sizeBytes: 31_200,
    }));
    await savePdf('10');
    expect(
      await screen.findByText(/smallest size reached is 32 KB/, {}, WORKER_TIMEOUT),
    ).toBeOnTheScreen();
    expect(await listScans(app)).toEqual([]);
  });

  test('the PDF can be sent while its text is still being read', async () => {
    const app = await launchReview([blankPhoto]);
    interceptJob(app, 'recognize-page', waitForever);
    await savePdf();
    await waitForSavedScan(app);
    await press('Send');
    await waitFor(() =>
      expect(app.ports.shareSheet.sentFiles).toMatchObject([{ mimeType: 'application/pdf' }]),
    );
  });

  test('pages added later extend the scan and its text', async () => {
    const app = await launchReview([blankPhoto]);
    stubRecognition(app, [SHORT_PAGE_TEXT, SECOND_PAGE_TEXT]);
    await savePdf();
    const { id: itemId } = await waitForSavedScan(app);
    await capturePages(app, [blankPhoto], { itemId });
    await savePdf();
    await expectPages(app, []);
    expect(await waitForRecognition(app, itemId)).toMatchObject({
      pageCount: 2,
      ocrText: `${SHORT_PAGE_TEXT}\n\n${SECOND_PAGE_TEXT}`,
    });
  });

  test('a damaged photo is reported by its page number, and the draft stays', async () => {
    const app = await launchReview([blankPhoto, DAMAGED_BYTES]);
    await savePdf();
    expect(await screen.findByText(/photo of page 2 is damaged/)).toBeOnTheScreen();
    expect(await readPages(app)).toHaveLength(2);
  });

  test('after a full disk is reported, the same pages can be saved', async () => {
    const app = await launchReview([blankPhoto]);
    stubRecognition(app, []);
    app.ports.disk.isFull = true;
    await savePdf();
    await screen.findByText(DISK_FULL_MESSAGE);
    app.ports.disk.isFull = false;
    await press('Save PDF');
    expect(await waitForSavedScan(app)).toMatchObject({ pageCount: 1 });
  });

  test('after a renderer crash is reported, the same pages can be saved', async () => {
    const app = await launchReview([blankPhoto]);
    stubRecognition(app, []);
    crashRendererOnRead(app, /page-0\.jpg$/);
    await savePdf();
    await screen.findByText(CRASH_MESSAGE, {}, WORKER_TIMEOUT);
    await press('Save PDF');
    expect(await waitForSavedScan(app)).toMatchObject({ pageCount: 1 });
  });
});

describe('recognition queue', () => {
  test('after a kill it shows its progress and continues with the unread page', async () => {
    const app = await launchReview([blankPhoto, blankPhoto]);
    stubRecognition(app, [SHORT_PAGE_TEXT, SECOND_PAGE_TEXT]);
    const startSecondPage = jest.fn(waitForever);
    interceptJob(app, 'recognize-page', runJob => {
      interceptJob(app, 'recognize-page', startSecondPage);
      return runJob();
    });
    await savePdf();
    const { id } = await waitForSavedScan(app);
    await app.navigate('Tabs');
    await screen.findByText('Reading text: page 2 of 2', {}, WORKER_TIMEOUT);

    await waitFor(() => expect(startSecondPage).toHaveBeenCalled());
    const run = jest.spyOn(app.ports.documentWorker, 'run');
    await app.relaunch();
    expect((await waitForRecognition(app, id)).ocrText).toBe(
      `${SHORT_PAGE_TEXT}\n\n${SECOND_PAGE_TEXT}`,
    );
    expect(run.mock.calls.filter(([name]) => name === 'recognize-page')).toHaveLength(1);
  });

  test('a full disk is explained, and Try again finishes the job', async () => {
    const app = await launchReview([blankPhoto]);
    stubRecognition(app, [SHORT_PAGE_TEXT, SHORT_PAGE_TEXT]);
    interceptJob(app, 'recognize-page', runJob => {
      app.ports.disk.isFull = true;
      return runJob();
    });
    await savePdf();
    const { id } = await waitForSavedScan(app);
    await app.navigate('Tabs');
    await screen.findByText(DISK_FULL_MESSAGE, {}, WORKER_TIMEOUT);
    app.ports.disk.isFull = false;
    await press('Try again');
    expect((await waitForRecognition(app, id)).ocrText).toBe(SHORT_PAGE_TEXT);
  });

  test('a renderer crash is explained, and Skip keeps the PDF', async () => {
    const app = await launchReview([blankPhoto]);
    let startRecognition = () => {};
    const viewerClosed = new Promise<void>(resolve => (startRecognition = resolve));
    // A job that the viewer has interrupted is simply run again, so this one starts after it.
    interceptJob(app, 'recognize-page', async runJob => {
      await viewerClosed;
      return runJob();
    });
    crashRendererOnRead(app, /^drafts\/recognition/);
    await savePdf();
    const { id, sha256 } = await waitForSavedScan(app);
    await press('Back');
    startRecognition();
    await screen.findByText(CRASH_MESSAGE, {}, WORKER_TIMEOUT);
    await press('Skip');
    expect(await app.ports.files.getSha256((await waitForRecognition(app, id)).path)).toBe(sha256);
  });
});

describe('Read text', () => {
  async function readPicture(bytes: Uint8Array, stubbedText?: string) {
    const app = await renderApp();
    if (stubbedText) stubRecognition(app, [stubbedText]);
    app.ports.pickers.nextFiles = [{ name: 'order.jpg', bytes }];
    await app.navigate('ReadText');
    await press('From the gallery');
    await press('Start reading');
    return app;
  }

  test('a picture’s text can be copied, which takes one daily use', async () => {
    const app = await readPicture(secondPhoto);
    await screen.findByText(SECOND_PAGE_TEXT, {}, WORKER_TIMEOUT);
    await press('Copy');
    expect(app.ports.clipboard.text).toBe(SECOND_PAGE_TEXT);
    await press('Back');
    expect(await screen.findByText('4 free uses left today')).toBeOnTheScreen();
  });

  test('the text can be saved as a note', async () => {
    const app = await readPicture(blankPhoto, SECOND_PAGE_TEXT);
    await screen.findByText(SECOND_PAGE_TEXT, {}, WORKER_TIMEOUT);
    await press('Save as note');
    await press('Unfiled');
    await screen.findByText('Note saved');
    expect(await listItems(app.services.database, { kinds: ['note'] })).toMatchObject([
      { title: 'order', body: SECOND_PAGE_TEXT },
    ]);
  });

  test('a picture with no text takes no daily use', async () => {
    await readPicture(blankPhoto);
    await screen.findByText('No text found', {}, WORKER_TIMEOUT);
    await press('Back');
    expect(await screen.findByText('5 free uses left today')).toBeOnTheScreen();
  });

  test('an imported PDF of a scanned page becomes searchable, and its file is untouched', async () => {
    const app = await renderApp();
    await app.ports.files.write('tmp/photo.jpg', secondPhoto);
    const pages = [
      { path: 'tmp/photo.jpg', corners: WHOLE_PHOTO, quarterTurns: 0, filter: 'original' },
    ];
    pages[0]!.corners = (await app.ports.documentWorker.run('detect-page', pages[0])).corners;
    const pdf = await app.ports.documentWorker.run('scan', { pages, size: { kind: 'original' } });
    const item = await createItem(app.services, {
      kind: 'pdf',
      title: 'Order',
      workFileId: null,
      sourcePath: pdf.path,
    });
    await app.navigate('ReadText', { itemId: item.id });
    await press('Start reading');
    await screen.findByText(SECOND_PAGE_TEXT, {}, WORKER_TIMEOUT);
    expect(await readItem(app.services.database, item.id)).toMatchObject({
      ocrText: SECOND_PAGE_TEXT,
      sha256: item.sha256,
    });
  });
});
