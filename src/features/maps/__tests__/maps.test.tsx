import { act, fireEventAsync, screen, waitFor } from '@testing-library/react-native';
import { strFromU8, strToU8, zipSync } from 'fflate';

import { getBoundsSizeM, getBounds } from '@/domain/maps/mercator';
import { createTileBytes } from '@test/fakes/map/createFakeTileSource';
import {
  createGroundOverlay,
  createKml,
  createPlacemark,
  createPmtiles,
  SQUARE,
  SQUARE_RING,
} from '@test/fixtures/geoFiles';
import { createQuadrantPhoto } from '@test/fixtures/photos';
import { renderApp } from '@test/harness/renderApp';
import { press, typeInto } from '@test/harness/userActions';

import { convertPixelToPosition } from '../components/PictureViewer';

type App = Awaited<ReturnType<typeof renderApp>>;

const [SOUTH_WEST, SOUTH_EAST, NORTH_EAST, NORTH_WEST] = SQUARE;
const SERVER = {
  urlTemplate: 'https://tiles.example/{z}/{x}/{y}.jpg',
  attribution: '© State imagery',
  maxZoom: 14,
};
const LUCKNOW_TILE = { zoom: 12, column: 2969, row: 1730 };
const PACK = createPmtiles(LUCKNOW_TILE, createTileBytes('Lucknow'), {
  metadata: { attribution: '<a>&copy; Drone survey</a>' },
});
const createPicture = () => createQuadrantPhoto({ width: 100, height: 100 });
const OVERLAY_KML = strToU8(createKml(createGroundOverlay('shajra.jpg')));

async function openOfflineMaps({ hasServer = false } = {}) {
  const app = await renderApp({
    prepare: ({ ports }) => {
      ports.tileSource.defaultServer = hasServer ? SERVER : null;
    },
  });
  await app.navigate('OfflineMaps');
  return app;
}

async function importFiles(app: App, button: string, files: Record<string, Uint8Array>) {
  app.ports.pickers.nextFiles = Object.entries(files).map(([name, bytes]) => ({ name, bytes }));
  await press(button);
  await press(/^Choose a file/);
}

async function importKmzOverlay(app: App) {
  const kmz = zipSync({ 'doc.kml': OVERLAY_KML, 'shajra.jpg': createPicture() });
  await importFiles(app, 'Add a village map', { 'village.KMZ': kmz });
  await waitFor(() => expect(findSource(app, 'image')).toBeDefined());
}

function findSource(app: App, type: string) {
  return app.ports.map.getStyle().sources.find(source => source.data.type === type);
}

function closeToPosition({ lat, lng }) {
  return { lat: expect.closeTo(lat, 6), lng: expect.closeTo(lng, 6) };
}

async function expectOverlayCorners(app: App, corners: typeof SQUARE) {
  await waitFor(() =>
    expect(findSource(app, 'image')?.data.corners).toEqual(corners.map(closeToPosition)),
  );
}

describe('imagery packs', () => {
  it('draws an imported pack with its attribution as plain text', async () => {
    const app = await openOfflineMaps();
    await importFiles(app, 'Add imagery', { 'Khiriya.PMTILES': PACK });

    expect(await screen.findByText('© Drone survey')).toBeVisible();
    expect(findSource(app, 'tilePack')?.data.format).toBe('pmtiles');
  });

  it('shows the metric grid and a hint outside every pack', async () => {
    const app = await openOfflineMaps();
    await importFiles(app, 'Add imagery', { 'Khiriya.pmtiles': PACK });
    await screen.findByText('© Drone survey');
    app.ports.map.moveCamera({ center: { lat: 29, lng: 78 }, zoom: 18 });

    expect(screen.getByText('1 square = 20 m')).toBeVisible();
    expect(screen.getByText('No satellite imagery here')).toBeVisible();
  });

  it('names the cause when a file is not a pack, and keeps no copy', async () => {
    const app = await openOfflineMaps();
    await importFiles(app, 'Add imagery', { 'plots.mbtiles': strToU8('not a pack') });

    expect(await screen.findByText(/not an MBTiles or PMTiles/)).toBeVisible();
    expect(await app.ports.files.list('tmp')).toEqual([]);
  });

  it("removes a deleted pack's file", async () => {
    const app = await openOfflineMaps();
    await importFiles(app, 'Add imagery', { 'Khiriya.pmtiles': PACK });
    await press('Delete');
    await screen.findByText('Delete “Khiriya”?');
    await press('Delete');

    await screen.findByText('No imagery saved');
    await waitFor(async () => expect(await app.ports.files.list('tiles')).toEqual([]));
  });
});

