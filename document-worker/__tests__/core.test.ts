import { truncateSync } from 'node:fs';
import { createServer } from 'node:http';

import { createDataTable, createHeading, createParagraph } from '@/modules/documents/blocks';
import { composeDocument } from '@/modules/documents/composeDocument';
import { WORKER_PAGE_URL } from '@dev/node/ChromiumTransport';
import {
  createBlankPdf,
  createCroppedRotatedPdf,
  createSignedPdf,
  createTextPdf,
} from '@test/fixtures/pdf/createPdfs';
import { readStreams } from '@test/fixtures/pdf/inspectPdf';
import {
  createQuadrantPhoto,
  EXIF_ORIENTATIONS,
  readImageSize,
  readQuadrants,
  UPRIGHT_QUADRANTS,
} from '@test/fixtures/photos';
import { openDocumentWorker } from '@test/harness/openDocumentWorker';

const { worker, transport, resolvePath, readFile, writeFile, readTexts } = openDocumentWorker();

const ENGLISH_NOTICE = 'This is not an official document · Made with the Sihadda app';

function compose(content, options = {}) {
  return composeDocument(worker, { language: 'en', title: 'Report', content, ...options });
}

async function composeLines(content): Promise<string[]> {
  const [text] = await readTexts(await compose(content));
  return text!.split('\n').slice(1, -1);
}

function findJpegs(pdfBytes: Uint8Array) {
  return readStreams(pdfBytes).filter(stream => stream[0] === 0xff && stream[1] === 0xd8);
}

