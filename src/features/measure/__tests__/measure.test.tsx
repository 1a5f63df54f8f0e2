import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { strFromU8, strToU8 } from 'fflate';

import { getGuidance } from '@/domain/geometry/guidance';
import { createPlacedCorner } from '@/domain/measurement/editPlot';
import { EMPTY_PLOT } from '@/domain/measurement/plot';
import { readDraft, saveDraft } from '@/modules/drafts';
import { createFamilyTree } from '@/modules/familyTrees';
import { createItem, listItems } from '@/modules/items';
import { getMeasurement } from '@/modules/measurements';
import type { Services } from '@/modules/services';
import { saveBighaM2 } from '@/modules/units';
import { listVisitAttachments } from '@/modules/visits';
import { createWorkFile } from '@/modules/workFiles';
import type { SimulatedPosition } from '@dev/standIns/simulatedLocation';
import {
  CORNER_A,
  CORNER_B,
  CORNER_C,
  CORNER_D,
  createWavyOutline,
  getPosition,
  L_SHAPE,
  SQUARE,
} from '@test/fixtures/plots';
import { type App, openMeasure, placeCorners, saveSquare } from '@test/harness/measureActions';
import { renderApp } from '@test/harness/renderApp';
import { changeAppState, press, typeInto } from '@test/harness/userActions';

import { draftSchema } from '../services/measureDraft';
import { loadPartitionStart } from '../services/partitionDraft';

/** Spares a Chromium launch for each test: the composer is warmed up as soon as a plot is valid. */
function suspendDocumentJobs({ ports }) {
  ports.documentWorker.run = jest.fn(
    (_name, _input, options) =>
      new Promise((_resolve, reject) => options?.signal?.addEventListener('abort', reject)),
  );
}

function launchApp(prepare: (services: Services) => unknown = () => {}) {
  return renderApp({
    prepare: services => {
      suspendDocumentJobs(services);
      return prepare(services);
    },
  });
}

async function startMeasuring(positions = SQUARE) {
  const app = await launchApp();
  await openMeasure(app);
  placeCorners(app, positions);
  return app;
}

async function startWalking() {
  const app = await startMeasuring([]);
  await press('Walk');
  await waitFor(() => expect(app.ports.location.isWatched()).toBe(true));
  return app;
}

function emitFixes(app: App, fixes: SimulatedPosition[]) {
  for (const fix of fixes) act(() => app.ports.location.emitFix(fix));
}

/** Synchronous, so that the fix cannot expire between the steps on a slow machine. */
function pressRecord() {
  fireEvent.press(screen.getByText('Record corner'));
}

function recordCorner(app: App, fix: SimulatedPosition) {
  emitFixes(app, [fix]);
  pressRecord();
  emitFixes(app, Array(5).fill(fix));
}

function readDraftCorners({ services }: App, cornerCount: number) {
  return waitFor(async () => {
    const { plot } = (await readDraft(services, 'measurement', draftSchema))!;
    expect(plot.points).toHaveLength(cornerCount);
    return plot.points;
  });
}

async function chooseFromMenu(name: string | RegExp) {
  await press('More options');
  await press(name);
}

async function saveNewMeasurement() {
  await press('Save');
  await screen.findByLabelText('Name');
  await press('Save');
  await screen.findByLabelText('Edit the corners');
}

function getButton(name: string) {
  return screen.getByRole('button', { name });
}

