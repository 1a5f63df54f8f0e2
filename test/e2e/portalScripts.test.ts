import type { Browser } from 'playwright-core';

import { type Court, createCaseFormPlan, NEXT_HEARING_LABELS } from '@/domain/portals/courtCases';
import { getFormMode, type PortalId } from '@/domain/portals/portalList';
import { createI18n } from '@/i18n/createI18n';
import { type DownloadedFile, DownloadReceiver } from '@/modules/portals/saving/DownloadReceiver';
import { PRINT_STYLE_SHEET, printCapture } from '@/modules/portals/saving/printCapture';
import {
  captureScript,
  downloadScript,
  pageEventSchema,
  pageHooksScript,
  pageLayoutScript,
  uploadScript,
} from '@contracts/portalScripts/browser';
import {
  type BhulekhInput,
  bhulekhScript,
  fillFormScript,
  readCellScript,
} from '@contracts/portalScripts/lookups';
import { launchChromium } from '@dev/node/launchChromium';
import { openReplicaPage, type ReplicaPage } from '@dev/node/openReplicaPage';
import { createReplicaPdf } from '@dev/portalReplicas/base/createPdfResponse';

import { bundlePortalScript } from '../../scripts/bundlePortalScripts';
import { createFakeDocumentPorts } from '../fakes/documents';
import { createChromiumPrinter } from '../fakes/portals/createChromiumPrinter';
import { addCleanup, createTestServices } from '../harness/createTestServices';

const KHATAUNI: BhulekhInput = {
  service: 'khatauni',
  districtNames: ['Gautam Buddha Nagar', 'गौतम बुद्ध नगर'],
  tehsilName: 'सदर',
  villageCode: '120241',
  searchField: 'gata',
  searchText: '16/1',
  stepTimeoutMs: 20_000,
};

let browser: Browser;
beforeAll(async () => {
  browser = await launchChromium();
});
afterAll(() => browser.close());

async function openReplica(portalId: PortalId, options = {}) {
  const replica = await openReplicaPage(browser, portalId, { delayMs: 0, ...options });
  addCleanup(() => replica.page.context().close());
  await replica.session.run(pageHooksScript, { formMode: getFormMode(portalId) });
  return replica;
}

async function lookUp(changes: Partial<BhulekhInput> = {}, options = {}) {
  const replica = await openReplica('bhulekh', options);
  const outcome = await replica.session.run(bhulekhScript, { ...KHATAUNI, ...changes });
  return { ...replica, outcome };
}

function waitForPageEvent({ session }: ReplicaPage) {
  return new Promise(resolve => session.subscribeToPageEvents(resolve));
}

/** Resolves to the bytes that the app receives after `startDownload`. */
async function receiveDownload({ session }: ReplicaPage, startDownload: () => Promise<unknown>) {
  const services = await createTestServices();
  const receiver = new DownloadReceiver(services);
  const download = new Promise<DownloadedFile>((resolve, reject) =>
    session.subscribeToPageEvents(event =>
      receiver
        .handleEvent(pageEventSchema.parse(event))
        .then(file => file && resolve(file), reject),
    ),
  );
  const [file] = await Promise.all([download, startDownload()]);
  return Buffer.from(await services.ports.files.read(file.path));
}