describe('tile address', () => {
  async function saveUserAddress() {
    await press(/^Imagery address/);
    await typeInto('Tile address (XYZ)', ' https://own.example/{z}/{y}/{x} ');
    await typeInto('Credit', 'Own imagery');
    await press('Save');
    await screen.findByText('Saved');
  }

  it('refuses an address without placeholders', async () => {
    await openOfflineMaps();
    await press(/^Imagery address/);
    await typeInto('Tile address (XYZ)', 'https://tiles.example/map');
    await press('Save');

    expect(await screen.findByText(/^The address must start with https/)).toBeVisible();
  });

  it("uses the user's address in place of the publisher's after a relaunch", async () => {
    const app = await openOfflineMaps({ hasServer: true });
    await saveUserAddress();
    await app.relaunch();
    await app.navigate('AreaDownload');

    await screen.findByText('Own imagery');
    expect(findSource(app, 'tileServer')?.data.urlTemplate).toBe('https://own.example/{z}/{y}/{x}');
  });

  it("returns to the publisher's address when the user's is removed", async () => {
    const app = await openOfflineMaps({ hasServer: true });
    await saveUserAddress();
    await press(/^Imagery address/);
    await press('Remove this address');
    await screen.findByText('Address removed');
    await app.navigate('AreaDownload');

    await screen.findByText(SERVER.attribution);
    expect(findSource(app, 'tileServer')?.data.urlTemplate).toBe(SERVER.urlTemplate);
  });

  it('clears viewed imagery after asking', async () => {
    const app = await openOfflineMaps({ hasServer: true });
    await press(/^Clear viewed imagery/);
    await press('Clear');

    await screen.findByText('Viewed imagery cleared');
    expect(app.ports.tileSource.cacheClearCount).toBe(1);
  });
});

describe('area download', () => {
  async function openDownload() {
    const app = await openOfflineMaps({ hasServer: true });
    await app.navigate('AreaDownload');
    await screen.findByText(/^About/);
    return app;
  }

  async function startDownload() {
    await press('Download');
    await typeInto('Name', 'Khiriya');
    await press('Save');
  }

  it('saves the visible area as a named pack', async () => {
    const app = await openDownload();
    await startDownload();

    await screen.findByText('Works offline');
    expect(screen.getByRole('heading', { name: 'Khiriya' })).toBeVisible();
    await waitFor(() => expect(findSource(app, 'tilePack')?.data.format).toBe('mbtiles'));
  });

  it('keeps nothing after Cancel', async () => {
    const app = await openDownload();
    const { tileSource, files } = app.ports;
    tileSource.respond = (_url, signal) =>
      new Promise((_resolve, reject) => signal.addEventListener('abort', reject));
    await startDownload();
    await waitFor(() => expect(tileSource.requestedUrls).not.toEqual([]));
    await press('Cancel');

    await screen.findByText(/^About/);
    await waitFor(async () => expect(await files.list('tmp')).toEqual([]));
    expect(await files.list('tiles')).toEqual([]);
  });

  it('continues after a lost connection', async () => {
    const { tileSource } = (await openDownload()).ports;
    const { respond } = tileSource;
    tileSource.respond = () => Promise.reject(new TypeError('Network request failed'));
    await startDownload();
    await screen.findByText(/did not answer/);
    tileSource.respond = respond;
    await press('Continue');

    expect(await screen.findByText('Works offline')).toBeVisible();
  });

  it('refuses an area that is too large', async () => {
    const app = await openDownload();
    app.ports.map.moveCamera({ center: SOUTH_WEST, zoom: 4 });

    expect(screen.getByText('Area too large')).toBeVisible();
    expect(screen.getByRole('button', { name: 'Download' })).toBeDisabled();
  });

  it('cannot start offline', async () => {
    const app = await openDownload();
    act(() => app.ports.network.setOnline(false));

    expect(screen.getByRole('button', { name: 'Download' })).toBeDisabled();
  });

  it("goes to the user's position", async () => {
    const app = await openDownload();
    const position = { lat: 25.3, lng: 83 };
    app.ports.location.setPosition(position);
    await press('Go to my position');

    await waitFor(() =>
      expect(app.ports.map.getCamera().center).toEqual(closeToPosition(position)),
    );
  });

  it('reopens where the map was left', async () => {
    const app = await openDownload();
    const center = { lat: 25.3, lng: 83 };
    app.ports.map.moveCamera({ center, zoom: 16 });
    await act(async () => {});
    await app.relaunch();
    await app.navigate('AreaDownload');

    await screen.findByText(/^About/);
    expect(app.ports.map.getCamera()).toEqual({ center: closeToPosition(center), zoom: 16 });
  });
});

