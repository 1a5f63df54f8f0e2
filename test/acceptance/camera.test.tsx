import { act, screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { createItem, listItems } from '@/modules/items';
import { listPhotos, savePhoto, writeTemporaryJpeg } from '@/modules/photos';
import { rememberVillage } from '@/modules/villages';
import { listVisitAttachments } from '@/modules/visits';
import { createWorkFile } from '@/modules/workFiles';
import { createQuadrantPhoto, readColorName } from '@test/fixtures/photos';
import { createQrPhoto } from '@test/fixtures/qrCodes';
import { readExif } from '@test/fixtures/readExif';
import { readStampText } from '@test/fixtures/readStampText';
import { addCleanup } from '@test/harness/createTestServices';
import { renderApp } from '@test/harness/renderApp';
import { changeAppState, press, typeInto } from '@test/harness/userActions';

type App = Awaited<ReturnType<typeof renderApp>>;

const NOW = new Date(2027, 0, 14, 10, 42);
const POSITION = { lat: 26.850214, lng: 80.949871, accuracyM: 4 };
const SMALL_SIZE = { width: 360, height: 480 };
const POINT_ON_STAMP = { x: 0.9, y: 0.965 };

/** Reports a fix every second, as a phone does. Returns the function that stops it. */
function startReceiver({ ports }: App, position = POSITION) {
  const timer = setInterval(() => ports.location.emitFix(position), 1000);
  const stopReceiver = () => clearInterval(timer);
  addCleanup(stopReceiver);
  return stopReceiver;
}

async function openCamera(app: App, params?: object, position = POSITION) {
  await app.navigate('GpsCamera', params);
  await waitFor(() => expect(app.ports.location.isWatched()).toBe(true));
  act(() => app.ports.location.emitFix(position));
  const stopReceiver = startReceiver(app, position);
  await screen.findByLabelText(/26\.850214° N/);
  return stopReceiver;
}

async function launchCamera(position = POSITION) {
  const app = await renderApp({ now: NOW });
  await openCamera(app, undefined, position);
  return app;
}

function waitForPhotos({ services, ports }: App, expectedCount: number) {
  return waitFor(async () => {
    const items = await listItems(services.database, { kinds: ['photo'] });
    expect(items).toHaveLength(expectedCount);
    const photos = await listPhotos(
      services.database,
      items.map(item => item.id),
    );
    return Promise.all(
      photos.map(async photo => ({ ...photo, bytes: await ports.files.read(photo.item.path) })),
    );
  });
}

async function waitForPhoto(app: App) {
  return (await waitForPhotos(app, 1))[0]!;
}

async function takePhoto(app: App) {
  await press('Take photo');
  return waitForPhoto(app);
}

/** Lets the camera write its file, then fills the disk before the photo is stamped. */
function fillDiskAfterCapture({ ports }: App) {
  jest.spyOn(ports.files, 'flush').mockImplementationOnce(async () => {
    ports.disk.isFull = true;
  });
}

describe('GPS camera', () => {
  it('acceptance 2: the saved image shows coordinates and time, and PhotoMeta is stored', async () => {
    const app = await launchCamera();
    app.ports.camera.setNextPhoto(createQuadrantPhoto({ width: 1200, height: 1600 }, 6));

    const { bytes, meta } = await takePhoto(app);

    const stampText = await readStampText(app.services, bytes);
    expect(stampText).toMatch(/26\.850214\D+80\.949871/);
    expect(stampText).toContain('14/01/2027 10:42');
    expect(meta).toMatchObject({
      ...POSITION,
      origin: 'camera',
      stampText: '26.850214° N, 80.949871° E · ±4 m\n14/01/2027 10:42',
    });
  });

  it('writes the position to EXIF', async () => {
    const { bytes } = await takePhoto(await launchCamera());

    expect(await readExif(bytes)).toMatchObject({
      latitude: expect.closeTo(26.850214, 6),
      longitude: expect.closeTo(80.949871, 6),
    });
  });

  it('saves to the work file with its village and the chosen gata, in Hindi', async () => {
    const app = await renderApp({ now: NOW, settings: { lang: 'hi' } });
    const workFile = await createWorkFile(app.services, { title: 'पैमाइश', village: 'खिरिया' });
    await openCamera(app, { workFileId: workFile.id });

    await press('ग्राम और गाटा बदलें');
    await typeInto('गाटा संख्या (वैकल्पिक)', ' २१४ ');
    await press('हो गया');
    await press('फोटो लें');

    const { item, meta } = await waitForPhoto(app);
    expect(item.workFileId).toBe(workFile.id);
    expect(meta?.stampText).toMatch(/^ग्राम खिरिया · गाटा 214\n/);
  });

  it('stamps the last chosen village on an Unfiled photo', async () => {
    const app = await renderApp({ prepare: services => rememberVillage(services, 'Rampur') });
    await openCamera(app);

    const { item, meta } = await takePhoto(app);

    expect(item.workFileId).toBeNull();
    expect(meta?.stampText).toMatch(/^Village Rampur\n/);
  });

  it('attaches the photo to the field visit that opened the camera', async () => {
    const app = await renderApp();
    const visit = await createItem(app.services, { kind: 'visit', title: 'V', workFileId: null });
    await openCamera(app, { visitId: visit.id });

    const { item } = await takePhoto(app);

    expect(await listVisitAttachments(app.services.database, visit.id)).toEqual([item]);
  });

  it('never records a fix that is five minutes old', async () => {
    const app = await renderApp({ now: NOW });
    await app.navigate('GpsCamera');
    await waitFor(() => expect(app.ports.location.isWatched()).toBe(true));
    act(() => app.ports.location.emitFix({ ...POSITION, timestampMs: NOW.getTime() - 300_000 }));

    await press('Take photo');
    await press('Take without coordinates');

    expect((await waitForPhoto(app)).meta).toMatchObject({
      lat: null,
      stampText: '14/01/2027 10:42\nNo GPS coordinates',
    });
  });

  it('takes no photo when the fix has expired and the user chooses to wait', async () => {
    const app = await renderApp();
    const stopReceiver = await openCamera(app);
    stopReceiver();
    app.ports.clock.advance(300_000);

    await press('Take photo');
    await press('Wait');

    expect(app.ports.camera.flashModes).toEqual([]);
  });

  it('marks a mock location on the stamp', async () => {
    const { meta } = await takePhoto(await launchCamera({ ...POSITION, isMocked: true }));

    expect(meta?.stampText).toMatch(/\nMock location, not from GPS$/);
  });

  it('saves a photo with no stamp when location is denied', async () => {
    const app = await renderApp();
    app.ports.permissions.statuses.location = 'denied';
    await app.navigate('GpsCamera');
    await screen.findByText('Location is not allowed, so photos have no stamp.');

    const { bytes, meta } = await takePhoto(app);

    expect(readColorName(bytes, POINT_ON_STAMP)).toBe('yellow');
    expect(meta).toMatchObject({ lat: null, stampText: '' });
  });

  it('offers the system settings when the camera is denied', async () => {
    const app = await renderApp();
    app.ports.permissions.statuses.camera = 'denied';
    await app.navigate('GpsCamera');

    await press('Open settings');

    expect(app.ports.permissions.settingsOpenCount).toBe(1);
  });

  it('starts an unavailable camera on retry', async () => {
    const app = await renderApp();
    app.ports.camera.isAvailable = false;
    await app.navigate('GpsCamera');
    await screen.findByText('The camera did not start');
    app.ports.camera.isAvailable = true;

    await press('Try again');

    expect(await screen.findByRole('button', { name: 'Take photo', disabled: false })).toBeTruthy();
  });

  it('ticks three times before a photo with the 3-second timer', async () => {
    const app = await launchCamera();
    await press('Timer off');

    await takePhoto(app);

    expect(app.ports.haptics.triggered).toEqual(['tick', 'tick', 'tick', 'success']);
  });

  it('stops the timer and the camera in the background', async () => {
    const app = await launchCamera();
    await press('Timer off');
    await press('Take photo');
    await screen.findByLabelText('Stop timer');

    await changeAppState('background');

    expect(screen.queryByLabelText('Stop timer')).not.toBeOnTheScreen();
    expect(app.ports.camera.viewProps?.isActive).toBe(false);
  });

  it('applies the flash, zoom and lens choices', async () => {
    const app = await launchCamera();

    for (const label of ['Switch camera', 'Zoom 1×', 'Flash off', 'Flash automatic']) {
      await press(label);
    }
    await takePhoto(app);

    expect(app.ports.camera.viewProps).toMatchObject({ facing: 'front', zoom: 2 });
    expect(app.ports.camera.flashModes).toEqual(['on']);
  });

  it('remembers the grid', async () => {
    const app = await launchCamera();
    await press('Show grid');

    await app.relaunch();
    await app.navigate('GpsCamera');

    expect(await screen.findByTestId('thirds-grid')).toBeTruthy();
  });

  it('takes the next photo while the first is still being stamped', async () => {
    const app = await launchCamera();
    jest.spyOn(app.ports.imageResizer, 'getSize').mockReturnValueOnce(new Promise(() => {}));

    await press('Take photo');
    await screen.findByLabelText('Saving photo');
    await press('Take photo');

    await waitFor(() => expect(app.ports.camera.flashModes).toHaveLength(2));
  });

  it('stamps a photo at the next launch when a kill came first', async () => {
    const app = await launchCamera();
    const getSize = jest.spyOn(app.ports.imageResizer, 'getSize');
    getSize.mockReturnValueOnce(new Promise(() => {}));
    await press('Take photo');
    await waitFor(() => expect(getSize).toHaveBeenCalled());

    await app.relaunch();

    const { bytes, meta } = await waitForPhoto(app);
    expect(readColorName(bytes, POINT_ON_STAMP)).toBe('black');
    expect(meta).toMatchObject(POSITION);
  });

  it('keeps a photo through a full disk and saves it on retry', async () => {
    const app = await launchCamera();
    fillDiskAfterCapture(app);
    await press('Take photo');
    await screen.findByText(/storage is full/);
    app.ports.disk.isFull = false;

    await press('Try again');

    expect((await waitForPhoto(app)).meta).toMatchObject(POSITION);
  });

  it('marks a gallery picture as imported and does not stamp it', async () => {
    const app = await launchCamera();
    app.ports.pickers.nextFiles = [{ name: 'old.jpg', bytes: createQuadrantPhoto(SMALL_SIZE) }];

    await press('Choose from gallery');

    const { bytes, meta } = await waitForPhoto(app);
    expect(readColorName(bytes, POINT_ON_STAMP)).toBe('yellow');
    expect(meta).toMatchObject({ origin: 'imported', lat: null, stampText: '' });
  });

  it('imports the other pictures when one is damaged', async () => {
    const app = await launchCamera();
    app.ports.pickers.nextFiles = [
      { name: 'damaged.jpg', bytes: new Uint8Array(9) },
      { name: 'good.jpg', bytes: createQuadrantPhoto(SMALL_SIZE) },
    ];

    await press('Choose from gallery');

    await screen.findByText('This picture is damaged or is not a picture.');
    expect((await waitForPhoto(app)).item.title).toBe('good');
  });
});

describe('photo viewer', () => {
  async function openNewPhoto() {
    const app = await renderApp({
      prepare: async services => {
        const sourcePath = await writeTemporaryJpeg(services, createQuadrantPhoto(SMALL_SIZE));
        await savePhoto(
          services,
          { title: 'Boundary stone', workFileId: null, sourcePath },
          { ...POSITION, origin: 'camera', isMocked: false, takenAt: NOW, stampText: '' },
        );
      },
    });
    const photo = await waitForPhoto(app);
    await app.navigate('Photo', { itemId: photo.item.id });
    return { app, photo };
  }

  it('saves a caption', async () => {
    const { app } = await openNewPhoto();

    await press('Add a caption');
    await typeInto('Caption', 'पूरब की मेड़');
    await press('Save');

    await screen.findByText('पूरब की मेड़');
    expect((await waitForPhoto(app)).item.caption).toBe('पूरब की मेड़');
  });

  it('shows the coordinates in the details of the photo just taken', async () => {
    await takePhoto(await launchCamera());
    await press('Open last photo');

    await press('Details');

    expect(await screen.findByText('26.850214° N, 80.949871° E')).toBeTruthy();
  });

  it('passes the photo to an image tool', async () => {
    await openNewPhoto();

    await press('Edit');
    await press('Mark up');

    expect(await screen.findByText('Drag on the photo to draw')).toBeTruthy();
  });

  it('sends the stamped file', async () => {
    const { app, photo } = await openNewPhoto();

    await press('Send');

    await waitFor(() => expect(app.ports.shareSheet.sentFiles).toHaveLength(1));
    expect(Buffer.compare(app.ports.shareSheet.sentFiles[0]!.bytes, photo.bytes)).toBe(0);
  });

  it('restores a deleted photo on Undo', async () => {
    const { app, photo } = await openNewPhoto();
    await press('More options');
    await press('Delete');
    await waitForPhotos(app, 0);

    await press('Undo');

    expect((await waitForPhoto(app)).item.id).toBe(photo.item.id);
  });
});

describe('QR reader', () => {
  async function scanCode(text: string) {
    const app = await renderApp();
    app.ports.camera.setFrame(createQrPhoto(text));
    await app.navigate('QrScanner');
    await screen.findByText(text);
    return app;
  }

  it('opens from the scanner', async () => {
    const app = await renderApp();
    await app.navigate('Scanner');

    await press('QR code');

    expect(await screen.findByText('Hold the QR code inside the frame')).toBeTruthy();
  });

  it('copies the decoded text only after asking', async () => {
    const app = await scanCode('ग्राम खिरिया, गाटा 214');

    await press('Copy');
    await screen.findByText('Copy this text?');
    expect(app.ports.clipboard.text).toBe('');
    await press('Copy');

    await waitFor(() => expect(app.ports.clipboard.text).toBe('ग्राम खिरिया, गाटा 214'));
  });

  it('names the real host before it opens a link', async () => {
    await scanCode('https://upbhulekh.gov.in@other.example/a');

    await press('Open');
    await screen.findByText(/^other\.example will open in your browser/);
    expect(Linking.openURL).not.toHaveBeenCalled();
    await press('Open');

    await waitFor(() =>
      expect(Linking.openURL).toHaveBeenCalledWith('https://upbhulekh.gov.in@other.example/a'),
    );
  });

  it('offers no Open for a payment link', async () => {
    await scanCode('upi://pay?pa=someone@bank');

    expect(screen.queryByRole('button', { name: 'Open' })).not.toBeOnTheScreen();
  });

  it('reads a picture when the camera is denied', async () => {
    const app = await renderApp();
    app.ports.permissions.statuses.camera = 'denied';
    app.ports.pickers.nextFiles = [{ name: 'code.jpg', bytes: createQrPhoto('Khata 128') }];
    await app.navigate('QrScanner');

    await press('Read from a picture');

    expect(await screen.findByText('Khata 128')).toBeTruthy();
  });

  it('says when a picture holds no code', async () => {
    const app = await renderApp();
    app.ports.pickers.nextFiles = [{ name: 'field.jpg', bytes: createQuadrantPhoto(SMALL_SIZE) }];
    await app.navigate('QrScanner');

    await press('Read from a picture');

    expect(await screen.findByText(/^No QR code was found/)).toBeTruthy();
  });
});
