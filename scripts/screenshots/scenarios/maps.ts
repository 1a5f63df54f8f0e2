import { strToU8 } from 'fflate';

import { createKml, createPlacemark, SQUARE_RING } from '@test/fixtures/geoFiles';

import { captureMap, pickFile, setOnline, suspendNextJob, waitForMap } from '../fieldActions';
import type { Scenario, ScenarioSession } from '../scenario';

async function dragMap(session: ScenarioSession, x: number, y: number) {
  const { page } = session;
  await waitForMap(session);
  await page.mouse.move(160, 300);
  await page.mouse.down();
  await page.mouse.move(160 + x, 300 + y, { steps: 4 });
  // A pause before the release prevents a fling.
  await page.waitForTimeout(300);
  await page.mouse.up();
}

/** A sheet of numbered plots, standing in for a photographed village map. */
async function drawVillageMap({ page }: ScenarioSession): Promise<Uint8Array> {
  const dataUrl = await page.evaluate(() => {
    const canvas = Object.assign(document.createElement('canvas'), { width: 900, height: 900 });
    const context = canvas.getContext('2d') as CanvasRenderingContext2D;
    context.fillStyle = '#F6EFD9';
    context.fillRect(0, 0, 900, 900);
    Object.assign(context, { fillStyle: '#222222', font: '36px serif', lineWidth: 4 });
    for (let index = 0; index < 25; index++) {
      const row = Math.floor(index / 5);
      const [x, y] = [30 + (index % 5) * 160 + (row % 2) * 40, 50 + row * 160];
      context.strokeRect(x, y, 160, 160);
      context.fillText(String(201 + index), x + 50, y + 92);
    }
    return canvas.toDataURL();
  });
  return Buffer.from(dataUrl.split(',')[1] ?? '', 'base64');
}

export const scenarios: Scenario[] = [
  {
    name: 'imagery',
    run: async session => {
      const { t, page, navigate, press, capture, waitForText } = session;
      await navigate('OfflineMaps');
      await waitForText(t('maps:offline.noPacks'));
      await capture('offline-maps.empty');
      await press(t('maps:offline.addImagery'));
      await capture('offline-maps.add-imagery');
      await pickFile(session, t('maps:offline.pickFile'), 'plots.mbtiles', strToU8('text'));
      await waitForText(t('maps:offline.importFailed'));
      await capture('offline-maps.error');
      await press(t('close'));
      await suspendNextJob(session, 'read-ground-overlays');
      await press(t('maps:offline.addOverlay'));
      await pickFile(session, t('maps:offline.pickFile'), 'village.kml', strToU8(createKml('')));
      await page.getByRole('progressbar', { name: t('maps:offline.importing') }).waitFor();
      await capture('offline-maps.importing');
      await press(t('cancel'));

      await navigate('TileServer');
      await press(t('save'));
      await capture('tile-server.invalid');
      await press(t('back'));

      await navigate('AreaDownload');
      await captureMap(session, 'area-download.estimate');
      await setOnline(session, false);
      await capture('area-download.offline');
      await setOnline(session, true);
      await page.evaluate(() => {
        const { tileSource } = window.sihadda.ports;
        const { fetchTile } = tileSource;
        let requestCount = 0;
        tileSource.fetchTile = (url, signal) =>
          ++requestCount === 8 ? Promise.reject(new Error('reset')) : fetchTile(url, signal);
      });
      await press(t('maps:download.start'));
      await press(t('save'));
      await waitForText(t('maps:download.resume'));
      await capture('area-download.stopped');
      await press(t('maps:download.resume'));
      await waitForText(t('maps:pack.worksOffline'));
      await captureMap(session, 'tile-pack.downloaded');
    },
  },
  {
    name: 'overlay',
    run: async session => {
      const { t, navigate, press, capture, waitForText } = session;
      await navigate('OfflineMaps');
      await press(t('maps:offline.addOverlay'));
      const picture = await drawVillageMap(session);
      await pickFile(session, t('maps:offline.pickPhoto'), 'खिरिया शजरा.png', picture);
      await dragMap(session, 70, 0);
      await captureMap(session, 'overlay-alignment.picture');
      await press(t('maps:alignment.mark'));
      await waitForMap(session);
      await press(t('maps:alignment.mark'));
      await dragMap(session, -130, 0);
      await press(t('maps:alignment.mark'));
      await dragMap(session, -140, 22);
      await captureMap(session, 'overlay-alignment.map');
      await press(t('maps:alignment.mark'));
      await captureMap(session, 'overlay-alignment.review');
      await press(t('maps:alignment.accept'));
      await press(t('save'));
      await press(t('maps:overlay.move.east'));
      await captureMap(session, 'map-overlay.shifted');
      await press(t('done'));
      await waitForText(t('maps:offline.shown'));
      await capture('offline-maps.list');
      await navigate('Measure', {});
      await press(t('measure:actions.layers'));
      await captureMap(session, 'map-layers.overlay');
    },
  },
  {
    name: 'outlines',
    run: async session => {
      const { t, navigate, press, capture, waitForText } = session;
      const ring = SQUARE_RING.join(' ');
      const plots = Array.from({ length: 60 }, (_, index) =>
        createPlacemark(`${201 + index}`, ring, index === 2 ? ring : ''),
      );
      await navigate('Measure', {});
      await press(t('more'));
      await pickFile(session, t('measure:menu.import'), 'empty.kml', strToU8(createKml('')));
      await waitForText(t('maps:outlines.failed'));
      await capture('outline-import.error');
      const village = strToU8(createKml(plots.join('')));
      await suspendNextJob(session, 'read-outlines');
      await pickFile(session, t('maps:outlines.pickAnother'), 'village.kml', village);
      await waitForText(t('maps:outlines.reading'));
      await capture('outline-import.reading');
      await press(t('cancel'));
      await press(t('more'));
      await pickFile(session, t('measure:menu.import'), 'village.kml', village);
      await waitForText(t('maps:outlines.choosing'));
      await capture('outline-import.choice');
      await press('202');
      await captureMap(session, 'outline-import.done');
    },
  },
  {
    name: 'grid',
    run: async session => {
      await session.page.evaluate(() => {
        window.sihadda.ports.tileSource.defaultServer = null;
      });
      await session.navigate('Measure', {});
      await captureMap(session, 'map.grid');
    },
  },
];
