// Usage: npm run screenshots [-- <scenario file>... --variant hi.light,en.dark --only <scenario>]
import { readdirSync } from 'node:fs';
import path from 'node:path';
import { parseArgs } from 'node:util';

import type { Browser } from 'playwright-core';

import { readEmulatorPorts } from '@dev/backend/readEmulatorPorts';
import { startSharedBackend } from '@dev/backend/startSharedBackend';
import { launchChromium } from '@dev/node/launchChromium';
import { openPreviewSession, type SessionOptions } from '@dev/node/openPreviewSession';
import { servePreview } from '@dev/node/servePreview';

import { writeContactSheets } from './contactSheet';
import type { Scenario } from './scenario';

const SCENARIO_DIRECTORY = path.resolve('scripts/screenshots/scenarios');
const OUTPUT_DIRECTORY = 'build/screenshots';
const SETTLE_DELAY_MS = 500;

const VARIANTS: Record<string, Omit<SessionOptions, 'origin'>> = {
  'hi.light': { settings: { lang: 'hi', theme: 'light' } },
  'hi.dark': { settings: { lang: 'hi', theme: 'dark' } },
  'en.light': { settings: { lang: 'en', theme: 'light' } },
  'en.dark': { settings: { lang: 'en', theme: 'dark' } },
  'hi.large': { settings: { lang: 'hi', theme: 'light', textScale: 1.5 }, width: 320 },
  'en.large': { settings: { lang: 'en', theme: 'light', textScale: 1.5 }, width: 320 },
};

interface Capture {
  imagePath: string;
  routeName: string | undefined;
}

async function runScenario(
  browser: Browser,
  origin: string,
  scenario: Scenario,
  variantName: string,
): Promise<Capture[]> {
  const variant = VARIANTS[variantName];
  if (!variant)
    throw new Error(`Unknown variant "${variantName}": ${Object.keys(VARIANTS).join(', ')}`);
  const settings = { ...variant.settings, ...scenario.settings };
  const session = await openPreviewSession(browser, {
    ...variant,
    origin,
    settings,
    emulatorPorts: readEmulatorPorts(),
  });
  const { page, pageErrors } = session;
  const captures: Capture[] = [];

  async function capture(name: string): Promise<void> {
    const imagePath = path.join(OUTPUT_DIRECTORY, `${name}.${variantName}.png`);
    await page.waitForTimeout(SETTLE_DELAY_MS);
    await page.screenshot({ path: imagePath });
    const routeName = await page.evaluate(
      () => window.sihadda?.navigation.current?.getCurrentRoute()?.name,
    );
    captures.push({ imagePath, routeName });
  }

  try {
    await scenario.run({ ...session, capture });
    if (pageErrors[0]) throw pageErrors[0];
  } catch (error) {
    console.error(`Scenario "${scenario.name}" (${variantName}) failed:`, pageErrors[0] ?? error);
    await capture(`failure.${scenario.name}`);
    process.exitCode = 1;
  }
  await page.close();
  return captures;
}

async function checkRouteCoverage(
  browser: Browser,
  origin: string,
  captures: Capture[],
): Promise<void> {
  const { page } = await openPreviewSession(browser, { origin, settings: { lang: 'hi' } });
  const routeNames = await page.evaluate(() => window.sihadda.routeNames);
  const missingNames = routeNames.filter(
    name => !captures.some(({ routeName }) => routeName === name),
  );
  if (missingNames.length === 0) return;
  console.error(`Routes with no screenshot: ${missingNames.join(', ')}`);
  process.exitCode = 1;
}

async function takeScreenshots(): Promise<void> {
  const { positionals, values } = parseArgs({
    allowPositionals: true,
    options: { variant: { type: 'string' }, only: { type: 'string' } },
  });
  const allAreaNames = readdirSync(SCENARIO_DIRECTORY).map(fileName => path.parse(fileName).name);
  const server = await servePreview();
  const browser = await launchChromium();
  const allCaptures: Capture[] = [];
  let stopBackend: (() => Promise<void>) | undefined;

  for (const areaName of positionals.length > 0 ? positionals : allAreaNames) {
    const { scenarios } = (await import(path.join(SCENARIO_DIRECTORY, areaName))) as {
      scenarios: Scenario[];
    };
    for (const variantName of values.variant?.split(',') ?? Object.keys(VARIANTS)) {
      const captures: Capture[] = [];
      for (const scenario of scenarios.filter(({ name }) => name === (values.only ?? name))) {
        if (scenario.needsBackend)
          stopBackend ??= await startSharedBackend('build/screenshot-backend');
        captures.push(...(await runScenario(browser, server.origin, scenario, variantName)));
      }
      const sheetPrefix = path.join(OUTPUT_DIRECTORY, 'sheets', `${areaName}.${variantName}`);
      await writeContactSheets(
        browser,
        captures.map(({ imagePath }) => imagePath),
        sheetPrefix,
      );
      console.log(`${captures.length} screenshots: ${sheetPrefix}.*.png`);
      allCaptures.push(...captures);
    }
  }
  if (positionals.length === 0 && !values.only)
    await checkRouteCoverage(browser, server.origin, allCaptures);
  await browser.close();
  server.close();
  await stopBackend?.();
}

void takeScreenshots();
