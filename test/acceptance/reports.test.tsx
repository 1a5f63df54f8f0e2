import { act, screen, waitFor } from '@testing-library/react-native';

import { EMPTY_PLOT } from '@/domain/measurement/plot';
import { composeDocument, savePdfItem } from '@/modules/documents';
import { createFamilyTree } from '@/modules/familyTrees';
import { listItems, readItem, trashItems, updateItem } from '@/modules/items';
import { saveMeasurement } from '@/modules/measurements';
import { savePhoto } from '@/modules/photos';
import { saveProfile } from '@/modules/profile';
import { attachItemsToVisit } from '@/modules/visits';
import { createDemarcationFile, createVisit, VISIT_TIME } from '@test/fixtures/fieldwork';
import { createTexturedPhoto } from '@test/fixtures/photos';
import { SQUARE } from '@test/fixtures/plots';
import { renderApp } from '@test/harness/renderApp';
import { press, typeInto } from '@test/harness/userActions';

type App = Awaited<ReturnType<typeof renderApp>>;

const PDF_TIMEOUT = { timeout: 50_000 };
const PHOTO_BYTES = createTexturedPhoto({ width: 800, height: 600 });

async function launchWithWorkFile() {
  const app = await renderApp({ now: VISIT_TIME, settings: { districtCode: '157' } });
  await saveProfile(app.services, { name: 'सुनीता', post: 'लेखपाल', halka: '12', tehsil: 'सदर' });
  const { id: workFileId } = await createDemarcationFile(app.services);
  return { app, workFileId };
}

async function createPhoto({ services, ports }: App, workFileId: string) {
  await ports.files.write('tmp/photo.jpg', PHOTO_BYTES);
  const meta = { origin: 'camera', lat: 26.850214, lng: 80.949871, accuracyM: 4, takenAt: VISIT_TIME } as const;
  return savePhoto(services, { title: 'मेड़', workFileId, sourcePath: 'tmp/photo.jpg' }, meta);
}

async function openTemplate(app: App, name: RegExp, source: object) {
  await app.navigate('Report', source);
  await press(name);
  await screen.findByText('Make PDF');
}

/** The page texts have no whitespace, which extraction does not preserve. */
async function makePdf(app: App) {
  await press('Make PDF');
  await screen.findByText('Send PDF', {}, PDF_TIMEOUT);
  const item = await readItem(app.services.database, app.navigationRef.getCurrentRoute()!.params.itemId);
  const { pageTexts } = await app.ports.documentWorker.run('extract-text', { path: item.path! });
  const pages = pageTexts.map(text => text.replace(/\s/g, ''));
  return { item, pages, text: pages.join('') };
}

async function pasteFarmers(app: App, list: string) {
  app.ports.clipboard.setText(list);
  await press('Affected farmers: paste or export');
  await press(/^Paste a list/);
  await press('Paste the copied list');
  await press(/^Add \d+ rows?$/);
}

