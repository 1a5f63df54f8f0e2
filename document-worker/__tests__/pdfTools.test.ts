import { PDFDocument } from '@cantoo/pdf-lib';

import { renderJpeg } from '@/imaging/bitmap';
import { createFillPaint } from '@/imaging/paint';
import { createPaperPhoto } from '@test/fixtures/pdf/createPaperPhoto';
import {
  createBlankPdf,
  createCmykPdf,
  createCroppedRotatedPdf,
  createFormPdf,
  createInterlinkedPdf,
  createScannedPdf,
  createSignedPdf,
  createTextPdf,
  FIELD_BOX,
} from '@test/fixtures/pdf/createPdfs';
import {
  containsText,
  findInkBounds,
  findObjectOffsets,
  readListedOffsets,
  readStreams,
} from '@test/fixtures/pdf/inspectPdf';
import {
  createQuadrantPhoto,
  createTexturedPhoto,
  readImageSize,
  readPixel,
  readQuadrants,
  UPRIGHT_QUADRANTS,
} from '@test/fixtures/photos';
import { openDocumentWorker } from '@test/harness/openDocumentWorker';

// pdf-lib writes these outputs, so they are read with PDFium or byte by byte. PDFium writes the
// outputs of the password tools, so those are read with pdf-lib.
const { worker, readFile, writeFile, readTexts, renderPage } = openDocumentWorker();

const PAGE_TEXTS = ['Alpha', 'Bravo', 'Charlie'];
const ROTATED_PAGE_INDICES = [0, 1, 2, 3];
const JPEG_TOLERANCE = 4;
const FIRST_LINE_BOX = { x: 0.05, y: 0.05, width: 0.6, height: 0.08 };

const listPages = (...pageIndices: number[]) =>
  pageIndices.map(pageIndex => ({ pageIndex, quarterTurnCount: 0 }));

function expectBoundsWithin2Points(jpeg: Uint8Array, box) {
  const { width, height } = readImageSize(jpeg);
  const { left, top, right, bottom } = findInkBounds(jpeg);
  const errors = [
    left - box.x * width,
    top - box.y * height,
    right - (box.x + box.width) * width,
    bottom - (box.y + box.height) * height,
  ];
  expect(Math.max(...errors.map(Math.abs))).toBeLessThanOrEqual(2);
}

