import type { Scenario, ScenarioSession } from '../scenario';

const POSITION = { lat: 26.850214, lng: 80.949871, accuracyM: 4 };

async function openCamera({ page, t, navigate, press, loadSampleData }: ScenarioSession) {
  await loadSampleData([]);
  await page.evaluate(position => window.sihadda.ports.location.setPosition(position), POSITION);
  await navigate('GpsCamera');
  await press(t('camera:controls.saveTo', { title: t('work:unfiled.title') }));
  await press('खिरिया पैमाइश');
}

export const scenarios: Scenario[] = [
  {
    name: 'capture',
    run: async session => {
      const { t, press, typeInto, waitForText, capture, page } = session;
      await openCamera(session);
      await press(t('camera:controls.editStamp'));
      await press('214');
      await capture('gpsCamera.villageAndGata');
      await press(t('done'));
      await press(t('camera:controls.showGrid'));
      await press(t('camera:controls.shutter'));
      await page.getByLabel(t('camera:controls.lastPhoto')).waitFor();
      await press(t('camera:controls.timerOff'));
      await capture('gpsCamera.ready');

      await press(t('camera:controls.timer', { seconds: 3 }));
      await press(t('camera:controls.timer', { seconds: 5 }));
      await press(t('camera:controls.flash.off'));
      await press(t('camera:controls.shutter'));
      await capture('gpsCamera.countdown');

      await press(t('camera:controls.lastPhoto'));
      await press(t('camera:viewer.addCaption'));
      await typeInto(t('camera:viewer.caption'), 'चकरोड के मोड़ पर सिहद्दा पत्थर');
      await capture('photo.caption');
      await press(t('save'));
      await waitForText('चकरोड के मोड़ पर सिहद्दा पत्थर');
      await capture('photo.stamped');
      await page.mouse.dblclick(160, 380);
      await capture('photo.zoomed');
      await press(t('camera:viewer.details'));
      await capture('photo.details');
    },
  },
  {
    name: 'location',
    run: async ({ page, t, navigate, press, waitForText, capture }) => {
      await page.evaluate(() => window.sihadda.ports.location.setPosition(null));
      await navigate('GpsCamera');
      await waitForText(t('camera:gps.searching'));
      await capture('gpsCamera.searching');
      await press(t('camera:controls.shutter'));
      await capture('gpsCamera.noFix');
      await press(t('camera:gps.wait'));
      await page.evaluate(
        position => window.sihadda.ports.location.setPosition({ ...position, isMocked: true }),
        POSITION,
      );
      await waitForText(t('camera:gps.mocked'));
      await capture('gpsCamera.mocked');
    },
  },
  {
    name: 'denied',
    run: async ({ page, t, navigate, waitForText, capture, press }) => {
      await page.evaluate(() => (window.sihadda.ports.permissions.statuses.location = 'denied'));
      await navigate('GpsCamera');
      await waitForText(t('camera:gps.denied'));
      await capture('gpsCamera.locationDenied');
      await press(t('close'));
      await page.evaluate(() => (window.sihadda.ports.permissions.statuses.camera = 'denied'));
      await navigate('GpsCamera');
      await waitForText(t('camera:permission.denied'));
      await capture('gpsCamera.cameraDenied');
    },
  },
  {
    name: 'qr',
    run: async ({ t, navigate, press, waitForText, capture }) => {
      await navigate('QrScanner');
      await waitForText(t('camera:qr.hint'));
      await capture('qrScanner.aiming');
      await waitForText(t('camera:qr.resultTitle'));
      await capture('qrScanner.result');
      await press(t('open'));
      await capture('qrScanner.confirmOpen');
    },
  },
];
