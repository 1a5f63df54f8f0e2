import { act, screen, waitFor } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { addCaptureExif } from '@/imaging/exif';
import type { Point } from '@/imaging/geometry';
import { ACCOUNT_KEY } from '@/modules/account';
import { listItems } from '@/modules/items';
import { savePhoto, writeTemporaryJpeg } from '@/modules/photos';
import type { ImageToolId } from '@/modules/toolFlow';
import { createSampleAccount } from '@dev/standIns/createSampleAccount';
import {
  createQuadrantPhoto,
  createTexturedPhoto,
  readColorName,
  readImageSize,
  readQuadrants,
} from '@test/fixtures/photos';
import { readExif } from '@test/fixtures/readExif';
import { renderApp } from '@test/harness/renderApp';
import { press, typeInto } from '@test/harness/userActions';

type App = Awaited<ReturnType<typeof renderApp>>;

const SIZE = { width: 300, height: 400 };
const STAMP_TEXT = '26.850214° N, 80.949871° E';

async function openTool(tool: ImageToolId, photos = [createQuadrantPhoto(SIZE)], isPro = false) {
  const app = await renderApp({
    prepare: ({ ports }) =>
      isPro && ports.keyValueStore.setItem(ACCOUNT_KEY, JSON.stringify(createSampleAccount())),
  });
  const items = [];
  for (const jpeg of photos) {
    const sourcePath = await writeTemporaryJpeg(app.services, jpeg);
    const photo = {
      title: 'Field',
      caption: 'East boundary',
      body: STAMP_TEXT,
      workFileId: null,
      sourcePath,
    };
    items.push(await savePhoto(app.services, photo, { origin: 'camera', stampText: STAMP_TEXT }));
  }
  await app.navigate('ImageTool', { tool, itemIds: items.map(item => item.id) });
  return { ...app, items };
}

/** With no layout in tests, a 3:4 photo's frame is as wide as the window. */
function toFramePoint({ x, y }: Point, margin = 0): Point {
  const { width } = Dimensions.get('window');
  return { x: x * width + margin, y: (y * width * 4) / 3 + margin };
}

async function drag(gestureId: string, from: Point, to: Point, margin = 0) {
  await screen.findByRole('img', { name: 'Photo' });
  const start = toFramePoint(from, margin);
  const end = toFramePoint(to, margin);
  await act(async () => fireGestureHandler(getByGestureTestId(gestureId), [start, end, end, end]));
}

async function sendResults(app: App, actionLabel: string) {
  await press(actionLabel);
  await press('Send');
  await waitFor(() => expect(app.ports.shareSheet.sentFiles).not.toHaveLength(0));
  return app.ports.shareSheet.sentFiles.map(file => file.bytes);
}

async function sendResult(app: App, actionLabel: string) {
  return (await sendResults(app, actionLabel))[0]!;
}

describe('crop and adjust', () => {
  it('crops to the dragged corner', async () => {
    const app = await openTool('edit');

    await drag('crop-pan', { x: 1, y: 1 }, { x: 0.5, y: 0.25 }, 24);
    const jpeg = await sendResult(app, 'Apply');

    expect(readImageSize(jpeg)).toEqual({ width: 150, height: 100 });
    expect(readQuadrants(jpeg)).toEqual(['red', 'red', 'red', 'red']);
  });

  it('saves a rotated copy and leaves the original as it was', async () => {
    const { services, ports, items } = await openTool('edit');

    for (const label of ['Rotate', 'Apply', 'Save', 'Unfiled']) await press(label);
    await screen.findByText('Done');

    const [copy] = await listItems(services.database, {});
    expect(readQuadrants(await ports.files.read(copy!.path!))).toEqual([
      'blue',
      'red',
      'yellow',
      'green',
    ]);
    expect(await ports.files.getSha256(items[0]!.path!)).toBe(items[0]!.sha256);
  });
});

describe('mark up', () => {
  it('draws where the user dragged on a photo that is stored sideways', async () => {
    const app = await openTool('markUp', [createQuadrantPhoto(SIZE, 6)]);

    await press('White');
    await drag('annotation-pan', { x: 0.1, y: 0.2 }, { x: 0.4, y: 0.2 });

    expect(readColorName(await sendResult(app, 'Apply'), { x: 0.2, y: 0.2 })).toBe('white');
  });

  it('removes only the last mark on undo', async () => {
    const app = await openTool('markUp');
    await press('White');
    await drag('annotation-pan', { x: 0.1, y: 0.2 }, { x: 0.4, y: 0.2 });
    await drag('annotation-pan', { x: 0.1, y: 0.4 }, { x: 0.4, y: 0.4 });

    await press('Remove the last mark');

    const jpeg = await sendResult(app, 'Apply');
    expect([0.2, 0.4].map(y => readColorName(jpeg, { x: 0.2, y }))).toEqual(['white', 'red']);
  });

  it('places typed text where the user tapped', async () => {
    const app = await openTool('markUp');
    for (const label of ['White', 'Text']) await press(label);
    await screen.findByRole('img', { name: 'Photo' });
    const tap = toFramePoint({ x: 0.25, y: 0.2 });

    await act(async () =>
      fireGestureHandler(getByGestureTestId('annotation-tap'), [tap, tap, tap]),
    );
    await typeInto('Text on the photo', 'a      a');
    await press('Save');

    expect(readColorName(await sendResult(app, 'Apply'), { x: 0.25, y: 0.2 })).toBe('white');
  });

  it('asks before marks are discarded', async () => {
    await openTool('markUp');
    await drag('annotation-pan', { x: 0.1, y: 0.2 }, { x: 0.4, y: 0.2 });

    await press('Back');

    expect(await screen.findByText('Discard your changes?')).toBeTruthy();
  });
});

