// Usage: npm run screenshots -- [area...] [--variant hi.light,en.dark] [--only a,b] [--jobs 2]
import { readdirSync } from 'node:fs';
import { availableParallelism } from 'node:os';
import path from 'node:path';
import { parseArgs } from 'node:util';

import { buildSync } from 'esbuild';
import type { Page } from 'playwright-core';

import { startSharedBackend } from '@dev/backend/startSharedBackend';
import { launchChromium } from '@dev/node/launchChromium';
import { startPreviewSession } from '@dev/node/openPreviewSession';
import { servePreview } from '@dev/node/servePreview';

import { writeContactSheets } from './contactSheet';
import { createPagePool, type PagePool } from './createPagePool';
import { describeFindings } from './findings';
import { type Capture, OUTPUT_DIRECTORY, type Preview, runScenario } from './runScenario';
import type { Scenario } from './scenario';
import { type Layout, selectLayouts } from './variants';

const SCENARIO_DIRECTORY = path.resolve('scripts/screenshots/scenarios');
// Without a GPU, compositing in software costs far less than compositing in an emulated one.
const CHROMIUM_ARGUMENTS = [
  '--disable-gpu-compositing',
  '--disable-gpu-rasterization',
  '--process-per-site',
];

interface Area {
  name: string;
  scenarios: Scenario[];
}

async function loadArea(name: string, scenarioNames: string[] | undefined): Promise<Area> {
  const { scenarios } = (await import(path.join(SCENARIO_DIRECTORY, name))) as Area;
  return {
    name,
    scenarios: scenarios.filter(scenario => scenarioNames?.includes(scenario.name) ?? true),
  };
}

function bundleInspector(): string {
  const entryPoints = ['scripts/screenshots/inspector/index.ts'];
  const { outputFiles } = buildSync({ entryPoints, bundle: true, write: false });
  return outputFiles.map(({ text }) => text).join('');
}

async function captureArea(
  preview: Preview,
  area: Area,
  layout: Layout,
  pagePool: PagePool,
): Promise<Capture[]> {
  const runs = area.scenarios.map(scenario =>
    pagePool.run(page => runScenario(page, preview, scenario, layout)),
  );
  const captures = (await Promise.all(runs)).flat();
  for (const { name } of layout.variants) {
    const imagePaths = captures
      .filter(({ variantName }) => variantName === name)
      .map(({ imagePath }) => imagePath);
    const sheetPrefix = path.join(OUTPUT_DIRECTORY, 'sheets', `${area.name}.${name}`);
    await writeContactSheets(imagePaths, sheetPrefix);
    console.log(`${imagePaths.length} screenshots: ${sheetPrefix}.*.png`);
  }
  return captures;
}

async function describeMissingRoutes(
  page: Page,
  { origin }: Preview,
  captures: Capture[],
): Promise<string[]> {
  await startPreviewSession(page, { origin, settings: { lang: 'hi' } });
  const routeNames = await page.evaluate(() => window.sihadda.routeNames);
  return routeNames
    .filter(name => !captures.some(({ routeName }) => routeName === name))
    .map(name => `route with no screenshot: ${name}`);
}

async function takeScreenshots(): Promise<void> {
  const { positionals, values } = parseArgs({
    allowPositionals: true,
    options: { variant: { type: 'string' }, only: { type: 'string' }, jobs: { type: 'string' } },
  });
  const jobCount = Number(values.jobs ?? availableParallelism());
  const layouts = selectLayouts(values.variant?.split(','));
  const allAreaNames = readdirSync(SCENARIO_DIRECTORY).map(fileName => path.parse(fileName).name);
  const areaNames = positionals.length > 0 ? positionals : allAreaNames;
  const areas = await Promise.all(areaNames.map(name => loadArea(name, values.only?.split(','))));
  const scenarios = areas.flatMap(area => area.scenarios);
  if (scenarios.length === 0) throw new Error(`No scenario matches --only ${values.only}.`);

  const stopBackend = scenarios.some(({ needsBackend }) => needsBackend)
    ? await startSharedBackend('build/screenshot-backend')
    : undefined;
  const server = await servePreview();
  const browser = await launchChromium(CHROMIUM_ARGUMENTS);
  try {
    const pagePool = createPagePool(browser, server.origin, jobCount);
    const preview = { origin: server.origin, inspectorScript: bundleInspector() };
    const runs = areas.flatMap(area =>
      layouts.map(layout => captureArea(preview, area, layout, pagePool)),
    );
    const captures = (await Promise.all(runs)).flat();
    const problems = describeFindings(captures);
    if (positionals.length === 0 && !values.only)
      problems.push(
        ...(await pagePool.run(page => describeMissingRoutes(page, preview, captures))),
      );
    for (const problem of problems) console.error(problem);
    if (problems.length > 0) process.exitCode = 1;
  } finally {
    await browser.close();
    server.close();
    await stopBackend?.();
  }
}

void takeScreenshots();