describe('placing corners', () => {
  it('shows a crossing in place of the area, and disables Save and Send PDF', async () => {
    await startMeasuring([CORNER_A, CORNER_C, CORNER_B, CORNER_D]);
    expect(screen.getByText(/Side 1–2 crosses side 3–4/)).toBeOnTheScreen();
    expect(screen.queryByText(/hectare/)).not.toBeOnTheScreen();
    expect(getButton('Save')).toBeDisabled();
    expect(getButton('Send PDF')).toBeDisabled();
  });

  it('refuses corners on one line as having no area', async () => {
    await startMeasuring([CORNER_A, getPosition({ x: 50, y: 0 }), CORNER_B]);
    expect(screen.getByText('No area')).toBeOnTheScreen();
    expect(getButton('Save')).toBeDisabled();
  });

  it('labels every side on the map', async () => {
    await startMeasuring();
    expect(screen.getAllByText('100.0 m')).toHaveLength(4);
  });

  it('adds a corner at the crosshair', async () => {
    const app = await startMeasuring([]);
    await chooseFromMenu('Type a coordinate');
    await typeInto('Latitude, longitude', '२६.८६, ८०.९६');
    await press('Go there');
    await press('Add at the crosshair');
    expect(await readDraftCorners(app, 1)).toEqual([
      { lat: expect.closeTo(26.86, 7), lng: expect.closeTo(80.96, 7), acc: null },
    ]);
  });

  it('measures a length without closing it', async () => {
    await startMeasuring();
    await chooseFromMenu('Measure a length instead');
    expect(screen.getByText('300.0 m')).toBeOnTheScreen();
  });

  it('recomputes the area after a drag', async () => {
    const app = await startMeasuring();
    app.ports.map.dragMarker('corner-3', getPosition({ x: 100, y: 50 }));
    expect(screen.getByText('0.7500 hectare')).toBeOnTheScreen();
  });

  it('inserts a corner in the middle of the next side', async () => {
    const app = await startMeasuring();
    app.ports.map.pressMarker('corner-1');
    await press('Insert');
    expect((await readDraftCorners(app, 5))[1]).toMatchObject({
      lng: expect.closeTo(80.9505031, 7),
    });
  });

  it('deletes a corner, and restores it with Undo', async () => {
    const app = await startMeasuring();
    app.ports.map.pressMarker('corner-2');
    await press('Delete');
    expect(screen.getByText('0.5000 hectare')).toBeOnTheScreen();
    await press('Undo');
    expect(screen.getByText('1.0000 hectare')).toBeOnTheScreen();
  });

  it('mounts at most 40 markers for 500 corners', async () => {
    const plot = { ...EMPTY_PLOT, points: createWavyOutline(500).map(createPlacedCorner) };
    const app = await launchApp(services =>
      saveDraft(services, 'measurement', { plot, workFileId: null }),
    );
    await openMeasure(app);
    expect((await screen.findAllByTestId(/map-marker-corner/)).length).toBeLessThanOrEqual(40);
  });

  it('compares the area with a recorded area typed in Devanagari digits', async () => {
    await startMeasuring();
    await chooseFromMenu('Gata, recorded area and unit');
    await typeInto('Khatauni area', '१.५');
    await press('Done');
    expect(await screen.findByText('Khatauni 1.5000 ha · 5,000 m² less (33.3%)')).toBeOnTheScreen();
  });
});