describe('hide details', () => {
  async function coverTopLeft() {
    const position = { lat: 26.850214, lng: 80.949871, accuracyM: 4 };
    const photo = addCaptureExif(createTexturedPhoto(SIZE), { takenAt: new Date(), position });
    const app = await openTool('hideDetails', [photo]);
    await drag('annotation-pan', { x: 0, y: 0 }, { x: 0.5, y: 0.5 });
    return app;
  }

  it('drops the EXIF data', async () => {
    const jpeg = await sendResult(await coverTopLeft(), 'Hide for good');

    expect(await readExif(jpeg)).toBeUndefined();
  });

  it('keeps the covered part and the stamp text out of the new item', async () => {
    const { services, ports } = await coverTopLeft();

    for (const label of ['Hide for good', 'Save', 'Unfiled']) await press(label);
    await screen.findByText('Done');

    const [copy] = await listItems(services.database, {});
    const images = await Promise.all([copy!.path!, copy!.thumbnailPath!].map(ports.files.read));
    expect(images.map(jpeg => readColorName(jpeg, { x: 0.25, y: 0.25 }))).toEqual([
      'black',
      'black',
    ]);
    expect(copy).toMatchObject({ body: null, caption: null });
  });
});

describe('resize', () => {
  const createLargePhoto = () => createTexturedPhoto({ width: 600, height: 800 });

  it('fits a size typed in Devanagari digits', async () => {
    const app = await openTool('resize', [createLargePhoto()]);

    await typeInto('Largest size allowed', '२०');

    expect((await sendResult(app, 'Resize')).length).toBeLessThanOrEqual(20_000);
  });

  it('says the smallest size reached when the target cannot be met', async () => {
    await openTool('resize', [createLargePhoto()]);

    await typeInto('Largest size allowed', '1');
    await press('Resize');

    expect(await screen.findByText(/The smallest size reached is 2 KB/)).toBeTruthy();
  });

  it('does not grow a photo that already fits', async () => {
    const app = await openTool('resize');

    expect(await sendResult(app, 'Resize')).toHaveLength(app.items[0]!.sizeBytes);
  });

  it('keeps the proportions for a typed width', async () => {
    const app = await openTool('resize');
    await press('By pixels');
    await screen.findByDisplayValue('300');

    await typeInto('Width', '150');

    expect(readImageSize(await sendResult(app, 'Resize'))).toEqual({ width: 150, height: 200 });
  });

  it('pads with white to reach other proportions', async () => {
    const app = await openTool('resize');
    await press('By pixels');
    await screen.findByDisplayValue('300');
    await press('Any width and height');

    await typeInto('Width', '600');

    const jpeg = await sendResult(app, 'Resize');
    expect(readImageSize(jpeg)).toEqual({ width: 600, height: 400 });
    expect([0.2, 0.3].map(x => readColorName(jpeg, { x, y: 0.2 }))).toEqual(['white', 'red']);
  });

  it('resizes several photos for a Pro user', async () => {
    const photos = [SIZE, { width: 400, height: 200 }].map(size => createQuadrantPhoto(size));
    const app = await openTool('batchResize', photos, true);
    await press('By pixels');

    await typeInto('Longer side', '100');

    expect((await sendResults(app, 'Resize all')).map(readImageSize)).toEqual([
      { width: 75, height: 100 },
      { width: 100, height: 50 },
    ]);
  });

  it('locks batch resize for a free user', async () => {
    await openTool('batchResize');

    expect(await screen.findByText(/Resize many.*Pro/)).toBeTruthy();
    expect(screen.queryByText('Resize all')).not.toBeOnTheScreen();
  });
});

describe('photo sheet', () => {
  async function readPageTexts(app: App) {
    await app.ports.files.write('tmp/sheet.pdf', await sendResult(app, 'Make the PDF'));
    const { pageTexts } = await app.ports.documentWorker.run('extract-text', {
      path: 'tmp/sheet.pdf',
    });
    return pageTexts;
  }

  it('prints saved and typed captions, the stamp and the unofficial label', async () => {
    const app = await openTool('photoSheet', [
      createQuadrantPhoto(SIZE),
      createQuadrantPhoto(SIZE),
    ]);

    await typeInto('Caption of photo 2', 'Boundary stone');

    const [text] = await readPageTexts(app);
    for (const expectedText of [
      '1. East boundary',
      '2. Boundary stone',
      STAMP_TEXT,
      'not an official',
    ]) {
      expect(text).toContain(expectedText);
    }
  });

  it('fits six portrait photos on a page', async () => {
    const app = await openTool('photoSheet', Array(7).fill(createQuadrantPhoto(SIZE)));
    await screen.findByText('Caption of photo 7');

    await press('6');

    const pageTexts = await readPageTexts(app);
    expect(pageTexts.map(text => text.split('East boundary').length - 1)).toEqual([6, 1]);
  });
});

it('puts two photos side by side, upright', async () => {
  const app = await openTool('beforeAfter', [
    createQuadrantPhoto(SIZE),
    createQuadrantPhoto(SIZE, 8),
  ]);

  const jpeg = await sendResult(app, 'Combine');

  expect([0.1, 0.4, 0.6, 0.9].map(x => readColorName(jpeg, { x, y: 0.3 }))).toEqual([
    'red',
    'green',
    'red',
    'green',
  ]);
});
