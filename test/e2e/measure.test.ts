import { createNodeDocumentWorker } from '@dev/node/createNodeDocumentWorker';

import { SQUARE } from '../fixtures/plots';
import { addCleanup } from '../harness/createTestServices';
import { openPreview } from '../harness/openPreview';

const TEST_TIMEOUT_MS = 180_000;

test(
  'a replayed walk reaches the share sheet in 8 taps, as a PDF with the right Hindi text',
  async () => {
    const { page, press, waitForText, pageErrors } = await openPreview({ lang: 'hi' });
    await page.evaluate(() => window.sihadda.ports.network.setOnline(false));

    await press('खेत नापें');
    await press('चलकर');
    for (const [index, corner] of SQUARE.entries()) {
      await page.evaluate(position => window.sihadda.ports.location.setPosition(position), corner);
      await press('कोना दर्ज करें');
      await waitForText(new RegExp(`^${index + 1} कोन[ाे]$`));
    }
    await press('PDF भेजें');
    const download = page.waitForEvent('download');
    await press('भेजें');

    const { worker, close } = createNodeDocumentWorker();
    addCleanup(close);
    const { pageTexts } = await worker.run('extract-text', { path: await (await download).path() });
    // The extractor inserts spaces inside Devanagari words.
    const removeSpaces = (text: string) => text.replace(/\s/g, '');
    const missingPhrases = [
      'भूमि का माप',
      '1.0000 हे.',
      '3 बीघा 19 बिस्वा 1 बिस्वांसी',
      '10,000 वर्ग मी (±280)',
      'GPS से चलकर',
      '1 बीघा = 20 बिस्वा = 2,529.3 वर्ग मी',
      '26.850000 80.951006 ±3.0 मी 2–3 100.0 मी',
      'अनुमानित माप, यह सर्वेक्षण नहीं है',
      'यह सरकारी दस्तावेज नहीं है',
    ].filter(phrase => !removeSpaces(pageTexts.join('')).includes(removeSpaces(phrase)));
    expect(missingPhrases).toEqual([]);
    expect(pageErrors).toEqual([]);
  },
  TEST_TIMEOUT_MS,
);