describe('walking', () => {
  it('never records a fix dated five minutes ago', async () => {
    const app = await startWalking();
    const timestampMs = app.ports.clock.now().getTime() - 5 * 60_000;
    act(() => app.ports.location.emitFix({ ...CORNER_A, timestampMs }));
    expect(screen.getByText('Searching for GPS…')).toBeOnTheScreen();
    expect(getButton('Record corner')).toBeDisabled();
  });

  it('records a corner within 1 m when one fix of ten is 80 m away', async () => {
    const app = await startWalking();
    emitFixes(app, Array(5).fill(CORNER_A));
    pressRecord();
    emitFixes(app, [CORNER_A, getPosition({ x: 80, y: 0 }), CORNER_A, CORNER_A, CORNER_A]);
    const [corner] = await readDraftCorners(app, 1);
    expect(getGuidance(CORNER_A, corner!).distanceM).toBeLessThan(1);
  });

  it('gives a walked area a ± estimate', async () => {
    const app = await startWalking();
    for (const corner of SQUARE) recordCorner(app, { ...corner, accuracyM: 3 });
    expect(screen.getByText(/^10,000 m² \(±280\)/)).toBeOnTheScreen();
  });

  it('warns on screen and by vibration of an accuracy above 10 m', async () => {
    const app = await startWalking();
    recordCorner(app, { ...CORNER_A, accuracyM: 14 });
    expect(screen.getByText('Corner 1: GPS error above 10 m')).toBeOnTheScreen();
    expect(app.ports.haptics.triggered).toEqual(['tick', 'warning']);
  });

  it('flags a corner from a mock location', async () => {
    const app = await startWalking();
    recordCorner(app, { ...CORNER_A, isMocked: true });
    expect(screen.getByText('A corner was recorded with a mock location')).toBeOnTheScreen();
  });

  it('abandons a recording when GPS fails', async () => {
    const app = await startWalking();
    emitFixes(app, [CORNER_A]);
    pressRecord();
    act(() => app.ports.location.emitFailure('servicesDisabled'));
    expect(screen.getByText(/the corner was not recorded/)).toBeOnTheScreen();
  });

  it('keeps the screen awake only in Walk mode', async () => {
    const app = await startWalking();
    expect(app.ports.wakeLock.holderCount).toBe(1);
    await press('On map');
    expect(app.ports.wakeLock.holderCount).toBe(0);
  });

  it('does not ask again when Android reports a refused permission as requestable', async () => {
    const app = await startMeasuring([]);
    const request = jest.spyOn(app.ports.permissions, 'request').mockResolvedValue('denied');
    await press('Walk');
    await screen.findByText('Walk needs the location permission.');
    await changeAppState('background');
    await changeAppState('active');
    await act(() => new Promise(resolve => setTimeout(resolve, 50)));
    expect(request).toHaveBeenCalledTimes(1);
  });

  it.each([
    ['denied', 'Walk needs the location permission.'],
    ['approximate', /Walk needs precise location/],
  ])('disables Walk with the reason when location is %s', async (status, reason) => {
    const app = await launchApp(({ ports }) => (ports.permissions.statuses.location = status));
    await openMeasure(app);
    expect(await screen.findByText(reason)).toBeOnTheScreen();
    expect(screen.getByRole('radio', { name: 'Walk' })).toBeDisabled();
  });
});

