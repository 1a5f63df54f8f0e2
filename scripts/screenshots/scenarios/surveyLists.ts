import { logInByHand, openGataTableByHand } from '@dev/portalReplicas/staff/enterByHand';
import { getPortalFrame, previewList, submitList } from '@dev/survey/driveScreens';

import type { Scenario, ScenarioSession } from '../scenario';

const DAMAGED_LIST = [
  'रबी पड़ताल, ग्राम खिरिया',
  'क्र.सं.,गाटा संख्या,यूनिक कोड,फसल,रकबा',
  '1,12,,गेहूँ,0.4120',
  '2,12-Mar,,सरसों,0.1260',
  '3,45क,,सरसों,0.1000',
  '4,45क,,चना,0.0260',
  '5,315मि,1.2E+15,गेहूँ,0.2530',
  '6,७मि,,आलू,०.३१००',
].join('\n');

/** At large text a row's title also has the gata's state. */
function pressGata({ t, press }: ScenarioSession, no: string): Promise<void> {
  return press(new RegExp(`^${t('survey:gata.title', { no })}( ·|$)`));
}

export const scenarios: Scenario[] = [
  {
    name: 'import',
    async run(session) {
      const { t, page, navigate, press, typeInto, waitForText, capture, scrollToEnd } = session;
      await navigate('Tabs', { screen: 'Tools' });
      await capture('tools.surveyTiles');
      await press(t('survey:kinds.survey.title'));
      await capture('surveyJobs.empty');
      await press(t('survey:macros.title'));
      await capture('surveyMacros.empty');
      await press(t('back'));
      await press(t('survey:jobs.new'));
      await capture('surveyJobs.sources');
      const [chooser] = await Promise.all([
        page.waitForEvent('filechooser'),
        press(t('survey:sources.file')),
      ]);
      const buffer = Buffer.from('PK\x03\x04', 'latin1');
      await chooser.setFiles({ name: 'list.xlsx', mimeType: 'application/zip', buffer });
      await waitForText(t('survey:errors.gataFileIsWorkbook'));
      await capture('surveyImport.workbook');
      await typeInto(t('survey:import.text'), '12,1\n13,2');
      await press(t('survey:import.check'));
      await capture('surveyImport.ambiguous');
      await press(t('survey:import.correct'));
      await typeInto(t('survey:import.text'), DAMAGED_LIST);
      await capture('surveyImport.text');
      await press(t('survey:import.check'));
      await capture('surveyImport.badRows');
      await scrollToEnd();
      await capture('surveyImport.columns');
      await submitList(session, 3);
      await waitForText(t('survey:pass.title'));
      await capture('surveyJob.needsPass');
    },
  },
  {
    name: 'ansh',
    async run(session) {
      const { capture } = session;
      await previewList(session, 'ansh', 'गाटा,खातेदार,अंश\n12,क,1/2\n12,ख,1/3\n14/2,ग,1');
      await capture('surveyImport.wrongShares');
      await submitList(session, 2);
      await pressGata(session, '12');
      await capture('surveyGata.holders');
    },
  },
  {
    name: 'portalTable',
    async run(session) {
      const { t, navigate, press, waitForText, capture } = session;
      await navigate('SurveyJobs', { passKind: 'survey' });
      await press(t('survey:jobs.new'));
      await press(t('survey:sources.portal'));
      const frame = getPortalFrame(session);
      await frame.locator('[type=password]').waitFor();
      await capture('surveyJob.tableLogin');
      await press(t('survey:job.showGatas'));
      await capture('surveyJob.empty');
      await press(t('survey:sources.add'));
      await press(t('survey:sources.portal'));
      await logInByHand(frame);
      await press(t('survey:table.take'));
      await waitForText(t('survey:errors.portalTableMissing'));
      await capture('surveyJob.tableMissing');
      await openGataTableByHand(frame);
      await frame.locator('tbody tr').first().waitFor();
      await press(t('survey:table.take'));
      await waitForText(t('survey:table.nextPage'));
      await capture('surveyJob.tableTaken');
      await press(t('done'));
      await press(t('survey:list.select'));
      await pressGata(session, '1');
      await pressGata(session, '2');
      await capture('surveyList.selecting');
      await press(t('survey:list.setValue_survey'));
      await press('सरसों');
      await capture('surveyList.setCrop');
      await press(t('survey:list.apply'));
      await waitForText(t('survey:list.changed', { number: 2 }));
      await capture('surveyList.changed');
    },
  },
  {
    name: 'editing',
    async run(session) {
      const { t, page, navigate, press, typeInto, waitForText, capture } = session;
      await session.loadSampleData(['survey']);
      await navigate('SurveyJobs', { passKind: 'survey' });
      await waitForText('खिरिया, रबी 1434');
      await capture('surveyJobs.filled');
      await press('खिरिया, रबी 1434');
      await press(t('survey:job.options'));
      await capture('surveyJob.options');
      await press(t('close'));
      await press(t('more'));
      await capture('surveyJob.menu');
      await press(t('survey:summary.action'));
      await capture('surveyJob.summary');
      await press(t('survey:summary.pdf'));
      await page.locator('img[src^="blob:"]').filter({ visible: true }).first().waitFor();
      await capture('pdfViewer.surveySummary');
      await press(t('back'));
      await press(t('survey:list.title'));
      await capture('surveyList.filled');
      await pressGata(session, '301');
      await capture('surveyGata.locked');
      await press(t('back'));
      await pressGata(session, '302/2');
      await typeInto(t('survey:columns.area'), '1,25');
      await capture('surveyGata.failed');
      await typeInto(t('survey:columns.area'), '0.125');
      await press(t('done'));
      await press(t('survey:commonValues.title'));
      await capture('surveyValues.form');
      await press(t('done'));
      await typeInto(t('survey:list.search'), '9999');
      await waitForText(t('survey:list.noMatchTitle'));
      await capture('surveyList.noMatch');
    },
  },
];
