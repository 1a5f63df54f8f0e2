import { setOnline, waitForPdfPage } from '../fieldActions';
import type { Scenario, ScenarioSession } from '../scenario';

const VILLAGE = {
  name: 'रामपुर',
  districtCode: '141',
  tehsilCode: '00743',
  tehsilName: 'सदर',
  villageCode: '120241',
};

function setReplicaOptions({ page }: ScenarioSession, options: object): Promise<unknown> {
  return page.evaluate(
    values => Object.assign(window.sihadda.ports.replicaOptions, values),
    options,
  );
}

export const scenarios: Scenario[] = [
  {
    name: 'khatauni',
    async run(session) {
      const { t, press, typeInto, waitForText, capture, navigate } = session;
      await press(t('tabs.Records'));
      await capture('records.empty');
      await session.scrollToEnd();
      await capture('records.portals');
      await press(t('records:kinds.khatauni.title'));
      await press(t('records:village.label'));
      await typeInto(t('records:village.findDistrict'), 'Gautam');
      await press('गौतम बुद्ध नगर');
      await press('सदर');
      await waitForText('120241');
      await capture('landRecord.villages');
      await press('120241');
      await typeInto(t('records:searchFields.gata.label'), '16/1');
      await capture('landRecord.form');
      await press(t('records:search'));
      await waitForText(t('records:assist.outcomes.resultShown'));
      await capture('landRecord.result');
      await press(t('records:save.action'));
      await capture('landRecord.save');
      await press(t('save'));
      await press(t('records:save.open'));
      await waitForPdfPage(session);
      await capture('pdfViewer.portalRecord');
      await navigate('Tabs', { screen: 'Records' });
      await capture('records.filled');
    },
  },
  {
    name: 'assistance',
    async run(session) {
      const { t, press, waitForText, capture, navigate } = session;
      await setReplicaOptions(session, { hasCaptcha: true });
      await navigate('LandRecord', { kind: 'dispute', village: VILLAGE, number: '158क' });
      await waitForText(t('records:assist.blockers.captcha'));
      await capture('landRecord.captcha');
      await press(t('records:assist.stop'));
      await waitForText(t('records:assist.outcomes.manual'));
      await capture('landRecord.manual');
      await navigate('CaseStatus', { court: 'revenueCourts', caseNumber: 'T202611270101234' });
      await session.page
        .frameLocator('iframe[title="Portal replica"] >> nth=-1')
        .getByText('05/02/2027')
        .waitFor();
      await capture('caseStatus.result');
      await press(t('back'));
      await session.typeInto(t('records:case.courts.revenueCourts.label'), 'T2026');
      await capture('caseStatus.unusualNumber');
      await setReplicaOptions(session, { loadFailure: true });
      await navigate('Portal', { portalId: 'circleRates' });
      await waitForText(t('records:browser.failures.server.title'));
      await capture('portal.failure');
    },
  },
  {
    name: 'offline',
    async run(session) {
      const { t, press, waitForText, capture, navigate } = session;
      const application = { id: 'sample', number: '40015726012345' };
      await navigate('Portal', { portalId: 'igrs', application });
      await waitForText(t('records:application.recordStatus'));
      await capture('portal.application');
      await press(t('back'));
      await setOnline(session, false);
      await press(t('tabs.Records'));
      await capture('records.offline');
      await press(t('records:kinds.khatauni.title'));
      await capture('landRecord.offline');
    },
  },
];
