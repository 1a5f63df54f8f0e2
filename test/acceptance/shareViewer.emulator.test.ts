import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { revokeShare } from '@contracts/api/shares';
import { formatWebLink, getChunkId } from '@contracts/shareAccess';
import { launchChromium } from '@dev/node/launchChromium';

import { buildViewer } from '../../scripts/functions/buildViewer';
import { addFileItem, addNote, createPhone, uploadShare } from '../backend/shareFixtures';
import { startTestServer } from '../backend/startTestServer';
import { createQuadrantPhoto } from '../fixtures/photos';

const MARKUP = '<img src=x onerror="document.title=1"><script>document.title=1</script>';
const outputDirectory = mkdtempSync(path.join(tmpdir(), 'sihadda-viewer-'));

let browser;
let viewerDirectory;
let server;
let sender;
let page;

beforeAll(async () => {
  [browser, viewerDirectory] = await Promise.all([launchChromium(), buildViewer(outputDirectory)]);
});

afterAll(async () => {
  await browser.close();
  rmSync(outputDirectory, { recursive: true });
});

beforeEach(async () => {
  server = await startTestServer({ viewerDirectory });
  sender = await createPhone(server);
  page = await browser.newPage();
});

afterEach(() => page.close());

async function shareNote(body: string, settings = {}, title = 'Note') {
  return uploadShare(sender, { itemIds: [(await addNote(sender, body, { title })).id] }, settings);
}

async function openInEnglish(link) {
  await page.goto(formatWebLink(server.apiUrl, link));
  await page.getByRole('button', { name: 'English' }).click();
}

async function enterPin(pin: string) {
  await page.getByLabel('PIN').fill(pin);
  await page.getByRole('button', { name: 'Open' }).click();
}

async function expectText(text: string) {
  await expect(page.getByText(text).first().waitFor()).resolves.toBeUndefined();
}

test('acceptance 7: five wrong PINs lock the link for 15 minutes', async () => {
  await openInEnglish(await shareNote('मेड़ पर विवाद', { pin: '1234' }));
  for (const remainingCount of [4, 3, 2, 1]) {
    await enterPin('0000');
    await expectText(`Wrong PIN. Tries left: ${remainingCount}.`);
  }
  await enterPin('0000');
  await expectText('Too many wrong PINs. Try again in 15 min.');

  server.clock.set(new Date(server.clock.now().getTime() + 15 * 60_000));
  await page.getByRole('button', { name: 'Try again' }).click();
  await enterPin('१२३४');
  await expectText('मेड़ पर विवाद');
});

test('a photo is previewed, and downloads unchanged under its title', async () => {
  // Trailing bytes make the photo span several chunks.
  const bytes = Buffer.concat([
    await createQuadrantPhoto({ width: 400, height: 300 }),
    Buffer.alloc(600_000, 7),
  ]);
  await openInEnglish(
    await uploadShare(sender, { itemIds: [(await addFileItem(sender, bytes)).id] }),
  );
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    page.getByRole('link', { name: 'Download' }).click(),
  ]);
  expect(download.suggestedFilename()).toBe('Boundary stone.jpg');
  expect(readFileSync(await download.path()).equals(bytes)).toBe(true);
  expect(
    await page.locator('img').evaluate(image => image.decode().then(() => image.naturalWidth)),
  ).toBe(400);
});

test('markup in a title or a note is shown as text', async () => {
  await openInEnglish(await shareNote(MARKUP, {}, MARKUP));
  expect(await page.locator('pre').textContent()).toBe(MARKUP);
  expect(await page.locator('h1').textContent()).toBe(MARKUP);
  expect(await page.locator('body img, body script').count()).toBe(0);
});

test('a shared HTML file is offered only as an opaque download', async () => {
  const { id } = await addFileItem(sender, Buffer.from(MARKUP), { extension: 'html' });
  await openInEnglish(await uploadShare(sender, { itemIds: [id] }));
  const url = await page.getByRole('link', { name: 'Download' }).getAttribute('href');
  await Promise.all([
    page.waitForEvent('download'),
    page.evaluate(href => void location.assign(href), url),
  ]);
  expect(await page.title()).toBe('सिहद्दा · Sihadda');
});

test('no request carries the key', async () => {
  const link = await shareNote('Content');
  const requests = [];
  page.on('request', request =>
    requests.push([request.url().split('#')[0], request.headers(), request.postData()]),
  );
  await openInEnglish(link);
  await expectText('Content');
  expect(JSON.stringify(requests)).not.toContain(link.key);
});

test('a changed chunk is reported', async () => {
  const link = await shareNote('Content');
  server.mediaStore.objects.get(getChunkId(link.shareId, 1))[20] ^= 1;
  await openInEnglish(link);
  await expectText('damaged or has been changed');
});

test('a revoked link says so, in Hindi at first', async () => {
  const link = await shareNote('Content');
  await sender.call(revokeShare, { shareId: link.shareId });
  await page.goto(formatWebLink(server.apiUrl, link));
  await expectText('अब साझा नहीं है');
});

test('an expired link says so', async () => {
  const link = await shareNote('Content', { expiryDays: 1 });
  server.clock.set(new Date(server.clock.now().getTime() + 86_400_000));
  await openInEnglish(link);
  await expectText('This has expired');
});

test('a link with a truncated key says that it is incomplete', async () => {
  const link = await shareNote('Content');
  await openInEnglish({ ...link, key: link.key.slice(0, 20) });
  await expectText('The link is incomplete');
});
