import { readFileSync, writeFileSync } from 'node:fs';

import { degrees, PDFDocument } from '@cantoo/pdf-lib';

import {
  type ScanOutput,
  type ScanPage,
  WHOLE_PHOTO,
} from '@contracts/documentWorker/scanOperations';
import { createNodeDocumentWorker } from '@dev/node/createNodeDocumentWorker';
import type { PhotoScene } from '@test/fixtures/scan/phonePhoto';
import { createShortPagePhoto, SHORT_PAGE_TEXT } from '@test/fixtures/scan/shortPage';

import { addTextLayer, createScanPdf, recognizePdf } from '../pipeline';

const { worker, transport, resolvePath, close } = createNodeDocumentWorker();
afterAll(close);

let fileCount = 0;
function writeInput(bytes: Uint8Array): string {
  const path = resolvePath(`input-${fileCount++}`);
  writeFileSync(path, bytes);
  return path;
}

async function createPage(scene: Partial<PhotoScene> = {}): Promise<ScanPage> {
  const { jpeg, corners } = await createShortPagePhoto(await transport.getBrowser(), scene);
  return {
    path: writeInput(jpeg),
    corners: corners as ScanPage['corners'],
    quarterTurns: 0,
    filter: 'colour',
  };
}

async function scanOriginal(pages: ScanPage[]) {
  return createScanPdf(worker, { pages, size: { kind: 'original' } });
}

/** As the background queue does: from the page's image, which is smaller than a rendered page. */
async function recognizeScanOf(scanPage: ScanPage): Promise<string> {
  const [path] = (await scanOriginal([scanPage])).pageImagePaths;
  return (await worker.run('recognize-page', { kind: 'scanPage', path: path! })).text;
}

let page: ScanPage;
let savedScan: ScanOutput;
beforeAll(async () => {
  page = await createPage();
  savedScan = await scanOriginal([page]);
});

describe('page detection', () => {
  test.each<[string, Partial<PhotoScene>]>([
    ['on patterned cloth', { background: 'cloth' }],
    ['with a torn corner', { hasTornCorner: true }],
    ['on a pale desk', { background: 'paleDesk' }],
  ])('finds the corners of a page %s to a hundredth of the photo', async (_, scene) => {
    const { path, corners: expected } = await createPage({ ...scene, photoWidthPx: 750 });
    const { corners } = await worker.run('detect-page', { path });
    const errors = corners!.map(({ x, y }, index) =>
      Math.hypot(x - expected[index]!.x, y - expected[index]!.y),
    );
    expect(Math.max(...errors)).toBeLessThan(0.01);
  });

  test('finds no page in a photo of cloth', async () => {
    const { path } = await createPage({
      background: 'cloth',
      sheetFraction: 0.001,
      photoWidthPx: 750,
    });
    expect((await worker.run('detect-page', { path })).corners).toBeNull();
  });

  test('A4 photographed at 40° becomes an A4 page', async () => {
    const tilted = await createPage({ pitchDegrees: 40, yawDegrees: 0, sheetFraction: 0.6 });
    const { corners } = await worker.run('detect-page', tilted);
    const scan = await scanOriginal([{ ...tilted, corners: corners! }]);
    expect((await worker.run('read-info', scan)).pageSizes).toEqual([{ width: 595, height: 842 }]);
  });

  test('a file that is not an image is refused', async () => {
    const path = writeInput(new Uint8Array(500).fill(7));
    await expect(worker.run('detect-page', { path })).rejects.toMatchObject({
      kind: 'imageUnreadable',
    });
  });

  test('a JPEG that is cut short is refused', async () => {
    const path = writeInput(readFileSync(page.path).subarray(0, 40_000));
    await expect(worker.run('detect-page', { path })).rejects.toMatchObject({
      kind: 'imageUnreadable',
    });
  });
});