describe('laying out', () => {
  test.each([
    'सुविधा क्षत्रिय नियुक्ति No.खिरिया 12 m² ±3',
    'कीर्ति कार्यों वर्षों पूर्व हैं ज़िला ट्रैक्टर द्विवेदी',
    'पहुँचकर बँटवारा गई ऐप औसत ॐ',
    'office ½ → ✓ 26°51′',
  ])('extracts "%s" as it was typed', async text => {
    expect(await composeLines(createParagraph(text))).toEqual([text]);
  });

  test('extracts Hindi in the heading font', async () => {
    expect(await composeLines(createHeading('हेक्टेयर में क्षेत्रफल ≈ 2'))).toEqual(['हेक्टेयर में क्षेत्रफल ≈ 2']);
  });

  test('extracts a Hindi label of an SVG sketch', async () => {
    const svg = '<svg width="200" height="40"><text x="9" y="20">खिरिया 52.4 मी²</text></svg>';
    expect(await composeLines({ svg })).toEqual(['खिरिया 52.4 मी²']);
  });

  test('prints the unofficial label and the page number on every page', async () => {
    const pageTexts = await readTexts(await compose(['One', { text: 'Two', pageBreak: 'before' }]));
    expect(pageTexts.map(text => text.split('\n').at(-1))).toEqual([
      `${ENGLISH_NOTICE} Page 1 of 2`,
      `${ENGLISH_NOTICE} Page 2 of 2`,
    ]);
  });

  test('repeats the header of a table on its next page', async () => {
    const rows = Array.from({ length: 50 }, (_, index) => [String(index)]);
    const pageTexts = await readTexts(
      await compose(createDataTable({ columns: [{ title: 'Gata' }], rows })),
    );
    expect(pageTexts[1]!.split('\n')[0]).toBe('Gata');
  });

  describe('at the end of a page', () => {
    const createTable = (firstRowLineCount: number) =>
      createDataTable({
        columns: [{ title: 'Gata' }],
        rows: [[`First${'\n.'.repeat(firstRowLineCount - 1)}`], ['Second']],
      });

    /** Lists the words of the heading and table on each page, with `content` starting low. */
    async function listWordsByPage(topMargin: number, content) {
      const pdf = await compose([{ text: '.', margin: [0, topMargin, 0, 0] }, content]);
      return (await readTexts(pdf)).map(text => text.match(/Heading|Gata|First|Second/g) ?? []);
    }

    test('moves a header row along with the first row', async () => {
      expect(await listWordsByPage(655, createTable(1))).toEqual([[], ['Gata', 'First', 'Second']]);
    });

    test('moves a heading along with a table whose first row is tall', async () => {
      expect(await listWordsByPage(560, [createHeading('Heading'), createTable(10)])).toEqual([
        [],
        ['Heading', 'Gata', 'First', 'Second'],
      ]);
    });

    test('adds no blank page for a margin that does not fit', async () => {
      expect(await listWordsByPage(620, createTable(1))).toEqual([['Gata', 'First', 'Second']]);
    });
  });

  test.each(EXIF_ORIENTATIONS)(
    'embeds a photo with EXIF orientation %i upright',
    async orientation => {
      const { path } = await writeFile(
        createQuadrantPhoto({ width: 120, height: 80 }, orientation),
      );
      const [jpeg] = findJpegs(readFile(await compose({ image: path, fit: [200, 200] })));
      expect([readImageSize(jpeg!), readQuadrants(jpeg!)]).toEqual([
        { width: 120, height: 80 },
        UPRIGHT_QUADRANTS,
      ]);
    },
  );

  test.each(EXIF_ORIENTATIONS)(
    'embeds a much larger photo with EXIF orientation %i upright',
    async orientation => {
      const { path } = await writeFile(
        createQuadrantPhoto({ width: 640, height: 480 }, orientation),
      );
      const [jpeg] = findJpegs(readFile(await compose({ image: path, fit: [36, 36] })));
      expect([readImageSize(jpeg!), readQuadrants(jpeg!)]).toEqual([
        { width: 100, height: 75 },
        UPRIGHT_QUADRANTS,
      ]);
    },
  );

  test('refuses a truncated photo that it would downscale', async () => {
    const { path } = await writeFile(createQuadrantPhoto().subarray(0, -500));
    await expect(compose({ image: path, fit: [36, 36] })).rejects.toMatchObject({
      kind: 'imageUnreadable',
    });
  });

  test('downscales a photo to 200 dots per inch of its printed size', async () => {
    const { path } = await writeFile(createQuadrantPhoto({ width: 1200, height: 600 }, 1));
    const [jpeg] = findJpegs(readFile(await compose({ image: path, fit: [144, 144] })));
    expect(readImageSize(jpeg!)).toEqual({ width: 400, height: 200 });
  });

  test('gives an enclosure its label, the footer and a running page number', async () => {
    const { path } = await writeFile(createTextPdf(['Deed']));
    const pageTexts = await readTexts(
      await compose('Findings', { enclosures: [{ path, label: 'संलग्नक 1' }] }),
    );
    expect(pageTexts[1]!.split('\n').sort()).toEqual([
      'Deed',
      `${ENGLISH_NOTICE} Page 2 of 2`,
      'संलग्नक 1',
    ]);
  });

  test('names the cause when a photo is not an image', async () => {
    const { path } = await writeFile(Buffer.from('text'));
    await expect(compose({ image: path, fit: [9, 9] })).rejects.toMatchObject({
      kind: 'imageUnreadable',
    });
  });
});

