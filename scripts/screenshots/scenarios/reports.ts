import { scrollTo, suspendNextJob, waitForPdfPage } from '../fieldActions';
import type { Scenario, ScenarioSession } from '../scenario';

const FARMER_LIST = Array.from(
  { length: 60 },
  (_, index) =>
    `कृषक ${index + 1}\tपिता ${index + 1}\t00128\t${201 + index}\t1/2\tगेहूँ\t0.412\t${index === 2 ? 0.5 : 0.25}\t60\tसिंचित`,
).join('\n');

async function drawSignature({ page, t }: ScenarioSession): Promise<void> {
  const pad = await page.getByLabel(t('signatures:pad')).boundingBox();
  if (!pad) throw new Error('The signature pad is not visible.');
  await page.mouse.move(pad.x + 54, pad.y + 120);
  await page.mouse.down();
  for (let step = 1; step < 45; step++) {
    await page.mouse.move(
      pad.x + 40 + step * 4 + 14 * Math.cos(step / 1.5),
      pad.y + 120 + (45 - step / 2) * Math.sin(step / 1.5),
    );
  }
  await page.mouse.up();
}

async function openSampleVisit({ page, navigate, loadSampleData }: ScenarioSession): Promise<void> {
  await loadSampleData(['measurements', 'photos', 'visits']);
  const itemId = await page.evaluate(async () => {
    const [row] = await window.sihadda.services.database.values<[string]>('select id from visits');
    return row?.[0];
  });
  await navigate('FieldVisit', { itemId });
}

export const scenarios: Scenario[] = [
  {
    name: 'visit',
    run: async session => {
      const { t, press, capture, waitForText } = session;
      await session.navigate('FieldVisit');
      await waitForText(t('visits:evidence'));
      await capture('visit.empty');
      await press(t('back'));
      await openSampleVisit(session);
      await waitForText('पूरब की मेड़');
      await capture('visit.top');
      await scrollTo(session, t('visits:evidence'));
      await capture('visit.attachments');
      await press(t('forms:attachments.photo', { number: 1 }));
      await capture('visit.caption');
      await press(t('done'));
      await scrollTo(session, /^(भूमि का विवरण|Particulars of the land)$/);
      await capture('visit.land');
      await press(t('forms:rows.addSuggested', { name: 'खातेदार ख' }));
      await press('खातेदार ख');
      await capture('visit.person');
      await press(t('forms:rows.takeSignature'));
      await drawSignature(session);
      await capture('visit.signature');
      await press(t('signatures:accept'));
      await press(t('done'));
      await scrollTo(session, 'खातेदार ख');
      await capture('visit.people');
    },
  },
  {
    name: 'report',
    run: async session => {
      const { t, press, capture, waitForText } = session;
      await openSampleVisit(session);
      await press(t('visits:createReport'));
      await capture('report.templates');
      await press(/^(पैमाइश|Demarcation)$/);
      await waitForText(t('reports:generate'));
      await capture('report.form');
      await scrollTo(session, /^(जाँच और निष्कर्ष|Findings)$/);
      await capture('report.findings');
      await scrollTo(session, t('reports:measurement.title'));
      await capture('report.attachments');
      await press(t('reports:official.sign'));
      await press(t('signatures:create'));
      await drawSignature(session);
      await press(t('signatures:accept'));
      await press(t('signatures:remove'));
      await press(t('reports:official.sign'));
      await capture('report.keptSignatures');
      await press(t('signatures:use', { number: 1 }));
      await scrollTo(session, t('reports:official.title'));
      await capture('report.signatureAndSize');
      await suspendNextJob(session, 'lay-out');
      await press(t('reports:generate'));
      await waitForText('40%');
      await capture('report.progress');
      await press(t('cancel'));
      await press(t('reports:generate'));
      await waitForPdfPage(session);
      await capture('report.preview');
      await press(t('reports:edit'));
      await press(t('back'));
      await waitForText(t('reports:earlier'));
      await capture('report.earlier');
    },
  },
  {
    name: 'rows',
    run: async session => {
      const { t, navigate, press, typeInto, capture } = session;
      await navigate('ReportForm', { templateId: 'cropDamage' });
      await press(/^(प्रभावित कृषक|Affected farmers):/);
      await capture('rows.menu');
      await press(t('forms:paste.title'));
      await typeInto(t('forms:paste.field'), FARMER_LIST);
      await capture('rows.paste');
      await press(t('forms:paste.add', { count: 60 }));
      await scrollTo(session, /^(प्रभावित कृषक|Affected farmers)$/);
      await capture('rows.list');
      await scrollTo(session, 'कृषक 60');
      await capture('rows.totals');
      await press('कृषक 3');
      await session.page.getByText(t('forms:issues.aboveMaximum')).scrollIntoViewIfNeeded();
      await capture('rows.invalid');
    },
  },
  {
    name: 'voiceNote',
    run: async ({ t, page, navigate, press, capture, waitForText }) => {
      await navigate('VoiceNote');
      await capture('voiceNote.idle');
      await press(t('voiceNotes:start'));
      await waitForText(/^0:(0[5-9]|[1-5]\d)$/);
      await capture('voiceNote.recording');
      await press(t('voiceNotes:pause'));
      await capture('voiceNote.paused');
      await press(t('voiceNotes:finish'));
      await press(t('voiceNotes:play'));
      await waitForText(/^0:0[2-4] \//);
      await capture('voiceNote.playing');
      await press(t('done'));
      await page.evaluate(
        () => void (window.sihadda.ports.permissions.statuses.microphone = 'denied'),
      );
      await navigate('VoiceNote');
      await capture('voiceNote.denied');
    },
  },
  {
    name: 'diary',
    run: async session => {
      const { t, press, capture, loadSampleData, waitForText } = session;
      await press(t('tabs.Work'));
      await press(t('work:sections.diary'));
      await capture('diary.empty');
      await loadSampleData(['visits']);
      await waitForText(t('diary:unwritten'));
      await capture('diary.month');
      await press(t('diary:writeToday'));
      await capture('diary.entry');
      await press(t('done'));
      await press(t('diary:monthlyPdf'));
      await press('हिंदी');
      await waitForPdfPage(session);
      await capture('diary.pdf');
    },
  },
];
