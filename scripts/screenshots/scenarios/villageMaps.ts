import { captureMap, setOnline } from '../fieldActions';
import type { Scenario, ScenarioSession } from '../scenario';

async function openReadiness({ t, press }: ScenarioSession) {
  await press(t('more'));
  await press(t('villageMaps:readiness.title'));
}

export const scenarios: Scenario[] = [
  {
    name: 'village-map',
    run: async session => {
      const { t, navigate, press, capture, typeInto, waitForText } = session;
      await session.loadSampleData([]);
      await navigate('VillageMaps');
      await waitForText(t('villageMaps:saved.empty'));
      await capture('village-maps.empty');
      await press(t('back'));
      await session.page.getByText(t('entitlements:tools.exportKmz')).scrollIntoViewIfNeeded();
      await capture('home.daily-uses');
      await press(/^रामपुर वरासत/);
      await openReadiness(session);
      await capture('readiness.missing');
      await press(new RegExp(`^${t('villageMaps:readiness.villageMap')}`));
      await press(t('records:village.label'));
      await typeInto(t('records:village.findDistrict'), 'Gautam');
      await press(/Gautam|गौतम/);
      await press(/^सदर/);
      await press(/^नवादा/);
      await press(t('villageMaps:download.start'));
      await waitForText(t('villageMaps:errors.villageNotDigitised'));
      await capture('village-maps.undigitised');
      await press(t('records:village.label'));
      await press(t('records:village.add'));
      await press(/120241/);
      await press(t('villageMaps:download.start'));
      await waitForText(t('villageMaps:search.hint'));
      await captureMap(session, 'village-map.sheet');
      await typeInto(t('villageMaps:search.label'), '214');
      await press(t('villageMaps:search.find'));
      await waitForText(t('villageMaps:search.found', { number: 214 }));
      await captureMap(session, 'village-map.gata');
      await setOnline(session, false);
      await typeInto(t('villageMaps:search.label'), '215');
      await press(t('villageMaps:search.find'));
      await waitForText(t('villageMaps:search.offline'));
      await capture('village-map.offline');
      await setOnline(session, true);
      await press(t('villageMaps:kmz.title'));
      await capture('village-map.kmz');
      await press(t('close'));
      await press(t('villageMaps:viewer.measure'));
      await captureMap(session, 'measure.village-map');
      await press(t('back'));
      await press(t('back'));
      await capture('village-maps.saved');
      await press(t('back'));
      await openReadiness(session);
      await press(new RegExp(`^${t('villageMaps:readiness.imagery')}`));
      await captureMap(session, 'area-download.village');
      await press(t('back'));
      await press(t('more'));
      await press(t('work:file.details'));
      await session.page.getByText(t('villageMaps:readiness.imagery')).scrollIntoViewIfNeeded();
      await capture('work-file-details.readiness');
    },
  },
];