describe('recognition', () => {
  test('reads Hindi, English and figures from a raw photo', async () => {
    const { text } = await worker.run('recognize-page', { kind: 'photo', path: page.path });
    expect(text).toBe(SHORT_PAGE_TEXT);
  });

  test.each([1, 2])('reads a page that is turned by %i quarter turns', async quarterTurns => {
    expect(await recognizeScanOf({ ...page, quarterTurns })).toBe(SHORT_PAGE_TEXT);
  });

  test('reads a ruled table row by row, on a skewed page', async () => {
    const tableRows = [
      ['खाता', 'गाटा', 'रकबा'],
      ['00128', '214/2', '0.2604'],
      ['00531', '1107', '1.0450'],
    ];
    const content = { title: 'ग्राम खिरिया की खतौनी', paragraphs: [], tableRows };
    const scene = { content, pitchDegrees: 0, yawDegrees: 0, rollDegrees: 3, sheetFraction: 1.1 };
    expect(await recognizeScanOf({ ...(await createPage(scene)), corners: WHOLE_PHOTO })).toBe(
      'ग्राम खिरिया की खतौनी\nखाता गाटा रकबा\n00128 214/2 0.2604\n00531 1107 1.0450',
    );
  });

  test('a black and white page can be read back from the PDF', async () => {
    const scan = await scanOriginal([{ ...page, filter: 'blackAndWhite' }]);
    expect((await recognizePdf(worker, scan)).pageTexts).toEqual([SHORT_PAGE_TEXT]);
  });

  test('a blank page has no text', async () => {
    const blank = await createPage({ content: { title: '', paragraphs: [] }, photoWidthPx: 600 });
    expect((await worker.run('recognize-page', { kind: 'photo', path: blank.path })).text).toBe('');
  });
});

describe('text layer', () => {
  test('extracts as the recognised text, also on a page with /Rotate', async () => {
    const scan = await scanOriginal([{ ...page, quarterTurns: 3 }]);
    const pdf = await PDFDocument.load(readFileSync(resolvePath(scan.path)));
    pdf.getPage(0).setRotation(degrees(90));
    const path = writeInput(await pdf.save());
    const { pageLayouts } = await recognizePdf(worker, { path });
    const searchable = await addTextLayer(worker, { path, pages: pageLayouts, targetBytes: null });
    expect((await worker.run('extract-text', searchable!)).pageTexts).toEqual([SHORT_PAGE_TEXT]);
  });

  describe('with a target', () => {
    const createLayouts = (lineCount: number) => {
      const lines = Array.from({ length: lineCount }, (_, index) => ({
        baseline: 20 + index * 5,
        height: 8,
        words: [{ text: String(Math.sin(index)), left: 10, right: 200 }],
      }));
      return [{ pageIndex: 0, layout: { width: 1000, height: 1400, frame: WHOLE_PHOTO, lines } }];
    };

    test('images are reduced if the layer would exceed it', async () => {
      const { path, sizeBytes } = savedScan;
      const searchable = await addTextLayer(worker, {
        path,
        pages: createLayouts(200),
        targetBytes: sizeBytes,
      });
      expect(searchable!.sizeBytes).toBeLessThanOrEqual(sizeBytes);
    });

    test('the layer is left out if nothing makes room for it', async () => {
      const { path } = savedScan;
      expect(
        await addTextLayer(worker, { path, pages: createLayouts(200), targetBytes: 2000 }),
      ).toBeNull();
    });

    test('the layer that a page already has is used instead of recognition', async () => {
      const { path } = savedScan;
      const searchable = await addTextLayer(worker, {
        path,
        pages: createLayouts(20),
        targetBytes: null,
      });
      expect((await recognizePdf(worker, searchable!)).pageLayouts).toEqual([]);
    });
  });
});

test('a target covers the pages of a saved scan as well as the added ones', async () => {
  const existing = await scanOriginal([page, page]);
  const scan = await createScanPdf(worker, {
    pages: [page],
    size: { kind: 'target', targetBytes: 30_000 },
    existingPdfPath: existing.path,
  });
  expect(scan.pageCount).toBe(3);
  expect(scan.sizeBytes).toBeLessThanOrEqual(30_000);
});