describe('drafts and saving', () => {
  it('restores the corners, mode and target after a process kill', async () => {
    const app = await startWalking();
    await press('Set corners');
    await press('5 corners');
    for (const corner of SQUARE.slice(0, 3)) recordCorner(app, corner);
    await readDraftCorners(app, 3);

    await app.relaunch();
    await press(/Continue measuring/);

    expect(await screen.findByText('0.5000 hectare')).toBeOnTheScreen();
    expect(screen.getByText('2 corners left')).toBeOnTheScreen();
    expect(screen.getByRole('radio', { name: 'Walk' })).toBeChecked();
  });

  it('saves a draft whose visit no longer exists', async () => {
    const plot = { ...EMPTY_PLOT, points: SQUARE.map(createPlacedCorner) };
    const app = await launchApp(services =>
      saveDraft(services, 'measurement', { plot, workFileId: null, visitId: 'purged' }),
    );
    await openMeasure(app);
    await saveNewMeasurement();
    expect(await listItems(app.services.database, {})).toHaveLength(1);
  });

  it('saves into the work file with its only gata, and removes the draft', async () => {
    const app = await launchApp();
    const gatas = [{ khata: '1', gata: '214', areaM2: 9_900, holder: 'खातेदार क' }];
    const workFile = await createWorkFile(app.services, { title: 'पैमाइश', gatas });
    await openMeasure(app, { workFileId: workFile.id });
    placeCorners(app, SQUARE);
    await saveNewMeasurement();

    const [item] = await listItems(app.services.database, { workFileId: workFile.id });
    expect(await getMeasurement(app.services.database, item!.id)).toMatchObject({
      title: 'Gata 214',
      areaM2: expect.closeTo(10_000, 0),
      plot: { gataNumber: '214', holderName: 'खातेदार क', recordedAreaM2: 9_900 },
    });
    expect(await readDraft(app.services, 'measurement', draftSchema)).toBeNull();
  });

  it('reopens a saved measurement and updates it in place', async () => {
    const app = await launchApp();
    await app.navigate('Measurement', { itemId: await saveSquare(app.services) });
    await press('Edit the corners');
    await screen.findByTestId('map-marker-corner-3');
    app.ports.map.dragMarker('corner-3', getPosition({ x: 100, y: 50 }));
    await press('Save');
    await screen.findByRole('button', { name: 'Edit the corners' });
    expect(await screen.findByText('0.7500 hectare')).toBeOnTheScreen();
    expect(await listItems(app.services.database, {})).toHaveLength(1);
  });

  it('keeps the bigha value with which a measurement was saved', async () => {
    const app = await launchApp();
    const itemId = await saveSquare(app.services);
    await saveBighaM2(app.services, null, 843.1);
    await app.navigate('Measurement', { itemId });
    expect(await screen.findByText('3 bigha 19 biswa 1 biswansi')).toBeOnTheScreen();
  });

  it('snaps to a corner of another measurement in the work file', async () => {
    const app = await launchApp();
    const workFile = await createWorkFile(app.services, { title: 'पैमाइश' });
    await saveSquare(app.services, {}, workFile.id);
    await openMeasure(app, { workFileId: workFile.id });
    await waitFor(() => expect(JSON.stringify(app.ports.map.getStyle())).toContain('80.9510062'));
    placeCorners(app, [getPosition({ x: 101, y: 1 })]);
    expect(await readDraftCorners(app, 1)).toEqual([{ ...CORNER_B, acc: null }]);
  });

  it('returns to the plot without an error when the PDF is cancelled', async () => {
    await startMeasuring();
    await press('Send PDF');
    await press('Cancel');
    expect(await screen.findByRole('button', { name: 'Send PDF' })).toBeEnabled();
    expect(screen.queryByText(/Something went wrong/)).not.toBeOnTheScreen();
  });

  it('keeps the corners when the reading of a file is cancelled', async () => {
    const app = await startMeasuring();
    app.ports.pickers.nextFiles = [{ name: 'village.kml', bytes: strToU8('<kml/>') }];
    await chooseFromMenu(/Import an outline/);
    await screen.findByRole('progressbar', { name: 'Reading the file…' });
    await press('Cancel');
    await waitFor(async () => expect(await app.ports.files.list('tmp')).toEqual([]));
    expect(screen.getByText('1.0000 hectare')).toBeOnTheScreen();
  });

  describe('a draft that was started from a field visit', () => {
    async function resumeVisitDraft() {
      const app = await launchApp(async services => {
        await createItem(services, { id: 'visit', kind: 'visit', title: 'मौका', workFileId: null });
      });
      await openMeasure(app, { visitId: 'visit' });
      placeCorners(app, SQUARE);
      await readDraftCorners(app, 4);
      await app.relaunch();
      await press(/Continue measuring/);
      await screen.findByText('Continuing the measurement of your field visit');
      return app;
    }

    it('is attached to that visit after a process kill', async () => {
      const app = await resumeVisitDraft();
      await saveNewMeasurement();
      expect(await listVisitAttachments(app.services.database, 'visit')).toHaveLength(1);
    });

    it('leaves the visit when the user starts a new measurement', async () => {
      const app = await resumeVisitDraft();
      await press('Start new');
      placeCorners(app, [CORNER_A]);
      await readDraftCorners(app, 1);
      expect(await readDraft(app.services, 'measurement', draftSchema)).not.toHaveProperty(
        'visitId',
      );
    });
  });
});