describe('arranging pages', () => {
  test('merges files in the given order', async () => {
    const sources = [
      await writeFile(createTextPdf(['One', 'Two'])),
      await writeFile(createTextPdf(['Three'])),
    ];
    expect(await readTexts(await worker.run('merge', { sources }))).toEqual([
      'One',
      'Two',
      'Three',
    ]);
  });

  test('shows each copy of a merged form with its own value', async () => {
    const sources = [
      await writeFile(createFormPdf('Ramesh')),
      await writeFile(createFormPdf('Suresh')),
    ];
    expect(await readTexts(await worker.run('merge', { sources }))).toEqual([
      'Applicant\nRamesh',
      'Applicant\nSuresh',
    ]);
  });

  test.each(['AES-256', 'AES-128', 'RC4-128'] as const)(
    'merges a file protected with %s',
    async algorithm => {
      const bytes = createTextPdf(['Hidden'], {
        userPassword: 'secret',
        algorithm,
        allowWeakCryptography: true,
      });
      const sources = [{ ...(await writeFile(bytes)), password: 'secret' }];
      expect(await readTexts(await worker.run('merge', { sources }))).toEqual(['Hidden']);
    },
  );

  test('merges an owner-restricted file without blanking it', async () => {
    const sources = [await writeFile(createTextPdf(['Locked'], { ownerPassword: 'owner' }))];
    expect(await readTexts(await worker.run('merge', { sources }))).toEqual(['Locked']);
  });

  test('refuses a merge of more than 1,000 pages', async () => {
    const source = await writeFile(createBlankPdf(501));
    await expect(worker.run('merge', { sources: [source, source] })).rejects.toMatchObject({
      kind: 'pdfTooManyPages',
    });
  });

  test('lists every top-level object at its true offset, so that no reader has to repair', async () => {
    const sources = [await writeFile(createTextPdf(PAGE_TEXTS))];
    const bytes = readFile(await worker.run('merge', { sources }));
    expect(readListedOffsets(bytes)).toEqual(findObjectOffsets(bytes));
  });

  test('splits into one file per group', async () => {
    const source = await writeFile(createInterlinkedPdf(PAGE_TEXTS));
    const parts = await worker.run('split', { ...source, pageGroups: [[0, 1], [2]] });
    expect(await Promise.all(parts.map(readTexts))).toEqual([['Alpha', 'Bravo'], ['Charlie']]);
  });

  test('leaves the other pages in no object of a split part', async () => {
    const source = await writeFile(createInterlinkedPdf(PAGE_TEXTS));
    const [part] = await worker.run('split', { ...source, pageGroups: [[1]] });
    expect(PAGE_TEXTS.filter(text => containsText(readFile(part!), text))).toEqual(['Bravo']);
  });

  test('leaves a deleted page in no object of the new file', async () => {
    const source = await writeFile(createInterlinkedPdf(PAGE_TEXTS));
    const output = await worker.run('select-pages', { ...source, pages: listPages(0, 2) });
    expect(PAGE_TEXTS.filter(text => containsText(readFile(output), text))).toEqual([
      'Alpha',
      'Charlie',
    ]);
  });

  test('reorders pages', async () => {
    const source = await writeFile(createTextPdf(PAGE_TEXTS));
    const output = await worker.run('select-pages', { ...source, pages: listPages(2, 0, 1) });
    expect(await readTexts(output)).toEqual(['Charlie', 'Alpha', 'Bravo']);
  });

  test('adds a turn to the rotation that a page already has', async () => {
    const source = await writeFile(createCroppedRotatedPdf());
    const pages = ROTATED_PAGE_INDICES.map(pageIndex => ({ pageIndex, quarterTurnCount: 1 }));
    const { pageSizes } = await worker.run(
      'read-info',
      await worker.run('select-pages', { ...source, pages }),
    );
    expect(pageSizes.map(({ width }) => width)).toEqual([600, 400, 600, 400]);
  });

  test('puts two pages on each sheet', async () => {
    const source = await writeFile(createTextPdf(PAGE_TEXTS));
    const output = await worker.run('pages-per-sheet', { ...source, pagesPerSheet: 2 });
    expect(await readTexts(output)).toEqual(['Alpha Bravo', 'Charlie']);
  });

  test('drops the digital signature from an edited copy', async () => {
    const source = await writeFile(createSignedPdf());
    const output = await worker.run('number-pages', {
      ...source,
      template: '{page}',
      position: 'top-right',
      firstNumber: 1,
    });
    expect((await worker.run('read-info', output)).isDigitallySigned).toBe(false);
  });
});