describe('a report from a visit', () => {
  it('acceptance 11: the app report carries the unofficial label', async () => {
    const { app, workFileId } = await launchWithWorkFile();
    await openTemplate(app, /^Spot memo/, { visitId: await createVisit(app.services, {}, workFileId) });

    const { pages } = await makePdf(app);

    expect(pages.filter(page => !page.includes('Thisisnotanofficialdocument'))).toEqual([]);
  });

  it('needs nothing typed again from the visit, the work file or the profile', async () => {
    const { app, workFileId } = await launchWithWorkFile();
    const visitId = await createVisit(app.services, { observations: 'मेड़ टूटी है', east: 'चकरोड' }, workFileId);
    await openTemplate(app, /^Spot memo/, { visitId });
    await press('हिंदी');
    await makePdf(app);

    await press('Copy text');
    await screen.findByText('The report’s text is copied');

    expect((await app.ports.clipboard.getText()).split('\n')).toEqual(
      expect.arrayContaining([
        'तहसील सदर, जनपद लखनऊ',
        'विषय: ग्राम खिरिया के गाटा संख्या 214 का स्थल मेमो।',
        'आवेदक: राम (शिव)',
        'पूरब: चकरोड',
        'स्थलीय स्थिति: मेड़ टूटी है',
        'लेखपाल, हल्का 12, तहसील सदर',
      ]),
    );
  });

  it('prints each photo with its caption and coordinates', async () => {
    const { app, workFileId } = await launchWithWorkFile();
    const visitId = await createVisit(app.services, {}, workFileId);
    const photo = await createPhoto(app, workFileId);
    await updateItem(app.services, photo.id, { caption: 'East ridge' });
    await attachItemsToVisit(app.services, visitId, [photo.id]);
    await openTemplate(app, /^Field visit report/, { visitId });

    expect((await makePdf(app)).text).toContain('Photo1:Eastridge26.850214,80.949871·±4m·14/01/202710:42');
  });

  it('appends an attached PDF as a numbered enclosure', async () => {
    const { app, workFileId } = await launchWithWorkFile();
    const visitId = await createVisit(app.services, {}, workFileId);
    const { path } = await composeDocument(app.ports.documentWorker, { language: 'en', title: 'Khatauni extract', content: [] });
    const enclosure = await savePdfItem(app.services, { path, kind: 'pdf', title: 'Khatauni', workFileId });
    await attachItemsToVisit(app.services, visitId, [enclosure.id]);
    await openTemplate(app, /^Field visit report/, { visitId });

    const { pages } = await makePdf(app);

    expect(pages).toHaveLength(2);
    expect(['Khatauniextract', 'Enclosure1', 'Page2of2'].filter(text => !pages[1]!.includes(text))).toEqual([]);
  });
});

describe('a report from a work file', () => {
  it('takes the lots of a partitioned measurement', async () => {
    const { app, workFileId } = await launchWithWorkFile();
    const holders = [
      { name: 'Ram', share: '3/4' },
      { name: 'Shyam', share: '1/4' },
    ];
    const partition = { holders, direction: { kind: 'perpendicular', sideIndex: 0 } } as const;
    const plot = { ...EMPTY_PLOT, points: SQUARE.map(point => ({ ...point, acc: null })), partition };
    await saveMeasurement(app.services, { title: 'Gata 214', workFileId, plot, bighaM2: 2529.3 });
    await openTemplate(app, /^Partition/, { workFileId });

    expect((await makePdf(app)).text).toContain('1Ram3/40.7500752Shyam1/40.250025');
  });

  it('takes the heirs of a saved family tree', async () => {
    const { app, workFileId } = await launchWithWorkFile();
    const members = [
      { id: 'a', parentId: null, name: 'Shiv', relation: null, shareText: '' },
      { id: 'b', parentId: 'a', name: 'Ram', relation: 'son' as const, shareText: '' },
      { id: 'c', parentId: 'a', name: 'Sita', relation: 'widow' as const, shareText: '' },
    ];
    await createFamilyTree(app.services, { members, areaText: '', areaUnit: 'hectare', bighaM2: 2529.3 }, { title: 'Tree', workFileId });
    await openTemplate(app, /^Succession/, { workFileId });

    expect((await makePdf(app)).text).toMatch(/thelateShiv.*1RamSonofShiv1\/22SitaWidowofShiv1\/2.*Familytree:Tree/);
  });

  it('leaves out a photo that was deleted after it was attached', async () => {
    const { app, workFileId } = await launchWithWorkFile();
    const photo = await createPhoto(app, workFileId);
    await openTemplate(app, /^Field visit report/, { workFileId });
    await act(() => trashItems(app.services, [photo.id]));

    expect((await makePdf(app)).text).not.toContain('Photographs');
  });

  it('replaces its own PDF when it is edited', async () => {
    const { app, workFileId } = await launchWithWorkFile();
    await openTemplate(app, /^Field visit report/, { workFileId });
    const { item } = await makePdf(app);
    await press('Done');

    await app.navigate('ReportForm', { itemId: item.id });
    await typeInto('Conclusion', 'Corrected finding');
    await makePdf(app);

    expect(await listItems(app.services.database, { kinds: ['report'] })).toMatchObject([{ id: item.id }]);
    expect((await readItem(app.services.database, item.id)).ocrText).toContain('Corrected finding');
  });

  it('offers an unfinished report again after the process is killed', async () => {
    const { app, workFileId } = await launchWithWorkFile();
    await openTemplate(app, /^Mutation/, { workFileId });
    await typeInto('Deed number', '4417');
    await screen.findByText('Saved');

    await app.relaunch();
    await app.navigate('Report', { workFileId });
    await press(/^Mutation Report/);

    expect(await screen.findByDisplayValue('4417')).toBeOnTheScreen();
  });
});