describe('partition', () => {
  const partition = {
    holders: [
      { name: 'क', share: '1/4' },
      { name: 'ख', share: '3/4' },
    ],
    direction: { kind: 'perpendicular', sideIndex: 0 },
  } as const;

  async function openSaved(routeName: string, plotFields = {}, params = {}) {
    const app = await launchApp();
    const itemId = await saveSquare(app.services, plotFields);
    await app.navigate(routeName, { itemId, ...params });
    return Object.assign(app, { itemId });
  }

  it('shows what is left over, and refuses to save it', async () => {
    await openSaved('Partition');
    await typeInto('Share of lot 2', '25%');
    expect(screen.getByText('1/4 is left over (0.2500 ha)')).toBeOnTheScreen();
    expect(getButton('Save the partition')).toBeDisabled();
  });

  it('keeps equal shares equal when a co-holder is added', async () => {
    await openSaved('Partition');
    await press('Add a co-holder');
    expect(screen.getAllByDisplayValue('1/3')).toHaveLength(3);
  });

  it('saves reordered lots and moves their new corners', async () => {
    await openSaved('Measurement', { partition });
    await press('Partition');
    await press('Move lot 1 down');
    await press('Save the partition');
    expect(await screen.findByText('25.00 m from corner 2, towards 1')).toBeOnTheScreen();
  });

  it('takes the co-holders from a saved family tree', async () => {
    const app = await openSaved('Partition');
    const members = ['क', 'ख', 'ग'].map(name => ({
      id: name,
      parentId: null,
      name,
      relation: null,
      shareText: '',
    }));
    const tree = { members, areaText: '', areaUnit: 'hectare', bighaM2: 2_529.3 } as const;
    await createFamilyTree(app.services, tree, { title: 'वंशवृक्ष', workFileId: null });
    await press('Take from the ansh calculator');
    await press(/वंशवृक्ष/);
    expect(await screen.findAllByDisplayValue('1/3')).toHaveLength(3);
  });

  it('offers an unsaved partition after a process kill', async () => {
    const app = await openSaved('Partition');
    await typeInto('Name for lot 1', 'क');
    await waitFor(async () =>
      expect((await loadPartitionStart(app.services, app.itemId)).draft).not.toBeNull(),
    );
    await app.relaunch();
    await app.navigate('Measurement', { itemId: app.itemId });
    await press('Continue the partition');
    expect(await screen.findByDisplayValue('क')).toBeOnTheScreen();
  });

  it('says that a changed partition is kept when the screen is left', async () => {
    await openSaved('Partition');
    await typeInto('Name for lot 1', 'क');
    await press('Back');
    expect(await screen.findByText(/^The partition is not saved yet/)).toBeOnTheScreen();
  });

  it('returns to the saved partition when changes are discarded', async () => {
    await openSaved('Partition', { partition });
    await press('Equal shares');
    await press('Discard changes');
    expect(screen.getByDisplayValue('3/4')).toBeOnTheScreen();
  });

  it('keeps the co-holders of a plot that is saved as a length', async () => {
    const app = await openSaved('Measure', { partition });
    await chooseFromMenu('Measure a length instead');
    await press('Save');
    await screen.findByText('Saved');
    expect((await getMeasurement(app.services.database, app.itemId)).plot.partition).toEqual(
      partition,
    );
  });

  it('shows each lot’s part of the recorded area, and its frontage in gattha', async () => {
    await openSaved('Measurement', { partition, recordedAreaM2: 9_600, lengthUnit: 'gattha' });
    expect(await screen.findByText('Khatauni 0.2400 ha · Frontage 9.9 gattha')).toBeOnTheScreen();
  });

  it('partitions a plot measured by tape', async () => {
    await openSaved('Measurement', { mode: 'tape', points: L_SHAPE });
    await press('Partition');
    await press('Save the partition');
    expect(await screen.findByText('37.50 m from corner 1, towards 2')).toBeOnTheScreen();
  });

  it('guides the user to a new corner with distance and direction', async () => {
    const app = await openSaved('StakeOut', { partition }, { cornerLabel: 'A' });
    await waitFor(() => expect(app.ports.location.isWatched()).toBe(true));
    emitFixes(app, [getPosition({ x: 55, y: 40 })]);
    expect(screen.getByText('50.0 m')).toBeOnTheScreen();
    expect(screen.getByText('to the south-west')).toBeOnTheScreen();
  });

  it('exports the plot with its lots', async () => {
    const app = await openSaved('Measurement', { partition });
    await chooseFromMenu('Send as GeoJSON');
    await waitFor(() => expect(app.ports.shareSheet.sentFiles).toHaveLength(1));
    const { bytes } = app.ports.shareSheet.sentFiles[0]!;
    const names = JSON.parse(strFromU8(bytes)).features.map(feature => feature.properties.name);
    expect(names).toEqual(['Square', 'क', 'ख']);
  });
});
