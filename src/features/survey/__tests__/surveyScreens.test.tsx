import { screen, waitFor } from '@testing-library/react-native';
import { strFromU8, strToU8 } from 'fflate';

import * as scripts from '@contracts/portalScripts/survey';
import { acceptMacro, createPassJob } from '@dev/survey/SurveyRig';
import { renderApp } from '@test/harness/renderApp';
import { press, typeInto } from '@test/harness/userActions';

import {
  createJob,
  failGata,
  listGatas,
  listJobs,
  listMacros,
  saveMacro,
  updateGata,
} from '../engine';
import * as recordings from '../engine/__tests__/recordings';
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

/** A job with a pass, and an accepted macro that was recorded for another job. */
async function openJobWithMacro(macro, passKind = 'survey', text = 'gata,crop,area\n21,चना,0.1') {
  let jobId;
  const app = await renderApp({
    prepare: async services => {
      jobId = (await createPassJob(services, passKind, parseGataList(text).rows)).id;
      await saveMacro(services, { passKind, landKind: '', macro: acceptMacro(macro) });
    },
  });
  const { portalWeb } = app.ports;
  portalWeb.respond(scripts.surveyReleaseScript, () => null);
  portalWeb.respond(scripts.surveyEntryScript, () => ({ status: 'found', index: 0, path: '/' }));
  portalWeb.respond(scripts.surveyActScript, () => ({ status: 'done', matchCount: 1 }));
  await app.navigate('SurveyJob', { jobId });
  return app;
}

function respondWithTexts({ ports }, shownTexts) {
  ports.portalWeb.respond(scripts.surveyReadScript, () => ({
    status: 'read',
    reading: { shownTexts, codes: [] },
  }));
}

test('the village of another list’s steps is shown, and must be confirmed before Start', async () => {
  await openJobWithMacro(recordings.draftCropMacro([recordings.choose('ग्राम', 'रामपुर')]));
  await press('Open the portal');
  await press('Check village and season');
  expect(await screen.findByText('Choose “रामपुर” in “ग्राम”')).toBeOnTheScreen();
  expect(screen.queryByText('Start')).not.toBeOnTheScreen();
  await press('Yes, use these steps');

  expect(await screen.findByText('Start')).toBeOnTheScreen();
});

test('each pause of a run is explained', async () => {
  const { GRAM, draftCropMacro, showCrops, showGata } = recordings;
  const lines = ['21', '22', '23', '24', '25'].map(no => `${no},चना,0.1`);
  const app = await openJobWithMacro(
    draftCropMacro(),
    'survey',
    ['gata,crop,area', ...lines].join('\n'),
  );
  const respondWithObstacle = kind =>
    app.ports.portalWeb.respond(scripts.surveyReadScript, () => ({
      status: 'obstacle',
      kind,
      text: '',
      heldIndex: null,
    }));
  await press('Open the portal');

  for (const [expectedTitle, respond] of [
    ['The portal asks for a captcha or OTP', () => respondWithObstacle('captcha')],
    ['The portal is not answering', () => respondWithObstacle('unreachable')],
    ['The employee code does not match', () => respondWithTexts(app, showGata('21', 'E7'))],
    [
      'The portal shows a different number of rows',
      () => respondWithTexts(app, showCrops([GRAM, GRAM])),
    ],
    ['Three gatas failed in a row', () => respondWithObstacle('rejected')],
  ]) {
    respond();
    await press(/^(Start|Resume)$/);
    expect(await screen.findByText(expectedTitle)).toBeOnTheScreen();
  }
});

test('a reviewer with three decisions chooses one from a sheet', async () => {
  const { OPEN, choose, draft, lockShowing, showGata, showTexts } = recordings;
  const decision = choose('Decision', 'Approve', { options: ['Approve', 'Reject', 'Reassign'] });
  const lock = lockShowing(showTexts({ 'गाटा संख्या': '12' }));
  const macro = draft([OPEN, decision, lock], [{}], 'reviewer');
  const app = await openJobWithMacro(macro, 'reviewer', '21');
  respondWithTexts(app, showGata('21'));
  await press('Open the portal');
  await press('Start');
  await press('Choose your decision');
  await press('Reassign');

  expect(await screen.findByText('Decision: Reassign')).toBeOnTheScreen();
});

test('a removed step and an ignored column are stored when the steps are accepted', async () => {
  const macro = recordings.draftCropMacro([recordings.click('Help')]);
  const rows = [{ ...recordings.WHEAT, note: 'नहर' }];
  const app = await openJobWithMacro({ ...macro, recordedGata: { ...macro.recordedGata, rows } });
  await app.navigate('SurveyMacro', { passKind: 'survey', landKind: '' });
  await press(/Press “Help”/);
  await press('Remove this step');
  await press('It is only my note: never check it');
  await press('The steps are right');

  await waitFor(async () =>
    expect((await listMacros(app.services.database, 'survey'))[0].macro).toMatchObject({
      steps: macro.steps.slice(1).map(({ id }) => ({ id })),
      ignoredColumns: ['note'],
      isReviewed: true,
    }),
  );
});

test('an added column takes a value for all gatas, which the saved CSV has', async () => {
  const { app } = await openJob('12');
  await press('More options');
  await press('Values for all gatas');
  await press('Add a column');
  await typeInto('Name, as on the portal', 'साधन');
  await press('Save');
  await typeInto('साधन', 'नहर');
  await press('Done');
  await press('More options');
  await press('Summary');
  await press('Save CSV to phone');

  await waitFor(() => expect(app.ports.pickers.savedFiles).toHaveLength(1));
  const [file] = app.ports.pickers.savedFiles;
  expect(strFromU8(await app.ports.files.read(file.path))).toContain('नहर,');
});

test('a list is renamed, and deleted with Undo', async () => {
  const { app } = await openJob('12');
  const readTitles = async () =>
    (await listJobs(app.services.database, 'survey')).map(job => job.title);
  await press('More options');
  await press('Rename');
  await typeInto(/name/i, 'Khiriya');
  await press('Save');
  await press('More options');
  await press('Delete this list');
  await waitFor(async () => expect(await readTitles()).toEqual([]));
  await press('Undo');

  await waitFor(async () => expect(await readTitles()).toEqual(['Khiriya']));
});