describe('size limit', () => {
  async function makePdfWithin(sizeKb: string) {
    const { app, workFileId } = await launchWithWorkFile();
    for (let count = 0; count < 2; count++) await createPhoto(app, workFileId);
    await openTemplate(app, /^Field visit report/, { workFileId });
    await typeInto('At most', sizeKb);
    return makePdf(app);
  }

  it('fits the report into the limit', async () => {
    expect((await makePdfWithin('७०')).item.sizeBytes).toBeLessThanOrEqual(70_000);
  });

  it('names the smallest size when the limit cannot be met', async () => {
    await makePdfWithin('1');

    expect(screen.getByText(/It does not fit in 1 KB\. The smallest size reached is \d+ KB/)).toBeOnTheScreen();
  });
});

describe('repeating rows', () => {
  async function openCropDamage() {
    const app = await renderApp({ now: VISIT_TIME });
    await openTemplate(app, /^Crop damage/, {});
    return app;
  }

  it('exports 60 pasted farmers as CSV with their totals', async () => {
    const app = await openCropDamage();
    const lines = Array.from({ length: 60 }, (_, index) => `कृषक ${index}\tपिता\t00128\t16/1\t1/2\tगेहूँ\t0.4\t0.25`);
    await pasteFarmers(app, lines.join('\n'));

    await press('Affected farmers: paste or export');
    await press(/^Send as CSV/);
    await waitFor(() => expect(app.ports.shareSheet.sentFiles).toHaveLength(1));

    const csv = Buffer.from(await app.ports.files.read(app.ports.shareSheet.sentFiles[0].path)).toString();
    expect(csv.split('\r\n').slice(-2)).toEqual([
      '60,कृषक 59,पिता,"=""00128""","=""16/1""","=""1/2""",Wheat,0.4000,0.2500,,',
      'Total,,,,,,,24.0000,15.0000,,',
    ]);
  });

  it('makes no PDF while a row is invalid', async () => {
    const app = await openCropDamage();
    await pasteFarmers(app, 'राम,,,214,,,0.4,0.5');

    await press('Make PDF');

    expect(await screen.findByText('First correct the entry marked in “Affected farmers”.')).toBeOnTheScreen();
  });

  it('edits the copy, not the original, after Duplicate', async () => {
    const app = await openCropDamage();
    await pasteFarmers(app, 'राम,,,214');
    await press(/Gata no.: 214/);

    await press('Duplicate row');
    await typeInto('Farmer', 'श्याम');
    await press('Done');

    expect(screen.getAllByText(/^(राम|श्याम)$/).map(text => text.props.children)).toEqual(['राम', 'श्याम']);
  });

  it('prints a photo taken for a row under the farmer’s name', async () => {
    const app = await openCropDamage();
    await pasteFarmers(app, 'Ram,,,214');
    await press(/Gata no.: 214/);
    await press('Take photo');
    await waitFor(() => expect(app.navigationRef.getCurrentRoute()?.name).toBe('GpsCamera'));
    await act(() => createPhoto(app, null));
    await act(async () => app.navigationRef.goBack());
    await screen.findByLabelText('Remove मेड़');
    await press('Done');

    expect((await makePdf(app)).text).toContain('Photo1:Ram');
  });
});