describe('marks', () => {
  async function placeMark(bytes, content, box, pageIndex = 0) {
    const { pdfPath } = await worker.run('create-mark', content);
    return worker.run('add-marks', {
      ...(await writeFile(bytes)),
      placements: [{ pageIndex, box, markPath: pdfPath }],
    });
  }

  test.each([false, true])('extracts typed Hindi as it was typed (stamp: %s)', async isStamp => {
    const text = 'सुविधा क्षत्रिय नियुक्ति No.खिरिया 12 m² ±3';
    const output = await placeMark(
      createTextPdf(['']),
      { kind: 'text', text, color: 'black', isStamp },
      FIRST_LINE_BOX,
    );
    expect(await readTexts(output)).toEqual([text]);
  });

  // The stroke runs along the top and down the left, so a turned or mirrored copy would differ.
  const CORNER_STROKE = {
    kind: 'strokes',
    pathData: 'M0 100L0 0L200 0',
    width: 200,
    height: 100,
    color: 'black',
  };
  const SIGNATURE_BOX = { x: 0.5, y: 0.6, width: 0.3, height: 0.2 };

  test.each(ROTATED_PAGE_INDICES)(
    'signs cropped and rotated page %i within 2 pt of the box',
    async pageIndex => {
      const output = await placeMark(
        createCroppedRotatedPdf(),
        CORNER_STROKE,
        SIGNATURE_BOX,
        pageIndex,
      );
      expectBoundsWithin2Points(await renderPage(output, pageIndex), SIGNATURE_BOX);
    },
  );

  test.each(ROTATED_PAGE_INDICES)('signs cropped and rotated page %i upright', async pageIndex => {
    const halfStroke = { ...CORNER_STROKE, pathData: 'M0 50L0 0L100 0' };
    const output = await placeMark(createCroppedRotatedPdf(), halfStroke, SIGNATURE_BOX, pageIndex);
    expectBoundsWithin2Points(await renderPage(output, pageIndex), {
      ...SIGNATURE_BOX,
      width: 0.151,
      height: 0.101,
    });
  });

  describe('numbering cropped and rotated pages', () => {
    let output;
    beforeAll(async () => {
      output = await worker.run('number-pages', {
        ...(await writeFile(createCroppedRotatedPdf())),
        template: '— {page} —',
        position: 'bottom-center',
        firstNumber: 1000,
      });
    });

    test.each(ROTATED_PAGE_INDICES)('prints along the bottom edge of page %i', async pageIndex => {
      const jpeg = await renderPage(output, pageIndex);
      const { width, height } = readImageSize(jpeg);
      const { left, right, top, bottom } = findInkBounds(jpeg);
      expect({
        isCentered: Math.abs(left + right - width) <= 4,
        isHorizontal: right - left > bottom - top,
        isAtBottom: top > height - 30,
      }).toEqual({ isCentered: true, isHorizontal: true, isAtBottom: true });
    });
  });

  test('counts on from the first number', async () => {
    const source = await writeFile(createTextPdf(['', '']));
    const output = await worker.run('number-pages', {
      ...source,
      template: 'पृष्ठ {page} / {pageCount}',
      position: 'bottom-right',
      firstNumber: 7,
    });
    expect(await readTexts(output)).toEqual(['पृष्ठ 7 / 8', 'पृष्ठ 8 / 8']);
  });

  test('watermarks every page', async () => {
    const source = await writeFile(createTextPdf(['', '']));
    expect(
      await readTexts(await worker.run('watermark', { ...source, text: 'प्रति', opacity: 0.2 })),
    ).toEqual(['प्रति', 'प्रति']);
  });

  test('removes the paper around a photographed signature', async () => {
    const { path } = await writeFile(createPaperPhoto({ width: 800, height: 400 }, 2));
    const output = await placeMark(
      createTextPdf(['']),
      { kind: 'photo', path },
      { x: 0, y: 0, width: 1, height: 1 },
    );
    expect(readPixel(await renderPage(output), { x: 0.5, y: 0.5 })).toEqual([255, 255, 255]);
  });

  test('refuses a photo of blank paper as a signature', async () => {
    const { path } = await writeFile(createPaperPhoto({ width: 200, height: 100 }, 0));
    await expect(worker.run('create-mark', { kind: 'photo', path })).rejects.toMatchObject({
      kind: 'inkNotFound',
    });
  });
});

