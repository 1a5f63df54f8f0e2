import { readdirSync, readFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';

import type { Browser } from 'playwright-core';

import { createRecorder, listGatas, readPortalTable, saveMacro } from '@/features/survey/engine';
import { surveyReadScript } from '@contracts/portalScripts/survey';
import { launchChromium } from '@dev/node/launchChromium';
import { openGataTableByHand } from '@dev/portalReplicas/staff/enterByHand';
import { createSampleList } from '@dev/portalReplicas/staff/sampleGatas';
import { auditLocks, getSampleDecision } from '@dev/survey/auditLocks';
import { runWithFaults } from '@dev/survey/runWithFaults';
import { acceptMacro, createPassJob, runConfirming, SurveyRig } from '@dev/survey/SurveyRig';

import { addCleanup, createTestServices } from '../harness/createTestServices';

const CLEAN_AUDIT = { wronglyLocked: [], lockedTwice: [], lost: [] };

let browser: Browser;
beforeAll(async () => {
  browser = await launchChromium();
});
afterAll(() => browser.close());

/** A job for the replica's gatas at `indexes`, of which the first is the one to record. */
async function openJob(passKind, indexes: number[], replicaOptions = {}) {
  const services = await createTestServices();
  const rig = await SurveyRig.open({ browser, passKind, replicaOptions });
  addCleanup(() => rig.close());
  const gatas = indexes.map(index => rig.portal.gatas[index]);
  const rows = createSampleList(passKind, 10).filter(row =>
    gatas.some(({ no, code }) => (row.code ? row.code === code : row.no === no)),
  );
  const job = await createPassJob(services, passKind, rows);
  return { services, rig, job };
}

async function recordAndReplay({ services, rig, job }, onPhase = (_phase, _runner) => undefined) {
  await rig.logIn();
  await rig.record(services, job.id);
  const runner = rig.createRunner(services, job.id);
  runner.store.subscribe(({ phase }) => onPhase(phase, runner));
  await runConfirming(runner);
  const audit = auditLocks(rig.portal, job.passKind, await listGatas(services.database, job.id));
  return { ...audit, lockCount: rig.portal.locks.length };
}

it('replays three crops, and the second of two gatas with one number, on other widgets and formats', async () => {
  const setup = await openJob('survey', [0, 8], {
    dropdown: 'aria',
    dialogs: 'native',
    summary: 'grouped',
    transport: 'xhr',
    hasDevanagariDigits: true,
    hasUnits: true,
    renderDelayMs: 30,
  });

  expect(await recordAndReplay(setup)).toEqual({ ...CLEAN_AUDIT, lockCount: 2 });
});

it("replays a kind of land's own pages, with a radio button", async () => {
  const services = await createTestServices();
  const rig = await SurveyRig.open({
    browser,
    passKind: 'survey',
    replicaOptions: { dialogs: 'plain' },
  });
  addCleanup(() => rig.close());
  const job = await createPassJob(services, 'survey', [
    { no: '1', code: null, values: { landKind: 'परती', प्रकार: 'नई परती' } },
    { no: '2', code: null, values: { landKind: 'परती', प्रकार: 'पुरानी परती' } },
  ]);
  await rig.logIn();
  await rig.record(services, job.id);

  await runConfirming(rig.createRunner(services, job.id));

  expect(rig.portal.locks.map(({ fields }) => fields.fallow)).toEqual(['नई परती', 'पुरानी परती']);
});

it("replays holders' shares through a keypad, postbacks, a confirm and an alert", async () => {
  expect(await recordAndReplay(await openJob('ansh', [0, 4]))).toEqual({
    ...CLEAN_AUDIT,
    lockCount: 2,
  });
});

it("enters the reviewer's own decision for each record, opened in a new tab", async () => {
  const setup = await openJob('reviewer', [0, 1, 2, 3]);

  const result = await recordAndReplay(setup, (phase, runner) => {
    if (phase.status === 'deciding') runner.decide(getSampleDecision(phase.gata));
  });

  expect(result).toEqual({ ...CLEAN_AUDIT, lockCount: 4 });
});

it('locks no wrong value and loses no state through faults, reloads and kills', async () => {
  const result = await runWithFaults({
    browser,
    passKind: 'survey',
    gataCount: 7,
    seed: 1,
    faultRate: 1,
    faults: ['expiry', 'alteredValue', 'rejection', 'extraRow', 'lostReply', 'otherGata'],
    interruptionInterval: 14,
  });

  expect(result).toMatchObject({
    ...CLEAN_AUDIT,
    lockedCount: 5,
    eventCounts: { kill: expect.any(Number), reload: expect.any(Number) },
  });
});

it('keeps the password out of the database, the files, the logs and the bridge', async () => {
  const password = 'Pw-7c41e9b2';
  const { services, rig, job } = await openJob('survey', [0, 1]);
  const { page, session, traceBridge } = rig.replica;
  const bridgeTrace = traceBridge();
  const logs: unknown[] = [];
  page.on('console', message => logs.push(message.text()));
  for (const method of ['log', 'info', 'warn', 'error', 'debug'] as const) {
    const spy = jest.spyOn(console, method).mockImplementation((...values) => logs.push(...values));
    addCleanup(() => spy.mockRestore());
  }
  const [gata] = await listGatas(services.database, job.id);
  const recorder = createRecorder({ services, session, jobId: job.id });

  // The recorder is already listening, and the password is typed both masked and in plain view.
  await recorder.start(gata.id);
  await page.getByLabel('दिखाएँ').check();
  await page.locator('#secret').fill(password);
  await page.locator('#captcha').fill(password);
  await page.getByLabel('दिखाएँ').uncheck();
  await rig.logIn({ password });
  await rig.enterByHand(gata);
  const draft = await recorder.finish();
  await saveMacro(services, { ...draft, macro: acceptMacro(draft.macro) });
  rig.portal.faults.set(rig.portal.gatas[1].code, 'expiry');
  const runner = rig.createRunner(services, job.id);
  await runConfirming(runner);
  await page.locator('#secret').fill(password);
  await runConfirming(runner);
  await rig.logIn({ password });
  await runConfirming(runner);

  const rootDirectory = fileURLToPath(services.ports.files.getUri('..'));
  const files = readdirSync(rootDirectory, { recursive: true, withFileTypes: true })
    .filter(entry => entry.isFile())
    .map(entry => readFileSync(`${entry.parentPath}/${entry.name}`, 'utf8'));
  const pageStorage = await page.evaluate('JSON.stringify([sessionStorage, localStorage])');
  const texts = [...files, ...bridgeTrace, ...logs.map(String), pageStorage];
  expect(rig.portal.locks).toHaveLength(2);
  // The search does reach the database: it finds what was recorded.
  expect(files.join()).toContain('फसल जोड़ें');
  expect(texts.filter(text => text.includes(password))).toEqual([]);
});

it("reads the gatas and areas of the portal's visible table", async () => {
  const { rig } = await openJob('survey', [0], {
    gataCount: 3,
    hasDevanagariDigits: true,
    hasUnits: true,
  });
  await rig.logIn();
  await openGataTableByHand(rig.replica.page);

  expect(await readPortalTable(rig.replica.session)).toEqual([
    { no: '1', code: '1202410001000012', area: '0.6000' },
    { no: '2', code: '1202410002000012', area: '0.9700' },
    { no: '3/1', code: '1202410003000012', area: '1.3400' },
  ]);
});

describe('reading a page', () => {
  let rig: SurveyRig;
  beforeAll(async () => {
    rig = await SurveyRig.open({ browser, passKind: 'ansh' });
  });
  afterAll(() => rig.close());

  /** Reads `location` on a page that has `html` and a Lock button. */
  async function readPage(html: string, location = { table: '', label: '' }) {
    const { page, session } = rig.replica;
    await page.evaluate(
      markup => void (document.body.innerHTML = markup),
      `${html}<button>Lock</button>`,
    );
    const result = await session.run(surveyReadScript, {
      control: {
        role: 'button',
        names: ['Lock'],
        index: 0,
        count: 1,
        dialogs: null,
        row: null,
        isOptional: false,
      },
      wait: { knownMessages: [], timeoutMs: 20_000, idleTimeoutMs: 0 },
      locations: [location],
      previousReading: null,
    });
    return result.status === 'read'
      ? result.reading.shownTexts.map(({ text }) => text)
      : result.kind;
  }

  it.each([
    ['<h4>गाटा संख्या 12 क का विवरण</h4>', '12 क'],
    ['<h4>गाटा संख्या 12 / 3 का विवरण</h4>', '12 / 3'],
    ['<p>ग्राम: खिरिया, गाटा संख्या: 92मि</p>', '92मि'],
    ['<table><tr><td>ग्राम<td>खिरिया<td>गाटा संख्या<td>16/1</table>', '16/1'],
    ['<label>गाटा संख्या <input value="158क" readonly></label>', '158क'],
  ])('finds the gata in %s', async (html, expected) => {
    expect(await readPage(html, { table: '', label: 'गाटा संख्या' })).toEqual([expected]);
  });

  it('takes a shaded first row for the header', async () => {
    const html =
      '<table><tr bgcolor="silver"><td>Crop<td>Area<tr><td>Gram<td>0.1<tr><td>Pea<td>0.2</table>';

    expect(await readPage(html, { table: 'Crop | Area', label: 'Area' })).toEqual(['0.1', '0.2']);
  });

  it.each([
    ['<table><tr><td>OTP<td><input id="TextBox3" placeholder="यहाँ दर्ज करें"></table>', 'captcha'],
    ['<input maxlength="1">'.repeat(6), 'captcha'],
    ['<p>पासवर्ड <input></p>', 'login'],
    ['<input style="-webkit-text-security: disc">', 'login'],
    ['<div role="dialog">आपत्ति दर्ज है <button>हाँ</button><button>नहीं</button></div>', 'dialog'],
    ['<span style="color: red">क्षेत्रफल जाँचें</span>', 'rejected'],
    ['<div role="alert">Session expired</div>', 'login'],
  ])('reads nothing beside %s', async (html, expected) => {
    expect(await readPage(html)).toBe(expected);
  });
});