describe('cadastral overlay', () => {
  const SQUARE_CORNERS = [NORTH_WEST, NORTH_EAST, SOUTH_EAST, SOUTH_WEST];

  it('places a KMZ ground overlay', async () => {
    const app = await openOfflineMaps();
    await importKmzOverlay(app);

    await expectOverlayCorners(app, SQUARE_CORNERS);
  });

  it('places a KML chosen together with its picture', async () => {
    const app = await openOfflineMaps();
    await importFiles(app, 'Add a village map', {
      'Shajra.JPG': createPicture(),
      'a.kml': OVERLAY_KML,
    });

    await expectOverlayCorners(app, SQUARE_CORNERS);
  });

  it('names the picture that a KML lacks', async () => {
    const app = await openOfflineMaps();
    await importFiles(app, 'Add a village map', { 'village.kml': OVERLAY_KML });

    expect(await screen.findByText(/^The picture “shajra.jpg” is not inside/)).toBeVisible();
  });

  it('changes opacity with the slider', async () => {
    const app = await openOfflineMaps();
    await importKmzOverlay(app);
    await fireEventAsync(screen.getByRole('slider', { name: 'Opacity' }), 'accessibilityAction', {
      nativeEvent: { actionName: 'increment' },
    });

    await waitFor(() =>
      expect(findSource(app, 'image')?.layers[0].paint['raster-opacity']).toBe(0.65),
    );
  });

  it("shifts a tile pack's tiles by the chosen metres", async () => {
    const app = await openOfflineMaps();
    await importFiles(app, 'Add a village map', { 'village.pmtiles': PACK });
    await screen.findByText('© Drone survey');
    app.ports.map.moveCamera({ center: SOUTH_WEST, zoom: 18 });
    const getCorner = () => findSource(app, 'image')!.data.corners[0];
    const start = await waitFor(getCorner);
    await press('10 m');
    await press('Shift east');
    await press('Shift east');

    await screen.findByText('20 m east');
    expect(getBoundsSizeM(getBounds([start, getCorner()]))).toEqual({
      width: expect.closeTo(20, 2),
      height: 0,
    });
  });

  describe('from a picture', () => {
    async function openAlignment() {
      const app = await openOfflineMaps();
      app.ports.pickers.nextFiles = [{ name: 'Khiriya.jpg', bytes: createPicture() }];
      await press('Add a village map');
      await press(/^Choose a photo/);
      await screen.findByText('Point 1: on the shajra');
      return app;
    }

    async function markCenter(app: App, center) {
      await screen.findByTestId('map-view');
      app.ports.map.moveCamera({ center });
      await press('Mark this point');
    }

    it('aligns it by two control points', async () => {
      const app = await openAlignment();
      await markCenter(app, convertPixelToPosition({ x: 0, y: 0 }));
      await markCenter(app, NORTH_WEST);
      await markCenter(app, convertPixelToPosition({ x: 50, y: 0 }));
      await markCenter(app, { lat: NORTH_WEST.lat, lng: 80.9505031 });
      await press('Looks right');
      await press('Save');

      await screen.findByText('Not shifted');
      await expectOverlayCorners(app, SQUARE_CORNERS);
    });

    it('refuses the same ground position twice', async () => {
      const app = await openAlignment();
      await markCenter(app, convertPixelToPosition({ x: 10, y: 10 }));
      await markCenter(app, NORTH_WEST);
      await markCenter(app, convertPixelToPosition({ x: 90, y: 90 }));
      await markCenter(app, NORTH_WEST);

      expect(screen.getByText(/^This place is already marked/)).toBeVisible();
    });

    it('refuses a point outside the picture', async () => {
      const app = await openAlignment();
      await markCenter(app, convertPixelToPosition({ x: 150, y: 50 }));

      expect(screen.getByText(/^The cross is outside the picture/)).toBeVisible();
    });
  });
});