describe('redacting', () => {
  const redact = async (bytes, box, pageIndex = 0) =>
    worker.run('redact', { ...(await writeFile(bytes)), regions: [{ pageIndex, box }] });

  describe('a scan with invisible text', () => {
    let output;
    beforeAll(async () => {
      const jpeg = createQuadrantPhoto({ width: 400, height: 600 }, 1);
      output = await redact(
        createScannedPdf([{ jpeg, text: 'Aadhaar4321\nKhasra 214' }]),
        FIRST_LINE_BOX,
      );
    });

    test('keeps only the other words searchable', async () => {
      expect(await readTexts(output)).toEqual(['Khasra 214']);
    });

    test('leaves the word in no object', () => {
      expect(containsText(readFile(output), 'Aadhaar4321')).toBe(false);
    });

    test('leaves one image, which is black in the box', () => {
      const images = readStreams(readFile(output)).filter(stream => stream[0] === 0xff);
      const isBlack = image => Math.max(...readPixel(image, { x: 0.2, y: 0.09 })) < JPEG_TOLERANCE;
      expect(images.map(isBlack)).toEqual([true]);
    });
  });

  test('leaves the value of a form field in no object', async () => {
    expect(containsText(readFile(await redact(createFormPdf('Ramesh'), FIELD_BOX)), 'Ramesh')).toBe(
      false,
    );
  });

  test('does not let another page carry the redacted content', async () => {
    const output = await redact(createInterlinkedPdf(PAGE_TEXTS), FIRST_LINE_BOX, 1);
    expect(PAGE_TEXTS.filter(text => containsText(readFile(output), text))).toEqual([
      'Alpha',
      'Charlie',
    ]);
  });

  test('covers the box within 2 pt on a cropped and rotated page', async () => {
    const box = { x: 0.1, y: 0.2, width: 0.3, height: 0.1 };
    expectBoundsWithin2Points(
      await renderPage(await redact(createCroppedRotatedPdf(), box, 1), 1),
      box,
    );
  });

  test('removes the word under the box on a rotated page', async () => {
    const source = await writeFile(createTextPdf(['Secret\nPublic']));
    const turned = await worker.run('select-pages', {
      ...source,
      pages: [{ pageIndex: 0, quarterTurnCount: 1 }],
    });
    const output = await redact(readFile(turned), { x: 0.87, y: 0.05, width: 0.08, height: 0.6 });
    expect(await readTexts(output)).toEqual(['Public']);
  });
});

describe('reducing size', () => {
  const cmykPdf = createCmykPdf();
  const fit = async (bytes, targetBytes: number, colorMode = 'color') =>
    worker.run('fit-to-size', { ...(await writeFile(bytes)), targetBytes, colorMode });

  test('returns the input when compressing gains nothing', async () => {
    const compact = await worker.run('merge', {
      sources: [await writeFile(createTextPdf(['One']))],
    });
    const output = await worker.run('compress', {
      ...compact,
      level: 'strong',
      colorMode: 'color',
    });
    expect([output.isUnchanged, readFile(output)]).toEqual([true, readFile(compact)]);
  });

  test('compresses a photo page', async () => {
    const bytes = await createScannedPdf([
      { jpeg: createTexturedPhoto({ width: 400, height: 600 }) },
    ]);
    const output = await worker.run('compress', {
      ...(await writeFile(bytes)),
      level: 'strong',
      colorMode: 'color',
    });
    expect(output.sizeBytes).toBeLessThan(bytes.length / 2);
  });

  describe('an indexed CMYK image fitted to 100 KB', () => {
    let output;
    beforeAll(async () => {
      output = await fit(cmykPdf, 100_000);
    });

    test('is at most 100,000 bytes', () => {
      expect(readFile(output).length).toBeLessThanOrEqual(100_000);
    });

    test.each([0.25, 0.75])('keeps its colour at %f of its height', async y => {
      const expected = readPixel(await renderPage(await writeFile(cmykPdf)), { x: 0.5, y });
      const actual = readPixel(await renderPage(output), { x: 0.5, y });
      expect(
        Math.max(...actual.map((value, index) => Math.abs(value - expected[index]!))),
      ).toBeLessThan(30);
    });
  });

  test('reports the smallest size reached when 1 KB is impossible', async () => {
    const output = await fit(cmykPdf, 1_000);
    expect(output).toMatchObject({
      isWithinTarget: false,
      isUnchanged: false,
      sizeBytes: readFile(output).length,
    });
  });

  describe('three photo pages fitted to 1 MB', () => {
    let output;
    beforeAll(async () => {
      const jpeg = createTexturedPhoto({ width: 1000, height: 1400 });
      output = await fit(createScannedPdf(PAGE_TEXTS.map(text => ({ jpeg, text }))), 1_000_000);
    });

    test('use at least three quarters of the allowance', () => {
      expect(Math.ceil(output.sizeBytes / 250_000)).toBe(4);
    });

    test('keep their text searchable', async () => {
      expect(await readTexts(output)).toEqual(PAGE_TEXTS);
    });
  });

  test('ignores the EXIF orientation of an embedded JPEG, as readers do', async () => {
    const jpeg = Buffer.concat([
      createQuadrantPhoto({ width: 200, height: 200 }, 3),
      Buffer.alloc(9000),
    ]);
    const output = await fit(createScannedPdf([{ jpeg: new Uint8Array(jpeg) }]), 6_000);
    expect(readQuadrants(await renderPage(output))).toEqual([...UPRIGHT_QUADRANTS].reverse());
  });

  describe('a page of writing', () => {
    let jpeg;
    beforeAll(() => {
      jpeg = createPaperPhoto({ width: 800, height: 1200 }, 40);
    });
    const createPage = () => createScannedPdf([{ jpeg }]);

    test('offers black and white when colour had to be blurred', async () => {
      expect((await fit(createPage(), 15_000)).isClearerAsBilevel).toBe(true);
    });

    describe.each(['gray', 'bilevel'])('fitted to 15 KB in %s', colorMode => {
      let output;
      let rendering;
      beforeAll(async () => {
        output = await fit(createPage(), 15_000, colorMode);
        rendering = await renderPage(output);
      });

      test('gets white paper', () => {
        expect(readPixel(rendering, { x: 0.05, y: 0.03 })).toEqual([255, 255, 255]);
      });

      test('keeps its writing in place', () => {
        expectBoundsWithin2Points(rendering, { x: 1 / 8, y: 1 / 12, width: 0.74, height: 0.785 });
      });

      test('fits without blurring', () => {
        expect(output).toMatchObject({ isWithinTarget: true, isClearerAsBilevel: false });
      });
    });
  });
});

