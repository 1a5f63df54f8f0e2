import { screen, waitFor } from '@testing-library/react-native';
import { strFromU8, strToU8 } from 'fflate';

import { renderApp } from '@test/harness/renderApp';
import { press, typeInto } from '@test/harness/userActions';

import { createJob, failGata, listGatas, listJobs, updateGata } from '../engine';
import { addGatas } from '../services/listEdits';
import { parseGataList } from '../services/parseGataList';

async function openJob(text, prepareGatas = (_services, _gatas) => {}) {
  let jobId;
  const app = await renderApp({
    prepare: async services => {
      jobId = (await createJob(services, { passKind: 'survey', title: 'Rampur' })).id;
      await addGatas(services, jobId, parseGataList(text));
      await prepareGatas(services, await listGatas(services.database, jobId));
    },
  });
  await app.navigate('SurveyJob', { jobId });
  return { app, readGatas: () => listGatas(app.services.database, jobId) };
}

test('a CSV file is previewed with its bad row, and stored without a pass or a connection', async () => {
  const { ports, navigate, services } = await renderApp();
  ports.network.setOnline(false);
  ports.pickers.nextFiles.push({ name: 'Rampur.csv', bytes: strToU8('gata\n12\n12-Mar\n45क') });
  await navigate('SurveyImport', { passKind: 'survey', source: 'file' });
  expect(await screen.findByText('Row 3: 12-Mar')).toBeOnTheScreen();
  await press('Add 2 gatas');

  expect(await screen.findByText('A run needs a pass')).toBeOnTheScreen();
  const [job] = await listJobs(services.database, 'survey');
  expect(job.title).toBe('Rampur');
  expect((await listGatas(services.database, job.id)).map(gata => gata.no)).toEqual(['12', '45क']);
});

test('a crop is set for all the gatas that a search finds', async () => {
  const { readGatas } = await openJob('12, 12/2, 13');
  await press('Edit list');
  await typeInto('Find a gata number', '12');
  await press('Select many');
  await press('Select all');
  await press('Set crop');
  await press('सरसों');
  await press('Set for the selected gatas');

  await screen.findByText('Gatas changed: 2.');
  expect((await readGatas()).map(gata => gata.rows[0].crop)).toEqual(['सरसों', 'सरसों', undefined]);
});

test('a typed value is saved without a button, and an invalid one is not', async () => {
  const { readGatas } = await openJob('12');
  await press(/Gata 12/);
  await typeInto('Area', '०.४१२');
  await typeInto('Area', '0.412x');

  expect(screen.getByText('Write the area in hectares, such as 0.4120.')).toBeOnTheScreen();
  await waitFor(async () => expect((await readGatas())[0].rows).toEqual([{ area: '0.412' }]));
});

test('after a kill during a lock, the user says whether the gata is locked', async () => {
  const { readGatas } = await openJob('12', (services, [gata]) =>
    updateGata(services, gata.id, { isLockPending: true }),
  );
  expect(await screen.findByText('Was gata 12 locked?')).toBeOnTheScreen();
  await press('Open the portal');
  await press('It is locked');

  await screen.findByText('The list is done');
  expect(await readGatas()).toMatchObject([{ state: 'locked', isLockPending: false }]);
});

test('the sent CSV has the portal’s message for a failed gata', async () => {
  const { app } = await openJob('12', (services, [gata]) =>
    failGata(services, gata.id, { kind: 'rejected', message: 'रकबा अधिक है' }),
  );
  await press('More options');
  await press('Summary');
  await press(/Send as CSV/);

  await waitFor(() => expect(app.ports.shareSheet.sentFiles).toHaveLength(1));
  const [file] = app.ports.shareSheet.sentFiles;
  expect(strFromU8(await app.ports.files.read(file.path))).toContain('Failed,Portal: रकबा अधिक है');
});