describe('Bhulekh', () => {
  it('opens the Khatauni of the village with the code, not the first of that name', async () => {
    const { page, outcome } = await lookUp();

    expect(outcome).toBe('resultShown');
    expect(await page.textContent('#summary')).toBe(
      'Gautam Buddha Nagar (गौतम बुद्ध नगर) | Sadar (सदर) | Rampur (रामपुर)-120241 | 16/1',
    );
  });

  it('runs the dispute check on the page that showed the Khatauni, with no other request', async () => {
    const { page, session, requests } = await lookUp();

    await session.run(bhulekhScript, { ...KHATAUNI, service: 'dispute' });

    expect(await page.textContent('h3')).toBe('गाटा प्रस्थिति');
    expect(requests).toEqual(['GET https://upbhulekh.gov.in/']);
  });

  it('finds a khata by its padded number', async () => {
    const { page } = await lookUp({ searchField: 'khata', searchText: '00142' });

    expect(await page.textContent('#summary')).toMatch(/\| 00142$/);
  });

  it('leaves the choice to the user when a gata number repeats', async () => {
    expect((await lookUp({ searchText: '315मि' })).outcome).toBe('chooseRow');
  });

  it("reports the portal's message for an unknown number", async () => {
    expect((await lookUp({ searchText: '999' })).outcome).toBe('portalMessage');
  });

  it('types quotes and markup as text', async () => {
    const searchText = `"');</script><b>\u2028\${x}`;

    const { page } = await lookUp({ villageCode: '120245', searchField: 'holder', searchText });

    expect(await page.inputValue('input[readonly]')).toBe(searchText);
    expect(await page.locator('b').count()).toBe(0);
  });

  it('waits while the user answers a captcha', async () => {
    const { page, session } = await openReplica('bhulekh', { hasCaptcha: true });
    const onEvent = ({ blocker }) => blocker === 'captcha' && page.click('.modal button');

    expect(await session.run(bhulekhScript, KHATAUNI, { onEvent })).toBe('resultShown');
  });

  it('does not count the preloader against the step timeout', async () => {
    const { outcome } = await lookUp(
      { service: 'certified', stepTimeoutMs: 300 },
      { delayMs: 1500 },
    );

    expect(outcome).toBe('manual');
  });

  it('stops on a changed page and leaves it usable', async () => {
    const { page, outcome } = await lookUp({ stepTimeoutMs: 1500 }, { isChanged: true });

    expect(outcome).toBe('stopped');
    expect(await page.isEnabled('#gramSelect input')).toBe(true);
  });

  it('does nothing when a script is evaluated on another origin', async () => {
    const { page } = await openReplica('boardOfRevenue');
    const call = { callId: 'a', origin: 'https://upbhulekh.gov.in', input: KHATAUNI };

    await page.evaluate(
      `(scriptCall => {${await bundlePortalScript('bhulekh')}})(${JSON.stringify(call)})`,
    );

    expect(page.url()).toBe('https://bor.up.gov.in/');
  });
});

describe('courts', () => {
  async function fillCase(court: Court, caseNumber: string) {
    const replica = await openReplica(court);
    const input = { ...createCaseFormPlan(court, caseNumber)!, stepTimeoutMs: 5000 };
    return { ...replica, outcome: await replica.session.run(fillFormScript, input) };
  }

  it('submits a revenue case and reads its next date', async () => {
    const { page, session } = await fillCase('revenueCourts', 'T202611270101234');
    await page.getByRole('cell', { name: 'T202611270101234' }).waitFor();
    await page.waitForLoadState();

    expect(await session.run(readCellScript, { labels: NEXT_HEARING_LABELS })).toBe('05/02/2027');
  });

  it('fills the CNR and leaves the captcha to the user', async () => {
    const { page, outcome } = await fillCase('districtCourts', 'UPGB010012342026');

    expect([outcome, await page.inputValue('#cino')]).toEqual(['enterCaptcha', 'UPGB010012342026']);
  });

  it('fills the type, number and year of a High Court case', async () => {
    const { page } = await fillCase('highCourtLucknow', 'WRIC/1234/2026');

    await page.click('button');

    expect(await page.textContent('td + td')).toBe('93/1234/2026');
  });
});

describe('page hooks', () => {
  it('delivers a blob download byte for byte', async () => {
    const replica = await lookUp();

    const bytes = await receiveDownload(replica, () => replica.page.click('text=Download PDF'));

    expect(bytes).toEqual(Buffer.from(await createReplicaPdf('Replica extract')));
  });

  it('delivers the file that a POST answers with', async () => {
    const replica = await openReplica('circleRates');
    await replica.page.fill('[name=captcha]', '4K7P');

    const bytes = await receiveDownload(replica, () => replica.page.click('button'));

    expect(bytes).toEqual(Buffer.from(await createReplicaPdf('Replica rate list')));
  });

  it('displays the page that such a POST answers with, and still takes the next file', async () => {
    const replica = await openReplica('circleRates');
    await replica.page.click('button');
    await replica.page.getByText('कैप्चा गलत है').waitFor();
    await replica.page.fill('[name=captcha]', '4K7P');

    const bytes = await receiveDownload(replica, () => replica.page.click('button'));

    expect(bytes).toEqual(Buffer.from(await createReplicaPdf('Replica rate list')));
  });

  it('refuses a download that is not a PDF', async () => {
    const replica = await openReplica('bhulekh');
    const startDownload = () =>
      replica.session.run(downloadScript, { url: 'https://upbhulekh.gov.in/list' });

    await expect(receiveDownload(replica, startDownload)).rejects.toMatchObject({
      kind: 'portalFileNotPdf',
    });
  });

  it("reports the page's print button", async () => {
    const replica = await openReplica('bhulekh');
    const event = waitForPageEvent(replica);

    await replica.page.evaluate('window.print()');

    expect(await event).toEqual({ type: 'print' });
  });

  it('opens a pop-up in the same view', async () => {
    const { page } = await lookUp();

    await page.click('text=Help');
    await page.waitForURL('**/help');

    expect(page.context().pages()).toHaveLength(1);
  });

  it('gives a file to the input that asked for one', async () => {
    const replica = await lookUp({ service: 'certified' });
    await Promise.all([waitForPageEvent(replica), replica.page.click('[type=file]')]);

    await replica.session.run(uploadScript, {
      name: 'a.pdf',
      mimeType: 'application/pdf',
      base64: 'YWJj',
    });

    expect(await replica.page.$eval('[type=file]', input => input.files[0].text())).toBe('abc');
  });
});