describe('images', () => {
  const writePhoto = async orientation =>
    (await writeFile(createQuadrantPhoto({ width: 300, height: 200 }, orientation))).path;

  test('makes an upright page of a photo with an EXIF orientation', async () => {
    const output = await worker.run('images-to-pdf', {
      paths: [await writePhoto(6)],
      pageSize: 'a4',
    });
    expect(readQuadrants(await renderPage(output))).toEqual(UPRIGHT_QUADRANTS);
  });

  test('prints a card 85.6 mm wide', async () => {
    const { path } = await writeFile(
      renderJpeg({ width: 856, height: 540 }, canvas =>
        canvas.drawPaint(createFillPaint('#000000')),
      ),
    );
    const { left, right } = findInkBounds(
      await renderPage(await worker.run('card-sheet', { paths: [path, path], isEnlarged: false })),
    );
    expect(((right - left) / 72) * 25.4).toBeCloseTo(85.6, 0);
  });

  test('turns the chosen pages into JPEGs at the given resolution', async () => {
    const source = await writeFile(createCroppedRotatedPdf());
    const outputs = await worker.run('pdf-to-images', {
      ...source,
      pageIndices: [1, 2],
      dotsPerInch: 144,
    });
    expect(outputs.map(output => readImageSize(readFile(output)))).toEqual([
      { width: 1200, height: 800 },
      { width: 800, height: 1200 },
    ]);
  });
});

describe('passwords', () => {
  const protect = async () =>
    readFile(
      await worker.run('add-password', {
        ...(await writeFile(createTextPdf(['Hidden']))),
        newPassword: 'गुप्त12',
      }),
    );

  test('removes a known password', async () => {
    const source = await writeFile(createTextPdf(['Hidden'], { userPassword: 'secret' }));
    expect(
      containsText(
        readFile(await worker.run('remove-password', { ...source, password: 'secret' })),
        'Hidden',
      ),
    ).toBe(true);
  });

  test('replaces an earlier password', async () => {
    const source = await writeFile(createTextPdf(['Hidden'], { userPassword: 'old' }));
    const output = await worker.run('add-password', {
      ...source,
      password: 'old',
      newPassword: 'new',
    });
    expect(await readTexts({ ...output, password: 'new' })).toEqual(['Hidden']);
  });

  test('leaves no readable content in a protected copy', async () => {
    expect(containsText(await protect(), 'Hidden')).toBe(false);
  });

  test('lets another reader open the copy with the new password', async () => {
    expect((await PDFDocument.load(await protect(), { password: 'गुप्त12' })).getPageCount()).toBe(1);
  });
});
