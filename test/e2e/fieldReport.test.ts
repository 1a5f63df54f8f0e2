import { readFileSync } from 'node:fs';

import { createNodeDocumentWorker } from '@dev/node/createNodeDocumentWorker';
import type { PreviewSession } from '@dev/node/openPreviewSession';

import { SQUARE } from '../fixtures/plots';
import { addCleanup } from '../harness/createTestServices';
import { openPreview } from '../harness/openPreview';

const TEST_TIMEOUT_MS = 240_000;
const PHOTO_POSITION = { lat: 26.850214, lng: 80.949871, accuracyM: 4 };

function setPosition({ page }: PreviewSession, position: { lat: number; lng: number }) {
  return page.evaluate(fix => window.sihadda.ports.location.setPosition(fix), position);
}

async function takeTwoPhotos(session: PreviewSession) {
  const { page, t, press } = session;
  await setPosition(session, PHOTO_POSITION);
  await press('GPS फोटो');
  await page.getByLabel(/26\.850214° N/).waitFor();
  await press(t('camera:controls.shutter'));
  await page.getByLabel(t('camera:controls.lastPhoto')).waitFor();
  await press(t('camera:controls.shutter'));
  await page.getByLabel('फोटो 2', { exact: true }).waitFor({ state: 'attached' });
  await press(t('close'));
}

async function walkSquare(session: PreviewSession) {
  const { t, press, waitForText } = session;
  await press('खेत नापें');
  await press('चलकर');
  for (const [index, corner] of SQUARE.entries()) {
    await setPosition(session, corner);
    await press('कोना दर्ज करें');
    await waitForText(new RegExp(`^${index + 1} कोन[ाे]$`));
  }
  await press(t('save'));
  await waitForText(t('work:file.label'));
  await press(t('save'));
}

/** The extractor inserts spaces inside Devanagari words. */
function removeSpaces(text: string) {
  return text.replace(/\s/g, '');
}

test(
  'a new visit with photos and a measurement is sent as a Hindi report, offline',
  async () => {
    const session = await openPreview({ lang: 'hi', districtCode: '157' });
    const { page, t, press, typeInto, pageErrors } = session;
    await session.loadSampleData([]);
    await page.evaluate(() => window.sihadda.ports.network.setOnline(false));

    await press('मौका जाँच');
    await press(t('work:unfiled.title'));
    await press('खिरिया पैमाइश');
    await typeInto('मौके पर क्या पाया', 'पूरब की मेड़ टूटी मिली।');
    await takeTwoPhotos(session);
    await press('फोटो 1');
    await typeInto('फोटो का विवरण', 'सिहद्दा पत्थर');
    await press('हो गया');
    await walkSquare(session);
    await press('आख्या बनाएँ');
    await press('पैमाइश');
    await press('पैमाइश कर पक्षकारों को सीमा बता दी गई।');
    await press('PDF बनाएँ');
    const download = page.waitForEvent('download');
    await press('PDF भेजें');

    const path = await (await download).path();
    const { worker, close } = createNodeDocumentWorker();
    addCleanup(close);
    const pages = (await worker.run('extract-text', { path })).pageTexts.map(removeSpaces);
    const missingPhrases = [
      'पैमाइश आख्या',
      'तहसील सदर, जनपद लखनऊ',
      'ग्राम खिरिया के गाटा संख्या 214, 215क की पैमाइश के संबंध में।',
      'मौके पर रकबा (हे.) 1.0000',
      'स्थलीय स्थिति: पूरब की मेड़ टूटी मिली।',
      'निष्कर्ष: पैमाइश कर पक्षकारों को सीमा बता दी गई।',
      'लेखपाल, हल्का खिरिया, तहसील सदर',
      'अनुमानित माप, यह सर्वेक्षण नहीं है',
      'फोटो 1: सिहद्दा पत्थर',
      '26.850214, 80.949871 · ±4 मी',
    ].filter(phrase => !pages.join('').includes(removeSpaces(phrase)));
    expect(missingPhrases).toEqual([]);
    expect(pages.filter(text => !/यहसरकारीदस्तावेजनहींहै.*पृष्ठ\d\/\d/.test(text))).toEqual([]);
    expect(readFileSync(path, 'latin1').match(/\/DCTDecode/g)).toHaveLength(2);
    expect(pageErrors).toEqual([]);
  },
  TEST_TIMEOUT_MS,
);