describe('reading', () => {
  const readInfo = async (bytes, password?: string) =>
    worker.run('read-info', { ...(await writeFile(bytes)), password });

  test('gives page sizes after cropping and rotation', async () => {
    const { pageSizes } = await readInfo(createCroppedRotatedPdf());
    expect(pageSizes.map(({ width }) => width)).toEqual([400, 600, 400, 600]);
  });

  test('renders a page at the requested width', async () => {
    const source = await writeFile(createTextPdf(['One']));
    const image = await worker.run('render-page', { ...source, pageIndex: 0, widthPx: 200 });
    expect(readImageSize(readFile(image))).toEqual({ width: 200, height: 300 });
  });

  test('recognises a digital signature', async () => {
    expect((await readInfo(createSignedPdf())).isDigitallySigned).toBe(true);
  });

  test('opens an owner-restricted file without a password, and says that it is restricted', async () => {
    const bytes = createTextPdf(['One'], {
      ownerPassword: 'owner',
      permissions: { modifying: false },
    });
    expect((await readInfo(bytes)).isRestricted).toBe(true);
  });

  test('accepts a file to which a portal appended its web page', async () => {
    const bytes = Buffer.concat([
      await createTextPdf(['One']),
      Buffer.from('<p>x</p>'.repeat(900)),
    ]);
    expect((await readInfo(bytes)).pageSizes).toHaveLength(1);
  });

  test.each([
    ['pdfEmpty', async () => new Uint8Array()],
    ['pdfWrongFormat', async () => Buffer.from('<html>Session expired</html>')],
    ['pdfTruncated', async () => (await createTextPdf(['One', 'Two'])).subarray(0, 700)],
    ['pdfDamaged', async () => Buffer.from('%PDF-1.7\nnothing\n%%EOF')],
    ['pdfPasswordRequired', () => createTextPdf(['One'], { userPassword: 'secret' })],
    ['pdfTooManyPages', () => createBlankPdf(1001)],
  ])('refuses a file with %s', async (kind, createBytes) => {
    await expect(readInfo(createBytes())).rejects.toMatchObject({ kind });
  });

  test('tells a wrong password from a missing one', async () => {
    const bytes = createTextPdf(['One'], { userPassword: 'secret' });
    await expect(readInfo(bytes, 'guess')).rejects.toMatchObject({ kind: 'pdfPasswordWrong' });
  });

  test('opens a file of exactly 1,000 pages', async () => {
    expect((await readInfo(createBlankPdf(1000))).pageSizes).toHaveLength(1000);
  });

  test('refuses a merge of one byte over 100 MB before it reads a file', async () => {
    const [first, second] = [await writeFile(Buffer.of(0)), await writeFile(Buffer.of(0))];
    truncateSync(resolvePath(second.path), 100_000_000);
    await expect(worker.run('merge', { sources: [first, second] })).rejects.toMatchObject({
      kind: 'pdfOutputTooLarge',
      details: { maxMegabytes: 100 },
    });
  });

  test('refuses a file of one byte over 100 MB, naming the limit', async () => {
    const source = await writeFile(createTextPdf(['One']));
    truncateSync(resolvePath(source.path), 100_000_001);
    await expect(worker.run('read-info', source)).rejects.toMatchObject({
      kind: 'pdfTooLarge',
      details: { maxMegabytes: 100 },
    });
  });

  test('reports a missing file', async () => {
    await expect(worker.run('read-info', { path: 'absent.pdf' })).rejects.toMatchObject({
      kind: 'fileMissing',
    });
  });
});

describe('the page', () => {
  async function openWorkerPage() {
    const page = await (await transport.getBrowser()).newPage();
    await page.goto(WORKER_PAGE_URL);
    return page;
  }

  test('cannot reach the network', async () => {
    const handleRequest = jest.fn((_request, response) => response.end());
    const server = createServer(handleRequest);
    await new Promise<void>(resolve => server.listen(0, '127.0.0.1', resolve));
    const url = `http://127.0.0.1:${server.address().port}/`;
    await (await openWorkerPage()).evaluate(`fetch('${url}', { mode: 'no-cors' }).catch(() => {})`);
    server.close();
    expect(handleRequest).not.toHaveBeenCalled();
  });

  test('runs the next job after one was cancelled while its threads were encoding', async () => {
    const source = await writeFile(createBlankPdf(40));
    const controller = new AbortController();
    const input = { ...source, pageIndices: [...Array(40).keys()], dotsPerInch: 20 };
    const options = { signal: controller.signal, onProgress: () => controller.abort() };
    await worker.run('pdf-to-images', input, options).catch(() => undefined);
    expect(await worker.run('pdf-to-images', { ...input, pageIndices: [0, 1] })).toHaveLength(2);
  });

  test('runs the next job after one was cancelled midway', async () => {
    const source = await writeFile(createTextPdf(Array(40).fill('Page')));
    const controller = new AbortController();
    const pageGroups = Array.from({ length: 40 }, (_, index) => [index]);
    const options = { signal: controller.signal, onProgress: () => controller.abort() };
    await expect(worker.run('split', { ...source, pageGroups }, options)).rejects.toMatchObject({
      kind: 'cancelled',
    });
    expect(await readTexts(source)).toHaveLength(40);
  });

  test('copies an input that needs no change whole', async () => {
    const bytes = Buffer.concat([await createTextPdf(['One']), Buffer.alloc(450_000, ' ')]);
    const output = await worker.run('fit-to-size', {
      ...(await writeFile(bytes)),
      targetBytes: 1e6,
      colorMode: 'color',
    });
    expect(bytes.equals(readFile(output))).toBe(true);
  });
});
