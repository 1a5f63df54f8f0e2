import { SAMPLE_WALK } from '@dev/preview/sampleWalk';
import type { SimulatedPosition } from '@dev/standIns/simulatedLocation';
import { createWavyOutline } from '@test/fixtures/plots';

import { captureMap, pickFile, scrollTo, waitForPdfPage } from '../fieldActions';
import type { Scenario, ScenarioSession } from '../scenario';

/** maplibre-gl reads two taps in quick succession as a zoom. */
const TAP_INTERVAL_MS = 600;

async function tapMap({ page }: ScenarioSession, points: [x: number, y: number][]): Promise<void> {
  for (const [x, y] of points) {
    await page.getByTestId('map-view').last().click({ position: { x, y } });
    await page.waitForTimeout(TAP_INTERVAL_MS);
  }
}

function setPosition({ page }: ScenarioSession, position: SimulatedPosition | null): Promise<void> {
  return page.evaluate(fix => window.sihadda.ports.location.setPosition(fix), position);
}

async function recordCorner(session: ScenarioSession, position: SimulatedPosition): Promise<void> {
  const { t, press, waitForText } = session;
  await setPosition(session, position);
  await press(t('measure:actions.record'));
  await session.page.getByRole('progressbar').waitFor();
  await waitForText(t('measure:actions.record'));
}

async function openSample(session: ScenarioSession, gataNumber: string): Promise<void> {
  await session.loadSampleData(['measurements']);
  await session.press(session.t('tabs.Work'));
  await session.press(gataNumber === '214' ? 'खिरिया पैमाइश' : 'रामपुर वरासत');
  await session.press(`गाटा ${gataNumber}`);
  await session.waitForText(session.t('measure:approximate'));
}

export const scenarios: Scenario[] = [
  {
    name: 'walk',
    run: async session => {
      const { t, navigate, press, capture, waitForText } = session;
      await navigate('Measure');
      await press(t('measure:target.set'));
      await captureMap(session, 'measure.target');
      await press(t('measure:target.placed', { count: 5 }));
      await setPosition(session, null);
      await press(t('measure:modes.walk'));
      await waitForText(t('measure:gps.searching'));
      await capture('measure.searching');
      for (const corner of SAMPLE_WALK) await recordCorner(session, corner);
      const lastCorner = { lat: 26.84998, lng: 80.94968 };
      await setPosition(session, lastCorner);
      await captureMap(session, 'measure.walk');
      await recordCorner(session, { ...lastCorner, accuracyM: 14 });
      await capture('measure.inaccurate');
      await press(t('undo'));
      await press(t('measure:actions.record'));
      // Without further fixes, the recording lasts until the last fix expires.
      await setPosition(session, lastCorner);
      await setPosition(session, null);
      await capture('measure.recording');
    },
  },
  {
    name: 'place',
    run: async session => {
      const { t, page, navigate, press, capture } = session;
      await navigate('Measure');
      await page.getByTestId('map-view').waitFor();
      await captureMap(session, 'measure.empty');
      await tapMap(session, [
        [70, 170],
        [230, 150],
        [80, 330],
        [235, 310],
      ]);
      await capture('measure.crossing');
      await press(t('undo'));
      await press(t('undo'));
      await tapMap(session, [
        [235, 310],
        [80, 330],
      ]);
      await capture('measure.place');
      await page.getByTestId('map-marker-corner-2').hover();
      await page.mouse.down();
      await page.mouse.move(270, 190, { steps: 4 });
      await page.mouse.up();
      await capture('measure.dragged');
      await page.getByTestId('map-marker-corner-2').click();
      await capture('measure.selected');
      await press(t('done'));
      await press(t('more'));
      await capture('measure.menu');
      await press(t('measure:menu.coordinate'));
      await press(t('measure:coordinate.go'));
      await capture('measure.coordinate');
      await press(t('close'));
      await press(t('save'));
      await capture('measure.save');
      await press(t('close'));
      await press(t('back'));
      await navigate('Measure');
      await captureMap(session, 'measure.resumed');
    },
  },
  {
    name: 'imported',
    run: async session => {
      const { t, navigate, press, waitForText } = session;
      const ring = createWavyOutline(500).map(({ lat, lng }) => [lng, lat]);
      const geoJson = JSON.stringify({ type: 'Polygon', coordinates: [[...ring, ring[0]]] });
      await navigate('Measure');
      await press(t('more'));
      await pickFile(session, t('measure:menu.import'), 'plot.geojson', Buffer.from(geoJson));
      await waitForText(t('measure:target.placed', { count: ring.length }));
      await captureMap(session, 'measure.manyCorners');
    },
  },
  {
    name: 'denied',
    run: async session => {
      const { t, page, navigate, waitForText } = session;
      await page.evaluate(() => (window.sihadda.ports.permissions.statuses.location = 'denied'));
      await navigate('Measure');
      await waitForText(t('measure:gps.denied'));
      await captureMap(session, 'measure.denied');
    },
  },
  {
    name: 'saved',
    run: async session => {
      const { t, press, capture } = session;
      await openSample(session, '214');
      await capture('measurement.saved');
      await press(t('more'));
      await capture('measurement.menu');
      await press(t('measure:menu.details'));
      await capture('measurement.details');
      await press(t('close'));
      await press(t('measure:sendPdf'));
      await waitForPdfPage(session);
      await capture('measurement.pdf');
    },
  },
  {
    name: 'partition',
    run: async session => {
      const { t, press, typeInto, capture } = session;
      await openSample(session, '108/2');
      await capture('measurement.partitioned');
      await scrollTo(session, t('partition:lots'));
      await capture('measurement.lots');
      await press(t('measure:corner', { label: 'A' }));
      await setPosition(session, null);
      await session.waitForText(t('partition:stakeOut.noFix'));
      await captureMap(session, 'stakeOut.searching');
      await setPosition(session, { lat: 26.85105, lng: 80.94945 });
      await session.waitForText(t('partition:compass.NE'));
      await captureMap(session, 'stakeOut.walking');
      await press(t('back'));
      await press(t('measure:saved.partition'));
      await capture('partition.perpendicular');
      await press(t('partition:direction.parallel'));
      await press(t('partition:direction.bearing'));
      await capture('partition.bearing');
      await scrollTo(session, t('partition:holders.title'));
      await capture('partition.holders');
      await typeInto(t('partition:holders.numberedShare', { number: 1 }), '1/4');
      await capture('partition.leftOver');
      await press(t('back'));
      await session.page
        .getByText(t('partition:draft.pending'))
        .evaluate(element => element.scrollIntoView({ block: 'center' }));
      await capture('measurement.unsavedPartition');
    },
  },
];