describe('on the Measure screen', () => {
  async function importOutlineFile(name: string, text: string) {
    const app = await renderApp();
    await app.navigate('Measure', {});
    await screen.findByTestId('map-view');
    app.ports.pickers.nextFiles = [{ name, bytes: strToU8(text) }];
    await press('More options');
    await press(/^Import an outline/);
    return app;
  }

  function importKml(body: string) {
    return importOutlineFile('plots.KML', createKml(body));
  }

  it("imports a file's only outline at once", async () => {
    await importOutlineFile(
      'plot.geojson',
      JSON.stringify({ type: 'Polygon', coordinates: [SQUARE_RING] }),
    );

    expect(await screen.findByText('1.0000 hectare')).toBeVisible();
  });

  it('finds a gata in a village file by Devanagari digits', async () => {
    await importKml(Array.from({ length: 60 }, (_, index) => createPlacemark(`${index}`)).join(''));
    await typeInto('Name or gata', '५७');
    await press(/^57/);

    expect(await screen.findByText(/^1\.0000/)).toBeVisible();
  });

  it('gives the reason for refusing an outline with a hole', async () => {
    const hole = '80.9502,26.8502 80.9504,26.8502 80.9504,26.8504';
    await importKml(createPlacemark('214', SQUARE_RING.join(' '), hole));

    expect(await screen.findByText(/it has a hole/)).toBeVisible();
    expect(
      screen.queryByTestId(/^map-marker/, { includeHiddenElements: true }),
    ).not.toBeOnTheScreen();
  });

  it('says so when a file has no outline', async () => {
    await importKml('');

    expect(await screen.findByText('This file has no plot outline or line.')).toBeVisible();
  });

  it('sends the outline as GeoJSON', async () => {
    const { shareSheet } = (await importKml(createPlacemark('214'))).ports;
    await screen.findByText(/^1\.0000/);
    await press('More options');
    await press('Send as GeoJSON');

    await waitFor(() => expect(shareSheet.sentFiles).toHaveLength(1));
    const { features } = JSON.parse(strFromU8(shareSheet.sentFiles[0].bytes));
    expect(features[0].geometry.coordinates).toEqual([SQUARE_RING]);
  });

  it('swaps imagery for the grid from the layers sheet', async () => {
    const app = await openOfflineMaps({ hasServer: true });
    await app.navigate('Measure', {});
    await press('Map layers');
    await press(/^Satellite imagery/);
    await press('Close');

    await screen.findByText('1 square = 20 m');
    expect(findSource(app, 'tileServer')).toBeUndefined();
  });
});
