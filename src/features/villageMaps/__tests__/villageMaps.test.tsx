import { act, screen, waitFor } from '@testing-library/react-native';
import { fromByteArray } from 'base64-js';

import { recordUse } from '@/modules/entitlements/dailyUsage';
import { rememberCodedVillage } from '@/modules/villages';
import { createWorkFile } from '@/modules/workFiles';
import { requestScript } from '@contracts/portalScripts/request';
import {
  BLANK_VILLAGE,
  requestReplica,
  SMALL_VILLAGE,
  UNDIGITISED_VILLAGE,
} from '@test/fixtures/bhuNaksha';
import { renderApp } from '@test/harness/renderApp';
import { press, typeInto } from '@test/harness/userActions';

async function renderWithVillage(village = SMALL_VILLAGE) {
  const app = await renderApp();
  app.ports.portalWeb.respond(requestScript, async request => ({
    status: 200,
    bodyBase64: fromByteArray(await requestReplica(request)),
  }));
  await act(() => rememberCodedVillage(app.services, village));
  return app;
}

async function startDownload(village = SMALL_VILLAGE) {
  const app = await renderWithVillage(village);
  await app.navigate('VillageMaps');
  await press('Download the map');
  return app;
}

async function openDownloadedMap() {
  const app = await startDownload();
  await screen.findByTestId('map-view');
  return app;
}

test('a downloaded map is drawn in Measure with no connection', async () => {
  const app = await openDownloadedMap();
  await act(async () => app.ports.network.setOnline(false));
  await press('Measure on this map');
  await waitFor(() => {
    const { sources } = app.ports.map.getStyle();
    expect(sources.filter(({ data }) => data.type === 'image')).toHaveLength(2);
  });
});

test('an undigitised village is explained', async () => {
  await startDownload(UNDIGITISED_VILLAGE);
  expect(await screen.findByText(/has no map of this village yet/)).toBeOnTheScreen();
});

test('a blank picture is explained', async () => {
  await startDownload(BLANK_VILLAGE);
  expect(await screen.findByText(/sent a blank picture/)).toBeOnTheScreen();
});

test('cancelling a stalled download offers the download again', async () => {
  const app = await renderWithVillage();
  app.ports.portalWeb.respond(requestScript, () => new Promise(() => {}));
  await app.navigate('VillageMaps');
  await press('Download the map');
  await press('Cancel');
  expect(await screen.findByText('Download the map')).toBeOnTheScreen();
});

test('a found gata is labelled on the map', async () => {
  await openDownloadedMap();
  await typeInto('Gata number', '४२');
  await press('Find');
  expect(await screen.findByTestId('map-marker-gata')).toHaveTextContent('Gata 42');
});

test('a KMZ export counts as one daily use', async () => {
  const app = await openDownloadedMap();
  await press('Export KMZ');
  await press('Send KMZ');
  await waitFor(() =>
    expect(app.ports.shareSheet.sentFiles).toMatchObject([{ name: 'सलेमपुर.kmz' }]),
  );
  await press('Export KMZ');
  expect(await screen.findByText(/^4 /)).toBeOnTheScreen();
});

test('no KMZ is sent once the daily uses are spent', async () => {
  const app = await openDownloadedMap();
  for (let count = 0; count < 5; count++) await recordUse(app.ports, 'exportKmz');
  await press('Export KMZ');
  await press('Send KMZ');
  await screen.findAllByText(/break/i);
  expect(app.ports.shareSheet.sentFiles).toEqual([]);
});

test('a work file fetches its missing map, and then lists it as on the phone', async () => {
  const app = await renderWithVillage();
  const { id: workFileId } = await act(() =>
    createWorkFile(app.services, { title: 'वरासत', village: SMALL_VILLAGE.name }),
  );
  await app.navigate('WorkFile', { workFileId });
  await press('More options');
  await press('Before a visit');
  await press(/^Village map/);
  await press('Download the map');
  await screen.findByTestId('map-view');
  await app.navigate('WorkFileDetails', { workFileId });
  expect(await screen.findByText(/^On this phone, from/)).toBeOnTheScreen();
});
