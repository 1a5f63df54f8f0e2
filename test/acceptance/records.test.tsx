import { act, screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { applications } from '@/database/schema/applications';
import { portalPdfs } from '@/database/schema/portals';
import { reminders } from '@/database/schema/reminders';
import { searchRecords } from '@/features/search/services/searchRecords';
import { createApplication } from '@/modules/applications';
import { listItems } from '@/modules/items';
import { createReminder } from '@/modules/reminders';
import { listCodedVillages, listVillageNames, rememberCodedVillage } from '@/modules/villages';
import { createWorkFile } from '@/modules/workFiles';
import { captureScript, pageLayoutScript } from '@contracts/portalScripts/browser';
import { bhulekhScript, fillFormScript, readCellScript } from '@contracts/portalScripts/lookups';
import { requestScript } from '@contracts/portalScripts/request';
import { createReplicaPdf } from '@dev/portalReplicas/base/createPdfResponse';
import { REPLICA_PLACES } from '@dev/portalReplicas/base/places';

import { SQUARE } from '../fixtures/plots';
import { addCleanup } from '../harness/createTestServices';
import { openMeasure, placeCorners } from '../harness/measureActions';
import { renderApp } from '../harness/renderApp';
import { press, typeInto } from '../harness/userActions';

type App = Awaited<ReturnType<typeof renderApp>>;

const NOW = new Date(2027, 0, 14, 10, 42);
const POSITION = { lat: 26.850214, lng: 80.949871, accuracyM: 4 };
const VILLAGE = {
  name: 'रामपुर',
  districtCode: '141',
  tehsilCode: '00743',
  tehsilName: 'सदर',
  villageCode: '120241',
};
const KHATAUNI_PARAMS = { kind: 'khatauni', village: VILLAGE, number: '16/1' };
const RESULT_NOTE = /Check the details on the portal's page/;
const CASE_NUMBER = 'T202611270101234';

async function launch(prepare?: (services) => unknown) {
  const app = await renderApp({ now: NOW, prepare });
  app.ports.portalWeb.respond(bhulekhScript, () => 'resultShown');
  app.ports.portalWeb.respond(fillFormScript, () => 'resultShown');
  return app;
}

function listInputs({ ports }: App, script: { name: string }) {
  return ports.portalWeb.calls.filter(call => call.name === script.name).map(call => call.input);
}

async function openKhatauni(app: App, params = {}) {
  await app.navigate('LandRecord', { ...KHATAUNI_PARAMS, ...params });
  await screen.findByText(RESULT_NOTE);
}

async function saveRecord({ services }: App) {
  await press('Save');
  await screen.findByText('Record saved', undefined, { timeout: 50_000 });
  return (await listItems(services.database, { kinds: ['portalPdf'] }))[0]!;
}

function postPageEvents({ ports }: App, ...events: object[]) {
  return act(async () =>
    events.forEach(value => ports.portalWeb.postMessage({ type: 'pageEvent', value })),
  );
}

describe('offline', () => {
  it('acceptance 10: a Khatauni search shows No connection, and measuring and the camera work', async () => {
    const app = await launch(({ ports }) => ports.network.setOnline(false));

    await press('Khatauni');
    expect(await screen.findByText('No connection')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Search the portal' })).toBeDisabled();

    await openMeasure(app);
    placeCorners(app, SQUARE);
    expect(screen.getByText('1.0000 hectare')).toBeOnTheScreen();

    const timer = setInterval(() => app.ports.location.emitFix(POSITION), 500);
    addCleanup(() => clearInterval(timer));
    await app.navigate('GpsCamera');
    await waitFor(() => expect(app.ports.location.isWatched()).toBe(true));
    act(() => app.ports.location.emitFix(POSITION));
    await press('Take photo');
    await waitFor(async () =>
      expect(await listItems(app.services.database, { kinds: ['photo'] })).toHaveLength(1),
    );
  });

  it('does not run a lookup when the connection returns', async () => {
    const app = await launch(({ ports }) => ports.network.setOnline(false));
    await app.navigate('LandRecord', KHATAUNI_PARAMS);
    await screen.findByText('No connection');

    act(() => app.ports.network.setOnline(true));

    await screen.findByText(/Continue on the page/);
    expect(listInputs(app, bhulekhScript)).toEqual([]);
  });
});

describe('saving', () => {
  it('acceptance 11: a saved portal result has the portal name and fetch time in its footer', async () => {
    const app = await launch();
    const workFile = await createWorkFile(app.services, { title: 'Demarcation' });
    const text = 'उद्धरण खतौनी';
    app.ports.portalWeb.respond(captureScript, () => ({
      html: `<p>${text}</p>`,
      text,
      minWidthPx: 90,
    }));
    app.ports.clock.set(NOW);
    await openKhatauni(app, { workFileId: workFile.id });

    await press('Save as PDF');
    const item = await saveRecord(app);

    const { pageTexts } = await app.ports.documentWorker.run('extract-text', { path: item.path });
    expect(pageTexts).toEqual([expect.stringContaining('UP Bhulekh · Fetched 14/01/2027 10:42')]);
    expect(await app.services.database.select().from(portalPdfs)).toMatchObject([
      { itemId: item.id, sourcePortal: 'bhulekh', villageCode: '120241', isOriginal: false },
    ]);
    expect(await searchRecords(app.services.database, 'उद्धरण', workFile.id)).toHaveLength(1);
  });

  it('keeps a downloaded PDF byte for byte, with its source beside it', async () => {
    const app = await launch();
    const bytes = Buffer.from(await createReplicaPdf('Certified copy'));
    const sourceUrl = 'https://upbhulekh.gov.in/copy.pdf';
    await openKhatauni(app);

    await postPageEvents(
      app,
      { type: 'downloadStart' },
      { type: 'downloadChunk', base64: bytes.subarray(0, 100).toString('base64') },
      { type: 'downloadChunk', base64: bytes.subarray(100).toString('base64') },
      { type: 'downloadEnd', sourceUrl },
    );
    const item = await saveRecord(app);

    expect(Buffer.from(await app.ports.files.read(item.path))).toEqual(bytes);
    expect(await app.services.database.select().from(portalPdfs)).toMatchObject([
      { sourceUrl, isOriginal: true },
    ]);
  });

  it("opens Save as PDF from the page's print button", async () => {
    const app = await launch();
    await openKhatauni(app);

    await postPageEvents(app, { type: 'print' });

    expect(await screen.findByText(/Every page will carry the portal/)).toBeOnTheScreen();
  });
});

describe('land records', () => {
  it('repeats a Khatauni lookup in 2 taps plus the number, and never calls our server', async () => {
    const app = await launch(services => rememberCodedVillage(services, VILLAGE));
    const fetchSpy = jest.spyOn(globalThis, 'fetch');
    addCleanup(() => fetchSpy.mockRestore());

    await press('Khatauni');
    await screen.findByText(/रामपुर · सदर/);
    await typeInto('Gata (khasra) number', '१६/१');
    await press('Search the portal');

    await screen.findByText(RESULT_NOTE);
    expect(listInputs(app, bhulekhScript)).toMatchObject([
      { villageCode: '120241', searchText: '16/1' },
    ]);
    expect(fetchSpy).not.toHaveBeenCalled();
  });

  it('checks the same gata for a dispute in one tap, on the page that is open', async () => {
    const app = await launch();
    await openKhatauni(app);

    await press('Dispute check');

    await screen.findByText(/revenue courts only/);
    expect(listInputs(app, bhulekhScript)[1]).toMatchObject({
      service: 'dispute',
      searchText: '16/1',
    });
    expect(app.ports.portalWeb.loadedUrls).toHaveLength(1);
  });

  it("adds a village from the portal's lists, markup and all, for the other pickers too", async () => {
    const app = await launch();
    const name = `<b>"नया"</b> गाँव');`;
    app.ports.portalWeb.respond(requestScript, ({ form }) => ({
      status: 200,
      bodyBase64: Buffer.from(JSON.stringify(REPLICA_PLACES[form.codes])).toString('base64'),
    }));
    await app.navigate('LandRecord', { kind: 'khatauni' });

    await press('Village');
    await typeInto('Find the district', 'Gautam');
    await press(/Gautam Buddha Nagar/);
    await press(/सदर/);
    await press(/120245/);

    await waitFor(async () => expect(await listVillageNames(app.services)).toEqual([name]));
    expect(await listCodedVillages(app.services)).toEqual([
      { ...VILLAGE, name, villageCode: '120245' },
    ]);
  });

  it('offers the values to copy when the page has changed', async () => {
    const app = await launch();
    app.ports.portalWeb.respond(bhulekhScript, () => 'stopped');
    await app.navigate('LandRecord', KHATAUNI_PARAMS);

    await press('Copy Village code: 120241');

    expect(await app.ports.clipboard.getText()).toBe('120241');
  });

  it('runs the lookup again after a failed load', async () => {
    const app = await launch();
    app.ports.portalWeb.failure = 'server';
    await app.navigate('LandRecord', KHATAUNI_PARAMS);
    await screen.findByText('The portal has a problem');
    app.ports.portalWeb.failure = null;

    await press('Try again');

    expect(await screen.findByText(RESULT_NOTE)).toBeOnTheScreen();
  });
});

describe('navigation', () => {
  const LOOK_ALIKE_URL = 'https://upbhulekh.gov.in.example.test/';

  it('asks before opening a look-alike host, and then opens it outside the app', async () => {
    const app = await launch();
    const openUrl = jest.spyOn(Linking, 'openURL').mockClear().mockResolvedValue(undefined);
    await openKhatauni(app);

    act(() => app.ports.portalWeb.followLink(LOOK_ALIKE_URL));
    await screen.findByText(/is not one of the listed official portals/);
    expect(openUrl).not.toHaveBeenCalled();
    await press('Open');

    await waitFor(() => expect(openUrl).toHaveBeenCalledWith(LOOK_ALIKE_URL));
    expect(app.ports.portalWeb.loadedUrls).not.toContain(LOOK_ALIKE_URL);
  });

  it('covers an unlisted page that loaded without asking', async () => {
    const app = await launch();
    await openKhatauni(app);

    await act(async () => app.ports.portalWeb.load(LOOK_ALIKE_URL));

    expect(screen.getByText('This is not a listed portal')).toBeOnTheScreen();
  });

  it("shows a bank's host during a payment, and injects nothing there", async () => {
    const app = await launch();
    await openKhatauni(app, { kind: 'certified' });
    const callCount = app.ports.portalWeb.calls.length;

    await act(async () => app.ports.portalWeb.followLink('https://bank.example.test/pay'));

    expect(screen.getByText(/You are on bank\.example\.test/)).toBeOnTheScreen();
    expect(app.ports.portalWeb.calls).toHaveLength(callCount);
  });
});

describe('page options', () => {
  async function choosePageOption(label: string) {
    await press('Page options');
    await press(label);
  }

  it.each([
    ['Zoom in', { zoom: 1.25, isDesktop: false }],
    ['Zoom out', { zoom: 0.75, isDesktop: false }],
    ['Desktop layout', { zoom: 1, isDesktop: true }],
  ])('applies "%s" to the page', async (label, expectedLayout) => {
    const app = await launch();
    await openKhatauni(app);

    await choosePageOption(label);

    await waitFor(() => expect(listInputs(app, pageLayoutScript).at(-1)).toEqual(expectedLayout));
  });

  it('opens the displayed page in the browser', async () => {
    const app = await launch();
    const openUrl = jest.spyOn(Linking, 'openURL').mockClear().mockResolvedValue(undefined);
    const pageUrl = 'https://upbhulekh.gov.in/result';
    await openKhatauni(app);
    await act(async () => app.ports.portalWeb.followLink(pageUrl));

    await choosePageOption('Open in browser');

    await waitFor(() => expect(openUrl).toHaveBeenCalledWith(pageUrl));
  });
});

describe('hearings and applications', () => {
  it("adds a hearing on the case's next date", async () => {
    const app = await launch();
    app.ports.portalWeb.respond(readCellScript, () => '05/02/2027');
    await app.navigate('CaseStatus', { court: 'revenueCourts', caseNumber: CASE_NUMBER });

    await press('Add hearing');
    await press('Save');

    await waitFor(async () =>
      expect(await app.services.database.select().from(reminders)).toMatchObject([
        { kind: 'hearing', caseRef: CASE_NUMBER, dueAt: new Date(2027, 1, 5, 10) },
      ]),
    );
  });

  it("opens a hearing's case with its number filled in", async () => {
    const app = await launch();
    const hearing = { kind: 'hearing', title: 'Appeal', dueAt: NOW, caseRef: 'UPGB010012342026' };
    await app.navigate('Reminder', { reminderId: await createReminder(app.services, hearing) });

    await press('See the case on the portal');

    await screen.findByText(RESULT_NOTE);
    expect(listInputs(app, fillFormScript)).toMatchObject([
      { fields: [{ selector: '#cino', value: 'UPGB010012342026' }] },
    ]);
  });

  it("records an application's status from its portal, and the open form shows it", async () => {
    const app = await launch();
    const fields = { number: '271410010012345', portal: 'eDistrict', applicant: 'Applicant' };
    await createApplication(app.services, { ...fields, status: 'submitted' });
    const [{ id }] = await app.services.database.select().from(applications);
    await app.navigate('Application', { applicationId: id });

    await press('Check on the portal');
    await press('Record status');
    await press('Disposed');
    await screen.findByText('Status recorded');
    await press('Back');

    expect(app.ports.portalWeb.loadedUrls).toEqual([expect.stringMatching(/no=271410010012345$/)]);
    expect(await screen.findByText(/14\/01\/2027 10:42/)).toBeOnTheScreen();
  });
});