describe('capture', () => {
  function capturePage({ session }: ReplicaPage) {
    return session.run(captureScript, { styleSheet: PRINT_STYLE_SHEET });
  }

  it('drops scripts, handlers, links, hidden text and passwords', async () => {
    const replica = await openReplica('boardOfRevenue');
    await replica.page.evaluate(() => {
      document.body.innerHTML = `<p onclick="secret()">shown <a href="javascript:secret()">link</a></p>
        <script>secret()</script><p hidden>secret</p><input type="password" value="secret">
        <iframe src="about:blank#secret"></iframe>`;
    });

    const { html, text } = await capturePage(replica);

    expect(text).toBe('shown link');
    expect(html).not.toContain('secret');
  });

  it('prints a long, wide table whole, with the source on every page', async () => {
    const capture = await capturePage(await lookUp({}, { extractRowCount: 25 }));
    const services = await createTestServices(platform => ({
      ...createFakeDocumentPorts(platform),
      htmlPrinter: createChromiumPrinter(platform.files),
    }));

    const path = await printCapture(
      services,
      createI18n('en').getFixedT('en', 'records'),
      capture,
      {
        sourcePortal: 'bhulekh',
        sourceUrl: 'https://upbhulekh.gov.in/#/udran_khatauni',
        query: 'Gata 16/1',
        fetchedAt: new Date(2027, 0, 14, 10, 42),
      },
    );

    const { pageTexts } = await services.ports.documentWorker.run('extract-text', { path });
    expect(pageTexts.length).toBeGreaterThan(1);
    expect(pageTexts.join(' ').match(/END\d+/g)).toHaveLength(25);
    expect(pageTexts[0].replace(/ /g, '')).toContain('खतौनी');
    for (const pageText of pageTexts) {
      expect(pageText).toContain('Source: UP Bhulekh · Fetched 14/01/2027 10:42');
      expect(pageText).toContain('https://upbhulekh.gov.in/#/udran_khatauni');
      expect(pageText).toContain('Searched for: Gata 16/1');
    }
  });
});

describe('page layout', () => {
  /** Only a mobile page obeys its viewport element. */
  async function openOnPhone() {
    const { page, session } = await openReplica('ansh');
    const protocol = await page.context().newCDPSession(page);
    const size = { width: 360, height: 640, screenWidth: 360, screenHeight: 640 };
    await protocol.send('Emulation.setDeviceMetricsOverride', {
      ...size,
      deviceScaleFactor: 1,
      mobile: true,
    });
    const applyLayout = (zoom: number, isDesktop: boolean) =>
      session.run(pageLayoutScript, { zoom, isDesktop });
    return { page, applyLayout };
  }
  const readLayoutWidth = page => page.evaluate('document.documentElement.clientWidth');

  it('enlarges the page by the zoom', async () => {
    const { page, applyLayout } = await openOnPhone();
    await page.addStyleTag({ content: 'h3 { height: 40px; padding: 0 }' });

    await applyLayout(1.5, false);

    expect(await page.evaluate("document.querySelector('h3').getBoundingClientRect().height")).toBe(
      60,
    );
  });

  it('lays the page out at desktop width, and back, without a reload', async () => {
    const { page, applyLayout } = await openOnPhone();
    await page.locator('[name=txtUser]').fill('E1042');

    await applyLayout(1, true);
    const desktopWidth = await readLayoutWidth(page);
    await applyLayout(1, false);

    expect([desktopWidth, await readLayoutWidth(page)]).toEqual([1100, 360]);
    expect(await page.locator('[name=txtUser]').inputValue()).toBe('E1042');
  });
});
